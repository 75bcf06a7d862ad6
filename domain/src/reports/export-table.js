import { describeField } from '../records/describe.js';
import { isClosed } from '../records/revision.js';
import { wallClockIn } from '../words/format.js';
import { countedName } from './doses.js';

/** A race has thousands of rows but few values in a column, and wording one is slow. */
function wordedOnce(field, describe) {
  const worded = new Map();

  return ({ [field]: value }) => worded.get(value) ?? worded.set(value, describe(value)).get(value);
}

/** The export's cells: a header, then a row for each closed record. What is unknown stays empty. */
export function exportTable({ event, stations, encounters }, words) {
  const { t } = words;
  const wallClock = wallClockIn(event.timeZone);
  const closed = encounters.filter(isClosed).sort((one, other) => (one.hour > other.hour) - (one.hour < other.hour));

  const columns = {
    // Year first is the one order that a spreadsheet reads alike in every country.
    hour: wordedOnce('hour', (hour) => wallClock(hour).format('YYYY-MM-DD HH:mm')),
    station: ({ stationId }) => stations.find(({ id }) => id === stationId)?.name,
    ageBand: ({ ageBand }) => ageBand,
    sex: ({ sex }) => sex,
    complaint: wordedOnce('complaint', (complaint) => describeField('complaint', complaint, words)),
    class: ({ schwellnus }) => schwellnus,
    outcome: wordedOnce('outcome', (outcome) => describeField('outcome', outcome, words)),
    drugs: ({ doses }) => [...new Set(doses.map((dose) => countedName(dose, words)))].join(' | '),
  };

  return [
    Object.keys(columns).map((column) => t(`report.column.${column}`)),
    ...closed.map((encounter) => Object.values(columns).map((cellOf) => cellOf(encounter) ?? '')),
  ];
}
