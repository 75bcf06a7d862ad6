import { describeEntry, describeField, describePatient, dotted, entryPhrases } from './describe.js';

/** As short as still tells `at` from `other`: the day only when they differ in it, and likewise the seconds. */
function timeBeside(at, other, { format }) {
  const sameMinute = at !== other && format.dateTime(at) === format.dateTime(other);

  return sameMinute ? format.exactTime(at) : format.when(at, other);
}

function patientBeside(patient, words, participantOf) {
  const { participantId, bib, patientKind, patientDescription } = patient;
  const participant = participantId && participantOf?.(participantId);

  // A title leaves out what a better identity makes needless, but that may be the very thing that changed.
  return dotted([
    describePatient(patient, participant, words),
    participant && bib && bib !== participant.bib && words.t('record.patient.bib', { bib }),
    (participantId || bib) && patientKind && words.t(`vocabulary.patientKind.${patientKind}`),
    participant && patientDescription,
  ]);
}

function fieldsBeside({ key, fields }, values, others, words) {
  if (key === 'careRefused') return describeField(key, Boolean(values[key]), words);

  if (['startedAt', 'closedAt'].includes(key) && values[key] && others[key]) {
    return timeBeside(values[key], others[key], words);
  }

  const shown = fields.filter((field) => field === key || field in values);

  return dotted(shown.map((field) => describeField(field, values[field], words)));
}

const wholeEntry = (list, entry, other, words) =>
  entry && dotted([entry.at && timeBeside(entry.at, (other ?? entry).at, words), describeEntry(list, entry, words)]);

function differingPhrases(list, entry, other, words) {
  const [own, others] = [entry, other].map((version) => entryPhrases(list, version, words));

  return dotted([
    entry.at !== other.at && timeBeside(entry.at, other.at, words),
    ...Object.keys(own).map((phrase) => own[phrase] !== others[phrase] && own[phrase]),
    entry.atcCode !== other.atcCode && entry.atcCode,
  ]);
}

function describeEntryChange({ list, before, after }, words) {
  const kind = words.t(`record.entry.${list}`);
  const [name, otherName] = [before, after].map((entry) => entry && entryPhrases(list, entry, words).name);

  if (before && after && name === otherName) {
    const from = differingPhrases(list, before, after, words);
    const to = differingPhrases(list, after, before, words);
    const label = dotted([name ?? kind, before.at && before.at === after.at && words.format.time(before.at)]);
    const gap = words.t('record.notRecorded');

    if (from || to) return { label, before: from || gap, after: to || gap };
  }

  return { label: kind, before: wholeEntry(list, before, after, words), after: wholeEntry(list, after, before, words) };
}

/**
 * A change from `changesBetween` in words, as `{ label, before, after }`. A changed entry shows only what differs
 * ("50 mL", "500 mL"), and the side that lacks an entry is null. `participantOf(id)` gives a row of the roster.
 */
export function describeChange(change, words, participantOf) {
  if (change.list) return describeEntryChange(change, words);

  const side = (values, others) =>
    change.key === 'patient'
      ? patientBeside(values, words, participantOf)
      : fieldsBeside(change, values, others, words);

  return {
    label: words.t(`record.field.${change.key}`),
    before: side(change.before, change.after),
    after: side(change.after, change.before),
  };
}

/** The same for a difference from `differencesBetween`, as `{ label, a, b }`. */
export function describeDifference({ a, b, ...difference }, words, participantOf) {
  const { label, before, after } = describeChange({ ...difference, before: a, after: b }, words, participantOf);

  return { label, a: before, b: after };
}
