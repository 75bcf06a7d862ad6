import assert from 'node:assert/strict';
import { it } from 'node:test';

import { amend, store } from '../support/bare-race.js';
import { closeRecord, editorOn, notesOf, phonesAtARace } from './phones.js';

const { race, phoneOf, revisionsOf } = await phonesAtARace();
const FIX = { lat: 46.5, lon: 12.1, accuracyM: 9 };

const placesOf = async (id) => (await revisionsOf(id)).map(({ lat, locationMissing }) => [lat, locationMissing]);

async function phoneWithFixAfter(ms) {
  const phone = await phoneOf(race.giulia);
  const { clock, location } = phone.device;

  location.getFix = () => new Promise((resolve) => clock.after(ms, () => resolve({ ...FIX, at: clock.now() })));

  return phone;
}

it('holds typing on the phone for 30 s, and then sends it as one save', async () => {
  const phone = await phoneOf(race.giulia);
  const editor = editorOn(phone);

  editor.type({ complaintNote: 'Pol' });
  await phone.wait(29_999);
  editor.type({ complaintNote: 'Polpaccio' });
  await phone.sync();
  assert.deepEqual([phone.pending(), await revisionsOf(editor.id)], [1, []]);

  await phone.wait(1);
  assert.deepEqual(notesOf(await revisionsOf(editor.id)), ['Polpaccio']);
});

it('does not hold a save again when the link is busy at the end of its 30 s', async () => {
  const phone = await phoneOf(race.giulia);
  const editor = editorOn(phone);

  editor.type({ complaintNote: 'Pol' });
  phone.link.faults = ['slowAnswer'];
  await phone.sync();
  await phone.wait(30_000);
  editor.type({ complaintNote: 'Polpaccio' });
  phone.link.deliver();
  await phone.rest();
  assert.deepEqual(notesOf(await revisionsOf(editor.id)), ['Polpaccio']);
});

it('has the typing and the unfinished entry after a kill, and sends only the former', async () => {
  const phone = await phoneOf(race.giulia);
  const editor = editorOn(phone);
  const typing = { entry: { dose: '12,' } };

  editor.type({ complaintNote: 'Polpaccio' }, typing);
  assert.ok(!Object.isFrozen(typing.entry), 'The form must stay free to change its own values');
  await phone.launch();

  const reopened = editorOn(phone, editor.id);

  assert.deepEqual([reopened.content.complaintNote, reopened.typing], ['Polpaccio', typing]);
  assert.deepEqual(notesOf(await revisionsOf(editor.id)), ['Polpaccio']);
  assert.doesNotMatch(JSON.stringify(phone.link.requests), /"dose"/);
});

it('keeps an unfinished amendment, and the revision it began from, across a kill', async () => {
  const closing = race.record('close');

  await store(race.giulia, closing);

  const phone = await phoneOf(race.giulia);

  editorOn(phone, closing.payload.id).type({ complaintNote: 'di Giulia' });
  await store(race.elena, amend(closing));
  await phone.launch();

  const { complaintNote, conflict } = (await revisionsOf(await closeRecord(phone, {}, closing.payload.id))).at(-1);

  assert.deepEqual([complaintNote, conflict], ['di Giulia', true]);
});

it('leaves nothing of an editor that was emptied again', async () => {
  const phone = await phoneOf(race.giulia);
  const editor = editorOn(phone);

  for (const bib of ['1', '']) editor.type({ bib });
  editor.leave();
  await phone.sync();
  assert.deepEqual([phone.state().outbox.entries, await revisionsOf(editor.id)], [[], []]);
});

it('saves a record closed before its fix at once, and sends it when the fix has come', async () => {
  const phone = await phoneWithFixAfter(8000);
  const id = await closeRecord(phone);

  assert.deepEqual([phone.rows('intervention')[0].status, await placesOf(id)], ['closed', []]);
  await phone.wait(8000);
  assert.deepEqual(await placesOf(id), [[FIX.lat, false]]);
  await phone.wait(20_000);
  assert.deepEqual(await placesOf(id), [[FIX.lat, false]]);
});

it('sends a record without its location after 20 s, and takes no later fix', async () => {
  const phone = await phoneWithFixAfter(25_000);
  const id = await closeRecord(phone);

  for (const ms of [20_000, 5000]) {
    await phone.wait(ms);
    assert.deepEqual(await placesOf(id), [[undefined, true]]);
  }
});

it('sends a record whose app was killed while it waited for the fix', async () => {
  const phone = await phoneWithFixAfter(8000);
  const id = await closeRecord(phone);

  await phone.launch();
  assert.deepEqual(await placesOf(id), [[undefined, true]]);
});

it('keeps a fix that arrives after the draft was left and reopened', async () => {
  const phone = await phoneWithFixAfter(8000);
  const first = editorOn(phone);

  first.type({ bib: '12' });
  first.leave();

  const second = editorOn(phone, first.id);

  second.type({ bib: '120' });
  await phone.wait(8000);
  second.close();
  await phone.rest();
  assert.deepEqual(await placesOf(first.id), [[FIX.lat, false]]);
});

for (const [flaw, fixAt] of [
  ['is 40 minutes old', (now) => ({ ...FIX, at: now - 40 * 60_000 })],
  ['the system marks as invalid', (now) => ({ ...FIX, accuracyM: -1, at: now })],
]) {
  it(`saves a record without a fix that ${flaw}`, async () => {
    const phone = await phoneOf(race.giulia);
    const fix = fixAt(phone.device.clock.now());

    phone.device.location.getFix = async () => fix;

    const editor = editorOn(phone);

    await phone.rest();
    editor.close();
    await phone.wait(20_000);
    assert.deepEqual(await placesOf(editor.id), [[undefined, true]]);
  });
}
