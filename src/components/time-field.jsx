import { pickedTime } from '@staffetta/domain/records/picked-time';
import { useState } from 'react';

import { useWords } from '#src/i18n/use-words.js';
import { useServices } from '#src/services/services-context.js';

import { Field } from './field.jsx';
import { PickerBox } from './picker-box.jsx';

/**
 * The system's time dialog, open while it is mounted. It gives the ISO instant of something that has happened, which
 * may be yesterday's. With `keepDay`, for a plan whose date is picked apart, it changes only the time.
 */
export function TimeDialog({ keepDay, onChange, onClose, title, value }) {
  const { clock, DateTimePicker } = useServices();
  const [shown] = useState(() => new Date(value ?? clock.now()));

  function pick(picked) {
    const time = { hour: picked.getHours(), minute: picked.getMinutes() };
    const sameDay = new Date(shown);

    sameDay.setHours(time.hour, time.minute, 0, 0);
    onClose();
    onChange(keepDay ? sameDay.toISOString() : pickedTime(time, { now: clock.now(), original: value }));
  }

  return <DateTimePicker mode="time" title={title} value={shown} onCancel={onClose} onPick={pick} />;
}

/** While it is empty, its dialog opens at `openAt`, or else at the present. */
export function TimeField({ disabled, keepDay, onChange, openAt, placeholder, value, ...field }) {
  const { clock } = useServices();
  const { format } = useWords();
  const [open, setOpen] = useState(false);

  const text = value ? format.when(value, keepDay ? value : clock.now()) : null;

  return (
    <Field {...field}>
      <PickerBox
        disabled={disabled}
        focused={open}
        icon="clock-outline"
        invalid={!!field.error}
        label={field.label}
        placeholder={placeholder}
        text={text}
        onPress={() => setOpen(true)}
      />
      {open ? (
        <TimeDialog
          keepDay={keepDay}
          title={field.label}
          value={value ?? openAt}
          onChange={onChange}
          onClose={() => setOpen(false)}
        />
      ) : null}
    </Field>
  );
}
