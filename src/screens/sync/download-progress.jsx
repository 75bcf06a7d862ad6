import { Column } from '#src/components/layout/column.jsx';
import { ProgressBar } from '#src/components/progress-bar.jsx';
import { ValueRow } from '#src/components/value-row.jsx';
import { useWords } from '#src/i18n/use-words.js';

export function DownloadProgress({ received, remaining }) {
  const { t, format } = useWords();

  const total = received + remaining;
  const label = t('sync.readiness.downloading');

  return (
    <Column gap={1}>
      <ValueRow
        label={label}
        value={t('sync.readiness.progress', { received: format.number(received), total: format.number(total) })}
      />
      <ProgressBar label={label} max={total} value={received} />
    </Column>
  );
}
