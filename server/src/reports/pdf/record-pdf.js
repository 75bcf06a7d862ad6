import { isLocated } from '@staffetta/domain/geo';
import { describeEntry, describeField, describePatient, dotted } from '@staffetta/domain/records/describe';
import { isUncodedDrug } from '@staffetta/domain/records/drugs-given';
import { isClosed } from '@staffetta/domain/records/revision';
import { describeRevision, stepsOf } from '@staffetta/domain/records/standing';
import { timelineOf } from '@staffetta/domain/records/timeline';

import { onLetterhead } from './letterhead.js';
import { withRecordClock } from './record-clock.js';
import { drawVersions } from './record-versions.js';
import { INK, LEFT, SEVERITY_INK, TYPE, WIDTH } from './style.js';

const PLATE = 40;
const PADDING = 12;

const withUnitsAttached = (text) => text.replace(/(?<=\d) (?=[\p{L}°])/gu, '\u00A0');

function drawPatient({ doc, heightOf, write }, { record, participant }, words) {
  const { t } = words;
  const severity = SEVERITY_INK[record.schwellnus];
  const x = LEFT + PADDING + (severity ? PLATE + PADDING : 0);
  const column = { x, width: LEFT + WIDTH - PADDING - x };
  const name = describePatient(record, participant, words);
  const details = dotted([
    participant?.sex && t(`vocabulary.sex.${participant.sex}`),
    participant?.birthYear && t('print.birthYear', { year: participant.birthYear }),
    participant && record.bib && record.bib !== participant.bib && t('record.recordedBib', { bib: record.bib }),
    participant && record.patientDescription,
    describeField('tier', record.tier, words),
    describeRevision(record, t),
  ]);
  const nameStyle = { ...TYPE.title, size: 15, ...column };
  const textHeight = heightOf(name, nameStyle) + heightOf(details, { ...TYPE.label, ...column });
  const height = Math.max(textHeight + 4, PLATE) + 2 * PADDING;
  const top = doc.y;

  doc.roundedRect(LEFT, top, WIDTH, height, 8).fill(INK.page);

  if (severity) {
    const plate = { x: LEFT + PADDING, width: PLATE, align: 'center' };

    doc.roundedRect(plate.x, top + PADDING, PLATE, PLATE, 8).fill(severity.fill);
    write(record.schwellnus, { ...TYPE.title, ...plate, color: severity.text, y: top + PADDING + 8 });
  }

  write(name, { ...nameStyle, y: top + PADDING + 2 });
  write(details, { ...TYPE.label, ...column });
  doc.y = top + height;
}

function drawEncounter({ heading, row }, { record, event, station, authorOf }, words) {
  const { t, format } = words;
  const field = (name, style) =>
    row(t(`record.field.${name}`), describeField(name, record[name], words), record[name] ? style : TYPE.label);
  const fieldIfAny = (name) => record[name] && field(name);
  const accuracy = record.accuracyM != null && `±${format.distance(record.accuracyM)}`;

  heading(t('print.encounter'));
  field('complaint', TYPE.strong);
  fieldIfAny('complaintNote');
  field('schwellnus', TYPE.strong);
  field('outcome', TYPE.strong);
  ['hospital', 'transferVehicle', 'careRefused'].forEach(fieldIfAny);
  field('allergies', TYPE.strong);

  heading(t('record.origin'));
  row(t('record.author'), authorOf(record.authorId));
  row(t('record.field.stationId'), station?.name ?? t('record.noPost'));
  row(
    t('record.field.location'),
    isLocated(record) ? dotted([format.coordinates(record), accuracy]) : t('record.noFix'),
  );
  field('startedAt');
  field('closedAt');
  row(t('print.timeZone'), `${event.timeZone} (${format.offset(record.startedAt)})`);
}

function drawCare({ heading, row, write }, record, words) {
  const { t, format } = words;
  const findings = ['injuries', 'pathologies'].flatMap((list) => record[list].map((entry) => ({ list, entry })));
  const timeline = timelineOf(record);

  if (findings.length > 0) heading(t('print.findings'));
  for (const { list, entry } of findings) row(t(`record.entry.${list}`), describeEntry(list, entry, words));

  if (timeline.length > 0) heading(t('record.timeline'));

  for (const { at, list, entry } of timeline) {
    const text = dotted([describeEntry(list, entry, words), entry.atcCode && t('record.atc', { code: entry.atcCode })]);
    const isDrug = list === 'medications' || isUncodedDrug(entry);

    row(format.dateTime(at), withUnitsAttached(text), isDrug ? TYPE.strong : TYPE.body);
  }

  if (record.notes) {
    heading(t('record.field.notes'));
    write(record.notes);
  }
}

/** The current version in full, then every version with what it changed. */
export function recordPdf({ record, revisions, event, station, participants, authors }, eventWords, made) {
  const words = withRecordClock(eventWords, event.timeZone, record.startedAt);
  const { t } = words;
  const steps = stepsOf(revisions, record.revision);
  const participantOf = (id) => participants.find((participant) => participant.id === id);
  const participant = participantOf(record.participantId);
  const subject = describePatient(record, participant, words);

  function authorOf(id) {
    const { fullName, profession } = authors.find((author) => author.id === id);

    return dotted([fullName ?? t('record.unknownPerson'), profession && t(`vocabulary.profession.${profession}`)]);
  }

  const cover = { title: t('print.record'), subject, event, made, caution: t('print.confidential') };

  return onLetterhead(cover, words, (paper) => {
    drawPatient(paper, { record, participant }, words);
    if (!isClosed(record)) paper.warning(t(`print.notFinal.${record.status}`));
    if (steps.some(({ standing }) => standing === 'conflict')) paper.warning(t('print.disputed'));
    drawEncounter(paper, { record, event, station, authorOf }, words);
    drawCare(paper, record, words);
    drawVersions(paper, { steps, authorOf, participantOf }, words);
  });
}
