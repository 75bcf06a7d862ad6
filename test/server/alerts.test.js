import { wasSuspendedAt } from '@staffetta/domain/alerts/suspension';
import { inTransaction } from '@staffetta/server/database/transaction';
import { lockTeams } from '@staffetta/server/sync/locks';
import assert from 'node:assert/strict';
import { it } from 'node:test';

import { outboxItem } from '../../dev/race-client.js';
import { answerTo, emergency, ending, LANDSLIDE, minutesAgo, resumption, suspension } from '../support/alert-items.js';
import { push, stageBareRace, store } from '../support/bare-race.js';
import { foundInDump } from '../support/database-dump.js';
import { raceForEachTest } from '../support/race-tests.js';

const { server, race } = await raceForEachTest();

const editEvent = (fields) => outboxItem('event', 'put', { id: race.eventId, ...fields });
const alertOf = async ({ payload }) => (await race.pulled('alert', race.luca)).find(({ id }) => id === payload.id);

async function standing() {
  const [{ status, suspendReason }] = await race.pulled('event', race.luca);

  return suspendReason ? `${status}: ${suspendReason}` : status;
}

it('lets only a coordinator suspend, with a reason, and resume, naming the suspension', async () => {
  const item = suspension(race.eventId);
  const alarm = emergency(race.eventId);

  assert.deepEqual(await push(race.giulia, suspension(race.eventId), alarm), ['coordinator_only', 'ok']);
  assert.deepEqual(await push(race.elena, suspension(race.eventId, { message: '  ' }), item), ['invalid', 'ok']);
  assert.deepEqual(await push(race.giulia, resumption(item)), ['coordinator_only']);
  assert.deepEqual(await push(race.elena, resumption(alarm), ending(item)), ['invalid', 'must_be_resumed']);
  assert.equal(await standing(), `suspended: ${LANDSLIDE}`);

  await store(race.marco, resumption(item));
  assert.equal(await standing(), 'active');
});

it('never lets a late resume lift a newer suspension', async () => {
  const first = suspension(race.eventId);
  const late = resumption(first);

  await store(race.elena, first);
  await store(race.marco, resumption(first), suspension(race.eventId, { message: 'Temporale' }));
  await store(race.elena, late);

  assert.equal(await standing(), 'suspended: Temporale');
  assert.ok((await alertOf(late)).endedAt);
});

it("keeps a colleague's suspension when one made and lifted with no signal arrives", async () => {
  const unheard = suspension(race.eventId);

  await store(race.marco, suspension(race.eventId, { message: 'Temporale', at: minutesAgo(5) }));
  await store(race.elena, unheard, resumption(unheard));

  assert.equal(await standing(), 'suspended: Temporale');
});

it('shows the newer of two suspensions, whose resume lifts both', async () => {
  const newer = suspension(race.eventId, { message: 'Temporale' });

  await store(race.marco, newer);
  await store(race.elena, suspension(race.eventId, { at: minutesAgo(20) }));
  assert.equal(await standing(), 'suspended: Temporale');

  await store(race.marco, resumption(newer));
  assert.equal(await standing(), 'active');
});

it('stores a suspension that its sender ended undelivered, without suspending', async () => {
  const item = suspension(race.eventId);

  await store(race.elena, item, ending(item));

  assert.deepEqual([await standing(), (await alertOf(item)).endedBy], ['active', race.elena.id]);
});

it('changes no suspension for an edit of the event, and keeps the status chosen for afterwards', async () => {
  const item = suspension(race.eventId);

  await store(race.elena, editEvent({ status: 'suspended' }));
  assert.equal(await standing(), 'active');

  await Promise.all([store(race.elena, item), store(race.marco, editEvent({ name: 'Trail corto', status: 'closed' }))]);
  await store(race.marco, editEvent({ status: 'suspended', suspendReason: null }));
  assert.equal(await standing(), `suspended: ${LANDSLIDE}`);

  await store(race.elena, resumption(item));
  assert.deepEqual([await standing(), (await race.pulled('event'))[0].name], ['closed', 'Trail corto']);
});

it('blocks no care during a suspension', async () => {
  await store(race.elena, suspension(race.eventId));
  assert.deepEqual(await push(race.giulia, race.record('close'), emergency(race.eventId)), ['ok', 'ok']);
});

it('counts a suspension from its arrival until it is lifted', async () => {
  const item = suspension(race.eventId, { at: minutesAgo(30) });

  await store(race.elena, item);
  await store(race.elena, resumption(item));

  const row = await alertOf(item);
  const wasAt = (at) => wasSuspendedAt({ where: () => [row] }, race.eventId, at);

  assert.deepEqual([minutesAgo(10), row.receivedAt, row.endedAt].map(wasAt), [false, true, false]);
});

it("never makes an alert or a suspension wait for an import's lock", () =>
  inTransaction(server.pool, async (db) => {
    await lockTeams(db, [race.eventId]);
    await store(race.elena, emergency(race.eventId), suspension(race.eventId));
  }));

for (const [clock, wrongBy] of [
  ['right', 0],
  ['a day slow', 24 * 60],
  ['three hours fast', -180],
]) {
  it(`gives an alert that waited 40 minutes that age, from a phone whose clock is ${clock}`, async () => {
    const item = emergency(race.eventId, { at: minutesAgo(wrongBy + 40), fixAt: minutesAgo(wrongBy + 43) });

    await race.giulia.post('/sync', { items: [item], sentAt: minutesAgo(wrongBy) });

    const { at, fixAt, phoneAt, receivedAt } = await alertOf(item);
    const ageOf = (time) => Math.round((Date.parse(receivedAt) - Date.parse(time)) / 60_000);

    assert.deepEqual([ageOf(at), ageOf(fixAt), phoneAt], [40, 43, item.payload.at]);
  });
}

it('keeps one alert, and its first ending, when either is sent twice', async () => {
  const item = emergency(race.eventId);

  await store(race.giulia, item, ending(item));
  await store(race.giulia, outboxItem('alert', 'create', item.payload));
  await store(race.elena, ending(item));

  assert.deepEqual(await push(race.paolo, outboxItem('alert', 'create', item.payload)), ['id_reused']);
  assert.deepEqual(
    (await race.pulled('alert')).map(({ senderId, endedBy }) => [senderId, endedBy]),
    [[race.giulia.id, race.giulia.id]],
  );
});

it("lets nobody answer or end another event's alert", async () => {
  const other = await stageBareRace(server);
  const item = emergency(race.eventId);
  const moved = { payload: { ...item.payload, eventId: other.eventId } };

  await store(race.giulia, item);
  assert.deepEqual(await push(other.elena, answerTo(moved, 'seen'), ending(moved)), ['invalid', 'invalid']);
});

it('shows no message, reason or place in a dump', async () => {
  const alarm = emergency(race.eventId, { message: 'Arresto cardiaco', lat: 46.987654, lon: 12.1 });

  await store(race.elena, alarm, suspension(race.eventId));
  assert.deepEqual(await foundInDump(server.pool, ['Arresto cardiaco', '46.987654', 'Frana', 'Rifugio']), ['Rifugio']);
});
