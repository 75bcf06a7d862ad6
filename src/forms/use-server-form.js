import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { useSinglePress } from '#src/hooks/use-single-press.js';

import { schemaResolver } from './schema-resolver.js';

/**
 * A form that goes straight to the server through `send(values)`. What the server finds wrong with a field shows under
 * that field, and so does a code that `fieldOf` maps to one. Anything else becomes `failure`. What was typed stays.
 */
export function useServerForm({ defaultValues, fieldOf = {}, schema, send }) {
  const form = useForm({ defaultValues, resolver: schemaResolver(schema) });
  const [failure, setFailure] = useState(null);
  const [submit, busy] = useSinglePress(form.handleSubmit(attempt));

  async function attempt(values) {
    setFailure(null);

    try {
      await send(values);
    } catch (error) {
      const issues = error.issues ?? [{ path: fieldOf[error.code], code: error.code }];
      const issue = issues.find(({ path }) => Object.hasOwn(defaultValues, path));

      if (issue) form.setError(issue.path, { message: issue.code }, { shouldFocus: true });
      else setFailure(error);
    }
  }

  return { busy, control: form.control, dirty: form.formState.isDirty, failure, setFocus: form.setFocus, submit };
}
