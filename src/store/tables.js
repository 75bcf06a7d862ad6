import { isHidden } from '@staffetta/domain/sync/feed';
import { shallowEqual } from 'react-redux';

import { pageNames } from './rows-slice.js';

// A table is `{ get(id), list() }`. It keeps its identity until its rows change, and builds its list when first asked.
const EMPTY_LIST = [];
const EMPTY = { get: () => undefined, list: () => EMPTY_LIST };

const byFirstPage = new WeakMap();
const byRows = new WeakMap();
const byWrites = new WeakMap();

function lazy(make) {
  let made;

  return () => (made ??= make());
}

function tableOf(pages) {
  if (pages.length === 0) return EMPTY;

  const known = byFirstPage.get(pages[0]);

  if (shallowEqual(known?.pages, pages)) return known;

  const index = lazy(() => {
    const rows = new Map();

    for (const page of pages) for (const id in page) rows.set(id, page[id]);

    return rows;
  });
  const table = { pages, get: (id) => index().get(id), list: lazy(() => [...index().values()]) };

  byFirstPage.set(pages[0], table);

  return table;
}

export function confirmedTable(rows, eventId, entity) {
  if (!byRows.has(rows)) byRows.set(rows, {});

  const tables = (byRows.get(rows)[eventId] ??= {});

  return (tables[entity] ??= tableOf(pageNames(rows, eventId, entity).map((name) => rows[name])));
}

/** `table` with a ledger's writes to that entity laid over it. */
export function overlaidTable(table, written) {
  if (!written) return table;
  if (byWrites.get(written)?.under === table) return byWrites.get(written);

  const shown = (row) => (isHidden(row) ? undefined : row);
  const overlaid = {
    under: table,
    get: (id) => (written.has(id) ? shown(written.get(id)) : table.get(id)),
    list: lazy(() => [...table.list().filter(({ id }) => !written.has(id)), ...[...written.values()].filter(shown)]),
  };

  byWrites.set(written, overlaid);

  return overlaid;
}
