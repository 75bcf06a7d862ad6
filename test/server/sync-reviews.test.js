import assert from 'node:assert/strict';
import { it } from 'node:test';

import { amend, decide, edit, push, store } from '../support/bare-race.js';
import { raceForEachTest } from '../support/race-tests.js';

const { server, race } = await raceForEachTest();

async function onlyReview() {
  const reviews = await race.pulled('review');

  assert.equal(reviews.length, 1);

  return reviews[0];
}

const toldTo = async (person) =>
  (await race.pulled('receipt', person)).map(({ id, outcome, note }) => [id, outcome, note]);

const settle = (current, ...rivals) =>
  edit(current, 'settle', { closedAt: race.event.startAt, reason: 'Unite', settles: rivals.map(({ id }) => id) });

async function refusedRecord() {
  const closing = race.record('close');

  await store(race.elena, race.unassign(race.giulia));
  assert.deepEqual(await push(race.giulia, closing), ['not_assigned']);

  return closing;
}

async function conflict() {
  const closing = race.record('close');
  const [current, rival] = [amend(closing), amend(closing)];

  await store(race.giulia, closing);
  await store(race.elena, current);
  assert.deepEqual(await push(race.giulia, rival), ['conflict']);

  return { closing, current, rival };
}

it('repeats a refusal, even once its cause has gone, until a coordinator accepts the item', async () => {
  const closing = await refusedRecord();

  await store(race.elena, race.assign(race.giulia));
  assert.deepEqual(await push(race.giulia, closing), ['not_assigned']);
  await store(race.elena, decide('accept', await onlyReview()));
  assert.deepEqual(await push(race.giulia, closing), ['ok']);
  assert.deepEqual(
    (await race.read(closing)).revisions.map(({ authorId, savedBy }) => [authorId, savedBy]),
    [[race.giulia.id, race.giulia.id]],
  );
});

it('dismisses an item only with a note, keeps it, and tells its author though unassigned', async () => {
  const closing = await refusedRecord();
  const review = await onlyReview();

  assert.deepEqual(await push(race.elena, decide('dismiss', review), decide('dismiss', review, 'Doppia')), [
    'invalid',
    'ok',
  ]);
  assert.deepEqual([await toldTo(race.giulia), await toldTo(race.paolo)], [[[closing.id, 'dismissed', 'Doppia']], []]);
  assert.equal((await onlyReview()).item.payload.complaint, 'cramps');
});

it('lets only a coordinator see and decide a review, and only once', async () => {
  await refusedRecord();

  const review = await onlyReview();

  assert.deepEqual(await race.pulled('review', race.paolo), []);
  assert.deepEqual(await push(race.paolo, decide('accept', review)), ['coordinator_only']);
  assert.deepEqual(await push(race.marco, decide('accept', review), decide('accept', review)), ['ok', 'review_closed']);
});

it('holds an invalid item as it came, and lets nobody accept it', async () => {
  const item = race.record('close', { schwellnus: 'V' });

  await push(race.giulia, item);
  assert.deepEqual((await onlyReview()).item, item);
  assert.deepEqual(await push(race.elena, decide('accept', await onlyReview())), ['not_acceptable']);
});

it('waives the permission alone on accepting', async () => {
  assert.deepEqual(await push(race.giulia, race.runner({ bib: '7' })), ['coordinator_only']);
  await store(race.elena, race.runner({ bib: '7' }));
  assert.deepEqual(await push(race.elena, decide('accept', await onlyReview())), ['bib_taken']);
  assert.equal((await onlyReview()).status, 'open');
});

it('accepts a record under its bib alone when its participant was refused', async () => {
  const twin = race.runner({ bib: '7' });
  const closing = race.record('close', { participantId: twin.payload.id, bib: '7' });

  await store(race.elena, race.runner({ bib: '7' }));
  assert.deepEqual(await push(race.marco, twin, closing), ['bib_taken', 'invalid']);

  const held = (await race.pulled('review')).find(({ itemId }) => itemId === closing.id);

  assert.deepEqual(await push(race.elena, decide('accept', held)), ['ok']);

  const [{ authorId, bib, participantId }] = await race.pulled('intervention');

  assert.deepEqual([authorId, bib, participantId], [race.marco.id, '7', null]);
  assert.deepEqual(await push(race.marco, closing), ['ok']);
});

