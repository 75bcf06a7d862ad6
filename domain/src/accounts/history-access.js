import { z } from 'zod';

import { ACCESS_REASONS } from '../clinical/vocabulary.js';
import { text, uuid } from '../fields.js';
import { LIMITS } from '../limits.js';
import { MINUTE_MS } from '../time-units.js';

export const MIN_JUSTIFICATION_LENGTH = 20;
export const HISTORY_ACCESS_MS = 15 * MINUTE_MS;

/** Padding with spaces or invisible characters does not make a justification longer. */
export const justificationLength = (justification) =>
  [...justification.replace(/[\s\u200b-\u200f\u2060]+/g, ' ').trim()].length;

export const historyAccessSchema = z.object({
  participantId: uuid,
  reasonCategory: z.enum(ACCESS_REASONS),
  justification: text(LIMITS.shortText).refine(
    (value) => justificationLength(value) >= MIN_JUSTIFICATION_LENGTH,
    'justification_too_short',
  ),
});
