import { createSelector } from '@reduxjs/toolkit';

import { rowsOf } from '#src/store/view.js';

import { rankOf } from './kinds.js';

const latestBy = (field) => (a, b) => Date.parse(b[field]) - Date.parse(a[field]);

export const selectReviews = createSelector([rowsOf('review')], (reviews) => ({
  open: reviews
    .filter(({ status }) => status === 'open')
    .sort((a, b) => rankOf(a) - rankOf(b) || latestBy('openedAt')(a, b)),
  closed: reviews.filter(({ status }) => status !== 'open').sort(latestBy('closedAt')),
}));
