import { describeField } from '@staffetta/domain/records/describe';

import { useWords } from '#src/i18n/use-words.js';

import { Badge } from '../badge.jsx';
import { Card } from '../card.jsx';
import { ValueRow } from '../value-row.jsx';
import { useRowLookup } from './use-row-lookup.js';

/** Where, when and by whom a record was made. */
export function OriginCard({ record }) {
  const words = useWords();
  const { nameOf, rowOf } = useRowLookup();

  const { t, format } = words;
  const profession = rowOf('person', record.authorId)?.profession;
  const post = record.stationId && (rowOf('station', record.stationId)?.name ?? t('interventions.page.postRemoved'));

  return (
    <Card gap={0.5} title={t('record.origin')}>
      <ValueRow label={t('record.author')} value={nameOf(record.authorId)} />
      {profession ? (
        <ValueRow label={t('interventions.page.profession')} value={t(`vocabulary.profession.${profession}`)} />
      ) : null}
      <ValueRow label={t('record.field.stationId')} value={post ?? t('record.noPost')} />
      {['startedAt', 'closedAt']
        .filter((field) => record[field])
        .map((field) => (
          <ValueRow key={field} label={t(`record.field.${field}`)} value={describeField(field, record[field], words)} />
        ))}
      <ValueRow
        label={t('record.field.location')}
        value={
          record.locationMissing ? (
            <Badge icon="map-marker-off-outline" label={t('record.noFix')} tone="danger" />
          ) : (
            format.coordinates(record)
          )
        }
      />
      {!record.locationMissing && record.accuracyM != null ? (
        <ValueRow label={t('interventions.page.accuracy')} value={`±${format.distance(record.accuracyM)}`} />
      ) : null}
    </Card>
  );
}
