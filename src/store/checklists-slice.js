import { createSlice } from '@reduxjs/toolkit';

import { accountCleared } from './account-slice.js';

const initialState = { drafts: {}, noticed: [] };

/**
 * `drafts` holds a checklist that has yet to be submitted, by station and then by item, as `{ ok, note }`. `noticed`
 * lists the reviews of incomplete runs that a coordinator has opened, and need not be told of again.
 */
export const checklistsSlice = createSlice({
  name: 'checklists',
  initialState,
  reducers: {
    itemAnswered(state, { payload: { stationId, itemId, ...answer } }) {
      state.drafts[stationId] ??= {};
      state.drafts[stationId][itemId] = { ...state.drafts[stationId][itemId], ...answer };
    },

    draftDropped(state, { payload: stationId }) {
      delete state.drafts[stationId];
    },

    reviewsNoticed(state, { payload: ids }) {
      state.noticed.push(...ids.filter((id) => !state.noticed.includes(id)));
    },
  },
  extraReducers: (builder) => builder.addCase(accountCleared, () => initialState),
});

export const { itemAnswered, draftDropped, reviewsNoticed } = checklistsSlice.actions;

export const selectChecklistDraft = (state, stationId) => state.checklists.drafts[stationId];
