import { VITAL_SIGNS } from '@staffetta/domain/clinical/vitals';
import { isReadingStarted } from '@staffetta/domain/records/typed-entry';
import { useImperativeHandle, useRef, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { Button } from '#src/components/button.jsx';
import { Card } from '#src/components/card.jsx';
import { TimeDialog } from '#src/components/time-field.jsx';
import { useFormField } from '#src/forms/use-form-field.js';
import { usePhoneNow } from '#src/hooks/use-phone-now.js';
import { useWords } from '#src/i18n/use-words.js';

import { useEditor, useFields } from '../editor-context.js';
import { useEntryForm } from '../entries/use-entry-form.js';
import { ReadingFields } from './reading-fields.jsx';

const BLANK = { ...Object.fromEntries(VITAL_SIGNS.map((sign) => [sign, ''])), at: null, marks: null, tempSite: null };

/** The next reading, always ready on the record's own page. Its `ref` has `take()`, for Save and Close. */
export function NewReading({ ref, title }) {
  const { format, t } = useWords();
  const now = usePhoneNow(10_000);
  const editor = useEditor();
  const [closedAt] = useFields('closedAt');
  const [picking, setPicking] = useState(false);
  const timeWasPicked = useRef(false);
  const [form, submit] = useEntryForm('vitals', editor.typedReading() ?? BLANK, {
    onFinish: editor.finishReading,
    onType: type,
  });
  const at = useWatch({ control: form.control, name: 'at' });
  const vitals = useFormField({
    control: editor.form.control,
    messages: { required: t('editor.missing.vitals') },
    name: 'vitals',
  });

  useImperativeHandle(ref, () => ({ take }));
  useImperativeHandle(vitals.ref, () => ({ focus: () => form.setFocus('hr') }), [form]);

  // A reading is timed by its first value, not by when the form appeared or when Add is pressed.
  function type(values) {
    const isStarted = isReadingStarted(values);

    if (isStarted && !values.at) return form.setValue('at', editor.entryTime());
    if (!isStarted && values.at && !timeWasPicked.current) return form.setValue('at', null);
    if (isStarted && vitals.error) editor.form.clearErrors('vitals');

    editor.typeReading(isStarted ? values : null);
  }

  async function take() {
    if (!editor.typedReading()) {
      editor.form.setError('vitals', { message: 'required' }, { shouldFocus: true });

      return false;
    }

    if (!(await submit())) return false;

    Keyboard.dismiss();
    timeWasPicked.current = false;
    form.reset(BLANK);

    return true;
  }

  function pickTime(picked) {
    timeWasPicked.current = true;
    form.setValue('at', picked);
  }

  const time = format.when(at ?? editor.entryTime(closedAt), now);
  const timeButton = {
    'aria-label': t('common.labelled', { label: t('editor.vitals.time'), value: time }),
    icon: 'clock-outline',
    onPress: () => setPicking(true),
    title: time,
  };

  return (
    <Card action={timeButton} title={title}>
      <ReadingFields error={vitals.error} form={form} />
      <Button icon="plus" title={t('editor.vitals.add')} variant="tint" onPress={take} />
      {picking ? (
        <TimeDialog title={t('editor.vitals.time')} value={at} onChange={pickTime} onClose={() => setPicking(false)} />
      ) : null}
    </Card>
  );
}
