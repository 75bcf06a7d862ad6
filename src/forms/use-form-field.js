import { useController } from 'react-hook-form';

import { useWords } from '#src/i18n/use-words.js';

import { describeInvalid } from './describe-invalid.js';

/** react-hook-form's `field`, with its `error` in words. `onChange` hears of a change after the form has it. */
export function useFormField({ control, messages, name, onChange }) {
  const { t } = useWords();
  const { field, fieldState } = useController({ control, name });

  const code = fieldState.error?.message;
  // To a schema an empty address is a malformed one; to a person it is one not yet typed.
  const isBlank = code === 'malformed' && field.value === '';

  function change(value) {
    field.onChange(value);
    onChange?.(value);
  }

  return { ...field, error: describeInvalid(t, isBlank ? 'required' : code, messages), onChange: change };
}
