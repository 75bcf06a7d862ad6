import { describeEntry } from '@staffetta/domain/records/describe';

import { useWords } from '#src/i18n/use-words.js';

import { Card } from '../card.jsx';
import { Divided } from '../list-group.jsx';
import { Text } from '../text.jsx';
import { OriginCard } from './origin-card.jsx';
import { PatientSummary } from './patient-summary.jsx';
import { TimelineCard } from './timeline-card.jsx';
import { TrendCard } from './trend-card.jsx';
import { VitalsTable } from './vitals-table.jsx';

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
