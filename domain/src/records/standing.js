import { isClosed } from './revision.js';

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
 * Turns revisions, oldest first, into `[{ revision, base, standing, minor }]`, latest first. `standing` is current,
 * conflict, settled, a revision's own `held`, or null; a `minor` step is an earlier save of the draft.
 */
export function stepsOf(revisions, currentId) {
  const known = new Map(revisions.map((revision) => [revision.revision, revision]));
  const settled = settledAmong(known);

  return [...revisions].reverse().map((revision) => {
    const standing = standingOf(revision, settled, currentId);
    const minor = revision.status === 'draft' && !standing && !revision.settles;

    return { revision, base: known.get(revision.baseRevision), standing, minor };
  });
}

export function describeRevision(revision, t) {
  if (revision.conflict) return t('record.versions.rival');

  return isClosed(revision) && revision.version && revision.held !== 'refused'
    ? t('record.versions.numbered', { version: revision.version })
    : t(`vocabulary.recordStatus.${revision.status}`);
}
