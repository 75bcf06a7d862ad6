import { useSelector } from 'react-redux';

import { Card } from '#src/components/card.jsx';
import { LoadingState } from '#src/components/loading-state.jsx';
import { Screen } from '#src/components/screen.jsx';
import { Summary } from '#src/components/summary.jsx';
import { useWords } from '#src/i18n/use-words.js';
import { selectEvent } from '#src/store/view.js';

import { ColumnsCard } from './columns-card.jsx';
import { FileGuide } from './file-guide.jsx';
import { ImportCounts } from './import-counts.jsx';
import { ImportFooter } from './import-footer.jsx';
import { ImportSample } from './import-sample.jsx';
import { RowReports } from './row-reports.jsx';
import { SpellingRow } from './spelling-row.jsx';
import { useImport } from './use-import.js';

function Result({ summary }) {
  const { t } = useWords();

  return (
    <>
      <Card>
        <Summary icon="check-bold" message={t('files.list.doneHint')} title={t('files.list.done')} tone="success" />
      </Card>
      <ImportCounts summary={summary} />
      <ImportSample histories={summary.histories} />
      <RowReports summary={summary} />
    </>
  );
}

function Preview({ state: { busy, layout, preview, setColumns, setEncoding, setSheet } }) {
  return (
    <>
      {preview ? <ImportCounts summary={preview} /> : null}
      {layout.spellings?.length > 0 ? <SpellingRow disabled={busy} layout={layout} onChange={setEncoding} /> : null}
      {preview ? <ImportSample first={preview.first} histories={preview.histories} /> : null}
      <ColumnsCard disabled={busy} layout={layout} onColumns={setColumns} onSheet={setSheet} />
      {preview ? <RowReports summary={preview} /> : null}
    </>
  );
}

export function ImportScreen({ navigation }) {
  const { t } = useWords();
  const event = useSelector(selectEvent);
  const state = useImport();

  function content() {
    if (state.result) return <Result summary={state.result} />;
    if (state.layout) return <Preview state={state} />;

    return state.busy ? <LoadingState message={t('files.reading')} /> : <FileGuide kind="list" />;
  }

  return (
    <Screen
      // The result starts at the top, however far the preview was scrolled.
      key={state.result ? 'result' : 'preview'}
      footer={<ImportFooter state={state} onDone={() => navigation.goBack()} />}
      subtitle={state.file?.name ?? event?.name}
      title={t('files.list.title')}
    >
      {content()}
    </Screen>
  );
}
