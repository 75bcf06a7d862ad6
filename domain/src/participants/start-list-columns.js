import { z } from 'zod';

import { list } from '../fields.js';

export const HISTORY_FIELDS = ['allergies', 'pathologies', 'medications'];
export const REQUIRED_FIELDS = ['bib', 'name'];
export const IMPORT_FIELDS = [...REQUIRED_FIELDS, 'birthYear', 'sex', 'nfcUid', ...HISTORY_FIELDS];

/** What a spreadsheet writes when it is not asked for Unicode. */
export const CODE_PAGES = ['Windows-1252', 'Windows-1250', 'MacRoman', 'cp850'];

export const MOST_COLUMNS = 500;
export const MOST_PER_FIELD = 20;

/** A name joins its columns, a birth year takes the first that can be read, and a history's list gathers them all. */
export const takesSeveral = (field) => !['bib', 'sex', 'nfcUid'].includes(field);

const position = z.int().min(0).lt(MOST_COLUMNS);

/** For each field named, the positions of its columns. An empty list leaves the field out of the import. */
export const columnsSchema = z.object(
  Object.fromEntries(
    IMPORT_FIELDS.map((field) => [field, list(position, takesSeveral(field) ? MOST_PER_FIELD : 1).optional()]),
  ),
);
