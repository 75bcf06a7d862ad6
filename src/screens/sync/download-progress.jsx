import { useSelector } from 'react-redux';

import { Column } from '#src/components/layout/column.jsx';
import { ProgressBar } from '#src/components/progress-bar.jsx';
import { ValueRow } from '#src/components/value-row.jsx';
import { useWords } from '#src/i18n/use-words.js';
import { selectLink } from '#src/store/link-slice.js';

export function DownloadProgress({ received, remaining }) {
  const { t, format } = useWords();
  const stopped = useSelector((state) => selectLink(state).failure !== null);

  const total = received + remaining;
  const label = t(stopped ? 'sync.readiness.paused' : 'sync.readiness.downloading');

  return (
    <Column gap={1}>
      <ValueRow
        label={label}
        value={t('sync.readiness.progress', { received: format.number(received), total: format.number(total) })}
      />
      <ProgressBar label={label} max={total} tone={stopped ? 'warning' : 'primary'} value={received} />
    </Column>
  );
}
