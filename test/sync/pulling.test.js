import assert from 'node:assert/strict';
import { it } from 'node:test';

import { selectPullState } from '#src/store/cursors-slice.js';
import { selectLink } from '#src/store/link-slice.js';
import { selectEvents } from '#src/store/view.js';

import { emergency } from '../support/alert-items.js';
import { store } from '../support/bare-race.js';
import { dumpData, restoreData } from '../support/database-copy.js';
import { createTestPhone } from '../support/test-phone.js';
import { startTestServer } from '../support/test-server.js';
import { closeRecord, editorOn, idsOf, killAfterWrites, notesOf, phonesAtARace, queueRecords } from './phones.js';

const { server, race, phoneOf } = await phonesAtARace();

const recordsAt = (post, length) =>
  Array.from({ length }, () => race.record('close', { stationId: race[post], complaintNote: post }));

/** A second server, on the database as it was at `backup`. */
async function restoredFrom(backup, test) {
  const database = await restoreData(backup);
  const restored = await startTestServer({ env: { ...server.env, DATABASE_URL: database.url } });

  test.after(() => restored.stop().then(database.drop));

  return restored;
}

it('resumes an interrupted roster download where it stopped, and counts its progress', async () => {
  const phone = await phoneOf(race.giulia);

  await store(race.elena, ...race.runners(200));
  Object.assign(phone.link, { smallPages: true, faults: ['none', 'none', 'lostAnswer'] });
  await phone.sync();

  const { cursor, download } = selectPullState(phone.state());
  const held = phone.rows('participant').length;

  assert.ok(held > 0 && held < 200);
  assert.deepEqual(download, { received: held, remaining: 200 - held });

  phone.link.requests.length = 0;
  await phone.launch();
  assert.equal(phone.link.requests.find(({ path }) => path === '/sync').body.pull.cursor, cursor);
  assert.deepEqual(phone.rows('participant'), await race.pulled('participant'));
  assert.equal(selectPullState(phone.state()).download, null);
});

it('asks for half as much after each timeout', async () => {
  const phone = await phoneOf(race.giulia);

  phone.link.faults = ['hang', 'hang'];
  for (let tries = 0; tries < 4; tries += 1) await phone.sync();
  assert.deepEqual(
    phone.link.requests.map(({ body }) => body.pull.maxBytes / 1024),
    [64, 32, 16, 32],
  );
});

it('keeps its old rows during a reset, and drops those that nobody named only at the last page', async () => {
  await store(race.elena, ...recordsAt('rifugio', 1), ...recordsAt('malga', 30));

  const phone = await phoneOf(race.giulia);
  const posts = () => [...new Set(notesOf(phone.rows('intervention')))];

  await store(race.elena, race.assign(race.giulia, race.malga));
  Object.assign(phone.link, { smallPages: true, faults: ['none', 'lostRequest', 'lostRequest'] });
  await phone.sync();
  await phone.launch();
  assert.deepEqual(posts(), ['rifugio', 'malga']);

  await phone.sync();
  assert.deepEqual([posts(), phone.rows('intervention').length], [['malga'], 30]);
});

it('has the right records when a change of station is undone after a kill in mid-reset', async () => {
  await store(race.elena, ...recordsAt('rifugio', 1), ...recordsAt('malga', 1));

  const phone = await phoneOf(race.giulia);

  for (const writes of [0, 1, 2, 3, 4]) {
    await store(race.elena, race.assign(race.giulia, race.malga));
    killAfterWrites(phone, writes);
    await phone.sync();
    phone.beforeWrite = () => {};

    await store(race.elena, race.assign(race.giulia, race.rifugio));
    await phone.launch();
    assert.deepEqual(notesOf(phone.rows('intervention')), ['rifugio']);
  }
});

it('starts over with a restored database, even one whose counter has passed its cursor', async (test) => {
  let { url } = server;
  const phone = createTestPhone(() => url);

  await phone.launch();
  await phone.signIn(race.giulia, race.eventId);

  const backup = await dumpData(server.pool);

  await store(race.elena, race.runner({ name: 'Dopo il backup' }));
  await phone.sync();

  const unsent = await queueRecords(phone, 1);
  const restored = await restoredFrom(backup, test);
  const runners = race.runners(3);

  for (const runner of runners) await store(restored.withToken(race.elena.accessToken), runner);
  ({ url } = restored);
  await phone.sync();

  assert.deepEqual(idsOf(phone.rows('participant')), idsOf(runners.map(({ payload }) => payload)));
  assert.deepEqual([idsOf(phone.rows('intervention')), phone.pending()], [unsent, 0]);
});

