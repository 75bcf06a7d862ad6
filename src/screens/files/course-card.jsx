import { boundsOf, distanceM, linesOf } from '@staffetta/domain/geo';
import { dotted } from '@staffetta/domain/records/describe';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '#src/components/card.jsx';
import { Summary } from '#src/components/summary.jsx';
import { useWords } from '#src/i18n/use-words.js';
import { useServices } from '#src/services/services-context.js';

// Markers would bury the line on so small a map, so a waypoint is a ring of this part of the course's extent.
const RING = 1 / 36;

export function CourseCard({ course: { geoJson, lengthKm, waypoints } }) {
  const { format, t } = useWords();
  const { MapView } = useServices();
  const lines = useMemo(() => linesOf(geoJson), [geoJson]);
  const region = useMemo(() => boundsOf(lines.flat()), [lines]);

  const radiusM = RING * distanceM({ lat: region.south, lon: region.west }, { lat: region.north, lon: region.east });
  const circles = waypoints.map(({ lat, lon }, index) => ({ id: String(index), lat, lon, radiusM }));
  const markers = [{ ...lines[0][0], id: 'start', icon: 'flag-variant', label: t('files.course.start') }];
  const parts = [
    lines.length > 1 && t('files.course.sections', { count: lines.length }),
    waypoints.length > 0 ? t('files.course.waypoints', { count: waypoints.length }) : t('files.course.noWaypoints'),
  ];

  return (
    <Card
      footer={
        <View style={styles.map}>
          <MapView circles={circles} label={t('files.course.map')} lines={lines} markers={markers} region={region} />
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

const styles = StyleSheet.create({ map: { height: 340 } });
