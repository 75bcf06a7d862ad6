import { weakMapMemoize } from '@reduxjs/toolkit';
import { COMPLAINTS, SEVERITY_CLASSES } from '@staffetta/domain/clinical/vocabulary';
import { dotted } from '@staffetta/domain/records/describe';
import { LOCALES } from '@staffetta/domain/words/locales';

import { describeSeverity } from '#src/i18n/describe-severity.js';

const NEEDS = ['aed', 'doctor', 'ambulance', 'unconscious'];

const describeComplaint = (t, complaint) => t(`vocabulary.complaintShort.${complaint}`);

export const needPhrases = (t) => NEEDS.map((need) => t(`alerts.quick.${need}`));

export const casePhrase = (t, { complaint, severity }) =>
  dotted([describeSeverity(t, severity), complaint && describeComplaint(t, complaint)]);

export const phrasesOf = (message) => message.split(' · ');

const everyPhrase = (t) => [
  ...needPhrases(t),
  ...SEVERITY_CLASSES.map((severity) => describeSeverity(t, severity)),
  ...COMPLAINTS.map((complaint) => describeComplaint(t, complaint)),
];

const phrasebook = weakMapMemoize((i18n, t) => {
  const own = everyPhrase(t);

  return new Map(
    LOCALES.flatMap((locale) => everyPhrase(i18n.getFixedT(locale)).map((phrase, index) => [phrase, own[index]])),
  );
});

/** An alert's message, with the phrases that the sender's app wrote put in the reader's language. The rest is as typed. */
export const readMessage = ({ message, type }, { i18n, t }) =>
  message && type === 'emergency'
    ? dotted(phrasesOf(message).map((phrase) => phrasebook(i18n, t).get(phrase) ?? phrase))
    : message;
