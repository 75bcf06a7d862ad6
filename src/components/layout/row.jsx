import { StyleSheet } from 'react-native';

import { Column } from './column.jsx';

export function Row({ align = 'center', style, wrap, ...props }) {
  return <Column align={align} style={[styles.row, wrap && styles.wrap, style]} {...props} />;
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' }, wrap: { flexWrap: 'wrap' } });
