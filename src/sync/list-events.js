import { RequestFailure } from '#src/session/http.js';
import { eventsListed } from '#src/store/account-slice.js';
import { cursorDropped } from '#src/store/cursors-slice.js';
import { eventDropped, heldEventIds, rowsReceived } from '#src/store/rows-slice.js';

/** Stores the events that the user is assigned to, and drops all that the phone holds of any other. */
export async function listEvents({ http, store, commit, services }) {
  const { data } = await http.get('/events');

  if (!Array.isArray(data?.events)) throw new RequestFailure({ code: 'unexpected_answer' });

  const { rows, cursors } = store.getState();

  for (const eventId of heldEventIds(rows).filter((held) => !data.events.some(({ id }) => id === held))) {
    commit(cursorDropped(eventId));
    commit(eventDropped(eventId));
  }

  for (const event of data.events) {
    const changes = [{ entity: 'event', id: event.id, data: event }];

    commit(rowsReceived({ eventId: event.id, changes, keepFrom: cursors[event.id]?.keepFrom ?? {} }));
  }

  commit(eventsListed(new Date(services.clock.now()).toISOString()));
}
