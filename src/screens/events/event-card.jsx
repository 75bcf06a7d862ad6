import { isEventClosed, shownStatusOf } from '@staffetta/domain/setup/event-phase';
import { useSelector } from 'react-redux';

import { Card } from '#src/components/card.jsx';
import { Icon } from '#src/components/icon.jsx';
import { Column } from '#src/components/layout/column.jsx';
import { Row } from '#src/components/layout/row.jsx';
import { StatusStrip } from '#src/components/status-strip.jsx';
import { Caption, Text } from '#src/components/text.jsx';
import { useWords } from '#src/i18n/use-words.js';
import { isReadyOffline } from '#src/screens/sync/sync-selectors.js';

import { describeDates } from './describe-dates.js';
import { EventStatusBadge } from './event-status-badge.jsx';

export function EventCard({ event, now, onPress }) {
  const words = useWords();
  const isDownloaded = useSelector((state) => isReadyOffline(state.cursors[event.id]));

  const strip = isDownloaded ? (
    <StatusStrip icon="cellphone-check" label={words.t('events.downloaded')} tone="success" />
  ) : (
    <StatusStrip icon="cellphone-arrow-down" label={words.t('events.notDownloaded')} />
  );

  return (
    <Card footer={isEventClosed(event) ? null : strip} onPress={onPress}>
      <Row gap={2}>
        <Column grow gap={1.5}>
          <EventStatusBadge status={shownStatusOf(event)} />
          <Column gap={0.5}>
            <Text variant="title">{event.name}</Text>
            <Caption>{describeDates(event, now, words)}</Caption>
          </Column>
        </Column>
        <Icon name="chevron-right" tone="secondary" />
      </Row>
    </Card>
  );
}
