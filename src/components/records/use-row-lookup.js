import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { selectEventId } from '#src/store/account-slice.js';
import { selectLedger } from '#src/store/view.js';

/** For a page that names many things of the open event: `rowOf(entity, id)`, and `nameOf(userId)` in words. */
export function useRowLookup() {
  const { t } = useTranslation();
  const ledger = useSelector((state) => selectLedger(state, selectEventId(state)));
  const rowOf = ledger.get;

  return {
    rowOf,
    participantOf: (id) => rowOf('participant', id),
    nameOf: (userId) => rowOf('person', userId)?.fullName ?? t('interventions.unknownPerson'),
  };
}
