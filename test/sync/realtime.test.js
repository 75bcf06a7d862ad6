import { createFormat } from '@staffetta/domain/words/format';
import assert from 'node:assert/strict';
import { afterEach, it } from 'node:test';

import { selectOpenAlerts, selectRingingAlerts } from '#src/store/alert-selectors.js';
import { selectIsLive, selectPositions } from '#src/store/live-slice.js';
import { selectEvent, selectEvents, selectRows } from '#src/store/view.js';

import { answerTo, emergency, ending, LANDSLIDE, resumption, suspension } from '../support/alert-items.js';
import { stageBareRace, store } from '../support/bare-race.js';
import { until } from '../support/until.js';
import { stallRequests, submitOn, untilLive } from './live-phones.js';
import { fillDisk, phonesAtARace } from './phones.js';

process.env.TZ = 'Europe/Rome';

const { server, race, phoneOf } = await phonesAtARace();
const phones = [];

afterEach(() => phones.splice(0).forEach(({ session }) => session.close()));

async function livePhoneOf(person) {
  const phone = await phoneOf(person, { live: true });

  phones.push(phone);
  await untilLive(phone);

  return phone;
}

const ringing = (phone) => until(() => selectRingingAlerts(phone.state())[0]);
const statusOn = (phone) => selectEvent(phone.state()).status;
const countOf = ({ link }, wanted) => link.requests.filter(({ path }) => path === wanted).length;

/** Moves the phone's clock a heartbeat at a time, leaving the server the time to answer each. */
async function liveThrough(phone, beats) {
  let pongs = 0;

  phone.sockets.at(-1).on('message', (data) => JSON.parse(data).type === 'pong' && (pongs += 1));

  for (let beat = 1; beat <= beats; beat += 1) {
    await phone.wait(15_000);
    await until(() => pongs === beat);
  }
}

/** Cuts the link for `missed()`, and brings it back with no word from the system, as a weak signal does. */
async function throughADeadSpot(phone, missed) {
  phone.link.offline = true;
  await missed();
  await until(() => !selectIsLive(phone.state()));
  await phone.rest();
  phone.link.offline = false;
}

it('shows an alert, its answers and its ending from frames alone, even on a full disk', async () => {
  const nicolo = await server.signedIn('operator', { fullName: "Nicolò D'Amico" });
  const phone = await livePhoneOf(race.luca);
  const item = emergency(race.eventId, { at: '2026-09-12T11:01:00.000Z', lat: 46.54, lon: 12.13 });

  stallRequests(phone);
  fillDisk(phone);
  await store(race.elena, race.assign(nicolo));
  await store(nicolo, item);

  const { senderName, at, lat, lon } = await ringing(phone);

  assert.deepEqual([senderName, createFormat('it').time(at), lat, lon], ["Nicolò D'Amico", '13:01', 46.54, 12.13]);

  await store(race.paolo, answerTo(item, 'going'));
  await until(async () => (await ringing(phone)).answers[0]?.userId === race.paolo.id);
  await store(nicolo, ending(item));
  await until(() => selectOpenAlerts(phone.state()).length === 0);
});

it('rings for an event that is not the open one, whether the alert was heard or missed', async () => {
  const other = await stageBareRace(server);

  await store(other.elena, other.assign(race.luca));

  const phone = await livePhoneOf(race.luca);

  await store(other.giulia, emergency(other.eventId));
  assert.equal((await ringing(phone)).eventId, other.eventId);

  await throughADeadSpot(phone, () => store(other.paolo, emergency(other.eventId)));
  await phone.wait(1000);
  await until(() => selectRingingAlerts(phone.state()).length === 2);
});

it('lets no late pull undo a suspension, and no late frame bring one back', async () => {
  const phone = await livePhoneOf(race.luca);
  const item = suspension(race.eventId);
  const [socket] = phone.sockets;
  const frames = [];

  socket.on('message', (data) => frames.push(data));
  phone.link.faults = ['slowAnswer', 'slowRequest'];
  phone.workspace().sync.refresh();
  await phone.rest();
  await store(race.elena, item);
  await ringing(phone);
  phone.link.deliver();
  await phone.rest();
  assert.equal(selectEvent(phone.state()).suspendReason, LANDSLIDE);

  await store(race.elena, resumption(item));
  phone.link.deliver();
  await until(() => statusOn(phone) === 'active' && phone.state().live.heard.length === 0);
  socket.emit(
    'message',
    frames.find((data) => JSON.parse(data).type === 'suspend'),
    false,
  );
  assert.deepEqual([statusOn(phone), selectOpenAlerts(phone.state()).map(({ type }) => type)], ['active', ['resume']]);
});

it("brings a new record to the coordinator's phone unasked", async () => {
  const phone = await livePhoneOf(race.elena);
  const item = race.record('close');

  await store(race.giulia, item);
  assert.equal((await until(() => phone.rows('intervention')[0])).id, item.payload.id);
});

it('keeps a coordinator up to date with an event under way that is not the open one', async () => {
  const other = await stageBareRace(server);

  await store(other.elena, other.assign(race.marco));

  const phone = await livePhoneOf(race.marco);
  const item = other.record('close');

  await until(() => phone.state().cursors[other.eventId]?.syncedAt);
  await store(other.giulia, item);
  assert.equal((await until(() => selectRows(phone.state(), 'intervention', other.eventId)[0])).id, item.payload.id);
});

