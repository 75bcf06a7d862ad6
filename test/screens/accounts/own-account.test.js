import { screen, waitFor } from '@testing-library/react-native';

import { version } from '../../../package.json';
import {
  closeRecord,
  expectNoText,
  expectText,
  failure,
  openHome,
  openHomeOnLink,
  press,
  type,
} from '../support/steps.js';

const accountOf = async ({ api }) => (await api.get('/me')).user;

test('a language chosen with no signal reaches the account when it returns, even after a relaunch', async () => {
  const { race, phone } = await openHome('giulia', { locale: 'it' });

  await phone.setAirplaneMode(true);
  await press('Impostazioni');
  await press('English', 'radio');
  await expectText(`Staffetta, version ${version}`);
  await phone.relaunch();
  await expectText('New intervention');
  expect((await accountOf(race.giulia)).locale).toBe('it');

  await phone.setAirplaneMode(false);
  await waitFor(async () => expect((await accountOf(race.giulia)).locale).toBe('en'));
});

test('a captive portal does not pass for a changed password', async () => {
  const { race, link } = await openHomeOnLink();

  await press('Settings');
  await press('Change password');
  await type('Current password', race.giulia.password);
  await type('New password', 'la seconda password');
  link.answer = () => ({ status: 200, data: '<html>Hotel Wi-Fi</html>' });
  await press('Save');

  await expectText(/This network does not reach the server/);
  expectNoText('Password changed');
});

test('erasure can be requested only once nothing is unsent', async () => {
  const { phone, link } = await openHomeOnLink();

  link.answer = ({ url }) => url === '/sync' && failure(500, 'server_error');
  await closeRecord(phone, '377');
  await press('Settings');
  await press('Data erasure');

  await expectText(/Send everything before you request erasure/);
  expect(await screen.findByRole('button', { name: 'Request erasure' })).toBeDisabled();

  link.answer = () => null;
  await phone.advance(60_000);
  await waitFor(() => expect(screen.getByRole('button', { name: 'Request erasure' })).toBeEnabled());
});

test('with no signal erasure says so, and comes back with the signal', async () => {
  const { phone } = await openHome();

  await phone.setAirplaneMode(true);
  await press('Settings');
  await press('Data erasure');
  await expectText(/This needs a connection/);
  expectNoText('Request erasure');

  await phone.setAirplaneMode(false);
  await expectText('Request erasure');
});
