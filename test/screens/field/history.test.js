import { MINUTE_MS } from '@staffetta/domain/time-units';
import { fireEventAsync, screen } from '@testing-library/react-native';
import { AxiosError } from 'axios';

import { choose, press } from '../support/editor.js';
import { stageFakeRace } from '../support/render-app.jsx';
import { expectNoText, expectText, interceptable, openHome, signIn, type } from '../support/steps.js';
import { leaveApp, returnToApp, scan } from './steps.js';

const JUSTIFICATION = 'Confused and vomiting, needs an antiemetic';
const SECRETS = /Amoxicillina|Lattice|Ipertensione|Ramipril|Confused and vomiting/;

async function justify() {
  await type('Clinical justification', JUSTIFICATION);
  await press('Open history');
}

async function askFor(phone, bib) {
  await scan(phone, bib);
  await press(/^Medical history/);
  await choose('Other');
  await justify();
}

async function breakGlass(bib = 1284, options) {
  const home = await openHome('giulia', options);

  await askFor(home.phone, bib);

  return { ...home, clock: home.race.server.clock };
}

test('a history opened from the drug screen keeps the draft, and none of it is persisted', async () => {
  const { phone } = await openHome();
  const { disks, keychain } = phone.services;

  await press('New intervention');
  await type('Bib', '1284');
  await choose(/^3 · /);
  await press('Add drug');
  await choose(/Paracetamol/);
  await type('Dose', '500');
  await press('Medical history not opened');
  await justify();
  await expectText('Ramipril 2,5 mg');
  await press('Done');
  await expectText('Amoxicillina · Lattice');
  expect(screen.getByLabelText('Dose')).toHaveDisplayValue('500');
  await type('Dose', '750');
  await phone.advance(31_000);

  const persisted = JSON.stringify([[...keychain], [...disks.values()].map(({ values }) => [...values])]);

  expect(persisted).toMatch(/Marco Bellini/);
  expect(persisted).toMatch(/dose\\":\\"750/);
  expect(persisted).not.toMatch(SECRETS);
});

test('a history reopens offline, counts down, and is gone at 15 minutes', async () => {
  const { phone } = await breakGlass();

  await press('Done');
  await phone.setAirplaneMode(true);
  await phone.advance(15 * MINUTE_MS - 1000);
  await press(/^Medical history/);
  await expectText('0:01');
  await expectText('Lattice');
  await phone.advance(1000);

  await expectText(/The access has expired/);
  expectNoText(SECRETS);
});

test.each([0, 5, 15, 60])(
  'offline, a history lasts 15 minutes of sleep and no more, with the clock set back by %i minutes',
  async (minutes) => {
    const { clock, phone } = await breakGlass();

    await phone.setAirplaneMode(true);
    await leaveApp(phone);
    expectNoText(SECRETS);
    clock.set(clock.now() - minutes * MINUTE_MS);
    clock.sleep(14 * MINUTE_MS);
    await returnToApp(phone);
    await expectText('1:00');
    await expectText('Lattice');

    await leaveApp(phone);
    clock.sleep(MINUTE_MS);
    await returnToApp(phone);
    await expectText(/The access has expired/);
    expectNoText(SECRETS);
  },
);

test('a history that arrives after the app was left shows only on the return', async () => {
  const race = await stageFakeRace();
  const link = interceptable(race.server);
  const { phone } = await openHome('giulia', { race, services: { transport: link.transport } });

  link.answer = ({ url }) => url === '/access-logs' && phone.services.lifecycle.emit(false);
  await askFor(phone, 1284);
  await phone.advance(1000);
  expectNoText(SECRETS);

  await returnToApp(phone);
  await expectText('Lattice');
});

test('a history does not outlive a sign-out, even for the same user', async () => {
  const { phone, race } = await breakGlass();

  await press('Done');
  await press('Back');
  await press('Settings');
  await press('Sign out');
  await fireEventAsync.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1));
  await signIn(race.giulia);
  await press(new RegExp(race.event.name));
  await scan(phone, 1284);

  await expectText('Needs a justification');
});

test('an empty history reads "nothing declared", and one never supplied "not collected"', async () => {
  const { phone } = await breakGlass(902);

  expect(await screen.findAllByText('Nothing declared')).toHaveLength(3);
  await press('Close history');
  await expectText('Needs a justification');

  await press('Back');
  await askFor(phone, 58);
  await expectText('No history was collected');
});

test('lists that the start list never had read "not collected", beside one that was left empty', async () => {
  const race = await stageFakeRace();
  const link = interceptable(race.server);
  const history = { allergies: [], pathologies: [], medications: [] };
  const data = { accessLog: {}, history, notCollected: ['allergies', 'medications'] };

  link.answer = ({ url }) => url === '/access-logs' && { status: 201, data };
  await breakGlass(902, { race, services: { transport: link.transport } });

  const lists = await screen.findAllByText(/^(Not collected|Nothing declared)$/);

  expect(lists.map(({ props }) => props.children)).toEqual(['Not collected', 'Nothing declared', 'Not collected']);
});

test('neither a captive portal nor a dead link passes for an empty history, and the justification stays', async () => {
  const race = await stageFakeRace();
  const link = interceptable(race.server);

  link.answer = ({ url }) => url === '/access-logs' && { status: 200, data: '<html>Welcome</html>' };

  const { phone } = await breakGlass(1284, { race, services: { transport: link.transport } });

  await expectText(phone.t('errors.unexpected_answer'));

  link.answer = (config) => Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK, config));
  await press('Open history');
  await expectText(/opens only with a connection/);
  expect(screen.getByLabelText('Clinical justification')).toHaveDisplayValue(JUSTIFICATION);
});
