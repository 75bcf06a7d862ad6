/** Each is far above anything real. Forms stop a user at the limit; the server refuses what is past it. */
export const LIMITS = {
  requestBytes: 8 * 1024 * 1024,
  requestItems: 500,
  // Characters of JSON. The fullest record fits even when every character of its text needs an escape.
  itemBytes: 5 * 1024 * 1024,
  itemValues: 20_000,
  itemDepth: 8,
  recordEntries: 200,
  starters: 1_000_000,
  bib: 20,
  name: 200,
  shortText: 1000,
  notes: 20000,
  fileBytes: 20 * 1024 * 1024,
  inflatedFileBytes: 200 * 1024 * 1024,
  fileRows: 200_000,
  courseParts: 1000,
};
