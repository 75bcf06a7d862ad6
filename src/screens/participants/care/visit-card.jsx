import { describeGiven, isNsaid } from '@staffetta/domain/participants/earlier-care';
import { dotted } from '@staffetta/domain/records/describe';
import { inTimeOrder } from '@staffetta/domain/records/timeline';
import { useSelector } from 'react-redux';

import { Badge } from '#src/components/badge.jsx';
import { Card } from '#src/components/card.jsx';
import { Divider } from '#src/components/divider.jsx';
import { Icon } from '#src/components/icon.jsx';
import { Column } from '#src/components/layout/column.jsx';
import { Row } from '#src/components/layout/row.jsx';
import { SeverityBadge } from '#src/components/severity-badge.jsx';
import { Caption, Text } from '#src/components/text.jsx';
import { useWords } from '#src/i18n/use-words.js';
import { selectRow } from '#src/store/view.js';

export function VisitCard({ now, onPress, visit }) {
  const words = useWords();
  const station = useSelector((state) => selectRow(state, 'station', visit.stationId));

  const { t, format } = words;
  const { complaint, medications, schwellnus, startedAt, status } = visit;

  return (
    <Card gap={2.5} padding={3} onPress={onPress}>
      <Row gap={2.5}>
        <SeverityBadge severity={schwellnus} />
        <Column grow>
          <Text variant="heading">
            {dotted([
              complaint ? t(`vocabulary.complaint.${complaint}`) : t('care.noComplaint'),
              schwellnus && t(`vocabulary.severity.${schwellnus}`),
            ])}
          </Text>
          <Caption>{dotted([format.when(startedAt, now), station?.name ?? t('care.unknownPost')])}</Caption>
        </Column>
        {status === 'draft' ? <Badge label={t('vocabulary.recordStatus.draft')} tone="neutral" /> : null}
        {onPress ? <Icon name="chevron-right" tone="secondary" /> : null}
      </Row>
      {medications.length > 0 ? <Divider /> : null}
      {inTimeOrder(medications).map((dose, index) => (
        <Row key={index} gap={2.5}>
          <Icon name="pill" size={22} tone="secondary" />
          <Column grow>
            <Text weight="semibold">{describeGiven(dose, words)}</Text>
            <Caption>{dotted([format.when(dose.at, now), format.ago(dose.at, now)])}</Caption>
          </Column>
          {isNsaid(dose.atcCode) ? <Badge icon="alert-outline" label={t('care.nsaid')} tone="warning" /> : null}
        </Row>
      ))}
    </Card>
  );
}
