import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '#src/theme/metrics.js';
import { useColors } from '#src/theme/use-colors.js';

import { Icon } from './icon.jsx';
import { Row } from './layout/row.jsx';
import { Text } from './text.jsx';

export const StatusStrip = memo(function StatusStrip({ icon, label, tone = 'primary' }) {
  const colors = useColors();

  return (
    <Row gap={1.5} style={[styles.strip, { backgroundColor: colors[`${tone}Tint`] }]}>
      <Icon name={icon} size={17} tone={tone} />
      <Text tone={tone} variant="small">
        {label}
      </Text>
    </Row>
  );
});

const styles = StyleSheet.create({ strip: { paddingHorizontal: space(3.5), paddingVertical: space(1.5) } });
