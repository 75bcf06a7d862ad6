import { useNavigation } from '@react-navigation/native';
import { dotted } from '@staffetta/domain/records/describe';

import { Badge } from '#src/components/badge.jsx';
import { Button } from '#src/components/button.jsx';
import { Card } from '#src/components/card.jsx';
import { Row } from '#src/components/layout/row.jsx';
import { useRowLookup } from '#src/components/records/use-row-lookup.js';
import { Caption, Text } from '#src/components/text.jsx';
import { useWords } from '#src/i18n/use-words.js';
import { ROUTES } from '#src/navigation/routes.js';

import { patientOf } from '../patient-of.js';
import { DifferenceTable } from './difference-table.jsx';
import { pairOf } from './pair.js';

export function ConflictCard({ now, review }) {
  const words = useWords();
  const navigation = useNavigation();
  const { rowOf } = useRowLookup();

  const { t, format } = words;
  const pair = pairOf(review, rowOf);
  const patient = patientOf(pair.current, rowOf, words);

  return (
    <Card gap={2.5}>
      <Row gap={2} justify="space-between">
        <Badge
          icon="call-split"
          label={t('review.conflict.versions', { total: review.rivals.length + 1 })}
          tone="danger"
        />
        <Caption>{format.when(review.openedAt, now)}</Caption>
      </Row>
      <Text role="heading" variant="title">
        {patient}
      </Text>
      <DifferenceTable most={3} pair={pair} />
      <Caption>{t('review.conflict.allKept')}</Caption>
      <Button
        aria-label={dotted([t('review.conflict.open'), patient])}
        title={t('review.conflict.open')}
        onPress={() => navigation.navigate(ROUTES.review, { reviewId: review.id })}
      />
    </Card>
  );
}
