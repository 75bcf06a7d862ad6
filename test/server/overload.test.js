import { inTransaction } from '@staffetta/server/database/transaction';
import assert from 'node:assert/strict';
import { it } from 'node:test';

import { emergency } from '../support/alert-items.js';
import { push, store } from '../support/bare-race.js';
import { untilWaiting } from '../support/database-lock.js';
import { raceForEachTest } from '../support/race-tests.js';
import { JUSTIFICATION } from '../support/staffed-event.js';

const { server, race } = await raceForEachTest();

it('stores an alert and opens a history while more syncs wait than there are connections', async () => {
  const runner = race.runner();
  const reason = { participantId: runner.payload.id, reasonCategory: 'unconscious', justification: JUSTIFICATION };

  await store(race.elena, runner);

  const syncs = await inTransaction(server.pool, async (db) => {
    await db.query('LOCK interventions');

    const waiting = Array.from({ length: 20 }, () => push(race.giulia, race.record('close')));

    await untilWaiting(server.pool, 7);
    assert.deepEqual(await push(race.paolo, emergency(race.eventId)), ['ok']);
    assert.equal((await race.paolo.post('/access-logs', reason)).status, 201);

    return waiting;
  });

  assert.deepEqual(await Promise.all(syncs), Array(20).fill(['ok']));
});
