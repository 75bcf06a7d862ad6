import { useTranslation } from 'react-i18next';

import { EmptyState } from './empty-state.jsx';

export function NoResults() {
  const { t } = useTranslation();

  return <EmptyState icon="magnify" message={t('common.noResultsHint')} title={t('common.noResults')} />;
}
