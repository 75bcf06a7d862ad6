import iconv from 'iconv-lite';
import { chardet } from 'jschardet';

import { ApiError } from '#server/http/api-error.js';

// Names are no language. With more code pages to choose from, a plain Spanish list can pass for Czech or for a Mac's.
const includeEncodings = ['utf-8', 'utf-16', 'utf-16-le', 'utf-16-be', 'cp1252'];

export const encodingOf = (bytes) => chardet.detect(bytes, { includeEncodings, maxBytes: bytes.length }).encoding;

/** Null for a file that is not text. */
export function textOf(bytes, encoding = encodingOf(bytes)) {
  const text = encoding && iconv.decode(bytes, encoding);

  if (text?.trim() === '') throw new ApiError(422, 'file_empty');

  return text;
}
