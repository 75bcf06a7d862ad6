import { inOrderMade, madeAt } from '../shifts/duty.js';
import { writtenRows } from '../sync/ledger.js';
import { HOUR_MS } from '../time-units.js';

// Equipment is often checked at the depot, before the walk up to the post.
const BEFORE_SHIFT_MS = 3 * HOUR_MS;

export const missingItems = ({ results }) => results.filter(({ ok }) => !ok);

/** The runs of a batch that the coordinators must hear of at once. */
export const incompleteRuns = (writes) =>
  writtenRows(writes, 'checklistRun').filter(({ status }) => status === 'incomplete');

/** Among one person's runs, the latest that counts for the shift they are on, or are about to start at `now`. */
export function runForShift({ now, runs, shifts, stationId }) {
  const ordered = inOrderMade(shifts);
  const timeOf = (row) => Date.parse(madeAt(row));
  const start = ordered.at(-1)?.kind === 'in' ? timeOf(ordered.at(-1)) : now;
  const since = Math.max(start - BEFORE_SHIFT_MS, ...ordered.filter(({ kind }) => kind === 'out').map(timeOf));

  return inOrderMade(runs).findLast((run) => run.stationId === stationId && timeOf(run) > since);
}
