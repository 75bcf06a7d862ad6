import { configureStore, createAction } from '@reduxjs/toolkit';
import { FLUSH, persistReducer, persistStore } from 'redux-persist';

import { accountSlice } from './account-slice.js';
import { serverApi } from './api/server-api.js';
import { checklistsSlice } from './checklists-slice.js';
import { cursorsSlice } from './cursors-slice.js';
import { lastSeenSlice } from './last-seen-slice.js';
import { linkSlice } from './link-slice.js';
import { liveSlice } from './live-slice.js';
import { outboxSlice } from './outbox-slice.js';
import { pagerSlice } from './pager-slice.js';
import { isOfLongTable, rowsReducer } from './rows-slice.js';
import { openSliceStorage, StorageFailure } from './slice-storage.js';

export const STORE_FORMAT = 1;

const PERSISTED = {
  account: accountSlice.reducer,
  checklists: checklistsSlice.reducer,
  cursors: cursorsSlice.reducer,
  lastSeen: lastSeenSlice.reducer,
  outbox: outboxSlice.reducer,
  pager: pagerSlice.reducer,
  rows: rowsReducer,
};

const IN_MEMORY = { link: linkSlice.reducer, live: liveSlice.reducer, [serverApi.reducerPath]: serverApi.reducer };

const rolledBack = createAction('store/rolledBack');

function persisted(key, reducer, storage) {
  const config = {
    key,
    keyPrefix: '',
    version: STORE_FORMAT,
    storage,
    serialize: false,
    deserialize: false,
    timeout: 0,
  };

  const persisting = persistReducer(config, (state, action) =>
    rolledBack.match(action) ? action.payload[key] : reducer(state, action),
  );

  let flushed;

  // redux-persist copies the slice for each action that it is shown, and answers a flush with that copy, from which all
  // that is derived would be worked out again.
  return (state, action) => {
    if (key === 'rows' && action.type.startsWith(`${outboxSlice.name}/`)) return state;
    if (action.type !== FLUSH) return persisting(state, action);
    if (state !== flushed) persisting(state, action);
    flushed = state;

    return state;
  };
}

/**
 * One user's Redux store over their encrypted disk. `commit(action)` is how a persisted slice changes: it returns once
 * the change is on disk, or undoes it and throws, so a screen never shows what a restart would not.
 */
export async function openStore(disk, http, onUnreadable) {
  const storage = openSliceStorage(disk, { isLate: isOfLongTable, onUnreadable, paged: ['rows'] });
  const slices = Object.entries(PERSISTED);

  if (slices.some(([key]) => storage.read(key)?._persist?.version > STORE_FORMAT)) {
    throw new StorageFailure('storage_newer');
  }

  const store = configureStore({
    reducer: {
      ...Object.fromEntries(slices.map(([key, reducer]) => [key, persisted(key, reducer, storage)])),
      ...IN_MEMORY,
    },
    // The development checks would walk the whole roster on each keystroke.
    middleware: (defaults) =>
      defaults({ immutableCheck: false, serializableCheck: false, thunk: { extraArgument: { http } } }).concat(
        serverApi.middleware,
      ),
    devTools: false,
  });

  let persistor;

  await new Promise((rehydrated) => (persistor = persistStore(store, null, rehydrated)));

  function flush() {
    persistor.flush();

    return storage.takeFailure();
  }

  function commit(action) {
    const before = store.getState();

    store.dispatch(action);

    const failure = flush();

    if (!failure) return;

    store.dispatch(rolledBack(before));
    flush();
    throw failure;
  }

  flush();

  return { store, commit };
}
