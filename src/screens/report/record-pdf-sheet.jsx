import { useSelector } from 'react-redux';

import { Notice } from '#src/components/notice.jsx';
import { useWords } from '#src/i18n/use-words.js';
import { selectSyncState } from '#src/store/outbox-selectors.js';

import { ExportSheet } from './export-sheet.jsx';

export function RecordPdfSheet({ onClose, recordId }) {
  const { t } = useWords();
  const syncState = useSelector((state) => selectSyncState(state, recordId));

  // A PDF made now would show the dose that this phone has just corrected.
  const isWaiting = syncState === 'waiting';
  const url = `/interventions/${recordId}/pdf`;

  return (
    <ExportSheet
      documents={[{ disabled: isWaiting, icon: 'export-variant', title: t('sharing.sharePdf'), url }]}
      title={t('sharing.recordPdf')}
      onClose={onClose}
    >
      <Notice icon="shield-lock-outline" message={t('sharing.recordNote')} />
      {isWaiting || syncState === 'refused' ? (
        <Notice icon="cloud-upload-outline" message={t(`sharing.unsent.${syncState}`)} tone="warning" />
      ) : null}
    </ExportSheet>
  );
}
