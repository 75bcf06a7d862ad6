import { useState } from 'react';

import { useWords } from '#src/i18n/use-words.js';

import { Field } from './field.jsx';
import { OptionSheet } from './option-sheet.jsx';
import { PickerBox } from './picker-box.jsx';

/** A field for a list too long for the system's picker: it opens an `OptionSheet`. */
export function OptionField({
  clearable,
  disabled,
  onChange,
  options,
  placeholder,
  searchPlaceholder,
  value,
  ...field
}) {
  const { t } = useWords();
  const [open, setOpen] = useState(false);

  const chosen = options.find((option) => option.value === value);
  const rows = clearable && chosen ? [{ label: t('common.notSet'), value: null }, ...options] : options;

  return (
    <Field {...field}>
      <PickerBox
        disabled={disabled}
        focused={open}
        invalid={!!field.error}
        label={field.label}
        placeholder={placeholder}
        text={chosen?.label}
        onPress={() => setOpen(true)}
      />
      <OptionSheet
        options={rows}
        searchPlaceholder={searchPlaceholder}
        title={field.label}
        value={value}
        visible={open}
        onChange={onChange}
        onClose={() => setOpen(false)}
      />
    </Field>
  );
}
