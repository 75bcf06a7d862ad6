import { lruMemoize } from '@reduxjs/toolkit';
import { FULL_LOAD_BYTES, LEAST_LOAD_BYTES } from '@staffetta/domain/sync/request';
import { shallowEqual } from 'react-redux';

import { linkChanged } from '#src/store/link-slice.js';
import { heardConfirmed, selectHeard } from '#src/store/live-slice.js';
import { verdictsReceived } from '#src/store/outbox-slice.js';

import { packBatch } from './batch.js';
import { postBatch } from './post-batch.js';
import { acceptedItems, storeAnswer } from './store-answer.js';

const QUICK_MS = 4000;

/** How far the phone's clock is certainly off: the server read its own at some point during the request. */
const clockSkew = (from, to, serverTime) => Math.max(0, from - serverTime) + Math.min(0, to - serverTime);

/**
 * One round trip for one event: it sends the leading `items` and pulls a page. Resolves `true` while there is more to
 * pull. The load halves when the link cannot carry it, and doubles again after a quick answer.
 */
export function createExchange(workspace) {
  const { store, services } = workspace;
  // With no signal the same backlog is tried again and again, and packing it holds up the screen.
  const pack = lruMemoize((items, pull, load) => packBatch(items, { pull }, load), shallowEqual);
  let loadBytes = FULL_LOAD_BYTES;
  let pushFirst = false;

  return async function exchange(eventId, items) {
    const state = store.getState();
    const cursor = state.cursors[eventId]?.cursor ?? null;
    const maxBytes = Math.max(LEAST_LOAD_BYTES, loadBytes);
    const pull = pushFirst && items.length > 0 ? null : { eventId, cursor, maxBytes };
    const batch = pack(items, pull, loadBytes);
    const startedAt = services.clock.now();
    let answer;

    try {
      answer = await postBatch(workspace, batch);
    } catch (failure) {
      const divisible = batch.items.length > 1;

      if (failure.code === 'timeout' || failure.status === 413) {
        loadBytes = Math.ceil((divisible ? batch.body.length : maxBytes) / 2);
        // One row too large for this link, such as a long course, must not keep the records on the phone.
        pushFirst ||= failure.code === 'timeout' && maxBytes === LEAST_LOAD_BYTES;
      }

      if (failure.status === 413 && divisible) return exchange(eventId, batch.items);
      throw failure;
    }

    const endedAt = services.clock.now();

    if (endedAt - startedAt < QUICK_MS) loadBytes = Math.min(FULL_LOAD_BYTES, loadBytes * 2);

    if (!pull || answer.pullFailed) {
      workspace.commit(verdictsReceived({ results: answer.results, confirmed: [] }));

      return true;
    }

    pushFirst = false;
    storeAnswer(workspace, { eventId, items: batch.items, acceptedBefore: acceptedItems(state, eventId) }, answer);
    if (!answer.more) store.dispatch(heardConfirmed(selectHeard(state, eventId)));
    store.dispatch(linkChanged({ clockSkewMs: clockSkew(startedAt, endedAt, Date.parse(answer.serverTime)) }));

    return answer.more;
  };
}
