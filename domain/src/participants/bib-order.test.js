import assert from 'node:assert/strict';
import { test } from 'node:test';

import { inBibOrder, nextWithoutTag } from './bib-order.js';

const roster = ['F12', '10', '007', 'f3', '2'].map((bib) => ({
  id: bib,
  bib,
  nfcUid: bib === '007' ? '04A1B2C3' : null,
}));
const after = (bib) =>
  nextWithoutTag(
    roster,
    roster.find(({ id }) => id === bib),
  ).bib;

test('bibs are in the order of their numbers, within each prefix', () => {
  assert.deepEqual(
    inBibOrder(roster).map(({ bib }) => bib),
    ['2', '007', '10', 'f3', 'F12'],
  );
});

test('binding starts at the lowest bib, passes over those with a tag, and goes round', () => {
  assert.deepEqual([undefined, '2', '10', 'F12'].map(after), ['2', '10', 'f3', '2']);
});

test('nobody follows the last one without a tag', () => {
  assert.equal(nextWithoutTag(roster.slice(1, 3), roster[1]), undefined);
});
