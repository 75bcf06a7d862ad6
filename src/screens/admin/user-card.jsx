import { changesOpenTo } from '@staffetta/domain/accounts/account-changes';

import { Button } from '#src/components/button.jsx';
import { Row } from '#src/components/layout/row.jsx';
import { ValueRow } from '#src/components/value-row.jsx';
import { useWords } from '#src/i18n/use-words.js';
import { AccountCard } from '#src/screens/settings/account-card.jsx';

/** An account as an admin sees it, with the verdicts that its registration can still be given. */
export function UserCard({ footer, onChange, user }) {
  const { t } = useWords();

  const open = changesOpenTo(user.status);
  const verdicts = (
    <Row align="stretch" gap={2.5}>
      {open.includes('reject') ? (
        <Button
          size="compact"
          title={t('admin.verbs.reject.confirm')}
          variant="outline"
          onPress={() => onChange('reject')}
        />
      ) : null}
      <Button grow size="compact" title={t('admin.verbs.approve.confirm')} onPress={() => onChange('approve')} />
    </Row>
  );

  return (
    <AccountCard actions={open.includes('approve') ? verdicts : null} footer={footer} user={user}>
      {user.rejectReason ? <ValueRow stacked label={t('auth.reason')} value={user.rejectReason} /> : null}
    </AccountCard>
  );
}
