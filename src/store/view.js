import { lruMemoize, weakMapMemoize } from '@reduxjs/toolkit';
import { isNews } from '@staffetta/domain/alerts/news';
import { operationOf } from '@staffetta/domain/operations/index';
import { createLedger } from '@staffetta/domain/sync/ledger';
import { eventIdOf } from '@staffetta/domain/sync/read-item';
import { isConflict } from '@staffetta/domain/sync/verdicts';

import { heldEventIds } from './rows-slice.js';
import { confirmedTable, overlaidTable } from './tables.js';

// What screens read: the confirmed rows, then what frames have added, then the outbox by the domain's own rules.

/** A refused record stays on its author's phone as they wrote it, until it is decided or the record moves on. */
function stillStands({ item, error }, ledger) {
  // So does a refused alert, since its sender must see that nobody has heard it.
  if (item.entity === 'alert')
    return !ledger.get('receipt', item.id) && !ledger.get('alert', item.payload.id)?.receivedAt;
  if (item.entity !== 'intervention' || isConflict({ error }) || ledger.get('receipt', item.id)) return false;

  const current = ledger.get('intervention', item.payload.id);

  return item.op !== 'discard' && (!current || current.revision === item.payload.baseRevision);
}

function previewAll(source, actor, entries) {
  const ledger = createLedger(source);

  for (const entry of entries) {
    const { apply, preview = apply } = operationOf(entry.item);

    if (entry.state !== 'refused' || stillStands(entry, ledger)) {
      preview(entry.item, { ledger, actor, receivedAt: entry.item.createdAt });
    }
  }

  return ledger;
}

const heardLayer = weakMapMemoize((rows, heard, eventId) => {
  const table = (entity) => confirmedTable(rows, eventId, entity);
  const confirmed = {
    get: (entity, id) => table(entity).get(id),
    where: (entity, _eventId, field, value) =>
      table(entity)
        .list()
        .filter((row) => row[field] === value),
  };
  const ledger = createLedger(confirmed);

  for (const { entity, row } of heard.filter((entry) => entry.eventId === eventId)) {
    if (isNews(entity, row, ledger.get(entity, row.id))) ledger.put(entity, row);
  }

  return ledger;
});

// Only the latest is remembered. Entries outlive their layers, so a backlog would keep one for each length it has had.
const layerOver = weakMapMemoize((source) => lruMemoize((actor, ...entries) => previewAll(source, actor, entries)));

// Records lie above all else, and the last one, which typing replaces, above them. A keystroke thus previews one entry,
// and leaves every other table, and what is derived from it, alone.
const layersOf = weakMapMemoize((known, entries, actor, eventId) => {
  const own = actor ? entries.filter(({ item }) => eventIdOf(item) === eventId) : [];
  const isRecord = ({ item }) => item.entity === 'intervention';
  const records = own.filter(isRecord);
  const lower = layerOver(known)(actor, ...own.filter((entry) => !isRecord(entry)));

  const withRecords = lruMemoize(() => {
    const backlog = layerOver(lower)(actor, ...records.slice(0, -1));

    return [known, lower, backlog, layerOver(backlog)(actor, ...records.slice(-1))];
  });

  // Previewing a new record reads every page of records, which a launch must not wait for. Only settling writes elsewhere.
  const settles = records.some(({ item }) => item.op === 'settle');

  return (entity) => (entity === 'intervention' || settles ? withRecords() : [known, lower]);
});

const selectLayers = ({ account, live, outbox, rows }, entity, eventId) =>
  layersOf(heardLayer(rows, live.heard, eventId), outbox.entries, account.user, eventId)(entity);

/** A ledger over all that the phone knows of an event, for checking an item before it is queued. */
export const selectLedger = (state, eventId) => selectLayers(state, 'intervention', eventId).at(-1);

/** The table of an entity of the open event, without what is deleted. Stable until its rows change. */
export const selectTable = (state, entity, eventId = state.account.eventId) =>
  selectLayers(state, entity, eventId).reduce(
    (table, { writes }) => overlaidTable(table, writes.get(entity)),
    confirmedTable(state.rows, eventId, entity),
  );

export const selectRows = (state, entity, eventId) => selectTable(state, entity, eventId).list();
export const selectPages = (state, entity, eventId) => selectTable(state, entity, eventId).pages();
export const selectRow = (state, entity, id, eventId) => selectTable(state, entity, eventId).get(id);

// Inputs for createSelector, about the open event.
export const rowsOf = (entity) => (state) => selectRows(state, entity);
export const tableOf = (entity) => (state) => selectTable(state, entity);

export const selectEvent = (state) => selectRow(state, 'event', state.account.eventId);
export const selectCourse = (state) => selectRow(state, 'course', state.account.eventId);

/** The name of a thing's event, unless that is the open one. */
export const selectOtherEventName = (state, { eventId }) =>
  eventId === state.account.eventId ? null : selectRow(state, 'event', eventId, eventId)?.name;

export const selectOwnAssignment = (state, eventId) =>
  selectRows(state, 'assignment', eventId).find(({ userId }) => userId === state.account.user?.id);

/** Every event on this phone, latest first. A new array each time: select it with `shallowEqual`. */
export function selectEvents(state) {
  const made = state.outbox.entries.filter(({ item }) => item.entity === 'event').map(({ item }) => item.payload.id);
  const heardOf = state.live.heard.map(({ eventId }) => eventId);

  return [...new Set([...heldEventIds(state.rows), ...made, ...heardOf])]
    .flatMap((id) => selectRow(state, 'event', id, id) ?? [])
    .sort((a, b) => b.startAt.localeCompare(a.startAt));
}
