import { getAdapter } from 'axios';
import assert from 'node:assert/strict';
import { it } from 'node:test';

import { PEOPLE } from '../../dev/demo/people.js';
import { seed } from '../../dev/demo/seed.js';
import { createRaceClient } from '../../dev/race-client.js';
import { withAirplaneMode } from '../../dev/stand-ins/airplane-mode.js';
import { startTestServer } from '../support/test-server.js';

async function startServer(test) {
  const server = await startTestServer();

  test.after(server.stop);
  return { ...server, api: createRaceClient({ baseURL: server.url }) };
}

function cutOffAt(text, server) {
  const adapter = (config) => withAirplaneMode(getAdapter('http'), () => String(config.data).includes(text))(config);

  return createRaceClient({ baseURL: server.url, adapter });
}

it('finishes a demo race whose seeding was interrupted, and then seeds no more', async (test) => {
  const server = await startServer(test);

  for (const text of ['Anna Neri', 'Marco Bellini', 'Dose trascritta male']) {
    await assert.rejects(seed(server, cutOffAt(text, server)), /Network Error/);
  }

  const eventId = await seed(server, server.api);

  assert.equal(await seed(server, cutOffAt('', server)), eventId);

  const coordinator = await server.api.signIn(PEOPLE.elena);
  const { events } = await coordinator.get('/events');
  const { changes } = await coordinator.pull(eventId);
  const rowsOf = (wanted) => changes.filter(({ entity }) => entity === wanted).map(({ data }) => data);
  const kindsOf = (field) =>
    [...new Set(rowsOf('intervention').flatMap((record) => record[field] ?? []))].sort().join();

  assert.deepEqual([events.length, rowsOf('participant').length, rowsOf('intervention').length], [1, 1480, 19]);
  assert.deepEqual(['tier', 'schwellnus', 'status', 'locationMissing'].map(kindsOf), [
    '1,2,3',
    'I,II,III,IV',
    'amended,closed,draft',
    'false,true',
  ]);
});

it('days later, starts a new demo race and keeps the old one, closed', async (test) => {
  const server = await startServer(test);
  const oldId = await seed(server, server.api);

  server.clock.advance(3 * 24 * 3_600_000);

  const newId = await seed(server, server.api);
  const coordinator = await server.api.signIn(PEOPLE.elena);
  const { events } = await coordinator.get('/events');

  async function standingOf(eventId) {
    const { status, endAt } = events.find(({ id }) => id === eventId);
    const { changes } = await coordinator.pull(eventId);
    const records = changes.filter(({ entity }) => entity === 'intervention').length;

    return { status, isOver: Date.parse(endAt) < server.clock.now(), records };
  }

  assert.deepEqual(await standingOf(oldId), { status: 'closed', isOver: true, records: 19 });
  assert.deepEqual(await standingOf(newId), { status: 'active', isOver: false, records: 19 });
});

it('adds no test login to a database that has accounts of its own', async (test) => {
  const server = await startServer(test);
  const admin = await server.signedIn('admin');

  assert.equal(await seed(server, server.api), null);
  assert.equal((await admin.get('/users')).body.users.length, 1);
});
