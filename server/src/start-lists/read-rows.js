import { LIMITS } from '@staffetta/domain/limits';
import { tagUid } from '@staffetta/domain/participants/tag-uid';

import { birthYearReader } from './birth-years.js';
import { failedCellFinder, isFormulaError } from './formulas.js';
import { kindOf } from './headings.js';
import { declaresAnything, historyOf } from './histories.js';
import { plainNumber } from './numbers.js';
import { sexReader } from './sexes.js';

const NO_VALUE = /^(?:[-–—?/.]+|n\/[ad]|n\.[ad]\.?|null|tb[ad])$/i;
const TOTAL = /^(?:total[ei]?|totaux|summe|gesamt)\b/i;

/** A cell without the marks that keep a spreadsheet from eating its zeros: `="007"`, `'007`. */
function valueAt(cells, at) {
  const cell = cells[at];

  return !cell || NO_VALUE.test(cell) || isFormulaError(cell) ? '' : cell.replace(/^(?:="(.*)"$|'(?=\d))/, '$1');
}

const nameIn = (cells, columns) =>
  columns.name
    .map((at) => valueAt(cells, at))
    .join(' ')
    .replace(/\s+/g, ' ')
    .trim()
    .normalize();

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

const readTag = (cell) => (/^\d[.,]\d+e\+?\d+$/i.test(cell) ? undefined : tagUid.safeParse(cell).data);

const cellsAt = (rows, at) => rows.map(({ cells }) => valueAt(cells, at));

function readGroup(group, { eventYear, readSex }) {
  const { headings, columns } = group;
  const rows = group.rows.filter(({ cells }) => !isTitle(cells, columns));
  const width = widthOf(group);
  const failedCellsIn = failedCellFinder(columns);

  const details = Object.entries({
    birthYear: (at) => birthYearReader({ kind: kindOf(headings[at] ?? ''), cells: cellsAt(rows, at), eventYear }),
    sex: () => readSex,
    nfcUid: () => readTag,
  }).map(([field, readerAt]) => ({ field, sources: columns[field].map((at) => ({ at, reader: readerAt(at) })) }));

  return rows.map(({ row, cells }) => {
    const read = { row, bib: plainNumber(valueAt(cells, columns.bib[0])), name: nameIn(cells, columns) };
    const history = historyOf(cells, columns);

    if (history) read.history = history;

    // Even an empty cell too many may have moved an allergy into the next list.
    const isShifted = cells.length > width && (cells.slice(width).some(Boolean) || declaresAnything(history));
    const code = isShifted ? 'cells_shifted' : faultOf(read);
    const failedCells = failedCellsIn(cells);

    if (code) return { row, code, ...(failedCells.length > 0 && { failedCells }) };

    for (const { field, sources } of details) {
      let given, value;

      for (const { at, reader } of sources) {
        const cell = valueAt(cells, at);

        given ||= cell;
        value ||= cell && reader(cell);
      }

      if (value) read[field] = value;
      else if (given) (read.unread ??= []).push(field);
    }

    if (failedCells.length === 0) return read;

    return {
      ...read,
      failedCells,
      unread: [...new Set([...(read.unread ?? []), ...failedCells.map(({ field }) => field)])],
    };
  });
}

/**
 * Reads the rows under each header. Each gives `{ row, code }` when it cannot be used, and otherwise a participant with
 * their `row` and, in `unread`, the fields that held something unreadable. Either names its formulas' errors in
 * `failedCells`. A `history` has only the lists that are known.
 */
export function readRows(groups, eventYear) {
  // Men and women often come in separate groups, and a letter for one is understood by that for the other.
  const readSex = sexReader({
    headings: groups.flatMap(({ columns, headings }) => columns.sex.map((at) => headings[at] ?? '')),
    cells: groups.flatMap(({ columns, rows }) => columns.sex.flatMap((at) => cellsAt(rows, at))),
  });

  return groups.flatMap((group) => readGroup(group, { eventYear, readSex }));
}
