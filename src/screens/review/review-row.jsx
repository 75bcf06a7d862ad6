import { useNavigation } from '@react-navigation/native';
import { dotted } from '@staffetta/domain/records/describe';
import { useSelector } from 'react-redux';

import { Card } from '#src/components/card.jsx';
import { Icon } from '#src/components/icon.jsx';
import { ListRow } from '#src/components/list-row.jsx';
import { useRowLookup } from '#src/components/records/use-row-lookup.js';
import { useWords } from '#src/i18n/use-words.js';
import { ROUTES } from '#src/navigation/routes.js';

import { kindOf } from './kinds.js';
import { outcomeOf, selectDecisionIsUnsent } from './review-standing.jsx';

const SENT = { name: 'check-circle', tone: 'success' };
const UNSENT = { name: 'cloud-upload-outline', tone: 'warning' };

export function ReviewRow({ now, review }) {
  const words = useWords();
  const navigation = useNavigation();
  const { nameOf, rowOf } = useRowLookup();
  const unsent = useSelector((state) => selectDecisionIsUnsent(state, review));

  const { t, format } = words;
  const { describe, icon, tone } = kindOf(review);
  const { subject, title } = describe(review, rowOf, words);
  const isOpen = review.status === 'open';
  const byline = isOpen
    ? [nameOf(review.authorId), format.when(review.openedAt, now)]
    : [
        t(`review.outcome.${outcomeOf(review)}`),
        format.when(review.closedAt, now),
        unsent && t('interventions.strip.waiting'),
      ];

  return (
    <Card padding={0}>
      <ListRow
        icon={icon}
        label={dotted([title, subject, ...byline])}
        subtitle={[subject, dotted(byline)].filter(Boolean).join('\n')}
        title={title}
        tone={isOpen ? tone : 'neutral'}
        trailing={isOpen ? null : <Icon {...(unsent ? UNSENT : SENT)} />}
        onPress={() => navigation.navigate(ROUTES.review, { reviewId: review.id })}
      />
    </Card>
  );
}
