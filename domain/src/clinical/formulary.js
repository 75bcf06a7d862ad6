import { remembered } from '../pages.js';
import { fold } from '../search-text.js';
import { FORMULARY } from './formulary-drugs.js';

export { FORMULARY };

const MATCH = { exact: 0, start: 1, words: 2, inside: 3, none: 4 };
const SHORTEST_INSIDE = 4;

export const formularyDrug = (id) => FORMULARY.find((drug) => drug.id === id);

/** A drug picked from the formulary reads in the reader's language. A name that someone typed stays as typed. */
export function drugNameIn(locale, { formularyId, drugName }) {
  const names = formularyDrug(formularyId)?.names ?? {};

  return Object.values(names).includes(drugName) ? names[locale] : drugName;
}

function matchOf(text, query) {
  const words = text.split(' ');

  if (text === query) return MATCH.exact;
  if (text.startsWith(query)) return MATCH.start;
  if (query.split(' ').every((typed) => words.some((word) => word.startsWith(typed)))) return MATCH.words;

  return query.length >= SHORTEST_INSIDE && text.includes(query) ? MATCH.inside : MATCH.none;
}

const foldedNamesOf = remembered(
  ({ aliases, names }) => new Map([...aliases, ...Object.values(names)].map((text) => [text, fold(text)])),
);

function bestMatch(drug, name, query) {
  const code = query.replaceAll(' ', '').toUpperCase();

  if (code.length > 1 && drug.atcCode.startsWith(code)) return { match: MATCH.start, alias: null };

  return [name, ...drug.aliases, ...Object.values(drug.names)]
    .map((text) => ({ match: matchOf(foldedNamesOf(drug).get(text), query), alias: text === name ? null : text }))
    .reduce((best, next) => (next.match < best.match ? next : best));
}

/**
 * Gives `[{ drug, name, alias }]`, best first; an empty query gives every drug. `name` is in `locale`, and `alias` is
 * the brand or other name that matched, or null when the name itself or the ATC code did.
 */
export function searchFormulary(query, locale) {
  const folded = fold(query);

  return FORMULARY.map((drug) => ({ drug, name: drug.names[locale], ...bestMatch(drug, drug.names[locale], folded) }))
    .filter(({ match }) => match !== MATCH.none)
    .sort((one, other) => one.match - other.match || Boolean(one.alias) - Boolean(other.alias))
    .map(({ match, ...result }) => result);
}
