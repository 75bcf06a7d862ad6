/** Where an issue about the form as a whole goes. Not `root`, which react-hook-form clears before it submits. */
export const WHOLE_FORM = 'form';

/** The domain's issues as react-hook-form's errors, by dotted path. A field's first issue wins. */
export function toFormErrors(issues) {
  const errors = {};

  for (const { code, path } of issues) errors[path || WHOLE_FORM] ??= { message: code, type: code };

  return errors;
}
