import { screen } from '@testing-library/react-native';

import { renderApp, stageFakeRace } from '../support/render-app.jsx';
import {
  closeRecord,
  expectNoText,
  expectText,
  failure,
  interceptable,
  openHome,
  press,
  signIn,
  type,
} from '../support/steps.js';

let race;

beforeEach(async () => {
  race = await stageFakeRace();
});

test('an empty form says what to type, and asks the server nothing', async () => {
  await renderApp(race);
  race.server.requests.length = 0;
  await press('Sign in');

  await expectText('Enter your e-mail.');
  await expectText('Enter your password.');
  expect(race.server.requests).toEqual([]);
});

test('a wrong password tells nothing about a pending account', async () => {
  await renderApp(race);
  await signIn({ ...(await race.enrol()), password: 'not her password' });

  await expectText('The e-mail or the password is wrong.');
  expectNoText('Awaiting approval');
});

test('someone awaiting approval checks again without typing, and gets in once approved', async () => {
  const chiara = await race.enrol();
  const phone = await renderApp(race);

  await signIn(chiara);
  await press('Check again');
  await expectText('Nothing has changed yet.');

  await phone.setAirplaneMode(true);
  await press('Check again');
  await expectText(/There is no signal/);
  await expectText('Awaiting approval');

  await phone.setAirplaneMode(false);
  await race.admin.post(`/users/${chiara.id}/approve`, { role: 'operator' });
  await press('Check again');
  await expectText('No events assigned');
});

test('a rejected user reads the reason as it was typed', async () => {
  const chiara = await race.enrol();

  await race.admin.post(`/users/${chiara.id}/reject`, { reason: "Non risulta all'albo <TN>" });
  await renderApp(race);
  await signIn(chiara);

  await expectText('Request rejected');
  await expectText("Non risulta all'albo <TN>");
});

test('a throttled sign-in says how long to wait', async () => {
  const link = interceptable(race.server);

  link.answer = () => failure(429, 'too_many_attempts', { retryAfterS: 250 });
  await renderApp(race, null, { services: { transport: link.transport } });
  await signIn(race.giulia);

  await expectText('Try again in 5 minutes.');
});

test('with no signal the form says so, and keeps what was typed for the next try', async () => {
  const phone = await renderApp(race);

  await phone.setAirplaneMode(true);
  await signIn(race.giulia);
  await expectText(/Signing in needs a connection/);

  await phone.setAirplaneMode(false);
  await press('Sign in');
  await expectText(race.event.name);
});

test('a change of language keeps what was typed, rewords an error, and outlives a relaunch', async () => {
  const phone = await renderApp(race);

  await type('E-mail', 'giulia@example.org');
  await press('Sign in');
  await press('Italiano', 'radio');

  await expectText('Inserisci la password.');
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('giulia@example.org');

  await phone.relaunch();
  await expectText('Assistenza sanitaria in gara');
});

test('a suspended user is told what is unsent, and it leaves once they are restored', async () => {
  const { phone } = await openHome('giulia', { race });

  await phone.setAirplaneMode(true);
  await closeRecord(phone, '377');
  await race.admin.post(`/users/${race.giulia.id}/suspend`);
  await phone.setAirplaneMode(false);

  await expectText('Account suspended');
  await expectText(/administrator must restore.*1 item has not been sent/);

  await signIn(race.giulia);
  await screen.findByText('Check again');
  await race.admin.post(`/users/${race.giulia.id}/restore`);
  await press('Check again');
  await expectText(race.event.name);
  expect(await race.records()).toHaveLength(1);
});

test('a revoked session returns to sign-in and says why', async () => {
  const link = interceptable(race.server);
  const { phone } = await openHome('giulia', { race, services: { transport: link.transport } });

  link.answer = () => failure(401, 'unauthenticated');
  await phone.advance(30_000);

  await expectText('Your session has ended');
  await expectText('Sign in again to go on.');
});
