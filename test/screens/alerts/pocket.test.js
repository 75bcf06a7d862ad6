import { DAY_MS } from '@staffetta/domain/time-units';
import { act, screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';

import { outboxItem } from '../../../dev/race-client.js';
import { emergency } from '../../support/alert-items.js';
import { createManualClock } from '../../support/memory-device.js';
import { stageFakeRace } from '../support/render-app.jsx';
import { expectText, press, pressLast } from '../support/steps.js';
import { openLiveHome, secondsAgo, sendAs } from './steps.js';

/** Giulia's home, and the time of each position that her phone sends. */
async function openTappedHome(options) {
  const race = await stageFakeRace();
  const positions = [];

  function openSocket(url) {
    const socket = race.server.openSocket(url);
    const send = socket.send.bind(socket);

    socket.send = (text) => {
      const { at, type } = JSON.parse(text);

      if (type === 'position') positions.push(at);
      send(text);
    };

    return socket;
  }

  return { positions, ...(await openLiveHome('giulia', { race, services: { openSocket }, ...options })) };
}

function clock(race, kind, ago = 0) {
  const { id: stationId, lat, lon } = race.stations.rifugio;
  const shift = {
    id: randomUUID(),
    eventId: race.event.id,
    kind,
    at: secondsAgo(race, ago),
    stationId,
    lat,
    lon,
    accuracyM: 8,
  };

  return sendAs(race, 'giulia', outboxItem('shift', 'create', shift));
}

async function goOnCall() {
  await press(/Rings only with the app open/);
  await press('Go on call');
  await press('Close');
}

const setInFront = (phone, inFront) => act(async () => phone.services.lifecycle.emit(inFront));

test('a position leaves every 15 s on call and on shift, and none before or after', async () => {
  const { phone, positions, race } = await openTappedHome();

  await phone.advance(20_000);
  expect(positions).toEqual([]);

  await goOnCall();
  await expectText('This phone will ring');
  await phone.advance(44_000);
  expect(positions).toHaveLength(3);

  await clock(race, 'in');
  await phone.advance(16_000);
  await expectText('Also in your pocket');
  expect(positions).toHaveLength(5);

  await clock(race, 'out');
  await phone.advance(45_000);
  await expectText('Rings only with the app open');
  expect([positions.length, phone.conditions.awake]).toEqual([5, null]);
});

test('on call outlives a relaunch, and needs no screen to share and to ring', async () => {
  const { phone, positions, race } = await openTappedHome();

  await goOnCall();
  await phone.relaunch();
  await expectText('On call · Also in your pocket');
  await setInFront(phone, false);
  await screen.unmountAsync();
  await phone.advance(10_000);
  positions.length = 0;

  await phone.advance(30_000);
  await sendAs(race, 'luca', emergency(race.event.id));
  await phone.advance(0);
  expect(positions).toHaveLength(2);
  expect(phone.conditions).toMatchObject({ awake: { title: race.event.name }, ringing: [{ title: 'Emergency' }] });
});

test('a lost fix is not passed off as a new position', async () => {
  const { phone, positions } = await openTappedHome();

  await goOnCall();
  phone.setGps('timeout');
  await phone.advance(60_000);
  expect(positions).toHaveLength(1);
});

test('a forgotten shift stops sharing two hours after the race, says so, and can go on as on call', async () => {
  const { phone, positions, race } = await openTappedHome();

  await race.setUp('event', 'put', { id: race.event.id, endAt: secondsAgo(race, 7150) });
  await clock(race, 'in', 8000);
  await phone.advance(16_000);
  await expectText('This phone will ring');

  await phone.advance(60_000);
  positions.length = 0;
  await phone.advance(31_000);
  expect([positions, phone.conditions.awake]).toEqual([[], null]);
  expect(phone.conditions.told).toMatchObject([{ body: expect.stringContaining('no longer shares your position') }]);

  await goOnCall();
  await phone.advance(1000);
  expect([positions.length, phone.conditions.told]).toEqual([1, []]);
});

test('a mistyped end time is not passed over in silence, and the notice stays until the phone is awake again', async () => {
  const { phone, race } = await openTappedHome();

  async function moveEnd(ago) {
    await race.setUp('event', 'put', { id: race.event.id, endAt: secondsAgo(race, ago) });
    await phone.advance(16_000);
  }

  await clock(race, 'in', 8000);
  await phone.advance(16_000);
  await setInFront(phone, false);
  await moveEnd(7900);
  expect(phone.conditions).toMatchObject({ awake: null, told: [{ title: race.event.name }] });

  await moveEnd(-3600);
  expect(phone.conditions).toMatchObject({ awake: null, told: [{ title: race.event.name }] });

  await setInFront(phone, true);
  expect(phone.conditions).toMatchObject({ awake: { title: race.event.name }, told: [] });
});

test('a phone whose date is a day ahead still rings on shift', async () => {
  const race = await stageFakeRace();

  await clock(race, 'in');

  const services = { clock: createManualClock(race.server.clock.now() + DAY_MS) };
  const { phone } = await openLiveHome('giulia', { race, services });

  await expectText('This phone will ring');
  expect(phone.conditions).toMatchObject({ awake: { title: race.event.name }, told: [] });
});

test('signing out stops the sharing', async () => {
  const { phone, positions } = await openTappedHome();

  await goOnCall();
  await press('Settings');
  await press('Sign out');
  await pressLast('Sign out');
  await waitFor(() => expect(phone.conditions.awake).toBeNull());
  await phone.advance(30_000);
  expect(positions).toHaveLength(1);
});

test('home says what keeps the phone from ringing, until it is mended', async () => {
  const { phone } = await openLiveHome('giulia', { gps: 'denied' });

  await goOnCall();
  await expectText('Will not ring in your pocket');
  expect(phone.conditions.awake).toBeNull();

  await setInFront(phone, false);
  phone.setGps('fix');
  phone.conditions.notifications = false;
  await setInFront(phone, true);
  await press(/This phone will not ring/);
  await press('Allow notifications');
  await press('Close');
  await expectText('This phone will ring');

  await phone.setAirplaneMode(true);
  await phone.advance(4000);
  await expectText('Alerts cannot reach you');
});

test('a shift left open two hours past the race says why the phone stood down, and can go on call', async () => {
  const race = await stageFakeRace();
  const hours = (count) => count * 3600;

  await race.setUp('event', 'put', { startAt: secondsAgo(race, hours(9)), endAt: secondsAgo(race, hours(3)) });
  await clock(race, 'in', hours(8));
  await openLiveHome('giulia', { race });

  await press(/Still working after the race/);
  await expectText(/no longer shares your position or rings in your pocket/);

  await press('Go on call');
  await press('Close');
  await expectText('This phone will ring');
});
