import { dotted } from '@staffetta/domain/records/describe';

import { Badge } from '#src/components/badge.jsx';
import { Card } from '#src/components/card.jsx';
import { Column } from '#src/components/layout/column.jsx';
import { Row } from '#src/components/layout/row.jsx';
import { Caption, Text } from '#src/components/text.jsx';
import { useWords } from '#src/i18n/use-words.js';

import { describeBib } from './describe-entry.js';

export function AccessCard({ entry }) {
  const { t, format } = useWords();

  const { at, expiresAt, justification, position, reasonCategory, userName } = entry;

  return (
    <Card>
      <Column>
        <Row align="flex-start" gap={2}>
          <Text grow variant="heading">
            {userName ?? t('logs.erased')}
          </Text>
          <Caption>{format.exactTime(at)}</Caption>
        </Row>
        <Caption>{describeBib(t, entry)}</Caption>
      </Column>
      {reasonCategory ? (
        <>
          <Badge icon="lock-open-alert-outline" label={t(`vocabulary.accessReason.${reasonCategory}`)} tone="warning" />
          <Text selectable>{justification}</Text>
        </>
      ) : (
        <Badge icon="alert-circle-outline" label={t('logs.accessLog.tampered')} tone="danger" />
      )}
      <Caption>
        {dotted([
          t('logs.entry', { position: format.number(position) }),
          t('logs.accessLog.until', { time: format.time(expiresAt) }),
        ])}
      </Caption>
    </Card>
  );
}
