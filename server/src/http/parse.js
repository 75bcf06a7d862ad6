import { uuid, validate } from '@staffetta/domain/fields';

import { ApiError } from './api-error.js';

/** A request with no body is read as an empty one, so that the answer names each missing field. */
export function parse(schema, input = {}) {
  const { value, issues } = validate(schema, input);

  if (issues) throw new ApiError(422, 'invalid', { issues });

  return value;
}

/** An address with a malformed id names nothing. */
export function parseId(id) {
  const { value } = validate(uuid, id);

  if (!value) throw new ApiError(404, 'not_found');

  return value;
}

/** A search form sends its empty fields too, and they mean "any". */
export const parseQuery = (schema, query) =>
  parse(schema, Object.fromEntries(Object.entries(query).filter(([, value]) => value !== '')));
