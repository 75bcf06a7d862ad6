import { useState } from 'react';

import { useWords } from '#src/i18n/use-words.js';

import { AccessCard } from './access-card.jsx';
import { LogScreen } from './log-screen.jsx';
import { ACCESS_CHOICES } from './log-search.js';

export function AccessLogScreen() {
  const { t } = useWords();
  const [search, setSearch] = useState({});

  return (
    <LogScreen
      choices={ACCESS_CHOICES}
      empty={{ icon: 'lock-outline', message: t('logs.accessLog.noneHint'), title: t('logs.accessLog.none') }}
      renderEntry={(entry) => <AccessCard entry={entry} />}
      search={search}
      title={t('logs.accessLog.title')}
      url="/access-logs"
      onSearch={setSearch}
    />
  );
}
