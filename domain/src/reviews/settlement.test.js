import assert from 'node:assert/strict';
import { test } from 'node:test';

import { isClosing } from '../records/revision.js';
import { differencesToSettle, settlementOf } from './settlement.js';

const closedAt = '2027-09-12T10:30:00.000Z';
const version = (revision, fields) => ({
  revision,
  tier: 1,
  startedAt: '2027-09-12T10:00:00.000Z',
  locationMissing: true,
  ...fields,
});

test('a record that either side closed stays closed, with nothing to choose', () => {
  for (const [current, rival] of [
    [{ status: 'closed', closedAt }, {}],
    [
      { status: 'draft', closedAt: '2027-09-12T10:10:00.000Z' },
      { status: 'closed', closedAt },
    ],
  ]) {
    const pair = { current: version('a', current), rival: version('b', rival) };

    assert.deepEqual(differencesToSettle(pair), []);
    assert.equal(settlementOf(pair, { choices: {} }).closedAt, closedAt);
  }
});

test('two drafts stay a draft, even when both have an end time', () => {
  const [current, rival] = ['a', 'b'].map((side) => version(side, { status: 'draft', closedAt }));

  assert.equal(isClosing({ op: 'settle', payload: settlementOf({ current, rival }, { choices: {} }) }), false);
});

test('a settlement builds on the current version, names its rival, and takes the only fix there is', () => {
  const pair = { current: version('a'), rival: version('b', { locationMissing: false, lat: 46.5, lon: 12.1 }) };
  const { baseRevision, settles, lat } = settlementOf(pair, { choices: {} });

  assert.deepEqual({ baseRevision, settles, lat }, { baseRevision: 'a', settles: ['b'], lat: 46.5 });
});
