import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { it } from 'node:test';

import { amend, edit, push, stageBareRace, store } from '../support/bare-race.js';
import { raceForEachTest } from '../support/race-tests.js';

const { server, race } = await raceForEachTest();

async function issuesOf(item) {
  const { body } = await race.giulia.post('/sync', { items: [item] });

  return body.results[0].error.issues.map(({ path, code }) => `${path}:${code}`).join(' ');
}

it('takes an incomplete draft, and refuses to close it', async () => {
  const draft = race.record('save', { tier: 2, complaint: null, outcome: null });

  await store(race.giulia, draft);
  assert.equal(await issuesOf(edit(draft, 'close')), 'complaint:required outcome:required vitals:required');
});

it('refuses a wrong value or too low a tier even in a draft', async () => {
  const vitals = [{ id: 1, at: race.event.startAt, hr: 80 }];

  assert.equal(await issuesOf(race.record('save', { vitals })), 'tier:tier_too_low');
  assert.equal(await issuesOf(race.record('save', { schwellnus: 'V' })), 'schwellnus:malformed');
});

it("takes a record from a phone with a wrong clock, but no time past the item's own", async () => {
  const createdAt = '2099-01-01T00:00:00.000Z';
  const item = { ...race.record('close', { startedAt: createdAt }), createdAt };
  const { body } = await race.giulia.post('/sync', { items: [item] });
  const { savedAt, receivedAt } = await race.currentOf(item);

  assert.deepEqual([savedAt, receivedAt], [createdAt, body.serverTime]);
  assert.equal(await issuesOf(race.record('close', { startedAt: createdAt })), 'startedAt:in_future');
});

it('keeps a bib that no roster has, and lets the record be linked to a participant later', async () => {
  const closing = race.record('close', { bib: '007', patientDescription: 'Giacca rossa' });
  const runner = race.runner({ bib: '007' });

  await store(race.giulia, closing);
  await store(race.elena, runner, amend(closing, { participantId: runner.payload.id }));

  const { bib, participantId } = await race.currentOf(closing);

  assert.deepEqual([bib, participantId], ['007', runner.payload.id]);
});

it('lets a draft take its first fix, after which nothing moves the record or changes its station', async () => {
  const draft = race.record('save', { locationMissing: true, lat: null, lon: null });
  const closing = edit(draft, 'close', { locationMissing: false, lat: 46, lon: 12, stationId: race.malga });

  await store(race.giulia, draft, closing, amend(closing, { lat: 1, lon: 1 }));

  const { lat, lon, stationId } = await race.currentOf(draft);

  assert.deepEqual([lat, lon, stationId, await race.pulled('review')], [46, 12, race.rifugio, []]);
});

it('lists a record closed without a location for review, once, and never gives it one', async () => {
  const closing = race.record('close', { locationMissing: true, lat: null, lon: null });

  await store(race.giulia, closing, amend(closing, { locationMissing: false, lat: 46, lon: 12 }));
  assert.equal((await race.currentOf(closing)).locationMissing, true);
  assert.deepEqual(
    (await race.pulled('review')).map(({ kind }) => kind),
    ['location_missing'],
  );
});

it('lets the author or a coordinator amend a closed record, with a reason', async () => {
  const draft = race.record('save');
  const closing = edit(draft, 'close');
  const first = amend(closing);

  assert.deepEqual(await push(race.giulia, draft, amend(draft), closing, first), [
    'ok',
    'record_not_closed',
    'ok',
    'ok',
  ]);
  assert.equal(await issuesOf(amend(first, { reason: ' ' })), 'reason:required');
  assert.deepEqual(await push(race.paolo, amend(first)), ['not_author']);
  assert.deepEqual(await push(race.elena, edit(first, 'settle', { reason: null }), amend(first)), [
    'review_closed',
    'ok',
  ]);

  const { version, authorId, savedBy } = await race.currentOf(draft);

  assert.deepEqual([version, authorId, savedBy], [3, race.giulia.id, race.elena.id]);
});

it('lets a coordinator close a draft that was left behind, but neither edit nor discard it', async () => {
  const draft = race.record('save');
  const attempts = ['save', 'discard', 'close'].map((op) => edit(draft, op));

  await store(race.giulia, draft);
  assert.deepEqual(await push(race.elena, ...attempts), ['not_author', 'not_author', 'ok']);
});

it('hides a discarded draft and keeps its revisions, and discards nothing that is closed', async () => {
  const [draft, closing] = [race.record('save'), race.record('close')];

  await store(race.giulia, draft, closing, edit(draft, 'discard'));
  assert.deepEqual(await push(race.giulia, edit(closing, 'discard')), ['record_closed']);
  assert.deepEqual(await race.pulled('intervention'), [await race.currentOf(closing)]);
  assert.equal((await race.read(draft)).revisions.length, 2);
});

it('takes a record for a closed event, and for a participant and a station deleted since', async () => {
  const runner = race.runner();
  const deletions = [race.remove('participant', runner.payload.id), race.remove('station', race.rifugio)];

  await store(race.elena, runner, ...deletions, race.put('event', { id: race.eventId, status: 'closed' }));
  assert.deepEqual(await push(race.giulia, race.record('close', { participantId: runner.payload.id })), ['ok']);
});

it("neither moves a record to another event nor lets it refer to another event's station", async () => {
  const other = await stageBareRace(server);
  const closing = race.record('close');

  await store(other.elena, other.assign(race.giulia));
  await store(race.giulia, closing);
  assert.deepEqual(await push(race.giulia, amend(closing, { eventId: other.eventId })), ['wrong_event']);
  assert.equal(await issuesOf(race.record('close', { stationId: other.malga })), 'stationId:unknown_reference');
});

it('keeps a save whose base a restored database lacks: as the record, or else as a conflict', async () => {
  const lost = race.record('close');
  const later = amend(lost, { baseRevision: randomUUID() });

  assert.deepEqual(await push(race.giulia, amend(lost), later), ['ok', 'conflict']);
  assert.deepEqual((await race.pulled('review'))[0].bases, { [later.id]: null });
});
