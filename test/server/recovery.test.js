import { createPool } from '@staffetta/server/database/pool';
import { inTransaction } from '@staffetta/server/database/transaction';
import assert from 'node:assert/strict';
import { it } from 'node:test';
import { setImmediate as nextTurn } from 'node:timers/promises';

import { emergency } from '../support/alert-items.js';
import { outcomeOf } from '../support/api-client.js';
import { store } from '../support/bare-race.js';
import { dumpData, restoreData } from '../support/database-copy.js';
import { openDatabaseLink } from '../support/database-link.js';
import { untilWaiting } from '../support/database-lock.js';
import { raceForEachTest } from '../support/race-tests.js';
import { listenAs } from '../support/socket-client.js';
import { HISTORY, JUSTIFICATION } from '../support/staffed-event.js';
import { startTestServer } from '../support/test-server.js';

const { server, race } = await raceForEachTest();

const log = { info() {}, warn() {}, error() {} };

it('carries on by itself after the database restarts, and stores once the batch that this cut off', async (test) => {
  const link = await openDatabaseLink(server.env.DATABASE_URL);
  const linked = await startTestServer({ env: { ...server.env, DATABASE_URL: link.url }, log });

  test.after(() => linked.stop().finally(link.close));

  const [giulia, paolo] = [linked.withToken(race.giulia.accessToken), await listenAs(linked, race.paolo)];
  const record = race.record('close');

  // The batch has written its record by the time it waits for the chain.
  const cutOff = await inTransaction(server.pool, async (db) => {
    await db.query('SELECT FROM chain_heads FOR UPDATE');

    const sending = giulia.post('/sync', { items: [record] });

    await untilWaiting(server.pool, 1);
    link.cut();

    return sending;
  });

  assert.equal(cutOff.status, 500);
  assert.equal(outcomeOf(await linked.get('/health')), '503 database_unavailable');

  link.mend();
  while (!(await paolo.next('changed')).catchUp);
  await store(giulia, record, emergency(race.eventId));

  assert.equal((await paolo.next('alert')).alert.senderId, race.giulia.id);
  assert.equal((await race.read(record)).revisions.length, 1);
  assert.equal(outcomeOf(await linked.get('/health')), '200');
});

it('gives up in about a minute the connections that a failover left dead', async (test) => {
  const link = await openDatabaseLink(server.env.DATABASE_URL);
  const pool = createPool(link.url, log, { idleTimeoutMillis: 0 });
  const askOnTwo = () => Promise.allSettled([pool.query('SELECT 1'), inTransaction(pool, () => {})]);

  test.after(link.close);
  await askOnTwo();
  link.strand();
  test.mock.timers.enable({ apis: ['setTimeout'] });
  askOnTwo();

  for (let second = 0; second < 65; second += 1) {
    await nextTurn();
    test.mock.timers.tick(1000);
  }

  assert.equal(pool.totalCount, 0);
  assert.deepEqual(
    (await askOnTwo()).map(({ status }) => status),
    ['fulfilled', 'fulfilled'],
  );
  await pool.end();
});

it('serves a backup from a new database: its records open, and both chains verify and go on', async (test) => {
  const auditor = await server.signedIn('auditor');
  const [runner, record] = [race.runner({ history: HISTORY }), race.record('close')];
  const reason = { participantId: runner.payload.id, reasonCategory: 'unconscious', justification: JUSTIFICATION };

  await store(race.elena, runner, record);
  await race.elena.post('/access-logs', reason);

  const stored = await race.read(record);
  const { body: noted } = await auditor.get('/audit/verify');
  const database = await restoreData(await dumpData(server.pool));
  const restored = await startTestServer({ env: { ...server.env, DATABASE_URL: database.url } });
  const elena = restored.withToken(race.elena.accessToken);

  test.after(() => restored.stop().finally(database.drop));
  assert.deepEqual((await elena.get(`/interventions/${record.payload.id}`)).body, stored);
  assert.deepEqual((await elena.post('/access-logs', reason)).body.history.allergies, HISTORY.allergies);

  const heads = { auditHead: noted.audit.head, accessLogHead: noted.accessLog.head };
  const { ok, audit, accessLog } = (await restored.withToken(auditor.accessToken).get('/audit/verify', heads)).body;

  assert.deepEqual([ok, audit.notedHeadFound, accessLog.notedHeadFound], [true, true, true]);
  assert.equal(accessLog.count, noted.accessLog.count + 1);
});
