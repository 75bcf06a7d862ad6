import { createSelector, createSlice } from '@reduxjs/toolkit';

const initialState = { user: null, eventId: null, eventsListedAt: null, directory: null };

export const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    userKnown: (state, { payload: user }) => ({ ...state, user }),
    eventOpened: (state, { payload: eventId }) => ({ ...state, eventId }),
    eventsListed: (state, { payload: eventsListedAt }) => ({ ...state, eventsListedAt }),
    directoryListed: (state, { payload: directory }) => ({ ...state, directory }),
    accountCleared: () => initialState,
  },
});

export const { userKnown, eventOpened, eventsListed, directoryListed, accountCleared } = accountSlice.actions;

export const selectUser = (state) => state.account.user;
export const selectEventId = (state) => state.account.eventId;
export const selectIsCoordinator = (state) => state.account.user?.role === 'coordinator';

/** `{ people, listedAt }`: the approved staff as a coordinator last fetched them, or null. */
export const selectDirectory = (state) => state.account.directory;

/** When each of the staff who share a name registered, by their id. Only a coordinator's phone knows. */
export const selectRegistrations = createSelector(
  [selectDirectory],
  (directory) => new Map(directory?.people.map(({ id, registeredAt }) => [id, registeredAt])),
);
