import { StyleSheet } from 'react-native';

import { radius } from '#src/theme/metrics.js';
import { useColors } from '#src/theme/use-colors.js';

import { Column } from './layout/column.jsx';
import { Text } from './text.jsx';

/** A number over its noun. Three fit in a wrapping `Row`. */
export function CountTile({ label, style, tone = 'primary', value }) {
  const colors = useColors();

  return (
    <Column accessible padding={3} style={[styles.tile, { backgroundColor: colors[`${tone}Tint`] }, style]}>
      <Text tone={tone} variant="headline">
        {value}
      </Text>
      <Text tone={tone}>{label}</Text>
    </Column>
  );
}

const styles = StyleSheet.create({ tile: { borderRadius: radius.card, flexGrow: 1, minWidth: '30%' } });
