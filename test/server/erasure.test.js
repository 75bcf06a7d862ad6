import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import http from 'node:http';
import { after, before, describe, it } from 'node:test';

import { outboxItem } from '../../dev/race-client.js';
import { outcomeOf } from '../support/api-client.js';
import { foundInDump } from '../support/database-dump.js';
import { whileLocked } from '../support/database-lock.js';
import { stageEvent } from '../support/staffed-event.js';
import { startTestServer } from '../support/test-server.js';

const PLACE = { lat: 46.123456, lon: 11.8, accuracyM: 5 };

let server, admin;

before(async () => {
  server = await startTestServer();
  admin = await server.signedIn('admin');
});

after(() => server.stop());

const ask = async (user) => (await user.post('/me/erasure-request')).body.erasureRequest;
const decide = ({ id }, action, reason = 'Records are kept by law') =>
  admin.post(`/erasure-requests/${id}/${action}`, { reason });

describe('an erasure request', () => {
  it('is one request however often it is made, and shows its owner why it was refused', async () => {
    const medic = await server.signedIn('operator');
    const state = async () => (await medic.get('/me')).body.erasureRequest;

    assert.equal(await state(), null);
    const [request, again] = await Promise.all([ask(medic), ask(medic)]);

    assert.equal(again.id, request.id);
    assert.deepEqual((await admin.get('/erasure-requests', { status: 'open' })).body.erasureRequests, [request]);
    assert.equal(outcomeOf(await decide(request, 'refuse', '')), '422 invalid reason:required');

    await decide(request, 'refuse', 'A claim is open');
    assert.deepEqual([(await state()).status, (await state()).note], ['refused', 'A claim is open']);
    assert.equal(outcomeOf(await decide(request, 'carry-out')), '409 already_decided');
    assert.notEqual((await ask(medic)).id, request.id);
    assert.equal((await state()).status, 'open');
  });

  it('can be opened by an admin for someone who cannot sign in', async () => {
    const { id, email } = await server.signedIn(null, { status: 'pending' });

    await admin.post(`/users/${id}/reject`, { reason: 'Unknown to the register' });
    await decide((await admin.post(`/users/${id}/erasure-request`)).body.erasureRequest, 'carry-out');

    assert.deepEqual(await foundInDump(server.pool, [email, 'Unknown to the register']), []);
  });

  it('stays open when its owner has since become the last admin', async () => {
    const other = await server.signedIn('admin');
    const request = await ask(admin);

    await admin.post(`/users/${other.id}/suspend`);
    assert.equal(outcomeOf(await decide(request, 'carry-out')), '409 last_admin');
    assert.equal((await admin.get('/me')).body.erasureRequest.status, 'open');
  });
});

describe('a clock-in that crosses an erasure leaves no coordinates', () => {
  const clockIn = () => ({ kind: 'in', at: new Date(server.clock.now()).toISOString(), ...PLACE });
  const isPlaceKept = async ({ pull, coordinator }) => JSON.stringify(await pull(coordinator)).includes(PLACE.lat);

  it('when it was being stored', async () => {
    const scene = await stageEvent(server);
    const request = await ask(scene.operator);

    const [{ result }, erasure] = await whileLocked(server.pool, 'LOCK receipts IN SHARE MODE', [
      () => scene.submit(scene.operator, 'shift', 'create', clockIn()),
      () => decide(request, 'carry-out'),
    ]);

    assert.deepEqual([result.status, erasure.status, await isPlaceKept(scene)], [200, 200, false]);
  });

  it('when it was still on its way', async () => {
    const scene = await stageEvent(server);
    const request = await ask(scene.operator);
    const item = outboxItem('shift', 'create', { id: randomUUID(), eventId: scene.event.id, ...clockIn() });
    const headers = { Authorization: `Bearer ${scene.operator.accessToken}`, 'Content-Type': 'application/json' };
    const upload = http.request(`${server.url}/sync`, { method: 'POST', headers });
    const answered = once(upload, 'response');

    // The lock shows that the server has begun to check the token.
    await whileLocked(server.pool, 'LOCK sessions', [() => upload.flushHeaders()]);
    await decide(request, 'carry-out');
    upload.end(JSON.stringify({ items: [item] }));
    const [answer] = await answered;

    assert.deepEqual([answer.resume().statusCode, await isPlaceKept(scene)], [401, false]);
  });
});

