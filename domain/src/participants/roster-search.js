import { fold } from '../search-text.js';

const escaped = (character) => character.replace(/[\\^$.*+?()[\]{}|]/, '\\$&');

/** The participants whose bib is `typed`, give or take case, spacing and leading zeros. */
function bibMatches(roster, typed) {
  const characters = [...typed.replace(/[\s-]+/g, '').replace(/^0+(?=.)/, '')];
  // The query bends to the bibs, so that a large roster needs no index before its first digit.
  const pattern = new RegExp(`^[\\s0-]*${characters.map(escaped).join('[\\s-]*')}$`, 'i');

  return characters.length > 0 ? roster.filter(({ bib }) => pattern.test(bib)) : [];
}

/** The one participant that a typed bib can mean. `7` means `007`, unless the roster also has a `7` or an `07`. */
export function findByBib(roster, typed) {
  const matches = bibMatches(roster, typed);

  return matches.length === 1 ? matches[0] : matches.find(({ bib }) => bib === typed.trim());
}

const foldedRosters = new WeakMap();

function foldedRows(roster) {
  if (!foldedRosters.has(roster)) foldedRosters.set(roster, []);

  return foldedRosters.get(roster);
}

// By participant too, since each page of a download makes a new roster out of the same rows.
const foldedParticipants = new WeakMap();

function foldRow(participant) {
  if (!foldedParticipants.has(participant)) {
    const { bib, name } = participant;
    const digits = bib.replace(/^\D*0*/, '');
    // Lets "amico" and "d amico" find D'Amico, which folds to one word.
    const afterElision = name.match(/['’](\S+)/)?.[1] ?? '';

    foldedParticipants.set(participant, ` ${fold([bib, digits, name, afterElision].join(' '))} `);
  }

  return foldedParticipants.get(participant);
}

/**
 * Folds `count` more rows ahead of the first search, and gives whether any are left. A large roster takes too long to
 * fold within one keystroke, so a screen calls this between frames.
 */
export function prepareRoster(roster, count) {
  const rows = foldedRows(roster);

  rows.push(...roster.slice(rows.length, rows.length + count).map(foldRow));

  return rows.length < roster.length;
}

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

  const rows = foldedRows(roster);
  const starts = folded.split(' ').map((word) => ` ${word}`);
  // One character is no word yet, and the first rows that start with it will do.
  const wholes = folded.length > 1 ? starts.map((start) => `${start} `) : [];
  const best = [];
  const rest = [];

  for (let index = 0; index < roster.length && best.length < limit; index += 1) {
    const row = (rows[index] ??= foldRow(roster[index]));

    if (holdsAll(row, starts)) (holdsAll(row, wholes) ? best : rest).push(roster[index]);
  }

  return [...new Set([...bibMatches(roster, query), ...best, ...rest.slice(0, limit)])].slice(0, limit);
}
