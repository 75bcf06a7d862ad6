import { shallowEqual, useSelector } from 'react-redux';

import { selectIsCutOff } from '#src/components/records/pull-state.jsx';
import { selectUser } from '#src/store/account-slice.js';
import { useRevisionsQuery } from '#src/store/api/interventions-api.js';
import { confirmedTable } from '#src/store/tables.js';
import { selectRows } from '#src/store/view.js';

import { historyOf } from './record-history.js';

const byReceipt = (one, other) => Date.parse(one.receivedAt) - Date.parse(other.receivedAt);

/** The stored revisions that a phone holds without asking: the record's row and, for a coordinator, its conflict. */
function heldRevisions(confirmed, conflict) {
  const rivals = conflict?.rivals.map((rival) => ({ ...rival, conflict: true })) ?? [];

  return [...Object.values(conflict?.bases ?? {}), conflict?.current, ...rivals, confirmed]
    .filter((revision) => revision?.receivedAt)
    .sort(byReceipt);
}

/** The server's history of a record where it can be had, joined with whatever this phone knows. */
export function useRecordHistory({ id, eventId }) {
  const actorId = useSelector((state) => selectUser(state)?.id);
  const cutOff = useSelector(selectIsCutOff);
  const confirmed = useSelector((state) => confirmedTable(state.rows, eventId, 'intervention').get(id));
  const entries = useSelector(
    (state) => state.outbox.entries.filter(({ item }) => item.payload.id === id),
    shallowEqual,
  );
  const conflict = useSelector((state) =>
    selectRows(state, 'review').find(({ entityId, kind }) => kind === 'conflict' && entityId === id),
  );

  const held = heldRevisions(confirmed, conflict);
  const heardOf = [
    ...held.map(({ revision }) => revision),
    ...entries.filter(({ error }) => error).map(({ item }) => item.id),
  ];
  const { data, error, isFetching, refetch } = useRevisionsQuery({ id, heardOf, cutOff }, { skip: !confirmed });

  const steps = historyOf({ stored: [...(data ?? []), ...held], entries, actorId, currentId: confirmed?.revision });
  const hasGaps = Boolean(confirmed) && steps.some(({ base, revision }) => revision.baseRevision && !base);

  return {
    steps,
    loading: hasGaps && isFetching,
    missing: hasGaps && !isFetching && Boolean(error || !data),
    error,
    retry: refetch,
  };
}