describe('after an erasure', () => {
  const person = { fullName: 'Ottavia Zanframundo', email: 'ottavia@croce.example', licenceNo: 'OMCEO-BZ-90417' };
  const deviceName = 'Telefono di Ottavia';
  const traces = [...Object.values(person), deviceName];
  let scene, former, record, cursors;

  before(async () => {
    scene = await stageEvent(server, { ...person, profession: 'doctor' });
    former = await stageEvent(server);
    const { operator } = scene;

    await former.store(
      former.coordinator,
      'assignment',
      'delete',
      await former.put('assignment', { userId: operator.id }),
    );
    record = await scene.addRecord('close');
    await scene.openHistory(operator);
    await server.post('/auth/login', { ...operator, deviceName });
    await admin.post(`/users/${operator.id}/reset-code`);
    await server.post('/auth/login', { ...operator, password: 'mistyped' });
    await decide(await ask(operator), 'refuse', 'Ottavia, a claim against you is open');
    await scene.submit(operator, 'alert', 'create', {
      type: 'suspend',
      message: 'Frana',
      at: record.startedAt,
      ...PLACE,
    });
    cursors = await Promise.all([scene, former].map(async ({ pull, coordinator }) => (await pull(coordinator)).cursor));

    assert.deepEqual(await foundInDump(server.pool, traces), traces);
    assert.equal(
      outcomeOf(await decide(await ask(operator), 'carry-out', `${person.fullName}'s records are kept`)),
      '200',
    );
  });

  it('a dump holds nothing of their name, e-mail, licence or phone', async () => {
    assert.deepEqual(await foundInDump(server.pool, [...traces, 'Ottavia']), []);
  });

  it('the reason for an earlier refusal is gone, and so is the place of a refused alert', async () => {
    const { changes } = await scene.pull(scene.coordinator);
    const { payload } = changes.find(({ entity }) => entity === 'review').data.item;

    assert.doesNotMatch(JSON.stringify((await admin.get('/erasure-requests')).body), /a claim against you/);
    assert.deepEqual([payload.message, payload.lat, payload.lon], ['Frana', undefined, undefined]);
  });

  it('their records still open, and both chains verify', async () => {
    const { intervention } = (await scene.coordinator.get(`/interventions/${record.id}`)).body;
    const { ok, accessLog } = (await admin.get('/audit/verify')).body;

    assert.deepEqual([intervention.authorId, intervention.complaint], [scene.operator.id, 'blisters']);
    assert.deepEqual([ok, accessLog.count], [true, 1]);
  });

  it('phones drop the name, also at events that the person had already left', async () => {
    const nameless = {
      entity: 'person',
      id: scene.operator.id,
      data: { id: scene.operator.id, fullName: null, profession: null },
    };

    const { changes } = await scene.pull(scene.coordinator, cursors[0]);

    assert.deepEqual(
      changes.filter(({ entity }) => entity !== 'review'),
      [{ entity: 'assignment', id: scene.assignment.id, data: null }, nameless],
    );
    assert.deepEqual((await former.pull(former.coordinator, cursors[1])).changes, [nameless]);
  });

  it('the logs show an id that leads to nobody', async () => {
    const { entries } = (await admin.get('/audit', { actorId: scene.operator.id })).body;

    assert.deepEqual([...new Set(entries.map(({ actorName }) => actorName))], [null]);
    assert.equal(outcomeOf(await admin.get(`/users/${scene.operator.id}`)), '404 not_found');
  });

  it('the account cannot be used or restored', async () => {
    const { operator } = scene;

    assert.equal(outcomeOf(await operator.get('/me')), '401 unauthenticated');
    assert.equal(outcomeOf(await server.post('/auth/login', operator)), '401 wrong_credentials');
    assert.equal(outcomeOf(await admin.post(`/users/${operator.id}/restore`)), '404 not_found');
  });
});
