import { withHeldRecords, withVersions } from '@staffetta/domain/participants/earlier-care';
import { useEffect, useEffectEvent } from 'react';
import { shallowEqual, useSelector } from 'react-redux';

import { selectIsCutOff } from '#src/components/records/pull-state.jsx';
import { useFresh } from '#src/hooks/use-fresh.js';
import { useWords } from '#src/i18n/use-words.js';
import { useAreRecordsWarm } from '#src/screens/events/look-up-warmer.js';
import { useEarlierCareQuery } from '#src/store/api/participants-api.js';

import { selectHeldRecords, selectHiddenVersions } from './care-selectors.js';

function reachOf({ currentData, isError, isFetching }) {
  // An earlier answer stays on screen meanwhile, but it no longer vouches for what it lacks.
  if (isFetching) return 'asking';
  if (isError) return currentData ? 'stale' : 'phone';

  return currentData ? 'server' : 'asking';
}

/**
 * The `visits` of a `patient`, latest first, but for that of `exceptId`, which is `excepted`. A patient is a participant's
 * `id`, a `bib`, or both. `reach` is `asking`, `server`, `stale`, `phone` or, with no id to ask about, `unlinked`; `caveat`
 * words how far the list can be trusted. The server audits each look-up, and is not asked while `wait` holds. Nor is the disk.
 */
export function useEarlierCare(patient, { exceptId, wait = false } = {}) {
  const { t, format } = useWords();
  const query = useFresh(useEarlierCareQuery(patient.id, { skip: !patient.id || wait }));
  const isCutOff = useSelector(selectIsCutOff);
  const mayRead = (useAreRecordsWarm() || !wait) && Boolean(patient.id || patient.bib);
  const held = useSelector((state) => (mayRead ? selectHeldRecords(state, patient, exceptId) : []), shallowEqual);
  const hidden = useSelector((state) => (mayRead ? selectHiddenVersions(state, patient, exceptId) : []), shallowEqual);

  const askAgain = useEffectEvent(() => query.isError && query.refetch());

  useEffect(() => {
    if (!isCutOff) askAgain();
  }, [isCutOff]);

  const { at, visits = [] } = query.currentData ?? {};
  const reach = patient.id ? reachOf(query) : 'unlinked';
  const known = withVersions(withHeldRecords(visits, held), hidden);

  return {
    caveat: t(`care.reach.${reach}`, { time: at && format.time(at) }),
    excepted: known.find(({ id }) => id === exceptId),
    reach,
    visits: known.filter(({ id }) => id !== exceptId),
  };
}
