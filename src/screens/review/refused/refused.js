import { LIMITS } from '@staffetta/domain/limits';
import { dotted } from '@staffetta/domain/records/describe';

import { describeItem } from '#src/screens/sync/item-words.js';

import { RefusedBody } from './refused-body.jsx';

const decision = (op, t) => ({
  op,
  title: t(`review.refused.${op}.action`),
  hint: t(`review.refused.${op}.hint`),
  done: t(`review.refused.${op}.done`),
  needsNote: op === 'dismiss',
});

export const refused = {
  icon: 'cloud-alert-outline',
  tone: 'danger',
  describe({ item }, rowOf, words) {
    const { action, subject } = describeItem(item, rowOf, words);

    // A name that is far too long may be the very reason for the refusal.
    return { title: words.t('review.refused.title'), subject: dotted([subject?.slice(0, LIMITS.name), action]) };
  },
  Body: RefusedBody,
  decisions: ({ acceptable }, t) => (acceptable ? ['dismiss', 'accept'] : ['dismiss']).map((op) => decision(op, t)),
};
