import { LIMITS } from '@staffetta/domain/limits';
import { contentOf } from '@staffetta/domain/records/record-schema';
import assert from 'node:assert/strict';
import { it } from 'node:test';
import { gzipSync } from 'node:zlib';
import pg from 'pg';

import { outcomeOf } from '../support/api-client.js';
import { edit, push, store } from '../support/bare-race.js';
import { raceForEachTest } from '../support/race-tests.js';

const { race } = await raceForEachTest();

/** The verdict on `item`, sent between two sound ones. */
async function outcomeBetween(item) {
  const { body } = await race.elena.post('/sync', { items: race.closings(2).toSpliced(1, 0, item) });
  const [before, verdict, after] = body.results;

  assert.deepEqual([before.status, after.status], [200, 200]);

  return outcomeOf({ status: verdict.status, body: verdict });
}

function fullestRecord(character) {
  const at = race.event.startAt;
  const [bib, name, short, notes] = ['bib', 'name', 'shortText', 'notes'].map((kind) => character.repeat(LIMITS[kind]));
  const full = (entry) => Array.from({ length: LIMITS.recordEntries }, (_, id) => ({ id, ...entry }));

  return race.record('close', {
    ...{ tier: 3, closedAt: at, bib, notes, complaintNote: short, allergies: short, reason: short },
    ...{ patientDescription: name, hospital: name, transferVehicle: name },
    vitals: full({ at, hr: 250, sbp: 300, dbp: 200, spo2: 100, tempC: 37.5, rr: 80, gcs: 15, glucoseMgDl: 1000 }),
    injuries: full({ kind: 'dislocation', bodyRegion: 'elbow_forearm', side: 'right', description: short }),
    treatments: full({ at, kind: 'recovery_position', description: short }),
    pathologies: full({ kind: 'sleep_deprivation', bodyRegion: 'elbow_forearm', description: short }),
    medications: full({ at, atcCode: 'N02BE01', drugName: name, formularyId: name, dose: 1, unit: 'g', route: 'oral' }),
  });
}

it('stores the fullest record that can be typed, whatever its characters, and gives it back whole', async () => {
  const items = ['è', '語', '"', '\u0001'].map(fullestRecord);

  for (const item of items) await store(race.giulia, item);
  assert.deepEqual(
    (await race.pulled('intervention')).map(contentOf),
    items.map(({ payload }) => contentOf(payload)),
  );
});

it('takes 500 items, and nothing of a request with more', async () => {
  const items = race.closings(LIMITS.requestItems + 1);

  assert.equal(outcomeOf(await race.giulia.post('/sync', { items })), '422 invalid items:too_many');
  assert.deepEqual(await race.pulled('intervention'), []);
  await store(race.giulia, ...items.slice(1));
});

it('takes a body of 8 MiB, plain or inflated, and not a byte more', async () => {
  const padded = (bytes) => Buffer.from('{"items":[]}'.padEnd(bytes));
  const send = async (body, encoding) =>
    outcomeOf(await race.giulia.post('/sync', body, { 'Content-Encoding': encoding }));
  const bothWays = async (body) => [await send(body, 'identity'), await send(gzipSync(body), 'gzip')];
  const fourGigabytes = Buffer.concat(Array(512).fill(gzipSync(padded(LIMITS.requestBytes))));

  assert.deepEqual(await bothWays(padded(LIMITS.requestBytes)), ['200', '200']);
  assert.deepEqual(await bothWays(padded(LIMITS.requestBytes + 1)), ['413 too_large', '413 too_large']);
  assert.equal(await send(fourGigabytes, 'gzip'), '413 too_large');
});

it('names the limit that an item is past', async () => {
  const tooLong = (kind) => 'x'.repeat(LIMITS[kind] + 1);
  const nested = (levels) => JSON.parse('['.repeat(levels) + ']'.repeat(levels));
  const cases = [
    [{ extra: tooLong('itemBytes') }, ':too_long'],
    [{ extra: '\u0001'.repeat(LIMITS.itemBytes / 5) }, ':too_long'],
    [{ extra: nested(LIMITS.itemDepth - 1) }, ':too_deep'],
    [{ bib: tooLong('bib') }, 'bib:too_long'],
    [{ hospital: tooLong('name') }, 'hospital:too_long'],
    [{ allergies: tooLong('shortText') }, 'allergies:too_long'],
    [{ notes: tooLong('notes') }, 'notes:too_long'],
    [{ vitals: Array(LIMITS.recordEntries + 1).fill({}) }, 'vitals:too_many'],
    [{ medications: Array(LIMITS.itemValues).fill({}) }, ':too_many'],
  ];

  for (const [fields, issue] of cases)
    assert.equal(await outcomeBetween(race.record('save', fields)), `422 invalid ${issue}`);
  assert.equal(await outcomeBetween(race.record('save', { extra: nested(LIMITS.itemDepth - 2) })), '200');
});

it('refuses an item nested a hundred thousand deep without following it', async () => {
  const { body } = await race.giulia.post('/sync', Buffer.from(`{"items":[${'['.repeat(1e5)}${']'.repeat(1e5)}]}`));

  assert.deepEqual(body.results[0].error.issues, [{ path: '', code: 'too_deep' }]);
});

/** Those of the batch's own transaction: other connections have work of theirs. */
async function statementsFor(test, items) {
  const { mock } = test.mock.method(pg.Client.prototype, 'query');

  await store(race.giulia, ...items);

  const indexOf = (statement) => mock.calls.findIndex((call) => call.arguments[0] === statement);
  const during = mock.calls.slice(indexOf('BEGIN'), indexOf('COMMIT'));
  const count = during.filter((call) => call.this === during[0].this).length;

  mock.restore();
  assert.ok(count > 0);

  return count;
}

it('needs no more statements for 500 records than for one', async (test) => {
  assert.equal(
    await statementsFor(test, race.closings(LIMITS.requestItems)),
    await statementsFor(test, race.closings(1)),
  );
});

it('needs no more statements to get past 100 refused saves than past 10', async (test) => {
  async function saveAfterRefused(count) {
    const saves = [race.record('save')];

    while (saves.length < count) saves.push(edit(saves.at(-1), 'save'));
    await store(race.elena, race.unassign(race.giulia));
    await push(race.giulia, ...saves);
    await store(race.elena, race.assign(race.giulia));

    return statementsFor(test, [edit(saves.at(-1), 'close')]);
  }

  assert.equal(await saveAfterRefused(100), await saveAfterRefused(10));
});
