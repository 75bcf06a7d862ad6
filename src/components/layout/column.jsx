import { View } from 'react-native';

import { space } from '#src/theme/metrics.js';

/** `gap` and `padding` count steps of 4. */
export function Column({ align, gap = 0, grow, justify, padding, style, ...props }) {
  return (
    <View
      style={[
        { alignItems: align, gap: space(gap), justifyContent: justify },
        padding > 0 && { padding: space(padding) },
        grow && { flex: 1 },
        style,
      ]}
      {...props}
    />
  );
}
