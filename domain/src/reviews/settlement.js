import { differencesBetween, mergeRecords } from '../records/merge.js';
import { placeOf } from '../records/record-schema.js';
import { isClosed } from '../records/revision.js';

/** A record that either side closed stays closed, so the end time of a side that alone closed it is no choice. */
function foregoneChoices(current, rival) {
  if (isClosed(current) === isClosed(rival)) return {};

  return { closedAt: isClosed(current) ? 'a' : 'b' };
}

/** What a coordinator must choose between the `current` version (a) and a `rival` (b), which parted at `base`. */
export function differencesToSettle({ current, rival, base }) {
  const foregone = foregoneChoices(current, rival);

  return differencesBetween(current, rival, base).filter(({ key }) => !(key in foregone));
}

/** The payload of the `settle` operation, where `choices` maps each difference's key to the side that stays. */
export const settlementOf = ({ current, rival }, { choices, reason }) => ({
  ...placeOf(current.locationMissing ? rival : current),
  ...mergeRecords(current, rival, { ...choices, ...foregoneChoices(current, rival) }),
  ...(!isClosed(current) && !isClosed(rival) && { staysDraft: true }),
  id: current.id,
  eventId: current.eventId,
  baseRevision: current.revision,
  settles: [rival.revision],
  reason,
});
