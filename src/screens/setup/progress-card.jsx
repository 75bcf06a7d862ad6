import { Card } from '#src/components/card.jsx';
import { ProgressBar } from '#src/components/progress-bar.jsx';
import { Text } from '#src/components/text.jsx';
import { useWords } from '#src/i18n/use-words.js';

export function ProgressCard({ done, title, total }) {
  const { format, t } = useWords();

  return (
    <Card
      title={title}
      trailing={
        <Text tone="secondary" variant="label">
          {t('setup.progress', { done: format.number(done), total: format.number(total) })}
        </Text>
      }
    >
      <ProgressBar label={title} max={total} tone={done === total ? 'success' : 'primary'} value={done} />
    </Card>
  );
}
