import { createSlice } from '@reduxjs/toolkit';

/**
 * How far each event has been pulled: `{ cursor, syncedAt, download, keepFrom }`. `syncedAt` is when the phone last had
 * everything. Until the last page, `download` is `{ received, remaining }`, `keepFrom` holds a reset's page marks,
 * and `restored` says that the reset follows a restore of the database.
 */
export const cursorsSlice = createSlice({
  name: 'cursors',
  initialState: {},
  reducers: {
    cursorMoved: (state, { payload: { eventId, ...position } }) => ({
      ...state,
      [eventId]: { ...state[eventId], ...position },
    }),
    cursorDropped(state, { payload: eventId }) {
      delete state[eventId];
    },
    cursorsCleared: () => ({}),
  },
});

export const { cursorMoved, cursorDropped, cursorsCleared } = cursorsSlice.actions;

export const selectPullState = (state) => state.cursors[state.account.eventId];
