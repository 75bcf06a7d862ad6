import { useRoute } from '@react-navigation/native';
import { boundsOf, linesOf } from '@staffetta/domain/geo';
import { useImperativeHandle, useMemo, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { Card } from '#src/components/card.jsx';
import { STATION_ICONS } from '#src/components/map/map-icons.js';
import { useWords } from '#src/i18n/use-words.js';
import { useServices } from '#src/services/services-context.js';
import { selectCourse } from '#src/store/view.js';

import { selectStations } from '../setup-selectors.js';
import { numberField } from '../use-setup-form.js';

const MARGIN_M = 250;
const EUROPE = { south: 36, west: -6, north: 55, east: 24 };

/** The station being edited, with its radius, among the others. Its `ref` has `centreOn(place)`. */
export function PositionMap({ control, onPress, place, ref }) {
  const { t } = useWords();
  const { MapView } = useServices();
  const { params } = useRoute();
  const stations = useSelector(selectStations);
  const geoJson = useSelector((state) => selectCourse(state)?.geoJson);
  const [type, radius] = useWatch({ control, name: ['type', 'radiusM'] });
  const lines = useMemo(() => linesOf(geoJson), [geoJson]);
  const [region, setRegion] = useState(
    () => boundsOf(place ? [place] : [...lines.flat(), ...stations], MARGIN_M) ?? EUROPE,
  );

  useImperativeHandle(ref, () => ({ centreOn: (centre) => setRegion(boundsOf([centre], MARGIN_M)) }), []);

  const radiusM = numberField(radius);
  const others = stations
    .filter(({ id }) => id !== params?.stationId)
    .map(({ id, lat, lon, name, type: kind }) => ({
      id,
      lat,
      lon,
      icon: STATION_ICONS[kind],
      spokenLabel: name,
      tone: 'stale',
    }));
  const own = {
    ...place,
    id: 'own',
    icon: STATION_ICONS[type],
    selected: true,
    spokenLabel: t('setup.position.chosen'),
  };

  return (
    <Card padding={0}>
      <View style={styles.map}>
        <MapView
          circles={place && radiusM > 0 ? [{ ...place, id: 'own', radiusM }] : []}
          label={t('setup.position.map')}
          lines={lines}
          markers={place ? [...others, own] : others}
          region={region}
          onPress={onPress}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ map: { height: 220 } });
