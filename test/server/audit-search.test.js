import { appendAudit } from '@staffetta/server/audit/trail';
import { inTransaction } from '@staffetta/server/database/transaction';
import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';

import { outcomeOf } from '../support/api-client.js';
import { stageEvent } from '../support/staffed-event.js';
import { startTestServer } from '../support/test-server.js';

it('tells an auditor which role was given, a suspension from an emergency, and a closing from an edit', async (t) => {
  const server = await startTestServer();

  t.after(server.stop);
  const admin = await server.signedIn('admin');
  const { id } = await server.signedIn(null, { status: 'pending' });
  const { coordinator, event, store } = await stageEvent(server);
  const raise = (fields) => store(coordinator, 'alert', 'create', { at: event.startAt, message: 'Frana', ...fields });

  await admin.post(`/users/${id}/approve`, { role: 'operator' });
  await admin.post(`/users/${id}/role`, { role: 'admin' });
  await raise({ type: 'emergency' });
  await raise({ type: 'resume', suspensionId: (await raise({ type: 'suspend' })).id });
  await store(coordinator, 'shift', 'create', { kind: 'out', at: event.startAt });
  await store(coordinator, 'event', 'put', { id: event.id, starters: 900 });
  await store(coordinator, 'event', 'put', { id: event.id, status: 'closed' });
  const { entries } = (await admin.get('/audit', { limit: 9 })).body;

  assert.deepEqual(entries.map(({ action }) => action).reverse(), [
    ...['user.approve', 'user.giveRole.operator', 'user.giveRole.admin'],
    ...['alert.create', 'alert.suspend', 'alert.resume'],
    ...['shift.clockOut', 'event.put', 'event.close'],
  ]);
});

describe('searching the audit trail', () => {
  let server, auditor, scene, record;

  before(async () => {
    server = await startTestServer();
    server.clock.set('2027-06-13T08:00:00Z');
    auditor = await server.signedIn('auditor');
    scene = await stageEvent(server, { fullName: 'Giulia Ferri' });
    server.clock.set('2027-06-14T00:00:00Z');
    await server.post('/auth/login', { ...scene.operator, password: 'mistyped' });
    await server.post('/auth/login', scene.operator);
    record = await scene.addRecord('close');
    server.clock.set('2027-06-15T00:00:00Z');
    await scene.coordinator.get(`/interventions/${record.id}`);
    await auditor.get(`/interventions/${record.id}`);
  });

  after(() => server.stop());

  async function search(query) {
    const found = [];

    for (let cursor = ''; cursor !== null;) {
      const { body } = await auditor.get('/audit', { ...query, limit: 2, cursor });

      found.push(...body.entries);
      cursor = body.cursor;
    }

    return found;
  }

  const actions = async (query) => (await search(query)).map(({ action }) => action);

  it('lists everything newest first, in names, and never names a patient', async () => {
    const entries = await search({ from: '2027-01-01T00:00:00Z' });

    assert.deepEqual(
      entries.map(({ action, subjectName, eventName }) => [action, subjectName, eventName]),
      [
        ['request.refused', null, 'Trail delle Cime'],
        ['intervention.read', null, 'Trail delle Cime'],
        ['intervention.close', null, 'Trail delle Cime'],
        ['user.signIn', 'Giulia Ferri', null],
        ['user.signInRefused', 'Giulia Ferri', null],
        ['participant.put', 'F12', 'Trail delle Cime'],
        ['assignment.put', 'Giulia Ferri', 'Trail delle Cime'],
        ['station.put', 'Rifugio', 'Trail delle Cime'],
        ['event.activate', 'Trail delle Cime', 'Trail delle Cime'],
      ],
    );
    assert.doesNotMatch(JSON.stringify(entries), /Huber|blisters|@/);
  });

  it("finds a person by name and then what they did, which a stranger's wrong password is not", async () => {
    const { people } = (await auditor.get('/audit/names', { q: 'ferri' })).body;

    assert.deepEqual(people, [{ id: scene.operator.id, fullName: 'Giulia Ferri', profession: 'responder' }]);
    assert.deepEqual(await actions({ actorId: people[0].id }), ['intervention.close', 'user.signIn']);
  });

  it('says when each of two people of one name registered', async () => {
    const times = ['2027-03-01T09:00:00.000Z', '2027-04-02T10:00:00.000Z'];

    for (const createdAt of times) await server.signedIn('operator', { fullName: 'Ugo Bassi', createdAt });
    const { people } = (await auditor.get('/audit/names', { q: 'bassi' })).body;

    assert.deepEqual(people.map(({ registeredAt }) => registeredAt).sort(), times);
  });

  it('gives one entry by its position, the newest too', async () => {
    const [newest] = await search({});
    const { body } = await auditor.get('/audit', { cursor: newest.position + 1, limit: 1 });

    assert.deepEqual(body.entries, [newest]);
  });

  it('filters by action, subject and dates, alone and together', async () => {
    const day = { from: '2027-06-14T00:00:00Z', to: '2027-06-15T00:00:00Z' };

    assert.deepEqual(await actions({ action: 'station.put' }), ['station.put']);
    assert.deepEqual(await actions({ entity: 'user' }), ['user.signIn', 'user.signInRefused']);
    assert.deepEqual(await actions({ entityId: record.id }), [
      'request.refused',
      'intervention.read',
      'intervention.close',
    ]);
    assert.deepEqual(await actions(day), ['intervention.close', 'user.signIn', 'user.signInRefused']);
    assert.deepEqual(await actions({ ...day, entityId: record.id, actorId: scene.operator.id }), [
      'intervention.close',
    ]);
    assert.deepEqual(await actions({ action: `"', {}` }), []);
  });

  it("pages through each entry once, though servers' clocks disagree", async () => {
    const seconds = [3, 1, 2, 2, 2, 0, 4];
    const entries = seconds.map((second) => ({ action: 'vehicle.put', entity: 'vehicle', at: second * 1000 }));

    await inTransaction(server.pool, (db) => appendAudit(db, entries));
    const positions = (await search()).map(({ position }) => position);

    assert.deepEqual(
      positions,
      Array.from({ length: 16 }, (_, index) => 16 - index),
    );
    assert.deepEqual(
      (await search({ entity: 'vehicle' })).map(({ position }) => position),
      [16, 10, 14, 13, 12, 11, 15],
    );
  });

  it('names a filter that it cannot read', async () => {
    assert.equal(
      outcomeOf(await auditor.get('/audit', { limit: 0, cursor: 'x', from: '14/06/2027', actorId: 'Giulia' })),
      '422 invalid limit:out_of_range cursor:malformed from:malformed actorId:malformed',
    );
  });
});
