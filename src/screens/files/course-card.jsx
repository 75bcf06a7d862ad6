import { boundsOf, linesOf } from '@staffetta/domain/geo';
import { dotted } from '@staffetta/domain/records/describe';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '#src/components/card.jsx';
import { Summary } from '#src/components/summary.jsx';
import { useWords } from '#src/i18n/use-words.js';
import { useServices } from '#src/services/services-context.js';

// More would bury the line.
const MOST_MARKERS = 30;
const MARGIN_M_PER_KM = 20;

export function CourseCard({ course: { geoJson, lengthKm, waypoints } }) {
  const { format, t } = useWords();
  const { MapView } = useServices();
  const lines = useMemo(() => linesOf(geoJson), [geoJson]);
  const region = useMemo(() => boundsOf(lines.flat(), lengthKm * MARGIN_M_PER_KM), [lengthKm, lines]);

  const markers = (waypoints.length > MOST_MARKERS ? [] : waypoints).map(({ lat, lon, name }, index) => ({
    ...{ id: String(index), lat, lon, icon: 'flag-variant' },
    spokenLabel: name || t('files.course.unnamed', { number: index + 1 }),
  }));
  const parts = [
    lines.length > 1 && t('files.course.sections', { count: lines.length }),
    waypoints.length > 0 ? t('files.course.waypoints', { count: waypoints.length }) : t('files.course.noWaypoints'),
  ];

  return (
    <Card
      footer={
        <View style={styles.map}>
          <MapView label={t('files.course.map')} lines={lines} markers={markers} region={region} />
        </View>
      }
    >
      <Summary
        icon="map-marker-path"
        message={dotted(parts)}
        title={t('files.course.length', { km: format.number(lengthKm, 1) })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ map: { height: 300 } });
