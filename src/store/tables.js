import { remembered } from '@staffetta/domain/pages';
import { isHidden } from '@staffetta/domain/sync/feed';
import { shallowEqual } from 'react-redux';

import { pageNames } from './rows-slice.js';
import { isUnread, openPage } from './stored-page.js';

// A table is `{ get(id), pages(), list() }`, and keeps its identity until its rows change. Its pages and its list are
// made when first asked for, from `stored()`: pages in the store's form, `{ [id]: row }`, no two with the same id.

function lazy(make) {
  let made;

  return () => (made ??= make());
}

const rowsOf = remembered(Object.values);

function createTable(get, stored, unread = () => []) {
  const pages = lazy(() =>
    stored()
      .map(rowsOf)
      .filter(({ length }) => length > 0),
  );

  return { get, stored, unread, pages, list: lazy(() => [].concat(...pages())) };
}

const EMPTY = createTable(
  () => undefined,
  () => [],
);

/** What the successive tables that start with the same page have in common. */
const lineageOf = remembered(() => {
  const firstPlaces = new Map();
  const moved = new Set();
  const read = new WeakSet();

  return {
    /** Whether an id is in two of these pages, as it is during a reset. It reads only those that it has not seen. */
    repeatsAnId(held) {
      held.forEach((page, place) => {
        for (const id in read.has(page) ? {} : page) {
          if (!firstPlaces.has(id)) firstPlaces.set(id, place);
          else if (firstPlaces.get(id) !== place) moved.add(id);
        }

        read.add(page);
      });

      return [...moved].some((id) => held.filter((page) => id in page).length > 1);
    },
  };
});

function tableOf(held) {
  if (held.length === 0) return EMPTY;

  const lineage = lineageOf(held[0]);

  if (!shallowEqual(lineage.held, held)) {
    lineage.held = held;
    lineage.table = createTable(
      (id) => (id ? openPage(held.findLast((page) => Object.hasOwn(openPage(page), id)))?.[id] : undefined),
      lazy(() => {
        const opened = held.map(openPage);

        return lineage.repeatsAnId(opened) ? [Object.assign({}, ...opened)] : opened;
      }),
      () => held.filter(isUnread),
    );
  }

  return lineage.table;
}

const tablesOf = remembered(() => ({}));

export function confirmedTable(rows, eventId, entity) {
  const tables = (tablesOf(rows)[eventId] ??= {});

  return (tables[entity] ??= tableOf(pageNames(rows, eventId, entity).map((name) => rows[name])));
}

function overlay(table, written) {
  const shown = Object.fromEntries([...written].filter(([, row]) => !isHidden(row)));
  const ids = [...written.keys()];
  const beneath = (page) =>
    ids.some((id) => id in page) ? Object.fromEntries(Object.entries(page).filter(([id]) => !written.has(id))) : page;

  return createTable(
    (id) => (written.has(id) ? shown[id] : table.get(id)),
    lazy(() => [...table.stored().map(beneath), shown]),
  );
}

const overlays = remembered((written) => remembered((table) => overlay(table, written)));

/** `table` with a ledger's writes to that entity laid over it. */
export const overlaidTable = (table, written) => (written ? overlays(written)(table) : table);
