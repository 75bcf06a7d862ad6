import { prepareRoster } from '@staffetta/domain/participants/roster-search';
import { useEffect } from 'react';
import { useSelector } from 'react-redux';

import { useServices } from '#src/services/services-context.js';
import { selectRows } from '#src/store/view.js';

const ROWS_BETWEEN_FRAMES = 500;

/** The open event's participants, which it readies for searching a slice at a time. */
export function useRoster() {
  const { clock } = useServices();
  const roster = useSelector((state) => selectRows(state, 'participant'));

  useEffect(() => {
    let cancel = clock.after(0, prepare);

    function prepare() {
      if (prepareRoster(roster, ROWS_BETWEEN_FRAMES)) cancel = clock.after(0, prepare);
    }

    return () => cancel();
  }, [clock, roster]);

  return roster;
}
