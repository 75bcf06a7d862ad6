import { Notice } from '#src/components/notice.jsx';
import { useWords } from '#src/i18n/use-words.js';

function Body() {
  const { t } = useWords();

  return <Notice icon="update" message={t('review.unknown.hint')} tone="warning" />;
}

/** Phones update late, so a newer server can send a kind that this app has never heard of. */
export const unknownKind = {
  icon: 'help-circle-outline',
  tone: 'neutral',
  describe: (_review, _rowOf, { t }) => ({ title: t('review.unknown.title') }),
  Body,
  decisions: () => [],
};
