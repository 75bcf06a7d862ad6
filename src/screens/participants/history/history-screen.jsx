import { useState } from 'react';

import { TapShield } from '#src/components/frame/tap-shield.jsx';
import { Screen } from '#src/components/screen.jsx';
import { useSharedState } from '#src/hooks/shared-state.js';
import { useWords } from '#src/i18n/use-words.js';
import { useWorkspace } from '#src/session/session-context.js';

import { AccessPage } from './access-page.jsx';
import { HistoryPage } from './history-page.jsx';
import { useOpenHistory } from './use-open-history.js';

export function HistoryScreen({ navigation, route }) {
  const { participant, reasonCategory } = route.params;
  const { t } = useWords();
  const { histories } = useWorkspace();
  const opened = useOpenHistory(participant.id);
  const isOpen = participant.id in useSharedState(histories.state);
  const [wasOpen, setWasOpen] = useState(false);

  if (isOpen && !wasOpen) setWasOpen(true);
  if (!isOpen) return <AccessPage hasExpired={wasOpen} participant={participant} reasonCategory={reasonCategory} />;
  if (!opened) return <Screen title={t('history.title')} />;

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
