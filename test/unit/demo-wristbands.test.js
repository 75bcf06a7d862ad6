import assert from 'node:assert/strict';
import { test } from 'node:test';

import { startList } from '../../dev/demo/participants.js';
import { UNKNOWN_TAG, WRISTBANDS } from '../../dev/demo/wristbands.js';

test('the tags in the preview panel belong to the bibs that it names', () => {
  const runners = startList(2027);
  const bibOf = (uid) => runners.find(({ nfcUid }) => nfcUid === uid)?.bib;

  assert.deepEqual(Object.values(WRISTBANDS).map(bibOf), Object.keys(WRISTBANDS));
  assert.equal(bibOf(UNKNOWN_TAG), undefined);
});
