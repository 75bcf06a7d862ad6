import { isAlertEntity } from '@staffetta/domain/alerts/news';
import assert from 'node:assert/strict';

import { carries, lastMarkOf } from './marks.js';

function checkSaves(saves, revisions, held) {
  // An accepted item is both held and a revision, under one id.
  const copies = new Map([
    ...held.map(({ item, authorId }) => [item.id, { mark: lastMarkOf(item.payload), userId: authorId }]),
    ...revisions.map(({ id, record, savedBy }) => [id, { mark: lastMarkOf(record), userId: savedBy }]),
  ]);
  const found = new Set();

  for (const { mark, userId } of copies.values()) {
    assert.ok(saves.has(mark), `Save ${mark} is on the server, though its phone said that it had failed`);
    assert.ok(!found.has(mark), `Save ${mark} is on the server twice`);
    assert.equal(userId, saves.get(mark).userId, `Save ${mark} is under another person's name`);
    found.add(mark);
  }

  for (const [mark, { replaced, phone }] of saves) {
    assert.ok(replaced || found.has(mark), `Save ${mark}, confirmed by phone ${phone}, is lost`);
  }
}

/** Gives each record's current content. */
function checkLineage(revisions) {
  const current = new Map();

  for (const { record, conflict } of revisions) {
    const before = current.get(record.id);
    const follows = !before || carries(record, before);

    assert.ok(follows || conflict, `Save ${lastMarkOf(record)} overwrote one that its author had not seen`);
    assert.ok(!follows || !conflict, `Save ${lastMarkOf(record)} is a conflict, though it follows the current one`);
    if (!conflict) current.set(record.id, record);
  }

  return current;
}

async function checkAlerts({ stored, journal, count }) {
  const [alerts, answers, [event]] = await Promise.all(['alert', 'alertAnswer', 'event'].map(stored));
  const held = (await stored('review')).filter(({ entity, item }) => isAlertEntity(entity) && item.op === 'create');
  const authors = new Map([
    ...held.map(({ entityId, authorId }) => [entityId, authorId]),
    ...[...alerts, ...answers].map(({ id, senderId, userId }) => [id, senderId ?? userId]),
  ]);
  const isSuspended = alerts.some(({ type, endedAt }) => type === 'suspend' && !endedAt);

  assert.deepEqual(
    authors,
    new Map(journal.alerts.map(({ item, userId }) => [item.payload.id, userId])),
    'The alerts and answers on the server are not those that the phones confirmed',
  );
  assert.equal(event.status === 'suspended', isSuspended, 'The event and its suspensions disagree');
  for (const { type } of alerts) count(`${type} alerts`);
  count('answers to alerts', answers.length);
}

async function checkTrail({ host }) {
  const auditor = await host.server.signedIn('auditor');
  const { rows } = await host.server.pool.query(
    `SELECT receipts.id FROM receipts LEFT JOIN audit_entries ON payload_hash = digest
     GROUP BY receipts.id HAVING count(position) <> 1`,
  );

  assert.deepEqual(rows, [], 'An item is not in the audit trail exactly once');
  assert.equal((await auditor.get('/audit/verify')).body.ok, true, 'The audit chain does not verify');
}

/** Holds once every phone has sent everything, and each conflict has been settled. */
export async function checkServer(world) {
  const { stored, journal, count, host } = world;
  const revisions = await stored('revision');
  const held = (await stored('review')).filter(({ kind, entity }) => kind === 'refused' && entity === 'intervention');
  const rivals = revisions.filter(({ conflict }) => conflict).map(({ record }) => record);
  const superseded = held.filter(({ status }) => status === 'superseded').map(({ item }) => item.payload);

  assert.deepEqual(host.errors, []);
  checkSaves(journal.saves, revisions, held);

  const current = checkLineage(revisions);

  assert.deepEqual(new Map((await stored('intervention')).map((record) => [record.id, record])), current);

  for (const record of [...rivals, ...superseded]) {
    assert.ok(carries(current.get(record.id), record), `Save ${lastMarkOf(record)} left the review list unseen`);
  }

  await checkAlerts(world);
  await checkTrail(world);
  count('confirmed saves', journal.saves.size);
  count('revisions', revisions.length);
  count('conflicts', rivals.length);
  for (const { status } of held) count(`refused, then ${status}`);
}
