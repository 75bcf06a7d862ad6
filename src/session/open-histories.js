import { HISTORY_ACCESS_MS } from '@staffetta/domain/accounts/history-access';

import { createSharedState } from '#src/hooks/shared-state.js';

import { RequestFailure } from './http.js';

const TICK_MS = 1000;

/**
 * The medical histories that this user has broken the glass for. They stay out of the store, so that nothing can
 * persist one. `state` holds `{ history, notCollected, leftMs }` by participant. `veil` is true while the app is not in
 * front, because the system keeps a picture of the last screen.
 */
export function createOpenHistories({ http, services: { clock, lifecycle } }) {
  const state = createSharedState({});
  const veil = createSharedState(false);
  const opened = new Map();
  let cancelTick = () => {};
  let isStopped = false;

  function tick() {
    const current = {};

    for (const [participantId, { asked, ...content }] of opened) {
      // The date can be set back, so it may only ever shorten the time.
      const leftMs = HISTORY_ACCESS_MS - Math.max(clock.steady() - asked.steady, clock.now() - asked.now);

      if (leftMs > 0) current[participantId] = { ...content, leftMs };
      else opened.delete(participantId);
    }

    const waitMs = Math.min(TICK_MS, ...Object.values(current).map(({ leftMs }) => leftMs));

    cancelTick();
    if (opened.size > 0) cancelTick = clock.after(waitMs, tick);
    state.set(current);
  }

  const unsubscribe = lifecycle.subscribe((isInFront) => {
    tick();
    veil.set(!isInFront);
  });

  return {
    state,
    veil,

    /** Takes what `historyAccessSchema` gives. Rejects with a RequestFailure. */
    async open(access) {
      const asked = { now: clock.now(), steady: clock.steady() };
      const { data, status } = await http.post('/access-logs', access);

      // A captive portal's page must not pass for a history that was never collected.
      if (!data?.accessLog) throw new RequestFailure({ code: 'unexpected_answer', status });
      if (isStopped) return;

      opened.set(access.participantId, { asked, history: data.history, notCollected: data.notCollected ?? [] });
      tick();
    },

    close(participantId) {
      opened.delete(participantId);
      tick();
    },

    stop() {
      isStopped = true;
      unsubscribe();
      opened.clear();
      tick();
    },
  };
}
