import { describeVital } from '../records/describe.js';
import { inTimeOrder } from '../records/timeline.js';
import { hasSign, readingLevel } from '../records/trend.js';

// Breathing, circulation, consciousness, exposure: the order in which a dispatcher asks.
const SIGNS = ['rr', 'spo2', 'hr', 'bp', 'gcs', 'glucoseMgDl', 'tempC'];

/** How the last reading compares with the one before. Marks do not compare, nor do temperatures from two sites. */
function directionOf(sign, readings) {
  const [previous, last] = readings.slice(-2);
  const [from, to] = [previous, last].map((reading) => reading?.[sign === 'bp' ? 'sbp' : sign]);

  if (from == null || to == null || (sign === 'tempC' && previous.tempSite !== last.tempSite)) return null;

  return (to > from && 'up') || (to < from && 'down') || 'steady';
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
