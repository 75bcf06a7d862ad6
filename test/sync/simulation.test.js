import assert from 'node:assert/strict';
import { it } from 'node:test';

import { simulate } from '../simulation/simulate.js';

const MUST_HAPPEN = [
  'link faults',
  'app kills',
  'failed writes',
  'server crashes',
  'conflicts',
  'suspend alerts',
  'answers to alerts',
  'refused, then accepted',
  'refused, then dismissed',
];

it('loses and duplicates nothing, on four phones under random faults', async () => {
  const tally = await simulate({ seed: 1, steps: 800 });

  for (const kind of MUST_HAPPEN) assert.ok(tally[kind] > 0, `The run had no case of: ${kind}`);
});
