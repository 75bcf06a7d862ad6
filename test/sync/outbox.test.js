import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { it } from 'node:test';
import { gunzipSync } from 'node:zlib';

import { selectLink } from '#src/store/link-slice.js';
import { selectRefused, selectSyncState } from '#src/store/outbox-selectors.js';
import { selectEvents } from '#src/store/view.js';
import { packBatch } from '#src/sync/batch.js';

import { decide, store } from '../support/bare-race.js';
import { closeRecord, editorOn, idsOf, phonesAtARace, queueRecords } from './phones.js';

const { race, phoneOf, revisionsOf } = await phonesAtARace();
const HOUR_MS = 3_600_000;

const untilNextTry = (phone) => selectLink(phone.state()).nextTryAt - phone.device.clock.now();

it('keeps a record pending and schedules a retry when the request hangs past 15 s', async () => {
  const phone = await phoneOf(race.giulia);

  phone.link.faults = ['hang'];

  const id = await closeRecord(phone);

  assert.equal(phone.link.requests[0].timeout, 15_000);
  assert.deepEqual([phone.pending(), selectSyncState(phone.state(), id)], [1, 'waiting']);
  assert.equal(selectLink(phone.state()).failure, 'timeout');

  await phone.wait(untilNextTry(phone));
  assert.deepEqual([phone.pending(), selectSyncState(phone.state(), id)], [0, 'sent']);
});

it('takes neither a captive portal nor a failing proxy for the server', async () => {
  const phone = await phoneOf(race.giulia);

  await queueRecords(phone, 1);

  for (const fault of ['portal', 'portalJson', 'portalLogin', 'badGateway']) {
    phone.link.faults = [fault];
    await phone.sync();
    assert.deepEqual([phone.pending(), selectLink(phone.state()).failure], [1, 'unexpected_answer']);
  }
});

it('backs off from 2 s to 5 minutes, and no further', async () => {
  const phone = await phoneOf(race.giulia);

  phone.link.offline = true;
  await closeRecord(phone);

  for (const [tries, seconds] of [2, 4, 8, 16, 32, 64, 128, 256, 300, 300].entries()) {
    const delay = untilNextTry(phone);

    assert.ok(delay >= seconds * 750 && delay <= seconds * 1000, `${delay} ms in place of ${seconds} s`);
    await phone.wait(delay - 1);
    assert.equal(phone.link.requests.length, tries + 1);
    await phone.wait(1);
  }

  phone.device.network.emit(true);
  await phone.rest();
  assert.ok(untilNextTry(phone) <= 2000, 'A new network starts the back-off again');
});

for (const signal of ['network', 'lifecycle']) {
  it(`sends at once when ${signal === 'network' ? 'the signal' : 'the user'} comes back`, async () => {
    const phone = await phoneOf(race.giulia);

    await queueRecords(phone, 1);
    phone.device[signal].emit(true);
    await phone.rest();
    assert.equal(phone.pending(), 0);
  });
}

it('still tries, and delivers, while the system reports no internet', async () => {
  const phone = await phoneOf(race.giulia);

  phone.device.network.emit(false);
  await closeRecord(phone);
  assert.deepEqual([phone.pending(), selectLink(phone.state()).failure], [0, null]);
});

it('drains a backlog that is too large for one request in smaller batches, in order', async () => {
  const phone = await phoneOf(race.giulia);
  const ids = await queueRecords(phone, 40);

  phone.link.mostBytes = 1000;
  await phone.sync();
  assert.equal(phone.pending(), 0);
  assert.ok(phone.link.requests.length > 3);
  assert.deepEqual(idsOf(await race.pulled('intervention')), ids);
});

it('packs a backlog once however often it is tried, and again when it grows', async (test) => {
  const phone = await phoneOf(race.giulia);
  const { mock } = test.mock.method(phone.link, 'transport');
  const bodies = () => mock.calls.flatMap(({ arguments: [{ url, data }] }) => (url === '/sync' ? [data] : []));

  phone.link.offline = true;
  await closeRecord(phone);
  await phone.wait(untilNextTry(phone));
  assert.deepEqual([bodies().length > 1, new Set(bodies()).size], [true, 1]);

  await closeRecord(phone);
  assert.equal(phone.link.requests.at(-1).body.items.length, 2);
});

it('takes a backlog sent as columns and the same items sent plainly as one delivery', async () => {
  const phone = await phoneOf(race.giulia);
  const ids = await queueRecords(phone, 40);
  const items = phone.state().outbox.entries.map(({ item }) => item);

  assert.deepEqual(Object.keys(JSON.parse(gunzipSync(packBatch(items, {}, Infinity).body))), ['columns']);
  await store(race.giulia, ...items);
  await phone.sync();
  assert.deepEqual([phone.pending(), selectRefused(phone.state())], [0, []]);
  assert.deepEqual(idsOf(phone.rows('intervention')), ids);
  assert.equal((await revisionsOf(ids[0])).length, 1);
});

it('never puts more items in a request than the server takes', async () => {
  const phone = await phoneOf(race.elena);
  const vehicles = Array.from({ length: 501 }, () => race.put('vehicle', { callSign: 'Alfa', type: 'quad' }).payload);

  for (const vehicle of vehicles) phone.workspace().submit('vehicle', 'put', vehicle);
  await phone.rest();
  assert.deepEqual(
    phone.link.requests.map(({ body }) => body.items.length),
    [500, 1],
  );
  assert.deepEqual(idsOf(await race.pulled('vehicle')), idsOf(vehicles));
});

