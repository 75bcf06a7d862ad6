/** As a spreadsheet counts: A to Z, then AA. */
const lettersOf = (position) =>
  (position >= 26 ? lettersOf(Math.floor(position / 26) - 1) : '') + String.fromCharCode(65 + (position % 26));

export const cellName = (position, row) => lettersOf(position) + row;

export const columnPlace = (t, position) => t('files.columns.column', { letters: lettersOf(position) });

export const columnNames = (t, headings, positions) =>
  positions.map((position) => headings[position] || columnPlace(t, position)).join(' + ');
