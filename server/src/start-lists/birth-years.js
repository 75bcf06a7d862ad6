import { DAY_MS } from '@staffetta/domain/time-units';

import { plainNumber } from './numbers.js';

const OLDEST = 110;
const SPREADSHEET_EPOCH = Date.UTC(1899, 11, 30);

const YEAR = /(?<!\d)(?:19|20)\d\d(?!\d)/;
const YEAR_MONTH_DAY = /^(?:19|20)\d\d(?:0[1-9]|1[0-2])[0-3]\d$/;
const AGE = /^(\d{1,3})(?:[.,]\d{1,2})?\s*(?:anni|ans|años|jahre|years?|yrs?|[ayj])?\.?$/i;

const withoutTime = (text) => text.replace(/[T\s]\d{1,2}:\d\d.*$/, '').replace(/^(\d{5})[.,]\d+$/, '$1');

const numbersIn = (text) => text.match(/\d+/g) ?? [];

/**
 * Gives a function from a cell of one column to its birth year, or to undefined. Only the year is kept, so the order of
 * day and month never matters. `kind` is that of the column's heading, and `cells` are all of its cells.
 */
export function birthYearReader({ kind, cells, eventYear }) {
  const holdsAges = !['birthDate', 'birthYear', 'year'].includes(kind);
  // A bare `Year` may be that of the entry or of the licence.
  const youngest = kind === 'year' ? 3 : 1;
  const startsWithYear = cells.some((cell) => /^(?:3[2-9]|[4-9]\d)\D\d\d?\D\d\d?$/.test(cell));
  const inCentury = (digits) => (digits.length === 2 ? eventYear - ((eventYear - digits) % 100) : undefined);

  function yearIn(text) {
    const numbers = numbersIn(text);

    if (YEAR.test(text)) return Number(YEAR.exec(text)[0]);
    if (/^\d{8}$/.test(text)) return Number(YEAR_MONTH_DAY.test(text) ? text.slice(0, 4) : text.slice(4));
    if (/^\d{5}$/.test(text)) return new Date(SPREADSHEET_EPOCH + text * DAY_MS).getUTCFullYear();
    if (holdsAges && AGE.test(text)) return eventYear - AGE.exec(text)[1];
    if (numbers.length === 3) return inCentury(numbers[startsWithYear ? 0 : 2]);
    if (numbers.length === 2 && /\p{L}{3}/u.test(text) && kind !== 'age') return inCentury(numbers[1]);
    if (/^['’]?\d\d$/.test(text)) return inCentury(numbers[0]);
  }

  return (cell) => {
    const year = yearIn(withoutTime(plainNumber(cell)));

    // Exports write an unknown birth as an age of 0, or as the year 1900.
    return year <= eventYear - youngest && year >= Math.max(1901, eventYear - OLDEST) ? year : undefined;
  };
}
