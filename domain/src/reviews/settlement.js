import { differencesBetween, mergeRecords } from '../records/merge.js';
import { placeOf } from '../records/record-schema.js';

/** A record that either side closed stays closed, so its closing time is a choice only when both have one. */
function foregoneChoices(current, rival) {
  if (Boolean(current.closedAt) === Boolean(rival.closedAt)) return {};

  return { closedAt: current.closedAt ? 'a' : 'b' };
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
  id: current.id,
  eventId: current.eventId,
  baseRevision: current.revision,
  settles: [rival.revision],
  reason,
});
