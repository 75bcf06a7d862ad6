import { FlatList } from 'react-native';

import { contentStyle } from '#src/components/frame/content-style.js';
import { Column } from '#src/components/layout/column.jsx';
import { space } from '#src/theme/metrics.js';

/** A `FlatList` in the page's margins, with `children` scrolling above its rows. */
export function ListArea({ children, gap = 2.5, ...list }) {
  return (
    <FlatList
      contentContainerStyle={[contentStyle, { gap: space(gap) }]}
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={children ? <Column gap={gap}>{children}</Column> : null}
      {...list}
    />
  );
}
