import { dotted } from '@staffetta/domain/records/describe';
import { StyleSheet } from 'react-native';

import { Badge } from '#src/components/badge.jsx';
import { Icon } from '#src/components/icon.jsx';
import { Column } from '#src/components/layout/column.jsx';
import { Row } from '#src/components/layout/row.jsx';
import { Caption, Text } from '#src/components/text.jsx';
import { radius, space } from '#src/theme/metrics.js';
import { useColors } from '#src/theme/use-colors.js';

const DIRECTION_ICONS = { down: 'trending-down', steady: 'trending-neutral', up: 'trending-up' };

function Reading({ isLatest, point: { level, site, time, value }, sign, t }) {
  const colors = useColors();

  return (
    <Column
      accessible
      aria-label={dotted([value, time, site, level && t(`vocabulary.${level}.${sign}`)])}
      role="img"
      style={[styles.reading, { backgroundColor: colors.page, borderColor: isLatest ? colors.primary : colors.page }]}
    >
      <Row gap={0.5}>
        <Text tone={level ? 'warning' : 'text'} variant="readout" weight={isLatest ? 'bold' : 'regular'}>
          {value}
        </Text>
        {level ? <Icon name="alert-outline" size={16} tone="warning" /> : null}
      </Row>
      <Text tone="secondary">{time}</Text>
      <Caption>{site}</Caption>
    </Column>
  );
}

/** A vital sign's readings, oldest first, and which way the last one moved. */
export function SignLine({ line: { direction, label, points, sign }, words: { t } }) {
  return (
    <Column gap={1.5}>
      <Row gap={2}>
        <Text grow tone="secondary">
          {label}
        </Text>
        {direction ? (
          <Badge icon={DIRECTION_ICONS[direction]} label={t(`handover.direction.${direction}`)} tone="primary" />
        ) : null}
      </Row>
      <Row wrap align="stretch" gap={1.5}>
        {points.map((point) => (
          <Reading key={point.id} isLatest={point === points.at(-1)} point={point} sign={sign} t={t} />
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  reading: {
    borderRadius: radius.control,
    borderWidth: 1,
    maxWidth: '100%',
    paddingHorizontal: space(2),
    paddingVertical: space(1),
  },
});
