import { boundsOf, shifted } from '@staffetta/domain/geo';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { MARKER } from '#src/components/map/map-metrics.js';
import { groupCrowds, membersOf, pileRecords, pileScaleOf, placeLabels, scaleOf } from '#src/screens/map/crowding.js';

const CENTRE = { lat: 46.52, lon: 12.02 };

const at = (id, eastM, northM = 0, schwellnus) => ({ id, row: { schwellnus }, ...shifted(CENTRE, { eastM, northM }) });

function groupsWithin(radiusM, things, records = []) {
  const view = boundsOf([CENTRE], radiusM);
  const scale = scaleOf(view, 390);

  return groupCrowds(things, pileRecords(records, pileScaleOf(scale)), view, scale);
}

const idsOf = (groups) => groups.map((group) => membersOf(group).map(({ id }) => id));

test('things that would overlap share the marker of the first, and part when zoomed in', () => {
  const things = [at('alert', 0), at('post', 200), { id: 'unlocated' }, at('far', 4000)];

  assert.deepEqual(idsOf(groupsWithin(5000, things)), [['alert', 'post'], ['far']]);
  assert.deepEqual(idsOf(groupsWithin(400, things)), [['alert'], ['post']]);
});

test('a crowd of records stands where its gravest one is', () => {
  const records = [at('draft', 0), at('minor', 5, 0, 'I'), at('severe', 700, 0, 'III'), at('moderate', 10, 0, 'II')];
  const groups = groupsWithin(5000, [], records);

  assert.deepEqual(
    groups.map((group) => [group.lead.id, membersOf(group).length]),
    [['severe', 4]],
  );
});

test('300 staff and 10,000 records become a few dozen markers that do not overlap and lose nobody', () => {
  const scatter = (count, kind) =>
    Array.from({ length: count }, (_, n) =>
      at(`${kind} ${n}`, 4900 * Math.sin(n * 1.7), 4900 * Math.cos(n * 2.9), 'I'),
    );
  const groups = groupsWithin(5000, scatter(300, 'person'), scatter(10_000, 'record'));
  const apart = (a, b) => a === b || Math.max(Math.abs(a.x - b.x), Math.abs(a.y - b.y)) >= MARKER.box;

  assert.ok(groups.length <= 81);
  assert.ok(groups.every((one) => groups.every((other) => apart(one, other))));
  assert.equal(new Set(idsOf(groups).flat()).size, 10_300);
});

test('a label goes above when a marker is below it, and is left out between two unless selected', () => {
  const column = [0, 50, 100].map((y) => ({ x: 0, y, label: 'PMA Malga' }));

  assert.equal(placeLabels(column.with(1, { ...column[1], selected: true }))[1].label, 'PMA Malga');
  assert.deepEqual(placeLabels(column), [
    { label: 'PMA Malga', labelAbove: true },
    {},
    { label: 'PMA Malga', labelAbove: false },
  ]);
});
