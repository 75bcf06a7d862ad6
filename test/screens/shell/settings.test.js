import { fireEventAsync, screen } from '@testing-library/react-native';

import { breakableEmail } from '#src/i18n/breakable-email.js';

import { closeRecord, expectNoText, expectText, openHome, press, signIn } from '../support/steps.js';

test('signing out with everything sent warns of nothing, and can be called off', async () => {
  const { race } = await openHome();

  await press('Settings');
  await press('Sign out');
  await expectText('Sign out of this phone?');
  expectNoText(/not been sent|nobody can sign in/);

  await press('Cancel');
  await expectText(breakableEmail(race.giulia.email));
  await expectText('Nurse · Operator');
});

test('signing out offline says what is unsent, and the next user neither sees nor sends it', async () => {
  const { race, phone } = await openHome();

  await phone.setAirplaneMode(true);
  await closeRecord(phone, '377');
  await closeRecord(phone, '58');
  await press('Settings');
  await press('Sign out');
  await expectText(/nobody can sign in on this phone.*2 items have not been sent/s);

  await fireEventAsync.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1));
  await phone.setAirplaneMode(false);
  await signIn(race.paolo);
  await press(new RegExp(race.event.name));

  await expectText(race.stations.rifugio.name);
  await expectText('0 today');
  await expectText('Everything sent');
  expect(await race.records()).toEqual([]);
});
