import { readTypedEntry } from '@staffetta/domain/records/typed-entry';
import { useEffect, useEffectEvent } from 'react';
import { useForm } from 'react-hook-form';

import { toFormErrors } from '#src/forms/form-errors.js';
import { isSameContent } from '#src/records/content.js';

import { useEditor } from '../editor-context.js';

// A new entry is numbered only once it is finished: after a kill the count starts again from the finished ones.
export const readUnnumbered = (list, typed) => readTypedEntry(list, { ...typed, id: 0 });

function entryResolver(typed, { list }) {
  const { issues = [], value = {} } = readUnnumbered(list, typed);

  return { errors: toFormErrors(issues), values: value };
}

/** A text field's props for refusing a wrong value as the field is left. An empty one waits for the submit. */
export const checkedOnLeaving = (form, name) => ({
  onBlur: () => form.getValues(name) && form.trigger(name),
  onChangeText: () => form.clearErrors(name),
});

/**
 * Gives `[form, submit]` for one entry. `onType` hears of every change, and `onFinish` gets the finished entry.
 * `submit` resolves to whether it was finished, and otherwise leads to its first error.
 */
export function useEntryForm(list, defaultValues, { onFinish, onType }) {
  const { record } = useEditor();
  const form = useForm({ context: { list }, defaultValues, resolver: entryResolver });
  const report = useEffectEvent(onType);

  useEffect(() => {
    let last = { ...form.getValues() };

    return form.subscribe({
      formState: { values: true },
      callback({ values }) {
        if (isSameContent(values, last)) return;

        // A copy, since the store freezes what it keeps and the form goes on writing to its own.
        last = { ...values };
        report(last);
      },
    });
  }, [form]);

  async function submit() {
    let finished = false;

    await form.handleSubmit((entry) => {
      onFinish({ ...entry, id: form.getValues('id') ?? record.newEntryId() });
      finished = true;
    })();

    return finished;
  }

  return [form, submit];
}
