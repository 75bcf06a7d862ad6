import assert from 'node:assert/strict';
import { test } from 'node:test';

import { pickLocale } from './locales.js';

test('the first supported device language wins, whatever its region', () => {
  assert.equal(pickLocale(['de-IT', 'it-CH', 'en-GB']), 'it');
  assert.equal(pickLocale(['en-IT', 'it-IT']), 'en');
  assert.equal(pickLocale(['IT_it']), 'it');
});

test('a device with no supported language gets English', () => {
  assert.equal(pickLocale(['fr-FR']), 'en');
  assert.equal(pickLocale([]), 'en');
});
