import { use, useImperativeHandle, useRef } from 'react';

import { ChoiceGrid } from '#src/components/choice-grid.jsx';
import { DateField } from '#src/components/date-field.jsx';
import { ScrollContext } from '#src/components/frame/scroll-area.jsx';
import { OptionField } from '#src/components/option-field.jsx';
import { SelectField } from '#src/components/select-field.jsx';
import { TextField } from '#src/components/text-field.jsx';
import { TimeField } from '#src/components/time-field.jsx';
import { useWords } from '#src/i18n/use-words.js';

import { useFormField } from './use-form-field.js';

export function FormText({ control, messages, name, onChangeText, ...props }) {
  const { error, onBlur, onChange, ref, value } = useFormField({ control, messages, name, onChange: onChangeText });

  return <TextField ref={ref} error={error} value={value} onBlur={onBlur} onChangeText={onChange} {...props} />;
}

/** Binds a control that takes `value`, `onChange`, `error` and a `ref` to its view. */
export function Picked({ as: Control, control, messages, name, onChange, ...props }) {
  const { t } = useWords();
  const scroll = use(ScrollContext);
  const viewRef = useRef(null);
  const required = messages?.default ?? t('common.invalid.not_chosen');
  const field = useFormField({ control, messages: { required, ...messages }, name, onChange });

  // A failed submit focuses the first wrong field. One that takes no keyboard is scrolled to instead.
  useImperativeHandle(field.ref, () => ({ focus: () => scroll?.scrollTo(viewRef) }), [scroll]);

  return <Control ref={viewRef} error={field.error} value={field.value} onChange={field.onChange} {...props} />;
}

export const FormChoice = (props) => <Picked as={ChoiceGrid} {...props} />;
export const FormSelect = (props) => <Picked as={SelectField} {...props} />;
export const FormOption = (props) => <Picked as={OptionField} {...props} />;
export const FormTime = (props) => <Picked as={TimeField} {...props} />;
export const FormDate = (props) => <Picked as={DateField} {...props} />;
