import { passwordResetSchema } from '@staffetta/domain/accounts/account-schemas';

import { Notice } from '#src/components/notice.jsx';
import { Screen } from '#src/components/screen.jsx';
import { Caption } from '#src/components/text.jsx';
import { FormText } from '#src/forms/form-fields.jsx';
import { leadingTo } from '#src/forms/leading-to.js';
import { ServerSubmit } from '#src/forms/server-submit.jsx';
import { useDiscardGuard } from '#src/forms/use-discard-guard.js';
import { useServerForm } from '#src/forms/use-server-form.js';
import { useWords } from '#src/i18n/use-words.js';
import { ROUTES } from '#src/navigation/routes.js';
import { toast } from '#src/toast/toast.js';

import { EmailField, NewPasswordField } from './account-fields.jsx';
import { useSignedOutPost } from './use-signed-out-post.js';

export function ResetPasswordScreen({ navigation, route }) {
  const { t } = useWords();
  const resetPassword = useSignedOutPost('/auth/reset-password', 204);
  const form = useServerForm({
    defaultValues: { email: '', code: '', newPassword: '', ...route.params },
    schema: passwordResetSchema,
    send,
  });
  const allowLeaving = useDiscardGuard(form.dirty);

  async function send(values) {
    await resetPassword(values);
    allowLeaving();
    navigation.reset({ routes: [{ name: ROUTES.signIn, params: { credentials: { email: values.email } } }] });
    toast(t('auth.reset.done'));
  }

  return (
    <Screen footer={<ServerSubmit form={form} title={t('auth.reset.send')} />} gap={4} title={t('auth.reset.title')}>
      <Notice icon="key-outline" message={t('auth.reset.intro')} title={t('auth.reset.ask')} />
      <EmailField control={form.control} {...leadingTo(form, 'code')} />
      <FormText
        autoCapitalize="characters"
        autoComplete="one-time-code"
        autoCorrect={false}
        control={form.control}
        hint={t('auth.reset.codeHint')}
        label={t('auth.reset.code')}
        messages={{ required: t('auth.reset.codeMissing'), default: t('auth.reset.wrongCode') }}
        name="code"
        {...leadingTo(form, 'newPassword')}
      />
      <NewPasswordField control={form.control} enterKeyHint="go" onSubmitEditing={form.submit} />
      <Caption>{t('auth.reset.signsOut')}</Caption>
    </Screen>
  );
}
