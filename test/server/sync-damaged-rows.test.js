import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { beforeEach, it } from 'node:test';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

import { emergency, resumption, suspension } from '../support/alert-items.js';
import { amend, decide, push, store } from '../support/bare-race.js';
import { raceForEachTest } from '../support/race-tests.js';

const { server, race } = await raceForEachTest();
const RESEND = fileURLToPath(new URL('../../server/bin/resend.js', import.meta.url));
let logged;

beforeEach((test) => (logged = test.mock.method(server.log, 'error', () => {})));

/** Flips one bit of a sealed value, so that a second call mends it. */
const flip = (table, id) =>
  server.pool.query(
    `ALTER TABLE ${table} DISABLE TRIGGER USER;
     UPDATE ${table} SET sealed = set_bit(sealed, 140, 1 - get_bit(sealed, 140)) WHERE id = '${id}';
     ALTER TABLE ${table} ENABLE TRIGGER USER`,
  );

it('holds the one item that needs a damaged record, which can be accepted once the row is mended', async () => {
  const [closing, before, after] = race.closings(3);
  const amendment = amend(closing);

  await store(race.giulia, closing);
  await flip('revisions', closing.id);

  assert.deepEqual(await push(race.giulia, before, amendment, after), ['ok', 'stored_copy_damaged', 'ok']);
  assert.equal(logged.mock.calls[0].arguments[0].rowId, closing.id);

  const { changes } = await race.pull(race.elena);
  const [review] = await race.pulled('review');

  // Not even as a deletion, which would take the good copy off the phones.
  assert.deepEqual(
    changes.flatMap(({ entity, id }) => (entity === 'intervention' ? id : [])),
    [before.payload.id, after.payload.id],
  );

  await flip('revisions', closing.id);
  await store(race.elena, decide('accept', review));
  assert.equal((await race.currentOf(closing)).revision, amendment.id);
});

it('sends mended rows to a phone that had passed over them', async () => {
  const [closing, sound] = race.closings(2);
  const resend = (...ids) => promisify(execFile)(process.execPath, [RESEND, ...ids], { env: server.env });

  await push(race.giulia, closing, sound, race.runner());

  const [review] = await race.pulled('review');
  const flipBoth = () => flip('revisions', closing.id).then(() => flip('reviews', review.id));

  await flipBoth();
  const { cursor } = await race.pull(race.elena);

  await flipBoth();
  assert.deepEqual((await race.pull(race.elena, cursor)).changes, []);

  await resend(closing.id, review.id);
  assert.deepEqual((await race.pull(race.elena, cursor)).changes.map(({ entity, data }) => [entity, data.id]).sort(), [
    ['intervention', closing.payload.id],
    ['review', review.id],
  ]);
});

it('keeps nothing of an item that meets a damaged row halfway, and answers one whose receipt is damaged', async () => {
  const closing = race.record('close');
  const [first, rival, late] = [amend(closing), amend(closing), amend(closing)];

  await push(race.giulia, closing, first, rival);
  await flip('reviews', (await race.pulled('review'))[0].id);
  await flip('receipts', rival.id);

  assert.deepEqual(await push(race.giulia, rival, late, race.record('close')), [
    'stored_copy_damaged',
    'stored_copy_damaged',
    'ok',
  ]);
  assert.equal((await race.read(closing)).revisions.length, 3);
  assert.deepEqual((await race.pulled('review'))[0].itemId, late.id);
});

it('runs a race without the words of a damaged alert or suspension, and leaves their bytes alone', async () => {
  const [stop, alarm] = [suspension(race.eventId), emergency(race.eventId, { message: 'Aiuto' })];
  const messages = async () => (await race.pulled('alert')).map(({ type, message }) => [type, message]).sort();

  await store(race.elena, stop, alarm);
  await flip('events', race.eventId);
  await flip('alerts', stop.payload.id);
  await flip('alerts', alarm.payload.id);

  await store(race.giulia, race.record('close'));
  assert.equal((await race.giulia.get('/events')).body.events[0].status, 'suspended');
  await store(race.elena, resumption(stop));

  await flip('alerts', stop.payload.id);
  assert.deepEqual(await messages(), [
    ['emergency', undefined],
    ['resume', undefined],
    ['suspend', stop.payload.message],
  ]);
});

it('takes no row for damaged while another process has a key that this one lacks', async (test) => {
  const closing = race.record('close');

  await store(race.giulia, closing);
  await flip('revisions', closing.id);
  await server.pool.query(`INSERT INTO data_keys (id) VALUES ('0a0b0c0d')`);
  test.after(() => server.pool.query('DELETE FROM data_keys'));

  for (const body of [{ items: [amend(closing)] }, { pull: { eventId: race.eventId } }]) {
    assert.equal((await race.giulia.post('/sync', body)).status, 500);
  }
});
