import { eventIdOf } from '@staffetta/domain/sync/read-item';

import { linkChanged } from '#src/store/link-slice.js';
import { awaitsDecision, selectRefused } from '#src/store/outbox-selectors.js';

import { backOffMs } from './back-off.js';
import { createExchange } from './exchange.js';
import { listEvents } from './list-events.js';

const POLL_MS = 30_000;

/** Drains the outbox and pulls, one request at a time. Its promises never reject: the `link` slice tells the outcome. */
export function createSyncRunner(workspace) {
  const { store, services } = workspace;
  const exchange = createExchange(workspace);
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
      .map(({ item }) => item);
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
    await listEvents(workspace);
    wantsEventList = false;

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
    let delay = POLL_MS;

    // Packing a backlog takes a while, and the press that queued its last item should not wait for that.
    await new Promise((resume) => setTimeout(resume));

    try {
      for (let request = nextRequest(); request; request = nextRequest()) {
        await request();
        failures = 0;
        report({ failure: null });
      }
    } catch (failure) {
      failures += 1;
      delay = backOffMs(failures, services.randomBytes);
      report({ failure: failure.code ?? 'unexpected_answer', nextTryAt: services.clock.now() + delay });
    }

    running = null;
    report({ busy: false });
    if (active) cancelTimer = services.clock.after(delay, pull);
  }

  function wake() {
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
    pull();
  }

  return {
    /** Sends what is ready. */
    wake,
    /** The same, and pulls the open event. */
    pull,
    /** The same, and lists the user's events again. */
    refresh,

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
      cancelTimer();
      for (const unsubscribe of subscriptions) unsubscribe();
    },
  };
}
