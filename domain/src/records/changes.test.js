import assert from 'node:assert/strict';
import { test } from 'node:test';

import { changesBetween } from './changes.js';

const at = '2027-09-12T10:00:00.000Z';
const summary = (before, after) => changesBetween(before, after).map(({ key, type }) => `${key} ${type}`);

test('bookkeeping, key order and emptied fields are no change', () => {
  const before = { version: 1, tier: 2, vitals: [{ id: 1, at, hr: 90 }] };
  const after = {
    version: 2,
    tier: 2,
    notes: '',
    careRefused: false,
    injuries: [],
    vitals: [{ hr: 90, marks: {}, at, id: 1 }],
  };

  assert.deepEqual(changesBetween(before, after), []);
});

test('a changed field carries its before and after', () => {
  assert.deepEqual(changesBetween({ schwellnus: 'I' }, { schwellnus: 'II' }), [
    {
      key: 'schwellnus',
      type: 'changed',
      fields: ['schwellnus'],
      before: { schwellnus: 'I' },
      after: { schwellnus: 'II' },
    },
  ]);
});

test('linking an unidentified runner to a bib is one change', () => {
  assert.deepEqual(summary({ patientKind: 'runner', patientDescription: 'red cap' }, { participantId: 'p' }), [
    'patient changed',
  ]);
});

test('a transfer goes with a changed outcome, and alone otherwise', () => {
  const transferred = { outcome: 'transferred_hospital', hospital: 'Belluno' };

  assert.deepEqual(summary({ outcome: 'withdrawn' }, transferred), ['outcome changed']);
  assert.deepEqual(summary(transferred, { ...transferred, transferVehicle: 'Alfa 2' }), ['transferVehicle changed']);
});

test('entries are followed by id, not by position', () => {
  const [first, second, third, fourth] = [90, 100, 110, 120].map((hr, index) => ({ id: index + 1, at, hr }));

  assert.deepEqual(
    changesBetween({ vitals: [first, second, third] }, { vitals: [{ ...third, rr: 0 }, first, fourth] }),
    [
      { key: 'vitals.2', type: 'removed', list: 'vitals', before: second, after: null },
      { key: 'vitals.3', type: 'changed', list: 'vitals', before: third, after: { ...third, rr: 0 } },
      { key: 'vitals.4', type: 'added', list: 'vitals', before: null, after: fourth },
    ],
  );
});

test('a renumbered entry is no change, but a second one like it is', () => {
  const shock = (id) => ({ id, at, kind: 'defibrillation' });

  assert.deepEqual(summary({ treatments: [shock(1)] }, { treatments: [shock(2)] }), []);
  assert.deepEqual(summary({ treatments: [shock(2)] }, { treatments: [shock(1), shock(2)] }), ['treatments.1 added']);
});
