import { useEffect, useState } from 'react';

import { PanelSection } from './panel-section.jsx';

const POLL_MS = 2000;
const SHOWN = 3;
const TITLES = {
  emergency: 'Emergency',
  suspend: 'Suspended',
  resume: 'Resumed',
  checklist_incomplete: 'Incomplete checklist',
};

function usePushMessages() {
  const [messages, setMessages] = useState([]);

  useEffect(() => {
    const read = async () => setMessages(await (await fetch('/push-messages')).json());
    // The server may be restarting, and the list then stays as it was.
    const timer = setInterval(() => read().catch(() => {}), POLL_MS);

    return () => clearInterval(timer);
  }, []);

  return messages;
}

export function PushSection() {
  const latest = usePushMessages().slice(-SHOWN).reverse();

  return (
    <PanelSection icon="bell-ring-outline" title="Push gateway">
      {latest.length === 0 && <p>Nothing sent yet. Raise an alert to see its push here.</p>}
      {latest.map(({ userIds, payload }) => (
        <p key={payload.alertId ?? payload.checklistRunId} title={JSON.stringify(payload, null, 2)}>
          <code>{TITLES[payload.type]}</code> at {new Date(payload.at).toLocaleTimeString([], { timeStyle: 'short' })},
          to {userIds.length} {userIds.length === 1 ? 'person' : 'people'}
        </p>
      ))}
    </PanelSection>
  );
}
