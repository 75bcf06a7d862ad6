import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { LIMITS } from '../limits.js';
import { changesBetween, sameEntry } from './changes.js';
import { differencesBetween, mergeRecords } from './merge.js';

const at = '2027-09-12T10:00:00.000Z';
const record = (content) => ({ tier: 3, startedAt: at, complaint: 'heat', schwellnus: 'II', ...content });
const saline = (id, dose) => ({ id, at, atcCode: 'B05BB01', drugName: 'Saline', dose, unit: 'ml', route: 'iv' });
const paracetamol = (id) => ({
  id,
  at,
  atcCode: 'N02BE01',
  drugName: 'Paracetamol',
  dose: 1,
  unit: 'g',
  route: 'oral',
});
const given = (...medications) => record({ medications });

const suggestions = (...versions) =>
  Object.fromEntries(differencesBetween(...versions).map(({ key, suggested }) => [key, suggested]));

test('two people’s notes or allergies can both be kept, while they fit', () => {
  const [a, b] = [record({ notes: 'ROSC', allergies: 'Latex' }), record({ notes: 'Flown out', allergies: 'Nuts' })];
  const { allergies, notes } = mergeRecords(a, b, { allergies: 'both', notes: 'both' });
  const unjoinable = differencesBetween(a, record({ notes: 'x'.repeat(LIMITS.notes) }));

  assert.deepEqual([allergies, notes], ['Latex; Nuts', 'ROSC\n\nFlown out']);
  assert.deepEqual(
    unjoinable.map(({ choices }) => choices.join()),
    ['a,b', 'a,b'],
  );
});

test('each field comes from the side chosen for it', () => {
  const a = record({ schwellnus: 'III', notes: 'Confused' });
  const merged = mergeRecords(a, record({ allergies: 'Latex' }), { schwellnus: 'a', allergies: 'b', notes: 'b' });

  assert.deepEqual([merged.schwellnus, merged.allergies, merged.notes], ['III', 'Latex', undefined]);
});

test('a patient is never half of one version and half of the other', () => {
  const merged = mergeRecords(record({ bib: '77', patientKind: 'runner' }), record({ participantId: 'p' }), {
    patient: 'b',
  });

  assert.deepEqual([merged.participantId, merged.bib, merged.patientKind], ['p', undefined, undefined]);
});

test('keeping both of two entries with one id renumbers the second', () => {
  const merged = mergeRecords(given(saline(1, 500)), given(paracetamol(1), saline(2, 250)), {
    'medications.1': 'both',
    'medications.2': 'b',
  });

  assert.deepEqual(merged.medications, [saline(1, 500), paracetamol(3), saline(2, 250)]);
});

test('the tier is raised only as far as what was kept needs', () => {
  const full = record({ vitals: [{ id: 1, at, hr: 90 }], medications: [paracetamol(1)] });
  const tierKeeping = (vitals, drug) =>
    mergeRecords(record({ tier: 1 }), full, { tier: 'a', 'vitals.1': vitals, 'medications.1': drug }).tier;

  assert.deepEqual([tierKeeping('a', 'a'), tierKeeping('b', 'a'), tierKeeping('b', 'b')], [1, 2, 3]);
});

test('a difference is never settled by default', () => {
  assert.throws(() => mergeRecords(given(), given(paracetamol(1)), {}), /medications\.1/);
  assert.throws(() => mergeRecords(record(), record({ schwellnus: 'I' }), { schwellnus: 'both' }), /schwellnus/);
});

test('with a common base, what only one side did is suggested', () => {
  const base = given(saline(1, 50));
  const a = record({ schwellnus: 'III', complaint: 'collapse', medications: [saline(1, 500)] });
  const b = record({ schwellnus: 'I', notes: 'Cooled', medications: [saline(1, 50), paracetamol(2)] });

  assert.deepEqual(suggestions(a, b, base), {
    complaint: 'a',
    schwellnus: null,
    notes: 'b',
    'medications.1': 'a',
    'medications.2': 'b',
  });
  assert.deepEqual(suggestions(given(saline(1, 500)), given(paracetamol(1)), given()), { 'medications.1': 'both' });
  assert.deepEqual(new Set(Object.values(suggestions(a, b))), new Set([null]));
});

test('no suggestion drops an entry', () => {
  const base = given(saline(1, 500));

  assert.deepEqual(suggestions(base, given(), base), { 'medications.1': null });
  assert.deepEqual(suggestions(base, given(paracetamol(1)), base), { 'medications.1': null });
});

test('no suggestion counts twice a drug that both sides added', () => {
  assert.deepEqual(suggestions(given(saline(1, 500)), given(saline(1, 50)), given()), { 'medications.1': null });
  assert.deepEqual(suggestions(given(saline(1, 500)), given(saline(2, 50)), given()), {
    'medications.1': null,
    'medications.2': null,
  });
});

// Few ids and doses, so that the two sides often clash.
const version = fc
  .record({
    medications: fc.uniqueArray(
      fc.tuple(fc.nat(5), fc.constantFrom(50, 250, 500)).map(([id, dose]) => saline(id, dose)),
      { selector: ({ id }) => id },
    ),
    bib: fc.constantFrom(undefined, '7', '8'),
    outcome: fc.constantFrom(undefined, 'withdrawn', 'transferred_hospital'),
    hospital: fc.constantFrom(undefined, 'Belluno'),
  })
  .map(record);

const choose = (a, b, pick) =>
  Object.fromEntries(differencesBetween(a, b).map((difference, index) => [difference.key, pick(difference, index)]));

test('choosing one side throughout gives that side', () => {
  fc.assert(
    fc.property(version, version, fc.constantFrom('a', 'b'), (a, b, side) => {
      const choices = choose(a, b, () => side);

      assert.deepEqual(changesBetween(mergeRecords(a, b, choices), { a, b }[side]), []);
    }),
    { numRuns: 1000 },
  );
});

test('whatever is chosen, ids stay unique and only entries chosen against are gone', () => {
  const copies = (entries, entry) => entries.filter((other) => sameEntry(entry, other)).length;

  fc.assert(
    fc.property(version, version, fc.array(fc.nat(5), { minLength: 10 }), (a, b, picks) => {
      const choices = choose(a, b, ({ choices: open }, index) => open[picks[index] % open.length]);
      const { medications } = mergeRecords(a, b, choices);

      assert.equal(new Set(medications.map(({ id }) => id)).size, medications.length);

      for (const [side, opposite] of [
        ['a', 'b'],
        ['b', 'a'],
      ]) {
        const refused = differencesBetween(a, b).filter(({ key }) => choices[key] === opposite);
        const wanted = { a, b }[side].medications.filter((entry) => !refused.some((one) => one[side] === entry));

        for (const entry of wanted) assert.ok(copies(medications, entry) >= copies(wanted, entry));
      }
    }),
    { numRuns: 1000 },
  );
});
