import { isEventClosed } from '@staffetta/domain/setup/event-phase';
import { dutyLapsesAt } from '@staffetta/domain/shifts/duty';

import { selectEventId } from '#src/store/account-slice.js';
import { selectOpenShift } from '#src/store/shift-selectors.js';
import { selectEvents, selectRows } from '#src/store/view.js';

function dutiesIn(state, event) {
  const { onCallEventId, onCallSince } = state.pager;
  const shift = selectOpenShift(state, event.id);

  return [
    shift && { kind: 'shift', event, since: shift.at },
    event.id === onCallEventId && { kind: 'call', event, since: onCallSince },
  ].filter(Boolean);
}

const unendedDuties = (state) =>
  selectEvents(state)
    .filter((event) => !isEventClosed(event))
    .flatMap((event) => dutiesIn(state, event));

/**
 * `{ kind: 'shift' | 'call', eventId, eventName }`, or null. Closing the event or leaving its staff ends either, and so
 * does the end of its overtime. `now` is by the server's clock, as the event's end is.
 */
export function selectDuty(state, now) {
  const lasts = ({ event: { endAt, id }, since }) =>
    now < Date.parse(endAt) || now < dutyLapsesAt({ endAt, since, alerts: selectRows(state, 'alert', id) });
  const duties = unendedDuties(state)
    .filter(lasts)
    .map(({ event, kind }) => ({ kind, eventId: event.id, eventName: event.name }));

  return duties.find(({ eventId }) => eventId === selectEventId(state)) ?? duties[0] ?? null;
}

/** Whether nobody has ended this duty, so that only the time can have. */
export const selectIsUnended = (state, { eventId, kind }) =>
  unendedDuties(state).some((duty) => duty.kind === kind && duty.event.id === eventId);
