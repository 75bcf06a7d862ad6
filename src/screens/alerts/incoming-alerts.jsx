import { useState } from 'react';
import { useSelector } from 'react-redux';

import { TapShield } from '#src/components/frame/tap-shield.jsx';
import { useSharedState } from '#src/hooks/shared-state.js';
import { usePager } from '#src/pager/pager-context.js';
import { selectAlert } from '#src/store/alert-selectors.js';

import { IncomingAlert } from './incoming-alert.jsx';

/** Shows the alerts that await an answer, one at a time, over whatever the user was doing. */
export function IncomingAlerts() {
  const pager = usePager();
  const [id, ...waiting] = useSharedState(pager.calling);
  const alert = useSelector((state) => id && selectAlert(state, id));
  const [answeredId, setAnsweredId] = useState(null);

  function dismiss() {
    setAnsweredId(id);
    pager.dismiss(id);
  }

  if (alert) return <IncomingAlert key={id} alert={alert} waiting={waiting.length} onDone={dismiss} />;

  // "Close record" lies right under "Seen".
  return answeredId ? <TapShield /> : null;
}
