import assert from 'node:assert/strict';
import { it } from 'node:test';

import { dosesRepeatedBy } from './earlier-care.js';

const ibuprofen = { atcCode: 'M01AE01', formularyId: 'ibuprofen' };
const nimesulideByHand = { atcCode: 'M01AX17' };
const aspirin = { atcCode: 'B01AC06', formularyId: 'aspirin' };
const saline = { atcCode: 'B05BB01', formularyId: 'saline' };
const given = [ibuprofen, nimesulideByHand, aspirin, saline];

it('sets every earlier NSAID against another, those entered by hand too', () => {
  assert.deepEqual(dosesRepeatedBy({ atcCode: 'M01AB15' }, given), [ibuprofen, nimesulideByHand]);
});

it('never holds an NSAID against aspirin for chest pain', () => {
  assert.deepEqual(dosesRepeatedBy(aspirin, given), [aspirin]);
});

it('tells apart two drugs that share a code', () => {
  assert.deepEqual(dosesRepeatedBy({ atcCode: 'B05BB01', formularyId: 'ringer' }, given), []);
});
