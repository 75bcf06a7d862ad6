import { runForShift } from '@staffetta/domain/checklists/runs';
import { shallowEqual, useSelector } from 'react-redux';

import { useServerNow } from '#src/realtime/use-server-now.js';
import { selectChecklistDraft } from '#src/store/checklists-slice.js';
import { selectOwnRuns, selectOwnShifts, selectOwnStation } from '#src/store/shift-selectors.js';
import { selectRows } from '#src/store/view.js';

function selectOwnChecklist(state, now) {
  const station = selectOwnStation(state);

  if (!station) return {};

  return {
    station,
    template: selectRows(state, 'checklistTemplate').find(({ stationType }) => stationType === station.type),
    draft: selectChecklistDraft(state, station.id),
    run: runForShift({ now, runs: selectOwnRuns(state), shifts: selectOwnShifts(state), stationId: station.id }),
  };
}

/** The user's `station`, its `template`, their unsubmitted `draft` and this shift's `run`, as far as they exist. */
export function useOwnChecklist() {
  const now = useServerNow();

  return useSelector((state) => selectOwnChecklist(state, now), shallowEqual);
}

export const countChecked = (template, draft) => template.items.filter(({ id }) => draft?.[id]?.ok).length;
