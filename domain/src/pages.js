// A phone holds a long table as pages: arrays of rows, each of which stays the same array until one of its rows changes.
// What is worked out page by page therefore survives a change to the others.

/** `derive`, with each result kept for as long as the page or the row that it came from. */
export function remembered(derive) {
  const results = new WeakMap();

  return (source) => {
    if (!results.has(source)) results.set(source, derive(source));

    return results.get(source);
  };
}

/** `find(pages, key)` gives the rows that have a key. `prepare(page)` does a page's share of the work ahead of that. */
export function indexBy(keyOf) {
  const prepare = remembered((page) => {
    const rowsByKey = new Map();

    for (const row of page) {
      const key = keyOf(row);

      if (rowsByKey.has(key)) rowsByKey.get(key).push(row);
      else rowsByKey.set(key, [row]);
    }

    return rowsByKey;
  });

  return { prepare, find: (pages, key) => pages.flatMap((page) => prepare(page).get(key) ?? []) };
}
