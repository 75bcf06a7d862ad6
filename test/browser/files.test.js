import { LIMITS } from '@staffetta/domain/limits';
import iconv from 'iconv-lite';
import { writeFile } from 'node:fs/promises';

import { workbook } from '../support/workbook.js';
import { button } from './support/editor.js';
import { chooseFile, fixture } from './support/files.js';
import { expect, expectAccessible, test } from './support/fixtures.js';

const fileOf = (name, content) => ({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
const row = (phone, start) => phone.getByRole('button', { name: new RegExp(`^${start}`) });

async function openSetup({ openPhone, race }, ...rows) {
  const phone = await openPhone(race.elena, { locale: 'it' });

  await phone.getByRole('button', { name: race.event.name }).click();
  for (const start of [phone.t('setup.title'), ...rows]) await row(phone, start).click();

  return phone;
}

async function namesOnServer({ elena, event }) {
  const { changes } = await elena.api.pull(event.id);

  return changes.filter(({ entity }) => entity === 'participant').map(({ data }) => data.name);
}

test('a start list is previewed with its skipped rows, and imported once there is signal', async ({
  openPhone,
  race,
}) => {
  const phone = await openSetup({ openPhone, race }, 'Partecipanti', 'Importa');

  await chooseFile(phone, fixture('start-lists/italian-nfc-history-bom.csv'));
  await expect(phone.getByText('7 anamnesi')).toBeVisible();
  await expect(phone.getByText('Penicillina')).toHaveCount(0);

  await chooseFile(phone, fileOf('iscritti.csv', 'Pett;Nome;Allergie\n7001;Ada;#N/D\n'), 'files.otherFile');
  await expect(phone.getByText('Riga 2 · Allergie')).toBeVisible();
  await expect(phone.getByText('Cella C2: errore di formula #N/D')).toBeVisible();

  await chooseFile(phone, fixture('start-lists/french-quoted-missing-and-duplicate-bibs.csv'), 'files.otherFile');
  await expect(phone.getByRole('button', { name: 'Nome: Prénom + Nom' })).toBeVisible();
  await expect(phone.getByText('Riga 4 · manca il pettorale')).toBeVisible();
  await expect(phone.getByText('Riga 7 · pettorale 302 già alla riga 3')).toBeVisible();
  await expectAccessible(phone);

  await phone.setAirplaneMode(true);
  await row(phone, 'Importa 6').click();
  await expect(phone.getByText(phone.t('files.needsSignal'))).toBeVisible();
  expect(await namesOnServer(race)).not.toContain("Hélène D'ARVILLAC");

  await phone.setAirplaneMode(false);
  await expectAccessible(phone);
  await row(phone, 'Importa 6').click();
  await expect(phone.getByRole('heading', { name: 'Elenco importato' })).toBeVisible();
  await button(phone, 'common.done').click();
  await expect(phone.getByRole('button', { name: /Hélène D'ARVILLAC/ })).toBeVisible();
});

test("the accents of a Mac's list are put right in the preview", async ({ openPhone, race }) => {
  const phone = await openSetup({ openPhone, race }, 'Partecipanti', 'Importa');

  await chooseFile(phone, fileOf('inscrits.csv', iconv.encode('Dossard;Nom\r7;Hélène Lefèvre\r', 'MacRoman')));
  await phone.getByRole('button', { name: 'Controlla gli accenti' }).click();
  await expectAccessible(phone);
  await phone.getByRole('radio', { name: 'Hélène, Lefèvre' }).click();
  await expect(phone.getByText('Hélène Lefèvre')).toBeVisible();
  await row(phone, 'Importa 1').click();

  await expect.poll(() => namesOnServer(race)).toContain('Hélène Lefèvre');
});

test('a file that cannot be read says why, and a sheet and columns can be chosen by hand', async ({
  openPhone,
  race,
}) => {
  const phone = await openSetup({ openPhone, race }, 'Partecipanti', 'Importa');
  const video = test.info().outputPath('video.mp4');
  const sheets = {
    Lunga: [
      ['Pettorale', 'Atleta'],
      [1, 'Ugo Riva'],
    ],
    Corta: [
      ['Pettorale', 'Casato', 'Detta'],
      [2, 'Neri', 'Ada'],
    ],
  };

  await chooseFile(phone, fileOf('volantino.pdf', '%PDF-1.7\n'));
  await expect(phone.getByRole('alert')).toContainText('non è un elenco di iscritti');
  await writeFile(video, Buffer.alloc(LIMITS.fileBytes + 1));
  await chooseFile(phone, video, 'files.chooseAnother');
  await expect(phone.getByRole('alert')).toContainText('20 MB');

  await chooseFile(phone, fileOf('iscritti.xlsx', workbook(sheets)), 'files.chooseAnother');
  await row(phone, 'Foglio: Lunga').click();
  await phone.getByRole('radio', { name: 'Corta' }).click();
  await row(phone, 'Nome: Da scegliere').click();
  for (const name of ['Detta', 'Casato']) await phone.getByRole('checkbox', { name }).click();
  await expectAccessible(phone);
  await button(phone, 'common.done').click();
  await row(phone, 'Importa 1').click();

  await expect.poll(() => namesOnServer(race)).toContain('Ada Neri');
  expect(await namesOnServer(race)).not.toContain('Ugo Riva');
});

test('a course is drawn with its length and waypoints, and only a good file replaces it', async ({
  openPhone,
  race,
}) => {
  const phone = await openSetup({ openPhone, race }, 'Gara e percorso', 'Carica il percorso');

  async function replaceWith(path) {
    await chooseFile(phone, fixture(path), 'files.course.replace');
    await phone.getByRole('button', { name: 'Sostituisci', exact: true }).click();
  }

  await chooseFile(phone, fixture('courses/trail-three-segments.gpx'));
  await expect(phone.getByText('3 tratti · 4 punti di passaggio')).toBeVisible();
  await expect(phone.getByText('Ristoro Pré Long')).toBeVisible();
  await expectAccessible(phone);

  await replaceWith('start-lists/itra-template.xlsx');
  await expect(phone.getByText(phone.t('errors.not_a_course'))).toBeVisible();
  await expect(phone.getByRole('heading', { name: '21,7 km' })).toBeVisible();

  await replaceWith('courses/loop-multigeometry.kml');
  await expect(phone.getByRole('heading', { name: '9,8 km' })).toBeVisible();
});
