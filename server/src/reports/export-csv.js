import { exportTable } from '@staffetta/domain/reports/export-table';
import Papa from 'papaparse';

// Where the comma is the decimal mark, spreadsheets split on semicolons.
const DELIMITERS = { en: ',', it: ';' };

// Papa's own pattern misses a formula that has a line break in it.
const FORMULA = /^[=+\-@\t\r]/;

export function exportCsv(race, words) {
  const text = Papa.unparse(exportTable(race, words), {
    delimiter: DELIMITERS[words.format.locale],
    escapeFormulae: FORMULA,
    quotes: (cell) => /[,;\t]/.test(cell),
  });

  return Buffer.from(`${Papa.BYTE_ORDER_MARK}${text}\r\n`);
}
