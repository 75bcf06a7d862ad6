import { reviseRecord } from '@staffetta/domain/records/revision';
import { parseItem } from '@staffetta/domain/sync/read-item';

import { Card } from '#src/components/card.jsx';
import { Notice } from '#src/components/notice.jsx';
import { ChangeList } from '#src/components/records/change-list.jsx';
import { RecordCard } from '#src/components/records/record-card.jsx';
import { useRowLookup } from '#src/components/records/use-row-lookup.js';
import { WholeRecord } from '#src/components/records/whole-record.jsx';
import { Section } from '#src/components/section.jsx';
import { Caption } from '#src/components/text.jsx';
import { ValueRow } from '#src/components/value-row.jsx';
import { describeRefusal } from '#src/errors/describe-refusal.js';
import { useWords } from '#src/i18n/use-words.js';
import { describeItem } from '#src/screens/sync/item-words.js';

import { heldLines } from './held-lines.js';

const LONGEST_BESIDE_LABEL = 28;

function HeldRecord({ item, review }) {
  const { t } = useWords();
  const { rowOf } = useRowLookup();

  const current = rowOf('intervention', item.payload.id);
  const held = reviseRecord(item, { current, actorId: review.authorId, receivedAt: review.openedAt });
  const isOrphan = held.participantId && !rowOf('participant', held.participantId);

  return (
    <>
      {isOrphan && review.acceptable && review.status === 'open' ? (
        <Notice message={t('review.refused.orphan')} />
      ) : null}
      {current ? (
        <Section title={t('review.currentRecord')}>
          <RecordCard record={current} />
        </Section>
      ) : null}
      {current && review.status === 'open' ? (
        <Card title={t('review.refused.wouldChange')}>
          <ChangeList from={current} to={held} />
        </Card>
      ) : null}
      <Section gap={3} title={t('review.refused.content')}>
        {held.reason ? (
          <Card>
            <ValueRow stacked label={t('record.field.reason')} value={held.reason} />
          </Card>
        ) : null}
        <WholeRecord record={held} />
      </Section>
    </>
  );
}

function HeldFields({ item }) {
  const words = useWords();
  const { rowOf } = useRowLookup();

  const lines = heldLines(item, rowOf, words);

  return (
    <Card gap={1} title={words.t('review.refused.content')}>
      {lines.map(({ key, label, value }) => (
        <ValueRow key={key} label={label} stacked={value.length > LONGEST_BESIDE_LABEL} value={value} />
      ))}
      {lines.length === 0 ? <Caption>{words.t('review.refused.nothingElse')}</Caption> : null}
    </Card>
  );
}

export function RefusedBody({ review }) {
  const words = useWords();
  const { nameOf, rowOf } = useRowLookup();

  const { t, format } = words;
  const { item: valid } = parseItem(review.item);

  return (
    <>
      <Card gap={0.5}>
        <ValueRow label={t('review.refused.what')} value={describeItem(review.item, rowOf, words).action} />
        <ValueRow label={t('review.refused.sender')} value={nameOf(review.authorId)} />
        <ValueRow label={t('review.refused.received')} value={format.dateTime(review.openedAt)} />
        <ValueRow stacked label={t('review.refused.cause')} tone="danger" value={describeRefusal(t, review.error)} />
      </Card>
      {review.status === 'open' && !review.acceptable ? (
        <Notice message={t('errors.not_acceptable')} tone="warning" />
      ) : null}
      {valid?.entity === 'intervention' ? (
        <HeldRecord item={valid} review={review} />
      ) : (
        <HeldFields item={review.item} />
      )}
    </>
  );
}
