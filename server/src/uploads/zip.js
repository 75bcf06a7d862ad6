import { LIMITS } from '@staffetta/domain/limits';
import { unzipSync } from 'fflate';

import { ApiError } from '#server/http/api-error.js';

export const isZip = (bytes) => Buffer.from('PK\x03\x04').equals(bytes.subarray(0, 4));

/** The entries that are `wanted`, by name. fflate never inflates one past the size that it declares. */
export function unzip(bytes, wanted) {
  let room = LIMITS.inflatedFileBytes;

  function filter({ name, originalSize }) {
    room -= originalSize;
    if (room < 0) throw new ApiError(413, 'file_too_heavy');

    return wanted(name);
  }

  try {
    return unzipSync(bytes, { filter });
  } catch (error) {
    throw error instanceof ApiError ? error : new ApiError(422, 'file_damaged');
  }
}
