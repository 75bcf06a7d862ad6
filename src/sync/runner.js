import { isAlertEntity } from '@staffetta/domain/alerts/news';
import { eventIdOf } from '@staffetta/domain/sync/read-item';
import { MINUTE_MS } from '@staffetta/domain/time-units';

import { linkChanged } from '#src/store/link-slice.js';
import { selectIsLive } from '#src/store/live-slice.js';
import { awaitsDecision, selectRefused } from '#src/store/outbox-selectors.js';

import { createAlertLane } from './alert-lane.js';
import { backOffMs } from './back-off.js';
import { createExchange } from './exchange.js';
import { listEvents } from './list-events.js';

const POLL_MS = 30_000;
// The socket says when to pull, so this one is only a safety net.
const LIVE_POLL_MS = 3 * MINUTE_MS;

/**
 * Drains the outbox and pulls, one request at a time but for alerts, which have a lane of their own. Its promises never
 * reject: the `link` slice tells the outcome.
 */
export function createSyncRunner(workspace) {
  const { store, services } = workspace;
  const exchange = createExchange(workspace);
  const alerts = createAlertLane(workspace);
  const report = (change) => store.dispatch(linkChanged(change));

  const holds = new Set();
  const eventsToPull = new Set();
  let wantsEventList = false;
  let failures = 0;
  let running = null;
  let active = false;
  let cancelTimer = () => {};
  let subscriptions = [];

  function readyItems() {
    const held = new Set([...holds].map(({ id }) => id));

    return store
      .getState()
      .outbox.entries.filter(
        ({ state, item }) => state === 'sent' || (state === 'waiting' && !held.has(item.payload.id)),
      )
      .map(({ item }) => item)
      .filter(({ entity }) => !isAlertEntity(entity));
  }

  async function syncEvent(eventId, ready) {
    const end = ready.findIndex((item) => eventIdOf(item) !== eventId);
    let more = true;

    eventsToPull.delete(eventId);

    try {
      more = await exchange(eventId, end === -1 ? ready : ready.slice(0, end));
    } finally {
      if (more) eventsToPull.add(eventId);
    }
  }

  async function syncEventList() {
    wantsEventList = false;
    await listEvents(workspace).catch((failure) => {
      wantsEventList = true;
      throw failure;
    });

    // An author hears what became of their items even in an event that is no longer theirs.
    const state = store.getState();
    const awaited = [
      ...selectRefused(state).filter(awaitsDecision),
      ...state.outbox.entries.filter((entry) => entry.state === 'accepted'),
    ];

    for (const { item } of awaited) eventsToPull.add(eventIdOf(item));
  }

  function nextRequest() {
    const ready = readyItems();

    if (!active) return null;
    if (ready.length > 0) return () => syncEvent(eventIdOf(ready[0]), ready);
    if (wantsEventList) return syncEventList;

    return eventsToPull.size > 0 ? () => syncEvent([...eventsToPull][0], []) : null;
  }

  async function drain() {
    let delay = null;

    // Packing a backlog takes a while, and the press that queued its last item should not wait for that.
    await new Promise((resume) => setTimeout(resume));

    try {
      for (let request = nextRequest(); request; request = nextRequest()) {
        await request();
        // An alert may have been waiting for the event that this request founded.
        alerts.wake();
        failures = 0;
        report({ failure: null });
      }
    } catch (failure) {
      failures += 1;
      delay = backOffMs(failures, services.randomBytes);
      report({ failure: failure.code ?? 'unexpected_answer', nextTryAt: services.clock.now() + delay });
    }

    delay ??= selectIsLive(store.getState()) ? LIVE_POLL_MS : POLL_MS;
    running = null;
    report({ busy: false });
    if (active) cancelTimer = services.clock.after(delay, pull);
  }

  function wake() {
    alerts.wake();

    if (!running && nextRequest()) {
      cancelTimer();
      running = drain();
      report({ busy: true, nextTryAt: null });
    }

    return running ?? Promise.resolve();
  }

  function pull() {
    const { eventId } = store.getState().account;

    if (eventId) eventsToPull.add(eventId);
    else wantsEventList = true;

    return wake();
  }

  function refresh() {
    wantsEventList = true;

    return pull();
  }

  // A request made on the old network may still be hanging, and its failure must not bring the long wait back.
  function reconnect() {
    failures = 0;
    alerts.resend();
    pull();
  }

  return {
    /** Sends what is ready. */
    wake,
    /** The same, and pulls the open event. */
    pull,
    /** The same, and lists the user's events again. */
    refresh,
    /** For when the server is known to be in reach again: tries at once, and forgets how long it had been waiting. */
    reconnect,

    /** Pulls an event, open or not. */
    pullEvent(eventId) {
      eventsToPull.add(eventId);

      return wake();
    },

    /** Keeps the waiting items about one thing on the phone until the returned function is called, or the app ends. */
    hold(id) {
      const hold = { id };

      holds.add(hold);

      return () => {
        if (holds.delete(hold)) wake();
      };
    },

    start() {
      active = true;
      subscriptions = [
        services.network.subscribe((online) => (online ? reconnect() : report({ failure: 'offline' }))),
        services.lifecycle.subscribe((inFront) => inFront && pull()),
      ];

      return refresh();
    },

    stop() {
      active = false;
      alerts.stop();
      cancelTimer();
      for (const unsubscribe of subscriptions) unsubscribe();
    },
  };
}
