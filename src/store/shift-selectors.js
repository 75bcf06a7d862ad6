import { createSelector } from '@reduxjs/toolkit';
import { inOrderMade } from '@staffetta/domain/shifts/duty';

import { selectUser } from './account-slice.js';
import { selectOwnAssignment, selectRow, selectRows } from './view.js';

export const selectOwnStation = (state) => selectRow(state, 'station', selectOwnAssignment(state)?.stationId);

const ownRows = (entity) =>
  createSelector(
    [(state, eventId) => selectRows(state, entity, eventId), (state) => selectUser(state)?.id],
    (rows, ownId) => inOrderMade(rows.filter(({ userId }) => userId === ownId)),
  );

// Each takes an event's id, by default the open one's, and counts what is still in the outbox.
export const selectOwnShifts = ownRows('shift');
export const selectOwnRuns = ownRows('checklistRun');

/** The clock-in of the shift that the user is on, or null. */
export function selectOpenShift(state, eventId) {
  const latest = selectOwnShifts(state, eventId).at(-1);

  return latest?.kind === 'in' ? latest : null;
}

export const selectIsOnShift = (state, eventId) => selectOpenShift(state, eventId) !== null;
