import { HOUR_MS } from '../time-units.js';

const OVERTIME_MS = 2 * HOUR_MS;

/** When a shift record or a checklist run was made. A phone's clock may run ahead, but not past the server's receipt. */
export const madeAt = ({ at, receivedAt }) => (receivedAt && receivedAt < at ? receivedAt : at);

export const inOrderMade = (rows) =>
  [...rows].sort((a, b) => Date.parse(madeAt(a)) - Date.parse(madeAt(b)) || (a.seq ?? 0) - (b.seq ?? 0));

/** The time to give a person's next record: `now`, unless a clock that was set back would put it before an earlier one. */
export const timeAfter = (rows, now) =>
  new Date(Math.max(now, ...rows.map((row) => Date.parse(madeAt(row)) + 1))).toISOString();

/**
 * Who is at each active station, uncovered ones first, and who is `elsewhere`. A member is `{ userId, shift }`, with
 * their latest shift record. Someone on shift counts where they clocked in, even if they were reassigned since.
 */
export function coverageOf({ assignments, shifts, stations }) {
  const latest = new Map(inOrderMade(shifts).map((shift) => [shift.userId, shift]));
  const active = stations.filter((station) => station.active);

  const members = assignments
    .map(({ stationId, userId }) => {
      const shift = latest.get(userId);
      const isOnShift = shift?.kind === 'in';

      return { userId, shift, isOnShift, stationId: isOnShift ? shift.stationId : stationId };
    })
    .sort((a, b) => b.isOnShift - a.isOnShift);

  const posts = active
    .map((station) => {
      const team = members.filter(({ stationId }) => stationId === station.id);

      return { station, team, isCovered: team.some(({ isOnShift }) => isOnShift) };
    })
    .sort((a, b) => a.isCovered - b.isCovered || a.station.name.localeCompare(b.station.name));

  return { posts, elsewhere: members.filter(({ stationId }) => !active.some(({ id }) => id === stationId)) };
}

/**
 * When a phone stands down by itself, since people forget to clock out and coordinators to close the event. Races run
 * late, so the overtime counts from the latest of the race's end, the duty's start and any alert raised meanwhile.
 */
export function dutyLapsesAt({ endAt, since = endAt, alerts }) {
  const overtimeFrom = (instant) => Date.parse(instant) + OVERTIME_MS;

  return inOrderMade(alerts)
    .map(madeAt)
    .reduce(
      (lapse, at) => (Date.parse(at) < lapse ? Math.max(lapse, overtimeFrom(at)) : lapse),
      Math.max(overtimeFrom(endAt), overtimeFrom(since)),
    );
}
