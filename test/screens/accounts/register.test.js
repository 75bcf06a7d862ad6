import { screen, waitFor } from '@testing-library/react-native';

import { renderApp, stageFakeRace } from '../support/render-app.jsx';
import { expectNoText, expectText, interceptable, press, type } from '../support/steps.js';

async function fillIn({ email = 'nora.bassi@example.org', password = 'tre cime di lavaredo' } = {}) {
  await press('Request an account');
  await type('Full name', 'Nora Bassi');
  await type('E-mail', email);
  await type('Password', password);
  await press('Volunteer', 'radio');
}

const applicants = async (race) => (await race.admin.get('/users?status=pending')).users;

test('a doctor must give a licence, and one typed before choosing volunteer is not sent', async () => {
  const race = await stageFakeRace();

  await renderApp(race, null);
  await fillIn({ password: 'short' });
  await press('Doctor', 'radio');
  await press('Send the request');

  await expectText('Doctors and nurses must give their licence number.');
  expect(screen.getByLabelText('Password')).toHaveProp('aria-invalid', true);

  await type('Licence number', 'BL-77');
  await type('Password', 'long enough now');
  await press('Volunteer', 'radio');
  await press('Send the request');

  await expectText('Awaiting approval');
  expect(await applicants(race)).toMatchObject([{ profession: 'volunteer', licenceNo: null, locale: 'en' }]);
});

test('the form names the location data, and reading the whole notice or going back loses nothing unasked', async () => {
  await renderApp(await stageFakeRace(), null);
  await fillIn();
  await expectText(/records your location when you clock in/);
  await press('Read the privacy notice');
  await expectText(/Only the latest position is kept/);
  await expectText(/^Soccorso delle Cime ODV/);
  await expectText('About your data, write to privacy@example.org');
  await expectText(/kept for 10 years/);
  await press('Close');
  await waitFor(() => expect(screen.queryByText('Your rights', { includeHiddenElements: true })).toBeNull());
  await press('Back');
  await press('Keep editing');

  expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Nora Bassi');
});

test('an address that is taken, in any case, is refused at its field', async () => {
  const race = await stageFakeRace();

  await renderApp(race, null);
  await fillIn({ email: ` ${race.giulia.email.toUpperCase()}` });
  await press('Send the request');

  await expectText('An account with this e-mail already exists.');
  expect(screen.getByLabelText('E-mail')).toHaveProp('aria-invalid', true);
});

test('neither a lack of signal nor a captive portal passes for a request sent', async () => {
  const race = await stageFakeRace();
  const link = interceptable(race.server);

  await renderApp(race, null, { services: { transport: link.transport } });
  await fillIn();

  link.answer = () => ({ status: 200, data: '<html>Hotel Wi-Fi</html>' });
  await press('Send the request');
  await expectText(/This network does not reach the server/);

  link.answer = () => Promise.reject({ isAxiosError: true });
  await press('Send the request');
  await expectText(/This needs a connection/);
  expectNoText('Awaiting approval');

  link.answer = () => null;
  await press('Send the request');
  await expectText('Awaiting approval');
});
