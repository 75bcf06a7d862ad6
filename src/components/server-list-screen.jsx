import { EmptyState } from './empty-state.jsx';
import { Screen } from './screen.jsx';
import { ServerAnswer } from './server-answer.jsx';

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
