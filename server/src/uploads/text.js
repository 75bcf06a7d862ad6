import chardet from 'chardet';
import iconv from 'iconv-lite';

import { ApiError } from '#server/http/api-error.js';

export function textOf(bytes) {
  const text = iconv.decode(bytes, chardet.detect(bytes));

  if (!text.trim()) throw new ApiError(422, 'file_empty');

  return text;
}
