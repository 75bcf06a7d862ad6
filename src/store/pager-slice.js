import { createSlice } from '@reduxjs/toolkit';

import { accountCleared } from './account-slice.js';

const REMEMBERED = 200;

const initialState = { onCallEventId: null, rung: [] };

/** What must outlive a relaunch: the event that the user is on call for, and the alerts that have already rung. */
export const pagerSlice = createSlice({
  name: 'pager',
  initialState,
  reducers: {
    onCallChanged: (state, { payload: onCallEventId }) => ({ ...state, onCallEventId }),
    alertsRung: (state, { payload: ids }) => ({ ...state, rung: [...state.rung.slice(-REMEMBERED), ...ids] }),
  },
  extraReducers: (builder) => builder.addCase(accountCleared, () => initialState),
});

export const { onCallChanged, alertsRung } = pagerSlice.actions;
