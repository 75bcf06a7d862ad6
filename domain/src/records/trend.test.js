import assert from 'node:assert/strict';
import { test } from 'node:test';

import { readingLevel, trendOf } from './trend.js';

const [FIRST, SECOND] = ['2027-09-12T10:00:00.000Z', '2027-09-12T10:05:00.000Z'];

test('each sign that was taken has its series in time order, with marks and zeros kept', () => {
  const vitals = Object.freeze([
    { id: 1, at: SECOND, hr: 96 },
    { id: 2, at: FIRST, rr: 0, marks: { hr: 'absent' } },
  ]);

  assert.deepEqual(trendOf({ vitals }), [
    {
      sign: 'hr',
      points: [
        { id: 2, at: FIRST, value: null, mark: 'absent', level: 'low' },
        { id: 1, at: SECOND, value: 96, mark: null, level: null },
      ],
    },
    { sign: 'rr', points: [{ id: 2, at: FIRST, value: 0, mark: null, level: 'low' }] },
  ]);
  assert.deepEqual(trendOf({}), []);
});

test('a blood pressure is marked when either half is', () => {
  assert.equal(readingLevel('bp', { sbp: 88, dbp: 55 }), 'low');
  assert.equal(readingLevel('bp', { sbp: 170, dbp: 115 }), 'high');
  assert.equal(readingLevel('bp', { sbp: 118, dbp: 74 }), null);
});
