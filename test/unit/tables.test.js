import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { nextPageNumber, pageNames, rowsReceived, rowsReducer } from '#src/store/rows-slice.js';
import { confirmedTable, overlaidTable } from '#src/store/tables.js';

const [eventId, entity] = ['race', 'station'];

const row = (number, fields) => ({ id: `row-${number}`, ...fields });
const rowsFrom = (first, length, fields) => Array.from({ length }, (_, index) => row(first + index, fields));
const put = (data) => ({ entity, id: data.id, data });
const receive = (rows, changes, reset) => rowsReducer(rows, rowsReceived({ eventId, changes, ...reset }));
const tableOf = (rows) => confirmedTable(rows, eventId, entity);
const byId = (list) => list.toSorted((a, b) => a.id.localeCompare(b.id));

const THREE_PAGES = receive({}, rowsFrom(0, 300).map(put));
const keptPages = (table) => table.pages().map((page) => tableOf(THREE_PAGES).pages().includes(page));

test('a pulled change leaves every other page the same array', () => {
  const table = tableOf(receive(THREE_PAGES, [put(row(150, { name: 'Malga' }))]));

  assert.deepEqual(keptPages(table), [true, false, true]);
  assert.equal(table.get('row-150').name, 'Malga');
});

test("the outbox's writes replace, hide and add rows, and leave the other pages the same arrays", () => {
  const written = [row(0, { name: 'Malga' }), row(1, { deleted: true }), row(300)];
  const table = overlaidTable(tableOf(THREE_PAGES), new Map(written.map((each) => [each.id, each])));

  assert.deepEqual(keptPages(table), [false, true, true, false]);
  assert.deepEqual(table.list(), [...rowsFrom(2, 298), written[0], written[2]]);
  assert.equal(table.get('row-1'), undefined);
});

test('through any changes, removals and resets, a table has the latest of each row once', () => {
  const answers = fc.record({
    kind: fc.constantFrom('change', 'removal', 'resetBegins', 'resetEnds'),
    first: fc.nat(250),
    length: fc.nat(150),
    isRead: fc.boolean(),
  });

  fc.assert(
    fc.property(fc.array(answers, { maxLength: 12 }), (pulled) => {
      let rows = {};
      let keepFrom = {};

      pulled.forEach(({ first, isRead, kind, length }, version) => {
        const changes = rowsFrom(first, length, { version }).map(
          kind === 'removal' ? ({ id }) => ({ entity, id }) : put,
        );

        if (kind === 'resetBegins') keepFrom = { [entity]: nextPageNumber(rows, eventId, entity) };
        rows = receive(rows, changes, { keepFrom, last: kind === 'resetEnds' });
        if (kind === 'resetEnds') keepFrom = {};
        if (!isRead) return;

        const latest = Object.values(Object.assign({}, ...pageNames(rows, eventId, entity).map((name) => rows[name])));

        assert.deepEqual(byId(tableOf(rows).list()), byId(latest));
        for (const expected of latest) assert.equal(tableOf(rows).get(expected.id), expected);
      });
    }),
  );
});
