import { useState } from 'react';

import { Button } from '#src/components/button.jsx';
import { EmptyState } from '#src/components/empty-state.jsx';
import { Row } from '#src/components/layout/row.jsx';
import { useRowLookup } from '#src/components/records/use-row-lookup.js';
import { Screen } from '#src/components/screen.jsx';
import { useWords } from '#src/i18n/use-words.js';

import { DecisionSheet } from './decision-sheet.jsx';
import { kindOf } from './kinds.js';
import { ReviewStanding } from './review-standing.jsx';

export function ReviewScreen({ navigation, route }) {
  const words = useWords();
  const { rowOf } = useRowLookup();
  const [pendingOp, setPendingOp] = useState(null);

  const { t } = words;
  const review = rowOf('review', route.params.reviewId);

  if (!review) {
    return (
      <Screen title={t('review.title')}>
        <EmptyState
          action={{ onPress: () => navigation.goBack(), title: t('interventions.page.goBack') }}
          icon="file-hidden"
          title={t('review.gone')}
          tone="neutral"
        />
      </Screen>
    );
  }

  const { Body, Page, ...kind } = kindOf(review);
  const isOpen = review.status === 'open';

  if (isOpen && Page) return <Page key={review.id} review={review} />;

  const { subject, title } = kind.describe(review, rowOf, words);
  const decisions = isOpen ? kind.decisions(review, t) : [];
  const pending = decisions.find(({ op }) => op === pendingOp);

  const buttons = decisions.map((decision) => (
    <Button
      key={decision.op}
      grow={decision === decisions.at(-1)}
      title={decision.title}
      variant={decision === decisions.at(-1) ? 'primary' : 'outline'}
      onPress={() => setPendingOp(decision.op)}
    />
  ));

  return (
    <Screen
      footer={
        buttons.length > 0 ? (
          <Row align="stretch" gap={2.5}>
            {buttons}
          </Row>
        ) : null
      }
      subtitle={subject}
      title={title}
    >
      <ReviewStanding review={review} />
      <Body review={review} />
      {pending ? (
        <DecisionSheet
          decision={pending}
          review={review}
          subject={subject}
          onClose={() => setPendingOp(null)}
          onDecided={() => navigation.goBack()}
        />
      ) : null}
    </Screen>
  );
}
