import { indexBy, remembered } from '../pages.js';
import { fold } from '../search-text.js';
import { plainBib } from './plain-bib.js';

// A `roster` here is a list of pages of participants.

// No stored text has it.
const BETWEEN_ROWS = '\0';

const byBib = indexBy(({ bib }) => plainBib(bib));
const byTag = indexBy(({ nfcUid }) => nfcUid);

const bibMatches = (roster, typed) => (plainBib(typed) ? byBib.find(roster, plainBib(typed)) : []);

/** The one participant that a typed bib can mean. `7` means `007`, unless the roster also has a `7` or an `07`. */
export function findByBib(roster, typed) {
  const matches = bibMatches(roster, typed);

  return matches.length === 1 ? matches[0] : matches.find(({ bib }) => bib === typed.trim());
}

export const findByTag = (roster, uid) => byTag.find(roster, uid)[0];

function wordsOf({ bib, name }) {
  const digits = bib.replace(/^\D*0*/, '');
  // Lets "amico" and "d amico" find D'Amico, which folds to one word.
  const afterElision = name.match(/['’](\S+)/)?.[1] ?? '';

  return ` ${bib} ${digits} ${name} ${afterElision} `;
}

// As one text, since folding costs far more by the call than by the letter. The empty ends keep it from being trimmed.
const foldedText = remembered((page) => fold(['', ...page.map(wordsOf), ''].join(BETWEEN_ROWS)));
const foldedRows = remembered((page) => foldedText(page).split(BETWEEN_ROWS).slice(1, -1));

/** Each readies a page for one of the look-ups here. A large roster is too much to ready within a keystroke. */
export const PREPARE_ROSTER = { bibs: byBib.prepare, tags: byTag.prepare, names: foldedRows };

function holdsAll(row, texts) {
  for (let index = 0; index < texts.length; index += 1) if (!row.includes(texts[index])) return false;

  return true;
}

/**
 * Up to `limit` participants with a bib or a name that starts with each word of `query`, in any order. The bib itself
 * comes first, then whole words, then beginnings.
 */
export function searchRoster(roster, query, limit) {
  const folded = fold(query);

  if (!folded) return [];

  const starts = folded.split(' ').map((word) => ` ${word}`);
  // One character is no word yet, and the first rows that start with it will do.
  const wholes = folded.length > 1 ? starts.map((start) => `${start} `) : [];
  const best = [];
  const rest = [];

  for (const page of roster) {
    if (best.length >= limit) break;
    // Once there are enough beginnings, only a page that has the whole words can still change the result.
    if (!holdsAll(foldedText(page), rest.length >= limit ? wholes : starts)) continue;

    foldedRows(page).forEach((row, index) => {
      if (holdsAll(row, starts)) (holdsAll(row, wholes) ? best : rest).push(page[index]);
    });
  }

  return [...new Set([...bibMatches(roster, query), ...best, ...rest.slice(0, limit)])].slice(0, limit);
}
