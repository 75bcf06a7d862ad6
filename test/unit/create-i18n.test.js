import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createI18n } from '#src/i18n/create-i18n.js';

test('words are there on return, and a switch of language applies at once', () => {
  const i18n = createI18n('en');

  assert.equal(i18n.t('vocabulary.complaint.blisters'), 'Blisters');
  i18n.changeLanguage('it');
  assert.equal(i18n.t('vocabulary.complaint.blisters'), 'Vesciche');
});

test('what a person typed appears in a sentence exactly as typed', () => {
  const { t } = createI18n('it');
  const texts = [
    "Nicolò D'Amico",
    "Frana sull'alpe",
    'PA <90/60 & "sudato"',
    '{{side}}',
    '{{- region}}',
    '$t(record.yes)',
    "$& $' $$",
  ];

  for (const region of texts) {
    for (const side of texts) assert.equal(t('record.regionWithSide', { region, side }), `${region} ${side}`);
  }
});

test('every counter reads correctly for 0, 1 and 2 on an engine without Intl.PluralRules', (context) => {
  const { PluralRules } = Intl;

  delete Intl.PluralRules;
  context.after(() => Object.assign(Intl, { PluralRules }));

  const plurals = (words, prefix = '') =>
    Object.entries(words).flatMap(([key, value]) => {
      if (typeof value !== 'string') return plurals(value, `${prefix}${key}.`);

      return key.endsWith('_one') ? [prefix + key.replace(/_one$/, '')] : [];
    });

  for (const [locale, sachets] of [
    ['en', 'sachets sachet sachets'],
    ['it', 'bustine bustina bustine'],
  ]) {
    const i18n = createI18n(locale);
    const counted = (key) => [0, 1, 2].map((count) => i18n.t(key, { count, skipInterpolation: true }));

    assert.equal(counted('vocabulary.unit.sachet').join(' '), sachets);

    for (const key of plurals(i18n.getResourceBundle(locale, 'translation'))) {
      const [zero, one, other] = ['zero', 'one', 'other'].map((form) =>
        i18n.getResource(locale, 'translation', `${key}_${form}`),
      );

      assert.deepEqual(counted(key), [zero ?? other, one, other], key);
    }
  }
});
