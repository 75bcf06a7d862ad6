import { inTransaction } from '@staffetta/server/database/transaction';
import assert from 'node:assert/strict';
import { it } from 'node:test';

import { emergency } from '../support/alert-items.js';
import { outcomeOf } from '../support/api-client.js';
import { store } from '../support/bare-race.js';
import { untilWaiting } from '../support/database-lock.js';
import { raceForEachTest } from '../support/race-tests.js';
import { JUSTIFICATION } from '../support/staffed-event.js';

const { server, race } = await raceForEachTest();

const SYNCS_AT_ONCE = 7;

/** Runs `task` while a sync of each record is held up. Gives their outcomes. */
async function whileSyncsWait(records, task) {
  const syncs = await inTransaction(server.pool, async (db) => {
    await db.query('LOCK interventions');

    const waiting = records.map((record) => race.giulia.post('/sync', { items: [record] }).then(outcomeOf));

    await untilWaiting(server.pool, SYNCS_AT_ONCE);
    await task();

    return waiting;
  });

  return Promise.all(syncs);
}

const twentyRecords = () => Array.from({ length: 20 }, () => race.record('close'));

it('stores an alert and opens a history while more syncs wait than there are connections', async () => {
  const runner = race.runner();
  const reason = { participantId: runner.payload.id, reasonCategory: 'unconscious', justification: JUSTIFICATION };

  await store(race.elena, runner);

  const outcomes = await whileSyncsWait(twentyRecords(), async () => {
    await store(race.paolo, emergency(race.eventId));
    assert.equal((await race.paolo.post('/access-logs', reason)).status, 201);
  });

  assert.deepEqual(outcomes, Array(20).fill('200'));
});

it('turns away the syncs that have waited nearly as long as a phone does, and takes them later', async () => {
  const records = twentyRecords();

  const outcomes = await whileSyncsWait(records, async () => {
    // By the time that a later request is answered, these have joined the queue.
    await store(race.paolo, emergency(race.eventId));
    server.clock.advance(11_000);
  });

  assert.deepEqual(new Set(outcomes), new Set(['200', '503 server_error']));
  assert.equal((await race.pulled('intervention')).length, outcomes.filter((outcome) => outcome === '200').length);

  await store(race.giulia, ...records);
  assert.equal((await race.pulled('intervention')).length, 20);
});
