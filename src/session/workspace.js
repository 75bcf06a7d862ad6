import { v4 } from 'react-native-uuid/dist/v4.js';

import { createRealtime } from '#src/realtime/realtime.js';
import { accountCleared, eventOpened, userKnown } from '#src/store/account-slice.js';
import { serverApi } from '#src/store/api/server-api.js';
import { cursorsCleared } from '#src/store/cursors-slice.js';
import { openStore } from '#src/store/open-store.js';
import { awaitsDecision, selectRefused } from '#src/store/outbox-selectors.js';
import { itemQueued, verdictsReceived } from '#src/store/outbox-slice.js';
import { rowsCleared } from '#src/store/rows-slice.js';
import { makeItem } from '#src/sync/make-item.js';
import { createSyncRunner } from '#src/sync/runner.js';

import { createHttp, RequestFailure } from './http.js';
import { openDisk } from './open-disk.js';
import { createOpenHistories } from './open-histories.js';
import { createTokens } from './tokens.js';

/** Leaves only the work that the server lacks or has yet to decide. Cursors go first: none may outlive its rows. */
function clearDelivered({ store, commit }) {
  const state = store.getState();
  const delivered = [
    ...state.outbox.entries.filter((entry) => entry.state === 'accepted'),
    ...selectRefused(state).filter((entry) => !awaitsDecision(entry)),
  ];

  commit(cursorsCleared());
  commit(verdictsReceived({ results: [], confirmed: delivered.map(({ item }) => item.id) }));
  commit(rowsCleared());
  commit(accountCleared());
}

/** Everything that belongs to one signed-in user: their store, their requests, their sync runner and their socket. */
export async function openWorkspace(services, { userId, accessToken, onRevoked, onUnreadable }) {
  async function onRefreshed({ user }) {
    workspace.realtime.renewToken();
    workspace.commit(userKnown(user));
  }

  const tokens = createTokens(services, { userId, accessToken, onRefreshed, onRevoked });
  const http = createHttp(services, tokens);
  const disk = await openDisk(services, `user-${userId}`);
  let closed = false;
  const { store, commit } = await openStore(disk, http, () => closed || onUnreadable());

  const workspace = {
    services,
    store,
    http,
    tokens,

    // react-native-uuid draws on Math.random unless it is handed its bytes.
    newId: () => v4({ random: services.randomBytes(16) }),

    /** Changes a persisted slice, or throws. Once closed it always throws, which discards any answer still on its way. */
    commit(action) {
      if (closed) throw new RequestFailure({ code: 'signed_out' });
      commit(action);
    },

    /** Checks a write, puts it in the outbox and returns its item. Throws an ItemRefusal or a StorageFailure. */
    submit(entity, op, payload) {
      const item = makeItem(workspace, { entity, op, payload });

      workspace.commit(itemQueued({ item }));
      workspace.sync.wake();

      return item;
    },

    openEvent(eventId) {
      workspace.commit(eventOpened(eventId));

      return workspace.sync.pull();
    },

    close() {
      closed = true;
      workspace.sync.stop();
      workspace.realtime.stop();
      workspace.histories.stop();
      tokens.close();
      store.dispatch(serverApi.util.resetApiState());
    },

    clear: () => clearDelivered({ store, commit }),
  };

  workspace.sync = createSyncRunner(workspace);
  workspace.realtime = createRealtime(workspace);
  workspace.histories = createOpenHistories(workspace);

  return workspace;
}
