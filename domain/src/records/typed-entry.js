// An entry as a form holds it: the same fields, with its numbers as the text that was typed.
import { parseTypedNumber } from '../clinical/typed-number.js';
import { VITAL_SIGNS, VITALS } from '../clinical/vitals.js';
import { validate } from '../fields.js';
import { ENTRY_SCHEMAS } from './entry-schemas.js';
import { hasSign } from './trend.js';

const NUMBER_FIELDS = { vitals: VITAL_SIGNS, medications: ['dose'] };

export const toTypedEntry = (list, entry, format) => ({
  ...entry,
  ...Object.fromEntries((NUMBER_FIELDS[list] ?? []).map((field) => [field, format.plain(entry[field])])),
});

function isWritten(value) {
  if (typeof value === 'string') return value.trim() !== '';

  return value != null && value !== false && (value.constructor !== Object || Object.keys(value).length > 0);
}

/** A form's values, trimmed, without the fields that were left empty or unticked. */
export const writtenFields = (values) =>
  Object.fromEntries(
    Object.entries(values)
      .filter(([, value]) => isWritten(value))
      .map(([field, value]) => [field, typeof value === 'string' ? value.trim() : value]),
  );

/** Whether a reading has a number or a mark. A time or a temperature site alone is not a reading. */
export const isReadingStarted = (typed) => [...VITAL_SIGNS, 'marks'].some((field) => isWritten(typed[field]));

/** Gives `{ value }` with the finished entry, or `{ issues }`, as `validate` does. */
export function readTypedEntry(list, typed) {
  const input = writtenFields(typed);
  const unreadable = [];

  for (const path of NUMBER_FIELDS[list] ?? []) {
    const { code, value } = parseTypedNumber(typed[path]);

    input[path] = value;
    if (code) unreadable.push({ path, code });
  }

  if (!hasSign('tempC', input)) delete input.tempSite;

  const result = validate(ENTRY_SCHEMAS[list], input);

  if (unreadable.length === 0) return result;

  // The schema saw those fields as empty, which is not what is wrong with them.
  const others = (result.issues ?? []).filter(({ path }) => path && !unreadable.some((issue) => issue.path === path));

  return { issues: [...unreadable, ...others] };
}

/** Whether `text` may be a number on its way into range, like the 1 of 120. */
export const isHalfTyped = (sign, text) => parseTypedNumber(text).value < VITALS[sign].min && /^\d+$/.test(text.trim());
