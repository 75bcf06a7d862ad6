import { LIMITS } from '@staffetta/domain/limits';
import { toColumns } from '@staffetta/domain/sync/columns';
import { gzipSync, strToU8 } from 'fflate';

const BEST_GZIP_RATIO = 12;
// With fewer items, columns save less than a packet or two.
const COLUMNS_FROM = 32;

function leadingItems(items, maxLength) {
  const allowed = items.slice(0, LIMITS.requestItems);
  let room = maxLength;
  const end = allowed.findIndex((item, index) => (room -= JSON.stringify(item).length) < 0 && index > 0);

  return end === -1 ? allowed : allowed.slice(0, end);
}

/**
 * The gzipped body for as many leading items as fit `maxBytes`, and always at least one. `fields` are the request's
 * others. Gives `{ body, items }`.
 */
export function packBatch(ready, fields, maxBytes) {
  let items = leadingItems(ready, maxBytes * BEST_GZIP_RATIO);

  for (;;) {
    const load = items.length < COLUMNS_FROM ? { items } : { columns: toColumns(items) };
    const body = gzipSync(strToU8(JSON.stringify({ ...load, ...fields })), { mtime: 0 });

    if (body.length <= maxBytes || items.length <= 1) return { body, items };

    items = items.slice(0, Math.max(1, Math.floor((items.length * maxBytes * 0.95) / body.length)));
  }
}
