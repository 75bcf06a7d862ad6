import { LIMITS } from '@staffetta/domain/limits';
import { HISTORY_FIELDS, IMPORT_FIELDS } from '@staffetta/domain/participants/start-list-columns';

import { ApiError, invalidField } from '#server/http/api-error.js';

import { columnsIfHeader, findHeader, likeliestOf, matchColumns, missingFrom } from './columns.js';
import { readRows } from './read-rows.js';
import { readSheets } from './sheets.js';
import { spellingsOf } from './spellings.js';

/** As a name or a bib, a history would reach every phone without anyone breaking the glass. */
function exposesHistory({ headings, columns }) {
  const open = IMPORT_FIELDS.filter((field) => !HISTORY_FIELDS.includes(field)).flatMap((field) => columns[field]);
  const matched = matchColumns(headings);

  return HISTORY_FIELDS.some((field) => matched[field].some((at) => open.includes(at)));
}

/** Splits the rows wherever the header comes again. */
function groupsOf(rows, layout) {
  const groups = [{ ...layout, rows: [] }];

  for (const row of rows) {
    const bib = row.cells[groups.at(-1).columns.bib[0]];
    const columns = bib && !/\d/.test(bib) && columnsIfHeader(row.cells, layout);

    if (columns) groups.push({ headings: row.cells, columns, rows: [] });
    else groups.at(-1).rows.push(row);
  }

  return groups;
}

/** Gives the file's `layout` and its `rows`, as `readRows` does. `sheet`, `columns` and `encoding` can be chosen. */
export async function readStartList({ bytes, eventYear, ...chosen }) {
  const sheets = await readSheets(bytes, chosen.encoding);
  const sheet = chosen.sheet ?? likeliestOf(sheets.map(({ rows }) => rows));

  if (!sheets[sheet]) throw invalidField('sheet', 'out_of_range');

  const { index, width } = findHeader(sheets[sheet].rows);
  const headings = sheets[sheet].rows[index]?.cells ?? Array(width).fill('');
  const body = sheets[sheet].rows.slice(index + 1);
  const columns = { ...matchColumns(headings), ...chosen.columns };
  const layout = {
    sheets: sheets.map(({ name }) => name),
    sheet,
    headings: Array.from({ length: width }, (_, at) => (headings[at] ?? '').replace(/\s+/g, ' ').slice(0, 80)),
    columns,
  };

  if (width < 2 && sheets.length === 1) throw new ApiError(422, 'not_a_start_list');
  if (body.length > LIMITS.fileRows) throw new ApiError(413, 'too_many_rows');
  if (missingFrom(columns).length > 0)
    throw new ApiError(422, 'columns_missing', { missing: missingFrom(columns), layout });
  if (exposesHistory({ headings, columns })) throw new ApiError(422, 'history_column', { layout });

  const rows = readRows(groupsOf(body, { headings, columns }), eventYear);

  if (rows.length === 0) throw new ApiError(422, 'no_participants', { layout });

  const { encoding } = sheets[sheet];
  const names = rows.map(({ name }) => name);

  return { layout: { ...layout, encoding, spellings: spellingsOf(bytes, encoding, names) }, rows };
}
