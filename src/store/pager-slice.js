import { createSlice } from '@reduxjs/toolkit';

import { accountCleared } from './account-slice.js';

const REMEMBERED = 200;

const initialState = { onCallEventId: null, rung: [] };

/** What must outlive a relaunch: the event that the user is on call for, and the alerts that have already rung. */
export const pagerSlice = createSlice({
  name: 'pager',
  initialState,
  reducers: {
    wentOnCall: (state, { payload: { at, eventId } }) => ({ ...state, onCallEventId: eventId, onCallSince: at }),
    wentOffCall: (state) => ({ ...state, onCallEventId: null }),
    alertsRung: (state, { payload: ids }) => ({ ...state, rung: [...state.rung.slice(-REMEMBERED), ...ids] }),
  },
  extraReducers: (builder) => builder.addCase(accountCleared, () => initialState),
});

export const { wentOnCall, wentOffCall, alertsRung } = pagerSlice.actions;
