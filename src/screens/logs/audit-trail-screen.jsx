import { useState } from 'react';

import { Card } from '#src/components/card.jsx';
import { useWords } from '#src/i18n/use-words.js';

import { AuditRow } from './audit-row.jsx';
import { EntrySheet } from './entry-sheet.jsx';
import { LogScreen } from './log-screen.jsx';
import { TRAIL_CHOICES } from './log-search.js';

export function AuditTrailScreen({ route }) {
  const { t, format } = useWords();
  const [search, setSearch] = useState(route.params?.search ?? {});
  const [shown, setShown] = useState(null);

  return (
    <>
      <LogScreen
        choices={TRAIL_CHOICES}
        empty={{ icon: 'text-box-outline', title: t('logs.empty') }}
        renderEntry={(entry) => (
          <Card padding={0}>
            <AuditRow entry={entry} time={format.time(entry.at)} onPress={() => setShown(entry)} />
          </Card>
        )}
        search={search}
        title={t('logs.auditTrail.title')}
        url="/audit"
        onSearch={setSearch}
      />
      {shown ? <EntrySheet entry={shown} onClose={() => setShown(null)} onSearch={setSearch} /> : null}
    </>
  );
}
