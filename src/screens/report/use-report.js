import { useState } from 'react';
import { useSelector } from 'react-redux';

import { useFresh } from '#src/hooks/use-fresh.js';
import { selectEventId } from '#src/store/account-slice.js';
import { useReportQuery } from '#src/store/api/reports-api.js';
import { selectSyncState } from '#src/store/outbox-selectors.js';
import { selectEvent } from '#src/store/view.js';

/** The open event's report. A new number of starters goes by the outbox, and the report is asked for once it is in. */
export function useReport() {
  const eventId = useSelector(selectEventId);
  const starters = useSelector((state) => selectEvent(state)?.starters ?? null);
  const isWaiting = useSelector((state) => selectSyncState(state, eventId) === 'waiting');
  const [sent, setSent] = useState(isWaiting ? undefined : starters);

  if (!isWaiting && sent !== starters) setSent(starters);

  return { isBehind: sent !== starters, query: useFresh(useReportQuery({ eventId, starters: sent })) };
}
