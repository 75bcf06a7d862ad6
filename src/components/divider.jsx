import { memo } from 'react';
import { View } from 'react-native';

import { space } from '#src/theme/metrics.js';
import { sharedStyle } from '#src/theme/shared-style.js';
import { useColors } from '#src/theme/use-colors.js';

const lineOf = sharedStyle((backgroundColor, inset) => ({
  backgroundColor,
  height: 1,
  marginHorizontal: inset ? space(3.5) : 0,
}));

export const Divider = memo(function Divider({ inset }) {
  const colors = useColors();

  return <View style={lineOf(colors.hairline, inset)} />;
});
