import { trendOf } from '@staffetta/domain/records/trend';
import { createFormat } from '@staffetta/domain/words/format';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { layOutTrend } from '#src/components/records/trend-layout.js';
import { createI18n } from '#src/i18n/create-i18n.js';

const WIDTH = 300;
const words = { t: createI18n('en').t, format: createFormat('en', { timeZone: 'UTC' }) };

/** `readings` are `[minute, heart rate or mark]`. */
function chartOf(readings) {
  const vitals = readings.map(([minute, hr], id) => ({
    id,
    at: new Date(Date.UTC(2027, 5, 12, 10, minute)).toISOString(),
    ...(typeof hr === 'number' ? { hr } : { marks: { hr } }),
  }));
  const { lines, ...chart } = layOutTrend(trendOf({ vitals }), WIDTH, words);

  return { ...chart, ...lines[0] };
}

test('readings lie as far apart as they were taken', () => {
  const [first, second, third] = chartOf([
    [0, 90],
    [10, 80],
    [40, 70],
  ]).points;

  assert.equal(third.x - second.x, 3 * (second.x - first.x));
});

test('the line does not run through an absent pulse', () => {
  const { path, labels } = chartOf([
    [0, 90],
    [10, 'absent'],
    [20, 70],
  ]);

  assert.doesNotMatch(path, /L/);
  assert.ok(labels.some(({ text }) => text === 'Absent'));
});

test('the band of high values holds the high points and no others', () => {
  const { bands, points } = chartOf([
    [0, 140],
    [10, 100],
  ]);

  assert.deepEqual(
    points.map(({ y }) => y < bands[0].height),
    [true, false],
  );
});

test('equal readings of one instant still have a place', () => {
  for (const { x, y } of chartOf([
    [0, 90],
    [0, 90],
  ]).points)
    assert.ok(x > 0 && x < WIDTH && y > 0);
});

test('crowded labels give way, but never the first or the latest', () => {
  const { times } = chartOf(Array.from({ length: 60 }, (_, minute) => [minute, 100]));
  const inOrder = times.sort((a, b) => a.x - b.x);

  assert.deepEqual([inOrder[0].text, inOrder.at(-1).text], ['10:00', '10:59']);
  inOrder.slice(1).forEach(({ x, half }, index) => assert.ok(x - half > inOrder[index].x + inOrder[index].half));
});

test('a mark keeps its word among crowded readings', () => {
  const { labels } = chartOf([
    [0, 60],
    [29, 40],
    [30, 'not_measurable'],
    [31, 41],
    [60, 90],
  ]);

  assert.ok(labels.some(({ text }) => text === 'Not measurable'));
});
