import { FORMULARY } from '../clinical/formulary.js';
import { isHidden } from '../sync/feed.js';

/** A bib typed on a phone whose roster lacked it counts too: a drug given there was given all the same. */
export const isCareOf = (record, { bib, id }) =>
  !isHidden(record) && (record.participantId ? record.participantId === id : record.bib === bib);

const doseOf = ({ id, at, atcCode, formularyId, drugName, dose, unit, route }) => ({
  id,
  at,
  atcCode,
  formularyId,
  drugName,
  dose,
  unit,
  route,
});

/** All that staff at other posts may know of a record. */
export const visitOf = ({ id, startedAt, stationId, status, complaint, schwellnus, medications }) => ({
  id,
  startedAt,
  stationId: stationId ?? null,
  status,
  complaint: complaint ?? null,
  schwellnus: schwellnus ?? null,
  medications: (medications ?? []).map(doseOf),
});

export const latestFirst = (visits) => [...visits].sort((a, b) => b.startedAt.localeCompare(a.startedAt));

/** Every drug given in these visits, latest first, each with its visit's `stationId`. */
export const dosesOf = (visits) =>
  visits
    .flatMap(({ id, medications, stationId }) =>
      medications.map((dose) => ({ ...dose, key: `${id}/${dose.id}`, stationId })),
    )
    .sort((a, b) => b.at.localeCompare(a.at));

const NSAID_CODES = new Set(FORMULARY.filter(({ nsaid }) => nsaid).map(({ atcCode }) => atcCode));

/** By code, so that a drug entered by hand counts: M01A is the ATC group of the systemic NSAIDs. */
export const isNsaid = (atcCode) => NSAID_CODES.has(atcCode) || atcCode.startsWith('M01A');

/** The earlier doses that giving `drug` would add to: any NSAID for an NSAID, and otherwise the same drug. */
export function dosesRepeatedBy({ atcCode, formularyId }, doses) {
  // Several formulary entries can share a code, as the infusion fluids do.
  const isSame = (dose) =>
    formularyId && dose.formularyId ? dose.formularyId === formularyId : dose.atcCode === atcCode;

  return doses.filter((dose) => (isNsaid(atcCode) ? isNsaid(dose.atcCode) : isSame(dose)));
}
