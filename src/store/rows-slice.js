import { createAction } from '@reduxjs/toolkit';
import { remembered } from '@staffetta/domain/pages';

import { openPage } from './stored-page.js';

// What the server has confirmed, in pages named `<eventId>/<entity>/<number>`. A plain reducer: Immer would walk and
// freeze every row.
const PAGE_ROWS = { participant: 1000 };
const DEFAULT_PAGE_ROWS = 100;

/**
 * `{ eventId, changes, keepFrom, last }`. During a reset, `keepFrom[entity]` is the first page of the new set: named
 * rows go there, the earlier pages stay readable beneath them, and the last answer drops those.
 */
export const rowsReceived = createAction('rows/received');
export const eventDropped = createAction('rows/eventDropped');
export const rowsCleared = createAction('rows/cleared');

export const isOfLongTable = (name) => /\/(intervention|participant)\/\d+$/.test(name);

const numberOf = (name) => Number(name.slice(name.lastIndexOf('/') + 1));

export function pageNames(rows, eventId, entity) {
  const prefix = `${eventId}/${entity}/`;

  return Object.keys(rows)
    .filter((name) => name.startsWith(prefix))
    .sort((a, b) => numberOf(a) - numberOf(b));
}

export function nextPageNumber(rows, eventId, entity) {
  const last = pageNames(rows, eventId, entity).at(-1);

  return last ? numberOf(last) + 1 : 0;
}

/** The rows that a reset is replacing, as they were before it named any of them again. */
export const rowsBefore = (rows, eventId, entity, firstPage) =>
  pageNames(rows, eventId, entity)
    .filter((name) => numberOf(name) < firstPage)
    .flatMap((name) => Object.values(openPage(rows[name])));

export const heldEventIds = remembered((rows) => [
  ...new Set(Object.keys(rows).flatMap((name) => (name.includes('/event/') ? name.split('/', 1) : []))),
]);

function applyChanges(next, before, { eventId, entity, changes, firstPage }) {
  const names = pageNames(next, eventId, entity);
  const open = names.filter((name) => numberOf(name) >= firstPage);
  const capacity = PAGE_ROWS[entity] ?? DEFAULT_PAGE_ROWS;
  const editable = (name) => (next[name] === before[name] ? (next[name] = { ...openPage(before[name]) }) : next[name]);
  let room = open.length > 0 ? capacity - Object.keys(openPage(next[open.at(-1)])).length : 0;

  function pageWithRoom() {
    if (room <= 0) {
      const name = `${eventId}/${entity}/${open.length > 0 ? numberOf(open.at(-1)) + 1 : firstPage}`;

      names.push(name);
      open.push(name);
      room = capacity;
    }

    room -= 1;

    return open.at(-1);
  }

  for (const { id, data } of changes) {
    const holds = (name) => id in openPage(next[name]);

    if (data) editable(open.findLast(holds) ?? pageWithRoom())[id] = data;
    else for (const name of names.filter(holds)) delete editable(name)[id];
  }
}

function receive(rows, { eventId, changes, keepFrom = {}, last }) {
  const next = { ...rows };

  for (const entity of new Set(changes.map((change) => change.entity))) {
    const own = changes.filter((change) => change.entity === entity);

    applyChanges(next, rows, { eventId, entity, changes: own, firstPage: keepFrom[entity] ?? 0 });
  }

  for (const [entity, firstPage] of last ? Object.entries(keepFrom) : []) {
    for (const name of pageNames(next, eventId, entity)) if (numberOf(name) < firstPage) delete next[name];
  }

  return next;
}

export function rowsReducer(rows = {}, action) {
  if (rowsReceived.match(action)) return receive(rows, action.payload);
  if (rowsCleared.match(action)) return {};
  if (!eventDropped.match(action)) return rows;

  return Object.fromEntries(Object.entries(rows).filter(([name]) => !name.startsWith(`${action.payload}/`)));
}
