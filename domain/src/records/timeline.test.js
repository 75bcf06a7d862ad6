import assert from 'node:assert/strict';
import { test } from 'node:test';

import { timelineOf } from './timeline.js';

const at = (time) => `2027-10-31T${time}:00.000Z`;
const keysOf = (record) => timelineOf(record).map(({ key }) => key);

test('timed entries of every list are interleaved, and untimed ones left out', () => {
  const record = {
    vitals: [
      { id: 1, at: at('11:00') },
      { id: 2, at: at('10:00') },
    ],
    injuries: [{ id: 1, kind: 'sprain' }],
    treatments: [{ id: 1, at: at('10:00') }],
    medications: [{ id: 1, at: at('10:30') }],
  };

  assert.deepEqual(keysOf(record), ['vitals.2', 'treatments.1', 'medications.1', 'vitals.1']);
});

test('02:40 summer time comes before 02:10 winter time', () => {
  assert.deepEqual(
    keysOf({
      vitals: [
        { id: 1, at: at('01:10') },
        { id: 2, at: at('00:40') },
      ],
    }),
    ['vitals.2', 'vitals.1'],
  );
});
