// Each function takes `words`, which is `{ t, format }` in the reader's language.
import { drugNameIn } from '../clinical/formulary.js';
import { hasSign, SHOWN_SIGNS } from './trend.js';

const joined = (separator) => (parts) => parts.filter(Boolean).join(separator);
const spaced = joined(' ');

export const dotted = joined(' · ');

function describePressure(reading, words) {
  const [systolic, diastolic] = ['sbp', 'dbp'].map((sign) => describeVital(sign, reading, words));

  if (reading.marks?.sbp && (diastolic ?? systolic) === systolic) return systolic;

  return `${systolic ?? '–'}/${diastolic ?? '–'}`;
}

/** A sign's value or mark, without its unit: "37,4", "88/55" for `bp`, "Assente". Null when it was not taken. */
export function describeVital(sign, reading, words) {
  if (!hasSign(sign, reading)) return null;
  if (sign === 'bp') return describePressure(reading, words);

  const mark = reading.marks?.[sign];

  return mark ? words.t(`vocabulary.mark.${mark}`) : words.format.plain(reading[sign]);
}

/** A sign with its short name: "FC 152", "TC 41,2 °C (rettale)", "FC assente". Null when it was not taken. */
export function describeSign(sign, reading, words) {
  if (!hasSign(sign, reading)) return null;

  const { t } = words;
  // Medics say the other signs without a unit, while a temperature or a glucose could be on another scale.
  const needsUnit = ['spo2', 'tempC', 'glucoseMgDl'].includes(sign) && reading[sign] != null;
  const value = [describeVital(sign, reading, words).toLowerCase(), needsUnit && t(`vocabulary.vitalUnit.${sign}`)];
  const site = sign === 'tempC' && reading.tempSite && t(`vocabulary.tempSite.${reading.tempSite}`).toLowerCase();

  return spaced([t(`vocabulary.vitalShort.${sign}`), joined(sign === 'spo2' ? '' : ' ')(value), site && `(${site})`]);
}

/** "Caviglia dx", or null when neither region nor side was given. */
function describeBodySite({ bodyRegion, side }, { t }) {
  if (!bodyRegion) return side ? t(`vocabulary.side.${side}`) : null;

  const region = t(`vocabulary.region.${bodyRegion}`);

  return side ? t('record.regionWithSide', { region, side: t(`vocabulary.sideShort.${side}`) }) : region;
}

export const describeDose = ({ dose, unit }, { t, format }) =>
  `${format.plain(dose)} ${t(`vocabulary.unit.${unit}`, { count: dose })}`;

// "Other" says nothing beside a description, so the description takes its place.
const kindPhrases = (vocabulary) => (entry, words) => {
  const { kind, description } = entry;
  const named = kind && !(kind === 'other' && description);

  return {
    name: named ? words.t(`vocabulary.${vocabulary}.${kind}`) : description,
    site: describeBodySite(entry, words),
    description: named ? description : null,
  };
};

const PHRASES = {
  vitals: (reading, words) => Object.fromEntries(SHOWN_SIGNS.map((sign) => [sign, describeSign(sign, reading, words)])),
  injuries: kindPhrases('injury'),
  treatments: kindPhrases('treatment'),
  pathologies: kindPhrases('pathology'),
  medications: (entry, words) => ({
    name: drugNameIn(words.format.locale, entry),
    dose: describeDose(entry, words),
    route: words.t(`vocabulary.routeShort.${entry.route}`),
  }),
};

/** The pieces of an entry's line, in order. Every list but `vitals` starts with `name`. */
export const entryPhrases = (list, entry, words) => PHRASES[list](entry, words);

/** One line, without the time: "FC 152 · PA 95/50 · GCS 12", "Paracetamolo · 1 g OS". */
export function describeEntry(list, entry, words) {
  const phrases = entryPhrases(list, entry, words);

  return dotted(
    list === 'medications' ? [phrases.name, spaced([phrases.dose, phrases.route])] : Object.values(phrases),
  );
}

export const describeParticipant = ({ bib, name }) => dotted([bib, name]);

/** "1284 · Marco Bellini". `participant` is the roster's row for the record's `participantId`, if there is one. */
export function describePatient(record, participant, { t }) {
  const { participantId, bib, patientKind, patientDescription } = record;

  if (participant) return describeParticipant(participant);
  if (bib) return dotted([t('record.patient.bib', { bib }), patientDescription]);
  if (participantId) return dotted([t('record.patient.unlisted'), patientDescription]);
  if (patientKind === 'runner') return dotted([t('record.patient.runner'), patientDescription]);

  return dotted([
    patientKind ? t(`vocabulary.patientKind.${patientKind}`) : t('record.patient.unidentified'),
    patientDescription,
  ]);
}

const dateTime = (at, { format }) => format.dateTime(at);

const FIELD_VALUES = {
  tier: (tier, { t }) => t(`vocabulary.tier.${tier}`),
  startedAt: dateTime,
  closedAt: dateTime,
  complaint: (complaint, { t }) => t(`vocabulary.complaint.${complaint}`),
  schwellnus: (severity, { t }) => dotted([severity, t(`vocabulary.severity.${severity}`)]),
  outcome: (outcome, { t }) => t(`vocabulary.outcome.${outcome}`),
  careRefused: (refused, { t }) => (refused ? t('record.yes') : t('record.no')),
};

/** The value of one of the record's own fields. A gap reads "Not recorded", never as a finding of "none". */
export function describeField(field, value, words) {
  if (value == null || value === '') return words.t('record.notRecorded');

  return FIELD_VALUES[field]?.(value, words) ?? value;
}
