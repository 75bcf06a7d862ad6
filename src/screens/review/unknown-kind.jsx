import { useTranslation } from 'react-i18next';

import { Notice } from '#src/components/notice.jsx';

function Body() {
  const { t } = useTranslation();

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
