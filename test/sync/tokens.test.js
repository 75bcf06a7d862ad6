import assert from 'node:assert/strict';
import { it } from 'node:test';

import { serverApi } from '#src/store/api/server-api.js';
import { selectLink } from '#src/store/link-slice.js';
import { selectEvent } from '#src/store/view.js';

import { store } from '../support/bare-race.js';
import { closeRecord, editorOn, fillDisk, idsOf, phonesAtARace, queueRecords } from './phones.js';

const { server, race, phoneOf } = await phonesAtARace();
const MINUTE_MS = 60_000;

const statusOf = (phone) => phone.session.getState().status;
const refreshesOf = (phone) => phone.link.requests.filter(({ path }) => path === '/auth/refresh').length;
const locked = () => Promise.reject(new Error('User interaction is not allowed.'));

function passTime({ device }, minutes) {
  server.clock.advance(minutes * MINUTE_MS);
  device.clock.set(device.clock.now() + minutes * MINUTE_MS);
}

for (const [noticedBy, expire] of [
  ['the phone', (phone) => passTime(phone, 11)],
  ['the server alone', () => server.clock.advance(11 * MINUTE_MS)],
]) {
  it(`sends one refresh for three callers when ${noticedBy} finds the token expired`, async () => {
    const phone = await phoneOf(race.giulia);
    const { http, sync } = phone.workspace();

    await store(race.elena, race.runner({ bib: '12', nfcUid: '04A1B2C3' }));
    await queueRecords(phone, 1);
    expire(phone);

    const [lookup, list] = await Promise.all([
      http.get(`/participants/by-tag/04A1B2C3?eventId=${race.eventId}`),
      http.get('/events'),
      sync.pull(),
    ]);

    assert.deepEqual([lookup.data.participant.bib, list.data.events.length, phone.pending()], ['12', 1, 0]);
    assert.deepEqual([refreshesOf(phone), statusOf(phone)], [1, 'signedIn']);
  });
}

it('opens the event and saves records after 12 hours offline, and no failed refresh signs anyone out', async () => {
  const phone = await phoneOf(race.giulia);

  phone.link.offline = true;
  passTime(phone, 12 * 60);
  await phone.launch();
  assert.equal(selectEvent(phone.state()).name, race.event.name);

  const ids = await queueRecords(phone, 1);

  for (const fault of ['hang', 'lostAnswer', 'portal', 'portalLogin', 'badGateway']) {
    phone.link.faults = [fault];
    await phone.sync();
    assert.deepEqual([phone.link.requests.at(-1).path, statusOf(phone)], ['/auth/refresh', 'signedIn']);
  }

  await phone.sync();
  assert.deepEqual(idsOf(await race.pulled('intervention')), ids);
});

it('signs a suspended user out at the 401 on refresh, and says what is unsent', async () => {
  const phone = await phoneOf(race.giulia);
  const admin = await server.signedIn('admin');

  await queueRecords(phone, 2);
  await admin.post(`/users/${race.giulia.id}/suspend`);
  await phone.sync();
  assert.deepEqual(phone.session.getState().ended, { code: 'account_suspended', unsent: 2 });
});

it('tells an erased user so, and not to sign in again', async () => {
  const phone = await phoneOf(race.giulia);
  const admin = await server.signedIn('admin');
  const { erasureRequest } = (await race.giulia.post('/me/erasure-request')).body;

  await queueRecords(phone, 1);
  await admin.post(`/erasure-requests/${erasureRequest.id}/carry-out`, { reason: 'Records are kept by law' });
  await phone.sync();
  assert.deepEqual(phone.session.getState().ended, { code: 'account_erased', unsent: 1 });
});

it("hides one user's unsent work from the next, and sends it only under its author's name", async () => {
  const phone = await phoneOf(race.giulia);
  const { read } = serverApi.injectEndpoints({
    endpoints: (build) => ({ read: build.query({ query: (request) => request }) }),
  }).endpoints;
  const runner = race.runner({ history: { allergies: ['Amoxicillina'] } });
  const data = { participantId: runner.payload.id, reasonCategory: 'other', justification: 'Prima di un antibiotico' };
  const { store: firstStore } = phone.workspace();

  await store(race.elena, runner);
  await firstStore.dispatch(read.initiate({ method: 'POST', url: '/access-logs', data }));
  assert.match(JSON.stringify(phone.state()), /Amoxicillina/);

  const ids = await queueRecords(phone, 1);
  const draft = editorOn(phone);

  draft.type({ bib: '40' });
  await phone.session.signOut();
  await phone.signIn(race.paolo, race.eventId);
  assert.deepEqual([phone.rows('intervention'), phone.pending(), await race.pulled('intervention')], [[], 0, []]);
  assert.doesNotMatch(JSON.stringify([phone.state(), firstStore.getState()]), /Amoxicillina/);

  await phone.session.signOut();
  await phone.signIn(race.giulia, race.eventId);
  assert.deepEqual(
    (await race.pulled('intervention')).map(({ id, authorId }) => [id, authorId]),
    [...ids, draft.id].map((id) => [id, race.giulia.id]),
  );
});

it('deletes and overwrites nothing when any one keychain read gives nothing at launch', async (test) => {
  const phone = await phoneOf(race.giulia);
  const ids = await queueRecords(phone, 2);
  const secrets = new Map(phone.device.keychain);

  phone.link.offline = true;

  for (const failing of [0, 1, 2]) {
    const { mock } = test.mock.method(phone.device.secrets, 'read');

    mock.mockImplementationOnce(async () => false, failing);
    await phone.launch();
    assert.ok(mock.callCount() > failing);
    if (statusOf(phone) === 'unreadable') await phone.session.open();
    assert.deepEqual([idsOf(phone.rows('intervention')), phone.device.keychain], [ids, secrets]);
    mock.restore();
  }
});

it('is still signed in, and syncs, once a phone that started locked is unlocked', async (test) => {
  const phone = await phoneOf(race.giulia);
  const ids = await queueRecords(phone, 1);
  const { mock } = test.mock.method(phone.device.secrets, 'read', locked);

  await phone.launch();
  assert.equal(statusOf(phone), 'unreadable');
  mock.restore();
  await phone.session.open();
  await phone.rest();
  assert.deepEqual([statusOf(phone), idsOf(await race.pulled('intervention'))], ['signedIn', ids]);
});

it('waits, signed in, when the keychain is locked at the time of a refresh', async (test) => {
  const phone = await phoneOf(race.giulia);
  const { mock } = test.mock.method(phone.device.secrets, 'read', locked);

  passTime(phone, 11);
  await closeRecord(phone);
  assert.equal(selectLink(phone.state()).failure, 'keychain_unavailable');
  mock.restore();
  await phone.sync();
  assert.equal(phone.pending(), 0);
});

it('reaches the server with a full disk, though it cannot store the new tokens', async () => {
  const phone = await phoneOf(race.giulia);

  fillDisk(phone);

  for (const refreshes of [1, 2]) {
    passTime(phone, 11);
    assert.deepEqual([(await phone.workspace().http.get('/events')).status, refreshesOf(phone)], [200, refreshes]);
  }
});

it('bears a second press on sign out', async () => {
  const phone = await phoneOf(race.giulia);

  await Promise.all([phone.session.signOut(), phone.session.signOut()]);
  await phone.rest();
  assert.deepEqual([statusOf(phone), phone.link.requests.length], ['signedOut', 1]);
});
