import { useState } from 'react';
import { useSelector } from 'react-redux';

import { Button } from '#src/components/button.jsx';
import { TapShield } from '#src/components/frame/tap-shield.jsx';
import { Column } from '#src/components/layout/column.jsx';
import { Notice } from '#src/components/notice.jsx';
import { describeError } from '#src/errors/describe-error.js';
import { useWords } from '#src/i18n/use-words.js';
import { useDuty } from '#src/pager/use-duty.js';
import { useServerNow } from '#src/realtime/use-server-now.js';
import { useWorkspace } from '#src/session/session-context.js';
import { selectEventId } from '#src/store/account-slice.js';
import { wentOffCall, wentOnCall } from '#src/store/pager-slice.js';

/** For whoever cannot clock in: the phone rings and shares its position as on shift, with no shift record. */
export function OnCallButton({ variant = 'tint' }) {
  const { t } = useWords();
  const { commit } = useWorkspace();
  const now = useServerNow();
  const eventId = useSelector(selectEventId);
  const isOnCall = useDuty() === 'call';
  const [failure, setFailure] = useState(null);

  function toggle() {
    try {
      commit(isOnCall ? wentOffCall() : wentOnCall({ at: new Date(now).toISOString(), eventId }));
      setFailure(null);
    } catch (error) {
      setFailure(error);
    }
  }

  return (
    <Column gap={2}>
      {failure ? <Notice message={describeError(t, failure)} tone="danger" /> : null}
      <Button
        icon={isOnCall ? 'bell-off-outline' : 'bell-ring-outline'}
        title={t(isOnCall ? 'alerts.pocket.goOffCall' : 'alerts.pocket.goOnCall')}
        variant={isOnCall ? 'outline' : variant}
        onPress={toggle}
      />
      <TapShield key={isOnCall} />
    </Column>
  );
}
