import { OPERATIONS } from '@staffetta/domain/operations/index';
import fc from 'fast-check';
import assert from 'node:assert/strict';
import { it } from 'node:test';
import { gzipSync } from 'node:zlib';

import { amend, push } from '../support/bare-race.js';
import { raceForEachTest } from '../support/race-tests.js';
import { soundItems } from '../support/sound-items.js';

const { server, race } = await raceForEachTest();
const RUNS = { seed: 1, numRuns: 80 };

// JSON text, since some of these have no JavaScript value that would be written so.
const AWKWARD =
  String.raw`null 1e999 -1e999 -0 5e-324 1e308 2147483648 0.5 "" "\u0000" "a\ud800" "\\u0000" "'--" [] [null] {}
  {"__proto__":{"id":1}} {"toJSON":1} {"toString":1} {"length":1e9} "__proto__" "constructor" [[[[[[[[[[1]]]]]]]]]]
  "0000-01-01T00:00:00.000Z" "0001-01-01T00:00:00Z" "9999-12-31T23:59:59.9999999Z" "2027-02-30T00:00:00.000Z"
  "2027-06-30T23:59:60.000Z" "00000000-0000-0000-0000-000000000000" "FFFFFFFF-FFFF-FFFF-FFFF-FFFFFFFFFFFF"`.split(
    /\s+/,
  );

const EVERY_OPERATION = Object.entries(OPERATIONS).flatMap(([entity, ops]) =>
  Object.keys(ops).map((op) => [entity, op]),
);
const NAMES = [...new Set(EVERY_OPERATION.flat())];

/** Gives a function, since the ids are those of the race at hand. */
const anyJson = fc.oneof(
  { weight: 4, arbitrary: fc.constantFrom(...AWKWARD).map((json) => () => json) },
  fc.json({ stringUnit: 'binary', maxDepth: 3 }).map((json) => () => json),
  fc.constantFrom(...NAMES).map((name) => () => `"${name}"`),
  fc.nat(3).map((index) => () => `"${[race.eventId, race.malga, race.malga.toUpperCase(), race.luca.id][index]}"`),
);

/** Makes a batch that ends in a sound item of an operation. */
async function soundBatches(reviews) {
  await push(race.giulia, ...race.runners(reviews));

  const held = await race.pulled('review');
  let taken = 0;
  const makers = soundItems(race, () => held[(taken += 1) % held.length]);

  return ([entity, op]) => (makers[entity]?.[op] ?? assert.fail(`There is no sound item for ${entity}.${op}`))();
}

const slotsOf = (value) =>
  Object.entries(value).flatMap(([key, child]) => [[value, key], ...(child instanceof Object ? slotsOf(child) : [])]);

/** The JSON of `value` with one of its parts, at any depth, replaced. */
function damaged(value, slot, json) {
  const root = { value: structuredClone(value) };
  const slots = slotsOf(root);
  const [parent, key] = slots[slot % slots.length];

  parent[key] = 'DAMAGE';

  return JSON.stringify(root.value).replace('"DAMAGE"', json);
}

const anyIndex = fc.noBias(fc.nat(9999));

it('accepts the sound item of every operation, so that only the damage below can be at fault', async () => {
  const batchOf = await soundBatches(2);

  for (const operation of EVERY_OPERATION) {
    assert.equal((await push(race.marco, ...batchOf(operation))).at(-1), 'ok', operation.join('.'));
  }
});

it('gives any item a verdict of its own, the same one twice, and stores its neighbours', async () => {
  const damages = fc.tuple(...EVERY_OPERATION.map((operation) => fc.tuple(fc.constant(operation), anyIndex, anyJson)));
  const batchOf = await soundBatches(40);
  const neighbours = [];

  async function isHarmless(person, wanted) {
    const suspects = wanted.flatMap(([operation, slot, json]) => {
      const items = batchOf(operation);

      return [...items.slice(0, -1).map((item) => JSON.stringify(item)), damaged(items.at(-1), slot, json)];
    });
    const before = race.record('close');
    const after = amend(before);
    const items = [JSON.stringify(before), ...suspects, JSON.stringify(after)];
    const body = Buffer.from(`{"items":[${items}]}`);
    const [first, again] = [await race[person].post('/sync', body), await race[person].post('/sync', body)];

    assert.equal(first.status, 200, `${suspects}`);

    const statuses = first.body.results.map(({ status }) => status);

    assert.match(statuses.join(' '), new RegExp(`^200( (200|403|409|422)){${suspects.length}} 200$`));
    assert.deepEqual(again.body.results, first.body.results);
    neighbours.push(after.id);
  }

  await fc.assert(fc.asyncProperty(fc.constantFrom('giulia', 'marco'), damages, isHarmless), { ...RUNS, numRuns: 50 });

  const current = new Set((await race.pulled('intervention', race.marco)).map(({ revision }) => revision));
  const auditor = await server.signedIn('auditor');

  assert.ok(neighbours.every((id) => current.has(id)));
  assert.equal((await race.marco.get('/events')).status, 200);
  assert.equal((await auditor.get('/audit/verify')).body.ok, true);
});

it('stores the items of a request whatever its pull holds', async () => {
  async function isStored(slot, json) {
    const pull = damaged({ eventId: race.eventId, cursor: null, maxBytes: 4096 }, slot, json);
    const item = race.record('close');
    const { body } = await race.giulia.post('/sync', Buffer.from(`{"items":[${JSON.stringify(item)}],"pull":${pull}}`));

    assert.equal(body.results?.[0].status, 200, pull);
  }

  await fc.assert(fc.asyncProperty(anyIndex, anyJson, isStored), RUNS);
});

it('answers any body with results or with a code for what is wrong with it', async () => {
  const anyBytes = fc.oneof(
    fc.uint8Array(),
    anyJson.map((json) => Buffer.from(json())),
    anyJson.map((json) => Buffer.from(`{"items":${json()}}`)),
  );
  const anyHeaders = fc.record(
    {
      'Content-Type': fc.constantFrom('application/json', 'application/json; charset=utf-16', 'text/plain', ';'),
      'Content-Encoding': fc.constantFrom('identity', 'gzip', 'deflate', 'br', 'zip'),
    },
    { requiredKeys: [] },
  );

  async function isAnswered(bytes, zipped, headers) {
    const { status, body } = await race.giulia.post('/sync', zipped ? gzipSync(bytes) : bytes, headers);

    assert.ok(status === 200 ? body.results : [400, 415, 422].includes(status) && body.error.code, `${status}`);
  }

  await fc.assert(fc.asyncProperty(anyBytes, fc.boolean(), anyHeaders, isAnswered), { ...RUNS, numRuns: 300 });
});
