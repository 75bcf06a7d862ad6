import moment from 'moment/moment.js';
import { useEffect, useId, useRef, useState } from 'react';

import { useWords } from '#src/i18n/use-words.js';

import './date-time-picker.css';

const FORMATS = { date: 'YYYY-MM-DD', time: 'HH:mm' };

/** The browser's own date or time field, in place of the system's dialog. */
export function DateTimePicker({ mode, value, title, onPick, onCancel }) {
  const { format, t } = useWords();
  const dialog = useRef(null);
  const fieldId = useId();
  const shown = { date: moment(value).format(FORMATS.date), time: moment(value).format(FORMATS.time) };
  const [typed, setTyped] = useState(shown[mode]);

  useEffect(() => dialog.current.showModal(), []);

  const { date, time } = { ...shown, [mode]: typed };
  const picked = typed ? new Date(`${date}T${time}`) : null;

  // Not a form action: that runs as a transition, and would leave the page inert for a moment after OK.
  function pick(event) {
    event.preventDefault();
    onPick(picked);
  }

  return (
    <dialog ref={dialog} aria-label={title} className="picker" onClose={() => onCancel()}>
      <form onSubmit={pick}>
        <label htmlFor={fieldId}>{title}</label>
        <input
          required
          defaultValue={shown[mode]}
          id={fieldId}
          max="9999-12-31"
          name={mode}
          type={mode}
          onChange={({ target }) => setTyped(target.value)}
        />
        {/* The field follows the browser's language, which may put the month first. */}
        <p>{picked ? format[mode](picked) : null}</p>
        <button type="button" onClick={() => dialog.current.close()}>
          {t('common.cancel')}
        </button>
        <button type="submit">{t('common.ok')}</button>
      </form>
    </dialog>
  );
}