it('keeps a refused record on the phone with its reason, and delivers the four around it', async () => {
  const phone = await phoneOf(race.giulia);
  const [first] = await queueRecords(phone, 1);

  phone.link.offline = true;

  const refused = await closeRecord(phone, { participantId: randomUUID() });
  const rest = await queueRecords(phone, 3);

  await phone.launch();
  assert.deepEqual(idsOf(await race.pulled('intervention')), [first, ...rest]);
  assert.deepEqual([phone.pending(), selectSyncState(phone.state(), refused)], [0, 'refused']);
  assert.deepEqual(selectRefused(phone.state())[0].error.issues, [
    { path: 'participantId', code: 'unknown_reference' },
  ]);
  assert.ok(idsOf(phone.rows('intervention')).includes(refused));
});

for (const fault of ['lostAnswer', 'repeat', 'lateRequest']) {
  it(`leaves one record, one dose and no conflict after a ${fault}`, async () => {
    const phone = await phoneOf(race.giulia);
    const at = race.event.startAt;
    const medications = [
      { id: 1, at, atcCode: 'N02BE01', drugName: 'Paracetamolo', dose: 1, unit: 'g', route: 'oral' },
    ];

    phone.link.faults = [fault];

    const id = await closeRecord(phone, { tier: 3, vitals: [{ id: 2, at, hr: 90 }], medications });

    await phone.sync();
    phone.link.deliver();
    await phone.rest();
    assert.deepEqual(
      (await revisionsOf(id)).map((revision) => revision.medications),
      [medications],
    );
    assert.deepEqual([await race.pulled('review'), phone.state().outbox.entries], [[], []]);
  });
}

it('applies a save, a closing and an amendment in order when the clock goes back an hour', async () => {
  const phone = await phoneOf(race.giulia);
  const editor = editorOn(phone);

  phone.link.offline = true;
  editor.type({ bib: '12' });
  editor.leave();
  await phone.rest();
  phone.device.clock.set(phone.device.clock.now() - HOUR_MS);
  await closeRecord(phone, {}, editor.id);
  await closeRecord(phone, { schwellnus: 'II' }, editor.id);
  phone.link.offline = false;
  await phone.sync();

  const [draft, closed, amended] = await revisionsOf(editor.id);

  assert.deepEqual([draft.status, closed.status, amended.status], ['draft', 'closed', 'amended']);
  assert.ok(draft.savedAt < closed.savedAt && closed.savedAt < amended.savedAt);
  assert.equal(closed.closedAt, closed.startedAt);
  assert.ok(selectLink(phone.state()).clockSkewMs <= -HOUR_MS);
});

it('does not let one wrong date outlive its correction', async () => {
  const phone = await phoneOf(race.giulia);
  const rightTime = new Date(phone.device.clock.now()).toISOString();

  phone.device.clock.set('2099-01-01');
  await closeRecord(phone);
  phone.device.clock.set(rightTime);
  assert.equal((await revisionsOf(await closeRecord(phone)))[0].savedAt, rightTime);
});

it('sends an amendment without waiting for the next poll', async () => {
  const phone = await phoneOf(race.giulia);
  const id = await closeRecord(phone, { schwellnus: 'II' }, await closeRecord(phone));

  assert.equal((await revisionsOf(id)).at(-1).version, 2);
});

it("ends the matter of a coordinator's decision that another one forestalled", async () => {
  await store(race.giulia, race.record('close', { locationMissing: true }));

  const phone = await phoneOf(race.marco);
  const decision = decide('dismiss', phone.rows('review')[0], 'In galleria');

  await store(race.elena, decision);
  phone.workspace().submit('review', 'dismiss', decision.payload);
  await phone.rest();

  const [{ error, decision: end }] = selectRefused(phone.state());

  assert.deepEqual([error.code, end.outcome, end.decidedBy], ['review_closed', 'settled', race.elena.id]);
});

it("shows an unassigned coordinator's refused decision until sign-out, since nobody will review it", async () => {
  await store(race.giulia, race.record('close', { locationMissing: true }));

  const phone = await phoneOf(race.marco);

  await store(race.elena, race.unassign(race.marco));
  phone.workspace().submit('review', 'dismiss', decide('dismiss', phone.rows('review')[0]).payload);
  await closeRecord(phone);
  assert.equal(selectRefused(phone.state()).length, 2);

  await phone.session.signOut();
  await phone.signIn(race.marco, race.eventId);
  assert.deepEqual(
    selectRefused(phone.state()).map(({ item }) => item.entity),
    ['intervention'],
  );
});

it('shows no half of a row for an unsent edit of something that the phone no longer holds', async () => {
  const runner = race.runner();

  await store(race.elena, runner);

  const phone = await phoneOf(race.marco);

  phone.link.offline = true;
  phone.workspace().submit('event', 'put', { id: race.eventId, status: 'closed' });
  phone.workspace().submit('participant', 'put', { id: runner.payload.id, eventId: race.eventId, nfcUid: '04A1B2C3' });
  await phone.session.signOut();
  await phone.rest();
  Object.assign(phone.link, { offline: false, faults: ['none', 'lostRequest'] });
  await phone.signIn(race.marco, race.eventId);
  assert.deepEqual([selectEvents(phone.state()), phone.rows('participant'), phone.pending()], [[], [], 2]);

  await phone.sync();
  assert.deepEqual(
    [selectEvents(phone.state())[0].status, phone.rows('participant')[0].nfcUid],
    ['closed', '04A1B2C3'],
  );
});
