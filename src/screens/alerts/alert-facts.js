import { isUnsent } from '#src/store/outbox-slice.js';
import { selectRow, selectRows } from '#src/store/view.js';

/** The name of the station or the vehicle that an alert's sender is assigned to. */
export function selectSenderPost(state, { eventId, senderId }) {
  const { stationId, vehicleId } =
    selectRows(state, 'assignment', eventId).find(({ userId }) => userId === senderId) ?? {};

  return (
    selectRow(state, 'station', stationId, eventId)?.name ?? selectRow(state, 'vehicle', vehicleId, eventId)?.callSign
  );
}

/** How many people an alert is for. */
export const selectTeamSize = (state, { eventId, senderId }) =>
  selectRows(state, 'assignment', eventId).filter(({ userId }) => userId !== senderId).length;

/** A resume stays open only so that it can be answered. */
export const isPressing = ({ endedAt, type }) => !endedAt && type !== 'resume';

/** What the user has said about an alert that the team has yet to hear: 'ending', 'answer' or null. */
export function selectUnsentWord(state, { id }) {
  const items = state.outbox.entries.filter(isUnsent).map(({ item }) => item);

  if (items.some(({ entity, op, payload }) => entity === 'alert' && op === 'end' && payload.id === id)) return 'ending';

  return items.some(({ entity, payload }) => entity === 'alertAnswer' && payload.alertId === id) ? 'answer' : null;
}
