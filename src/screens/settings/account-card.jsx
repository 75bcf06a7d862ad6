import { dotted } from '@staffetta/domain/records/describe';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Card } from '#src/components/card.jsx';
import { Divider } from '#src/components/divider.jsx';
import { Column } from '#src/components/layout/column.jsx';
import { Summary } from '#src/components/summary.jsx';
import { ValueRow } from '#src/components/value-row.jsx';
import { selectUser } from '#src/store/account-slice.js';

export function AccountCard() {
  const { t } = useTranslation();
  const { email, fullName, licenceNo, profession, role } = useSelector(selectUser);

  return (
    <Card gap={3}>
      <Summary
        icon="account-outline"
        message={dotted([profession && t(`vocabulary.profession.${profession}`), t(`vocabulary.role.${role}`)])}
        title={fullName}
      />
      <Divider />
      <Column>
        <ValueRow label={t('auth.email')} value={email} />
        {licenceNo ? <ValueRow label={t('settings.licence')} value={licenceNo} /> : null}
      </Column>
    </Card>
  );
}
