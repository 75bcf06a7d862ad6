import { z } from 'zod';

/** Copied by hand, so case and spaces make no difference, and the first 16 digits are enough. */
const notedHead = z
  .string()
  .overwrite((value) => value.replace(/[\s-]/g, '').toLowerCase())
  .regex(/^([0-9a-f]{16,64})?$/, 'not_a_hash');

export const notedHeadsSchema = z.object({ auditHead: notedHead, accessLogHead: notedHead }).partial();
