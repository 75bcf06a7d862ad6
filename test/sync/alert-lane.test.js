import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { it } from 'node:test';

import { selectAlerts, selectOpenAlerts, selectRingingAlerts } from '#src/store/alert-selectors.js';
import { selectAlertFailure } from '#src/store/live-slice.js';
import { selectEvent } from '#src/store/view.js';

import { answerTo, emergency, ending, suspension } from '../support/alert-items.js';
import { store } from '../support/bare-race.js';
import { listenAs } from '../support/socket-client.js';
import { submitOn } from './live-phones.js';
import { closeRecord, phonesAtARace } from './phones.js';

const { server, race, phoneOf } = await phonesAtARace();

const latestAlert = (phone) => selectAlerts(phone.state())[0];
const batchesOf = ({ link }) => link.requests.flatMap(({ body }) => (body?.items?.length > 0 ? body : []));
const entitiesOf = ({ items }) => items.map(({ entity }) => entity);

function regainSignal(phone) {
  phone.link.offline = false;
  phone.link.requests.length = 0;
  phone.device.network.emit(true);

  return phone.rest();
}

it('shows an offline alert as undelivered, then sends it ahead of 200 records, with no pull, and it rings once', async () => {
  const [phone, luca] = [await phoneOf(race.giulia), await listenAs(server, race.luca)];

  phone.link.offline = true;
  while (phone.pending() < 200) phone.workspace().submit('intervention', 'close', race.record('close').payload);
  submitOn(phone, emergency(race.eventId));
  await phone.rest();
  assert.deepEqual([latestAlert(phone).delivery, selectAlertFailure(phone.state())], ['undelivered', 'offline']);

  await regainSignal(phone);
  await luca.next('alert');

  const [first, ...rest] = batchesOf(phone);

  assert.deepEqual([entitiesOf(first), first.pull], [['alert'], undefined]);
  assert.deepEqual(rest.flatMap(entitiesOf), Array(200).fill('intervention'));
  assert.deepEqual([latestAlert(phone).delivery, selectAlertFailure(phone.state())], ['delivered', null]);
  assert.deepEqual(phone.state().outbox.entries, []);
  assert.ok((await luca.drain()).every(({ type }) => type === 'changed'));
});

it('waits for neither a hanging backlog, nor a hanging alert, nor word that the network is back', async () => {
  const phone = await phoneOf(race.giulia);

  phone.device.network.emit(false);
  phone.link.faults = ['slowRequest', 'slowRequest'];
  await closeRecord(phone);
  submitOn(phone, emergency(race.eventId));
  await phone.rest();
  submitOn(phone, emergency(race.eventId));
  await phone.rest();

  assert.deepEqual(
    selectAlerts(phone.state()).map(({ delivery }) => delivery),
    ['delivered', 'delivered'],
  );

  while (phone.link.deliver()) await phone.rest();
  assert.deepEqual([phone.state().outbox.entries, (await race.pulled('alert')).length], [[], 2]);
});

it('tries again within five seconds however long it has failed, and believes no captive portal', async () => {
  const phone = await phoneOf(race.giulia);

  phone.link.offline = true;
  submitOn(phone, emergency(race.eventId));
  await phone.rest();
  await phone.wait(10 * 60_000);
  Object.assign(phone.link, { offline: false, faults: Array(9).fill('portalJson') });
  await phone.wait(5000);
  assert.equal(latestAlert(phone).delivery, 'undelivered');

  phone.link.faults = [];
  await phone.wait(5000);
  assert.equal(latestAlert(phone).delivery, 'delivered');
});

it('sends an alert that a kill left behind, with its true age though the clock is a day slow', async () => {
  const phone = await phoneOf(race.giulia);
  const { clock } = phone.device;

  clock.set(clock.now() - 24 * 60 * 60_000);
  phone.link.offline = true;
  submitOn(phone, emergency(race.eventId));
  phone.kill();
  clock.set(clock.now() + 25 * 60_000);
  phone.link.offline = false;
  await phone.launch();

  const [{ at, receivedAt }] = await race.pulled('alert');

  assert.equal(Date.parse(receivedAt) - Date.parse(at), 25 * 60_000);
});

it('sends an alert after an event that the server has yet to hear of', async () => {
  const phone = await phoneOf(race.elena);
  const id = randomUUID();

  phone.link.offline = true;
  phone.workspace().submit('event', 'put', { ...race.event, id });
  submitOn(phone, emergency(id));
  await phone.rest();
  await regainSignal(phone);

  assert.deepEqual(batchesOf(phone).map(entitiesOf), [['event'], ['alert']]);
  assert.equal(selectOpenAlerts(phone.state())[0].delivery, 'delivered');
});

it("does not show the sender's own event as suspended before the server has it", async () => {
  const phone = await phoneOf(race.elena);

  phone.link.offline = true;
  submitOn(phone, suspension(race.eventId));
  await phone.rest();
  assert.deepEqual([selectEvent(phone.state()).status, latestAlert(phone).delivery], ['active', 'undelivered']);

  await regainSignal(phone);
  assert.deepEqual([selectEvent(phone.state()).status, latestAlert(phone).delivery], ['suspended', 'delivered']);
});

for (const [fault, status, isOpen] of [
  ['lostRequest', 'active', false],
  ['lostAnswer', 'suspended', true],
]) {
  it(`leaves the event ${status} when a suspension is withdrawn after a ${fault}`, async () => {
    const phone = await phoneOf(race.elena);

    phone.link.faults = [fault];

    const item = submitOn(phone, suspension(race.eventId));

    await phone.rest();
    submitOn(phone, ending(item));
    await phone.rest();

    assert.deepEqual([selectEvent(phone.state()).status, !latestAlert(phone).endedAt], [status, isOpen]);
  });
}

it('shows a refused alert to its sender as refused, until they end it', async () => {
  const phone = await phoneOf(race.luca);

  await store(race.elena, race.unassign(race.luca));

  const item = submitOn(phone, emergency(race.eventId));

  await phone.rest();

  const [{ delivery, error }] = selectOpenAlerts(phone.state());

  submitOn(phone, ending(item));
  await phone.rest();
  assert.deepEqual([delivery, error.code, selectOpenAlerts(phone.state())], ['refused', 'not_assigned', []]);
});

it("stops ringing at an answer, sent or not, and shows the sender each person's last word", async () => {
  const sender = await phoneOf(race.giulia);
  const item = submitOn(sender, emergency(race.eventId));

  await sender.rest();

  const phone = await phoneOf(race.luca);

  assert.deepEqual([selectRingingAlerts(phone.state()).length, selectRingingAlerts(sender.state()).length], [1, 0]);

  phone.link.offline = true;
  submitOn(phone, answerTo(item, 'seen'));
  submitOn(phone, answerTo(item, 'going'));
  assert.deepEqual([selectRingingAlerts(phone.state()), latestAlert(phone).ownAnswer], [[], 'going']);

  await regainSignal(phone);
  await sender.sync();
  assert.deepEqual(
    latestAlert(sender).answers.map(({ fullName, answer }) => [fullName, answer]),
    [[race.luca.fullName, 'going']],
  );
});

it('gives screens the same alerts while a record is being typed', async () => {
  await store(race.paolo, emergency(race.eventId));

  const phone = await phoneOf(race.giulia);
  const before = selectOpenAlerts(phone.state());

  phone.link.offline = true;
  await closeRecord(phone);
  assert.equal(selectOpenAlerts(phone.state()), before);
});
