import { CLOSE_CODES, MOST_FRAME_BYTES } from '@staffetta/domain/realtime/frames';
import { findPositions } from '@staffetta/server/realtime/queries';
import assert from 'node:assert/strict';
import { it } from 'node:test';
import { WebSocket } from 'ws';

import { outboxItem } from '../../dev/race-client.js';
import { emergency, minutesAgo } from '../support/alert-items.js';
import { stageBareRace, store } from '../support/bare-race.js';
import { raceForEachTest } from '../support/race-tests.js';
import { listenAs } from '../support/socket-client.js';
import { startTestServer } from '../support/test-server.js';

const { server, race } = await raceForEachTest();

async function anotherProcess(test, env) {
  const other = await startTestServer({ env: { ...server.env, ...env } });

  test.after(other.stop);

  return other;
}

/** Gives the position as a watcher on `watchedOn` gets it. */
async function shareAndWatch(person, at, watchedOn = server) {
  const [mover, watcher] = [await listenAs(server, person), await listenAs(watchedOn, race.elena)];

  watcher.send({ type: 'watch', eventId: race.eventId });
  mover.send({ type: 'position', eventId: race.eventId, lat: 46.123456789, lon: 12.1, at });

  return (await watcher.next('position')).positions[0];
}

it('carries alerts, changes, positions and a sign-out from one process to another', async (test) => {
  const other = await anotherProcess(test);
  const [paolo, marco] = [await listenAs(other, race.paolo), await listenAs(other, race.marco)];
  const item = emergency(race.eventId, { message: '🚑'.repeat(500) });
  const at = minutesAgo(1);

  await store(race.giulia, item, race.record('close'));

  assert.equal((await paolo.next('alert')).alert.message, item.payload.message);
  assert.equal((await marco.next('changed')).eventId, race.eventId);
  assert.deepEqual(await shareAndWatch(race.luca, at, other), { userId: race.luca.id, lat: 46.123457, lon: 12.1, at });

  await server.post('/auth/logout', { refreshToken: race.paolo.refreshToken });
  assert.equal((await paolo.next('closed')).code, CLOSE_CODES.unauthenticated);
});

it('makes up for what it missed when its line to the database drops', async () => {
  const [paolo, luca] = [await listenAs(server, race.paolo), await listenAs(server, race.luca)];

  await server.pool.query(
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
     WHERE datname = current_database() AND application_name = 'staffetta notices'`,
  );
  await server.post('/auth/logout', { refreshToken: race.luca.refreshToken });

  assert.equal((await luca.next('closed')).code, CLOSE_CODES.unauthenticated);
  while (!(await paolo.next('changed')).catchUp);

  await store(race.giulia, emergency(race.eventId));
  assert.equal((await paolo.next('alert')).alert.senderId, race.giulia.id);
});

it('goes on carrying one event to someone taken off another', async () => {
  const other = await stageBareRace(server);

  await store(other.elena, other.assign(race.luca));

  const luca = await listenAs(server, race.luca);

  await store(race.elena, race.unassign(race.luca));
  await store(race.elena, emergency(race.eventId));
  await store(other.elena, emergency(other.eventId));

  assert.equal((await luca.next('alert')).eventId, other.eventId);
});

it('closes the socket of someone whose role changes', async () => {
  const marco = await listenAs(server, race.marco);

  await (await server.signedIn('admin')).post(`/users/${race.marco.id}/role`, { role: 'operator' });
  assert.equal((await marco.next('closed')).code, CLOSE_CODES.unauthenticated);
});

it("erases a person's position and push token with their account, and closes their socket", async () => {
  const admin = await server.signedIn('admin');
  const luca = await listenAs(server, race.luca);
  const kept = async () =>
    (await server.pool.query('SELECT FROM positions WHERE user_id = $1 UNION ALL SELECT FROM devices', [race.luca.id]))
      .rowCount;

  await shareAndWatch(race.luca, minutesAgo(0));
  await race.luca.post('/me/device', { token: 'phone-of-luca' });
  assert.equal(await kept(), 2);

  const { erasureRequest } = (await race.luca.post('/me/erasure-request')).body;

  await admin.post(`/erasure-requests/${erasureRequest.id}/carry-out`, { reason: 'Su richiesta' });
  assert.deepEqual([(await luca.next('closed')).code, await kept()], [CLOSE_CODES.unauthenticated, 0]);
});

it('shows no stored position once the event is closed', async () => {
  const shown = async () => (await findPositions(server.pool, race.eventId)).length;

  await shareAndWatch(race.luca, minutesAgo(0));
  assert.equal(await shown(), 1);

  await store(race.elena, outboxItem('event', 'put', { id: race.eventId, status: 'closed' }));
  assert.equal(await shown(), 0);
});

it('dates no position in the future', async () => {
  assert.ok((await shareAndWatch(race.luca, minutesAgo(-60))).at <= minutesAgo(0));
});

it('closes on a frame that is too large', async () => {
  const luca = await listenAs(server, race.luca);

  luca.send('x'.repeat(MOST_FRAME_BYTES + 1));
  assert.equal((await luca.next('closed')).code, 1009);
});

it('closes its sockets as it shuts down', async () => {
  const other = await startTestServer({ env: server.env });
  const luca = await listenAs(other, race.luca);

  await other.stop();
  assert.equal((await luca.next('closed')).code, CLOSE_CODES.shuttingDown);
});

it('takes a socket from behind a proxy only when the proxy had it encrypted', async (test) => {
  const { url } = await anotherProcess(test, { TRUSTED_PROXY: '127.0.0.1' });
  const through = (protocol) => ({
    url,
    openSocket: (address) => new WebSocket(address, { headers: { 'X-Forwarded-Proto': protocol } }),
  });

  await assert.rejects(listenAs(through('http'), race.luca), { message: /400/ });
  await listenAs(through('https'), race.luca);
  await listenAs(through('wss'), race.luca);
});
