import { screen } from '@testing-library/react-native';

import { assess, leaveBy, openHome, openNewRecord, press } from '../support/editor.js';
import { stageFakeRace } from '../support/render-app.jsx';

const FIX = { lat: 46.5, lon: 12.1, accuracyM: 6 };

/** A new record on a phone whose GPS answers after `delayMs`, with a fix `ageMs` old. */
async function openWithGps({ delayMs, ageMs = 0 }) {
  const race = await stageFakeRace();
  const { clock } = race.server;
  const at = clock.now() - ageMs;
  const getFix = () => new Promise((resolve) => clock.after(delayMs, () => resolve({ ...FIX, at })));

  return openNewRecord({ services: { location: { getFix } } }, race);
}

test('a fix at 2 s shows in the header and outlives the 20 s deadline', async () => {
  const phone = await openWithGps({ delayMs: 2000 });

  expect(screen.getByRole('button', { name: /finding location…/ })).toBeOnTheScreen();
  await phone.advance(21_000);
  expect(screen.getByRole('button', { name: /location ±6\sm/ })).toBeOnTheScreen();
  await assess();
  await leaveBy('Close record');

  expect(await phone.sent()).toMatchObject([{ ...FIX, locationMissing: false }]);
});

test('a record closed before its fix takes it, and is sent after that', async () => {
  const phone = await openWithGps({ delayMs: 8000 });

  await assess();
  await leaveBy('Close record');
  expect(await phone.sent()).toEqual([]);
  await phone.advance(3000);

  expect(await phone.sent()).toMatchObject([{ ...FIX, locationMissing: false, status: 'closed' }]);
});

test('a fix 40 minutes old is not used', async () => {
  const phone = await openWithGps({ delayMs: 0, ageMs: 40 * 60_000 });

  await phone.advance(20_000);
  expect(screen.getByRole('button', { name: /no GPS signal/ })).toBeOnTheScreen();
  await assess();
  await leaveBy('Close record');

  expect(await phone.sent()).toMatchObject([{ locationMissing: true, status: 'closed' }]);
});

test.each([
  ['fix', false],
  ['disabled', true],
])('in airplane mode, with the GPS at "%s", a record saves with locationMissing %s', async (gps, locationMissing) => {
  const race = await stageFakeRace();
  const phone = await openHome(race, race.giulia, { gps });

  await phone.setAirplaneMode(true);
  await press('New intervention');
  await assess();
  await leaveBy('Close record');
  await phone.setAirplaneMode(false);

  expect(await phone.sent()).toMatchObject([{ locationMissing, status: 'closed' }]);
});

test('a draft reopened before its fix still takes it', async () => {
  const phone = await openWithGps({ delayMs: 8000 });

  await phone.setAirplaneMode(true);
  await assess();
  await leaveBy('Save draft');
  await press(/Blisters/);
  await phone.advance(8000);
  await leaveBy('Close record');
  await phone.setAirplaneMode(false);

  expect(await phone.sent()).toMatchObject([{ ...FIX, locationMissing: false, status: 'closed' }]);
});
