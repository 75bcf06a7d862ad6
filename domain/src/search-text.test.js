import assert from 'node:assert/strict';
import { test } from 'node:test';

import { fold } from './search-text.js';

test('a name folds to what a plain keyboard types', () => {
  assert.deepEqual(
    ['Élodie', 'Søren', 'ŁUKASZ', 'Weiß', 'Đorđe', 'İpek Yılmaz', 'Þóra', 'Lætitia', ' Jean-Luc\u00a0 Roux '].map(fold),
    ['elodie', 'soren', 'lukasz', 'weiss', 'dorde', 'ipek yilmaz', 'thora', 'laetitia', 'jean luc roux'],
  );
});

test('every way of typing an apostrophe or a final accent gives the same text', () => {
  for (const name of ["Nicolò D'Amico", 'Nicolo\u0300 D’Amico', "NICOLO' D´AMICO", 'nicolo damico']) {
    assert.equal(fold(name), 'nicolo damico');
  }
});

test('a decimal comma is a point, while a comma between names is a space', () => {
  assert.equal(fold('0,9%'), '0.9%');
  assert.equal(fold('Bellini, Marco'), 'bellini marco');
});
