import { plainBib } from '@staffetta/domain/participants/plain-bib';
import { fold } from '@staffetta/domain/search-text';

import { declaresAnything } from './histories.js';

const wordsOf = (name) => fold(name).replaceAll('.', '').split(' ').sort().join(' ');

/** `ROSSI Niccolo` is `Niccolò Rossi`. */
const isSameName = (one, other) => one === other || wordsOf(one) === wordsOf(other);

/** A spreadsheet turns `007` into `7`. Entered twice, that runner would be found without their history. */
function findRetyped(matches, roster) {
  const claimed = new Set(matches.map(({ read }) => read.bib?.toUpperCase()));
  const keyOf = ({ bib, name }) => `${plainBib(bib)} ${wordsOf(name)}`;
  const absent = new Map(
    roster.filter(({ bib }) => !claimed.has(bib.toUpperCase())).map((stored) => [keyOf(stored), stored]),
  );

  for (const match of matches) {
    if (absent.size === 0) return;
    if (match.stored || match.skip) continue;

    const key = keyOf(match.read);

    match.stored = absent.get(key);
    absent.delete(key);
  }
}

/** Takes the first row of each bib and tag, and finds who has that bib already. */
function matchRows(rows, roster) {
  const byBib = new Map();
  const rowOfBib = new Map();
  const rowOfTag = new Map();

  for (const stored of roster) byBib.set(stored.bib.toUpperCase(), stored);
  for (const stored of roster) byBib.set(stored.bib, stored);

  return rows.map((read) => {
    if (read.code) return { read, skip: { code: read.code } };

    const { row, bib, name, nfcUid } = read;
    const key = bib.toUpperCase();
    const stored = byBib.get(bib) ?? byBib.get(key);

    if (rowOfBib.has(key)) return { read, skip: { code: 'bib_repeated', firstRow: rowOfBib.get(key) } };
    if (rowOfTag.has(nfcUid)) return { read, skip: { code: 'tag_repeated', firstRow: rowOfTag.get(nfcUid) } };

    rowOfBib.set(key, row);
    if (nfcUid) rowOfTag.set(nfcUid, row);

    if (stored?.has && !isSameName(stored.name, name))
      return { read, skip: { code: 'bib_of_another', has: stored.has } };

    return { read, stored };
  });
}

/** A tag leaves its holder only when the file gives them another, so one skipped row can hold back the next. */
function skipTakenTags(matches, roster) {
  const taken = matches.filter(({ read, skip }) => read.nfcUid && !skip);
  const claimOf = new Map(taken.map((match) => [match.read.nfcUid, match]));
  const retagged = new Set(taken.map(({ stored }) => stored));
  const keepers = roster.filter((stored) => stored.nfcUid && !retagged.has(stored));

  for (const keeper of keepers) {
    const claim = claimOf.get(keeper.nfcUid);

    if (claim && !claim.skip) {
      claim.skip = { code: 'tag_taken', holder: keeper.bib };
      if (claim.stored?.nfcUid) keepers.push(claim.stored);
    }
  }
}

const placeOf = ({ row, failedCells }) => ({ row, ...(failedCells && { failedCells }) });

/** Decides each row against the `roster`. Gives the `accepted` ones as `{ read, stored }`, and the `summary` to answer. */
export function planImport(rows, roster) {
  const matches = matchRows(rows, roster);

  findRetyped(matches, roster);
  skipTakenTags(matches, roster);

  const accepted = matches.filter(({ skip }) => !skip);
  const updated = accepted.filter(({ stored }) => stored).length;
  const { history, unread, failedCells, ...first } = accepted[0]?.read ?? {};

  return {
    accepted,
    summary: {
      created: accepted.length - updated,
      updated,
      skipped: matches
        .filter(({ skip }) => skip)
        .map(({ read, skip }) => ({ ...placeOf(read), ...(read.bib && { bib: read.bib }), ...skip })),
      unread: accepted.filter(({ read }) => read.unread).map(({ read }) => ({ ...placeOf(read), fields: read.unread })),
      histories: accepted.filter(({ read }) => declaresAnything(read.history)).length,
      first: accepted.length > 0 ? first : null,
    },
  };
}
