import { createSelector } from '@reduxjs/toolkit';
import { fold } from '@staffetta/domain/search-text';

import { selectRows, selectTable } from '#src/store/view.js';

export const STATUS_FILTERS = ['all', 'draft', 'closed', 'amended'];

// Folding is the costly part of a search, so it is done once for each record and outlives the screen.
const searchables = new WeakMap();

function searchable(record, participant) {
  const known = searchables.get(record);

  if (known && known.participant === participant) return known;

  const entry = {
    record,
    participant,
    startedAt: Date.parse(record.startedAt),
    bib: fold(participant?.bib ?? record.bib ?? ''),
    name: fold(participant?.name ?? record.patientDescription ?? ''),
  };

  searchables.set(record, entry);

  return entry;
}

/** The records on this phone, latest first, ready for `searchRecords`. */
export const selectRecordIndex = createSelector(
  [(state) => selectRows(state, 'intervention'), (state) => selectTable(state, 'participant')],
  (records, roster) =>
    records
      .map((record) => searchable(record, roster.get(record.participantId)))
      .sort((a, b) => b.startedAt - a.startedAt),
);

/** Gives the matching `records`, those of an exact bib first, and the `counts` that each status filter would show. */
export function searchRecords(index, { query, status, classes }) {
  const wanted = fold(query);
  const terms = wanted.split(' ');
  const counts = Object.fromEntries(STATUS_FILTERS.map((filter) => [filter, 0]));
  const exact = [];
  const others = [];

  for (const { record, bib, name } of index) {
    if (classes.length > 0 && !classes.includes(record.schwellnus)) continue;
    if (!terms.every((term) => bib.includes(term) || name.includes(term))) continue;

    counts.all += 1;
    counts[record.status] += 1;
    if (status === 'all' || status === record.status) (wanted && bib === wanted ? exact : others).push(record);
  }

  return { counts, records: exact.concat(others) };
}
