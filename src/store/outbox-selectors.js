import { createSelector } from '@reduxjs/toolkit';
import { eventIdOf } from '@staffetta/domain/sync/read-item';
import { isConflict } from '@staffetta/domain/sync/verdicts';

import { isUnsent } from './outbox-slice.js';
import { confirmedTable } from './tables.js';

const selectEntries = (state) => state.outbox.entries;

/** The latest unsent entry for each thing a person made: one record is one, however often it was saved. */
export const selectPending = createSelector([selectEntries], (entries) => [
  ...new Map(entries.filter(isUnsent).map((entry) => [entry.item.entity + entry.item.payload.id, entry])).values(),
]);

export const selectPendingCount = (state) => selectPending(state).length;

function decisionOn(item, rows) {
  const table = (entity) => confirmedTable(rows, eventIdOf(item), entity);

  if (item.entity !== 'review') return table('receipt').get(item.id);

  // A refused decision is never itself reviewed. Its matter ends with the review that it was about.
  const { closedAt: decidedAt, closedBy: decidedBy, note } = table('review').get(item.payload.id) ?? {};

  return decidedAt ? { outcome: 'settled', note, decidedAt, decidedBy } : undefined;
}

/** Refused entries. Once a coordinator has dealt with one, `decision` is `{ outcome, note, decidedAt, decidedBy }`. */
export const selectRefused = createSelector([selectEntries, (state) => state.rows], (entries, rows) =>
  entries
    .filter(({ state }) => state === 'refused')
    .map((entry) => ({ ...entry, decision: decisionOn(entry.item, rows) })),
);

/** Whether a coordinator has yet to deal with one of those. */
export const awaitsDecision = ({ item, decision }) => !decision && item.entity !== 'review';

const selectSyncStates = createSelector([selectRefused, selectPending], (refused, pending) => {
  const states = new Map();

  for (const { item, error, decision } of refused) {
    if (!decision) states.set(item.payload.id, isConflict({ error }) ? 'conflict' : 'refused');
  }

  for (const { item } of pending) states.set(item.payload.id, 'waiting');

  return states;
});

/** Where this phone's work on a thing stands: 'waiting', 'refused', 'conflict' or 'sent'. */
export const selectSyncState = (state, id) => selectSyncStates(state).get(id) ?? 'sent';

export const selectWorkingCopy = (state, recordId) => state.outbox.workingCopies[recordId];
