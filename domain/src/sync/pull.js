import { followsFromItem } from '../records/revision.js';
import { readCursor, resumePoint, writeCursor } from './cursor.js';
import { presentRow, viewerOf } from './feed.js';
import { PAGE_ROWS, pageOf } from './request.js';

/** The records that a request has just stored, and that its sender can rebuild from their own items. */
export function rebuildableRecords(submissions, writes) {
  return submissions.flatMap(({ item }) => {
    const record = item?.entity === 'intervention' && writes.get('intervention')?.get(item.payload.id);

    return record && record.revision === item.id && followsFromItem(record, item) ? [record] : [];
  });
}

async function withData(page, feed) {
  const rows = new Map();

  for (const entity of new Set(page.map((change) => change.entity))) {
    const ids = page.filter((change) => change.entity === entity).map(({ id }) => id);

    for (const row of await feed.loadRows(entity, ids)) rows.set(entity + row.id, row);
  }

  // A damaged row is passed over. Failing would stop every phone at it for ever, and `null` would delete their copies.
  return page
    .filter(({ entity, id }) => !rows.get(entity + id)?.damaged)
    .map(({ entity, id }) => ({ entity, id, data: presentRow(entity, rows.get(entity + id)) }));
}

/**
 * One page of what changed for `user`. Of the `rebuildable` records, those still current are left out, and their
 * revisions come back as `leftOut`. `feed` reads the store:
 *
 * - `findReader({ eventId, userId, cursor })` → `{ assignment, genuine }`
 * - `read(position)` → `{ head, stamp, changes }`, at most PAGE_ROWS; `countUnread(position)`
 * - `stillCurrent(records)` → their revisions that are; `loadRows(entity, ids)`
 */
export async function answerPull({ eventId, cursor, maxBytes }, { user, rebuildable, feed }) {
  const { assignment, genuine } = await feed.findReader({ eventId, userId: user.id, cursor: readCursor(cursor) });
  const { scope, groups } = viewerOf(user, assignment);
  const { seq: from, floor, reset } = resumePoint(cursor, { scope, genuine });
  const { head, stamp, changes } = await feed.read({ eventId, seq: from, floor, groups });

  // Asked after reading the feed: a revision that is current now was current then, so the cursor skips nothing newer.
  const own = scope === 'none' ? [] : rebuildable.filter((record) => record.eventId === eventId);
  const leftOut = new Set(own.length > 0 ? await feed.stillCurrent(own) : []);
  const skipped = new Set(own.filter(({ revision }) => leftOut.has(revision)).map(({ id }) => id));

  const wanted = changes.filter(({ entity, id }) => entity !== 'intervention' || !skipped.has(id));
  const page = pageOf(wanted, maxBytes);
  const cutShort = page.length < wanted.length;
  const more = cutShort || changes.length === PAGE_ROWS;
  const seq = more ? (cutShort ? page : changes).at(-1).seq : head;

  return {
    leftOut,
    changes: await withData(page, feed),
    cursor: writeCursor({ seq, floor, head, stamp, scope }),
    more,
    reset,
    ...(!genuine && readCursor(cursor)?.head > 0 && { restored: true }),
    ...(more && { remaining: await feed.countUnread({ eventId, seq, floor, groups }) }),
  };
}

const NO_PULL = { leftOut: new Set(), changes: [], cursor: null, more: false, reset: [] };

/** In place of a page that could not be read. It leaves the caller where they were, with more to ask for. */
export const failedPull = ({ cursor = null }) => ({ ...NO_PULL, cursor, more: true, pullFailed: true });

export function syncAnswer({ results, pulled = NO_PULL, serverTime }) {
  const { leftOut, ...page } = pulled;
  const mark = (result) =>
    !result.error && leftOut.has(result.id.toLowerCase()) ? { ...result, leftOut: true } : result;

  return { results: results.map(mark), ...page, serverTime };
}
