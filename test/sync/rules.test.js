import assert from 'node:assert/strict';
import { it } from 'node:test';

import { selectRefused, selectSyncState } from '#src/store/outbox-selectors.js';

import { emergency } from '../support/alert-items.js';
import { amend, decide, store } from '../support/bare-race.js';
import { submitOn } from './live-phones.js';
import { closeRecord, editorOn, idsOf, killAfterWrites, notesOf, phonesAtARace, queueRecords } from './phones.js';

const { race, phoneOf, revisionsOf } = await phonesAtARace();

const diskOf = (phone, { id }) => phone.device.disks.get(`user-${id}`).values;

it("keeps an editor's base when a pull brings a newer revision, so that both versions survive", async () => {
  const closing = race.record('close');

  await store(race.giulia, closing);

  const phone = await phoneOf(race.giulia);
  const editor = editorOn(phone, closing.payload.id);

  await store(race.elena, amend(closing, { complaintNote: 'di Elena' }));
  await phone.sync();
  editor.close({ complaintNote: 'di Giulia' });
  await phone.rest();

  const [{ current, rivals }] = await race.pulled('review');

  assert.deepEqual(notesOf([current, ...rivals]), ['di Elena', 'di Giulia']);
  assert.equal(selectSyncState(phone.state(), editor.id), 'conflict');
});

it("keeps an editor's base at its own last save when that save loses a conflict", async () => {
  const draft = race.record('save');

  await store(race.giulia, draft);

  const phone = await phoneOf(race.giulia);
  const editor = editorOn(phone, draft.payload.id);

  await closeRecord(await phoneOf(race.elena), {}, editor.id);
  editor.type({ complaintNote: 'prima' });
  await phone.wait(30_000);
  editor.close({ complaintNote: 'dopo' });
  await phone.rest();

  const [, , first, second] = await revisionsOf(editor.id);

  assert.deepEqual([first.conflict, second.conflict, second.baseRevision], [true, true, first.revision]);
});

it('gives a save the base of the unsent one that it replaces', async () => {
  const draft = race.record('save', { complaintNote: 'a' });

  await store(race.giulia, draft);

  const phone = await phoneOf(race.giulia);
  const editor = editorOn(phone, draft.payload.id);

  for (const complaintNote of ['ab', 'abc']) editor.type({ complaintNote });
  editor.leave();
  await phone.rest();

  const revisions = await revisionsOf(editor.id);

  assert.deepEqual(notesOf(revisions), ['a', 'abc']);
  assert.deepEqual([revisions[1].baseRevision, revisions[1].conflict], [draft.id, false]);
});

it('lets a refused base stand for its own base, and supersedes it when the later save is accepted', async () => {
  const phone = await phoneOf(race.giulia);
  const id = await closeRecord(phone, { complaintNote: 'uno' });

  await store(race.elena, race.unassign(race.giulia));
  phone.link.offline = true;
  for (const complaintNote of ['due', 'tre']) await closeRecord(phone, { complaintNote }, id);
  phone.link.offline = false;
  await phone.sync();
  await store(race.elena, decide('accept', (await race.pulled('review')).at(-1)));
  await phone.sync();

  assert.deepEqual(notesOf(await revisionsOf(id)), ['uno', 'tre']);
  assert.deepEqual(notesOf(await race.pulled('intervention')), ['tre']);
  assert.deepEqual(
    selectRefused(phone.state()).map(({ decision }) => decision.outcome),
    ['superseded', 'accepted'],
  );
});

it('marks an item as sent, on disk, before its request leaves', async () => {
  const phone = await phoneOf(race.giulia);
  const states = [];

  phone.link.onRequest = () => states.push(JSON.parse(diskOf(phone, race.giulia).get('outbox')).entries[0].state);
  await closeRecord(phone);
  assert.deepEqual(states, ['sent']);
});

