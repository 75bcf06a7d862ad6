import { MINUTE_MS } from '@staffetta/domain/time-units';
import { screen } from '@testing-library/react-native';

import { suspension } from '../../support/alert-items.js';
import { pulledBy, shiftItem } from '../../support/race-duty.js';
import { press } from '../support/editor.js';
import { stageFakeRace } from '../support/render-app.jsx';
import { expectNoText, expectText, openHome } from '../support/steps.js';
import { leaveApp, pressTwice, returnToApp } from './steps.js';

const startButton = () => screen.getByRole('button', { name: 'Start shift' });

async function delivered({ phone, race }) {
  await phone.advance(5000);

  return pulledBy(race, race.elena, 'shift');
}

async function openClockWith(getFix) {
  const race = await stageFakeRace();
  const home = await openHome('giulia', { race });

  home.phone.services.location.getFix = () => getFix(race.server.clock, race.stations);
  await press('Clock in');

  return home;
}

test('in airplane mode a double press clocks in once, and the shift outlives a restart', async () => {
  const home = await openHome();

  await home.phone.setAirplaneMode(true);
  await press('Clock in');
  await expectText('You are at your station');
  await pressTwice('Start shift');
  await home.phone.relaunch();
  await expectText('On shift since 14:30');
  await home.phone.setAirplaneMode(false);

  expect(await delivered(home)).toMatchObject([{ kind: 'in', outOfZone: false, lat: 46.5198 }]);
});

test('without the permission clock-in is blocked, until the user is back from the settings', async () => {
  const { phone } = await openHome('giulia', { gps: 'denied' });

  await press('Clock in');
  await press('Open settings');
  expect(phone.services.location.openSettings).toHaveBeenCalled();
  expect(startButton()).toBeDisabled();

  await leaveApp(phone);
  phone.setGps('fix');
  await returnToApp(phone);
  expect(startButton()).toBeEnabled();
});

test('a 40-minute-old fix from another station is not used, and clock-in is blocked', async () => {
  const { phone } = await openClockWith(async (_clock, { malga }) => ({
    ...malga,
    accuracyM: 5,
    at: Date.parse('2027-06-12T11:50:00Z'),
  }));

  await phone.advance(20_000);
  await expectText(/where you can see the sky/);
  expect(startButton()).toBeDisabled();
});

test('a fix at 2 s outlives the 20 s deadline, and an approximate one asks for precise location', async () => {
  const home = await openClockWith(
    (clock, { rifugio }) =>
      new Promise((resolve) => clock.after(2000, () => resolve({ ...rifugio, accuracyM: 2000, at: clock.now() }))),
  );

  await home.phone.advance(21_000);
  await expectText('Approximate location');
  await press('Start shift');

  expect(await delivered(home)).toMatchObject([{ locationMissing: false, accuracyM: 2000 }]);
});

test('a clock-out needs no fix, and ends the shift though the clock was set back', async () => {
  const home = await openHome();
  const { clock } = home.race.server;

  await home.phone.setAirplaneMode(true);
  await press('Clock in');
  await press('Start shift');
  clock.set(clock.now() - 60 * MINUTE_MS);
  home.phone.setGps('unavailable');
  await press('Clock out');
  await press('End shift');
  await expectText('Off shift');
  await home.phone.setAirplaneMode(false);

  expect(await delivered(home)).toMatchObject([{ kind: 'in' }, { kind: 'out', locationMissing: true }]);
  await expectText('Off shift');
});

test('home offers no clock-in while the event is suspended', async () => {
  const race = await stageFakeRace();

  await race.elena.api.send([suspension(race.event.id)]);
  await openHome('elena', { race });

  await expectText('Clock-in is blocked until the event resumes');
  expectNoText('Clock in');
});

test('the coordinator sees the uncovered station, who is on shift, and why they were out of zone', async () => {
  const race = await stageFakeRace();

  await race.giulia.api.send([shiftItem(race, race.giulia, { northM: 500, note: 'Road closed' })]);
  await openHome('elena', { race });
  await press(/1 station uncovered/);
  await expectText('Stations covered: 1 of 2');
  await expectText('Nurse · On shift since 06:00');

  await press('Back');
  await press(/^To review/);
  await press(/^Clock-in out of zone/);
  await expectText('north of the station');
  await expectText('Road closed');
});