for (const [sign, waitMs, notice] of [
  ['a missed heartbeat', 26_000, () => {}],
  ['a return to the foreground', 4000, ({ device }) => device.lifecycle.emit(true)],
]) {
  it(`reconnects on ${sign} when the socket died with no close event, and shows the suspension`, async () => {
    const phone = await livePhoneOf(race.luca);

    phone.sockets[0].pause();
    await store(race.elena, suspension(race.eventId));
    notice(phone);
    await phone.wait(waitMs);
    await untilLive(phone);
    phone.sockets[0].terminate();

    assert.deepEqual([phone.sockets.length, statusOn(phone)], [2, 'suspended']);
  });
}

it('rings for a missed alert as soon as the socket is back, while its requests still hang', async () => {
  const phone = await livePhoneOf(race.luca);
  const item = emergency(race.eventId);

  await throughADeadSpot(phone, () => store(race.giulia, item));
  stallRequests(phone);
  await phone.wait(1000);

  assert.equal((await ringing(phone)).id, item.payload.id);
});

it('catches up within seconds of a long outage, even when its first request is lost', async () => {
  const phone = await livePhoneOf(race.elena);

  await throughADeadSpot(phone, async () => {
    await store(race.giulia, race.record('close'));
    for (let tries = 0; tries < 10; tries += 1) await phone.workspace().sync.pull();
  });
  phone.link.faults = ['lostRequest'];
  await phone.wait(1000);
  await untilLive(phone);
  await phone.wait(2000);

  assert.equal(phone.rows('intervention').length, 1);
});

it('polls seldom while the socket is up', async () => {
  const phone = await livePhoneOf(race.luca);

  // The hints of the staging itself must be out of the way.
  await store(race.elena, race.runner());
  await until(() => phone.rows('participant').length === 1);
  await phone.rest();
  phone.link.requests.length = 0;
  await liveThrough(phone, 13);

  assert.ok([1, 2].includes(countOf(phone, '/sync')));
  assert.equal(phone.sockets.length, 1);
});

it('sends the alert and the present position after two hours offline, and none of the trip', async () => {
  const [phone, watcher] = [await livePhoneOf(race.giulia), await livePhoneOf(race.elena)];
  const { clock, network } = phone.device;
  const moveTo = (lat) => phone.workspace().realtime.sendPosition({ lat, lon: 12.1, at: clock.now() });
  const shown = new Set();

  watcher.workspace().realtime.watch(race.eventId);
  watcher.workspace().store.subscribe(() => selectPositions(watcher.state()).forEach(({ lat }) => shown.add(lat)));
  phone.link.offline = true;
  submitOn(phone, emergency(race.eventId));

  for (let step = 0; step < 480; step += 1) {
    moveTo(46 + step / 1000);
    clock.set(clock.now() + 15_000);
  }

  await phone.rest();
  phone.link.offline = false;
  network.emit(true);
  await untilLive(phone);
  moveTo(46.9);
  await ringing(watcher);
  await until(() => shown.size > 0);

  assert.deepEqual([[...shown], selectPositions(phone.state())], [[46.9], []]);
});

it('watches again after a reconnect', async () => {
  const [phone, watcher] = [await livePhoneOf(race.giulia), await livePhoneOf(race.elena)];

  watcher.workspace().realtime.watch(race.eventId);
  watcher.sockets[0].terminate();
  await until(() => !selectIsLive(watcher.state()));
  await watcher.wait(1000);
  phone.workspace().realtime.sendPosition({ lat: 46.5, lon: 12.1, at: phone.device.clock.now() });

  assert.equal((await until(() => selectPositions(watcher.state())[0])).userId, race.giulia.id);
});

it('closes the socket at sign-out, and opens no other', async () => {
  const phone = await livePhoneOf(race.luca);

  stallRequests(phone);
  await phone.session.signOut();
  phone.device.network.emit(true);
  await phone.wait(60_000);
  await until(() => phone.sockets[0].readyState === phone.sockets[0].CLOSED);

  assert.equal(phone.sockets.length, 1);
});

it('drops an event, with its alerts, as soon as the user is taken off it', async () => {
  const phone = await livePhoneOf(race.luca);

  await store(race.giulia, emergency(race.eventId));
  await ringing(phone);
  await store(race.elena, race.unassign(race.luca));
  await until(() => selectEvents(phone.state()).length === 0);

  assert.deepEqual(selectOpenAlerts(phone.state()), []);
});

it('signs a suspended user out unasked', async () => {
  const phone = await livePhoneOf(race.luca);

  await (await server.signedIn('admin')).post(`/users/${race.luca.id}/suspend`);
  assert.equal((await until(() => phone.session.getState().ended)).code, 'account_suspended');
});

it('renews its token before it runs out, on the same socket', async () => {
  const phone = await livePhoneOf(race.luca);

  server.clock.advance(9.5 * 60_000);
  phone.device.clock.set(phone.device.clock.now() + 9.5 * 60_000);
  await liveThrough(phone, 2);
  server.clock.advance(5 * 60_000);
  await store(race.giulia, emergency(race.eventId));
  await ringing(phone);

  assert.deepEqual([selectIsLive(phone.state()), phone.sockets.length, countOf(phone, '/auth/refresh')], [true, 1, 1]);
});

it('sends one refresh when sync, a tag lookup and the socket all find the token expired', async () => {
  await store(race.elena, race.runner({ bib: '12', nfcUid: '04A1B2C3' }));

  const phone = await livePhoneOf(race.giulia);
  const { http, sync } = phone.workspace();

  server.clock.advance(11 * 60_000);
  phone.device.lifecycle.emit(true);

  const [lookup] = await Promise.all([http.get(`/participants/by-tag/04A1B2C3?eventId=${race.eventId}`), sync.pull()]);

  await until(() => !selectIsLive(phone.state()));
  await phone.wait(1000);
  await untilLive(phone);

  assert.deepEqual([lookup.data.participant.bib, countOf(phone, '/auth/refresh')], ['12', 1]);
});
