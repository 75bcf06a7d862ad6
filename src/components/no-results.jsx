import { useWords } from '#src/i18n/use-words.js';

import { EmptyState } from './empty-state.jsx';

export function NoResults() {
  const { t } = useWords();

  return <EmptyState icon="magnify" message={t('common.noResultsHint')} title={t('common.noResults')} />;
}
