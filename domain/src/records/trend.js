import { VITAL_SIGNS, vitalLevel } from '../clinical/vitals.js';
import { inTimeOrder } from './timeline.js';

const MARK_LEVELS = { absent: 'low', below_range: 'low', above_range: 'high' };

/** The signs as they are read out, where `bp` stands for the systolic and diastolic pair. */
export const SHOWN_SIGNS = VITAL_SIGNS.filter((sign) => sign !== 'dbp').map((sign) => (sign === 'sbp' ? 'bp' : sign));

export const hasSign = (sign, reading) =>
  sign === 'bp' ? hasSign('sbp', reading) || hasSign('dbp', reading) : (reading[sign] ?? reading.marks?.[sign]) != null;

/** Gives 'low', 'high' or null. A mark counts too, so that an absent pulse never looks calmer than a slow one. */
export const readingLevel = (sign, reading) =>
  sign === 'bp'
    ? (readingLevel('sbp', reading) ?? readingLevel('dbp', reading))
    : (MARK_LEVELS[reading.marks?.[sign]] ?? vitalLevel(sign, reading[sign]));

const pointOf = (sign, reading) => ({
  id: reading.id,
  at: reading.at,
  value: reading[sign] ?? null,
  mark: reading.marks?.[sign] ?? null,
  level: readingLevel(sign, reading),
});

/** Gives `[{ sign, points }]` for each sign that was taken, oldest point first. A marked point has no value. */
export function trendOf(record) {
  const readings = inTimeOrder(record.vitals);

  return VITAL_SIGNS.map((sign) => ({
    sign,
    points: readings.filter((reading) => hasSign(sign, reading)).map((reading) => pointOf(sign, reading)),
  })).filter(({ points }) => points.length > 0);
}