it('never changes or replaces a save that has been on the wire', async () => {
  const phone = await phoneOf(race.giulia);
  const editor = editorOn(phone);

  phone.link.faults = ['lostAnswer'];
  editor.type({ complaintNote: 'prima' });
  editor.leave();
  await phone.rest();
  await closeRecord(phone, { complaintNote: 'dopo' }, editor.id);

  const [first, second] = phone.link.requests.map(({ body }) => body.items);

  assert.deepEqual(second[0], first[0]);
  assert.deepEqual([notesOf(await revisionsOf(editor.id)), await race.pulled('review')], [['prima', 'dopo'], []]);
});

it('stores an answer in order: rows, then their cursor, then the removal from the outbox', async () => {
  const phone = await phoneOf(race.giulia);
  const slices = [];

  phone.link.onRequest = () => (phone.beforeWrite = (key) => slices.push(key.split('/')[0]));
  await closeRecord(phone);
  assert.deepEqual(slices, ['rows', 'cursors', 'outbox']);
});

it('shows a record throughout, and stores it once, whichever write of a sync the app is killed at', async () => {
  const phone = await phoneOf(race.giulia);

  for (const writes of [0, 1, 2, 3]) {
    const [id] = await queueRecords(phone, 1);

    killAfterWrites(phone, writes);
    await phone.sync();
    assert.ok(phone.isKilled());
    phone.link.faults = ['lostRequest'];
    await phone.launch();
    assert.ok(idsOf(phone.rows('intervention')).includes(id));
    await phone.sync();
    assert.deepEqual([(await revisionsOf(id)).length, phone.state().outbox.entries], [1, []]);
    assert.deepEqual(phone.rows('intervention'), await race.pulled('intervention'));
  }
});

it('leaves out of an answer only the records whose current revision that very request stored', async () => {
  const pull = { eventId: race.eventId, cursor: (await race.pull(race.giulia)).cursor };
  const sync = async (...items) => idsOf((await race.giulia.post('/sync', { items, pull })).body.changes);
  const [first, second] = [race.record('close'), race.record('close')];

  assert.deepEqual(await sync(first), []);
  assert.deepEqual(await sync(first, second), [first.payload.id]);
});

it('does not leave out a record that its author has accepted in the request that repeats it', async () => {
  const closing = race.record('close');

  await store(race.elena, race.unassign(race.marco));
  await race.marco.post('/sync', { items: [closing] });
  await store(race.elena, race.assign(race.marco));

  const items = [closing, decide('accept', (await race.pulled('review'))[0])];
  const { body } = await race.marco.post('/sync', { items, pull: { eventId: race.eventId, cursor: null } });

  assert.ok(idsOf(body.changes).includes(closing.payload.id));
});

it('clears cursors with their rows at sign-out, and discards the answer to an earlier request', async () => {
  const phone = await phoneOf(race.giulia);

  await store(race.elena, race.runner({ name: 'Nicolò Alverà' }));
  phone.link.faults = ['slowAnswer'];
  await phone.sync();
  await phone.session.signOut();
  phone.link.deliver();
  await phone.rest();
  assert.doesNotMatch([...diskOf(phone, race.giulia)].join(), new RegExp(`${race.eventId}|Alverà|Rifugio`));

  await phone.signIn(race.giulia, race.eventId);
  assert.deepEqual([phone.rows('participant').length, phone.rows('station').length], [1, 2]);
});

it('lets no answer from before a sign-out write over what was saved after signing in again', async () => {
  const phone = await phoneOf(race.giulia);

  phone.link.faults = ['slowAnswer'];
  submitOn(phone, emergency(race.eventId));
  await phone.rest();
  await phone.session.signOut();
  await phone.signIn(race.giulia, race.eventId);

  const ids = await queueRecords(phone, 1);

  assert.ok(phone.link.deliver());
  await phone.rest();
  await phone.launch();
  assert.deepEqual(idsOf(await race.pulled('intervention')), ids);
});
