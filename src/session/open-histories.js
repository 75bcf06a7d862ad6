import { HISTORY_ACCESS_MS } from '@staffetta/domain/accounts/history-access';

import { createSharedState } from '#src/hooks/shared-state.js';
import { selectLink } from '#src/store/link-slice.js';

import { RequestFailure } from './http.js';

const TICK_MS = 1000;
// Network time corrects a clock by less than this.
const JITTER_MS = 2000;

/**
 * The medical histories that this user has broken the glass for. They stay out of the store, so that nothing can
 * persist one. `state` holds `{ history, notCollected, leftMs, isVeiled }` by participant. A history is veiled while
 * the app is not in front, because the system keeps a picture of the last screen.
 */
export function createOpenHistories({ http, services: { clock, lifecycle }, store }) {
  const state = createSharedState({});
  const watches = new Map();
  let isStopped = false;

  const readClocks = () => ({
    wall: clock.now(),
    steady: clock.steady(),
    skew: selectLink(store.getState()).clockSkewMs,
  });

  /** The wall clock can be set back, and the steady one stands still in a sleeping phone, so the least time wins. */
  function timeLeft(opened, expiresAt) {
    const { skew, steady, wall } = readClocks();
    const [byWall, bySteady] = [wall - opened.wall, steady - opened.steady];
    const serverSaysOver = skew !== opened.skew && wall - skew >= Date.parse(expiresAt);

    // Sleep only ever widens this gap. Once it narrows the clock was set back, and a sleep can no longer be measured.
    const wasSetBack = byWall - bySteady < opened.slept - JITTER_MS;

    opened.slept = Math.max(opened.slept, byWall - bySteady);

    return wasSetBack || serverSaysOver ? 0 : HISTORY_ACCESS_MS - Math.max(byWall, bySteady);
  }

  function close(participantId) {
    const { [participantId]: closed, ...others } = state.get();

    watches.get(participantId)?.();
    watches.delete(participantId);
    state.set(others);
  }

  function watch(participantId, opened, { accessLog, history, notCollected = [] }) {
    const unsubscribe = lifecycle.subscribe((isInFront) => {
      isVeiled = !isInFront;
      tick();
    });
    let isVeiled = false;
    let cancel = () => {};

    function tick() {
      const leftMs = timeLeft(opened, accessLog.expiresAt);

      cancel();
      if (leftMs <= 0) return close(participantId);

      cancel = clock.after(Math.min(TICK_MS, leftMs), tick);
      state.set({ ...state.get(), [participantId]: { history, isVeiled, leftMs, notCollected } });
    }

    watches.get(participantId)?.();
    watches.set(participantId, () => {
      cancel();
      unsubscribe();
    });
    tick();
  }

  return {
    state,
    close,

    /** Takes what `historyAccessSchema` gives. Rejects with a RequestFailure. */
    async open(access) {
      const opened = { ...readClocks(), slept: 0 };
      const { data, status } = await http.post('/access-logs', access);

      // A captive portal's page must not pass for a history that was never collected.
      if (!data?.accessLog) throw new RequestFailure({ code: 'unexpected_answer', status });
      if (!isStopped) watch(access.participantId, opened, data);
    },

    stop() {
      isStopped = true;
      [...watches.keys()].forEach(close);
    },
  };
}
