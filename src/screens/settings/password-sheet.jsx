import { passwordChangeSchema } from '@staffetta/domain/accounts/account-schemas';

import { Caption } from '#src/components/text.jsx';
import { FormText } from '#src/forms/form-fields.jsx';
import { leadingTo } from '#src/forms/leading-to.js';
import { ServerFormSheet } from '#src/forms/server-submit.jsx';
import { useServerForm } from '#src/forms/use-server-form.js';
import { useWords } from '#src/i18n/use-words.js';
import { NewPasswordField } from '#src/screens/auth/account-fields.jsx';
import { useChangePasswordMutation } from '#src/store/api/account-api.js';
import { toast } from '#src/toast/toast.js';

export function PasswordSheet({ onClose }) {
  const { t } = useWords();
  const [changePassword] = useChangePasswordMutation();
  const form = useServerForm({
    defaultValues: { currentPassword: '', newPassword: '' },
    schema: passwordChangeSchema,
    async send(passwords) {
      await changePassword(passwords).unwrap();
      onClose();
      toast(t('settings.password.done'));
    },
  });

  return (
    <ServerFormSheet
      action={{ title: t('common.save') }}
      form={form}
      title={t('settings.password.title')}
      onClose={onClose}
    >
      <FormText
        password
        autoComplete="current-password"
        control={form.control}
        label={t('settings.password.current')}
        messages={{ required: t('auth.passwordMissing'), default: t('settings.password.wrong') }}
        name="currentPassword"
        {...leadingTo(form, 'newPassword')}
      />
      <NewPasswordField control={form.control} enterKeyHint="go" onSubmitEditing={form.submit} />
      <Caption>{t('settings.password.signsOut')}</Caption>
    </ServerFormSheet>
  );
}
