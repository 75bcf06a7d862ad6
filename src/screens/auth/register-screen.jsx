import { ACCOUNT_LIMITS, registrationSchema } from '@staffetta/domain/accounts/account-schemas';
import { needsLicence, PROFESSIONS } from '@staffetta/domain/accounts/roles';
import { useWatch } from 'react-hook-form';

import { Notice } from '#src/components/notice.jsx';
import { Screen } from '#src/components/screen.jsx';
import { Text } from '#src/components/text.jsx';
import { FormChoice, FormText } from '#src/forms/form-fields.jsx';
import { leadingTo } from '#src/forms/leading-to.js';
import { ServerSubmit } from '#src/forms/server-submit.jsx';
import { useDiscardGuard } from '#src/forms/use-discard-guard.js';
import { useServerForm } from '#src/forms/use-server-form.js';
import { useWords } from '#src/i18n/use-words.js';
import { optionsOf } from '#src/i18n/vocabulary-options.js';
import { ROUTES } from '#src/navigation/routes.js';

import { EmailField, NameField, NewPasswordField } from './account-fields.jsx';
import { useSignedOutPost } from './use-signed-out-post.js';

export function RegisterScreen({ navigation, route }) {
  const { t, i18n } = useWords();
  const register = useSignedOutPost('/auth/register', 201);
  const form = useServerForm({
    defaultValues: { fullName: '', email: '', password: '', profession: null, licenceNo: '', ...route.params },
    fieldOf: { email_taken: 'email' },
    schema: registrationSchema,
    send,
  });
  const { control } = form;
  const profession = useWatch({ control, name: 'profession' });
  const allowLeaving = useDiscardGuard(form.dirty);

  async function send({ licenceNo, ...applicant }) {
    const credentials = { email: applicant.email, password: applicant.password };

    await register({ ...applicant, licenceNo: needsLicence(profession) ? licenceNo : null, locale: i18n.language });
    allowLeaving();
    navigation.reset({
      routes: [{ name: ROUTES.signIn, params: { credentials, refusal: { code: 'account_pending' } } }],
    });
  }

  return (
    <Screen
      footer={<ServerSubmit form={form} title={t('auth.register.send')} />}
      gap={4}
      title={t('auth.register.title')}
    >
      <Text tone="secondary">{t('auth.register.intro')}</Text>
      <NameField control={control} {...leadingTo(form, 'email')} />
      <EmailField control={control} {...leadingTo(form, 'password')} />
      <NewPasswordField
        control={control}
        label={t('auth.password')}
        name="password"
        {...(route.params?.password && { hint: t('auth.register.samePassword') })}
      />
      <FormChoice
        columns={2}
        control={control}
        label={t('auth.register.profession')}
        messages={{ required: t('auth.register.professionMissing') }}
        name="profession"
        options={optionsOf(t, 'profession', PROFESSIONS)}
      />
      {needsLicence(profession) ? (
        <FormText
          autoCapitalize="characters"
          autoCorrect={false}
          control={control}
          hint={t('auth.register.licenceHint')}
          label={t('settings.licence')}
          maxLength={ACCOUNT_LIMITS.licenceNo}
          messages={{ required: t('auth.register.licenceMissing') }}
          name="licenceNo"
        />
      ) : null}
      <Notice
        action={{ onPress: () => navigation.navigate(ROUTES.privacy), title: t('privacy.read') }}
        icon="map-marker-account-outline"
        message={t('privacy.summary')}
      />
    </Screen>
  );
}
