import { Card } from '#src/components/card.jsx';
import { Icon } from '#src/components/icon.jsx';
import { Column } from '#src/components/layout/column.jsx';
import { Row } from '#src/components/layout/row.jsx';
import { Caption, Text } from '#src/components/text.jsx';
import { useWords } from '#src/i18n/use-words.js';

import { describeDates } from './describe-dates.js';
import { EventStatusBadge } from './event-status-badge.jsx';

export function EventCard({ event, now, onPress }) {
  const words = useWords();

  const dates = describeDates(event, now, words);
  const label = [event.name, dates, words.t(`vocabulary.eventStatus.${event.status}`)].join(', ');

  return (
    <Card label={label} onPress={onPress}>
      <Row gap={2}>
        <Column grow gap={1.5}>
          <EventStatusBadge status={event.status} />
          <Column gap={0.5}>
            <Text variant="title">{event.name}</Text>
            <Caption>{dates}</Caption>
          </Column>
        </Column>
        <Icon name="chevron-right" tone="secondary" />
      </Row>
    </Card>
  );
}