it('holds nothing from someone who was never on the staff', async () => {
  const stranger = await server.signedIn('coordinator');
  const items = [race.record('close'), race.record('close', { tier: 9 }), race.assign(stranger)];

  assert.deepEqual(await push(stranger, ...items), ['not_assigned', 'invalid', 'not_assigned']);
  assert.deepEqual(await race.pulled('review'), []);
});

it("does not take one person's item as a repeat of another's", async () => {
  const closing = race.record('close');

  await store(race.giulia, closing);
  assert.deepEqual(await push(race.paolo, closing, closing), ['id_reused', 'id_reused']);
  await store(race.elena, decide('dismiss', await onlyReview(), 'Copia'));
  assert.deepEqual([await push(race.giulia, closing), await toldTo(race.giulia)], [['ok'], []]);
});

it('ends a conflict only by a new revision, and tells the author of the rival', async () => {
  const { current, rival } = await conflict();
  const settlement = settle(current, rival);

  assert.deepEqual(await push(race.elena, decide('dismiss', await onlyReview(), 'No')), ['must_be_settled']);
  await store(race.elena, settlement);

  const { intervention, revisions } = await race.read(current);

  assert.deepEqual([intervention.revision, intervention.version, revisions.length], [settlement.id, 3, 4]);
  assert.deepEqual(
    [(await onlyReview()).status, await toldTo(race.giulia)],
    ['settled', [[rival.id, 'settled', 'Unite']]],
  );
});

it("reopens the record's one review for a later conflict", async () => {
  const { current, rival } = await conflict();
  const late = amend(rival);

  await store(race.elena, settle(current, rival));
  await push(race.giulia, late);

  const { status, rivals, closedAt, bases } = await onlyReview();

  assert.deepEqual([status, rivals.length, closedAt, bases[late.id].revision], ['open', 1, null, rival.id]);
});

it('stays open for a save that the coordinator had not seen when settling, and knows where its line began', async () => {
  const { closing, current, rival } = await conflict();
  const unseen = amend(rival);

  await push(race.giulia, unseen);
  await store(race.elena, settle(current, rival));

  const { status, rivals, bases } = await onlyReview();

  assert.deepEqual([status, rivals.map(({ revision }) => revision)], ['open', [unseen.id]]);
  assert.equal(bases[unseen.id].revision, closing.id);
});

it('keeps the second of two settlements as a rival of the first', async () => {
  const { current, rival } = await conflict();
  const second = settle(current, rival);

  await store(race.elena, settle(current, rival));
  assert.deepEqual(await push(race.marco, second), ['conflict']);
  assert.equal((await onlyReview()).rivals[0].revision, second.id);
});

it('says of a refusal that no coordinator will see it, each time that it is sent', async () => {
  const heldOf = async (person, item) => (await person.post('/sync', { items: [item] })).body.results[0].held;
  const stranger = await server.signedIn('operator');
  const closing = race.record('close');

  assert.deepEqual([await heldOf(stranger, closing), await heldOf(stranger, closing)], [false, false]);
  assert.equal(await heldOf(race.giulia, race.runner()), undefined);

  await store(race.elena, race.remove('event', race.eventId));
  assert.equal(await heldOf(race.giulia, race.runner()), false);
});

it('does not delete an event while a refused record waits in its list', async () => {
  await refusedRecord();

  const review = await onlyReview();

  assert.deepEqual(await push(race.elena, race.remove('event', race.eventId)), ['event_has_records']);
  await store(race.elena, decide('dismiss', review, 'Una prova'), race.remove('event', race.eventId));
});

it('brings a deleted event back, so that a refused record can be accepted', async () => {
  const closing = race.record('close');

  await store(race.elena, race.unassign(race.giulia), race.remove('event', race.eventId));
  await push(race.giulia, closing);
  await store(race.elena, decide('accept', await onlyReview()));
  assert.equal((await race.read(closing)).intervention.authorId, race.giulia.id);
});

it('keeps the order of two settlements that arrive together', async () => {
  const { closing, current, rival } = await conflict();
  const other = amend(closing);
  const first = settle(current, rival);
  const second = settle(first, other);

  assert.deepEqual(await push(race.giulia, other), ['conflict']);
  await store(race.elena, first, second);

  const { revisions } = await race.read(closing);

  assert.deepEqual(
    revisions.slice(-2).map(({ revision }) => revision),
    [first.id, second.id],
  );
});
