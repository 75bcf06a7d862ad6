import { placeOf } from '@staffetta/domain/records/record-schema';
import { useState } from 'react';
import { useSelector } from 'react-redux';

import { selectStanding } from '#src/components/records/use-record-strip.js';
import { useRowLookup } from '#src/components/records/use-row-lookup.js';
import { usePhoneNow } from '#src/hooks/use-phone-now.js';
import { selectEventId, selectUser } from '#src/store/account-slice.js';

/** What `handoverOf` takes. The editor's `typed` record wins over the stored one, but for a fix that lands later. */
export function useScene({ recordId, typed }) {
  const now = usePhoneNow();
  const { participantOf, rowOf } = useRowLookup();
  const caller = useSelector(selectUser);
  const eventId = useSelector(selectEventId);
  const isDisputed = useSelector((state) => selectStanding(state, recordId) === 'conflict');
  // A change of station can take the record off this phone in the middle of a call.
  const [opened] = useState(() => rowOf('intervention', recordId));

  const stored = rowOf('intervention', recordId) ?? opened;
  const record = typed ? { ...typed, ...placeOf(stored ?? typed) } : stored;

  return {
    caller,
    event: rowOf('event', eventId),
    isDisputed,
    now,
    participant: participantOf(record.participantId),
    record,
    station: rowOf('station', record.stationId),
  };
}
