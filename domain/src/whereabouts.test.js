import assert from 'node:assert/strict';
import { test } from 'node:test';

import { shifted } from './geo.js';
import { isStale, latestOf, nearestTo } from './whereabouts.js';

const NOW = Date.parse('2027-06-12T12:30:00Z');
const HERE = { lat: 46.52, lon: 12.02 };

const seen = (northM, secondsAgo) => ({
  ...shifted(HERE, { northM }),
  at: new Date(NOW - secondsAgo * 1000).toISOString(),
});

test('a position is stale once it is over two minutes old, and a station never', () => {
  assert.deepEqual(
    [seen(0, 120), seen(0, 121), HERE].map((position) => isStale(position, NOW)),
    [false, true, false],
  );
});

test('the latest position ignores whoever has none', () => {
  assert.deepEqual(latestOf([seen(1, 60), {}, seen(2, 5), seen(3, 30)]), seen(2, 5));
  assert.equal(latestOf([{}]), undefined);
});

test('someone just stale still counts as near, and someone long silent comes last', () => {
  const [silent, stale, station, live] = [seen(10, 3600), seen(100, 180), shifted(HERE, { eastM: 650 }), seen(8000, 5)];

  assert.deepEqual(nearestTo(HERE, [live, silent, {}, station, stale], NOW), [stale, station, live, silent]);
});
