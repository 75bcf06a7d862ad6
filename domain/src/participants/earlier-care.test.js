import assert from 'node:assert/strict';
import { it } from 'node:test';

import { dosesRepeatedBy, isCareOf, possibleNsaids, visitOf, withHeldRecords } from './earlier-care.js';

const ibuprofen = { atcCode: 'M01AE01', formularyId: 'ibuprofen' };
const aspirin = { atcCode: 'B01AC06', formularyId: 'aspirin' };
const saline = { atcCode: 'B05BB01', formularyId: 'saline-0-9' };
const autoInjector = { atcCode: 'C01CA24', formularyId: 'adrenaline-autoinjector' };

it('counts an NSAID entered by hand or in a combination, and suspects a drug with no code', () => {
  const [nimesulide, ketoprofenGel, tramadolWithDexketoprofen, tramadolWithParacetamol] = [
    'M01AX17',
    'M02AA10',
    'N02AJ14',
    'N02AJ13',
  ].map((atcCode) => ({ atcCode }));
  const suspects = [ibuprofen, nimesulide, ketoprofenGel, tramadolWithDexketoprofen, { drugName: 'Aulin' }];

  assert.deepEqual(possibleNsaids([aspirin, saline, tramadolWithParacetamol, ...suspects]), suspects);
});

it('tells apart two fluids that share a code, but not two forms of adrenaline', () => {
  const given = [saline, autoInjector];

  assert.deepEqual(dosesRepeatedBy({ atcCode: 'B05BB01', formularyId: 'ringer' }, given), []);
  assert.deepEqual(dosesRepeatedBy(saline, given), [saline]);
  assert.deepEqual(dosesRepeatedBy({ atcCode: 'C01CA24', formularyId: 'adrenaline' }, given), [autoInjector]);
});

it('matches a typed bib however it was typed, and never the record of another participant', () => {
  assert.equal(isCareOf({ bib: '7' }, { bib: '007', id: 'ada' }), true);
  assert.equal(isCareOf({ bib: 'F12', participantId: 'ada' }, { bib: 'f 12' }), true);
  assert.equal(isCareOf({ bib: '70' }, { bib: '007', id: 'ada' }), false);
  assert.equal(isCareOf({ bib: '007', participantId: 'ugo' }, { bib: '007', id: 'ada' }), false);
  assert.equal(isCareOf({}, {}), false);
});

it('takes the newer copy of a record that both the phone and the server hold', () => {
  const copy = (receivedAt, medications) => ({ id: 'record', receivedAt, medications });
  const dosesIn = (served, held) => withHeldRecords([visitOf(served)], [held])[0].medications.length;
  const [older, newer] = [copy('2027-06-12T10:00:00.000Z', []), copy('2027-06-12T10:05:00.000Z', [ibuprofen])];

  assert.equal(dosesIn(newer, older), 1);
  assert.equal(dosesIn(older, newer), 1);
  assert.equal(dosesIn(older, copy(null, [ibuprofen])), 1);
});
