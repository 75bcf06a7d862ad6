import assert from 'node:assert/strict';
import { it } from 'node:test';

import { runForShift } from '../checklists/runs.js';
import { shifted } from '../geo.js';
import { coverageOf, dutyLapsesAt, inOrderMade, timeAfter } from './duty.js';
import { placeInZone } from './zone.js';

const at = (time) => `2027-06-12T${time}:00.000Z`;
const record = (kind, time, fields) => ({ kind, at: at(time), receivedAt: at(time), ...fields });

it('gives a fix the benefit of its accuracy', () => {
  const station = { lat: 46.5, lon: 12, radiusM: 200 };
  const isOut = (northM, accuracyM) => placeInZone({ ...shifted(station, { northM }), accuracyM }, station).outOfZone;

  assert.deepEqual([isOut(229, 30), isOut(231, 30), isOut(201, 0)], [false, true, true]);
  assert.deepEqual(placeInZone({ lat: 0, lon: 0, accuracyM: 5 }, undefined), { outOfZone: false });
});

it('keeps a clock-out after its clock-in, whichever way the clock was wrong', () => {
  const fromNextYear = record('in', '06:00', { at: '2028-06-12T06:00:00.000Z' });

  assert.equal(inOrderMade([record('out', '14:00'), fromNextYear]).at(-1).kind, 'out');
  assert.equal(timeAfter([fromNextYear], Date.parse(at('14:00'))), at('14:00'));
  assert.ok(timeAfter([record('in', '06:00')], Date.parse(at('05:10'))) > at('06:00'));
});

it('covers a station only with staff who are clocked in there', () => {
  const { posts, elsewhere } = coverageOf({
    stations: ['a', 'b', 'c', 'shut'].map((id) => ({ id, name: id, active: id !== 'shut' })),
    assignments: [
      { userId: 'moved', stationId: 'b' },
      { userId: 'finished', stationId: 'c' },
      { userId: 'roaming', stationId: null },
    ],
    shifts: [
      record('in', '06:00', { userId: 'moved', stationId: 'a' }),
      record('out', '09:00', { userId: 'finished', stationId: 'c' }),
      record('in', '06:00', { userId: 'finished', stationId: 'c' }),
      record('in', '06:00', { userId: 'unassigned', stationId: 'c' }),
    ],
  });

  assert.deepEqual(
    posts.map(({ station, isCovered }) => `${station.id} ${isCovered}`),
    ['b false', 'c false', 'a true'],
  );
  assert.equal(elsewhere[0].userId, 'roaming');
});

it('counts a check made just before a shift, and none from another shift or station', () => {
  const counts = (time, shifts, stationId = 'a') =>
    Boolean(runForShift({ now: Date.parse(at('20:00')), runs: [{ at: at(time), stationId }], shifts, stationId: 'a' }));
  const first = [record('in', '06:00')];

  assert.equal(counts('05:30', first), true);
  assert.equal(counts('01:00', first), false);
  assert.equal(counts('06:30', first, 'b'), false);
  assert.equal(counts('06:30', [...first, record('out', '07:00'), record('in', '08:00')]), false);
});

it('ends a duty two hours after the race, a later start or an alert, and revives none that has lapsed', () => {
  const hour = (time) => `2027-09-12T${time}:00.000Z`;
  const lapse = (since, ...alerts) =>
    new Date(
      dutyLapsesAt({ endAt: hour('16:00'), since: hour(since), alerts: alerts.map((time) => ({ at: hour(time) })) }),
    ).toISOString();

  assert.equal(lapse('06:00', '09:00'), hour('18:00'));
  assert.equal(lapse('19:00'), hour('21:00'));
  assert.equal(lapse('06:00', '19:00', '17:30'), hour('21:00'));
  assert.equal(lapse('06:00', '18:30'), hour('18:00'));
});
