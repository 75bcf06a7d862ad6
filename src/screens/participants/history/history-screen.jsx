import { useState } from 'react';

import { TapShield } from '#src/components/frame/tap-shield.jsx';
import { useWorkspace } from '#src/session/session-context.js';

import { AccessPage } from './access-page.jsx';
import { HistoryPage } from './history-page.jsx';
import { useOpenHistory } from './use-open-history.js';

export function HistoryScreen({ navigation, route }) {
  const { participant, reasonCategory } = route.params;
  const { histories } = useWorkspace();
  const opened = useOpenHistory(participant.id);
  const [wasOpen, setWasOpen] = useState(false);

  if (opened && !wasOpen) setWasOpen(true);
  if (!opened) return <AccessPage hasExpired={wasOpen} participant={participant} reasonCategory={reasonCategory} />;

  function close() {
    histories.close(participant.id);
    setWasOpen(false);
    navigation.goBack();
  }

  return (
    <>
      <HistoryPage opened={opened} participant={participant} onClose={close} onDone={() => navigation.goBack()} />
      <TapShield />
    </>
  );
}
