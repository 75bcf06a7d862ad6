import { inTransaction } from '@staffetta/server/database/transaction';
import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { it } from 'node:test';
import { fileURLToPath } from 'node:url';

import { emergency, suspension } from '../support/alert-items.js';
import { createApiClient } from '../support/api-client.js';
import { amend, decide, push, stageBareRace, store } from '../support/bare-race.js';
import { untilWaiting, whileLocked } from '../support/database-lock.js';
import { raceForEachTest } from '../support/race-tests.js';

const { server, race } = await raceForEachTest();
const START = fileURLToPath(new URL('../../server/bin/start.js', import.meta.url));

const together = (length, task) => Promise.all(Array.from({ length }, (_, index) => task(index)));
const revisionsOf = (records) => records.map(({ revision }) => revision).sort();

it('makes one of many simultaneous amendments current, and keeps the others in one review', async () => {
  const closing = race.record('close');

  await store(race.giulia, closing);

  const verdicts = await together(8, (index) => push(index % 2 ? race.giulia : race.elena, amend(closing)));
  const { revisions } = await race.read(closing);

  assert.deepEqual(verdicts.flat().sort(), [...Array(7).fill('conflict'), 'ok']);
  assert.deepEqual(
    (await race.pulled('review')).map(({ rivals }) => revisionsOf(rivals)),
    [revisionsOf(revisions.filter(({ conflict }) => conflict))],
  );
});

it('stores a batch once when it arrives many times together, in any order', async () => {
  const items = race.closings(20);

  await together(8, (index) => store(race.giulia, ...(index % 2 ? items : items.toReversed())));
  assert.equal((await server.pool.query('SELECT FROM revisions WHERE event_id = $1', [race.eventId])).rowCount, 20);
});

it('lets one of two coordinators have a bib, or decide a review', async () => {
  const bothPush = async (make) =>
    (await Promise.all([push(race.elena, make()), push(race.marco, make())])).flat().sort();

  await push(race.giulia, race.runner());

  const [review] = await race.pulled('review');

  assert.deepEqual(await bothPush(() => race.runner({ bib: 'F1' })), ['bib_taken', 'ok']);
  assert.deepEqual(await bothPush(() => decide('accept', review)), ['ok', 'review_closed']);
});

it('does not deadlock records with an edit of their participants', async () => {
  const runners = race.runners(3);
  const ids = runners.map(({ payload }) => payload.id);
  const gate = await server.pool.connect();

  async function untilBlocked(count) {
    const blocked = `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`;

    while ((await server.pool.query(blocked)).rowCount < count);
  }

  await store(race.elena, ...runners);
  // The middle runner's row stops both batches halfway, each having come from its own end.
  await gate.query('BEGIN');
  await gate.query('SELECT FROM participants WHERE id = $1 FOR UPDATE', [ids[1]]);

  const verdicts = Promise.all([
    push(race.elena, ...ids.map((id, index) => race.put('participant', { id, bib: `F${index}` }))),
    push(race.giulia, ...ids.toReversed().map((participantId) => race.record('close', { participantId }))),
  ]);

  await untilBlocked(2);
  gate.release(true);
  assert.deepEqual((await verdicts).flat(), Array(6).fill('ok'));
});

/** Runs `task` while a batch has all its locks and cannot finish. Gives the batch's verdicts. */
async function whileStuck(table, [person, items], task) {
  const [verdicts] = await inTransaction(server.pool, async (db) => {
    await db.query(`LOCK ${table} IN SHARE MODE`);

    const stuck = push(person, ...items);

    await untilWaiting(server.pool, 1).then(task);

    return [stuck];
  });

  return verdicts;
}

it("makes neither a suspension nor another race wait for a phone's backlog", { timeout: 20_000 }, async () => {
  const other = await stageBareRace(server);

  const verdicts = await whileStuck('interventions', [race.giulia, race.closings(100)], async () => {
    await store(other.elena, ...other.runners(100));
    await store(race.elena, suspension(race.eventId));
  });

  assert.deepEqual(verdicts, Array(100).fill('ok'));
});

