import { WHOLE_FORM } from '#src/forms/schema-resolver.js';

/** The domain's issues as react-hook-form's errors, for a form with no nested fields. A field's first issue wins. */
export const toFormErrors = (issues) =>
  Object.fromEntries(issues.toReversed().map(({ code, path }) => [path || WHOLE_FORM, { message: code, type: code }]));
