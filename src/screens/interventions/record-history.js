import { reviseRecord } from '@staffetta/domain/records/revision';
import { stepsOf } from '@staffetta/domain/records/standing';
import { isConflict } from '@staffetta/domain/sync/verdicts';

import { isUnsent } from '#src/store/outbox-slice.js';

function revisionOf(entry, known, actorId) {
  const base = known.get(entry.item.payload.baseRevision);
  const revision = reviseRecord(entry.item, { base, actorId, receivedAt: null });
  const held = (isUnsent(entry) && 'waiting') || (entry.error && !isConflict(entry) && 'refused');
  // Without its base an amendment would be numbered as a first version.
  const unnumbered = entry.item.op === 'amend' && !base && { status: 'amended', version: null };

  return { ...revision, ...unnumbered, conflict: isConflict(entry), held };
}

/**
 * A record's history, as `stepsOf` gives it. `stored` are the revisions known to be on the server, oldest first, and
 * `entries` this phone's outbox entries for the record, whose standing can also be waiting or refused.
 */
export function historyOf({ stored, entries, actorId, currentId }) {
  const known = new Map();

  for (const revision of stored) if (!known.has(revision.revision)) known.set(revision.revision, revision);
  for (const entry of entries)
    if (!known.has(entry.item.id)) known.set(entry.item.id, revisionOf(entry, known, actorId));

  return stepsOf([...known.values()], currentId);
}
