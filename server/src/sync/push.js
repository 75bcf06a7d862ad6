import { newsOf } from '@staffetta/domain/alerts/news';
import { remembered } from '@staffetta/domain/pages';
import { changesOf } from '@staffetta/domain/sync/feed';
import { judgeBatch } from '@staffetta/domain/sync/judge';
import { createLedger, writtenRows } from '@staffetta/domain/sync/ledger';
import { rebuildableRecords } from '@staffetta/domain/sync/pull';
import { randomUUID } from 'node:crypto';

import { auditStatements } from '#server/audit/trail.js';
import { holdSession } from '#server/auth/queries.js';
import { allOf, inTransaction, retryingClashes } from '#server/database/transaction.js';
import { ApiError } from '#server/http/api-error.js';
import { sendPushes } from '#server/push/gateway.js';
import { newsNotices } from '#server/realtime/notices.js';
import { noticeStatements } from '#server/realtime/queries.js';

import { createBatchSource } from './batch-source.js';
import { changeStatements } from './feed-queries.js';
import { lockBatch } from './locks.js';
import { TABLES } from './tables.js';

/** Asks for what nearly every rule reads, so that most batches are judged in one run. */
function foresee(source, { id, item, eventId }, actor) {
  source.get('receipt', id);
  if (!item) return;

  source.get('event', eventId);
  source.get(item.entity, item.payload.id);
  source.where('assignment', eventId, 'userId', actor.id);
  if (item.payload.stationId) source.get('station', item.payload.stationId);
  if (item.payload.participantId) source.get('participant', item.payload.participantId);
}

/** Made one by one, so that PostgreSQL writes each table while the next is being sealed. */
function* statementsOf({ writes, trail, source }, keyring, puller) {
  for (const [entity, table] of Object.entries(TABLES)) {
    const [added, changed] = [[], []];
    // Revisions are numbered as they are inserted, so they must stay in one list.
    const isNew = ({ id }) => table.appendOnly || source.lacks(entity, id);

    for (const row of writtenRows(writes, entity)) (isNew(row) ? added : changed).push(row);

    // First, since a change may free a bib or a post for an added row.
    yield* table.upsert(changed, keyring);
    // No lock stands for an id. Of two batches that both find one new, its primary key fails the second.
    yield* table.insert(added, keyring);
  }

  yield* [
    ...noticeStatements(newsNotices(newsOf(writes))),
    ...changeStatements(changesOf(writes), puller),
    ...auditStatements(trail),
  ];
}

/** Decides and stores the items about one event in one transaction. Gives their results, and the ledger's writes. */
async function pushToEvent({ pool, keyring }, eventId, { submissions, actor, receivedAt, sentAt, pull }) {
  const known = submissions.filter(({ id }) => id);
  const digests = { ...keyring, digest: remembered(keyring.digest) };

  function judgeWith(source) {
    const ledger = createLedger(source);
    const context = { ledger, actor, receivedAt, sentAt, newId: randomUUID, digests };

    return { ...judgeBatch(submissions, context), writes: ledger.writes, source };
  }

  async function decide(db) {
    const source = createBatchSource({ db, keyring });

    for (const submission of known) foresee(source, submission, actor);

    const [isSignedIn] = await allOf([
      holdSession(db, actor.sessionId),
      lockBatch(db, eventId, known, actor),
      source.load(),
      // While PostgreSQL reads, since the rules will ask for each.
      ...known.map(async ({ raw }) => digests.digest(raw)),
    ]);

    // On a weak link a body arrives long after its token was checked, perhaps after a suspension or an erasure.
    if (!isSignedIn) throw new ApiError(401, 'unauthenticated');

    let outcome = judgeWith(source);

    while (await source.load()) outcome = judgeWith(source);

    return outcome;
  }

  const write = (outcome) => statementsOf(outcome, keyring, { sessionId: actor.sessionId, eventId: pull?.eventId });

  return known.length === 0 ? judgeWith(null) : retryingClashes(() => inTransaction(pool, decide, write));
}

/** Gives each item's result, and the records that their sender can rebuild. */
export async function pushBatch(context, { submissions, ...request }) {
  const results = new Map();
  const rebuildable = [];

  for (const eventId of new Set(submissions.map((submission) => submission.eventId))) {
    const own = submissions.filter((submission) => submission.eventId === eventId);
    const outcome = await pushToEvent(context, eventId, { ...request, submissions: own });

    sendPushes(context, outcome.writes);
    own.forEach((submission, index) => results.set(submission, outcome.results[index]));
    rebuildable.push(...rebuildableRecords(own, outcome.writes));
  }

  return { results: submissions.map((submission) => results.get(submission)), rebuildable };
}