it('holds a handful of locks, however many alerts and events a batch names', async () => {
  const alerts = Array.from({ length: 100 }, (_, index) => emergency(index < 70 ? race.eventId : randomUUID()));
  const held = `SELECT FROM pg_locks JOIN pg_database ON pg_database.oid = database
                WHERE locktype = 'advisory' AND datname = current_database()`;

  const verdicts = await whileStuck('alerts', [race.giulia, alerts], async () =>
    assert.equal((await server.pool.query(held)).rowCount, 2),
  );

  assert.deepEqual(verdicts, [...Array(70).fill('ok'), ...Array(30).fill('not_assigned')]);
});

it('gives an id to one of two requests that both find it new, in one race or in two', async () => {
  const other = await stageBareRace(server);
  const [alarm, closing] = [emergency(race.eventId), race.record('close')];
  const crossing = async (...tasks) =>
    (await whileLocked(server.pool, 'LOCK receipts IN SHARE MODE', tasks)).flat().sort();

  assert.deepEqual(
    await crossing(
      () => push(race.giulia, alarm),
      () => push(race.paolo, { ...emergency(race.eventId), id: alarm.id }),
    ),
    ['id_reused', 'ok'],
  );
  assert.equal((await race.pulled('alert')).length, 1);

  assert.deepEqual(
    await crossing(
      () => push(race.giulia, closing),
      () => push(other.giulia, other.record('close', { id: closing.payload.id })),
    ),
    ['not_author', 'ok'],
  );
  assert.equal((await race.read(closing)).revisions.length, 1);
});

it('lets no suspension delete again an event that a record has just brought back', async () => {
  await store(race.elena, race.remove('event', race.eventId));

  const verdicts = await whileLocked(server.pool, 'LOCK receipts IN SHARE MODE', [
    () => push(race.giulia, race.record('close')),
    () => push(race.marco, suspension(race.eventId)),
  ]);

  assert.equal((await race.pulled('intervention')).length, 1);
  assert.deepEqual(verdicts.flat(), ['ok', 'deleted']);
});

it('misses nothing in pulls made while others write', async () => {
  const seen = new Map();
  let cursor = null;
  let writing = true;

  async function catchUp() {
    const page = await race.pull(race.paolo, cursor);

    for (const { entity, id, data } of page.changes) if (entity === 'intervention') seen.set(id, data);
    assert.deepEqual(page.reset, []);
    ({ cursor } = page);
  }

  const writers = together(6, async () => {
    for (const closing of race.closings(15))
      for (const item of [closing, amend(closing)]) await store(race.giulia, item);
  }).finally(() => (writing = false));

  while (writing) await catchUp();
  await writers.then(catchUp);
  assert.equal(seen.size, 90);
  assert.deepEqual(revisionsOf([...seen.values()]), revisionsOf(await race.pulled('intervention')));
});

it('loses no acknowledged record, and keeps no half batch, when its process is killed under load', async (test) => {
  const [acknowledged, unanswered] = [[], []];

  for (const killAt of [5, 20, 40]) {
    const child = spawn(process.execPath, [START], { env: { ...server.env, PORT: '0' } });
    const exit = once(child, 'exit');

    test.after(() => child.kill('SIGKILL'));

    const [line] = await once(createInterface({ input: child.stdout }), 'line');
    const client = createApiClient(`http://127.0.0.1:${JSON.parse(line).port}`, () => race.giulia.accessToken);

    await together(8, async () => {
      while (!child.killed) {
        const items = race.closings(10);
        const answer = await client.post('/sync', { items }).catch(() => null);

        (answer?.status === 200 ? acknowledged : unanswered).push(items);
        if (acknowledged.length >= killAt || answer?.status !== 200) child.kill('SIGKILL');
      }
    });
    assert.deepEqual(await exit, [null, 'SIGKILL']);
  }

  const stored = new Set(revisionsOf(await race.pulled('intervention')));
  const storedOf = (items) => items.filter(({ id }) => stored.has(id)).length;
  const auditor = await server.signedIn('auditor');

  assert.ok(acknowledged.length >= 40 && unanswered.length > 0);
  assert.ok(acknowledged.every((items) => storedOf(items) === 10));
  assert.ok(unanswered.every((items) => storedOf(items) % 10 === 0));

  await store(race.giulia, ...unanswered.flat());
  assert.equal((await race.pulled('intervention')).length, (acknowledged.length + unanswered.length) * 10);
  assert.equal((await auditor.get('/audit/verify')).body.ok, true);
});
