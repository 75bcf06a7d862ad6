import { useSelector } from 'react-redux';

import { useWords } from '#src/i18n/use-words.js';
import { selectEventId, selectUser } from '#src/store/account-slice.js';
import { selectLedger } from '#src/store/view.js';

/** For a page that names many things of the open event: `rowOf(entity, id)`, and `nameOf(userId)` in words. */
export function useRowLookup() {
  const { t } = useWords();
  const ledger = useSelector((state) => selectLedger(state, selectEventId(state)));
  const user = useSelector(selectUser);

  const rowOf = ledger.get;
  // Before the download, or once unassigned, a phone knows nobody but its user.
  const personOf = (id) => (id === user?.id ? user : rowOf('person', id));

  return {
    rowOf,
    participantOf: (id) => rowOf('participant', id),
    nameOf: (userId) => personOf(userId)?.fullName ?? t('record.unknownPerson'),
  };
}
