import { createSelector } from '@reduxjs/toolkit';
import {
  careIn,
  isCareOf,
  undecidedVersions,
  withHeldRecords,
  withVersions,
} from '@staffetta/domain/participants/earlier-care';
import { reviseRecord } from '@staffetta/domain/records/revision';
import { useEffect, useEffectEvent } from 'react';
import { shallowEqual, useSelector } from 'react-redux';

import { selectIsCutOff } from '#src/components/records/pull-state.jsx';
import { useFresh } from '#src/hooks/use-fresh.js';
import { useWords } from '#src/i18n/use-words.js';
import { useAreRecordsWarm } from '#src/screens/events/look-up-warmer.js';
import { selectEventId } from '#src/store/account-slice.js';
import { useEarlierCareQuery } from '#src/store/api/participants-api.js';
import { awaitsDecision, selectRefused } from '#src/store/outbox-selectors.js';
import { confirmedTable } from '#src/store/tables.js';
import { rowsOf, selectRow } from '#src/store/view.js';

function selectHeldRecords(state, patient, exceptId) {
  const confirmed = confirmedTable(state.rows, selectEventId(state), 'intervention');
  const unsent = state.outbox.entries
    .filter(({ item }) => item.entity === 'intervention' && isCareOf(item.payload, patient))
    .map(({ item }) => item.payload);

  return [...new Set([...careIn(confirmed.pages(), patient), ...unsent].map(({ id }) => id))]
    .filter((id) => id !== exceptId)
    .map((id) => selectRow(state, 'intervention', id))
    .filter((record) => record && isCareOf(record, patient));
}

/** The versions that wait for a coordinator, which the view leaves out: the user's own, and those of the reviews held. */
const selectUndecided = createSelector(
  [selectRefused, rowsOf('review'), selectEventId],
  (refused, reviews, eventId) => {
    const own = refused
      .filter(awaitsDecision)
      .filter(({ item }) => item.entity === 'intervention' && item.payload.eventId === eventId)
      .map(({ item }) => [item.payload.id, reviseRecord(item, {})]);
    const open = reviews.filter(({ entity, status }) => entity === 'intervention' && status === 'open');

    return [...new Map(own).values(), ...undecidedVersions(open)];
  },
);

function reachOf({ currentData, isError, isFetching }) {
  // An earlier answer stays on screen meanwhile, but it no longer vouches for what it lacks.
  if (isFetching) return 'asking';
  if (isError) return currentData ? 'stale' : 'phone';

  return currentData ? 'server' : 'asking';
}

/**
 * The `visits` of a `patient`, latest first and without `exceptId`. A patient is a participant's `id`, a `bib`, or both.
 * `reach` is `asking`, `server`, `stale`, `phone` or, with no id to ask about, `unlinked`; `caveat` words how far the
 * list can be trusted. The server audits each look-up, and is not asked while `wait` holds. Nor is the disk.
 */
export function useEarlierCare(patient, { exceptId, wait = false } = {}) {
  const { t, format } = useWords();
  const query = useFresh(useEarlierCareQuery(patient.id, { skip: !patient.id || wait }));
  const isCutOff = useSelector(selectIsCutOff);
  const mayRead = (useAreRecordsWarm() || !wait) && Boolean(patient.id || patient.bib);
  const held = useSelector((state) => (mayRead ? selectHeldRecords(state, patient, exceptId) : []), shallowEqual);
  const undecided = useSelector(
    (state) => (mayRead ? selectUndecided(state).filter((version) => isCareOf(version, patient)) : []),
    shallowEqual,
  );

  const askAgain = useEffectEvent(() => query.isError && query.refetch());

  useEffect(() => {
    if (!isCutOff) askAgain();
  }, [isCutOff]);

  const { at, visits = [] } = query.currentData ?? {};
  const reach = patient.id ? reachOf(query) : 'unlinked';

  return {
    caveat: t(`care.reach.${reach}`, { time: at && format.time(at) }),
    reach,
    visits: withVersions(withHeldRecords(visits, held), undecided).filter(({ id }) => id !== exceptId),
  };
}
