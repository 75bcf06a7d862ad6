import { createSelector, lruMemoize, weakMapMemoize } from '@reduxjs/toolkit';
import { remembered } from '@staffetta/domain/pages';
import { fold } from '@staffetta/domain/search-text';

import { selectPages, tableOf } from '#src/store/view.js';

export const STATUS_FILTERS = ['all', 'draft', 'closed', 'amended'];

const QUERIES_KEPT = 20;

// Folding is the costly part of a search, so it is done once for each record and outlives the screen.
const searchables = new WeakMap();

function searchable(record, participant) {
  const known = searchables.get(record);

  if (known && known.participant === participant) return known;

  const bib = fold(participant?.bib ?? record.bib ?? '');
  const entry = {
    record,
    participant,
    startedAt: Date.parse(record.startedAt),
    status: record.status,
    severity: record.schwellnus,
    bib,
    text: [bib, fold(participant?.name ?? record.patientDescription ?? '')].join(' '),
  };

  searchables.set(record, entry);

  return entry;
}

const latestFirst = (a, b) => b.startedAt - a.startedAt;

export const indexOfPage = weakMapMemoize((page, roster) =>
  page.map((record) => searchable(record, roster.get(record.participantId))).sort(latestFirst),
);

const merged = weakMapMemoize((some, others) => {
  const all = [];
  let taken = 0;

  for (const entry of some) {
    while (taken < others.length && latestFirst(others[taken], entry) < 0) all.push(others[taken++]);
    all.push(entry);
  }

  return all.concat(others.slice(taken));
});

/** A merge sort that remembers its halves. It splits at a power of two, so a new page leaves the earlier ones valid. */
function mergeAll(lists) {
  if (lists.length <= 1) return lists[0] ?? [];

  const half = 2 ** Math.floor(Math.log2(lists.length - 1));

  return merged(mergeAll(lists.slice(0, half)), mergeAll(lists.slice(half)));
}

/** The records on this phone, latest first, ready for `searchRecords`. */
export const selectRecordIndex = createSelector(
  [(state) => selectPages(state, 'intervention'), tableOf('participant')],
  (pages, roster) => mergeAll(pages.map((page) => indexOfPage(page, roster))),
);

// A letter narrows what the letters before it found, and erasing it goes back to that.
const matcherOf = weakMapMemoize((index) => {
  const matching = lruMemoize((wanted) => (wanted ? narrowed(wanted) : index), { maxSize: QUERIES_KEPT });

  function narrowed(wanted) {
    const term = wanted.split(' ').at(-1);

    return matching(wanted.slice(0, -1).trimEnd()).filter(({ text }) => text.includes(term));
  }

  return matching;
});

/** The entries of `index` that match, those of an exact bib first. Each has its `record`. */
export function searchRecords(index, { query, classes }) {
  const wanted = fold(query);
  const matching = matcherOf(index)(wanted);
  const found = classes.length > 0 ? matching.filter(({ severity }) => classes.includes(severity)) : matching;
  const exact = wanted ? found.filter(({ bib }) => bib === wanted) : [];

  return exact.length > 0 ? exact.concat(found.filter(({ bib }) => bib !== wanted)) : found;
}

export const withStatus = (found, filter) =>
  filter === 'all' ? found : found.filter(({ status }) => status === filter);

/** How many of what was found each status filter would show. */
export const countsOf = remembered((found) => {
  const counts = { all: found.length, draft: 0, closed: 0, amended: 0 };

  for (const { status } of found) counts[status] += 1;

  return counts;
});
