import { act, renderAsync, screen } from '@testing-library/react-native';

import { createApp } from '#src/app.jsx';

import { type } from '../support/editor.js';
import { stageFakeRace } from '../support/render-app.jsx';
import { closeRecord, expectNoText, expectText, openHome, press, signIn, startDraft } from '../support/steps.js';
import { createTestPhone } from '../support/test-phone.jsx';

const UNREADABLE = 'The data on this phone cannot be read';

const contentsOf = ({ disks, keychain }) => [[...keychain], [...disks].map(([id, { values }]) => [id, [...values]])];

async function phoneWithUnsentRecord() {
  const { race, phone } = await openHome();

  await phone.setAirplaneMode(true);
  await closeRecord(phone, '377');

  return { race, phone };
}

/** Cuts the stored roster short, and gives the function that mends it. */
function damageRoster({ race, phone }) {
  const { values } = phone.services.disks.get(`user-${race.giulia.id}`);
  const [key, page] = [...values].find(([name]) => name.includes('/participant/'));

  values.set(key, page.slice(0, 50));

  return () => values.set(key, page);
}

afterEach(() => jest.restoreAllMocks());

test('a keychain that gives nothing is offered a retry, and nothing is written meanwhile', async () => {
  const { phone } = await phoneWithUnsentRecord();
  const before = contentsOf(phone.services);

  jest.spyOn(phone.services.secrets, 'read').mockResolvedValueOnce(null);
  await phone.relaunch();
  await expectText(UNREADABLE);
  expect(contentsOf(phone.services)).toEqual(before);

  await press('Try again');
  await expectText('1 item to send');
});

test('started on a locked phone, the app opens and sends by itself once unlocked', async () => {
  const { race, phone } = await phoneWithUnsentRecord();
  const locked = jest
    .spyOn(phone.services.secrets, 'read')
    .mockRejectedValue(new Error('User interaction is not allowed'));

  await phone.relaunch();
  await expectText(UNREADABLE);

  locked.mockRestore();
  await phone.setAirplaneMode(false);
  await act(async () => phone.services.lifecycle.emit(true));

  await expectText('Everything sent');
  expect(await race.records()).toHaveLength(1);
});

test('a roster that proves unreadable after the launch is offered the same retry', async () => {
  const { race, phone } = await phoneWithUnsentRecord();
  const mendRoster = damageRoster({ race, phone });

  await phone.relaunch();
  await expectText('1 item to send');
  await phone.advance(1000);
  await expectText(UNREADABLE);

  mendRoster();
  await press('Try again');
  await expectText('1 item to send');
});

test('a new record opens before the roster is read, and keeps its bib if that proves unreadable', async () => {
  const { race, phone } = await openHome();
  const mendRoster = damageRoster({ race, phone });

  await phone.relaunch();
  await press('New intervention');
  expectNoText(UNREADABLE);
  await type('Bib', '377');
  await expectText(UNREADABLE);

  mendRoster();
  await press('Try again');
  await phone.advance(5000);
  expect(await race.records()).toMatchObject([{ bib: '377', status: 'draft' }]);
});

test('a new record is opened and left without reading the other records', async () => {
  const race = await stageFakeRace();
  const record = await race.addRecord({ by: 'giulia', bib: '377' });
  const { phone } = await openHome('giulia', { race });
  const { values } = phone.services.disks.get(`user-${race.giulia.id}`);

  // Too many pages for the home to count at once, and none that can be read.
  for (let page = 1; page <= 10; page += 1) values.set(`rows/${record.eventId}/intervention/${page}`, '{');
  await phone.relaunch();
  await press('New intervention');
  await press('Back');

  expectNoText(UNREADABLE);
  expect(screen.getByRole('button', { name: 'New intervention' })).toBeOnTheScreen();
});

test('data saved by a newer version asks for an update', async () => {
  const { race, phone } = await phoneWithUnsentRecord();
  const { values } = phone.services.disks.get(`user-${race.giulia.id}`);

  values.set('outbox', JSON.stringify({ ...JSON.parse(values.get('outbox')), _persist: { version: 999 } }));
  await phone.relaunch();

  await expectText('Update Staffetta');
  expectNoText(UNREADABLE);
});

test('a slow keychain shows the splash, never the sign-in form', async () => {
  const { phone } = await openHome();

  jest.spyOn(phone.services.secrets, 'read').mockReturnValue(new Promise(() => {}));
  await phone.relaunch();

  expect(screen.getByLabelText('Loading…')).toBeOnTheScreen();
  expectNoText('Sign in');
});

test('mounting the root again keeps the one session', async () => {
  const race = await stageFakeRace();
  const { services } = createTestPhone(race.server, { locale: 'en' });
  const App = createApp(services);

  await renderAsync(<App />);
  await signIn(race.giulia);
  await screen.findByText(race.event.name);

  const opened = jest.spyOn(services.storage, 'open');

  await screen.unmountAsync();
  await renderAsync(<App />);

  await expectText(race.event.name);
  expect(opened).not.toHaveBeenCalled();
});

test('a screen that crashes loses nothing typed', async () => {
  function BrokenPicker() {
    throw new Error('The picker crashed');
  }

  const { race, phone } = await openHome('giulia', { services: { DateTimePicker: BrokenPicker } });

  jest.spyOn(console, 'error').mockImplementation(() => {});
  await startDraft(phone, '1284');
  await press(phone.t('editor.menu.title'));
  await press(phone.t('editor.place.title'));
  await press(new RegExp(phone.t('record.field.startedAt')));
  await expectText('This screen stopped working');

  await phone.advance(30_000);
  expect(await race.records()).toMatchObject([{ complaint: 'blisters', status: 'draft' }]);

  await press('Try again');
  await expectText('To finish');
  await expectText('1284 · Marco Bellini');
});
