import { signInSchema } from '@staffetta/domain/accounts/account-schemas';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { BrandHero } from '#src/components/brand-hero.jsx';
import { Screen } from '#src/components/screen.jsx';
import { describeError } from '#src/errors/describe-error.js';
import { schemaResolver } from '#src/forms/schema-resolver.js';
import { useSinglePress } from '#src/hooks/use-single-press.js';
import { useWords } from '#src/i18n/use-words.js';
import { ROUTES } from '#src/navigation/routes.js';
import { useAppSession } from '#src/session/session-context.js';
import { toast } from '#src/toast/toast.js';

import { AccountStanding, isStanding } from './account-standing.jsx';
import { LanguageSwitch } from './language-switch.jsx';
import { PHONE_NAME } from './phone-name.js';
import { SignInForm } from './sign-in-form.jsx';

/** Registering and resetting a password both end here, with `{ credentials, refusal }` in the route's params. */
export function SignInScreen({ navigation, route }) {
  const { t } = useWords();
  const { signIn } = useAppSession();
  const [failure, setFailure] = useState(route.params?.refusal);
  const form = useForm({
    defaultValues: { email: '', password: '', deviceName: PHONE_NAME, ...route.params?.credentials },
    resolver: schemaResolver(signInSchema),
  });
  const [submit, busy] = useSinglePress(form.handleSubmit((credentials) => signIn(credentials).catch(showFailure)));

  function showFailure(next) {
    const isNews = next.status === 401 || (isStanding(next) && next.code !== failure?.code);

    if (isNews || !isStanding(failure)) setFailure(next);
    else toast(isStanding(next) ? t('auth.unchanged') : describeError(t, next), { tone: 'neutral' });
  }

  function leaveStanding() {
    form.reset({ ...form.getValues(), password: '' });
    setFailure(null);
  }

  function reapply() {
    const { email, password } = form.getValues();
    const { fullName, licenceNo, profession } = failure.application;

    navigation.navigate(ROUTES.register, { email, password, fullName, profession, licenceNo: licenceNo ?? '' });
  }

  return (
    <Screen gap={4} hero={<BrandHero />}>
      {isStanding(failure) ? (
        <AccountStanding busy={busy} refusal={failure} onCheck={submit} onLeave={leaveStanding} onReapply={reapply} />
      ) : (
        <SignInForm busy={busy} failure={failure} form={form} onSubmit={submit} />
      )}
      <LanguageSwitch />
    </Screen>
  );
}
