import { MINUTE_MS } from '@staffetta/domain/time-units';

const FIRST_DELAY_MS = 2000;

const LONGEST_DELAY_MS = 5 * MINUTE_MS;

/** Doubles with each failure. The jitter keeps a whole race from retrying in step when the server returns. */
export function backOffMs(failures, randomBytes, longest = LONGEST_DELAY_MS) {
  const full = Math.min(longest, FIRST_DELAY_MS * 2 ** (failures - 1));

  return Math.round(full * (1 - randomBytes(1)[0] / 1024));
}
