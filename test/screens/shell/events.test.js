import { act, screen } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import { randomUUID } from 'node:crypto';

import { renderApp, stageFakeRace } from '../support/render-app.jsx';
import { expectNoText, expectText, failure, interceptable, openHome, press } from '../support/steps.js';

const addEvent = (race, name, status, day) =>
  race.setUp('event', 'put', {
    id: randomUUID(),
    name,
    status,
    startAt: `${day}T10:00:00Z`,
    endAt: `${day}T11:00:00Z`,
    timeZone: 'Europe/Rome',
  });

test('a list that has not arrived is loading, out of reach or failed, and never "no events"', async () => {
  const race = await stageFakeRace();
  const link = interceptable(race.server);
  let loseSignal;
  const lost = new Promise((resolve) => (loseSignal = resolve));

  link.answer = ({ url }) =>
    url === '/events' && lost.then(() => Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK)));
  await renderApp(race, race.giulia, { services: { transport: link.transport } });
  await expectText('Looking for your events…');

  await act(async () => loseSignal());
  await expectText('No signal');
  expectNoText('No events assigned');

  link.answer = () => failure(500, 'server_error');
  await press('Try again');
  await expectText('The server has a problem. Try again in a moment.');

  link.answer = () => null;
  await press('Try again');
  await expectText(race.event.name);
});

test('coming back to the picker refreshes it: the event under way, the next ones, then the past', async () => {
  const { race } = await openHome('elena');

  await addEvent(race, 'Trail di marzo', 'closed', '2027-03-01');
  await addEvent(race, 'Trail di ottobre', 'planned', '2027-10-01');
  await addEvent(race, 'Trail di luglio', 'planned', '2027-07-01');
  await press('Back');
  await screen.findByText('Trail di luglio');

  expect(screen.getAllByText(/^Trail /).map(({ props }) => props.children)).toEqual([
    'Trail delle Cime',
    'Trail di luglio',
    'Trail di ottobre',
    'Trail di marzo',
  ]);
  expect(screen.getAllByText('On this phone: works offline')).toHaveLength(1);
});

test('a new assignment appears on return to the foreground', async () => {
  const race = await stageFakeRace();
  const chiara = await race.enrol({ role: 'operator' });
  const phone = await renderApp(race, chiara);

  await screen.findByText('No events assigned');
  await act(async () => {
    await race.setUp('assignment', 'put', { userId: chiara.id });
    phone.services.lifecycle.emit(true);
  });

  await expectText(race.event.name);
});

test('an auditor is offered no event', async () => {
  const race = await stageFakeRace();

  await renderApp(race, await race.enrol({ role: 'auditor' }));

  await expectText('Admin console');
  expectNoText(race.event.name);
});
