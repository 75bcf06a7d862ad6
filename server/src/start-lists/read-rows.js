import { LIMITS } from '@staffetta/domain/limits';
import { HISTORY_FIELDS } from '@staffetta/domain/participants/start-list-columns';
import { tagUid } from '@staffetta/domain/participants/tag-uid';

import { birthYearReader } from './birth-years.js';
import { kindOf } from './headings.js';
import { plainNumber } from './numbers.js';
import { sexReader } from './sexes.js';

const NO_VALUE = /^(?:[-–—?/.]+|#?n\/[ad]|n\.[ad]\.?|null|tb[ad])$/i;
const TOTAL = /^(?:total[ei]?|totaux|summe|gesamt)\b/i;

/** A cell without the marks that keep a spreadsheet from eating its zeros: `="007"`, `'007`. */
const valueAt = (cells, at) => (NO_VALUE.test(cells[at] ?? '-') ? '' : cells[at].replace(/^="(.*)"$|^'(?=\d)/, '$1'));

const entriesOf = (text) =>
  text ? [...new Set(text.split(/[;|\r\n]/).map((entry) => entry.trim()))].filter(Boolean) : [];

/** A line of totals, or one with a single cell, which names a group unless that cell is somebody's bib or name. */
function isTitle(cells, columns) {
  const at = cells.findIndex(Boolean);

  if (TOTAL.test(cells[at]) && columns.name.every((other) => other === at || !cells[other])) return true;
  if (at !== cells.findLastIndex(Boolean)) return false;

  return columns.bib.includes(at) ? !/^[a-z]{0,2}-?\d+$/i.test(cells[at]) : !columns.name.includes(at);
}

const isTooLong = (list) => list.length > LIMITS.recordEntries || list.some(({ length }) => length > LIMITS.shortText);

function faultOf({ bib, name, history }) {
  if (!bib) return 'bib_missing';
  if (bib.length > LIMITS.bib) return 'bib_too_long';
  if (!name) return 'name_missing';
  if (name.length > LIMITS.name) return 'name_too_long';
  if (history && Object.values(history).some(isTooLong)) return 'history_too_long';
}

/** A row that outgrows both the header and most other rows has a stray separator, which shifted its cells. */
function widthOf({ headings, rows }) {
  const longer = rows.filter(({ cells }) => cells.length > headings.length);

  return longer.length > Math.max(1, rows.length / 2) ? Infinity : headings.length;
}

/**
 * Reads the rows under one header. Each gives `{ row, code }` when it cannot be used, and otherwise a participant with
 * their `row` and, in `unread`, the fields that held something unreadable. A `history` has only the lists with a column.
 */
export function readRows(group, eventYear) {
  const { headings, columns } = group;
  const rows = group.rows.filter(({ cells }) => !isTitle(cells, columns));
  const width = widthOf(group);
  const cellsAt = (at) => rows.map(({ cells }) => valueAt(cells, at));
  const lists = HISTORY_FIELDS.filter((field) => columns[field].length > 0);

  const details = Object.entries({
    birthYear: (at) => birthYearReader({ kind: kindOf(headings[at] ?? ''), cells: cellsAt(at), eventYear }),
    sex: (at) => sexReader(cellsAt(at)),
    nfcUid: () => (cell) => (/^\d[.,]\d+e\+?\d+$/i.test(cell) ? undefined : tagUid.safeParse(cell).data),
  }).map(([field, readerAt]) => ({ field, readers: columns[field].map(readerAt) }));

  return rows.map(({ row, cells }) => {
    const valuesOf = (field) => columns[field].map((at) => valueAt(cells, at));
    const listOf = (field) => [field, entriesOf(valuesOf(field).join('|'))];
    const read = {
      row,
      bib: plainNumber(valuesOf('bib').join('')),
      name: valuesOf('name').join(' ').replace(/\s+/g, ' ').trim().normalize(),
    };

    if (lists.length > 0) read.history = Object.fromEntries(lists.map(listOf));

    const code = cells.slice(width).some(Boolean) ? 'cells_shifted' : faultOf(read);

    if (code) return { row, code };

    for (const { field, readers } of details) {
      const values = valuesOf(field);
      const value = values.reduce((found, cell, index) => found || (cell && readers[index](cell)), '');

      if (value) read[field] = value;
      else if (values.some(Boolean)) (read.unread ??= []).push(field);
    }

    return read;
  });
}
