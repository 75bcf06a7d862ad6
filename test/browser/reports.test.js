import { readFile } from 'node:fs/promises';

import { pdfPages } from '../support/pdf-pages.js';
import { addHeatStroke, amend } from '../support/race-disputes.js';
import { button, field } from './support/editor.js';
import { expect, expectAccessible, test } from './support/fixtures.js';

async function shareBy(phone, key) {
  const [download] = await Promise.all([phone.waitForEvent('download'), button(phone, key).click()]);

  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}

async function openTile(phone, race, key) {
  await phone.getByRole('button', { name: race.event.name }).click();
  await phone.getByRole('button', { name: new RegExp(`^${phone.t(key)}`) }).click();
}

test('a coordinator enters the starters, reads the rate and exports the race', async ({ race, openPhone }) => {
  await addHeatStroke(race);
  await race.addRecord();
  const phone = await openPhone(race.elena, { locale: 'it' });

  await openTile(phone, race, 'report.title');
  await expect(phone.getByText('Interventi ogni 1.000 iscritti')).toBeVisible();

  await button(phone, 'starters.enter').click();
  await field(phone, 'starters.label').fill('12,5');
  await button(phone, 'common.save').click();
  await expect(phone.getByText('Inserisci un numero intero')).toBeVisible();
  await field(phone, 'starters.label').fill('1.000');
  await button(phone, 'common.save').click();

  await expect(phone.getByText('Interventi ogni 1.000 partenti')).toBeVisible();
  await expect(phone.getByText('IC 95% 0,2–7,2')).toBeVisible();
  await expectAccessible(phone);

  await button(phone, 'sharing.export').click();
  const csv = await shareBy(phone, 'sharing.csv');

  expect(csv.name).toBe('interventi-trail-delle-cime.csv');
  expect(csv.bytes.toString().trim().split('\r\n')).toHaveLength(3);

  await phone.getByRole('radio', { name: 'English' }).click();
  const [page] = await pdfPages((await shareBy(phone, 'sharing.reportPdf')).bytes);

  expect(page).toContain('95% CI 0.2–7.2');
});

test('the report says that it needs signal, and comes when that returns', async ({ race, openPhone }) => {
  const phone = await openPhone(race.elena);
  const tile = phone.getByRole('button', { name: /^Race report/ });

  await phone.getByRole('button', { name: race.event.name }).click();
  await expect(tile).toBeVisible();
  await phone.setAirplaneMode(true);
  await tile.click();
  await expect(phone.getByText(phone.t('common.needsSignal'))).toBeVisible();

  await phone.setAirplaneMode(false);
  await expect(phone.getByText('No encounters to count')).toBeVisible();
});

test('a record in conflict makes the report provisional, and leads to its review', async ({ race, openPhone }) => {
  const record = await race.addRecord();

  await amend(race.giulia, record, { reason: 'Stopped later', outcome: 'withdrawn' });
  await amend(race.elena, record, { reason: 'Kept under care', schwellnus: 'II' });
  const phone = await openPhone(race.elena);

  await openTile(phone, race, 'report.title');
  await expect(phone.getByText('1 record awaits a coordinator’s decision')).toBeVisible();

  await button(phone, 'sharing.openReviews').click();
  await expect(phone.getByRole('button', { name: /^Compare and settle · 377/ })).toBeVisible();
});

test('an operator shares a record as a PDF, and hands it over offline', async ({ race, openPhone }) => {
  await addHeatStroke(race);
  const phone = await openPhone(race.giulia, { colorScheme: 'dark' });

  await openTile(phone, race, 'interventions.list.title');
  await phone.getByRole('button', { name: /902 · / }).click();
  await button(phone, 'sharing.recordPdf').click();
  const pdf = await shareBy(phone, 'sharing.sharePdf');

  expect(pdf.name).toBe('record-902-v2.pdf');
  expect((await pdfPages(pdf.bytes)).join()).toContain('– before 50 mL – after 500 mL');

  await button(phone, 'common.close').click();
  await phone.setAirplaneMode(true);
  await button(phone, 'handover.title').click();
  await expect(phone.getByText('500 mL · Intravenous (IV)')).toBeVisible();
  await expectAccessible(phone);

  expect((await shareBy(phone, 'sharing.share')).bytes.toString()).toContain('Bib and name: 902 · Jonas Huber');
});
