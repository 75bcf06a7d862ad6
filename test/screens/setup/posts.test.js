import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { stageFakeRace } from '../support/render-app.jsx';
import { expectNoText, expectText, press, pressLast, type } from '../support/steps.js';
import { expectStored, onDisk, openSetup, stored } from './steps.js';

const position = () => screen.getByLabelText('Position');

test('a station says what is wrong at each field, and takes pasted degrees, minutes and seconds', async () => {
  const { race } = await openSetup(/^Stations/);

  await press('Add station');
  await type('Name', 'Forcella');
  await type('Position', 'https://maps.app.goo.gl/Xy12');
  await type('Radius', '1.000');
  await press('Save');
  await expectText(/^This link holds no coordinates/);
  await expectText(/^Enter whole metres/);

  await type('Position', `46°30'00"N 12°15'00"E`);
  await type('Radius', '');
  await press(/^Active station/, 'checkbox');
  await press('Save');

  await expectText('Inactive');
  await expectStored(race, 'station', { name: 'Forcella', lat: 46.5, lon: 12.25, radiusM: 200, active: false });
});

test('the GPS says why it gave no position, and gives one when it can', async () => {
  const { phone, race } = await openSetup(/^Stations/, { gps: 'denied' });

  await press('Add station');
  await press('I am here');
  await expectText(phone.t('editor.place.cause.denied'));
  phone.setGps('fix');
  await press('I am here');

  await expectText('From the GPS, to within 8 m.');
  expect(position().props.value).toContain(race.stations.rifugio.lat.toFixed(5));
});

test('a late fix does not replace a tap on the map, and leaving asks first', async () => {
  let deliver;
  const location = { getFix: () => new Promise((resolve) => (deliver = resolve)) };
  const { race } = await openSetup(/^Stations/, { services: { location } });

  await press('Add station');
  await press('I am here');
  await fireEventAsync.press(screen.getByLabelText(/^Map: tap/), { lat: 46.1, lon: 12.2 });
  await act(async () => deliver({ lat: 45, lon: 9, accuracyM: 5, at: race.server.clock.now() }));
  await press('Back');
  await press('Keep editing');

  expect(position()).toHaveDisplayValue('46.10000° N, 12.20000° E');
});

test('deleting a station shows its staff as without one, until they are moved', async () => {
  const { race } = await openSetup(/^Stations/);

  await press(new RegExp(race.stations.malga.name));
  await press('Delete station');
  await press('Delete');
  await press('Back');
  await press(/1 without a station/);
  await press(/^Luca Conti/);
  await press(/^Vehicle/);
  await press(/^Alfa 2/, 'radio');
  await press('Save');

  await expectText('Vehicle crews');
  expectNoText('Without a station');
  await expectStored(race, 'assignment', { userId: race.luca.id, vehicleId: race.vehicles.alfa2.id });
});

test('the hub counts the active stations that nobody staffs, but for AED points', async () => {
  const race = await stageFakeRace();

  for (const station of [{ type: 'backpack' }, { type: 'aed' }, { type: 'base', active: false }])
    await race.setUp('station', 'put', { name: 'Forcella', lat: 46.5, lon: 12.1, ...station });
  await openSetup(null, { race });

  expect(await screen.findByRole('button', { name: /^Staff/ })).toHaveTextContent(/1 station with no staff.*To do/);
});

test('the hub counts vehicles by type, in whichever language they were entered', async () => {
  await openSetup(/^Vehicles/);

  for (const [callSign, kind] of [
    ['Alfa 3', 'ambulance'],
    ['Neve 1', 'Snowcat'],
  ]) {
    await press('Add vehicle');
    await type('Call sign', callSign);
    await type('Type', kind);
    await press('Save');
  }

  await press('Back');
  await expectText('2 ambulances, Snowcat × 1');
});

test('anyone can be removed from the staff but its last coordinator', async () => {
  const { phone, race } = await openSetup(/^Staff/);

  await press(/^Paolo Riva/);
  await press('Remove from the event');
  await press('Remove');
  await press(/^Elena Moretti/);

  await expectText(phone.t('errors.last_coordinator'));
  expectNoText('Remove from the event');
  await waitFor(async () =>
    expect((await stored(race, 'assignment')).map(({ userId }) => userId)).not.toContain(race.paolo.id),
  );
});

test('a vehicle type chosen in Italian reads in English', async () => {
  await openSetup(/^Vehicles/);
  await expectText('Ambulance · no staff');
});

test('two people of one name are told apart by when they registered', async () => {
  const race = await stageFakeRace();

  for (const fullName of ['Ugo Bassi', 'UGO BASSI', 'Irene Zanon']) await race.enrol({ role: 'operator', fullName });
  await openSetup(/^Staff/, { race });
  await press('Add staff');

  expect(await screen.findAllByText(/registered \d+ \w+ \d{4}/)).toHaveLength(2);
  expect(screen.getByRole('checkbox', { name: /^Irene Zanon/ })).not.toHaveTextContent(/registered/);
});

test('staff are assigned offline after a relaunch, from a list that sign-out clears', async () => {
  const race = await stageFakeRace();
  const chiara = await race.enrol({ role: 'operator' });
  const ugo = await race.enrol({ role: 'operator', fullName: 'Ugo Bassi' });

  await race.enrol({ role: 'operator', fullName: 'Irene Zanon' });
  await race.enrol({ fullName: 'Not Approved' });

  const { phone } = await openSetup(null, { race });

  await phone.setAirplaneMode(true);
  await phone.relaunch();
  await press(/^Setup/);
  await press(/^Staff/);
  await press('Add staff');
  await expectText(phone.t('events.listedAt', { when: '14:30' }));
  expectNoText(/Not Approved|Giulia/);
  await press(/^Chiara Longo/, 'checkbox');
  await press(/^Ugo Bassi/, 'checkbox');
  await press(/^Station/);
  await press(new RegExp(race.stations.malga.name), 'radio');
  await press('Add 2 people');
  await screen.findByRole('button', { name: /^Ugo Bassi/ });
  await phone.setAirplaneMode(false);

  for (const { id } of [chiara, ugo])
    await expectStored(race, 'assignment', { userId: id, stationId: race.stations.malga.id });

  expect(onDisk(phone)).toContain('Irene Zanon');
  await press('Back');
  await press('Back');
  await press('Settings');
  await press('Sign out');
  await pressLast('Sign out');
  await screen.findByRole('button', { name: 'Sign in' });
  expect(onDisk(phone)).not.toContain('Irene Zanon');
});
