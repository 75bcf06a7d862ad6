import assert from 'node:assert/strict';
import { it } from 'node:test';

import { amend, push, store } from '../support/bare-race.js';
import { raceForEachTest } from '../support/race-tests.js';

// What the wire allows, though our own phone never writes it so.
const { race } = await raceForEachTest();

it('reads null for a list as nothing in it', async () => {
  const closing = race.record('close', { vitals: null, medications: null });
  const { status } = await race.giulia.post('/sync', { items: null, pull: { eventId: race.eventId, cursor: null } });

  await store(race.giulia, closing);

  const { vitals, injuries, medications } = await race.currentOf(closing);

  assert.deepEqual([status, vitals, injuries, medications], [200, [], [], []]);
});

it('takes a part of a history that is null or absent as not collected, and not as nothing declared', async () => {
  const runner = race.runner({ history: { allergies: null, pathologies: [] } });
  const reason = { reasonCategory: 'allergy_check', justification: 'Prima di un antibiotico' };

  await store(race.elena, runner);

  const { body } = await race.giulia.post('/access-logs', { participantId: runner.payload.id, ...reason });

  assert.deepEqual(body.notCollected, ['allergies', 'medications']);
});

it('reads a time with an offset as the same instant in UTC, unless that leaves the calendar', async () => {
  for (const startedAt of ['2026-06-14T08:00:00.123456+00:00', '2026-06-14T10:00:00.123+02:00']) {
    const closing = race.record('close', { startedAt });

    await store(race.giulia, closing);
    assert.equal((await race.currentOf(closing)).startedAt, '2026-06-14T08:00:00.123Z');
  }

  const outside = [{ startAt: '0001-01-01T00:00:00+02:00' }, { endAt: '9999-12-31T23:00:00-02:00' }];
  const edits = outside.map((times) => race.put('event', { id: race.eventId, ...times }));

  assert.deepEqual(await push(race.elena, ...edits), ['invalid', 'invalid']);
});

it('knows a repeat whose count of attempts has risen', async () => {
  const closing = race.record('close');

  await store(race.giulia, { ...closing, attempts: 0 }, { ...closing, attempts: 1 }, closing);
  assert.equal((await race.read(closing)).revisions.length, 1);
});

it('lets only a settlement say that it settles a rival', async () => {
  const closing = race.record('close');
  const [current, rival] = [amend(closing), amend(closing)];

  await push(race.giulia, closing, current, rival);
  await store(race.giulia, amend(current, { settles: [rival.id] }));
  assert.equal((await race.currentOf(closing)).settles, undefined);
});
