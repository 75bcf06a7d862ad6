import { SECOND_MS } from '@staffetta/domain/time-units';
import { useSelector } from 'react-redux';

import { Notice } from '#src/components/notice.jsx';
import { Text } from '#src/components/text.jsx';
import { describeError } from '#src/errors/describe-error.js';
import { isNoSignal } from '#src/errors/no-signal.js';
import { usePhoneNow } from '#src/hooks/use-phone-now.js';
import { useWords } from '#src/i18n/use-words.js';
import { selectLink } from '#src/store/link-slice.js';

function Countdown({ until }) {
  const { t, format } = useWords();
  const now = usePhoneNow(SECOND_MS);

  return t('sync.nextTry', { wait: format.duration(Math.max(SECOND_MS, until - now)) });
}

/** Why the last try failed, and when the next one is. */
export function LinkNotice() {
  const { t } = useWords();
  const { busy, failure, nextTryAt } = useSelector(selectLink);

  if (!failure) return null;

  return (
    <Notice
      icon="cloud-off-outline"
      message={failure === 'offline' ? t('sync.whenSignalReturns') : describeError(t, { code: failure })}
      title={t(isNoSignal(failure) ? 'common.offline' : 'sync.serverAway')}
      tone="warning"
    >
      {busy || nextTryAt ? (
        <Text tone="warning" variant="caption" weight="bold">
          {busy ? t('sync.trying') : <Countdown key={nextTryAt} until={nextTryAt} />}
        </Text>
      ) : null}
    </Notice>
  );
}
