import { drugNameIn } from '../clinical/formulary.js';
import { describeField } from '../records/describe.js';
import { isClosed } from '../records/revision.js';
import { wallClockIn } from '../words/format.js';

/** The export's cells: a header, then a row for each closed record. What is unknown stays empty. */
export function exportTable({ event, stations, encounters }, words) {
  const { t, format } = words;
  const wallClock = wallClockIn(event.timeZone);
  const closed = encounters.filter(isClosed).sort((one, other) => Date.parse(one.hour) - Date.parse(other.hour));

  const columns = {
    // Year first is the one order that a spreadsheet reads alike in every country.
    hour: ({ hour }) => wallClock(hour).format('YYYY-MM-DD HH:mm'),
    station: ({ stationId }) => stations.find(({ id }) => id === stationId)?.name,
    ageBand: ({ ageBand }) => ageBand,
    sex: ({ sex }) => sex,
    complaint: ({ complaint }) => describeField('complaint', complaint, words),
    class: ({ schwellnus }) => schwellnus,
    outcome: ({ outcome }) => describeField('outcome', outcome, words),
    drugs: ({ medications }) => [...new Set(medications.map((drug) => drugNameIn(format.locale, drug)))].join(' | '),
  };

  return [
    Object.keys(columns).map((column) => t(`report.column.${column}`)),
    ...closed.map((encounter) => Object.values(columns).map((cellOf) => cellOf(encounter) ?? '')),
  ];
}
