import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { searchRecords, selectRecordIndex } from '#src/screens/interventions/record-search.js';
import { eventOpened } from '#src/store/account-slice.js';
import { openStore } from '#src/store/open-store.js';
import { rowsReceived } from '#src/store/rows-slice.js';

import { createMemoryDevice } from '../support/memory-device.js';

const eventId = 'race';
const pulls = fc.array(fc.array(fc.tuple(fc.nat(900), fc.nat(1e7)), { maxLength: 250, size: 'max' }), { maxLength: 6 });

test('the records stay latest first, each of them once, however pulls add to their pages and change them', () =>
  fc.assert(
    fc.asyncProperty(pulls, async (pulled) => {
      const { commit, store } = await openStore(createMemoryDevice().storage.open('user', 'key'));
      const held = new Map();

      commit(eventOpened(eventId));

      for (const pull of pulled) {
        const records = pull.map(([number, at]) => ({ id: `record-${number}`, startedAt: new Date(at).toISOString() }));

        for (const record of records) held.set(record.id, record);
        commit(
          rowsReceived({ eventId, changes: records.map((data) => ({ entity: 'intervention', id: data.id, data })) }),
        );

        const listed = selectRecordIndex(store.getState()).map(({ record }) => record);
        const times = listed.map(({ startedAt }) => startedAt);

        assert.deepEqual(times, times.toSorted().reverse());
        assert.deepEqual([listed.length, new Set(listed).size], [held.size, held.size]);
        assert.ok(listed.every((record) => held.get(record.id) === record));
      }
    }),
    { numRuns: 25 },
  ));

test('a search finds the same records whatever was typed before it', () => {
  const index = ['12 anna rossi', '120 rosa conti', '7 marco de rossi'].map((text) => ({ record: text, text }));
  const bibsOf = (query) => searchRecords(index, { classes: [], query }).map(({ record }) => parseFloat(record));
  const typed = ['Ros', 'rossi ', 'rossi 1', 'rossi', 'ro', 'de ros', 'x', ''];

  assert.deepEqual(typed.map(bibsOf), [[12, 120, 7], [12, 7], [12], [12, 7], [12, 120, 7], [7], [], [12, 120, 7]]);
});
