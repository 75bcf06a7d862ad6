import { StyleSheet, View } from 'react-native';

import { flexStyle } from './flex-style.js';

export function Row({ align = 'center', gap, grow, justify, padding, style, wrap, ...props }) {
  return (
    <View style={[flexStyle(gap, padding, align, justify, grow), styles.row, wrap && styles.wrap, style]} {...props} />
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' }, wrap: { flexWrap: 'wrap' } });
