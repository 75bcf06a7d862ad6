import { useState } from 'react';

import { useWords } from '#src/i18n/use-words.js';
import { useServices } from '#src/services/services-context.js';

import { Field } from './field.jsx';
import { PickerBox } from './picker-box.jsx';

/** Moves an ISO instant to another day and keeps its time, so that it can share a value with a `TimeField`. */
export function DateField({ disabled, onChange, placeholder, value, ...field }) {
  const { clock, DateTimePicker } = useServices();
  const { format } = useWords();
  const [anchor, setAnchor] = useState(null);

  function pick(day) {
    const moved = new Date(anchor);

    moved.setFullYear(day.getFullYear(), day.getMonth(), day.getDate());
    setAnchor(null);
    onChange(moved.toISOString());
  }

  return (
    <Field {...field}>
      <PickerBox
        disabled={disabled}
        focused={!!anchor}
        icon="calendar-outline"
        invalid={!!field.error}
        label={field.label}
        placeholder={placeholder}
        text={value ? format.date(value) : null}
        onPress={() => setAnchor(new Date(value ?? clock.now()))}
      />
      {anchor ? (
        <DateTimePicker mode="date" title={field.label} value={anchor} onCancel={() => setAnchor(null)} onPick={pick} />
      ) : null}
    </Field>
  );
}
