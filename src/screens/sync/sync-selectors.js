import { createSelector } from '@reduxjs/toolkit';

import { selectRefused } from '#src/store/outbox-selectors.js';

/** One record refused three times for the same end is one line, as it is one in the pending counter. */
const selectLatestRefusals = createSelector([selectRefused], (refused) => [
  ...new Map(
    refused.map((entry) => [[entry.item.entity, entry.item.payload.id, entry.decision?.outcome].join(), entry]),
  ).values(),
]);

/** What the server did not accept, and no coordinator has dealt with yet. */
export const selectHeld = createSelector([selectLatestRefusals], (refused) =>
  refused.filter(({ decision }) => !decision),
);

export const selectHeldCount = (state) => selectHeld(state).length;

/** A decision can take hours, or never come, so the banner warns only until the author says that they know. */
export const selectUnnoticedCount = (state) => selectHeld(state).filter(({ noticed }) => !noticed).length;

export const selectDecided = createSelector([selectLatestRefusals], (refused) =>
  refused.filter(({ decision }) => decision).reverse(),
);

/** Whether an event's pull has reached its end, with no later download left half done. */
export const isReadyOffline = (pull) => Boolean(pull?.syncedAt) && !pull.download;
