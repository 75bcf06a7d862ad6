import { useSelector } from 'react-redux';

import { useWords } from '#src/i18n/use-words.js';
import { selectPendingCount } from '#src/store/outbox-selectors.js';

import { selectHeldCount, selectUnnoticedCount } from './sync-selectors.js';

/** The pending counter as `{ icon, tone, title, message }`. It never says "everything sent" over a refusal. */
export function useOutboxSummary() {
  const { t } = useWords();
  const count = useSelector(selectPendingCount);
  const held = useSelector(selectHeldCount);
  const tone = useSelector(selectUnnoticedCount) > 0 ? 'danger' : 'neutral';

  if (count > 0) {
    const message = t('sync.pendingHint', { count });

    return { icon: 'cloud-upload-outline', tone: 'warning', title: t('sync.pending', { count }), message };
  }

  if (held > 0) {
    const title = t('sync.held', { count: held });

    return { icon: 'cloud-alert-outline', tone, title, message: t('sync.heldHint') };
  }

  return { icon: 'cloud-check-outline', tone: 'success', title: t('sync.allSent'), message: t('sync.allSentHint') };
}
