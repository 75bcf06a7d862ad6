import { weakMapMemoize } from '@reduxjs/toolkit';
import { FlatList, View } from 'react-native';

import { space } from '#src/theme/metrics.js';

import { Column } from '../layout/column.jsx';
import { contentStyle } from './content-style.js';

// Not the `gap` style: a FlatList whose window ends between two cells takes it to be endless, and mounts every row.
const spacerOf = weakMapMemoize((height) => {
  const spacer = <View style={{ height }} />;

  return function Spacer() {
    return spacer;
  };
});

/** A `FlatList` in the page's margins, with `children` scrolling above its rows. */
export function ListArea({ children, gap = 2.5, ...list }) {
  return (
    <FlatList
      contentContainerStyle={contentStyle}
      ItemSeparatorComponent={spacerOf(space(gap))}
      keyboardShouldPersistTaps="handled"
      ListFooterComponentStyle={{ marginTop: space(gap) }}
      ListHeaderComponent={children ? <Column gap={gap}>{children}</Column> : null}
      ListHeaderComponentStyle={{ marginBottom: space(gap) }}
      {...list}
    />
  );
}
