import assert from 'node:assert/strict';
import { test } from 'node:test';

import * as picks from '../clinical/quick-picks.js';
import { BODY_REGIONS, INJURY_KINDS, PATHOLOGIES, ROUTES, TREATMENTS } from '../clinical/vocabulary.js';
import { createFormat } from '../words/format.js';
import { isHalfTyped, isReadingStarted, readTypedEntry, toTypedEntry } from './typed-entry.js';

const TIMED = { id: 1, at: '2027-06-12T12:30:00.000Z' };
const DRUG = { ...TIMED, atcCode: 'N02BE01', drugName: 'Paracetamol', unit: 'g', route: 'oral' };

const reading = (typed) => readTypedEntry('vitals', { ...TIMED, ...typed });

test('a reading keeps what was typed, a zero too, and nothing that was left empty', () => {
  assert.deepEqual(reading({ hr: '', rr: '0', sbp: ' 120 ', marks: {}, tempSite: 'ear' }).value, {
    ...TIMED,
    rr: 0,
    sbp: 120,
  });
});

test('an unreadable number is named as such, beside the other faults', () => {
  assert.deepEqual(reading({ hr: '8o' }).issues, [{ path: 'hr', code: 'not_a_number' }]);
  assert.deepEqual(readTypedEntry('medications', { ...DRUG, dose: '1.000', atcCode: 'N02B' }).issues, [
    { path: 'dose', code: 'ambiguous_number' },
    { path: 'atcCode', code: 'atc_malformed' },
  ]);
});

test('an entry opened and saved again is unchanged, in either language', () => {
  for (const locale of ['it', 'en']) {
    for (const dose of [0.125, 1.125, 1000, 37.5]) {
      const entry = { ...DRUG, dose };

      assert.deepEqual(
        readTypedEntry('medications', toTypedEntry('medications', entry, createFormat(locale))).value,
        entry,
      );
    }
  }
});

test('a reading starts with a number or a mark', () => {
  assert.equal(isReadingStarted({ ...TIMED, hr: ' ', marks: {}, tempSite: 'ear' }), false);
  assert.equal(isReadingStarted({ rr: '0' }), true);
  assert.equal(isReadingStarted({ marks: { hr: 'absent' } }), true);
});

test('only a whole number under the range may be half typed', () => {
  assert.equal(isHalfTyped('hr', '12'), true);
  assert.equal(isHalfTyped('spo2', '120'), false);
  assert.equal(isHalfTyped('tempC', '3,7'), false);
});

test('every quick pick is a key that an entry accepts', () => {
  const lists = [
    [picks.QUICK_INJURIES, INJURY_KINDS],
    [picks.QUICK_REGIONS, BODY_REGIONS],
    [picks.QUICK_PATHOLOGIES, PATHOLOGIES],
    [picks.QUICK_ROUTES, ROUTES],
    [[...picks.EVERYDAY_TREATMENTS, ...picks.URGENT_TREATMENTS], TREATMENTS],
  ];

  assert.deepEqual(
    lists.flatMap(([quick, all]) => quick.filter((key) => !all.includes(key))),
    [],
  );
});
