import { hash as digest } from 'node:crypto';

import { canonicalJson } from '#server/sealing/canonical-json.js';

export const FIRST_PREV_HASH = '0'.repeat(64);

export const hashEntry = (prevHash, entry) => digest('sha256', prevHash + canonicalJson(entry));
