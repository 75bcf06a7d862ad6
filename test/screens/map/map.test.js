import { shifted } from '@staffetta/domain/geo';
import { act, fireEventAsync, screen, waitFor, within } from '@testing-library/react-native';

import { STATIONS } from '../../../dev/demo/places.js';
import { outboxItem } from '../../../dev/race-client.js';
import { addSeenAlert, reportPosition } from '../../support/race-whereabouts.js';
import { MapWithoutTiles } from '../support/plain-map.jsx';
import { stageFakeRace } from '../support/render-app.jsx';
import { expectNoText, expectText, openHome, press, pressLast, type } from '../support/steps.js';

const north = (northM) => shifted(STATIONS.rifugio, { northM });
const map = () => screen.getByLabelText('Map of the event');
const labels = () => map().props.markers.map(({ label, severity }) => label ?? severity);
const marker = (name) => map().props.markers.find(({ spokenLabel }) => spokenLabel.startsWith(name));
const tap = (name) => fireEventAsync.press(within(map()).getByRole('button', { name }));

let race;

const report = (person, place, agoMs) => reportPosition(race.server, race, race[person], place, agoMs);
const addAlert = (fields) => addSeenAlert(race.server, race, { by: race.paolo, seenBy: race.giulia, ...fields });

async function openMap(person = 'giulia', options) {
  await race.server.clock.advance(2000);

  const { phone } = await openHome(person, { race, live: true, ...options });

  await press(/^Map/);
  await phone.advance(2000);

  return phone;
}

beforeEach(async () => {
  race = await stageFakeRace();
});

test('shows the active stations, and on a tap the card and radius of one', async () => {
  await race.setUp('station', 'put', { ...STATIONS.lago, active: false });
  await openMap();

  expect(labels()).toEqual(['PMA Malga', 'PMA Rifugio Alto']);

  await tap(/^PMA Rifugio Alto/);
  await expectText('Giulia Ferri, Paolo Riva');
  await expectText('46.51980° N, 12.01920° E');
  expect(map().props.circles).toMatchObject([{ lat: STATIONS.rifugio.lat, radiusM: 200 }]);
});

test('namesakes are told apart by their post, and at one post by when they registered, as in the coverage', async () => {
  const joiners = { 'Gino Ferri': 'malga', 'Luca Conti': 'rifugio', 'Paolo Riva': 'rifugio' };

  for (const [index, [fullName, station]] of Object.entries(joiners).entries()) {
    const joiner = await race.enrol({ role: 'operator', profession: 'doctor', fullName });

    await race.setUp('assignment', 'put', { userId: joiner.id, stationId: race.stations[station].id });
    await reportPosition(race.server, race, joiner, north(3000 * (index + 1)));
  }

  await openMap('elena');

  expect(labels()).toEqual(expect.arrayContaining(['Gino Ferri', 'L. Conti · PMA Rifugio Alto']));

  await press('Back');
  await press(/^Coverage/);
  expect(await screen.findAllByText(/^Doctor · registered .* · Not clocked in/)).toHaveLength(4);

  await press('Back');
  await press(/^Map/);
  expect(marker('Paolo Riva').spokenLabel).toMatch(/registered/);
  expect(marker('Luca Conti').spokenLabel).not.toMatch(/registered/);
});

test('offline, a position turns grey after two minutes and carries its time', async () => {
  await report('luca', north(5000));

  const phone = await openMap();

  await expectText('L. Conti');
  expect(marker('Luca Conti').tone).toBe('team');

  await phone.setAirplaneMode(true);
  await act(async () => race.server.clock.set('2027-06-12T12:32:01Z'));
  await phone.advance(5000);

  expect(marker('Luca Conti')).toMatchObject({ tone: 'stale', label: 'L. Conti · 2 min ago' });
  await expectText('Doctor · last seen 2 min ago');
  await expectText('Last update: 14:30');
});

test('after a relaunch with no signal, the team is where it was last seen, until the user signs out', async () => {
  const place = { lat: 46.564321, lon: STATIONS.rifugio.lon };
  const isOnDisk = () =>
    [...phone.services.disks.values()].some(({ values }) => [...values.values()].join().includes(place.lat));

  await report('luca', place, 5 * 60_000);

  const phone = await openMap();

  await phone.advance(10_000);
  await phone.setAirplaneMode(true);
  await phone.relaunch();
  await press(/^Map/);
  await expectText('Doctor · last seen 5 min ago');
  expect([marker('Luca Conti'), isOnDisk()]).toMatchObject([{ ...place, tone: 'stale' }, true]);

  await press('Back');
  await press('Settings');
  await press('Sign out');
  await pressLast(/^Sign out/);
  await waitFor(() => expect(isOnDisk()).toBe(false));
});

test('on duty with no signal, the map still follows its own user', async () => {
  const { phone } = await openHome('giulia', { race, live: true });

  await phone.setAirplaneMode(true);
  await phone.advance(4000);
  await press(/Alerts cannot reach you/);
  await press('Go on call');
  await press('Close');
  await press(/^Map/);
  await phone.advance(180_000);

  await expectText(phone.t('map.nearestTo.person'));
});

