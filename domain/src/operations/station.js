import { z } from 'zod';

import { STATION_TYPES } from '../clinical/vocabulary.js';
import { latitude, longitude, requiredText } from '../fields.js';
import { LIMITS } from '../limits.js';
import { setupEntity } from './setup-entity.js';

export const STATION_DEFAULTS = { radiusM: 200, active: true };

export const station = setupEntity('station', {
  required: { name: requiredText(LIMITS.name), type: z.enum(STATION_TYPES), lat: latitude, lon: longitude },
  optional: { radiusM: z.int().min(1).max(100_000), active: z.boolean() },
  defaults: STATION_DEFAULTS,
});
