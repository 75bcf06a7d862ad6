import { HISTORY_FIELDS, IMPORT_FIELDS, REQUIRED_FIELDS } from '@staffetta/domain/participants/start-list-columns';

import { isFollowUp, keyOf, kindOf } from './headings.js';

export const HEADER_WITHIN_ROWS = 60;

/** `Nome` beside `Cognome` is the given name, `Nom` beside `Prénom` the family name, and alone either is the whole. */
function nameColumns(first) {
  const [given, family, either] = ['givenName', 'familyName', 'name'].map((kind) => first(kind));
  const pair = [...(given.length > 0 ? given : either), ...(family.length > 0 ? family : either)];

  if (new Set(pair).size === 2) return [...pair, ...first('secondFamilyName')];

  return first('fullName', 'name', 'person', 'familyName', 'givenName');
}

/** A form asks `Allergies?` and then `If yes, to which medicines?`. The second column holds the allergies. */
function kindsOf(headings) {
  const kinds = headings.map(kindOf);

  for (const [at, heading] of headings.entries()) {
    const asked = kinds[at - 1];
    const mayFollow = asked === 'allergies' || (HISTORY_FIELDS.includes(asked) && !kinds[at]);

    if (mayFollow && isFollowUp(heading)) kinds[at] = asked;
  }

  return kinds;
}

/** For each field, the positions of the columns whose headings name it. */
export function matchColumns(headings) {
  const kinds = kindsOf(headings);
  const all = (...wanted) => wanted.flatMap((kind) => kinds.flatMap((found, at) => (found === kind ? [at] : [])));
  const first = (...wanted) => all(...wanted).slice(0, 1);
  const birth = all('birthDate', 'birthYear');

  return {
    bib: first('bib', 'number'),
    name: nameColumns(first),
    birthYear: [...(birth.length > 0 ? birth : first('year')), ...first('age')],
    sex: first('sex', 'sexLetter', 'salutation'),
    nfcUid: first('nfcUid'),
    ...Object.fromEntries(HISTORY_FIELDS.map((field) => [field, all(field)])),
  };
}

export const missingFrom = (columns) => REQUIRED_FIELDS.filter((field) => columns[field].length === 0);

const filledIn = (cells) => cells.filter(Boolean).length;

/** How much a row looks like the header. One with a bare number is a participant, whose cells must never be shown. */
function scoreOf({ cells }) {
  const columns = matchColumns(cells);

  if (missingFrom(columns).length === 0) return Infinity;
  if (filledIn(cells) < 2 || cells.some((cell) => /^[a-z]?[\d\s./-]+$/i.test(cell))) return 0;

  return IMPORT_FIELDS.filter((field) => !HISTORY_FIELDS.includes(field) && columns[field].length > 0).length + 1;
}

/** The header's `index` in `rows`, -1 when there is none, with its `score` and the table's `width`. */
export function findHeader(rows) {
  const top = rows.slice(0, HEADER_WITHIN_ROWS);
  const scores = top.map(scoreOf);
  const width = Math.max(0, ...top.map(({ cells }) => cells.findLastIndex(Boolean) + 1));
  const score = Math.max(0, ...scores);
  const firstFull = top.findIndex(({ cells }) => filledIn(cells) > Math.max(1, width / 2));

  // Headings that name no field at all are believed only above every participant.
  if (score <= 1) return { index: scores[firstFull] === 1 ? firstFull : -1, score: 0, width };

  return { index: scores.indexOf(score), score, width };
}

/** The position of the table that is most like a start list, among a workbook's sheets or a text's separators. */
export function likeliestOf(tables) {
  const found = tables.map(findHeader);
  const best = Math.max(...found.map(({ score }) => score));
  const widest = Math.max(...found.map(({ width }) => width));

  return found.findIndex(({ score, width }) => (best > 0 ? score === best : width === widest));
}

/** Where the columns are from this row on, if it is the header again. A later group may have them in another order. */
export function columnsIfHeader(cells, { headings, columns }) {
  const [keys, known] = [cells, headings].map((row) => row.map(keyOf));

  if (known.some(Boolean) && known.every((key, at) => key === (keys[at] ?? ''))) return columns;

  const [again, first] = [cells, headings].map(matchColumns);

  if (missingFrom(again).length > 0) return null;

  function follow(field) {
    const isMatched = String(columns[field]) === String(first[field]);
    const found = columns[field].map((at) => keys.indexOf(known[at] || null)).filter((at) => at >= 0);

    return isMatched ? again[field] : found;
  }

  return Object.fromEntries(IMPORT_FIELDS.map((field) => [field, follow(field)]));
}
