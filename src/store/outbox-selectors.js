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

/** Refused entries. Once a coordinator has dealt with one, `decision` is `{ outcome, note, decidedAt, decidedBy }`. */
export const selectRefused = createSelector([selectEntries, (state) => state.rows], (entries, rows) =>
  entries
    .filter(({ state }) => state === 'refused')
    .map((entry) => ({
      ...entry,
      decision: confirmedTable(rows, eventIdOf(entry.item), 'receipt').get(entry.item.id),
    })),
);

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
