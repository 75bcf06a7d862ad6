import { useDeferredValue } from 'react';

const Later = ({ children }) => useDeferredValue(children);

/**
 * The props of a list whose rows all change with each letter of a search. They are keyed by place, since rewording a
 * row is far quicker than replacing it, and those after the first `inView` follow once these have been drawn.
 */
export const searchedRows = (inView, renderRow) => ({
  initialNumToRender: inView,
  keyExtractor: (_row, place) => String(place),
  maxToRenderPerBatch: inView,
  renderItem: ({ index, item }) => (index < inView ? renderRow(item) : <Later>{renderRow(item)}</Later>),
  windowSize: 3,
});
