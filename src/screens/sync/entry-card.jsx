import { useNavigation } from '@react-navigation/native';
import { dotted } from '@staffetta/domain/records/describe';
import { eventIdOf } from '@staffetta/domain/sync/read-item';
import { isConflict } from '@staffetta/domain/sync/verdicts';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { Card } from '#src/components/card.jsx';
import { ListRow } from '#src/components/list-row.jsx';
import { StatusStrip } from '#src/components/status-strip.jsx';
import { Text } from '#src/components/text.jsx';
import { describeRefusal } from '#src/errors/describe-refusal.js';
import { useWords } from '#src/i18n/use-words.js';
import { ROUTES } from '#src/navigation/routes.js';
import { awaitsDecision } from '#src/store/outbox-selectors.js';
import { selectOtherEventName, selectRow } from '#src/store/view.js';
import { space } from '#src/theme/metrics.js';

import { useItemWords } from './item-words.js';

const STRIPS = {
  waiting: { icon: 'cloud-upload-outline', tone: 'warning' },
  refused: { icon: 'cloud-alert-outline', tone: 'danger' },
  conflict: { icon: 'call-split', tone: 'danger' },
  accepted: { icon: 'check-circle-outline', tone: 'success' },
  settled: { icon: 'call-merge', tone: 'success' },
  dismissed: { icon: 'archive-outline', tone: 'neutral' },
  superseded: { icon: 'history', tone: 'neutral' },
};

function stateOf({ error, decision }) {
  if (decision) return decision.outcome;
  if (!error) return 'waiting';

  return isConflict({ error }) ? 'conflict' : 'refused';
}

function explain(entry, t) {
  const { error, decision, held } = entry;
  const isOpen = stateOf(entry) === 'refused' && awaitsDecision(entry);
  const stillRefused = error && (!decision || decision.outcome === 'dismissed');

  return [
    stillRefused && describeRefusal(t, error),
    isOpen && t(held === false ? 'sync.onlyHere' : 'sync.inReview'),
    decision?.note && t('sync.note', { note: decision.note }),
  ]
    .filter(Boolean)
    .join('\n');
}

/** One thing in the outbox. It opens its record, when that is one of the open event's. */
export const EntryCard = memo(function EntryCard({ entry, now }) {
  const { item } = entry;
  const eventId = eventIdOf(item);

  const { t, format } = useWords();
  const navigation = useNavigation();
  const { action, icon, subject } = useItemWords(item, eventId);
  const opens = useSelector((state) => !!selectRow(state, 'intervention', item.payload.id));
  const otherEvent = useSelector((state) => selectOtherEventName(state, { eventId }));

  const state = stateOf(entry);
  const explanation = explain(entry, t);

  return (
    <Card
      footer={<StatusStrip label={t(`sync.state.${state}`)} {...STRIPS[state]} />}
      gap={0}
      padding={0}
      onPress={opens ? () => navigation.navigate(ROUTES.record, { recordId: item.payload.id }) : undefined}
    >
      <ListRow
        chevron={opens}
        icon={icon}
        subtitle={dotted([subject && action, format.when(item.createdAt, now), otherEvent])}
        title={subject ?? action}
      />
      {explanation ? (
        <Text style={styles.explanation} variant="label" weight="regular">
          {explanation}
        </Text>
      ) : null}
    </Card>
  );
});

const styles = StyleSheet.create({ explanation: { paddingBottom: space(3), paddingHorizontal: space(3.5) } });
