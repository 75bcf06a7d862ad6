import { fromColumns } from '@staffetta/domain/sync/columns';

/** A request's JSON, with a backlog's columns read back into `items`. */
export function readRequest(json) {
  const body = JSON.parse(json);

  if (!body?.columns?.lengths) return body;

  const { columns, ...fields } = body;

  return { ...fromColumns(columns), ...fields };
}
