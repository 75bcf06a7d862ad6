import assert from 'node:assert/strict';
import { test } from 'node:test';

import { reviseRecord } from '../records/revision.js';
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

test('two drafts stay a draft, and keep the end time that was typed or chosen', () => {
  const draft = (side, fields) => version(side, { status: 'draft', ...fields });

  for (const [current, choices] of [
    [draft('a', { closedAt }), {}],
    [draft('a'), { closedAt: 'b' }],
  ]) {
    const pair = { current, rival: draft('b', { closedAt }) };
    const settled = reviseRecord({ op: 'settle', payload: settlementOf(pair, { choices }) }, { base: current });

    assert.deepEqual(
      differencesToSettle(pair).map(({ key }) => key),
      Object.keys(choices),
    );
    assert.deepEqual([settled.status, settled.closedAt, 'staysDraft' in settled], ['draft', closedAt, false]);
  }
});

test('a settlement builds on the current version, names its rival, and takes the only fix there is', () => {
  const pair = { current: version('a'), rival: version('b', { locationMissing: false, lat: 46.5, lon: 12.1 }) };
  const { baseRevision, settles, lat } = settlementOf(pair, { choices: {} });

  assert.deepEqual({ baseRevision, settles, lat }, { baseRevision: 'a', settles: ['b'], lat: 46.5 });
});
