import { z } from 'zod';

import { instant, orEmpty, uuid } from '../fields.js';
import { LIMITS } from '../limits.js';
import { fromColumns } from './columns.js';

/** Compressed bytes in a batch or a page: about five seconds of a 100 kbit/s link, a third of the timeout. */
export const FULL_LOAD_BYTES = 64 * 1024;
export const LEAST_LOAD_BYTES = 2 * 1024;

export const PAGE_ROWS = 2000;

const GZIP_RATIO = 4.5;
const NO_EVENT = '00000000-0000-0000-0000-000000000000';

const itemList = z.array(z.unknown()).max(LIMITS.requestItems);

function readColumns(input, { issues }) {
  const { items, code } = fromColumns(input);

  if (code) issues.push({ code: 'custom', message: code, input });

  return items;
}

// A pull never fails its request: a malformed one reads as a pull of nothing, from a cursor nobody gave.
export const syncRequestSchema = z
  .object({
    items: orEmpty(itemList),
    columns: z.unknown().transform(readColumns).pipe(itemList).nullish(),
    sentAt: instant.nullish().catch(null),
    pull: z
      .object({
        eventId: uuid.catch(NO_EVENT),
        cursor: z.string().nullish().catch(''),
        maxBytes: z.int().min(LEAST_LOAD_BYTES).max(FULL_LOAD_BYTES).catch(FULL_LOAD_BYTES),
      })
      .nullish()
      .catch(null),
  })
  .refine(({ items, columns }) => !columns || items.length === 0, { message: 'malformed', path: ['columns'] })
  .transform(({ columns, ...request }) => (columns ? { ...request, items: columns } : request));

/** The leading changes that fit one answer, and always at least one. */
export function pageOf(changes, maxBytes) {
  let room = maxBytes * GZIP_RATIO;
  const end = changes.findIndex((change, index) => (room -= change.size) < 0 && index > 0);

  return end === -1 ? changes : changes.slice(0, end);
}
