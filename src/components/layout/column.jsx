import { View } from 'react-native';

import { space } from '#src/theme/metrics.js';

/** `gap` and `padding` count steps of 4. */
export function Column({ align, gap, grow, justify, padding, style, ...props }) {
  return (
    <View
      style={[
        { alignItems: align, justifyContent: justify },
        gap > 0 && { gap: space(gap) },
        padding > 0 && { padding: space(padding) },
        grow && { flex: 1 },
        style,
      ]}
      {...props}
    />
  );
}
