import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { describeInvalid } from '#src/forms/describe-invalid.js';

/** react-hook-form's `field`, with its `error` in words. */
export function useFormField({ control, messages, name }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });

  const code = fieldState.error?.message;
  // To a schema an empty address is a malformed one; to a person it is one not yet typed.
  const isBlank = code === 'malformed' && field.value === '';

  return { ...field, error: describeInvalid(t, isBlank ? 'required' : code, messages) };
}
