import { useSelector } from 'react-redux';

import { EmptyState } from '#src/components/empty-state.jsx';
import { Freshness, OnceDownloaded, selectMayBeBehind } from '#src/components/records/pull-state.jsx';
import { Screen } from '#src/components/screen.jsx';
import { Section } from '#src/components/section.jsx';
import { usePhoneNow } from '#src/hooks/use-phone-now.js';
import { useWords } from '#src/i18n/use-words.js';
import { space } from '#src/theme/metrics.js';

import { kindOf } from './kinds.js';
import { ReviewRow } from './review-row.jsx';
import { selectReviews } from './review-selectors.js';

export function ReviewsScreen() {
  const { t } = useWords();
  const now = usePhoneNow();
  const { closed, open } = useSelector(selectReviews);
  const behind = useSelector((state) => selectMayBeBehind(state, open.length > 0));

  const allSettled = open.length === 0 && closed.length > 0;

  const allClear = (
    <OnceDownloaded>
      <EmptyState icon="check-all" message={t('review.emptyHint')} title={t('review.empty')} tone="success" />
    </OnceDownloaded>
  );

  function renderItem({ item: review }) {
    const { Card } = kindOf(review);
    const row =
      Card && review.status === 'open' ? <Card now={now} review={review} /> : <ReviewRow now={now} review={review} />;

    return review === closed[0] ? (
      <Section style={{ marginTop: space(2) }} title={t('review.closed')}>
        {row}
      </Section>
    ) : (
      row
    );
  }

  return (
    <Screen
      list={{ data: [...open, ...closed], ListEmptyComponent: allClear, renderItem, windowSize: 5 }}
      subtitle={open.length > 0 ? t('review.open', { count: open.length }) : null}
      title={t('review.title')}
    >
      {behind || allSettled ? (
        <>
          {behind ? <Freshness /> : null}
          {allSettled ? allClear : null}
        </>
      ) : null}
    </Screen>
  );
}
