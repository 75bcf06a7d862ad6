const GROUPED = /^[+-]?[1-9]\d{0,2}([.,'’\s]\d{3})+([.,]\d+)?$/;
const DECIMAL = /^[+-]?(\d{1,15}([.,]\d*)?|[.,]\d+)$/;

/** `1.000` is a thousand in Italian and one in English. `0,125` can be read only one way. */
export const looksGrouped = (text) => GROUPED.test(text);

/**
 * Reads a comma or a point as the decimal mark, whatever the language: the keypad follows the phone, not the app.
 * Gives `{ value }`, `{}` for an empty field, or `{ code }` with ambiguous_number or not_a_number.
 */
export function parseTypedNumber(text) {
  const typed = (text ?? '').trim();

  if (typed === '') return {};
  if (looksGrouped(typed)) return { code: 'ambiguous_number' };

  return DECIMAL.test(typed) ? { value: Number(typed.replace(',', '.')) } : { code: 'not_a_number' };
}
