import { useSelector } from 'react-redux';

import { selectPages } from '#src/store/view.js';

/** The open event's participants, in the pages that the roster's look-ups take. */
export const useRoster = () => useSelector((state) => selectPages(state, 'participant'));
