import { PULLED_ENTITIES } from './feed.js';

// seq: every change up to it was sent. floor: so was every change up to it, records apart, which a phone gets again
// after a change of station. head and stamp name the feed's last commit, which a restored database may never have made.
const CURSOR = /^(\d{1,15})\.(\d{1,15})\.(\d{1,15})\.(\w*)\.([\w:-]+)$/;

export const writeCursor = ({ seq, floor, head, stamp, scope }) =>
  [seq, floor > seq ? floor : 0, head, stamp, scope].join('.');

export function readCursor(text) {
  const [, seq, floor, head, stamp, scope] = CURSOR.exec(text ?? '') ?? [];

  return scope ? { seq: Number(seq), floor: Number(floor), head: Number(head), stamp, scope } : null;
}

/** Where a pull starts and what it replaces. `genuine` says whether this database made the commit the cursor names. */
export function resumePoint(text, { scope, genuine }) {
  const cursor = genuine ? readCursor(text) : null;

  if (cursor?.scope === scope) return { seq: cursor.seq, floor: cursor.floor, reset: [] };

  if ([cursor?.scope, scope].every((name) => name?.startsWith('station:'))) {
    return { seq: 0, floor: Math.max(cursor.seq, cursor.floor), reset: ['intervention'] };
  }

  return { seq: 0, floor: 0, reset: text == null && scope !== 'none' ? [] : PULLED_ENTITIES };
}
