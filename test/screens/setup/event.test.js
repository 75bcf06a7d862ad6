import { screen, waitFor } from '@testing-library/react-native';

import { LANDSLIDE, suspension } from '../../support/alert-items.js';
import { renderApp, stageFakeRace } from '../support/render-app.jsx';
import { expectNoText, expectText, interceptable, openHome, press, type } from '../support/steps.js';
import { expectStored, openSetup, stored } from './steps.js';

const eventsOf = async ({ api }) => (await api.get('/events')).events;

test('an operator is offered no setup', async () => {
  await openHome('giulia');

  expectNoText('Setup');
  await press('Back');
  await expectText('Events');
  expectNoText('New event');
});

test('a second event takes its times in its own zone, and its end follows its start', async () => {
  const race = await stageFakeRace();
  const phone = await renderApp(race, race.elena);

  await press('New event');
  await press('Create event');
  await expectText(phone.t('common.invalid.required'));
  await type('Event name', 'Grand Raid');
  await press(/^Start date/);
  phone.pickDateTime(new Date('2027-10-14T12:00'));
  await press(/^Start time/);
  phone.pickDateTime(new Date('2027-10-14T22:00'));
  await press(/^Time zone/);
  await type('Search for a city', 'réunion');
  await press(/^Reunion/, 'radio');
  await press('Create event');
  await expectText('Choose an end that comes after the start.');
  await press(/^End date: 14 Oct/);
  phone.pickDateTime(new Date('2027-10-17T12:00'));
  await press('Create event');

  await expectText('Planned · Grand Raid');
  await waitFor(async () =>
    expect(await eventsOf(race.elena)).toContainEqual(
      expect.objectContaining({
        startAt: '2027-10-14T18:00:00.000Z',
        endAt: '2027-10-17T14:00:00.000Z',
        timeZone: 'Indian/Reunion',
      }),
    ),
  );
});

test('an edit made offline leaves alone what someone else changed meanwhile', async () => {
  const { race, phone } = await openSetup(/^Event and course/);

  await phone.setAirplaneMode(true);
  await race.setUp('event', 'put', { name: 'Trail accorciato', status: 'closed' });
  await type('Emergency number (optional)', '\u202a+39 333\u20111234567\u202c');
  await press('Save');
  await phone.setAirplaneMode(false);

  await expectStored(race, 'event', { name: 'Trail accorciato', status: 'closed', emergencyPhone: '+39 333-1234567' });
});

test('starting early names what is still missing', async () => {
  const race = await stageFakeRace();

  await race.setUp('event', 'put', { status: 'planned' });
  await openSetup('Start medical cover', { race });
  await expectText(/^Still to do: Event and course, .*Checklists\./);
  await press('Start');

  expect(await screen.findByRole('button', { name: 'New intervention' })).toBeOnTheScreen();
  await expectStored(race, 'event', { status: 'active' });
});

test('histories are deleted only for a closed event, and only with a connection', async () => {
  const race = await stageFakeRace();
  const link = interceptable(race.server);
  const statusAtDeletion = [];

  await openSetup(null, { race, services: { transport: link.transport } });
  expectNoText('Delete all medical histories');

  link.answer = () => ({ status: 200, data: '<html>Hotel Wi-Fi</html>' });
  await press(/^Close the event/);
  await press('Close event');
  await press(/^Delete all medical histories/);
  await press('Delete');
  await expectText(/Wi-Fi/);

  link.answer = async ({ method, url }) => {
    if (`${method} ${url}` !== `delete /events/${race.event.id}/histories`) return null;
    statusAtDeletion.push((await stored(race, 'event'))[0].status);

    return { status: 200, data: { deleted: 1200 } };
  };

  await press(/^Delete all medical histories/);
  await press('Delete');

  await expectText('1,200 medical histories deleted');
  expect(statusAtDeletion).toEqual(['closed']);
});

test('a race called off while suspended is closed without a resume, and keeps its banner', async () => {
  const race = await stageFakeRace();

  await race.elena.api.send([suspension(race.event.id)]);
  await openSetup(/^Close the event/, { race });
  await press('Close event');

  await expectStored(race, 'event', { status: 'suspended', statusOnResume: 'closed' });
  await expectText('Delete all medical histories');
  await expectText(`Closed · ${race.event.name}`);
  await expectText(new RegExp(LANDSLIDE));
  await press('Back');
  await press('Back');
  await expectText('Events');
  await expectText('Closed');
  expectNoText('Suspended');
});

test('deleting the only event leads back to creating the first', async () => {
  const { race } = await openSetup(/^Delete the event/);

  await press('Delete');

  await expectText('Create your first event');
  await waitFor(async () => expect(await eventsOf(race.giulia)).toEqual([]));
});

test('an event with records says why it cannot be deleted', async () => {
  const race = await stageFakeRace();

  await race.addRecord();

  const { phone } = await openSetup(null, { race });

  await expectText(phone.t('errors.event_has_records'));
  expect(screen.queryByRole('button', { name: /^Delete the event/ })).toBeNull();
});
