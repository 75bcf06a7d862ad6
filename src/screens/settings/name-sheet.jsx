import { profileSchema } from '@staffetta/domain/accounts/account-schemas';
import { useTranslation } from 'react-i18next';

import { Caption } from '#src/components/text.jsx';
import { ServerFormSheet } from '#src/forms/server-submit.jsx';
import { useServerForm } from '#src/forms/use-server-form.js';
import { NameField } from '#src/screens/auth/account-fields.jsx';
import { toast } from '#src/toast/toast.js';

import { useEditProfile } from './use-edit-profile.js';

export function NameSheet({ fullName, onClose }) {
  const { t } = useTranslation();
  const editProfile = useEditProfile();
  const form = useServerForm({
    defaultValues: { fullName },
    schema: profileSchema,
    async send(profile) {
      await editProfile(profile);
      onClose();
      toast(t('settings.name.done'));
    },
  });

  return (
    <ServerFormSheet
      action={{ title: t('common.save') }}
      form={form}
      title={t('settings.name.title')}
      onClose={onClose}
    >
      <NameField control={form.control} onSubmitEditing={form.submit} />
      <Caption>{t('settings.name.hint')}</Caption>
    </ServerFormSheet>
  );
}
