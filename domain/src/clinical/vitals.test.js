import assert from 'node:assert/strict';
import { it } from 'node:test';

import { vitalLevel } from './vitals.js';

const levelsOf = (sign, ...values) => values.map((value) => vitalLevel(sign, value));

it('marks a value from its threshold on', () => {
  assert.deepEqual(levelsOf('hr', 40, 41, 110, 111), ['low', null, null, 'high']);
  assert.deepEqual(levelsOf('tempC', 35, 35.1, 39, 39.1), ['low', null, null, 'high']);
});

it('never marks a full saturation or a full GCS as high', () => {
  assert.deepEqual([...levelsOf('spo2', 93, 100), ...levelsOf('gcs', 14, 15)], ['low', null, 'low', null]);
});

it('tells a sign that was not measured from one that is zero', () => {
  assert.deepEqual(levelsOf('rr', undefined, null, 0), [null, null, 'low']);
});
