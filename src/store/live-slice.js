import { createSelector, createSlice, original } from '@reduxjs/toolkit';

import { eventDropped } from './rows-slice.js';

function dropHeard(state, isDropped) {
  const { heard } = original(state);

  if (heard.some(isDropped)) state.heard = heard.filter((entry) => !isDropped(entry));
}

/**
 * What the socket and the alert lane know, in memory only. `heard` lists the rows that frames have brought ahead of
 * their pull, as `{ eventId, entity, row }`. `positions` is by event and then by user.
 */
export const liveSlice = createSlice({
  name: 'live',
  initialState: { connected: false, alertFailure: null, heard: [], positions: {} },
  reducers: {
    liveChanged(state, { payload }) {
      Object.assign(state, payload);
    },

    rowsHeard(state, { payload: entries }) {
      state.heard = [...original(state).heard, ...entries];
    },

    /** A pull that began after these entries were heard has reached its end. */
    heardConfirmed(state, { payload: entries }) {
      const confirmed = new Set(entries);

      dropHeard(state, (entry) => confirmed.has(entry));
    },

    positionsHeard(state, { payload: { eventId, positions } }) {
      const moved = Object.fromEntries(positions.map((position) => [position.userId, position]));

      state.positions[eventId] = { ...original(state).positions[eventId], ...moved };
    },
  },
  extraReducers: (builder) =>
    builder.addCase(eventDropped, (state, { payload: eventId }) => {
      dropHeard(state, (entry) => entry.eventId === eventId);
      delete state.positions[eventId];
    }),
});

export const { liveChanged, rowsHeard, heardConfirmed, positionsHeard } = liveSlice.actions;

export const selectIsLive = (state) => state.live.connected;

/** The code of what stopped the last try at sending an alert, an answer or an ending. Null once one gets through. */
export const selectAlertFailure = (state) => state.live.alertFailure;

export const selectHeard = (state, eventId) => state.live.heard.filter((entry) => entry.eventId === eventId);

/** The last position heard of each person in the open event, however old. */
export const selectPositions = createSelector(
  [({ account, lastSeen, live }) => live.positions[account.eventId] ?? lastSeen.positions[account.eventId]],
  (byUser) => Object.values(byUser ?? {}),
);
