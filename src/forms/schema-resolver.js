import { toNestErrors } from '@hookform/resolvers';
import { validate } from '@staffetta/domain/fields';

import { toFormErrors } from './form-errors.js';

/**
 * A react-hook-form resolver over a domain schema. `toInput` turns what was typed into what the schema takes. Messages
 * are codes, worded as they are drawn, so that an error on show follows a change of language.
 */
export const schemaResolver =
  (schema, toInput = (values) => values) =>
  (values, context, options) => {
    const { issues, value } = validate(schema, toInput(values, context));

    if (!issues) return { errors: {}, values: value };

    return { errors: toNestErrors(toFormErrors(issues), options), values: {} };
  };
