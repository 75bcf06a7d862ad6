import { prepareCare } from '@staffetta/domain/participants/earlier-care';
import { PREPARE_ROSTER } from '@staffetta/domain/participants/roster-search';
import { useEffect } from 'react';
import { useSelector } from 'react-redux';

import { useServices } from '#src/services/services-context.js';
import { selectEventId } from '#src/store/account-slice.js';
import { confirmedTable } from '#src/store/tables.js';

// Long enough for the screen that shows the new rows to be drawn first.
const WAIT_MS = 100;
const SLICE_MS = 8;

function* steps(roster, records) {
  for (const page of roster.pages()) yield PREPARE_ROSTER.bibs(page);
  for (const page of records.pages()) yield prepareCare(page);
  for (const page of roster.pages()) yield PREPARE_ROSTER.tags(page);
  for (const page of roster.pages()) yield PREPARE_ROSTER.names(page);
}

/** Indexes the open event between frames, so that the work does not fall on a first digit, letter or scan. */
export function LookUpWarmer() {
  const { clock } = useServices();
  const roster = useSelector((state) => confirmedTable(state.rows, selectEventId(state), 'participant'));
  const records = useSelector((state) => confirmedTable(state.rows, selectEventId(state), 'intervention'));

  useEffect(() => {
    const work = steps(roster, records);
    let cancel = clock.after(WAIT_MS, workAWhile);

    function workAWhile() {
      const until = clock.steady() + SLICE_MS;

      while (clock.steady() < until) if (work.next().done) return;
      cancel = clock.after(0, workAWhile);
    }

    return () => cancel();
  }, [clock, records, roster]);

  return null;
}
