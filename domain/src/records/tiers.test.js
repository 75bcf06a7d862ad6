import assert from 'node:assert/strict';
import { it } from 'node:test';

import { missingToClose, partsAbove, TIERS } from './tiers.js';

const BASICS = { complaint: 'cramps', schwellnus: 'I', outcome: 'withdrawn' };

it("lists what closing needs in the editor's order", () => {
  assert.deepEqual(missingToClose({ tier: 2 }), ['complaint', 'schwellnus', 'outcome', 'vitals']);
});

it('needs a vital sign from Tier 2 up, and never a participant or a drug', () => {
  assert.deepEqual(
    TIERS.map((tier) => missingToClose({ ...BASICS, tier, vitals: [] })),
    [[], ['vitals'], ['vitals']],
  );
  assert.deepEqual(missingToClose({ ...BASICS, tier: 3, vitals: [{ hr: 80 }] }), []);
});

it('names the parts that keep a record from a lower tier, and no empty one', () => {
  const record = { vitals: [{ hr: 80 }], injuries: [], medications: [], notes: 'Caduta' };

  assert.deepEqual(
    TIERS.map((tier) => partsAbove(record, tier)),
    [['vitals', 'notes'], ['notes'], []],
  );
});
