import { useTranslation } from 'react-i18next';

import { Button } from '#src/components/button.jsx';
import { Text } from '#src/components/text.jsx';
import { FormText } from '#src/forms/form-fields.jsx';

import { EndedNotice, FailureNotice } from './sign-in-notices.jsx';

export function SignInForm({ busy, failure, form: { control, setFocus }, onSubmit }) {
  const { t } = useTranslation();

  return (
    <>
      <Text role="heading" variant="headline">
        {t('auth.signIn')}
      </Text>
      <EndedNotice />
      <FormText
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        control={control}
        enterKeyHint="next"
        inputMode="email"
        label={t('auth.email')}
        messages={{ required: t('auth.emailMissing') }}
        name="email"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <FormText
        password
        autoComplete="current-password"
        control={control}
        enterKeyHint="go"
        label={t('auth.password')}
        messages={{ required: t('auth.passwordMissing') }}
        name="password"
        onSubmitEditing={onSubmit}
      />
      {failure ? <FailureNotice failure={failure} /> : null}
      <Button busy={busy} title={t('auth.signIn')} onPress={onSubmit} />
    </>
  );
}
