import { Children } from 'react';
import { View } from 'react-native';

import { space } from '#src/theme/metrics.js';
import { sharedStyle } from '#src/theme/shared-style.js';
import { useLargeText } from '#src/theme/use-large-text.js';

// Rounded down, since three exact thirds can add up to a hair more than the row and wrap.
const cellOf = sharedStyle((count, gap) => ({
  paddingHorizontal: space(gap) / 2,
  width: `${Math.floor(10_000 / count) / 100}%`,
}));
const gridOf = sharedStyle((gap) => ({
  flexDirection: 'row',
  flexWrap: 'wrap',
  marginHorizontal: -space(gap) / 2,
  rowGap: space(gap),
}));

/** Cells of equal width. Large text folds it to two columns, so that no word breaks, unless it is `fixed`. */
export function Grid({ children, columns = 2, fixed, gap = 2, ...props }) {
  const isLargeText = useLargeText();

  const count = isLargeText && !fixed ? Math.min(columns, 2) : columns;
  const cell = cellOf(count, gap);

  return (
    <View style={gridOf(gap)} {...props}>
      {Children.toArray(children).map((child) => (
        <View key={child.key} style={cell}>
          {child}
        </View>
      ))}
    </View>
  );
}
