import { useNavigation, useRoute } from '@react-navigation/native';
import { dotted } from '@staffetta/domain/records/describe';
import { useSelector } from 'react-redux';

import { Banner } from '#src/components/banner.jsx';
import { isNoSignal } from '#src/errors/no-signal.js';
import { useLasting } from '#src/hooks/use-lasting.js';
import { useWords } from '#src/i18n/use-words.js';
import { ROUTES } from '#src/navigation/routes.js';
import { selectLink } from '#src/store/link-slice.js';
import { selectPendingCount } from '#src/store/outbox-selectors.js';

import { selectUnnoticedCount } from './sync-selectors.js';

// In a form, typing fills the outbox and the signal comes and goes: a banner would move the choices under a finger.
const WITHOUT_BANNER = [ROUTES.editor, ROUTES.review, ROUTES.sync];

// On a working link an item leaves well within this, and is never announced.
const PATIENCE_MS = 3000;

function describeLink({ failure, count }, t) {
  const waiting = count > 0 && t('sync.savedHere', { count });

  if (!failure) return waiting;

  return dotted([t(isNoSignal(failure) ? 'common.offline' : 'sync.serverAway'), waiting || t('sync.keepWorking')]);
}

function OutboxBanner() {
  const { t } = useWords();
  const navigation = useNavigation();
  const failure = useSelector((state) => selectLink(state).failure);
  const count = useSelector(selectPendingCount);
  const held = useSelector(selectUnnoticedCount);
  const isSlow = useLasting(count > 0, PATIENCE_MS);

  const link = failure || isSlow ? describeLink({ failure, count }, t) : null;
  const open = () => navigation.navigate(ROUTES.sync);

  if (held > 0) {
    const title = t('sync.held', { count: held });

    return <Banner icon="cloud-alert-outline" message={link} title={title} tone="danger" onPress={open} />;
  }

  return link && <Banner icon={failure ? 'cloud-off-outline' : 'cloud-upload-outline'} title={link} onPress={open} />;
}

export function SyncBanner() {
  return WITHOUT_BANNER.includes(useRoute().name) ? null : <OutboxBanner />;
}
