import { OPERATIONS } from '@staffetta/domain/operations/index';
import fc from 'fast-check';
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { it } from 'node:test';
import { gzipSync } from 'node:zlib';

import { outboxItem } from '../../dev/race-client.js';
import { answerTo, emergency, ending, resumption, suspension } from '../support/alert-items.js';
import { amend, decide } from '../support/bare-race.js';
import { raceForEachTest } from '../support/race-tests.js';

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

const NAMES = Object.entries(OPERATIONS).flatMap(([entity, ops]) => [entity, ...Object.keys(ops)]);

/** Gives a function, since the ids are those of the race at hand. */
const anyJson = fc.oneof(
  { weight: 4, arbitrary: fc.constantFrom(...AWKWARD).map((json) => () => json) },
  fc.json({ stringUnit: 'binary', maxDepth: 3 }).map((json) => () => json),
  fc.constantFrom(...NAMES).map((name) => () => `"${name}"`),
  fc.nat(3).map((index) => () => `"${[race.eventId, race.malga, race.malga.toUpperCase(), race.luca.id][index]}"`),
);

function soundItems() {
  const at = race.event.startAt;
  const closing = race.record('close', {
    ...{ tier: 3, closedAt: at, baseRevision: null, participantId: null, settles: [], accuracyM: 5, notes: 'Nota' },
    vitals: [{ id: 1, at, tempC: 37.5, marks: { hr: 'absent' } }],
    injuries: [{ id: 2, kind: 'blister' }],
    treatments: [{ id: 3, at, description: 'Riposo' }],
    medications: [{ id: 4, at, atcCode: 'N02BE01', drugName: 'Paracetamolo', dose: 1, unit: 'g', route: 'oral' }],
  });
  const alarm = emergency(race.eventId, { message: 'Aiuto', lat: 46, lon: 12, accuracyM: 5, fixAt: at });
  const halt = suspension(race.eventId, { id: race.malga });
  const duty = (entity, fields) =>
    outboxItem(entity, 'create', { id: randomUUID(), eventId: race.eventId, stationId: race.malga, at, ...fields });

  return [
    closing,
    ...[alarm, halt, resumption(halt), ending(halt), answerTo(halt, 'seen')],
    amend(race.record('close', { id: race.rifugio })),
    race.put('event', { ...race.event, id: randomUUID(), emergencyPhone: '118' }),
    race.put('station', { name: 'Base', type: 'base', lat: 46, lon: 12, radiusM: 50, active: true }),
    race.put('vehicle', { callSign: 'Alfa 2', type: 'quad' }),
    race.runner({ birthYear: 1980, sex: 'F', nfcUid: randomUUID(), history: { allergies: ['Lattice'] } }),
    duty('shift', {
      kind: 'in',
      lat: 46,
      lon: 12,
      accuracyM: 5,
      note: 'In cammino',
      knownZone: { lat: 46, lon: 12, radiusM: 9 },
    }),
    duty('checklistRun', { templateId: race.rifugio, results: [{ itemId: race.malga, ok: false, note: 'Manca' }] }),
    race.assign(race.luca, race.malga),
    race.remove('station', race.malga),
    decide('accept', { id: randomUUID(), eventId: race.eventId, entityId: null }, 'Visto'),
  ];
}

const slotsOf = (value) =>
  Object.entries(value).flatMap(([key, child]) => [[value, key], ...(child instanceof Object ? slotsOf(child) : [])]);

/** The JSON of `value` with one of its parts, at any depth, replaced. */
function damaged(value, slot, json) {
  const root = { value };
  const slots = slotsOf(root);
  const [parent, key] = slots[slot % slots.length];

  parent[key] = 'DAMAGE';

  return JSON.stringify(root.value).replace('"DAMAGE"', json);
}

const anyIndex = fc.noBias(fc.nat(9999));

it('gives any item a verdict of its own, the same one twice, and stores its neighbours', async () => {
  const damages = fc.array(fc.tuple(anyIndex, anyIndex, anyJson), { minLength: 15, maxLength: 25 });
  const neighbours = [];
  const checklist = { id: race.rifugio, stationType: 'base', items: [{ id: race.malga, label: 'Radio' }] };

  await race.marco.post('/sync', { items: [race.put('checklistTemplate', checklist)] });

  async function isHarmless(person, wanted) {
    const suspects = wanted.map(([index, slot, json]) => {
      const items = soundItems();

      return damaged(items[index % items.length], slot, json);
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

  await fc.assert(fc.asyncProperty(fc.constantFrom('giulia', 'marco'), damages, isHarmless), RUNS);

  const current = new Set((await race.pulled('intervention')).map(({ revision }) => revision));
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
