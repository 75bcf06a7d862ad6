import { LIMITS } from '@staffetta/domain/limits';
import { gzipSync, strToU8 } from 'fflate';

const BEST_GZIP_RATIO = 12;

function leadingItems(items, maxLength) {
  const texts = [];
  let length = 0;

  for (const item of items.slice(0, LIMITS.requestItems)) {
    const text = JSON.stringify(item);

    length += text.length;
    if (length > maxLength && texts.length > 0) break;
    texts.push(text);
  }

  return texts;
}

/**
 * The gzipped body for as many leading `items` as fit `maxBytes`, and always at least one. `fields` are the request's
 * others. Gives `{ body, items }`.
 */
export function packBatch(items, fields, maxBytes) {
  let texts = leadingItems(items, maxBytes * BEST_GZIP_RATIO);

  for (;;) {
    const body = gzipSync(strToU8(`{"items":[${texts}],${JSON.stringify(fields).slice(1)}`), { mtime: 0 });

    if (body.length <= maxBytes || texts.length <= 1) return { body, items: items.slice(0, texts.length) };

    texts = texts.slice(0, Math.max(1, Math.floor((texts.length * maxBytes * 0.95) / body.length)));
  }
}
