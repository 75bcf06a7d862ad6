import { Children } from 'react';
import { View } from 'react-native';

import { space } from '#src/theme/metrics.js';
import { useLargeText } from '#src/theme/use-large-text.js';

/** Cells of equal width. Large text folds it to two columns, so that no word breaks, unless it is `fixed`. */
export function Grid({ children, columns = 2, fixed, gap = 2, ...props }) {
  const isLargeText = useLargeText();

  const count = isLargeText && !fixed ? Math.min(columns, 2) : columns;
  const gutter = space(gap) / 2;
  // Rounded down, since three exact thirds can add up to a hair more than the row and wrap.
  const cell = { paddingHorizontal: gutter, width: `${Math.floor(10_000 / count) / 100}%` };

  return (
    <View style={{ flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -gutter, rowGap: space(gap) }} {...props}>
      {Children.toArray(children).map((child) => (
        <View key={child.key} style={cell}>
          {child}
        </View>
      ))}
    </View>
  );
}
