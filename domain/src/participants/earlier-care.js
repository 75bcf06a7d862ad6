import { FORMULARY } from '../clinical/formulary.js';
import { indexBy } from '../pages.js';
import { describeEntry, dotted } from '../records/describe.js';
import { isUncodedDrug } from '../records/drugs-given.js';
import { reviseRecord } from '../records/revision.js';
import { isHidden } from '../sync/feed.js';
import { plainBib } from './plain-bib.js';

/** Where either side has only a typed bib, the bib decides: a drug given under it was given all the same. */
export function isCareOf(record, { bib, id }) {
  if (isHidden(record)) return false;
  if (record.participantId && id) return record.participantId === id;

  return Boolean(record.bib && bib) && plainBib(record.bib) === plainBib(bib);
}

const byParticipant = indexBy(({ participantId }) => participantId);
const byBib = indexBy(({ bib }) => bib && plainBib(bib));

export const prepareCare = (page) => [byParticipant, byBib].map(({ prepare }) => prepare(page));

/** A patient's records among `pages` of them. */
export function careIn(pages, { bib, id }) {
  const found = [...(id ? byParticipant.find(pages, id) : []), ...(bib ? byBib.find(pages, plainBib(bib)) : [])];

  return [...new Set(found)].filter((record) => isCareOf(record, { bib, id }));
}

const doseOf = ({ at, atcCode, formularyId, drugName, dose, unit, route }) => ({
  at,
  atcCode,
  formularyId,
  drugName,
  dose,
  unit,
  route,
});

const uncodedDoseOf = (treatment) =>
  isUncodedDrug(treatment) ? { at: treatment.at, drugName: treatment.description } : [];

/** All that staff at other posts may know of a record. A drug that was recorded as a treatment has no `atcCode`. */
export const visitOf = (record) => ({
  id: record.id,
  startedAt: record.startedAt,
  receivedAt: record.receivedAt,
  stationId: record.stationId ?? null,
  status: record.status,
  complaint: record.complaint ?? null,
  schwellnus: record.schwellnus ?? null,
  medications: [...(record.medications ?? []).map(doseOf), ...(record.treatments ?? []).flatMap(uncodedDoseOf)],
});

const latestFirst = (visits) => [...visits].sort((a, b) => b.startedAt.localeCompare(a.startedAt));

/** The versions that wait for a coordinator: each rival in a conflict, and each record's last valid held save. */
export function undecidedVersions(reviews) {
  const held = reviews
    .filter(({ acceptable }) => acceptable)
    .sort((a, b) => a.item.createdAt.localeCompare(b.item.createdAt))
    .map(({ entityId, item, openedAt }) => [entityId, reviseRecord(item, { receivedAt: openedAt })]);

  return [...reviews.flatMap(({ rivals = [] }) => rivals), ...new Map(held).values()];
}

/** The `doses` that are not among those `known`. Two versions of a record number their entries apart, so ids cannot tell. */
export const dosesBeyond = (known, doses) =>
  doses.filter(({ at, drugName }) => !known.some((dose) => dose.at === at && dose.drugName === drugName));

/** `visits`, latest first, with the visits and the drugs that only these `versions` of records hold. */
export function withVersions(visits, versions) {
  const merged = new Map(visits.map((visit) => [visit.id, visit]));

  for (const version of versions.map(visitOf)) {
    const { medications, ...visit } = merged.get(version.id) ?? version;

    merged.set(version.id, {
      ...visit,
      medications: [...medications, ...dosesBeyond(medications, version.medications)],
    });
  }

  return latestFirst(merged.values());
}

/** A participant's visits, latest first. A drug that only an open review of a record holds was still given. */
export function visitsOf(participant, { records, reviews }) {
  const versions = [...records, ...undecidedVersions(reviews)].filter((record) => isCareOf(record, participant));

  return withVersions([], versions);
}

/** The server's visits with a phone's own `records`, which are marked `isHeld`. Either copy can be the older one. */
export function withHeldRecords(visits, records) {
  const merged = new Map(visits.map((visit) => [visit.id, visit]));

  for (const record of records) {
    const served = merged.get(record.id);
    const isNewer = !served || !record.receivedAt || record.receivedAt > served.receivedAt;

    merged.set(record.id, { ...(isNewer ? visitOf(record) : served), isHeld: true });
  }

  return latestFirst(merged.values());
}

/** Every drug given in these visits, latest first, each with its visit's `stationId`. */
export const dosesOf = (visits) =>
  visits
    .flatMap(({ id, medications, stationId }) =>
      medications.map((dose, index) => ({ ...dose, key: `${id}/${index}`, stationId })),
    )
    .sort((a, b) => b.at.localeCompare(a.at));

export const describeGiven = (dose, words) =>
  dose.atcCode
    ? describeEntry('medications', dose, words)
    : dotted([dose.drugName, words.t('vocabulary.treatment.drug')]);

// The ATC groups of systemic and topical NSAIDs and of analgesic salicylates, then opioids combined with an NSAID.
const NSAID_CODES = [
  ...'M01A M01B M02AA N02BA N02AJ02 N02AJ07 N02AJ08 N02AJ14 N02AJ16 N02AJ18 N02AJ19'.split(' '),
  ...FORMULARY.filter(({ nsaid }) => nsaid).map(({ atcCode }) => atcCode),
];

/** By code, so that a drug entered by hand counts. */
export const isNsaid = (atcCode = '') => NSAID_CODES.some((code) => atcCode.startsWith(code));

/** The NSAIDs among these doses, and the drugs with no code, which may be one. */
export const possibleNsaids = (doses) => doses.filter(({ atcCode }) => !atcCode || isNsaid(atcCode));

// Saline, hypertonic saline and Ringer's share it. Any other shared code is one substance, as the two adrenalines are.
const ELECTROLYTE_FLUIDS = 'B05BB01';

/** The earlier doses of the same substance. */
export function dosesRepeatedBy({ atcCode, formularyId }, doses) {
  const isOtherFluid = (dose) =>
    atcCode === ELECTROLYTE_FLUIDS && formularyId && dose.formularyId && dose.formularyId !== formularyId;

  return doses.filter((dose) => dose.atcCode === atcCode && !isOtherFluid(dose));
}
