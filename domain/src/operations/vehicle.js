import { requiredText } from '../fields.js';
import { LIMITS } from '../limits.js';
import { setupEntity } from './setup-entity.js';

export const vehicle = setupEntity('vehicle', {
  required: { callSign: requiredText(LIMITS.name), type: requiredText(LIMITS.name) },
});
