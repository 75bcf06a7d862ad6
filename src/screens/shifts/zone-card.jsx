import { bearing, compassPoint } from '@staffetta/domain/geo';
import { dotted } from '@staffetta/domain/records/describe';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Text as SvgText } from 'react-native-svg';

import { Card } from '#src/components/card.jsx';
import { Icon } from '#src/components/icon.jsx';
import { Column } from '#src/components/layout/column.jsx';
import { STATION_ICONS } from '#src/components/map/map-icons.js';
import { Caption, Text } from '#src/components/text.jsx';
import { useWords } from '#src/i18n/use-words.js';
import { fonts } from '#src/theme/typography.js';
import { useColors } from '#src/theme/use-colors.js';

import { DRAWING, layOutZone } from './zone-layout.js';

const ICON = 22;

function ZoneDrawing({ fix, label, station, zone }) {
  const colors = useColors();

  const { radius, station: post, user } = layOutZone({ ...zone, bearing: bearing(station, fix) });
  const tone = zone.outOfZone ? 'warning' : 'success';
  // Clear of the dotted line, and of the station's disc when the two are together.
  const isBeside = Math.abs(user.y - post.y) > 24 && Math.abs(user.x - DRAWING.width / 2) < 90;
  const side = user.x < post.x ? -1 : 1;
  const labelAt = isBeside
    ? { x: user.x + side * 32, y: user.y + 5 }
    : { x: user.x, y: user.y + (user.y > DRAWING.height - 40 ? -22 : 35) };

  return (
    <View aria-hidden style={styles.drawing}>
      <Svg {...DRAWING}>
        <Circle
          cx={post.x}
          cy={post.y}
          fill={colors.primaryTint}
          r={radius}
          stroke={colors.primary}
          strokeDasharray="5 5"
        />
        <Line
          stroke={colors.secondary}
          strokeDasharray="0.1 7"
          strokeLinecap="round"
          strokeWidth={2.5}
          x1={post.x}
          x2={user.x}
          y1={post.y}
          y2={user.y}
        />
        <Circle cx={user.x} cy={user.y} fill={colors[`${tone}Tint`]} r={16} />
        <Circle cx={user.x} cy={user.y} fill={colors[tone]} r={8} stroke={colors.card} strokeWidth={2.5} />
        <Circle
          cx={post.x}
          cy={post.y}
          fill={colors.primary}
          r={19}
          stroke={Math.hypot(user.x - post.x, user.y - post.y) < 19 ? colors[tone] : 'none'}
          strokeWidth={5}
        />
        <SvgText fill={colors.text} fontFamily={fonts.bold} fontSize={14} textAnchor="middle" {...labelAt}>
          {label}
        </SvgText>
      </Svg>
      <View style={[styles.icon, { left: post.x - ICON / 2, top: post.y - ICON / 2 }]}>
        <Icon name={STATION_ICONS[station.type]} size={ICON} tone="onPrimary" />
      </View>
    </View>
  );
}

/** A fix against its station. `zone` is what `placeInZone` gave, and `label` names the person's dot. */
export function ZoneCard({ fix, label, station, zone }) {
  const { t, format } = useWords();

  return (
    <Card>
      <ZoneDrawing fix={fix} label={label} station={station} zone={zone} />
      <Column align="center">
        <Text variant="display">{format.distance(zone.distanceM)}</Text>
        <Text align="center" weight="semibold">
          {zone.outOfZone
            ? t('shifts.zone.towards', { direction: t(`map.compass.${compassPoint(station, fix)}`) })
            : t('shifts.zone.fromStation')}
        </Text>
        <Caption align="center">
          {dotted([
            t('shifts.zone.radius', { radius: format.distance(zone.radiusM) }),
            t('shifts.zone.accuracy', { accuracy: format.distance(fix.accuracyM) }),
          ])}
        </Caption>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  drawing: { ...DRAWING, alignSelf: 'center' },
  icon: { alignItems: 'center', height: ICON, justifyContent: 'center', position: 'absolute', width: ICON },
});
