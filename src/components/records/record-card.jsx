import { useNavigation } from '@react-navigation/native';
import { describePatient, dotted } from '@staffetta/domain/records/describe';
import { MINUTE_MS } from '@staffetta/domain/time-units';
import { memo } from 'react';
import { useSelector } from 'react-redux';

import { usePhoneNow } from '#src/hooks/use-phone-now.js';
import { useWords } from '#src/i18n/use-words.js';
import { ROUTES } from '#src/navigation/routes.js';
import { useServices } from '#src/services/services-context.js';
import { selectIsCoordinator, selectUser } from '#src/store/account-slice.js';
import { selectRow } from '#src/store/view.js';

import { Card } from '../card.jsx';
import { Icon } from '../icon.jsx';
import { Column } from '../layout/column.jsx';
import { Row } from '../layout/row.jsx';
import { SeverityBadge } from '../severity-badge.jsx';
import { StatusStrip } from '../status-strip.jsx';
import { Text } from '../text.jsx';
import { useRecordStrip } from './use-record-strip.js';

function summaryOf({ schwellnus, complaint, complaintNote, outcome }, t) {
  const reason =
    complaint === 'other' && complaintNote ? complaintNote : complaint && t(`vocabulary.complaintShort.${complaint}`);

  return (
    dotted([
      schwellnus && t(`vocabulary.severity.${schwellnus}`),
      reason,
      outcome && t(`vocabulary.outcomeShort.${outcome}`),
    ]) || t('interventions.nothingYet')
  );
}

/** Only a draft shows its age, so the others seldom tick. The clock is read anyway: a list reuses its cards. */
function useCardTime({ status }) {
  const { clock } = useServices();

  usePhoneNow(status === 'draft' ? MINUTE_MS : 15 * MINUTE_MS);

  return clock.now();
}

/** A record in a list. One's own draft opens in the editor, and any other record on its page. */
export const RecordCard = memo(function RecordCard({ record }) {
  const words = useWords();
  const navigation = useNavigation();
  const now = useCardTime(record);
  const strip = useRecordStrip(record, now);
  const isOwn = useSelector((state) => record.authorId === selectUser(state)?.id);
  const participant = useSelector((state) => selectRow(state, 'participant', record.participantId));
  const post = useSelector((state) =>
    selectIsCoordinator(state) ? selectRow(state, 'station', record.stationId)?.name : null,
  );

  const { t, format } = words;
  const patient = describePatient(record, participant, words);
  const summary = summaryOf(record, t);
  const time = format.when(record.startedAt, now);
  const grade = record.schwellnus && t('interventions.class', { severity: record.schwellnus });
  const route = isOwn && record.status === 'draft' ? ROUTES.editor : ROUTES.record;

  return (
    <Card
      footer={<StatusStrip {...strip} />}
      label={dotted([grade, patient, time, summary, post, strip.label])}
      subject={record.id}
      onPress={() => navigation.navigate(route, { recordId: record.id })}
    >
      <Row gap={2.5}>
        <SeverityBadge severity={record.schwellnus} />
        <Column grow gap={0.5}>
          <Row align="baseline" gap={2}>
            <Text grow numberOfLines={4} variant="heading">
              {patient}
            </Text>
            <Text tone="secondary" variant="caption">
              {time}
            </Text>
          </Row>
          <Text numberOfLines={3} tone="secondary" variant="caption">
            {summary}
          </Text>
          {post ? (
            <Row gap={1}>
              <Icon name="tent" size={16} tone="secondary" />
              <Text tone="secondary" variant="caption" weight="semibold">
                {post}
              </Text>
            </Row>
          ) : null}
        </Column>
      </Row>
    </Card>
  );
});
