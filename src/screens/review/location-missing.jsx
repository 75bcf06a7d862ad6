import { useSelector } from 'react-redux';

import { Notice } from '#src/components/notice.jsx';
import { OriginCard } from '#src/components/records/origin-card.jsx';
import { RecordCard } from '#src/components/records/record-card.jsx';
import { useWords } from '#src/i18n/use-words.js';
import { selectRow } from '#src/store/view.js';

import { markAsSeen } from './mark-as-seen.js';
import { patientOf } from './patient-of.js';

const icon = 'map-marker-off-outline';

function Body({ review }) {
  const { t } = useWords();
  const record = useSelector((state) => selectRow(state, 'intervention', review.entityId));

  return (
    <>
      {review.status === 'open' ? (
        <Notice icon={icon} message={t('review.locationMissing.hint')} tone="warning" />
      ) : null}
      {record ? <RecordCard record={record} /> : null}
      {record ? <OriginCard record={record} /> : null}
    </>
  );
}

export const locationMissing = {
  icon,
  tone: 'warning',
  describe: ({ entityId }, rowOf, words) => ({
    title: words.t('review.locationMissing.title'),
    subject: patientOf(rowOf('intervention', entityId), rowOf, words),
  }),
  Body,
  decisions: markAsSeen('review.locationMissing.noteHint'),
};
