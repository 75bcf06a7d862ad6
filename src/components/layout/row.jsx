import { Column } from '#src/components/layout/column.jsx';

export function Row({ align = 'center', style, wrap, ...props }) {
  return <Column align={align} style={[{ flexDirection: 'row' }, wrap && { flexWrap: 'wrap' }, style]} {...props} />;
}
