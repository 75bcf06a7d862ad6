import { MINUTE_MS } from '@staffetta/domain/time-units';
import { useSelector } from 'react-redux';

import { Notice } from '#src/components/notice.jsx';
import { useWords } from '#src/i18n/use-words.js';
import { selectLink } from '#src/store/link-slice.js';

const TOLERATED_MS = 2 * MINUTE_MS;

function selectMinutesAhead(state) {
  const { clockSkewMs } = selectLink(state);

  return Math.abs(clockSkewMs) > TOLERATED_MS ? Math.round(clockSkewMs / MINUTE_MS) : 0;
}

export function ClockNotice() {
  const { t, format } = useWords();
  const minutes = useSelector(selectMinutesAhead);

  if (minutes === 0) return null;

  const gap = format.duration(Math.abs(minutes) * MINUTE_MS);

  return (
    <Notice
      icon="clock-alert-outline"
      message={t('home.clock.advice')}
      title={t(minutes > 0 ? 'home.clock.ahead' : 'home.clock.behind', { gap })}
      tone="warning"
    />
  );
}