it('finds a first assignment by itself while no event is open', async () => {
  const newcomer = await server.signedIn('operator');
  const phone = createTestPhone(() => server.url);

  await phone.launch();
  await phone.signIn(newcomer, null);
  await store(race.elena, race.assign(newcomer));
  await phone.wait(30_000);
  assert.deepEqual(idsOf(selectEvents(phone.state())), [race.eventId]);
});

it('sends again the records and amendments that a restored database has lost, wherever the app is killed', async (test) => {
  for (const writes of [1, 4, Infinity]) {
    let { url } = server;
    const phone = createTestPhone(() => url);

    await phone.launch();
    await phone.signIn(race.giulia, race.eventId);

    const [kept, amended] = [await closeRecord(phone), await closeRecord(phone)];
    const restored = await restoredFrom(await dumpData(server.pool), test);

    await closeRecord(phone, { complaintNote: 'Rettifica persa' }, amended);

    const lost = await closeRecord(phone, { complaintNote: 'Scheda persa' });

    ({ url } = restored);
    killAfterWrites(phone, writes);
    await phone.sync();
    await phone.launch();

    const elena = restored.withToken(race.elena.accessToken);
    const notesAt = async (id) => notesOf((await elena.get(`/interventions/${id}`)).body.revisions);

    assert.deepEqual(await Promise.all([kept, amended, lost].map(notesAt)), [
      [undefined],
      [undefined, 'Rettifica persa'],
      ['Scheda persa'],
    ]);
    assert.deepEqual(phone.state().outbox.entries, []);
  }
});

it('sends its records without pulling once even the smallest page has timed out', async () => {
  const phone = await phoneOf(race.giulia);
  const ids = await queueRecords(phone, 1);

  phone.link.faults = Array(6).fill('hang');
  for (let tries = 0; tries < 7; tries += 1) await phone.sync();

  assert.deepEqual(
    phone.link.requests.slice(-3).map(({ body }) => [body.items.length, Boolean(body.pull)]),
    [
      [1, true],
      [1, false],
      [0, true],
    ],
  );
  assert.deepEqual([idsOf(phone.rows('intervention')), phone.state().outbox.entries], [ids, []]);
});

it('sends again a refused record, and one acknowledged but not yet pulled, that a restored database has lost', async (test) => {
  let { url } = server;
  const phone = createTestPhone(() => url);

  await phone.launch();
  await phone.signIn(race.giulia, race.eventId);

  const amended = await closeRecord(phone, { complaintNote: 'Prima' });
  const restored = await restoredFrom(await dumpData(server.pool), test);
  const editor = editorOn(phone, amended);

  await store(race.elena, race.unassign(race.giulia));
  await closeRecord(phone, { complaintNote: 'Rifiutata' });
  await store(race.elena, race.assign(race.giulia, race.rifugio), ...race.runners(200));
  Object.assign(phone.link, { smallPages: true, faults: ['none', 'lostRequest'] });
  editor.close({ complaintNote: 'Rettifica' });
  await phone.rest();
  assert.deepEqual(
    phone.state().outbox.entries.map(({ state }) => state),
    ['refused', 'accepted'],
  );

  ({ url } = restored);
  await phone.sync();

  const records = await race.pulled('intervention', restored.withToken(race.elena.accessToken));

  assert.deepEqual([notesOf(records), phone.state().outbox.entries], [['Rifiutata', 'Rettifica'], []]);
});

it('gets its verdicts, and does not pass for up to date, when the server lacks the key to a row of the pull', async (test) => {
  const phone = await phoneOf(race.giulia);
  const alarm = emergency(race.eventId, { message: 'Aiuto' });
  const before = selectPullState(phone.state());
  const logged = test.mock.method(server.log, 'error', () => {});

  await store(race.elena, alarm);
  await server.pool.query(`UPDATE alerts SET sealed = '\\x00' WHERE id = $1`, [alarm.payload.id]);
  await server.pool.query(`INSERT INTO data_keys (id) VALUES ('00')`);
  test.after(() => server.pool.query('DELETE FROM data_keys'));

  const id = await closeRecord(phone);

  assert.deepEqual([phone.pending(), idsOf(phone.rows('intervention'))], [0, [id]]);
  assert.deepEqual([selectPullState(phone.state()), selectLink(phone.state()).failure], [before, 'server_error']);
  assert.ok(logged.mock.calls.some((call) => call.arguments[1] === 'A pull failed'));
});
