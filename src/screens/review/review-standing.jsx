import { dotted } from '@staffetta/domain/records/describe';
import { isConflict } from '@staffetta/domain/sync/verdicts';
import { useSelector } from 'react-redux';

import { Notice } from '#src/components/notice.jsx';
import { useRowLookup } from '#src/components/records/use-row-lookup.js';
import { describeRefusal } from '#src/errors/describe-refusal.js';
import { usePhoneNow } from '#src/hooks/use-phone-now.js';
import { useWords } from '#src/i18n/use-words.js';
import { isUnsent } from '#src/store/outbox-slice.js';

const decides = (review, { entity, op, payload }) =>
  review.kind === 'conflict'
    ? op === 'settle' && payload.id === review.entityId
    : entity === 'review' && payload.id === review.id;

const selectOwnDecision = (state, review) => state.outbox.entries.findLast(({ item }) => decides(review, item));

export const selectDecisionIsUnsent = (state, review) => isUnsent(selectOwnDecision(state, review) ?? {});

/** Dismissing sets a held item aside. Where nothing is held, it only says that someone has looked. */
export const outcomeOf = ({ status, itemId }) => (status === 'dismissed' && !itemId ? 'seen' : status);

/** How a review ended or, while it is open, why this phone's decision on it did not hold. */
export function ReviewStanding({ review }) {
  const { t, format } = useWords();
  const now = usePhoneNow();
  const { nameOf } = useRowLookup();
  const error = useSelector((state) => selectOwnDecision(state, review)?.error);
  const unsent = useSelector((state) => selectDecisionIsUnsent(state, review));

  if (review.status === 'open') {
    // A settlement that conflicts is not lost: it comes back as one more version to compare.
    return error && !isConflict({ error }) ? (
      <Notice message={describeRefusal(t, error)} title={t('review.decisionRefused')} tone="danger" />
    ) : null;
  }

  const byline = dotted([
    nameOf(review.closedBy),
    format.when(review.closedAt, now),
    unsent && t('interventions.strip.waiting'),
  ]);

  return (
    <Notice
      icon={unsent ? 'cloud-upload-outline' : undefined}
      message={review.note ? `${t('interventions.quoted', { text: review.note })}\n${byline}` : byline}
      title={t(`review.outcome.${outcomeOf(review)}`)}
      tone={unsent ? 'warning' : 'success'}
    />
  );
}
