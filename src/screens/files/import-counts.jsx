import { CountTile } from '#src/components/count-tile.jsx';
import { Row } from '#src/components/layout/row.jsx';
import { useWords } from '#src/i18n/use-words.js';

function Count({ count, kind, tone }) {
  const { format, t } = useWords();

  return (
    <CountTile
      label={t(`files.list.${kind}`, { count })}
      tone={count > 0 ? tone : 'neutral'}
      value={format.number(count)}
    />
  );
}

export function ImportCounts({ summary: { created, skipped, updated } }) {
  return (
    <Row wrap align="stretch" gap={2}>
      <Count count={created} kind="created" tone="success" />
      <Count count={updated} kind="updated" tone="primary" />
      <Count count={skipped.length} kind="skipped" tone="warning" />
    </Row>
  );
}
