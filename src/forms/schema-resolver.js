import { toNestErrors } from '@hookform/resolvers';
import { validate } from '@staffetta/domain/fields';

/** Where an issue about the form as a whole goes. Not `root`, which react-hook-form clears before it submits. */
export const WHOLE_FORM = 'form';

/**
 * A react-hook-form resolver over a domain schema. `toInput` turns what was typed into what the schema takes. Messages
 * are codes, worded as they are drawn, so that an error on show follows a change of language.
 */
export const schemaResolver =
  (schema, toInput = (values) => values) =>
  (values, context, options) => {
    const { issues, value } = validate(schema, toInput(values, context));

    if (!issues) return { errors: {}, values: value };

    const errors = {};

    for (const { code, path } of issues) errors[path || WHOLE_FORM] ??= { message: code, type: code };

    return { errors: toNestErrors(errors, options), values: {} };
  };
