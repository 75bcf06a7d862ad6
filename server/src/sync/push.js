import { isAlertEntity, newsOf } from '@staffetta/domain/alerts/news';
import { operationOf } from '@staffetta/domain/operations/index';
import { changesOf } from '@staffetta/domain/sync/feed';
import { judgeBatch } from '@staffetta/domain/sync/judge';
import { createLedger, writtenRows } from '@staffetta/domain/sync/ledger';
import { randomUUID } from 'node:crypto';

import { appendAudit } from '#server/audit/trail.js';
import { holdSession } from '#server/auth/queries.js';
import { allOf, inTransaction } from '#server/database/transaction.js';
import { ApiError } from '#server/http/api-error.js';
import { newsNotices } from '#server/realtime/notices.js';
import { announce } from '#server/realtime/queries.js';

import { createBatchSource } from './batch-source.js';
import { publishChanges } from './feed-queries.js';
import { saveRows, takeLocks } from './row-queries.js';
import { TABLES } from './tables.js';

function locksOf({ id, item }) {
  const own = item ? operationOf(item).locks(item.payload) : [];

  // With the item's id, two requests cannot both find it new. An alert takes no id, which a backlog could hold.
  return item && isAlertEntity(item.entity) ? own : [id, ...own];
}

// A record's foreign key locks its participant's row, in no order: without this it could deadlock with a roster edit.
const sharedLocksOf = ({ eventId, item }) => [`event:${eventId}`, item?.payload.participantId].filter(Boolean);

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

/** Decides and stores a batch in one transaction. Gives each item's result, and the rows written, by entity and id. */
export async function pushBatch({ pool, keyring }, { submissions, actor, receivedAt, sentAt, pull }) {
  const known = submissions.filter(({ id }) => id);

  function judgeWith(source) {
    const ledger = createLedger(source);
    const context = { ledger, actor, receivedAt, sentAt, newId: randomUUID, digests: keyring };

    return { ...judgeBatch(submissions, context), writes: ledger.writes };
  }

  if (known.length === 0) return judgeWith(null);

  return inTransaction(pool, async (db) => {
    const source = createBatchSource({ db, keyring });

    for (const submission of known) foresee(source, submission, actor);

    const [isSignedIn] = await allOf([
      holdSession(db, actor.sessionId),
      takeLocks(db, known.flatMap(locksOf), known.flatMap(sharedLocksOf)),
      source.load(),
    ]);

    // On a weak link a body arrives long after its token was checked, perhaps after a suspension or an erasure.
    if (!isSignedIn) throw new ApiError(401, 'unauthenticated');

    let outcome = judgeWith(source);

    while (await source.load()) outcome = judgeWith(source);

    const { writes, trail } = outcome;
    const changes = changesOf(writes);
    const notices = newsNotices(newsOf(writes));
    const written = Object.keys(TABLES).filter((entity) => writes.has(entity));

    await allOf([
      ...written.map((entity) => saveRows({ db, keyring }, entity, writtenRows(writes, entity))),
      announce(db, notices),
      publishChanges(db, changes, { sessionId: actor.sessionId, eventId: pull?.eventId }),
      appendAudit(db, trail),
    ]);

    return outcome;
  });
}
