import { prepareCare } from '@staffetta/domain/participants/earlier-care';
import { PREPARE_ROSTER } from '@staffetta/domain/participants/roster-search';
import { useEffect } from 'react';
import { useSelector } from 'react-redux';

import { createSharedState, useSharedState } from '#src/hooks/shared-state.js';
import { indexOfPage } from '#src/screens/interventions/record-search.js';
import { useServices } from '#src/services/services-context.js';
import { selectEventId } from '#src/store/account-slice.js';
import { StorageFailure } from '#src/store/slice-storage.js';
import { openPage } from '#src/store/stored-page.js';
import { confirmedTable } from '#src/store/tables.js';

// Long enough for the screen that shows the new rows to be drawn first.
const WAIT_MS = 100;
const SLICE_MS = 8;
const PAGES_READ_UNNOTICED = 5;

const warmings = createSharedState(0);

const selectRoster = (state) => confirmedTable(state.rows, selectEventId(state), 'participant');
const selectRecords = (state) => confirmedTable(state.rows, selectEventId(state), 'intervention');

function* steps(roster, records) {
  for (const page of roster.unread()) yield openPage(page);
  for (const page of roster.pages()) yield PREPARE_ROSTER.bibs(page);
  for (const page of roster.pages()) yield PREPARE_ROSTER.tags(page);
  for (const page of records.unread()) yield openPage(page);
  for (const page of records.pages()) yield prepareCare(page);
  warmings.set(warmings.get() + 1);
  for (const page of roster.pages()) yield PREPARE_ROSTER.names(page);
  for (const page of records.pages()) yield indexOfPage(page, roster);
}

/** Reads and indexes the open event between frames, so that the work does not fall on a first digit, letter or scan. */
export function LookUpWarmer() {
  const { clock } = useServices();
  const roster = useSelector(selectRoster);
  const records = useSelector(selectRecords);

  useEffect(() => {
    const work = steps(roster, records);
    let cancel = clock.after(WAIT_MS, workAWhile);

    function workAWhile() {
      const until = clock.steady() + SLICE_MS;

      try {
        while (clock.steady() < until) if (work.next().done) return;
        cancel = clock.after(0, workAWhile);
      } catch (error) {
        // The session has been told, and shows it.
        if (!(error instanceof StorageFailure)) throw error;
      }
    }

    return () => cancel();
  }, [clock, records, roster]);

  return null;
}

/** False in a large event's first moments, when selecting its records would work but would hold the screen up. */
export function useAreRecordsWarm() {
  // Reading a page changes nothing in the store.
  useSharedState(warmings);

  return useSelector((state) => selectRecords(state).unread().length <= PAGES_READ_UNNOTICED);
}
