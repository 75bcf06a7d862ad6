import assert from 'node:assert/strict';
import { test } from 'node:test';

import { atcCode } from '../records/entry-schemas.js';
import { LOCALES } from '../words/locales.js';
import { drugNameIn, FORMULARY, searchFormulary } from './formulary.js';
import { ROUTES, UNITS } from './vocabulary.js';

const found = (query, locale = 'it') => searchFormulary(query, locale).map(({ drug }) => drug.id);

function best(query, locale) {
  const [{ name, alias }] = searchFormulary(query, locale);

  return [name, alias];
}

test('each of the 57 drugs has a code, units and routes that a record accepts', () => {
  assert.equal(new Set(FORMULARY.map(({ id }) => id)).size, 57);

  for (const drug of FORMULARY) {
    assert.equal(atcCode.parse(drug.atcCode), drug.atcCode);
    assert.ok(
      drug.units.every((unit) => UNITS.includes(unit)) && drug.routes.every((route) => ROUTES.includes(route)),
      drug.id,
    );
  }
});

test('a drug stays listed at every keystroke of its name, and ends first', () => {
  for (const { id, names } of FORMULARY) {
    for (const locale of LOCALES) assert.equal(found(names[locale], locale)[0], id);
    for (let typed = 1; typed < names.it.length; typed += 1)
      assert.ok(found(names.it.slice(0, typed)).includes(id), id);
  }
});

test('a brand or the name in the other language finds the drug, and says so', () => {
  assert.deepEqual(best('TACHI', 'en'), ['Paracetamol', 'Tachipirina']);
  assert.deepEqual(best('fisio', 'it'), ['Sodio cloruro 0,9% (fisiologica)', 'fisiologica']);
  assert.deepEqual(best('oxygen', 'it'), ['Ossigeno', 'Oxygen']);
  assert.deepEqual(best('parac', 'it'), ['Paracetamolo', null]);
});

test('names come before brands that start the same way', () => {
  assert.deepEqual(found('atro'), ['atropine', 'ipratropium']);
});

test('a code finds every entry that shares it, however it is typed', () => {
  assert.deepEqual(found(' n02 be01 '), ['paracetamol']);
  assert.deepEqual(found('B05BB'), ['saline-0-9', 'saline-3', 'ringer']);
});

test('words match in any order, and a strength with either decimal mark', () => {
  for (const query of ['cloruro sodio 0.9', 'nacl 0,9']) assert.deepEqual(found(query), ['saline-0-9']);
  assert.deepEqual(found('glucosio 33'), ['glucose-33']);
});

test('an empty query lists every drug and an unknown one none', () => {
  assert.deepEqual(
    found(' '),
    FORMULARY.map(({ id }) => id),
  );
  assert.deepEqual(found('furosemide'), []);
});

test('a picked drug reads in the language of the reader, and a typed name as typed', () => {
  assert.equal(drugNameIn('en', { formularyId: 'oxygen', drugName: 'Ossigeno' }), 'Oxygen');
  assert.equal(drugNameIn('en', { formularyId: 'ringer', drugName: 'Ringer acetato' }), 'Ringer acetato');
  assert.equal(drugNameIn('en', { drugName: 'Lasix' }), 'Lasix');
});
