import assert from 'node:assert/strict';
import { test } from 'node:test';

import { hourStartIn, hourStrips } from './hours.js';

test("an hour begins by the event's clocks", () => {
  assert.equal(hourStartIn('Asia/Kathmandu')('2027-05-29T06:14:59Z'), '2027-05-29T05:15:00.000Z');
  assert.equal(hourStartIn('Asia/Kathmandu')('2027-05-29T06:15:00Z'), '2027-05-29T06:15:00.000Z');
});

test('the hour that repeats when the clocks go back counts as two', () => {
  assert.deepEqual(['2027-10-31T00:30:00Z', '2027-10-31T01:30:00Z'].map(hourStartIn('Europe/Rome')), [
    '2027-10-31T00:00:00.000Z',
    '2027-10-31T01:00:00.000Z',
  ]);
});

test('quiet hours keep their place, and a wrong clock adds one strip', () => {
  const hours = ['1970-01-01T00', '2027-06-12T22', '2027-06-13T01', '2027-06-13T10'];
  const strips = hourStrips(hours.map((hour, index) => ({ at: `${hour}:00:00Z`, count: index + 1 })));

  assert.deepEqual(
    strips.map((strip) => strip.map(({ count }) => count).join('')),
    ['100000000000', '200300000000', '400000000000'],
  );
});
