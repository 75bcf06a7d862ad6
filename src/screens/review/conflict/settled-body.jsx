import { useSelector } from 'react-redux';

import { Card } from '#src/components/card.jsx';
import { RecordCard } from '#src/components/records/record-card.jsx';
import { Section } from '#src/components/section.jsx';
import { useWords } from '#src/i18n/use-words.js';
import { selectRow } from '#src/store/view.js';

import { DifferenceTable } from './difference-table.jsx';

/** A closed review keeps the versions that were compared last. The record's own page has all of them. */
export function SettledBody({ review }) {
  const { t } = useWords();
  const record = useSelector((state) => selectRow(state, 'intervention', review.entityId));

  return (
    <>
      {review.rivals.map((rival) => (
        <Card key={rival.revision} title={t('review.conflict.compared')}>
          <DifferenceTable pair={{ current: review.current, rival }} />
        </Card>
      ))}
      {record ? (
        <Section title={t('review.currentRecord')}>
          <RecordCard record={record} />
        </Section>
      ) : null}
    </>
  );
}
