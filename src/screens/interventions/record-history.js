import { reviseRecord } from '@staffetta/domain/records/revision';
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

/** The conflicting revisions that a settlement has dealt with: those it names, and those that led to them. */
function settledAmong(known) {
  const settled = new Set();
  const named = [...known.values()].flatMap(({ conflict, held, settles }) =>
    conflict || held === 'refused' ? [] : (settles ?? []),
  );

  for (let id of named) {
    for (; known.get(id)?.conflict && !settled.has(id); id = known.get(id).baseRevision) settled.add(id);
  }

  return settled;
}

function standingOf({ conflict, held, revision }, settled, currentId) {
  if (conflict) return settled.has(revision) ? 'settled' : 'conflict';

  return held || (revision === currentId ? 'current' : null);
}

/**
 * A record's history, latest first, as `[{ revision, base, standing, minor }]`. `stored` are the revisions known to be
 * on the server, oldest first, and `entries` this phone's outbox entries for the record. `standing` is current, waiting,
 * refused, conflict, settled or null; a `minor` step is an earlier save of the draft.
 */
export function historyOf({ stored, entries, actorId, currentId }) {
  const known = new Map();

  for (const revision of stored) if (!known.has(revision.revision)) known.set(revision.revision, revision);
  for (const entry of entries)
    if (!known.has(entry.item.id)) known.set(entry.item.id, revisionOf(entry, known, actorId));

  const settled = settledAmong(known);

  return [...known.values()].reverse().map((revision) => {
    const standing = standingOf(revision, settled, currentId);
    const minor = revision.status === 'draft' && !standing && !revision.settles;

    return { revision, base: known.get(revision.baseRevision), standing, minor };
  });
}
