import { createSlice } from '@reduxjs/toolkit';

/**
 * The sync runner as screens see it. `failure` is the code of what stopped the last try, or `offline` as soon as the
 * phone loses its network. `clockSkewMs` is how far the phone's clock is ahead of the server's.
 */
export const linkSlice = createSlice({
  name: 'link',
  initialState: { busy: false, failure: null, nextTryAt: null, clockSkewMs: 0 },
  reducers: {
    linkChanged(state, { payload }) {
      Object.assign(state, payload);
    },
  },
});

export const { linkChanged } = linkSlice.actions;

export const selectLink = (state) => state.link;
