import { pickLocale } from '@staffetta/domain/words/locales';

import { selectUser, userKnown } from '#src/store/account-slice.js';
import { selectPendingCount } from '#src/store/outbox-selectors.js';
import { StorageFailure } from '#src/store/slice-storage.js';

import { createHttp } from './http.js';
import { openDisk } from './open-disk.js';
import { refreshTokenName, requestTokens } from './tokens.js';
import { openWorkspace } from './workspace.js';

const asStorageFailure = (error) =>
  error instanceof StorageFailure ? error : new StorageFailure('storage_unreadable', error);

/**
 * Who is using this phone, and in which language. Its state is `{ status, locale }` and, by status:
 *
 * - `opening`; or `unreadable`, with a `failure` code, after which `open()` can be tried again;
 * - `signedOut`, with `ended: { code, unsent }` when it was the server that ended the session;
 * - `signedIn`, with the user's `workspace`.
 */
export function createSession(services) {
  const { secrets } = services;
  const listeners = new Set();
  let state = { status: 'opening', locale: pickLocale(services.languages()) };
  let device;
  let lastTurn = Promise.resolve();

  // Two stores over one disk would write their outboxes over each other, so a workspace ends before the next one opens.
  function inTurn(task) {
    const turn = lastTurn.then(() => state.workspace?.close()).then(task);

    lastTurn = turn.catch(() => {});

    return turn;
  }

  function publish(next) {
    state = { locale: state.locale, ...next };
    for (const listener of listeners) listener();
  }

  function enter(workspace) {
    publish({ status: 'signedIn', workspace });
    workspace.sync.start();
    workspace.realtime.start();
  }

  async function forgetToken(userId) {
    const refreshToken = await secrets.read(refreshTokenName(userId));

    await secrets.remove(refreshTokenName(userId));

    // Without signal the server is never told, and the token, which no longer exists anywhere, runs out by itself.
    createHttp(services)
      .post('/auth/logout', { refreshToken })
      .catch(() => {});
  }

  async function signOut(code) {
    const { workspace } = state;

    if (!workspace) return;

    const before = workspace.store.getState();
    const steps = [() => device.remove('userId'), workspace.clear, () => forgetToken(selectUser(before).id)];

    workspace.close();
    publish({ status: 'signedOut', ended: code && { code, unsent: selectPendingCount(before) } });

    // Each step alone keeps the next person out, so one that fails must not stop the others.
    await Promise.allSettled(steps.map(async (step) => step()));
  }

  const showUnreadable = (failure = 'storage_unreadable') => publish({ status: 'unreadable', failure });
  const troubles = { onRevoked: signOut, onUnreadable: () => inTurn(() => state.workspace && showUnreadable()) };

  async function restore() {
    publish({ status: 'opening' });
    device = await openDisk(services, 'device');
    publish({ status: 'opening', locale: device.getString('locale') ?? state.locale });

    const userId = device.getString('userId');
    const workspace = userId && (await openWorkspace(services, { userId, ...troubles }));

    if (workspace && selectUser(workspace.store.getState())) enter(workspace);
    else publish({ status: 'signedOut' });
  }

  async function admit({ user, accessToken, refreshToken }) {
    if (state.workspace) publish({ status: 'signedOut' });

    const workspace = await openWorkspace(services, { userId: user.id, accessToken, ...troubles });

    await secrets.write(refreshTokenName(user.id), refreshToken);
    workspace.commit(userKnown(user));
    device.set('userId', user.id);
    enter(workspace);
  }

  return {
    getState: () => state,

    subscribe(listener) {
      listeners.add(listener);

      return () => listeners.delete(listener);
    },

    /** Reads the disk and needs no network, so the app opens on a mountain as it was left. */
    async open() {
      await inTurn(() => restore().catch((error) => showUnreadable(asStorageFailure(error).code)));
    },

    async signIn(credentials) {
      const granted = await requestTokens(services, '/auth/login', credentials);

      await inTurn(() => admit(granted)).catch((error) => Promise.reject(asStorageFailure(error)));
    },

    signOut: () => signOut(),

    /** Applies at once, even when the choice cannot be stored, in which case it then throws. */
    setLocale(locale) {
      publish({ ...state, locale });
      device.set('locale', locale);
    },

    close: () => state.workspace?.close(),
  };
}
