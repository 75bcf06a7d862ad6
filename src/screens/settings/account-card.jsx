import { dotted } from '@staffetta/domain/records/describe';

import { Card } from '#src/components/card.jsx';
import { Divider } from '#src/components/divider.jsx';
import { Column } from '#src/components/layout/column.jsx';
import { Summary } from '#src/components/summary.jsx';
import { ValueRow } from '#src/components/value-row.jsx';
import { breakableEmail } from '#src/i18n/breakable-email.js';
import { useWords } from '#src/i18n/use-words.js';

export const describeJob = (t, { profession, role }) =>
  dotted([profession && t(`vocabulary.profession.${profession}`), role && t(`vocabulary.role.${role}`)]);

/** `children` are further `ValueRow`s, and `actions` go under them. */
export function AccountCard({ actions, children, footer, user }) {
  const { format, t } = useWords();

  return (
    <Card aria-label={user.fullName} footer={footer} gap={3} role="group">
      <Summary icon="account-outline" message={describeJob(t, user)} title={user.fullName} />
      <Divider />
      <Column>
        <ValueRow label={t('auth.email')} value={breakableEmail(user.email)} />
        {user.licenceNo ? <ValueRow label={t('settings.licence')} value={user.licenceNo} /> : null}
        <ValueRow label={t('admin.registered')} value={format.dateTime(user.createdAt)} />
        {children}
      </Column>
      {actions}
    </Card>
  );
}
