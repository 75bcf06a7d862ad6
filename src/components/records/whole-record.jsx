import { describeEntry } from '@staffetta/domain/records/describe';

import { Card } from '#src/components/card.jsx';
import { Divided } from '#src/components/list-group.jsx';
import { OriginCard } from '#src/components/records/origin-card.jsx';
import { PatientSummary } from '#src/components/records/patient-summary.jsx';
import { TimelineCard } from '#src/components/records/timeline-card.jsx';
import { TrendCard } from '#src/components/records/trend-card.jsx';
import { VitalsTable } from '#src/components/records/vitals-table.jsx';
import { Text } from '#src/components/text.jsx';
import { useWords } from '#src/i18n/use-words.js';

const UNTIMED_LISTS = ['pathologies', 'injuries'];

/** Everything that a record holds, as a run of cards. `strip` goes under the first. */
export function WholeRecord({ record, strip }) {
  const words = useWords();

  const { t } = words;

  return (
    <>
      <PatientSummary footer={strip} record={record} />
      {UNTIMED_LISTS.filter((list) => record[list].length > 0).map((list) => (
        <Card key={list} title={t(`record.field.${list}`)}>
          <Divided>
            {record[list].map((entry) => (
              <Text key={entry.id}>{describeEntry(list, entry, words)}</Text>
            ))}
          </Divided>
        </Card>
      ))}
      <TrendCard record={record} />
      {record.vitals.length > 0 ? (
        <Card title={t('record.field.vitals')}>
          <VitalsTable readings={record.vitals} />
        </Card>
      ) : null}
      <TimelineCard record={record} />
      {record.notes ? (
        <Card title={t('record.field.notes')}>
          <Text>{record.notes}</Text>
        </Card>
      ) : null}
      <OriginCard record={record} />
    </>
  );
}
