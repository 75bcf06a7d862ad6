import { useNavigation } from '@react-navigation/native';

import { Button } from '#src/components/button.jsx';
import { Column } from '#src/components/layout/column.jsx';
import { Text } from '#src/components/text.jsx';
import { FormText } from '#src/forms/form-fields.jsx';
import { leadingTo } from '#src/forms/leading-to.js';
import { FailureNotice } from '#src/forms/server-submit.jsx';
import { useWords } from '#src/i18n/use-words.js';
import { ROUTES } from '#src/navigation/routes.js';

import { EmailField } from './account-fields.jsx';
import { EndedNotice } from './ended-notice.jsx';

export function SignInForm({ busy, failure, form, onSubmit }) {
  const { t } = useWords();
  const navigation = useNavigation();

  const open = (route) => navigation.navigate(route, { email: form.getValues('email') });

  return (
    <>
      <Text role="heading" variant="headline">
        {t('auth.signIn')}
      </Text>
      <EndedNotice />
      <EmailField control={form.control} {...leadingTo(form, 'password')} />
      <FormText
        password
        autoComplete="current-password"
        control={form.control}
        enterKeyHint="go"
        label={t('auth.password')}
        messages={{ required: t('auth.passwordMissing') }}
        name="password"
        onSubmitEditing={onSubmit}
      />
      {failure ? <FailureNotice failure={failure} needsSignal={t('auth.needsSignal')} /> : null}
      <Column gap={2}>
        <Button busy={busy} title={t('auth.signIn')} onPress={onSubmit} />
        <Button title={t('auth.register.title')} variant="outline" onPress={() => open(ROUTES.register)} />
        <Button size="compact" title={t('auth.reset.link')} variant="text" onPress={() => open(ROUTES.resetPassword)} />
      </Column>
    </>
  );
}
