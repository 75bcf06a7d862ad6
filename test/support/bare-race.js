import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';

import { raceUnderWay } from '../../dev/demo/race-under-way.js';
import { outboxItem } from '../../dev/race-client.js';

/** What Tier 1 needs to be closed. */
export const CRAMPS = { complaint: 'cramps', schwellnus: 'I', outcome: 'withdrawn' };

/** An item edited from the revision that `base` made. */
export const edit = (base, op, changes) =>
  outboxItem('intervention', op, { ...base.payload, baseRevision: base.id, ...changes });

export const amend = (base, changes) => edit(base, 'amend', { reason: 'Correzione', ...changes });

export const decide = (op, { id, eventId, entityId }, note) =>
  outboxItem('review', op, { id, eventId, entityId, note });

/** Sends one batch, and gives each verdict as `ok` or as the refusal's code. */
export async function push(person, ...items) {
  const { status, body } = await person.post('/sync', { items });

  assert.equal(status, 200);

  return body.results.map(({ error }) => error?.code ?? 'ok');
}

export const store = async (person, ...items) =>
  assert.deepEqual(await push(person, ...items), Array(items.length).fill('ok'));

/**
 * An event on the real server, with no roster and nobody made to register: Giulia and Paolo at the Rifugio, Luca at the
 * Malga, Elena and Marco coordinating. Its functions make items, and send nothing unless they say so.
 */
export async function stageBareRace(server) {
  const [eventId, rifugio, malga] = [randomUUID(), randomUUID(), randomUUID()];
  const roles = ['operator', 'operator', 'operator', 'coordinator', 'coordinator'];
  const [giulia, paolo, luca, elena, marco] = await Promise.all(roles.map((role) => server.signedIn(role)));
  const event = { id: eventId, ...raceUnderWay(Date.now()) };
  const assignmentIds = new Map([[elena.id, eventId]]);
  let lastBib = 0;

  const put = (entity, fields) => outboxItem(entity, 'put', { id: randomUUID(), eventId, ...fields });
  const remove = (entity, id) => outboxItem(entity, 'delete', { id, eventId });
  const station = (id, name) => put('station', { id, name, type: 'medical_point', lat: 46.54, lon: 12.13 });
  const runner = (fields) => put('participant', { bib: String((lastBib += 1)), name: 'Ada Rossi', ...fields });

  function assign({ id: userId }, stationId) {
    assignmentIds.set(userId, randomUUID());

    return put('assignment', { id: assignmentIds.get(userId), userId, stationId });
  }

  function record(op, changes) {
    const place = { stationId: rifugio, locationMissing: false, lat: 46.54, lon: 12.13 };
    const content = { tier: 1, startedAt: event.startAt, ...CRAMPS };

    return outboxItem('intervention', op, { id: randomUUID(), eventId, ...place, ...content, ...changes });
  }

  /** Asks for every page from `cursor` on. */
  async function pull(person, cursor = null) {
    const { body: page } = await person.post('/sync', { pull: { eventId, cursor } });
    const rest = page.more ? await pull(person, page.cursor) : { changes: [], cursor: page.cursor };

    return { changes: [...page.changes, ...rest.changes], cursor: rest.cursor, reset: page.reset };
  }

  /** Asks for the rows of an entity that reach a person. */
  const pulled = async (wanted, person = elena) =>
    (await pull(person)).changes.flatMap(({ entity, data }) => (entity === wanted && data) || []);

  /** Asks for the record that an item is about, with its revisions. */
  const read = async ({ payload }) => (await elena.get(`/interventions/${payload.id}`)).body;

  await store(
    elena,
    outboxItem('event', 'put', event),
    ...[station(rifugio, 'Rifugio'), station(malga, 'Malga')],
    ...[assign(giulia, rifugio), assign(paolo, rifugio), assign(luca, malga), assign(marco)],
  );

  return {
    ...{ eventId, event, rifugio, malga, giulia, paolo, luca, elena, marco },
    ...{ put, remove, runner, assign, record, pull, pulled, read },
    runners: (length) => Array.from({ length }, () => runner()),
    closings: (length) => Array.from({ length }, () => record('close')),
    currentOf: async (item) => (await read(item)).intervention,
    unassign: ({ id }) => remove('assignment', assignmentIds.get(id)),
  };
}
