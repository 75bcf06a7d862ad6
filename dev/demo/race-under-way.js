import { HOUR_MS } from '@staffetta/domain/time-units';

/** The event, some eight hours into its seventeen. */
export function raceUnderWay(now) {
  const hour = (offset) => new Date((Math.floor(now / HOUR_MS) + offset) * HOUR_MS).toISOString();

  return { name: 'Trail delle Cime', startAt: hour(-8), endAt: hour(9), timeZone: 'Europe/Rome', status: 'active' };
}
