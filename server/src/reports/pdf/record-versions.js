import { changesBetween } from '@staffetta/domain/records/changes';
import { dotted } from '@staffetta/domain/records/describe';
import { describeChange } from '@staffetta/domain/records/describe-change';
import { isClosed } from '@staffetta/domain/records/revision';
import { describeRevision } from '@staffetta/domain/records/standing';

import { TYPE } from './style.js';

// A version's title stays on one page with its author and its two times.
const VERSION_HEIGHT = 70;

/** The old and the new value have a row each, since either can be pages of free text. */
function drawChange(row, change, words, participantOf) {
  const { t } = words;
  const { label, before, after } = describeChange(change, words, participantOf);

  if (change.type !== 'changed') return row(t(`print.change.${change.type}`), `${label}: ${after ?? before}`);

  row(t('print.change.changed'), label);
  row(t('print.change.before'), before, TYPE.label);
  row(t('print.change.after'), after);
}

function drawVersion({ doc, reserve, row, write }, { revision, base, standing }, { authorOf, participantOf }, words) {
  const { t, format } = words;
  const exactly = (at) => `${format.date(at)}, ${format.exactTime(at)}`;

  reserve(VERSION_HEIGHT);
  write(dotted([describeRevision(revision, t), standing && t(`record.versions.standing.${standing}`)]), TYPE.strong);
  doc.y += 3;
  row(t('print.author'), authorOf(revision.savedBy));
  row(t('print.saved'), exactly(revision.savedAt));
  row(t('print.received'), exactly(revision.receivedAt));
  if (revision.reason) row(t(revision.settles ? 'print.settlement' : 'record.field.reason'), revision.reason);

  // How a first version grew out of its own draft is no correction. A rival has nowhere else to show its content.
  if (isClosed(base) || revision.conflict || revision.settles) {
    const changes = changesBetween(base ?? {}, revision);

    for (const change of changes) drawChange(row, change, words, participantOf);
    if (changes.length === 0) row(t('print.change.changed'), t('record.change.none'));
  }

  doc.y += 7;
}

export function drawVersions(paper, { steps, ...names }, words) {
  const { t, format } = words;
  const draftSaves = steps.filter(({ minor }) => minor);

  paper.heading(t('record.versions.title'), VERSION_HEIGHT);
  for (const step of steps) if (!step.minor) drawVersion(paper, step, names, words);

  if (draftSaves.length > 0) paper.heading(t('print.draftSaves'));
  for (const { revision } of draftSaves)
    paper.row(format.dateTime(revision.receivedAt), names.authorOf(revision.savedBy));
}
