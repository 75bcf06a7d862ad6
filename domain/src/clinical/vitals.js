/**
 * `min` and `max` bound what can be entered. `low` and `high` are inclusive and only mark an adult's value for a second
 * look: they start at 2 NEWS2 points, since 1 point would mark most finishers.
 */
export const VITALS = {
  hr: { min: 20, max: 250, low: 40, high: 111 },
  sbp: { min: 0, max: 300, low: 100, high: 220 },
  dbp: { min: 0, max: 200, high: 110 },
  spo2: { min: 50, max: 100, low: 93 },
  tempC: { min: 25, max: 45, low: 35, high: 39.1, decimal: true },
  rr: { min: 0, max: 80, low: 8, high: 21 },
  gcs: { min: 3, max: 15, low: 14 },
  glucoseMgDl: { min: 10, max: 1000, low: 69, high: 250 },
};

export const VITAL_SIGNS = Object.keys(VITALS);

/** What stands in place of a number, so that a pulseless patient can be recorded. */
export const VITAL_MARKS = ['absent', 'not_measurable', 'below_range', 'above_range'];

export const TEMPERATURE_SITES = ['rectal', 'ear', 'skin'];

/** Gives 'low', 'high' or null. */
export function vitalLevel(sign, value) {
  if (value == null) return null;
  if (value <= VITALS[sign].low) return 'low';

  return value >= VITALS[sign].high ? 'high' : null;
}
