import assert from 'node:assert/strict';
import { it } from 'node:test';

import { eventDropped } from '#src/store/rows-slice.js';
import { selectRow, selectRows } from '#src/store/view.js';

import { store } from '../support/bare-race.js';
import { editorOn, fillDisk, idsOf, notesOf, phonesAtARace, queueRecords } from './phones.js';

const { race, phoneOf, revisionsOf } = await phonesAtARace();

/** A phone with three unsent records and no signal, and the list of what is written to it from now on. */
async function watchedPhone() {
  const phone = await phoneOf(race.giulia);
  const ids = await queueRecords(phone, 3);
  const writes = [];

  phone.link.offline = true;
  phone.beforeWrite = (name) => writes.push(name);

  return { phone, ids, writes, disk: phone.device.disks.get(`user-${race.giulia.id}`).values };
}

function swap(map, key, value) {
  const right = map.get(key);

  map.set(key, value);

  return () => map.set(key, right);
}

it('writes nothing over a store that takes 10 s to read', async (test) => {
  const { phone, ids, writes } = await watchedPhone();
  const { clock, secrets, keychain } = phone.device;
  const slowly = (name) => new Promise((resolve) => clock.after(10_000, () => resolve(keychain.get(name))));

  // The disk itself is read synchronously, so the wait can only come with its key.
  test.mock.method(secrets, 'read').mock.mockImplementationOnce(slowly, 1);

  const launching = phone.launch();

  await phone.rest();
  await phone.wait(9999);
  assert.deepEqual([phone.session.getState().status, writes], ['opening', []]);
  await Promise.all([phone.wait(1), launching]);
  assert.deepEqual([idsOf(phone.rows('intervention')), phone.pending()], [ids, 3]);
});

// Each breaks the phone, and gives the function that mends it.
const UNREADABLE = {
  'whose read throws'({ disk }, test) {
    const { mock } = test.mock.method(disk, 'get', () => assert.fail('Input/output error'));

    return () => mock.restore();
  },
  'whose key is missing': ({ phone }) => swap(phone.device.keychain, `store-key.user-${race.giulia.id}`, null),
  'that gives half its outbox': ({ disk }) => swap(disk, 'outbox', disk.get('outbox').slice(0, 200)),
  'of a newer format': ({ disk }) => swap(disk, 'outbox', '{"_persist":{"version":1000}}'),
};

for (const [trouble, cause] of Object.entries(UNREADABLE)) {
  it(`leaves a store ${trouble} untouched, and has every record after a retry`, async (test) => {
    const watched = await watchedPhone();
    const { phone, ids, writes } = watched;
    const mend = cause(watched, test);

    await phone.launch();

    const { status, failure } = phone.session.getState();

    assert.equal(failure, trouble.includes('newer') ? 'storage_newer' : 'storage_unreadable');
    assert.deepEqual([status, writes], ['unreadable', []]);
    mend();
    await phone.session.open();
    assert.deepEqual([idsOf(phone.rows('intervention')), phone.pending()], [ids, 3]);
  });
}

it('leaves a roster that proves unreadable after the launch untouched, and has it after a retry', async () => {
  await store(race.elena, ...race.runners(3));

  const { phone, ids, writes, disk } = await watchedPhone();
  const roster = phone.rows('participant');
  const key = [...disk.keys()].find((name) => name.includes('/participant/'));
  const mend = swap(disk, key, disk.get(key).slice(0, 50));

  await phone.launch();
  assert.throws(() => phone.rows('participant'), { code: 'storage_unreadable' });
  await phone.rest();

  const { status, failure } = phone.session.getState();

  assert.deepEqual([status, failure, writes.includes(key)], ['unreadable', 'storage_unreadable', false]);
  mend();
  await phone.session.open();
  assert.deepEqual([phone.rows('participant'), idsOf(phone.rows('intervention'))], [roster, ids]);
});

