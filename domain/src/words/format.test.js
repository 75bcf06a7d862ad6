import fc from 'fast-check';
import assert from 'node:assert/strict';
import process from 'node:process';
import { test } from 'node:test';

import { parseTypedNumber } from '../clinical/typed-number.js';
import { createFormat } from './format.js';

process.env.TZ = 'Europe/Rome';

const en = createFormat('en');
const it = createFormat('it');
const NOON = '2027-09-12T10:00:00.000Z';

test('an instant stored in UTC reads on the 24-hour clock of a phone in Rome', () => {
  assert.equal(en.time('2027-09-12T11:01:00.000Z'), '13:01');
  assert.equal(it.time('2027-09-12T11:01:00.000Z'), '13:01');
});

test('a record opened at 00:20 shows the new day, in each language at once', () => {
  assert.equal(it.dateTime('2027-09-11T22:20:00.000Z'), '12 set 2027, 00:20');
  assert.equal(en.dateTime('2027-09-11T22:20:00.000Z'), '12 Sep 2027, 00:20');
});

test('a named zone replaces that of the device, through midnight and a clock change', () => {
  const denver = createFormat('it', { timeZone: 'America/Denver' });

  assert.equal(denver.dateTime('2027-06-12T06:20:00.000Z'), '12 giu 2027, 00:20');
  assert.equal(denver.when('2027-06-12T05:50:00.000Z', '2027-06-12T06:20:00.000Z'), '11 giu, 23:50');
  assert.equal(denver.time('2027-11-07T07:40:00.000Z'), '01:40');
  assert.equal(denver.time('2027-11-07T08:10:00.000Z'), '01:10');
  // The device's own clock skips 02:30 on this day.
  assert.equal(denver.time('2027-03-28T08:30:00.000Z'), '02:30');
});

test('a time carries its day only when it is not today', () => {
  assert.equal(it.when('2027-09-11T22:05:00.000Z', NOON), '00:05');
  assert.equal(it.when('2027-09-11T21:50:00.000Z', NOON), '11 set, 23:50');
  assert.equal(en.when('2026-09-12T10:00:00.000Z', Date.parse(NOON)), '12 Sep 2026, 12:00');
});

test('a range says once what its ends share', () => {
  assert.equal(it.dateRange(NOON, '2027-09-12T20:00:00.000Z'), '12 set 2027');
  assert.equal(it.dateRange(NOON, '2027-09-14T10:00:00.000Z'), '12–14 set 2027');
  assert.equal(it.dateRange(NOON, '2027-10-01T10:00:00.000Z'), '12 set – 1 ott 2027');
  assert.equal(en.dateRange(NOON, '2028-09-13T10:00:00.000Z'), '12 Sep 2027 – 13 Sep 2028');
  assert.equal(en.timeRange(NOON, '2027-09-12T10:38:00.000Z', NOON), '12:00–12:38');
  assert.equal(en.timeRange(NOON, '2027-09-12T22:10:00.000Z', NOON), '12 Sep, 12:00 – 13 Sep, 00:10');
  assert.equal(en.timeRange(NOON, '2027-09-12T10:00:40.000Z', NOON), '12:00');
  assert.equal(en.timeRange(NOON, undefined, NOON), '12:00');
});

test('a duration is cut down to its useful units', () => {
  assert.deepEqual(
    [-3, 59.9, 840, 3600, 7500, 47 * 3600, 72 * 3600].map((seconds) => it.duration(seconds * 1000)),
    ['0 s', '59 s', '14 min', '1 h', '2 h 5 min', '47 h', '3 giorni'],
  );
});

test('an age is never negative', () => {
  assert.equal(it.ago('2027-09-12T09:54:00.000Z', NOON), '6 min fa');
  assert.equal(en.ago('2027-09-12T09:59:52.000Z', NOON), '8 s ago');
  assert.equal(it.ago('2027-09-12T10:05:00.000Z', NOON), 'adesso');
});

test('a count is grouped and a dose never is', () => {
  assert.deepEqual(
    [it.number(1480), it.number(1234567.5), it.number(0), it.number(5, 1)],
    ['1.480', '1.234.567,5', '0', '5,0'],
  );
  assert.equal(en.number(-1480.25), '-1,480.25');
  assert.deepEqual([1000, 37.4, 0.125, 1.125, 0, null].map(it.plain), ['1000', '37,4', '0,125', '1,1250', '0', '']);
});

test('any dose put back into a field reads as the same dose', () => {
  fc.assert(
    fc.property(
      fc.nat(999_999),
      fc.constantFrom(10, 100, 1000, 10_000),
      fc.constantFrom(en, it),
      (whole, scale, format) => {
        assert.deepEqual(parseTypedNumber(format.plain(whole / scale)), { value: whole / scale });
      },
    ),
  );
});

test('a distance turns to kilometres where it would round to 1000 m', () => {
  assert.deepEqual([420.4, 999.6, 1120, 62_400].map(it.distance), ['420 m', '1 km', '1,1 km', '62,4 km']);
});

test('coordinates keep the decimal point and name their hemisphere', () => {
  assert.equal(it.coordinates({ lat: 46.5405, lon: 12.135701 }), '46.54050° N, 12.13570° E');
  assert.equal(it.coordinates({ lat: -33.4, lon: -70.6 }), '33.40000° S, 70.60000° O');
});
