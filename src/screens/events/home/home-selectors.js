import { createSelector } from '@reduxjs/toolkit';

import { selectUser } from '#src/store/account-slice.js';
import { selectPullState } from '#src/store/cursors-slice.js';
import { selectOwnAssignment, selectRow, selectRows } from '#src/store/view.js';

const selectRecords = (state) => selectRows(state, 'intervention');

/** `{ station, vehicle }`, either of which may be missing; or null while the first download has yet to tell. */
export function selectOwnPost(state) {
  const { stationId, vehicleId } = selectOwnAssignment(state) ?? {};
  const station = selectRow(state, 'station', stationId);
  const isKnown = station || stationId === null || selectPullState(state)?.syncedAt;

  return isKnown ? { station, vehicle: selectRow(state, 'vehicle', vehicleId) } : null;
}

export const selectRecordCounts = createSelector([selectRecords, (_, since) => since], (records, since) => ({
  recent: records.filter(({ startedAt }) => startedAt >= since).length,
  drafts: records.filter(({ status }) => status === 'draft').length,
}));

/** The user's own drafts, and the records that they began to amend or take over, latest first. */
export const selectUnfinished = createSelector(
  [selectRecords, (state) => selectUser(state).id, (state) => state.outbox.workingCopies],
  (records, userId, workingCopies) =>
    records
      .filter(({ id, status, authorId }) => (status === 'draft' && authorId === userId) || workingCopies[id]?.mode)
      .sort((a, b) => b.startedAt.localeCompare(a.startedAt)),
);

export const selectOpenReviewCount = createSelector(
  [(state) => selectRows(state, 'review')],
  (reviews) => reviews.filter(({ status }) => status === 'open').length,
);
