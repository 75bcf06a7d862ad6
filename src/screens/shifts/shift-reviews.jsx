import { isLocated } from '@staffetta/domain/geo';
import { dotted } from '@staffetta/domain/records/describe';

import { Card } from '#src/components/card.jsx';
import { Notice } from '#src/components/notice.jsx';
import { useRowLookup } from '#src/components/records/use-row-lookup.js';
import { ValueRow } from '#src/components/value-row.jsx';
import { useWords } from '#src/i18n/use-words.js';
import { markAsSeen } from '#src/screens/review/mark-as-seen.js';

import { ZoneCard } from './zone-card.jsx';

function Body({ review }) {
  const { t, format } = useWords();
  const { nameOf, rowOf } = useRowLookup();

  const shift = rowOf('shift', review.entityId);
  const station = rowOf('station', shift?.stationId);

  if (!shift) return null;

  return (
    <>
      {shift.locationMissing ? (
        <Notice icon="map-marker-off-outline" message={t('shifts.review.unlocatedHint')} tone="warning" />
      ) : null}
      {station && isLocated(shift) ? <ZoneCard fix={shift} station={station} zone={shift} /> : null}
      <Card gap={0.5}>
        {shift.note ? <ValueRow stacked label={t('review.note')} value={shift.note} /> : null}
        <ValueRow label={t('review.refused.field.userId')} value={nameOf(shift.userId)} />
        {station ? <ValueRow label={t('record.field.stationId')} value={station.name} /> : null}
        <ValueRow label={t(`shifts.${shift.kind}.title`)} value={format.dateTime(shift.at)} />
        {shift.locationMissing ? null : (
          <ValueRow
            label={t('record.field.location')}
            value={isLocated(shift) ? format.coordinates(shift) : t('shifts.review.erased')}
          />
        )}
      </Card>
    </>
  );
}

const shiftReview = (icon, titleKey) => ({
  icon,
  tone: 'warning',
  describe({ entityId }, rowOf, { t, format }) {
    const { distanceM, kind = 'in', stationId } = rowOf('shift', entityId) ?? {};

    return {
      title: t(titleKey(kind)),
      subject: dotted([rowOf('station', stationId)?.name, distanceM && format.distance(distanceM)]),
    };
  },
  Body,
  decisions: markAsSeen('shifts.review.noteHint'),
});

export const outOfZone = shiftReview('map-marker-alert-outline', (kind) => `shifts.review.outOfZone.${kind}`);
export const shiftUnlocated = shiftReview('map-marker-off-outline', () => 'shifts.review.unlocated');
