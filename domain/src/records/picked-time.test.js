import fc from 'fast-check';
import assert from 'node:assert/strict';
import process from 'node:process';
import { test } from 'node:test';

import { pickedTime } from './picked-time.js';

process.env.TZ = 'Europe/Rome';

function assertPicks(clock, around, expected) {
  const [hour, minute] = clock.split(':').map(Number);

  assert.equal(pickedTime({ hour, minute }, around), new Date(expected).toISOString());
}

test('23:50 picked at 00:20 is yesterday', () => {
  const now = '2027-09-12T00:20:00+02:00';

  assertPicks('23:50', { now }, '2027-09-11T23:50:00+02:00');
  assertPicks('23:50', { original: now, now }, '2027-09-11T23:50:00+02:00');
});

test('a time from before midnight can be moved past it', () => {
  assertPicks(
    '00:05',
    { original: '2027-09-11T23:50:00+02:00', now: '2027-09-12T00:20:00+02:00' },
    '2027-09-12T00:05:00+02:00',
  );
});

test('an unchanged pick keeps its instant, even in the hour that repeats', () => {
  const now = '2027-10-31T09:00:00+01:00';

  assertPicks('02:40', { original: '2027-10-31T02:40:17+02:00', now }, '2027-10-31T02:40:17+02:00');
  assertPicks('02:10', { original: '2027-10-31T02:10:17+01:00', now }, '2027-10-31T02:10:17+01:00');
});

test('a correction in the hour that repeats stays on its side of the clock change', () => {
  const now = '2027-10-31T09:00:00+01:00';

  assertPicks('02:35', { original: '2027-10-31T02:40:00+02:00', now }, '2027-10-31T02:35:00+02:00');
  assertPicks('02:15', { original: '2027-10-31T02:10:00+01:00', now }, '2027-10-31T02:15:00+01:00');
});

test('02:40 picked at 02:10 winter time is half an hour ago', () => {
  assertPicks('02:40', { now: '2027-10-31T02:10:00+01:00' }, '2027-10-31T02:40:00+02:00');
});

test('a time that the clock skipped is read as from a watch not yet put forward', () => {
  assertPicks('02:30', { now: '2027-03-28T04:00:00+02:00' }, '2027-03-28T03:30:00+02:00');
});

test('a correction on a record from three days ago stays near that record', () => {
  const around = { original: '2027-09-09T13:45:00+02:00', now: '2027-09-12T18:00:00+02:00' };

  assertPicks('13:43', around, '2027-09-09T13:43:00+02:00');
  assertPicks('14:10', around, '2027-09-09T14:10:00+02:00');
});

test('a changed pick is never in the future, even when the original is', () => {
  const instant = fc.integer({ min: Date.parse('2027-10-29'), max: Date.parse('2027-11-02') });

  fc.assert(
    fc.property(fc.nat(23), fc.nat(59), instant, instant, (hour, minute, original, now) => {
      fc.pre(new Date(original).getMinutes() !== minute);
      assert.ok(Date.parse(pickedTime({ hour, minute }, { original, now })) <= now);
    }),
  );
});
