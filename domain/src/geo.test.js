import assert from 'node:assert/strict';
import { test } from 'node:test';

import { bearing, boundsOf, compassPoint, distanceM, isLocated, linesOf, shifted } from './geo.js';

const ROME = { lat: 41.9028, lon: 12.4964 };
const MILAN = { lat: 45.4642, lon: 9.19 };

test('measures along the globe, also across the date line and to the antipode', () => {
  assert.equal(Math.round(distanceM(ROME, MILAN) / 1000), 477);
  assert.equal(distanceM(ROME, ROME), 0);
  assert.equal(Math.round(distanceM({ lat: 0, lon: 179.5 }, { lat: 0, lon: -179.5 })), 111_195);
  assert.equal(Math.round(distanceM(ROME, { lat: -ROME.lat, lon: ROME.lon - 180 }) / 1000), 20_015);
});

test('shifts a place by the metres asked for', () => {
  assert.equal(Math.round(distanceM(MILAN, shifted(MILAN, { eastM: 300, northM: -400 }))), 500);
});

test('names the nearest of eight compass points, with north on both sides of zero', () => {
  const towards = (eastM, northM) => compassPoint(MILAN, shifted(MILAN, { eastM, northM }));

  assert.equal(Math.round(bearing(ROME, MILAN)), 327);
  assert.deepEqual(
    [towards(10, 100), towards(-10, 100), towards(100, 100), towards(100, 0), towards(0, -100), towards(-100, -90)],
    ['n', 'n', 'ne', 'e', 's', 'sw'],
  );
});

test('bounds some places, with a margin in metres', () => {
  const { east, north } = boundsOf([ROME], 250);

  assert.equal(boundsOf([]), null);
  assert.deepEqual(boundsOf([ROME, MILAN]), { south: ROME.lat, west: MILAN.lon, north: MILAN.lat, east: ROME.lon });
  assert.equal(Math.round(distanceM(ROME, { ...ROME, lon: east })), 250);
  assert.equal(Math.round(distanceM(ROME, { ...ROME, lat: north })), 250);
});

test('takes zero for a coordinate and null for none', () => {
  assert.deepEqual([{ lat: 0, lon: 0 }, { lat: null, lon: null }, undefined].map(isLocated), [true, false, false]);
});

test('keeps the segments of a course apart', () => {
  const coordinates = [[[ROME.lon, ROME.lat, 21]], [[MILAN.lon, MILAN.lat]]];

  assert.deepEqual(linesOf({ type: 'MultiLineString', coordinates }), [[ROME], [MILAN]]);
  assert.deepEqual(linesOf(undefined), []);
});
