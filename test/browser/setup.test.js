import { PEOPLE } from '../../dev/demo/people.js';
import { UNKNOWN_TAG } from '../../dev/demo/wristbands.js';
import { enrol } from '../../dev/stage-race.js';
import { clientsOf } from '../support/race-clients.js';
import { button, chip, field } from './support/editor.js';
import { chooseFile, fixture } from './support/files.js';
import { test as base, expect, expectAccessible } from './support/fixtures.js';

const RACE = 'Trail dell’Alpe Ventosa';

// A worker fixture of its own gets this file a new worker, and so an empty database.
const test = base.extend({
  people: [
    async ({ server }, use) => {
      const { api, admin } = await clientsOf(server);

      await use({ elena: await enrol(api, admin, PEOPLE.elena), giulia: await enrol(api, admin, PEOPLE.giulia) });
    },
    { scope: 'worker' },
  ],
});

test('a new coordinator sets up a whole race, and an operator then finds a participant offline', async ({
  openPhone,
  people,
  server,
}) => {
  test.slow();
  expect((await server.pool.query('SELECT FROM events')).rowCount).toBe(0);

  const phone = await openPhone(people.elena, { locale: 'it' });
  const press = (key) => button(phone, key).click();
  const row = (name) => phone.getByRole('button', { name });
  const save = () => expectAccessible(phone).then(() => press('common.save'));
  const back = () => expectAccessible(phone).then(() => press('common.back'));

  await test.step('the event', async () => {
    await expect(phone.getByRole('heading', { name: 'Crea la tua prima gara' })).toBeVisible();
    await expectAccessible(phone);
    await press('setup.event.new');
    await field(phone, 'setup.event.name').fill(RACE);
    await field(phone, 'setup.event.phone').fill('+39 333 123 4567');
    await press('setup.event.create');
    await expect(phone.getByText('0 di 5')).toBeVisible();
  });

  await test.step('its course', async () => {
    await row(/^Gara e percorso/).click();
    await row(/^Carica il percorso/).click();
    await chooseFile(phone, fixture('courses/trail-three-segments.gpx'));
    await expect(button(phone, 'files.course.replace')).toBeVisible();
    await press('common.done');
    await expect(row(/^Percorso 21,7 km/)).toBeVisible();
    await back();
  });

  await test.step('its start list and the one missing wristband', async () => {
    await row(/^Partecipanti/).click();
    await press('setup.participants.import');
    await chooseFile(phone, fixture('start-lists/italian-nfc-history-bom.csv'));
    await row(/^Importa \d/).click();
    await press('common.done');
    await row(/Lucrezia/).click();
    await phone.getByRole('radio', { name: 'Sostituisci' }).click();
    await expect(field(phone, 'setup.history.list.allergies')).toHaveValue('');
    await phone.getByRole('radio', { name: 'Mantieni' }).click();
    await save();
    await expect(row(/Lucrezia/)).toBeVisible();
    await back();

    await row(/^Braccialetti NFC/).click();
    await expect(field(phone, 'setup.tags.bib')).toHaveValue('012');
    await press('setup.tags.start');
    await phone.presentTag(UNKNOWN_TAG);
    await expect(phone.getByText(/^Associato a 012/)).toBeVisible();
    await back();
  });

  await phone.setAirplaneMode(true);

  await test.step('stations and a vehicle, with no signal', async () => {
    await row(/^Postazioni/).click();
    await row('Ristoro Pré Long').click();
    await save();
    await press('setup.stations.add');
    await field(phone, 'setup.stations.name').fill('Scopa');
    await chip(phone, 'stationType.backpack').click();
    await phone.getByRole('group', { name: phone.t('setup.position.map') }).click({ position: { x: 40, y: 60 } });
    await expect(field(phone, 'setup.position.label')).toHaveValue(/° N, .*° E/);
    await save();
    await expect(row(/^Scopa Squadra a piedi/)).toBeVisible();
    await back();

    await row(/^Mezzi/).click();
    await press('setup.vehicles.add');
    await field(phone, 'setup.vehicles.callSign').fill('Alfa 1');
    await phone.getByRole('radio', { name: 'Ambulanza' }).click();
    await save();
    await back();
  });

  await test.step('staff and a checklist, with no signal', async () => {
    await row(/^Personale/).click();
    await press('setup.staff.add');
    await row(/^Postazione:/).click();
    await phone.getByRole('radio', { name: /^Ristoro Pré Long/ }).click();
    await phone.getByRole('checkbox', { name: /^Giulia Ferri/ }).click();
    await expectAccessible(phone);
    await row('Aggiungi 1 persona').click();
    await expect(row(/^Giulia Ferri/)).toBeVisible();
    await row(/^Elena Moretti/).click();
    await row(/^Postazione:/).click();
    await phone.getByRole('radio', { name: /^Scopa/ }).click();
    await save();
    await back();

    await row(/^Checklist Nessuna/).click();
    await row(/^Squadra a piedi/).click();
    await row(/^Zaino sanitario/).click();
    await save();
    await expect(row(/^Squadra a piedi 14 voci/)).toBeVisible();
    await back();
  });

  await test.step('the cover starts', async () => {
    await expect(phone.getByText('7 di 7')).toBeVisible();
    await expectAccessible(phone);
    await press('setup.activate.action');
    await press('setup.activate.confirm');
    await phone.setAirplaneMode(false);
    await expect
      .poll(() => people.elena.api.get('/events'))
      .toMatchObject({ events: [{ name: RACE, status: 'active' }] });
  });

  const operator = await openPhone(people.giulia);

  await operator.getByRole('button', { name: new RegExp(`${RACE}.*${operator.t('events.downloaded')}`) }).click();
  await operator.setAirplaneMode(true);
  await expect(operator.getByText('Ristoro Pré Long').first()).toBeVisible();
  await button(operator, 'home.newIntervention').click();
  await field(operator, 'record.field.bib').fill('120');
  await expect(operator.getByText('Günther Oberrauchegger')).toBeVisible();
});
