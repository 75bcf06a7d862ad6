import { z } from 'zod';

import { instant, latitude, longitude, uuid } from '../fields.js';

export const REALTIME_PATH = '/realtime';
export const MOST_FRAME_BYTES = 4096;

/** Why the server closed a socket. After any of them a phone connects again. */
export const CLOSE_CODES = {
  shuttingDown: 1001,
  tryLater: 1013,
  unauthenticated: 4401,
  unassigned: 4403,
  tooManyFrames: 4429,
};

export const phoneFrameSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('auth'), token: z.string() }),
  z.object({ type: z.literal('ping') }),
  z.object({ type: z.literal('missed') }),
  z.object({ type: z.literal('watch'), eventId: uuid.nullable() }),
  z.object({ type: z.literal('position'), eventId: uuid, lat: latitude, lon: longitude, at: instant }),
]);

/** Null for text that is not JSON. */
export function readFrame(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}
