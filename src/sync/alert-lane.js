import { isAlertEntity } from '@staffetta/domain/alerts/news';
import { eventIdOf } from '@staffetta/domain/sync/read-item';
import { FULL_LOAD_BYTES } from '@staffetta/domain/sync/request';

import { liveChanged } from '#src/store/live-slice.js';
import { isUnsent, verdictsReceived } from '#src/store/outbox-slice.js';
import { confirmedTable } from '#src/store/tables.js';

import { backOffMs } from './back-off.js';
import { packBatch } from './batch.js';
import { postBatch } from './post-batch.js';

const LONGEST_DELAY_MS = 5000;

/** Every unsent alert, answer and ending, but for those of an event that only this phone knows so far. */
function readyItems({ outbox, rows }) {
  const unsent = outbox.entries.filter(isUnsent).map(({ item }) => item);
  const isUnknown = (eventId) =>
    !confirmedTable(rows, eventId, 'event').get(eventId) &&
    unsent.some(({ entity, payload }) => entity === 'event' && payload.id === eventId);

  return unsent.filter((item) => isAlertEntity(item.entity) && !isUnknown(eventIdOf(item)));
}

/**
 * Sends alerts, answers and endings in requests of their own, which never pull and wait for nothing, not even for each
 * other. Each request carries all that is unsent, so the order holds whichever of two arrives first.
 */
export function createAlertLane(workspace) {
  const { store, services } = workspace;
  let travelling = [];
  let failures = 0;
  let stopped = false;
  let cancelRetry = () => {};

  async function send(ready) {
    const sentAt = new Date(services.clock.now()).toISOString();
    const batch = packBatch(ready, { sentAt }, FULL_LOAD_BYTES);
    let alertFailure = null;

    cancelRetry();
    travelling = ready;

    try {
      const { results, serverTime } = await postBatch(workspace, batch);

      workspace.commit(verdictsReceived({ results, confirmed: [], serverTime }));
      for (const item of batch.items) workspace.sync.pullEvent(eventIdOf(item));
    } catch (failure) {
      alertFailure = failure.code ?? 'unexpected_answer';
    }

    // A later request has taken over, and decides what comes next.
    if (travelling !== ready || stopped) return;

    travelling = [];
    failures = alertFailure ? failures + 1 : 0;
    store.dispatch(liveChanged({ alertFailure }));

    if (!alertFailure) return wake();

    cancelRetry = services.clock.after(backOffMs(failures, services.randomBytes, LONGEST_DELAY_MS), wake);
  }

  async function wake() {
    // Whatever else this press submits leaves in the same request.
    await Promise.resolve();

    const ready = stopped ? [] : readyItems(store.getState());

    if (ready.some((item) => !travelling.includes(item))) await send(ready);
  }

  return {
    /** Sends at once, unless all that is unsent is already on its way. */
    wake,

    /** Sends even then: a request made on the old network may hang until its timeout. */
    resend() {
      travelling = [];

      return wake();
    },

    stop() {
      stopped = true;
      cancelRetry();
    },
  };
}