test('a vehicle is where its crew is, and stands for them among the nearest to an alert', async () => {
  await race.setUp('assignment', 'put', { userId: race.luca.id, vehicleId: race.vehicles.alfa2.id });
  await report('luca', north(3420));
  await report('elena', north(4100), 3 * 60_000);
  await report('paolo', north(3000));
  await addAlert(north(3000));
  await openMap();
  await expectText('420 m');

  const rows = screen.getAllByRole('button', { name: /\d k?m$/ });

  expect(rows).toHaveLength(3);
  expect(rows[0]).toHaveTextContent(/Alfa 2.*420 m/);
  expect(rows[1]).toHaveTextContent(/Elena Moretti.*last seen 3 min ago.*1\.1 km/);
  expect(rows[2]).toHaveTextContent(/PMA Rifugio Alto.*3 km/);
});

test('filters hide their layer but never an open alert, and an ended one is gone', async () => {
  const { id, eventId } = await addAlert(north(9000));

  await race.paolo.api.send([outboxItem('alert', 'end', { id, eventId })]);
  await addAlert(north(3000));
  await report('luca', north(6000));
  await openMap();
  await press('Stations', 'checkbox');
  expect(labels()).toEqual(['Alert · 14:30', 'L. Conti']);

  await press('Teams', 'checkbox');
  expect(labels()).toEqual(['Alert · 14:30']);
});

test('an alert with no fix goes where its sender was last seen, and says so', async () => {
  await report('paolo', north(3000), 5 * 60_000);
  await addAlert();
  await openMap();

  await expectText('The alert has no position: this is where its sender was last seen (5 min ago).');
  expect(marker('Alert').lat).toBeCloseTo(north(3000).lat, 5);
});

test.each([
  [{}, 'The alert has no position. Ask for it by radio.'],
  [
    { ...north(3000), fixAt: '2027-06-12T12:10:00.000Z' },
    'The alert’s position was taken 20 min ago. Check it by radio.',
  ],
])('warns of an alert whose place is in doubt: %#', async (fields, warning) => {
  await addAlert(fields);
  await openMap();

  await expectText(warning);
});

test('a coordinator sees the gravest class at a post, and each of its records on a tap', async () => {
  await race.addRecord();
  await race.addRecord({ bib: '902', schwellnus: 'III' });
  await openMap('elena');

  expect(marker('PMA Rifugio Alto').severity).toBe('III');

  await tap(/^PMA Rifugio Alto/);
  await press(/902 · Jonas Huber/);
  await expectText('Open the record');
  await expectText('377 · Élodie Marchand');
});

test('a coordinator sees how many are on shift at each station', async () => {
  const { id: stationId, lat, lon } = race.stations.malga;
  const shift = { id: crypto.randomUUID(), eventId: race.event.id, kind: 'in', at: race.event.startAt, accuracyM: 8 };

  await race.luca.api.send([outboxItem('shift', 'create', { ...shift, stationId, lat, lon })]);
  await openMap('elena');

  expect(marker('PMA Malga').spokenLabel).toMatch(/1 on shift$/);
  expect(marker('PMA Rifugio Alto').spokenLabel).toMatch(/nobody on shift$/);
});

test('a ringing alert leads to the map, centred on it', async () => {
  await openHome('luca', { race, live: true });
  await act(() => addAlert(north(3000)));
  await screen.findByText('Seen');
  await fireEventAsync.press(screen.getAllByRole('button', { name: 'Map' }).at(-1));
  await expectText('Nearest to the alert');

  const { region } = map().props;

  expect((region.north + region.south) / 2).toBeCloseTo(north(3000).lat, 5);
});

test('an operator gets no record pins, not even their own', async () => {
  await race.addRecord();
  await openMap();

  expect(marker('PMA Rifugio Alto').severity).toBeUndefined();
  expect(screen.queryByRole('checkbox', { name: 'Interventions' })).toBeNull();
});

test('falls back on the list when tiles do not load, where someone unlocated is said to be so', async () => {
  const phone = await openMap('giulia', { services: { MapView: MapWithoutTiles } });

  expectNoText('The map is not loading');
  await phone.advance(8000);
  await expectText('The map is not loading');
  await expectText('PMA Malga');

  await type('Person, vehicle or station', 'CONTI');
  await expectText('Doctor · position unknown');
  expectNoText('PMA Malga');
});

test('stays on the map once its tiles have loaded, with the list one tap away', async () => {
  const phone = await openMap();

  await phone.advance(9000);
  await press('Show the list');
  expectNoText('The map is not loading');
  await press(/PMA Malga/);

  expect(map().props.markers).toMatchObject([{ label: 'PMA Malga', selected: true }]);
});

test('finds the user, or says how to let it', async () => {
  const phone = await openMap('giulia', { gps: 'denied' });

  await press('Show where I am');
  await expectText('Location is off, or not allowed for Staffetta.');

  phone.setGps('fix');
  await press('Show where I am');
  await expectText('You · PMA Rifugio Alto');
  await expectText('Nearest to you');
  await press(/PMA Malga/);
  await expectText('13.1 km from you, to the north-east');
});

test('says what will appear in an event with nothing set up', async () => {
  for (const { id } of Object.values(race.stations)) await race.setUp('station', 'delete', { id });
  await openMap('elena');

  await expectText('Nothing to show yet');

  await press('Show where I am');
  await expectText('Elena Moretti (you)');
  await expectText(/^The course and the stations appear/);
});
