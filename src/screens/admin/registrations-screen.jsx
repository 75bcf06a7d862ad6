import { useState } from 'react';

import { ServerListScreen } from '#src/components/server-list-screen.jsx';
import { useFresh } from '#src/hooks/use-fresh.js';
import { useWords } from '#src/i18n/use-words.js';
import { useAccountsQuery } from '#src/store/api/admin-api.js';

import { ChangeSheet } from './change-sheet.jsx';
import { applicantsAmong } from './standings.js';
import { UserCard } from './user-card.jsx';

export function RegistrationsScreen() {
  const { t } = useWords();
  const accounts = useFresh(useAccountsQuery());
  const [change, setChange] = useState(null);

  return (
    <>
      <ServerListScreen
        empty={{
          icon: 'account-check-outline',
          message: t('admin.registrations.noneHint'),
          title: t('admin.registrations.none'),
          tone: 'success',
        }}
        query={accounts}
        renderRow={(user) => <UserCard user={user} onChange={(verb) => setChange({ user, verb })} />}
        rowsOf={applicantsAmong}
        title={t('admin.registrations.tile')}
      />
      {change ? <ChangeSheet {...change} onClose={() => setChange(null)} /> : null}
    </>
  );
}
