import { PAGE_ROWS } from '@staffetta/domain/sync/request';
import { randomBytes } from 'node:crypto';

import { findAssignment } from './access.js';

/** What the domain's `answerPull` reads. */
export function createFeed(tables) {
  const stamp = randomBytes(4).toString('hex');
  const latest = new Map();
  let head = 0;

  const unread = ({ eventId, seq, floor, groups }) =>
    [...latest.values()]
      .filter((change) => change.eventId === eventId && change.readers.some((group) => groups.includes(group)))
      .filter((change) => change.seq > seq && (change.seq > floor || change.entity === 'intervention'))
      .sort((one, other) => one.seq - other.seq);

  return {
    publish: (change) => latest.set(change.eventId + change.entity + change.id, { ...change, seq: (head += 1) }),
    findReader: ({ eventId, userId, cursor }) => ({
      assignment: findAssignment(tables, eventId, userId),
      genuine: cursor?.stamp === stamp && cursor.head <= head,
    }),
    read: (position) => ({ head, stamp, changes: unread(position).slice(0, PAGE_ROWS) }),
    countUnread: (position) => unread(position).length,
    stillCurrent: (records) =>
      records
        .filter(({ id, revision }) => tables.get('intervention', id).revision === revision)
        .map(({ revision }) => revision),
    loadRows: (entity, ids) => ids.map((id) => tables.get(entity, id)),
  };
}
