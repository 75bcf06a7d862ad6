import { useState } from 'react';
import { shallowEqual, useSelector } from 'react-redux';

import { Button } from '#src/components/button.jsx';
import { Notice } from '#src/components/notice.jsx';
import { Screen } from '#src/components/screen.jsx';
import { ServerAnswer } from '#src/components/server-answer.jsx';
import { useWords } from '#src/i18n/use-words.js';
import { selectEvent } from '#src/store/view.js';

import { ExportSheet } from './export-sheet.jsx';
import { ReportBody } from './report-body.jsx';
import { StartersSheet } from './starters-sheet.jsx';
import { useReport } from './use-report.js';

function RaceExportSheet({ event, onClose }) {
  const { t } = useWords();

  return (
    <ExportSheet
      documents={[
        { icon: 'table', title: t('sharing.csv'), url: `/events/${event.id}/export.csv`, variant: 'outline' },
        { icon: 'file-pdf-box', title: t('sharing.reportPdf'), url: `/events/${event.id}/report.pdf` },
      ]}
      title={t('sharing.export')}
      onClose={onClose}
    >
      <Notice icon="shield-account-outline" message={t('sharing.exportNote')} />
    </ExportSheet>
  );
}

const SHEETS = { export: RaceExportSheet, starters: StartersSheet };

export function ReportScreen() {
  const { t } = useWords();
  const event = useSelector(selectEvent, shallowEqual);
  const { isBehind, query } = useReport();
  const [sheet, setSheet] = useState(null);

  const OpenSheet = event && SHEETS[sheet];

  return (
    <>
      <Screen
        footer={
          query.currentData && !query.error ? (
            <Button icon="export-variant" title={t('sharing.export')} onPress={() => setSheet('export')} />
          ) : null
        }
        subtitle={event?.name}
        title={t('report.title')}
      >
        {isBehind ? <Notice icon="cloud-upload-outline" message={t('starters.waiting')} tone="warning" /> : null}
        <ServerAnswer query={query}>
          {(report) => <ReportBody report={report} onEditStarters={() => setSheet('starters')} />}
        </ServerAnswer>
      </Screen>
      {OpenSheet ? <OpenSheet event={event} onClose={() => setSheet(null)} /> : null}
    </>
  );
}
