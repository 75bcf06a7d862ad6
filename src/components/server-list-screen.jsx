import { EmptyState } from '#src/components/empty-state.jsx';
import { Screen } from '#src/components/screen.jsx';
import { ServerAnswer } from '#src/components/server-answer.jsx';

/** A `Screen` that lists `rowsOf(data)` of a server query. `empty` holds the props of its `EmptyState`. */
export function ServerListScreen({ empty, list, query, renderRow, rowsOf = (data) => data, ...screen }) {
  return (
    <Screen
      list={{
        data: query.currentData && !query.error ? rowsOf(query.currentData) : [],
        keyExtractor: ({ id }) => id,
        ListEmptyComponent: <ServerAnswer query={query}>{() => <EmptyState {...empty} />}</ServerAnswer>,
        onRefresh: query.refetch,
        refreshing: false,
        renderItem: ({ item }) => renderRow(item),
        ...list,
      }}
      {...screen}
    />
  );
}
