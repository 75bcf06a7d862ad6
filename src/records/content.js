const isUnset = (value) => value == null || value === '' || value === false || value.length === 0;

/** Whether a person has written nothing yet. A tier and a time are there from the start. */
export const isBlank = ({ tier, startedAt, ...written }) => Object.values(written).every(isUnset);

/** Deep equality in which a field that is empty equals one that is absent. */
export function isSameContent(a, b) {
  if (a === b || (isUnset(a) && isUnset(b))) return true;
  if (!a || !b || typeof a !== 'object' || typeof b !== 'object') return false;

  return Object.keys({ ...a, ...b }).every((key) => isSameContent(a[key], b[key]));
}
