import { ACCOUNT_LIMITS } from '@staffetta/domain/accounts/account-schemas';
import { LIMITS } from '@staffetta/domain/limits';

import { FormText } from '#src/forms/form-fields.jsx';
import { useWords } from '#src/i18n/use-words.js';

export function NameField(props) {
  const { t } = useWords();

  return (
    <FormText
      autoCapitalize="words"
      autoComplete="name"
      autoCorrect={false}
      label={t('auth.fullName')}
      maxLength={LIMITS.name}
      messages={{ required: t('auth.fullNameMissing') }}
      name="fullName"
      {...props}
    />
  );
}

export function EmailField(props) {
  const { t } = useWords();

  return (
    <FormText
      autoCapitalize="none"
      autoComplete="email"
      autoCorrect={false}
      inputMode="email"
      label={t('auth.email')}
      messages={{ email_taken: t('errors.email_taken'), required: t('auth.emailMissing') }}
      name="email"
      {...props}
    />
  );
}

export function NewPasswordField(props) {
  const { t } = useWords();

  const rule = t('auth.passwordRule', { min: ACCOUNT_LIMITS.passwordMin });

  return (
    <FormText
      password
      autoComplete="new-password"
      hint={rule}
      label={t('auth.newPassword')}
      messages={{ password_too_short: rule, required: rule }}
      name="newPassword"
      {...props}
    />
  );
}
