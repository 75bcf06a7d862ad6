import { createSelector } from '@reduxjs/toolkit';
import { dotted } from '@staffetta/domain/records/describe';
import { MINUTE_MS } from '@staffetta/domain/time-units';
import { useSelector } from 'react-redux';

import { useWords } from '#src/i18n/use-words.js';
import { selectUser } from '#src/store/account-slice.js';
import { selectSyncState, selectWorkingCopy } from '#src/store/outbox-selectors.js';
import { rowsOf, selectRow } from '#src/store/view.js';

const selectDisputedIds = createSelector(
  [rowsOf('review')],
  (reviews) =>
    new Set(
      reviews.filter(({ kind, status }) => kind === 'conflict' && status === 'open').map(({ entityId }) => entityId),
    ),
);

/** A coordinator also knows of the conflicts between other people's phones. */
export const selectStanding = (state, id) =>
  selectDisputedIds(state).has(id) ? 'conflict' : selectSyncState(state, id);

/** The strip says everything, but has one colour: that of the most pressing thing it says. */
function lookOf(record, syncState, unfinished) {
  if (syncState === 'conflict') return { icon: 'call-split', tone: 'danger' };
  if (syncState === 'refused') return { icon: 'cloud-alert-outline', tone: 'danger' };
  if (record.locationMissing) return { icon: 'map-marker-off-outline', tone: 'danger' };
  if (unfinished) return { icon: 'file-edit-outline', tone: 'warning' };
  if (syncState === 'waiting') return { icon: 'cloud-upload-outline', tone: 'warning' };
  if (record.status === 'draft') return { icon: 'pencil-outline', tone: 'primary' };

  return { icon: 'cloud-check-outline', tone: 'success' };
}

/** Where a record stands, as the props of a `StatusStrip`. */
export function useRecordStrip(record, now) {
  const { t, format } = useWords();
  const syncState = useSelector((state) => selectStanding(state, record.id));
  const unfinished = useSelector((state) => selectWorkingCopy(state, record.id)?.mode);
  const sender = useSelector((state) =>
    record.savedBy === selectUser(state)?.id ? null : selectRow(state, 'person', record.savedBy)?.fullName,
  );

  const remarks = dotted([
    record.status === 'draft' &&
      t('interventions.strip.openFor', {
        duration: format.duration(Math.max(now - Date.parse(record.startedAt), MINUTE_MS)),
      }),
    unfinished && t(`interventions.strip.unfinished.${unfinished}`),
    record.locationMissing && t('interventions.strip.noLocation'),
  ]);

  // Beside remarks, the sender's name alone keeps the strip to one line.
  const byColleague =
    syncState === 'sent' && sender && (remarks ? sender : t('interventions.strip.sentBy', { name: sender }));
  const label = dotted([
    t(`vocabulary.recordStatus.${record.status}`),
    byColleague || t(`interventions.strip.${syncState}`),
    remarks,
  ]);

  return { label, ...lookOf(record, syncState, unfinished) };
}
