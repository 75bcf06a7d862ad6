import { screen, waitFor } from '@testing-library/react-native';

import { withAirplaneMode } from '../../../dev/stand-ins/airplane-mode.js';
import { answerTo, emergency, suspension } from '../../support/alert-items.js';
import { stageFakeRace } from '../support/render-app.jsx';
import { expectNoText, expectText, openHome, press, pressLast, startDraft, type } from '../support/steps.js';
import { openLiveHome, secondsAgo, sendAs } from './steps.js';

const expectAlerts = (race, alerts) => waitFor(async () => expect(await race.rows('alert')).toMatchObject(alerts));

test('an alert never waits for a fix, and offers the call that it does not make', async () => {
  const location = { getFix: () => new Promise(() => {}) };
  const { phone, race } = await openHome('giulia', { services: { location } });

  await press('Alert');
  await expectText(phone.t('alerts.fix.none'));
  expectNoText('Suspend event');
  await press('Send alert');
  await expectText('Delivered, no answer yet');
  await expectText('Raised with no position');
  await expectAlerts(race, [{ type: 'emergency', senderId: race.giulia.id }]);

  await press('Call 112');
  expect(phone.conditions.dialled).toEqual({ number: '112' });
});

test('class III offers the alert once and IV again, with the latest fix and nothing that names the patient', async () => {
  const { phone, race } = await openHome();

  await startDraft(phone, '377');
  await press(/^Class II,/, 'radio');
  expectNoText('Not now');
  await press(/^Class III,/, 'radio');
  await press('Not now');
  await press(/^Class II,/, 'radio');
  await press(/^Class III,/, 'radio');
  expectNoText('Not now');

  phone.setGps('timeout');
  await phone.advance(180_000);
  await press(/^Class IV,/, 'radio');
  await expectText('With your position from 3 min ago');
  await press('Send alert');
  await expectAlerts(race, [
    { message: 'Class IV, Arrest or death · Blisters', lat: race.stations.rifugio.lat, fixAt: secondsAgo(race, 180) },
  ]);

  await press('Back');
  expect(await screen.findByRole('radio', { name: /^Class IV,/ })).toBeChecked();
});

test('a suspension needs a reason, shows no red banner until delivered, and can be withdrawn before', async () => {
  const { phone, race } = await openHome('elena');

  await phone.setAirplaneMode(true);
  await press('Alert');
  await press('Suspend event');
  await press('Suspend event');
  await expectText(phone.t('alerts.reasonRequired'));
  await type('Reason', 'Lightning');
  await press('Suspend event');
  await expectText('Not delivered: use the radio');
  expectNoText(/^Event suspended/);
  expectNoText('Send SMS');

  await press('Withdraw');
  await pressLast('Withdraw');
  await expectText('Withdrawn');
  await phone.setAirplaneMode(false);
  await expectAlerts(race, [{ message: 'Lightning', endedBy: race.elena.id }]);
  expect(await race.rows('event')).toMatchObject([{ status: 'active' }]);
});

/** A home whose signal lasts for one more request. */
async function openFadingHome(person) {
  const race = await stageFakeRace();
  let requestsLeft = Infinity;

  const transport = (config) => {
    const isCut = (requestsLeft -= 1) < 0;

    return withAirplaneMode(race.server.adapter, () => isCut)(config);
  };
  const { phone } = await openHome(person, { race, services: { transport } });

  await phone.advance(1000);
  requestsLeft = 1;

  return phone;
}

test('an alert that got through on the last of the signal still says to use the radio after a minute', async () => {
  const phone = await openFadingHome('giulia');

  await press('Alert');
  await press('Send alert');
  await expectText('Delivered, no answer yet');
  await phone.advance(60_000);
  await phone.advance(3000);
  await expectText('Nobody has answered: use the radio');
});

test('a suspension that got through on the last of the signal stays in sight of its sender', async () => {
  await openFadingHome('elena');
  await press('Alert');
  await press('Suspend event');
  await type('Reason', 'Lightning');
  await press('Suspend event');
  await expectText('Delivered, no answer yet');
  await press('Back');
  await expectText('Your suspension');
});

test('"seen" is not taken for help on its way', async () => {
  const { race } = await openLiveHome();
  const alert = await sendAs(race, 'giulia', emergency(race.event.id));

  await sendAs(race, 'luca', answerTo(alert, 'seen'));
  await press(/Your alert/);
  await expectText('Seen by 1 of 3');
  await expectText('Nobody is on the way yet.');
});

test('the radio is advised until someone at each station has seen a suspension', async () => {
  const { race } = await openLiveHome('elena');
  const alert = await sendAs(race, 'elena', suspension(race.event.id));

  await sendAs(race, 'giulia', answerTo(alert, 'seen'));
  await press(/^Event suspended since/);
  await expectText('Radio the stations that have not answered.');

  await sendAs(race, 'luca', answerTo(alert, 'seen'));
  await expectText('Seen by 2 of 3');
  await expectText('Every staffed station has answered.');
});

test('a phone that cannot call says to use the radio', async () => {
  const { phone } = await openHome('giulia', {
    services: { dialler: { call: () => Promise.reject(new Error('No app')) } },
  });

  await press('Alert');
  await press('Call 112');
  await expectText(phone.t('alerts.fallback.failed'));
});
