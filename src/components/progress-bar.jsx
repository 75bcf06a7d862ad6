import { StyleSheet, View } from 'react-native';

import { useColors } from '#src/theme/use-colors.js';

export function ProgressBar({ label, max = 1, tone = 'primary', value }) {
  const colors = useColors();

  const percent = max > 0 ? Math.round(Math.min(value / max, 1) * 100) : 0;

  return (
    <View
      accessible
      aria-label={label}
      aria-valuemax={100}
      aria-valuemin={0}
      aria-valuenow={percent}
      role="progressbar"
      style={[styles.bar, { backgroundColor: colors.hairline }]}
    >
      <View style={[styles.bar, { backgroundColor: colors[tone], width: `${percent}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { borderRadius: 4, height: 8 } });
