import { createSelector } from '@reduxjs/toolkit';
import { coverageOf, inOrderMade } from '@staffetta/domain/shifts/duty';

import { rowsOf } from '#src/store/view.js';

export const selectCoverage = createSelector(
  [rowsOf('assignment'), rowsOf('shift'), rowsOf('station')],
  (assignments, shifts, stations) => coverageOf({ assignments, shifts, stations }),
);

/** The latest checklist run of each station, by its id. */
export const selectLatestRuns = createSelector(
  [rowsOf('checklistRun')],
  (runs) => new Map(inOrderMade(runs).map((run) => [run.stationId, run])),
);
