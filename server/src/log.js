import { pino } from 'pino';

// An error's message and fields can quote what caused it: a row from PostgreSQL, a piece of a body from JSON.parse.
function withoutValues(error) {
  return {
    type: error.constructor.name,
    code: error.code,
    table: error.table,
    constraint: error.constraint,
    stack: error.stack?.replace(error.message, '').match(/(?<=^ +at ).+/gm),
  };
}

/** Log an error as `{ err }`, with a message of your own: only its kind and its place are written. */
export const createLog = (destination) => pino({ serializers: { err: withoutValues } }, destination);
