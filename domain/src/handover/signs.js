import { describeVital } from '../records/describe.js';
import { inTimeOrder } from '../records/timeline.js';
import { hasSign, readingLevel } from '../records/trend.js';

// Breathing, circulation, consciousness, exposure: the order in which a dispatcher asks.
const SIGNS = ['rr', 'spo2', 'hr', 'bp', 'gcs', 'glucoseMgDl', 'tempC'];

/**
 * Which way a sign has gone, both since the first reading and since the one before the last: a GCS of 15, 13, 13 is
 * not "unchanged". Null where the two disagree. Marks do not compare, nor do temperatures from two sites.
 */
function directionOf(sign, readings) {
  const compares = ({ tempSite }) => sign !== 'tempC' || tempSite === readings.at(-1).tempSite;
  const values = readings.map((reading) => (compares(reading) ? reading[sign === 'bp' ? 'sbp' : sign] : null));
  const numbers = values.filter((value) => value != null);
  const [previous, last] = values.slice(-2);

  if (previous == null || last == null) return null;
  if (values.every((value) => value === last)) return 'steady';

  const lean = Math.sign(last - numbers[0]) + Math.sign(last - previous);

  return (lean > 0 && 'up') || (lean < 0 && 'down') || null;
}

/** A handover's line for each vital sign, with its readings as `points`, oldest first. */
export function signLines(record, words, timeOf) {
  const { t } = words;

  return SIGNS.map((sign) => {
    const readings = inTimeOrder(record.vitals).filter((reading) => hasSign(sign, reading));
    const points = readings.map((reading) => ({
      id: reading.id,
      time: timeOf(reading.at),
      value: describeVital(sign, reading, words),
      site: sign === 'tempC' && reading.tempSite ? t(`vocabulary.tempSite.${reading.tempSite}`).toLowerCase() : null,
      level: readingLevel(sign, reading),
    }));
    const name = t(`vocabulary.vital.${sign}`);

    return {
      sign,
      label: points.length > 0 && sign !== 'gcs' ? `${name} (${t(`vocabulary.vitalUnit.${sign}`)})` : name,
      values: points.map(({ time, value, site }) => ({ time, text: site ? `${value} (${site})` : value })),
      points,
      direction: directionOf(sign, readings),
    };
  });
}
