import iconv from 'iconv-lite';
import { chardet } from 'jschardet';

import { ApiError } from '#server/http/api-error.js';

// Names are no language, so among all encodings a list in capitals can pass for Hebrew.
const includeEncodings = ['utf-8', 'utf-16', 'utf-16-le', 'utf-16-be', 'cp1252'];

/** Null for a file that is not text. */
export function textOf(bytes) {
  const { encoding } = chardet.detect(bytes, { includeEncodings, maxBytes: bytes.length });
  const text = encoding && iconv.decode(bytes, encoding);

  if (text?.trim() === '') throw new ApiError(422, 'file_empty');

  return text;
}
