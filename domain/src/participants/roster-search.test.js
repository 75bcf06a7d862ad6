import assert from 'node:assert/strict';
import { test } from 'node:test';

import { findByBib, findByTag, searchRoster } from './roster-search.js';

function rosterOf(...rows) {
  const participants = rows.map(([bib, name, nfcUid]) => ({ bib, name, nfcUid }));

  return [participants.slice(0, 1), participants.slice(1, 4), participants.slice(4)];
}

const ROSTER = rosterOf(
  ['71', 'Anna Rossini'],
  ['F12', 'Élodie Marchand'],
  ['007', 'Nicolò D’Amico'],
  ['120', 'Jörg Weiß'],
  ['12', 'Marco Rossi', '04A1B2C3'],
  ['0', 'Jean-Luc Faure'],
  ['17', 'Łukasz Wójcik'],
);

const bibsFor = (query, roster = ROSTER, limit = 10) => searchRoster(roster, query, limit).map(({ bib }) => bib);

test('a bib is matched whatever its case, spacing and leading zeros', () => {
  for (const [typed, bib] of [
    ['7', '007'],
    ['07', '007'],
    [' f 12 ', 'F12'],
    ['f-12', 'F12'],
    ['012', '12'],
    ['0', '0'],
  ]) {
    assert.equal(findByBib(ROSTER, typed).bib, bib);
  }
});

test('part of a bib, or nothing, matches nobody', () => {
  for (const typed of ['1', 'F', '', ' ', '-']) assert.equal(findByBib(ROSTER, typed), undefined);
});

test('a bib that could mean two participants is taken only as it is written', () => {
  const roster = rosterOf(['007', 'One'], ['07', 'Two']);

  assert.equal(findByBib(roster, '7'), undefined);
  assert.equal(findByBib(roster, '07').name, 'Two');
  assert.deepEqual(bibsFor('7', roster), ['007', '07']);
});

test('the bib itself comes before those that resemble it', () => {
  assert.deepEqual(bibsFor('7'), ['007', '71']);
  assert.deepEqual(bibsFor('12'), ['12', 'F12', '120']);
});

test('a name is found in any word order, without its accents, case or punctuation', () => {
  const found = {
    'MARCHAND elo': 'F12',
    "d'amico nicolo": '007',
    amico: '007',
    'd amico': '007',
    weiss: '120',
    luc: '0',
    lukasz: '17',
    'ross 71': '71',
  };

  for (const [query, bib] of Object.entries(found)) assert.deepEqual(bibsFor(query), [bib], query);
});

test('a whole name comes before a longer one, even when the list is cut', () => {
  assert.deepEqual(bibsFor('rossi'), ['12', '71']);
  assert.deepEqual(bibsFor('rossi', ROSTER, 1), ['12']);
});

test('an empty query, or signs alone, find nobody', () => {
  for (const query of ['', '  ', '(', '.*', '\\']) assert.deepEqual(bibsFor(query), []);
});

test('the words of a query are never taken from two neighbours', () => {
  assert.deepEqual(bibsFor('marchand 007'), []);
});

test('the last word of a page counts as a whole one', () => {
  assert.deepEqual(bibsFor('rossi', rosterOf(['1', 'Anna Rossini'], ['2', 'Marco Rossi'])), ['2', '1']);
});

test('a tag finds the participant who wears it, or nobody', () => {
  assert.equal(findByTag(ROSTER, '04A1B2C3').bib, '12');
  assert.equal(findByTag(ROSTER, '04A1B2C4'), undefined);
});

test('a whole word in a later page comes first, however many beginnings came before it', () => {
  const roster = rosterOf(
    ['1', 'Ada Rossini'],
    ['2', 'Ugo Rossino'],
    ['3', 'Eva Conti'],
    ['4', 'Leo Neri'],
    ['5', 'Ida Rossi'],
  );

  assert.deepEqual(bibsFor('rossi', roster, 2), ['5', '1']);
});
