import { drugNameIn } from '../clinical/formulary.js';
import { isLocated } from '../geo.js';
import { ageAt } from '../participants/age.js';
import { describeDose, describeEntry, describeField, describePatient, dotted } from '../records/describe.js';
import { drugsGiven, isUncodedDrug } from '../records/drugs-given.js';
import { inTimeOrder } from '../records/timeline.js';
import { signLines } from './signs.js';

const line = (label, ...texts) => ({ label, values: texts.filter(Boolean).map((text) => ({ text })) });

/** For what most records rightly lack, and so is no gap. */
const ifAny = (label, text) => (text ? [line(label, text)] : []);

function placeLines({ record, station }, { t, format }) {
  const coordinates = (label, place) => line(label, format.coordinates(place), format.sexagesimal(place));

  if (!isLocated(record)) {
    return [line(t('handover.coordinates')), ...(station ? [coordinates(t('handover.postCoordinates'), station)] : [])];
  }

  const accuracy = record.accuracyM != null && `±${format.distance(record.accuracyM)}`;

  return [{ ...coordinates(t('handover.coordinates'), record), note: dotted([t('handover.whereOpened'), accuracy]) }];
}

function situation({ record, event, station, caller }, words) {
  const { t } = words;
  const field = (name) => record[name] && describeField(name, record[name], words);

  return {
    caller: [
      line(t('handover.caller'), dotted([caller.fullName, t(`vocabulary.profession.${caller.profession}`)])),
      line(t('handover.race'), event?.name, station?.name),
    ],
    place: placeLines({ record, station }, words),
    problem: [line(t('handover.problem'), field('complaint')), line(t('record.field.schwellnus'), field('schwellnus'))],
  };
}

function background({ record, participant }, words, timeOf) {
  const { t } = words;
  const age = participant && ageAt(participant, record.startedAt);

  return {
    patient: [
      line(t('handover.age'), age != null && t('record.age', { count: age })),
      line(t('handover.sex'), participant?.sex && t(`vocabulary.sex.${participant.sex}`)),
      line(
        t(participant ? 'handover.bibAndName' : 'record.field.patient'),
        describePatient(record, participant, words),
      ),
    ],
    onset: [line(t('handover.careBegan'), timeOf(record.startedAt))],
    mechanism: [line(t('handover.mechanism'), record.complaintNote)],
  };
}

function assessment({ record, isDisputed }, words, timeOf) {
  const { t, format } = words;
  const untimed = (list) =>
    line(t(`record.field.${list}`), ...(record[list] ?? []).map((entry) => describeEntry(list, entry, words)));
  const timed = (list, entries, describe) => ({
    label: t(`record.field.${list}`),
    values: entries.map((entry) => ({ time: timeOf(entry.at), ...describe(entry) })),
  });
  // The route is spelled out: over a bad line, IM and IV sound alike.
  const doseOf = (entry) => dotted([describeDose(entry, words), t(`vocabulary.route.${entry.route}`)]);
  const drug = (entry) =>
    isUncodedDrug(entry)
      ? { text: entry.description }
      : { text: drugNameIn(format.locale, entry), detail: doseOf(entry) };
  const treatments = inTimeOrder(record.treatments).filter((entry) => !isUncodedDrug(entry));

  return {
    findings: [untimed('injuries'), untimed('pathologies')],
    signs: signLines(record, words, timeOf),
    care: [
      timed('treatments', treatments, (entry) => ({ text: describeEntry('treatments', entry, words) })),
      timed('medications', drugsGiven(record), drug),
      ...ifAny(t('handover.caution'), isDisputed && t('handover.disputed')),
      ...ifAny(t('record.field.careRefused'), record.careRefused && t('record.yes')),
    ],
    allergies: [line(t('record.field.allergies'), record.allergies)],
  };
}

const request = ({ record }, words) => ({
  help: ['outcome', 'hospital', 'transferVehicle'].flatMap((name) =>
    ifAny(words.t(`record.field.${name}`), record[name] && describeField(name, record[name], words)),
  ),
});

const PARTS = { situation, background, assessment, request };
const PROMPTED = ['caller', 'place', 'problem', 'onset', 'help'];

/**
 * ATMIST inside an SBAR frame, as `[{ key, title, items: [{ key, lines, prompt }] }]`. A line is `{ label, values }`,
 * each value `{ text, time?, detail? }`, and one with no values is a gap. A `prompt` reminds the caller of what no
 * field holds. No medical history comes in here, so none can be shared from here.
 */
export function handoverOf({ now, ...scene }, words) {
  const timeOf = (at) => words.format.when(at, now);

  return Object.entries(PARTS).map(([part, itemsOf]) => ({
    key: part,
    title: words.t(`handover.part.${part}`),
    items: Object.entries(itemsOf(scene, words, timeOf)).map(([key, lines]) => ({
      key,
      lines,
      prompt: PROMPTED.includes(key) ? words.t(`handover.prompt.${key}`) : null,
    })),
  }));
}

function lineText({ label, values, note, direction }, t) {
  const texts = values.map(({ time, text, detail }) => dotted([time, text, detail]));
  const heading = direction ? `${label}, ${t(`handover.direction.${direction}`)}` : label;

  if (note) texts.push(note);

  return texts.length > 1
    ? [`${heading}:`, ...texts].join('\n  ')
    : `${heading}: ${texts[0] ?? t('record.notRecorded')}`;
}

/** The handover as a message. It is dated, since its times leave out the day of `now`. */
export function handoverText(scene, words) {
  const { t, format } = words;
  const parts = handoverOf(scene, words)
    .map(({ title, items }) => [
      title.toUpperCase(),
      ...items.flatMap(({ lines }) => lines.map((each) => lineText(each, t))),
    ])
    .filter((lines) => lines.length > 1);

  return [dotted([t('handover.title'), format.dateTime(scene.now)]), ...parts.map((lines) => lines.join('\n'))].join(
    '\n\n',
  );
}
