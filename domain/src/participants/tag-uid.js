import { z } from 'zod';

/** Upper-case hex without separators. Android reads an ISO 15693 UID backwards; it is kept with its E0 byte first. */
export function normaliseTagUid(text) {
  const hex = text.replace(/[\s:.-]/g, '').toUpperCase();
  const backwards = hex.length === 16 && hex.endsWith('E0') && !hex.startsWith('E0');

  return backwards ? hex.match(/../gs).reverse().join('') : hex;
}

export const tagUid = z
  .string()
  .overwrite(normaliseTagUid)
  .regex(/^([0-9A-F]{2}){4,16}$/);
