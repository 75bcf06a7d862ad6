import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';

import { outboxItem } from '../../dev/race-client.js';

export const HISTORY = { allergies: ['Penicillina'], pathologies: ['Asma da sforzo'], medications: [] };
export const JUSTIFICATION = 'Trovato incosciente al ristoro del Rifugio';

/** An event on a test server: its coordinator, an operator at a station, and a participant with a tag and a history. */
export async function stageEvent(server, operatorDetails) {
  const now = () => new Date(server.clock.now()).toISOString();
  const eventId = randomUUID();
  const coordinator = await server.signedIn('coordinator');
  const operator = await server.signedIn('operator', operatorDetails);

  function itemOf(entity, op, fields) {
    const ids = entity === 'event' ? { id: eventId } : { id: randomUUID(), eventId };

    return outboxItem(entity, op, { ...ids, ...fields }, { createdAt: now() });
  }

  /** Gives the item, the answer and the item's own result, whatever they are. */
  async function submit(user, entity, op, fields) {
    const item = itemOf(entity, op, fields);
    const answer = await user.post('/sync', { items: [item] });

    return { item, answer, result: answer.body.results?.[0] };
  }

  async function store(user, entity, op, fields) {
    const { item, answer, result } = await submit(user, entity, op, fields);

    assert.equal(result?.status, 200, JSON.stringify(answer.body));

    return { ...item.payload, revision: item.id };
  }

  const put = (entity, fields) => store(coordinator, entity, 'put', fields);
  const eventFields = {
    name: 'Trail delle Cime',
    startAt: now(),
    endAt: now(),
    timeZone: 'Europe/Rome',
    status: 'active',
  };
  const stationFields = { name: 'Rifugio', type: 'medical_point', lat: 46.5, lon: 11.8 };
  const event = await put('event', eventFields);
  const station = await put('station', stationFields);
  const assignment = await put('assignment', { userId: operator.id, stationId: station.id });
  const participant = await put('participant', {
    bib: 'F12',
    name: 'Jonas Huber',
    nfcUid: 'E00401506A3C9F12',
    history: HISTORY,
  });

  const recordFields = {
    baseRevision: null,
    tier: 1,
    startedAt: now(),
    stationId: station.id,
    participantId: participant.id,
    locationMissing: false,
    lat: 46.5,
    lon: 11.8,
    complaint: 'blisters',
    schwellnus: 'I',
    outcome: 'returned_to_race',
  };

  return {
    ...{ event, station, assignment, participant, coordinator, operator },
    ...{ eventFields, stationFields, recordFields, itemOf, submit, store, put },

    addRecord: (op, fields) =>
      store(operator, 'intervention', op, { ...recordFields, closedAt: op === 'close' ? now() : null, ...fields }),

    pull: async (user, cursor = null) => (await user.post('/sync', { pull: { eventId, cursor } })).body,

    openHistory: (user, fields) =>
      user.post('/access-logs', {
        participantId: participant.id,
        reasonCategory: 'unconscious',
        justification: JUSTIFICATION,
        ...fields,
      }),
  };
}
