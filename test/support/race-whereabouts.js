import { randomUUID } from 'node:crypto';

import { outboxItem } from '../../dev/race-client.js';
import { listenAs } from './socket-client.js';

const agoBy = (server, ms) => new Date(server.clock.now() - ms).toISOString();

/** Reports a position over the socket, as that person's phone would have `agoMs` earlier. */
export async function reportPosition(server, race, person, { lat, lon }, agoMs = 0) {
  const ear = await listenAs(server, person);

  ear.send({ type: 'position', eventId: race.event.id, lat, lon, at: agoBy(server, agoMs) });
  await ear.drain();
  ear.close();
}

/** Stores an emergency that `seenBy` has already answered, so that it does not ring on their phone. */
export async function addSeenAlert(server, race, { by, seenBy, ...fields }) {
  const common = { eventId: race.event.id, at: agoBy(server, 0) };
  const alert = { ...common, id: randomUUID(), type: 'emergency', ...fields };

  await by.api.send([outboxItem('alert', 'create', alert)]);
  await seenBy.api.send([
    outboxItem('alertAnswer', 'create', { ...common, id: randomUUID(), alertId: alert.id, answer: 'seen' }),
  ]);

  return alert;
}
