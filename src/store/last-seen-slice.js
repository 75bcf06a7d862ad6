import { createSlice } from '@reduxjs/toolkit';

import { accountCleared } from './account-slice.js';
import { eventDropped } from './rows-slice.js';

/** A copy on disk of the live slice's `positions`: after a relaunch with no signal, it is all that the map has. */
export const lastSeenSlice = createSlice({
  name: 'lastSeen',
  initialState: { positions: {} },
  reducers: {
    positionsKept(state, { payload: byEvent }) {
      Object.assign(state.positions, byEvent);
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(accountCleared, () => ({ positions: {} }))
      .addCase(eventDropped, (state, { payload: eventId }) => {
        delete state.positions[eventId];
      }),
});

export const { positionsKept } = lastSeenSlice.actions;
