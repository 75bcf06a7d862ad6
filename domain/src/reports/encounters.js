import { ageAt } from '../participants/age.js';
import { plainBib } from '../participants/plain-bib.js';
import { findByBib } from '../participants/roster-search.js';
import { drugsGiven } from '../records/drugs-given.js';
import { countedDose } from './doses.js';
import { hourStartIn } from './hours.js';

export const NON_PARTICIPANTS = ['spectator', 'crew'];

const BAND_STARTS = [18, 30, 40, 50, 60, 70];

export function ageBand(age) {
  if (age == null) return null;

  const next = BAND_STARTS.findIndex((start) => age < start);

  if (next === 0) return `<${BAND_STARTS[0]}`;

  return next < 0 ? `${BAND_STARTS.at(-1)}+` : `${BAND_STARTS[next - 1]}–${BAND_STARTS[next] - 1}`;
}

/**
 * Gives a function that cuts a record down to what the report and the export count. `participants` are the roster's
 * rows, deleted ones too.
 */
export function encounterReader(event, participants) {
  const hourOf = hourStartIn(event.timeZone);
  const byId = new Map(participants.map((participant) => [participant.id, participant]));
  const entrants = participants.filter(({ deleted }) => !deleted);
  const wearerOf = (bib) => findByBib([entrants], bib) ?? findByBib([participants], bib);

  return (record) => {
    const { participantId, bib = '', patientKind, status, complaint, schwellnus, outcome } = record;
    // A bib typed on a phone that lacked the roster is the same runner as one picked from it.
    const participant = participantId ? byId.get(participantId) : wearerOf(bib);
    const patient = participant?.id ?? (plainBib(bib) || null);

    return {
      status,
      patient,
      kind: !patient && NON_PARTICIPANTS.includes(patientKind) ? patientKind : 'runner',
      hour: hourOf(record.startedAt),
      stationId: record.stationId ?? null,
      ageBand: ageBand(participant && ageAt(participant, event.startAt)),
      sex: participant?.sex ?? null,
      complaint,
      schwellnus,
      outcome,
      doses: drugsGiven(record).map(countedDose),
    };
  };
}
