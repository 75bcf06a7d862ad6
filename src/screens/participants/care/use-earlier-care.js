import { weakMapMemoize } from '@reduxjs/toolkit';
import { isCareOf, latestFirst, visitOf } from '@staffetta/domain/participants/earlier-care';
import { useEffect, useEffectEvent } from 'react';
import { shallowEqual, useSelector } from 'react-redux';

import { selectIsCutOff } from '#src/components/records/pull-state.jsx';
import { useWords } from '#src/i18n/use-words.js';
import { useEarlierCareQuery } from '#src/store/api/participants-api.js';
import { confirmedTable } from '#src/store/tables.js';
import { selectRow } from '#src/store/view.js';

// Only the outbox changes with a keystroke, so the confirmed records are searched once.
const confirmedIds = weakMapMemoize((table, participant) =>
  table.list().flatMap((record) => (isCareOf(record, participant) ? record.id : [])),
);

function selectHeldRecords(state, participant) {
  if (!participant) return [];

  const ids = new Set([
    ...confirmedIds(confirmedTable(state.rows, participant.eventId, 'intervention'), participant),
    ...state.outbox.entries.flatMap(({ item }) => (item.entity === 'intervention' ? item.payload.id : [])),
  ]);

  return [...ids]
    .map((id) => selectRow(state, 'intervention', id))
    .filter((record) => record && isCareOf(record, participant));
}

function reachOf({ currentData, isError }) {
  if (isError) return currentData ? 'stale' : 'phone';

  return currentData ? 'server' : 'asking';
}

/**
 * A participant's `visits`, latest first: the server's, with this phone's own over them and `exceptId` left out.
 * `reach` is `asking`, `server`, `stale` or `phone`, and `caveat` words how far the list can be trusted. The server
 * audits each look-up, and is not asked while `wait` holds.
 */
export function useEarlierCare(participant, { exceptId, wait = false } = {}) {
  const { t, format } = useWords();
  const query = useEarlierCareQuery(participant?.id, { skip: !participant || wait });
  const isCutOff = useSelector(selectIsCutOff);
  const held = useSelector(
    (state) => selectHeldRecords(state, participant).filter(({ id }) => id !== exceptId),
    shallowEqual,
  );

  const askAgain = useEffectEvent(() => query.isError && query.refetch());

  useEffect(() => {
    if (!isCutOff) askAgain();
  }, [isCutOff]);

  const { at, visits = [] } = query.currentData ?? {};
  const elsewhere = visits.filter(({ id }) => id !== exceptId && !held.some((record) => record.id === id));
  const reach = reachOf(query);

  return {
    caveat: t(`care.reach.${reach}`, { time: at && format.time(at) }),
    reach,
    visits: latestFirst([...held.map((record) => ({ ...visitOf(record), isHeld: true })), ...elsewhere]),
  };
}
