import { Notice } from '#src/components/notice.jsx';
import { useWords } from '#src/i18n/use-words.js';
import { HistoryRow } from '#src/screens/participants/history/history-row.jsx';
import { describeEmptyList, useOpenHistory } from '#src/screens/participants/history/use-open-history.js';

import { Line } from './line.jsx';

const LISTS = ['allergies', 'medications', 'pathologies'];

/** The declared history, for as long as its emergency access lasts. */
export function HistoryLines({ participant, words: { t } }) {
  const own = useWords();
  const opened = useOpenHistory(participant.id);

  if (!opened) {
    return (
      <>
        <Line gap={t('sharing.historyClosed')} label={t('history.title')} values={[]} />
        <HistoryRow participant={participant} />
      </>
    );
  }

  return (
    <>
      <Notice
        icon="shield-lock-open-outline"
        message={own.t('sharing.historyStays', { left: own.format.duration(opened.leftMs) })}
        title={own.t('history.restricted')}
        tone="warning"
      />
      {LISTS.map((list) => (
        <Line
          key={list}
          gap={describeEmptyList(opened, list, t)}
          label={t(`history.lists.${list}`)}
          tone={list === 'allergies' ? 'danger' : 'text'}
          values={(opened.history?.[list] ?? []).map((text) => ({ text }))}
        />
      ))}
    </>
  );
}
