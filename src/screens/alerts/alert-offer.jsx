import { offersAlert } from '@staffetta/domain/alerts/standing';
import { useState } from 'react';

import { useWords } from '#src/i18n/use-words.js';
import { useEditor, useFields } from '#src/screens/editor/editor-context.js';

import { RaiseSheet } from './raise-sheet.jsx';
import { casePhrase } from './ready-phrases.js';

/** Offers the alert as class III or IV is chosen. A reopened draft has had its offer, and an amendment is history. */
export function AlertOffer() {
  const { t } = useWords();
  const { record } = useEditor();
  const [severity, complaint] = useFields('schwellnus', 'complaint');
  const [offeredAt, setOfferedAt] = useState(severity);

  if (record.mode !== 'draft' || !offersAlert(severity, offeredAt)) return null;

  return (
    <RaiseSheet
      cancelLabel={t('alerts.notNow')}
      initialMessage={casePhrase(t, { complaint, severity })}
      title={t('alerts.offer', { severity })}
      type="emergency"
      onClose={() => setOfferedAt(severity)}
    />
  );
}
