import { screen, waitFor } from '@testing-library/react-native';

import { emergency, ending, LANDSLIDE, resumption, suspension } from '../../support/alert-items.js';
import { renderApp, stageFakeRace } from '../support/render-app.jsx';
import { expectNoText, expectText, press } from '../support/steps.js';
import { openLiveHome, secondsAgo, sendAs } from './steps.js';

test('several alerts queue with emergencies first, in the reader’s language, and a lock screen shows no message', async () => {
  const { phone, race } = await openLiveHome();
  const message = 'Classe IV, Arresto o decesso · Collasso · Serve il DAE · Jonas Huber, al ponte';

  await sendAs(race, 'elena', suspension(race.event.id));
  await sendAs(race, 'luca', emergency(race.event.id, { at: secondsAgo(race, 2), message }));
  await sendAs(race, 'paolo', emergency(race.event.id, { at: secondsAgo(race, 1) }));
  await expectText('2 more alerts');
  await expectText('Class IV, Arrest or death · Collapse · AED needed · Jonas Huber, al ponte');
  expect(JSON.stringify(phone.conditions.ringing)).not.toMatch(/Huber|Frana/);

  await press('I’m going');
  await expectText('Paolo Riva · PMA Rifugio Alto');
  await press('Seen');
  await expectText('Event suspended');
  await press('Seen');

  await expectText('2 open alerts');
  await expectText(LANDSLIDE);
  expect(phone.conditions).toMatchObject({ ringing: [], rings: 3 });
  await waitFor(async () => expect(await race.rows('alertAnswer')).toHaveLength(3));
});

test('an alert that arrives late shows its age, and an old fix its own in place of a distance', async () => {
  const { race } = await openLiveHome();
  const { lat, lon } = race.stations.malga;

  await sendAs(
    race,
    'luca',
    emergency(race.event.id, { at: secondsAgo(race, 600), fixAt: secondsAgo(race, 900), lat, lon }),
  );
  await expectText('14:20 · 10 min ago');
  await expectText('Position taken 15 min ago: check by radio');
  expectNoText(/from you/);
});

test('ended alerts and an old resume are listed, and do not ring', async () => {
  const race = await stageFakeRace();

  await sendAs(race, 'luca', ending(await sendAs(race, 'luca', emergency(race.event.id))));
  await sendAs(race, 'elena', resumption(await sendAs(race, 'elena', suspension(race.event.id))));
  await race.server.clock.advance(2 * 3_600_000);

  const { phone } = await openLiveHome('giulia', { race });

  await press(/^Alerts/);
  for (const kind of ['Emergency', 'Suspension', 'Resumption']) await expectText(kind);
  expect(phone.conditions.rings).toBe(0);
});

test('going to an alert opens its map from home, and leaves a record being written in front', async () => {
  const { race } = await openLiveHome();

  await sendAs(race, 'luca', emergency(race.event.id));
  await press('I’m going');
  expect(await screen.findByRole('heading', { name: 'Map' })).toBeOnTheScreen();

  await press('Back');
  await press('New intervention');
  await sendAs(race, 'paolo', emergency(race.event.id));
  await press('I’m going');
  expect(screen.queryByRole('heading', { name: 'Map' })).toBeNull();
});

test('an answer given with no signal says that it has not left', async () => {
  const { phone, race } = await openLiveHome();

  await sendAs(race, 'luca', emergency(race.event.id));
  await screen.findByRole('button', { name: 'I’m going' });
  await phone.setAirplaneMode(true);
  await press('I’m going');
  await expectText(phone.t('alerts.unsent.answer'));
});

test('on a full disk an alert still rings, and still gets out of the way', async () => {
  const { phone, race } = await openLiveHome();

  for (const { values } of phone.services.disks.values()) {
    values.set = () => {
      throw new Error('No space left');
    };
  }

  await sendAs(race, 'luca', emergency(race.event.id));
  await press('I’m going');
  await expectText(/^Your answer is not delivered/);
  expectNoText('I’m going');
  expect(phone.conditions).toMatchObject({ ringing: [], rings: 1 });
});

test('an alert reaches the event picker, names its event and leads to its map', async () => {
  const race = await stageFakeRace();
  const phone = await renderApp(race, race.giulia, { live: true });
  const { lat, lon } = race.stations.malga;

  await expectText(race.event.name);
  await sendAs(race, 'luca', emergency(race.event.id, { lat, lon }));
  await waitFor(() => expect(screen.getAllByText(race.event.name)).toHaveLength(2));
  await press('Map');
  await expectText(phone.t('map.nearestTo.alert'));
});
