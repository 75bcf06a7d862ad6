import { IMPORT_FIELDS } from '@staffetta/domain/participants/start-list-columns';

const ERROR_TYPE = /(<(?:\w+:)?c\s[^<>]*?\bt=["'])e(?=["'])/g;
const WITHOUT_RESULT =
  /<(\w+:|)c(\s[^<>]*)>\s*<\1f\b[^<>]*(?:\/>|>[^<]*<\/\1f>)\s*(<\1v\s*\/>|<\1v><\/\1v>)?\s*<\/\1c>/g;

/** What a formula leaves when it fails, in any language: `#N/D`, `#RIF!`, `#NAME?`, LibreOffice's `Err:502`. */
export const isFormulaError = (cell) => /^(?:#(?:N\/?[ADV]|GETTING_DATA|\S+[!?])|Err ?:\d{3})$/i.test(cell);

function asUnavailable(cell, prefix, attributes, emptyValue) {
  const gaveEmptyText = emptyValue && /\st=["']str["']/.test(attributes);
  const untyped = attributes.replace(/\st=["']\w+["']/, '');

  return gaveEmptyText ? cell : `<${prefix}c${untyped} t="str"><${prefix}v>#N/A</${prefix}v></${prefix}c>`;
}

/**
 * read-excel-file gives an empty cell for a formula that failed or was never worked out, and an empty history means
 * "nothing declared". This rewrites a part of a workbook so that those cells hold their error as text, as in a CSV.
 */
export function withErrorsAsText(part) {
  const bytes = Buffer.from(part.buffer, part.byteOffset, part.length);

  if (!['f>', '"e"', "'e'"].some((sign) => bytes.includes(sign))) return part;

  return Buffer.from(bytes.toString().replace(WITHOUT_RESULT, asUnavailable).replace(ERROR_TYPE, '$1str'));
}

/** Gives a function from a row's cells to those that are imported and hold an error, as `{ field, column, text }`. */
export function failedCellFinder(columns) {
  const read = IMPORT_FIELDS.flatMap((field) => columns[field].map((column) => ({ field, column })));

  return (cells) =>
    read.filter(({ column }) => isFormulaError(cells[column])).map((cell) => ({ ...cell, text: cells[cell.column] }));
}
