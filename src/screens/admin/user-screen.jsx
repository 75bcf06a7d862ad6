import { useState } from 'react';

import { Screen } from '#src/components/screen.jsx';
import { ServerAnswer } from '#src/components/server-answer.jsx';
import { StatusStrip } from '#src/components/status-strip.jsx';
import { useFresh } from '#src/hooks/use-fresh.js';
import { useWords } from '#src/i18n/use-words.js';
import { useAccountQuery } from '#src/store/api/admin-api.js';

import { ChangeSheet } from './change-sheet.jsx';
import { ResetCodeSheet } from './reset-code-sheet.jsx';
import { STANDINGS } from './standings.js';
import { UserActions } from './user-actions.jsx';
import { UserCard } from './user-card.jsx';
import { UserPhones } from './user-phones.jsx';

export function UserScreen({ route }) {
  const { t } = useWords();
  const account = useFresh(useAccountQuery(route.params.userId));
  const [verb, setVerb] = useState(null);
  const [resetCode, setResetCode] = useState(null);

  const { user } = account.data ?? {};

  return (
    <Screen gap={4} title={t('admin.account')}>
      <ServerAnswer query={account}>
        {({ sessions }) => (
          <>
            <UserCard
              footer={<StatusStrip label={t(`admin.status.${user.status}`)} {...STANDINGS[user.status]} />}
              user={user}
              onChange={setVerb}
            />
            <UserActions user={user} onChange={setVerb} onCode={setResetCode} />
            <UserPhones sessions={sessions} user={user} />
          </>
        )}
      </ServerAnswer>
      {verb ? <ChangeSheet user={user} verb={verb} onClose={() => setVerb(null)} /> : null}
      {resetCode ? <ResetCodeSheet {...resetCode} fullName={user.fullName} onClose={() => setResetCode(null)} /> : null}
    </Screen>
  );
}
