import { useDeferredValue, useMemo } from 'react';

/** As many rows of one or two lines as show between a search field and the keyboard. */
const ABOVE_KEYBOARD = 5;

/** The memoised results of a search, in two steps: the first `inView` at once, and the rest when those have been drawn. */
export function useInViewFirst(rows, inView = ABOVE_KEYBOARD) {
  const drawn = useDeferredValue(rows);

  return useMemo(
    () => (drawn === rows ? rows : rows.slice(0, inView).concat(drawn.slice(inView, rows.length))),
    [drawn, inView, rows],
  );
}

/**
 * The props of a list whose rows all change with each letter of a search. They are keyed by place, since rewording a row
 * is far quicker than replacing it. With `strictMode` and a steady `renderItem`, only a row that has changed is redrawn.
 */
export const searchedList = (screenful) => ({
  initialNumToRender: screenful,
  keyExtractor: (_row, place) => String(place),
  maxToRenderPerBatch: screenful,
  strictMode: true,
  windowSize: 3,
});
