import { standingOf } from '../operations/access.js';
import { writtenRows } from './ledger.js';

const staff = () => ['staff'];
const ownerAndCoordinators = ({ userId }) => ['coordinators', `member:${userId}`];

/** The entities that phones pull, each with the groups that may read a row of it. No other row leaves the server. */
const READERS = {
  event: staff,
  course: staff,
  station: staff,
  vehicle: staff,
  checklistTemplate: staff,
  assignment: staff,
  person: staff,
  participant: staff,
  alert: staff,
  alertAnswer: staff,
  intervention: ({ authorId, stationId }) => [
    'coordinators',
    `member:${authorId}`,
    ...(stationId ? [`station:${stationId}`] : []),
  ],
  shift: ownerAndCoordinators,
  checklistRun: ownerAndCoordinators,
  review: () => ['coordinators'],
  receipt: ({ authorId }) => [`user:${authorId}`],
};

export const PULLED_ENTITIES = Object.keys(READERS);

/** The groups that a user belongs to in an event, and a short name for that set. */
export function viewerOf(user, assignment) {
  const standing = standingOf(user, assignment);
  const groups = [`user:${user.id}`];

  if (!standing) return { scope: 'none', groups };

  const scope = standing === 'coordinator' ? 'coordinators' : `station:${assignment.stationId ?? ''}`;

  return { scope, groups: [...groups, 'staff', `member:${user.id}`, scope] };
}

export const canRead = (viewer, entity, row) => READERS[entity](row).some((group) => viewer.groups.includes(group));

export const isHidden = (row) => row.deleted === true || row.status === 'discarded';

/** A row as a phone receives it. */
export function presentRow(entity, row) {
  if (!row || isHidden(row)) return null;
  if (entity === 'intervention') return row;

  const { deleted, digest, ...data } = row;

  return data;
}

export function changeOf(entity, row, eventId = entity === 'event' ? row.id : row.eventId) {
  return { eventId, entity, id: row.id, readers: READERS[entity](row), size: JSON.stringify(row).length };
}

/** What a ledger's writes add to the feed. */
export function changesOf(writes) {
  const changes = [];

  for (const entity of PULLED_ENTITIES) {
    for (const row of writtenRows(writes, entity)) {
      // A first verdict travels in the answer. Only what later became of a refused item needs a pull.
      if (entity !== 'receipt' || row.outcome) changes.push(changeOf(entity, row));
      if (entity === 'assignment') changes.push(changeOf('person', { id: row.userId }, row.eventId));
    }
  }

  return [...new Map(changes.map((change) => [change.eventId + change.entity + change.id, change])).values()];
}
