import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { radius, space } from '#src/theme/metrics.js';
import { useColors } from '#src/theme/use-colors.js';

import { Icon } from './icon.jsx';
import { Row } from './layout/row.jsx';
import { Text } from './text.jsx';

export const Badge = memo(function Badge({ icon, label, outline, tone = 'primary' }) {
  const colors = useColors();

  const surface = outline ? { borderColor: colors[tone], borderWidth: 1 } : { backgroundColor: colors[`${tone}Tint`] };

  // The outer row keeps the badge as narrow as its words inside a column.
  return (
    <Row style={styles.holder}>
      <Row gap={1} style={[styles.badge, surface]}>
        {icon ? <Icon name={icon} size={16} tone={tone} /> : null}
        <Text tone={tone} variant="small">
          {label}
        </Text>
      </Row>
    </Row>
  );
});

const styles = StyleSheet.create({
  holder: { flexShrink: 1 },
  badge: { borderRadius: radius.badge, flexShrink: 1, paddingHorizontal: space(2), paddingVertical: space(1) },
});
