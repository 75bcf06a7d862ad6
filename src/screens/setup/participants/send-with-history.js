import { RequestFailure } from '#src/session/http.js';
import { selectLink } from '#src/store/link-slice.js';
import { selectSyncState } from '#src/store/outbox-selectors.js';
import { ItemRefusal, makeItem } from '#src/sync/make-item.js';

/** Puts a participant straight to the server, since the outbox is on disk and a history may never be. */
export async function sendWithHistory(workspace, payload) {
  const { http, store, sync } = workspace;
  const item = makeItem(workspace, { entity: 'participant', op: 'put', payload });
  const isWaiting = (id) => selectSyncState(store.getState(), id) === 'waiting';

  // It must not overtake the event that it belongs to, or an earlier edit of the same participant.
  await sync.wake();

  if ([payload.eventId, payload.id].some(isWaiting)) {
    throw new RequestFailure({ code: selectLink(store.getState()).failure });
  }

  const { data } = await http.post('/sync', { items: [item] });
  const verdict = data?.results?.[0];

  if (verdict?.id !== item.id) throw new RequestFailure({ code: 'unexpected_answer' });
  if (verdict.error) throw new ItemRefusal(verdict);

  await sync.pull();
}
