import fc from 'fast-check';
import assert from 'node:assert/strict';
import { it } from 'node:test';

import { validate } from '../fields.js';
import { LIMITS } from '../limits.js';
import { toColumns } from './columns.js';
import { syncRequestSchema } from './request.js';

const overTheWire = (value) => JSON.parse(JSON.stringify(value));
const read = (request) => validate(syncRequestSchema, overTheWire(request));
const faultOf = (columns) => read({ columns }).issues?.map(({ path, code }) => `${path}:${code}`)[0];

const objects = (count, ...fields) => ({ lengths: [count], elements: { fields } });

it('gives back any items exactly, keeping a null apart from a missing field', () => {
  const { item } = fc.letrec((tie) => ({
    item: fc.dictionary(fc.constantFrom('id', 'at', 'fields', 'lengths', 'length', 'constructor'), tie('value')),
    value: fc.oneof(
      { maxDepth: 2 },
      fc.constantFrom(null, undefined, 0, 38.5, '', 'Caduta 🩹', false),
      fc.array(tie('item'), { maxLength: 3 }),
      tie('item'),
    ),
  }));

  fc.assert(
    fc.property(fc.array(item), (items) =>
      assert.deepEqual(read({ columns: toColumns(items) }).value.items, overTheWire(items)),
    ),
  );
});

it('gives back every time as it was written', () => {
  const instant = fc.date({ noInvalidDate: true }).map((date) => date.toISOString());
  const nearly = fc.constantFrom('2027-09-11T10:00:00Z', '2027-02-30T10:00:00.000Z', '377');

  fc.assert(
    fc.property(fc.oneof(fc.array(instant), fc.array(fc.oneof(instant, nearly))), (times) =>
      assert.deepEqual(read({ columns: toColumns(times) }).value.items, times),
    ),
    { numRuns: 1000 },
  );
});

it('keeps the form that phones in the field send', () => {
  const readings = [{ at: '2027-09-11T10:00:00.000Z' }, { at: '2027-09-11T10:05:00.000Z' }];
  const items = [{ op: 'save', vitals: readings }, { vitals: [] }];
  const vitals = { lengths: [2, 0], elements: { fields: [['at', '11', { steps: [1_820_656_800_000, 300_000] }]] } };

  assert.deepEqual(toColumns(items), objects(2, ['op', '10', ['save']], ['vitals', '11', vitals]));
});

it('refuses columns whose parts do not add up', () => {
  const damaged = [
    ...['text', {}, [], [1], { lengths: [-1] }, { lengths: [1, 1], elements: [1, 2] }, { lengths: [1] }],
    ...[objects(2, ['id', '11', [1]]), objects(2, ['id', '1', [1]]), objects(1, null), objects(1, [1, '1', [1]])],
    ...[[], ['1'], [1e16]].map((steps) => objects(1, ['at', '1', { steps }])),
    objects(1, ['__proto__', '1', [{ id: 1 }]]),
  ];

  for (const columns of damaged) assert.equal(faultOf(columns), 'columns:malformed', JSON.stringify(columns));
});

it('refuses columns beside items, which would leave some without a verdict', () => {
  assert.deepEqual(read({ items: [{}], columns: toColumns([{}]) }).issues, [{ path: 'columns', code: 'malformed' }]);
});

it("holds columns to a plain request's limits, however few bytes they take", () => {
  const nested = (depth) => (depth === 0 ? [1] : { lengths: [1], elements: nested(depth - 1) });

  assert.equal(faultOf(objects(LIMITS.requestItems)), undefined);
  assert.equal(faultOf(objects(LIMITS.requestItems + 1)), 'columns:too_many');
  assert.equal(faultOf(objects(1e12)), 'columns:too_long');
  assert.equal(faultOf(objects(500, ['x'.repeat(20_000), '1'.repeat(500), Array(500).fill(0)])), 'columns:too_long');
  assert.equal(faultOf(nested(100)), 'columns:too_deep');
});
