import moment from 'moment/moment.js';
import { useEffect, useId, useRef } from 'react';

import { useWords } from '#src/i18n/use-words.js';

import './date-time-picker.css';

const FORMATS = { date: 'YYYY-MM-DD', time: 'HH:mm' };

/** The browser's own date or time field, in place of the system's dialog. */
export function DateTimePicker({ mode, value, title, onPick, onCancel }) {
  const { i18n } = useWords();
  const dialog = useRef(null);
  const fieldId = useId();

  useEffect(() => dialog.current.showModal(), []);

  const shown = { date: moment(value).format(FORMATS.date), time: moment(value).format(FORMATS.time) };

  // Not a form action: that runs as a transition, and would leave the page inert for a moment after OK.
  function pick(event) {
    const { date, time } = { ...shown, [mode]: event.target.elements[mode].value };

    event.preventDefault();
    onPick(new Date(`${date}T${time}`));
  }

  return (
    <dialog ref={dialog} aria-label={title} className="picker" onClose={() => onCancel()}>
      <form onSubmit={pick}>
        <label htmlFor={fieldId}>{title}</label>
        <input required defaultValue={shown[mode]} id={fieldId} max="9999-12-31" name={mode} type={mode} />
        <button type="button" onClick={() => dialog.current.close()}>
          {i18n.language === 'it' ? 'Annulla' : 'Cancel'}
        </button>
        <button type="submit">OK</button>
      </form>
    </dialog>
  );
}
