import { View } from 'react-native';

import { space } from '#src/theme/metrics.js';
import { sharedStyle } from '#src/theme/shared-style.js';

const layoutOf = sharedStyle((alignItems, justifyContent, gap, padding, grow) => ({
  alignItems,
  justifyContent,
  ...(gap > 0 && { gap: space(gap) }),
  ...(padding > 0 && { padding: space(padding) }),
  ...(grow && { flex: 1 }),
}));

/** `gap` and `padding` count steps of 4. */
export function Column({ align, gap, grow, justify, padding, style, ...props }) {
  return <View style={[layoutOf(align, justify, gap, padding, grow), style]} {...props} />;
}