it('puts back the pages that it had not read yet, when dropping their event fails halfway', async () => {
  await store(race.elena, ...race.runners(3));

  const { phone, disk } = await watchedPhone();
  const key = [...disk.keys()].find((name) => name.includes('/participant/'));
  const page = disk.get(key);
  const roster = phone.rows('participant');

  disk.set(`rows/${race.eventId}/vehicle/9`, '{}');
  await phone.launch();
  phone.beforeWrite = (name) => assert.notEqual(name, `rows/${race.eventId}/vehicle/9`);

  assert.throws(() => phone.workspace().commit(eventDropped(race.eventId)), { code: 'storage_write_failed' });
  assert.deepEqual([disk.get(key), phone.rows('participant')], [page, roster]);
});

it('clears the phone at sign-out, though a page that it never needed cannot be read', async (test) => {
  await store(race.elena, ...race.runners(3));

  const { phone, disk } = await watchedPhone();
  const read = disk.get.bind(disk);

  test.mock.method(disk, 'get', (key) =>
    key.includes('/participant/') ? assert.fail('Input/output error') : read(key),
  );
  await phone.launch();
  await phone.session.signOut();

  assert.deepEqual(
    [...disk.keys()].filter((key) => key.includes(race.eventId)),
    [],
  );
});

it('stays open when a workspace that has ended finds one of its pages gone', async () => {
  await store(race.elena, ...race.runners(3));

  const { phone } = await watchedPhone();

  await phone.launch();

  const ended = phone.workspace();

  await phone.session.open();
  phone.workspace().commit(eventDropped(race.eventId));
  assert.throws(() => selectRows(ended.store.getState(), 'participant'), { code: 'storage_unreadable' });
  await phone.rest();

  assert.equal(phone.session.getState().status, 'signedIn');
});

it('reads no page to look up the participant of a record that has none', async (test) => {
  await store(race.elena, ...race.runners(3));

  const { phone, disk } = await watchedPhone();

  await phone.launch();

  const { mock } = test.mock.method(disk, 'get');

  assert.equal(selectRow(phone.workspace().store.getState(), 'participant', undefined), undefined);
  assert.equal(mock.callCount(), 0);
});

it('shows the event after a launch with unsent records, without reading those that it has synced', async (test) => {
  await store(race.giulia, ...race.closings(1));

  const { phone, disk } = await watchedPhone();
  const { mock } = test.mock.method(disk, 'get');
  const hasReadRecords = () => mock.calls.some(({ arguments: [key] }) => key.includes('/intervention/'));

  await phone.launch();
  assert.deepEqual([idsOf(phone.rows('event')), hasReadRecords()], [[race.eventId], false]);
  assert.deepEqual([phone.rows('intervention').length > 3, hasReadRecords()], [true, true]);
});

it('reports a failed write, shows nothing as saved, and lets the same editor try again', async () => {
  const phone = await phoneOf(race.giulia);
  const editor = editorOn(phone);
  const freeSpace = fillDisk(phone);

  assert.throws(() => editor.type({ complaintNote: 'Polpaccio' }), { code: 'storage_write_failed' });
  assert.throws(() => editor.close(), { code: 'storage_write_failed' });
  assert.deepEqual([phone.rows('intervention'), phone.pending()], [[], 0]);

  freeSpace();
  editor.close();
  await phone.rest();
  assert.deepEqual(notesOf(await revisionsOf(editor.id)), ['Polpaccio']);
});

for (const [button, press] of [
  ['retry', ({ session }) => session.open()],
  ['sign in', ({ session }) => session.signIn({ email: race.giulia.email, password: race.giulia.password })],
]) {
  it(`never has two stores writing to one disk after two presses on ${button}`, async () => {
    const phone = await phoneOf(race.giulia);
    const workspaces = new Set([phone.workspace()]);

    phone.session.subscribe(() => phone.workspace() && workspaces.add(phone.workspace()));
    await Promise.all([press(phone), press(phone)]);
    await phone.rest();
    workspaces.delete(phone.workspace());

    assert.equal(workspaces.size, 2);
    for (const earlier of workspaces) assert.throws(() => earlier.openEvent(race.eventId), { code: 'signed_out' });
  });
}

it('writes the outbox alone on a save, however large the roster', async () => {
  await store(race.elena, ...race.runners(50));

  const { phone, writes } = await watchedPhone();

  editorOn(phone).type({ bib: '12' }, { reading: { hr: '9' } });
  assert.deepEqual(writes, ['outbox']);
});
