import { LIMITS } from '@staffetta/domain/limits';
import { MOST_COLUMNS } from '@staffetta/domain/participants/start-list-columns';
import { zipSync } from 'fflate';
import Papa from 'papaparse';
import readWorkbook from 'read-excel-file/universal';

import { ApiError } from '#server/http/api-error.js';
import { encodingOf, textOf } from '#server/uploads/text.js';
import { isZip, unzip } from '#server/uploads/zip.js';

import { HEADER_WITHIN_ROWS, likeliestOf } from './columns.js';
import { withErrorsAsText } from './formulas.js';

// A sheet is `{ name, rows }`, with its `encoding` if it was text.
// A row is `{ row, cells }`: its number in a spreadsheet, and its texts. None is blank.

const SEPARATORS = ['\t', ';', ',', '|'];
const OLD_OFFICE = Buffer.from('d0cf11e0', 'hex');
const NOT_A_TABLE = /^\s*(?:%PDF|<[?!a-z]|\{|\[\s*\{)/i;
const INVISIBLE = /(?![\t\r\n])[\p{Cc}\p{Cs}\u00ad\u200b\u200e\u200f\ufeff]/gu;

const cellText = (value) =>
  value instanceof Date
    ? (value.toJSON()?.slice(0, 10) ?? '')
    : String(value ?? '')
        .replace(INVISIBLE, '')
        .trim();

function addRow(rows, row, values) {
  const cells = values.slice(0, MOST_COLUMNS).map(cellText);

  if (cells.some(Boolean)) rows.push({ row, cells });
  if (rows.length > LIMITS.fileRows + HEADER_WITHIN_ROWS) throw new ApiError(413, 'too_many_rows');

  return rows;
}

const rowsOf = (table) => table.reduce((rows, values, index) => addRow(rows, index + 1, values), []);

/** Stops in mid-line, short of the cells that the rows before it all have. */
function isCutOff(text, rows) {
  const [last, ...before] = rows
    .slice(-4)
    .map(({ cells }) => cells)
    .reverse();
  const isFootnote = last?.length === 1 && /\p{L}{2}/u.test(last[0]);
  const isShort = (cells) => cells.length === before[0].length && cells.length > last.length;

  return !text.endsWith('\n') && !isFootnote && before.length > 0 && before.every(isShort);
}

function readText(bytes, encoding = encodingOf(bytes)) {
  const text = textOf(bytes, encoding)?.replace(/\r\n?/g, '\n');

  if (!text || NOT_A_TABLE.test(text)) throw new ApiError(422, 'not_a_start_list');
  if (!/[^\s;,|"]/.test(text)) throw new ApiError(422, 'file_empty');

  // Title rows mislead a count of separators. The right one is that which makes a header appear.
  const top = text.slice(0, 64 * 1024);
  const tries = SEPARATORS.map((delimiter) => rowsOf(Papa.parse(top, { delimiter, newline: '\n' }).data));
  const rows = [];
  let row = 0;

  Papa.parse(text, {
    delimiter: SEPARATORS[likeliestOf(tries)],
    newline: '\n',
    step({ data, errors: [error] }) {
      row += 1;
      if (error?.code === 'MissingQuotes') throw new ApiError(422, 'file_damaged', { row });
      if (error) throw new ApiError(422, 'broken_quotes', { row });

      addRow(rows, row, data);
    },
  });

  if (isCutOff(text, rows)) throw new ApiError(422, 'file_damaged', { row });

  return [{ name: '', rows, encoding }];
}

function workbookIn(bytes) {
  const parts = unzip(bytes, (name) => /^xl\/.+\.(?:xml|rels)$/.test(name));

  if (!parts['xl/workbook.xml']) throw new ApiError(422, 'not_a_start_list');
  for (const name in parts) parts[name] = withErrorsAsText(parts[name]);

  return zipSync(parts, { level: 0 });
}

async function readExcel(bytes) {
  const sheets = await readWorkbook(workbookIn(bytes), { trim: false }).catch(() => {
    throw new ApiError(422, 'file_damaged');
  });

  return sheets.map(({ sheet, data }) => ({ name: sheet, rows: rowsOf(data) }));
}

/** The sheets that hold anything. The file's content says what it is, whatever its name. */
export async function readSheets(bytes, encoding) {
  if (OLD_OFFICE.equals(bytes.subarray(0, 4))) throw new ApiError(422, 'old_workbook');

  const sheets = (isZip(bytes) ? await readExcel(bytes) : readText(bytes, encoding)).filter(
    ({ rows }) => rows.length > 0,
  );

  if (sheets.length === 0) throw new ApiError(422, 'file_empty');

  return sheets;
}
