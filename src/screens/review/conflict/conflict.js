import { patientOf } from '../patient-of.js';
import { ConflictCard } from './conflict-card.jsx';
import { pairOf } from './pair.js';
import { SettlePage } from './settle-page.jsx';
import { SettledBody } from './settled-body.jsx';

export const conflict = {
  icon: 'call-split',
  tone: 'danger',
  describe: (review, rowOf, words) => ({
    title: words.t('review.conflict.title'),
    subject: patientOf(pairOf(review, rowOf).current, rowOf, words),
  }),
  Body: SettledBody,
  Card: ConflictCard,
  Page: SettlePage,
};
