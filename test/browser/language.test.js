import { createI18n } from '#src/i18n/create-i18n.js';

import { expect, expectAccessible, test } from './support/fixtures.js';

const phrasesOf = (words) => (typeof words === 'string' ? [words] : Object.values(words).flatMap(phrasesOf));
const phrasesIn = (locale) => phrasesOf(createI18n(locale).getResourceBundle(locale, 'translation'));

// IV is a class in both languages, as well as an English route.
const italian = new Set([...phrasesIn('it'), 'IV']);
const onlyEnglish = new Set(phrasesIn('en').filter((phrase) => !italian.has(phrase)));
const RAW_KEY = /^[a-z]+(\.\w+)+$/;

/** Reads what is written and what is spoken, on the covered screens too. */
async function expectItalian(phone, title) {
  await expect(phone.getByRole('heading', { name: title }).first()).toBeVisible();

  const texts = await phone
    .locator('#phone *')
    .evaluateAll((nodes) => nodes.flatMap((node) => [node.textContent, node.ariaLabel, node.placeholder]));
  const phrases = texts.flatMap((text) => text?.split(' · ') ?? []);

  expect(phrases.filter((phrase) => onlyEnglish.has(phrase) || RAW_KEY.test(phrase))).toEqual([]);
}

test('acceptance 12: switching to Italian, even offline, puts all screens in Italian', async ({ race, openPhone }) => {
  await race.addRecord({ locationMissing: true });

  const phone = await openPhone(race.elena, { locale: 'en' });
  const press = (name) => phone.getByRole('button', { name }).click();

  await press(race.event.name);
  await expect(phone.getByText('1 open')).toBeVisible();
  await phone.setAirplaneMode(true);
  await press('Settings');
  await phone.getByRole('radio', { name: 'Italiano' }).click();
  await expectItalian(phone, 'Impostazioni');
  await expectAccessible(phone);

  const tour = [
    ['Indietro', race.event.name],
    [/^Invio dati/, 'Invio dati'],
    ['Indietro', race.event.name],
    [/^Da verificare/, 'Da verificare'],
    ['Indietro', race.event.name],
    ['Nuovo intervento', 'Nuovo intervento'],
    ['Indietro', race.event.name],
    [/^Interventi/, 'Interventi'],
    ['Élodie Marchand', 'Intervento'],
  ];

  for (const [name, title] of tour) {
    await press(name);
    await expectItalian(phone, title);
  }

  await phone.reload();
  await press('Impostazioni');
  await press('Esci');
  await phone.getByRole('dialog').getByRole('button', { name: 'Esci' }).click();
  await expectItalian(phone, 'Accedi');
});

for (const [locale, title] of [
  ['it-CH', 'Accedi'],
  ['de-DE', 'Sign in'],
]) {
  test(`a phone set to ${locale} starts on "${title}"`, async ({ openPhone }) => {
    const phone = await openPhone(null, { locale });

    await expect(phone.getByRole('heading', { name: title })).toBeVisible();
  });
}
