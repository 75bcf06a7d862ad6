import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';

import { selectUser } from '#src/store/account-slice.js';
import { selectPullState } from '#src/store/cursors-slice.js';
import { rowsOf, selectOwnAssignment, selectPages, selectRow, tableOf } from '#src/store/view.js';

const selectRecordPages = (state) => selectPages(state, 'intervention');

// Page by page, so that a save or a pull reads only the records beside those that it changed.
const draftsIn = weakMapMemoize((page) => page.filter(({ status }) => status === 'draft'));
const countSince = weakMapMemoize((page, since) => page.filter(({ startedAt }) => startedAt >= since).length);

const selectDrafts = createSelector([selectRecordPages], (pages) => pages.flatMap((page) => draftsIn(page)));

/** `{ station, vehicle }`, either of which may be missing; or null while the first download has yet to tell. */
export function selectOwnPost(state) {
  const { stationId, vehicleId } = selectOwnAssignment(state) ?? {};
  const station = selectRow(state, 'station', stationId);
  const isKnown = station || stationId === null || selectPullState(state)?.syncedAt;

  return isKnown ? { station, vehicle: selectRow(state, 'vehicle', vehicleId) } : null;
}

export const selectRecordCounts = createSelector(
  [selectRecordPages, selectDrafts, (_, since) => since],
  (pages, drafts, since) => ({
    recent: pages.reduce((count, page) => count + countSince(page, since), 0),
    drafts: drafts.length,
  }),
);

/** The user's own drafts, and the records that they began to amend or take over, latest first. */
export const selectUnfinished = createSelector(
  [selectDrafts, tableOf('intervention'), (state) => selectUser(state).id, (state) => state.outbox.workingCopies],
  (drafts, records, userId, workingCopies) => {
    const own = drafts.filter(({ authorId }) => authorId === userId);
    const begun = Object.entries(workingCopies).flatMap(([id, { mode }]) => (mode && records.get(id)) || []);

    return [...new Set([...own, ...begun])].sort((a, b) => b.startedAt.localeCompare(a.startedAt));
  },
);

export const selectOpenReviewCount = createSelector(
  [rowsOf('review')],
  (reviews) => reviews.filter(({ status }) => status === 'open').length,
);
