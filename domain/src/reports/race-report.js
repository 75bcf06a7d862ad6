import { drugNameIn } from '../clinical/formulary.js';
import { OUTCOMES, SEVERITY_CLASSES } from '../clinical/vocabulary.js';
import { isClosed } from '../records/revision.js';
import { NON_PARTICIPANTS } from './encounters.js';
import { incidence } from './incidence.js';

// A flow is not an amount, so two of them do not add up.
const FLOW_UNIT = 'l_min';

/** `[{ key, count }]`. Each of `always` is there even at zero, and comes first. */
function tally(encounters, field, always = []) {
  const counts = new Map(always.map((key) => [key, 0]));

  for (const { [field]: key } of encounters) counts.set(key, (counts.get(key) ?? 0) + 1);

  return [...counts].map(([key, count]) => ({ key, count }));
}

const mostFirst = (rows, tieBreak) =>
  rows.sort((one, other) => other.count - one.count || (one[tieBreak] ?? '').localeCompare(other[tieBreak] ?? ''));

function drugsOf(encounters) {
  const drugs = new Map();

  for (const given of encounters.flatMap(({ doses }) => doses)) {
    const { atcCode, drugName, formularyId, dose, unit } = given;
    // One code can serve several drugs, and one drug is recorded in the language of each phone.
    const key = `${atcCode} ${drugNameIn('en', given)?.toLowerCase()}`;
    const drug = drugs.get(key) ?? { atcCode, drugName, formularyId, count: 0, totals: {} };

    drug.count += 1;
    if (unit && unit !== FLOW_UNIT) drug.totals[unit] = (drug.totals[unit] ?? 0) + dose;
    drugs.set(key, drug);
  }

  return mostFirst([...drugs.values()], 'drugName');
}

function groupOf(kind, closed) {
  const own = closed.filter((encounter) => encounter.kind === kind);

  return { count: own.length, byClass: tally(own, 'schwellnus', SEVERITY_CLASSES), drugs: drugsOf(own) };
}

/** The figures of a race. `encounters` has one for each record, as it stands; `entrants` and `undecided` are counts. */
export function raceReport({ event, stations, entrants, encounters, undecided }, madeAt) {
  const closed = encounters.filter(isClosed);
  const counted = closed.filter(({ kind }) => kind === 'runner');
  const identified = counted.filter(({ patient }) => patient);
  const { id, name, startAt, endAt, timeZone, starters } = event;
  const denominator = starters ? { kind: 'starters', count: starters } : { kind: 'entrants', count: entrants };
  const named = (row) => ({ ...row, name: stations.find((station) => station.id === row.key)?.name ?? null });

  return {
    event: { id, name, startAt, endAt, timeZone },
    madeAt,
    denominator,
    records: counted.length,
    participants: new Set(identified.map(({ patient }) => patient)).size,
    unidentified: counted.length - identified.length,
    undecided,
    rates: {
      all: incidence(counted.length, denominator.count),
      moderateOrWorse: incidence(counted.filter(({ schwellnus }) => schwellnus !== 'I').length, denominator.count),
    },
    byClass: tally(counted, 'schwellnus', SEVERITY_CLASSES),
    byComplaint: mostFirst(tally(counted, 'complaint'), 'key'),
    byOutcome: tally(counted, 'outcome', OUTCOMES),
    byStation: mostFirst(tally(counted, 'stationId').map(named), 'name'),
    byHour: tally(counted, 'hour')
      .map(({ key, count }) => ({ at: key, count }))
      .sort((one, other) => Date.parse(one.at) - Date.parse(other.at)),
    drugs: drugsOf(counted),
    apart: {
      drafts: encounters.filter(({ status }) => status === 'draft').length,
      ...Object.fromEntries(NON_PARTICIPANTS.map((kind) => [kind, groupOf(kind, closed)])),
    },
  };
}
