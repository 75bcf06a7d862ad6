import { getAdapter } from 'axios';
import assert from 'node:assert/strict';
import { it } from 'node:test';

import { PEOPLE } from '../../dev/demo/people.js';
import { seedOnce } from '../../dev/demo/seed-once.js';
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
    await assert.rejects(seedOnce(server, cutOffAt(text, server)), /Network Error/);
  }

  assert.equal(await seedOnce(server, server.api), true);
  assert.equal(await seedOnce(server, cutOffAt('', server)), true);

  const coordinator = await server.api.signIn(PEOPLE.elena);
  const { events } = await coordinator.get('/events');
  const { changes } = await coordinator.pull(events[0].id);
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

it('adds no test login to a database that has accounts of its own', async (test) => {
  const server = await startServer(test);
  const admin = await server.signedIn('admin');

  assert.equal(await seedOnce(server, server.api), false);
  assert.equal((await admin.get('/users')).body.users.length, 1);
});
