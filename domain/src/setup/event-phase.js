/** Planned, active or closed: where its coordinator has put an event, whether or not it also stands suspended. */
export const phaseOf = (event) => event?.statusOnResume ?? event?.status;

/** A race that was called off keeps the status `suspended`, since only a resume lifts that, but it is over. */
export const isEventClosed = (event) => phaseOf(event) === 'closed';

/** The one word for an event, in a list or a header. */
export const shownStatusOf = (event) => (isEventClosed(event) ? 'closed' : event?.status);
