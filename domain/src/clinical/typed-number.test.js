import assert from 'node:assert/strict';
import { test } from 'node:test';

import { validate } from '../fields.js';
import { ENTRY_SCHEMAS } from '../records/entry-schemas.js';
import { parseTypedNumber } from './typed-number.js';

test('a comma and a point are the same decimal mark', () => {
  const values = { '38,5': 38.5, 38.5: 38.5, '0,5': 0.5, ',5': 0.5, '37,': 37, ' 96 ': 96, 0: 0, '-5': -5 };

  for (const [text, value] of Object.entries(values)) assert.deepEqual(parseTypedNumber(text), { value }, text);
});

test('a number that could hold a thousands separator is never guessed', () => {
  for (const text of ['1.000', '1,000', '12,500', '1 000', "1'000", '1.000,5', '1,000,000']) {
    assert.deepEqual(parseTypedNumber(text), { code: 'ambiguous_number' }, text);
  }
});

test('three decimals that cannot be thousands are taken', () => {
  assert.deepEqual(parseTypedNumber('0,125'), { value: 0.125 });
  assert.deepEqual(parseTypedNumber('1000.125'), { value: 1000.125 });
});

test('an empty field is not zero', () => {
  for (const text of ['', '  ', null, undefined]) assert.deepEqual(parseTypedNumber(text), {});
});

test('text that only starts as a number is refused whole', () => {
  for (const text of [
    '120/80',
    '5 mg',
    '3,7,4',
    '37..4',
    '1e3',
    '0x10',
    '9 6',
    ',',
    '-',
    'Infinity',
    '9'.repeat(400),
  ]) {
    assert.deepEqual(parseTypedNumber(text), { code: 'not_a_number' }, text);
  }
});

test('a glucose of 11,8 is refused, never stored as 118 or 11', () => {
  const reading = { id: 1, at: '2027-09-12T10:00:00.000Z', glucoseMgDl: parseTypedNumber('11,8').value };

  assert.deepEqual(validate(ENTRY_SCHEMAS.vitals, reading), { issues: [{ path: 'glucoseMgDl', code: 'not_whole' }] });
});
