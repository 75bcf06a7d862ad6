import { nameSchema } from '@staffetta/domain/accounts/account-schemas';

import { Caption } from '#src/components/text.jsx';
import { ServerFormSheet } from '#src/forms/server-submit.jsx';
import { useServerForm } from '#src/forms/use-server-form.js';
import { useWords } from '#src/i18n/use-words.js';
import { NameField } from '#src/screens/auth/account-fields.jsx';

export function NameSheet({ onClose, send, user: { fullName }, words }) {
  const { t } = useWords();
  const form = useServerForm({ defaultValues: { fullName }, schema: nameSchema, send });

  return (
    <ServerFormSheet action={{ title: t('common.save') }} form={form} title={t(`${words}.title`)} onClose={onClose}>
      <NameField autoComplete="off" control={form.control} onSubmitEditing={form.submit} />
      <Caption>{t(`${words}.message`)}</Caption>
    </ServerFormSheet>
  );
}
