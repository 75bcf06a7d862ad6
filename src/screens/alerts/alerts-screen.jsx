import { useState } from 'react';
import { useSelector } from 'react-redux';

import { EmptyState } from '#src/components/empty-state.jsx';
import { Freshness, OnceDownloaded, selectMayBeBehind } from '#src/components/records/pull-state.jsx';
import { Screen } from '#src/components/screen.jsx';
import { usePhoneNow } from '#src/hooks/use-phone-now.js';
import { useWords } from '#src/i18n/use-words.js';
import { selectAlerts } from '#src/store/alert-selectors.js';
import { selectEvent } from '#src/store/view.js';

import { AlertCard } from './alert-card.jsx';
import { isPressing } from './alert-facts.js';
import { RaiseSheet } from './raise-sheet.jsx';
import { selectSuspensionStep, SuspensionButton } from './suspension-button.jsx';

export function AlertsScreen() {
  const { t } = useWords();
  const now = usePhoneNow();
  const alerts = useSelector((state) => selectAlerts(state));
  const eventName = useSelector((state) => selectEvent(state)?.name);
  const mayBeBehind = useSelector((state) => selectMayBeBehind(state, alerts.length > 0));
  const step = useSelector(selectSuspensionStep);
  const [type, setType] = useState(null);

  const list = {
    data: [...alerts].sort((a, b) => isPressing(b) - isPressing(a) || b.at.localeCompare(a.at)),
    renderItem: ({ item }) => <AlertCard alert={item} now={now} />,
    ListEmptyComponent: (
      <OnceDownloaded>
        <EmptyState icon="alarm-light-outline" message={t('alerts.list.emptyHint')} title={t('alerts.list.empty')} />
      </OnceDownloaded>
    ),
  };

  return (
    <>
      <Screen
        footer={step ? <SuspensionButton step={step} onPress={setType} /> : null}
        list={list}
        subtitle={eventName}
        title={t('alerts.list.title')}
      >
        {mayBeBehind ? <Freshness /> : null}
      </Screen>
      {type ? <RaiseSheet type={type} onClose={() => setType(null)} /> : null}
    </>
  );
}
