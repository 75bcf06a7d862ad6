import { placeOf } from './record-schema.js';

export const isClosed = (record) => record?.status === 'closed' || record?.status === 'amended';

export const isClosing = ({ op, payload }) =>
  op === 'close' || op === 'amend' || (op === 'settle' && Boolean(payload.closedAt) && !payload.staysDraft);

function statusAfter(item, base) {
  if (isClosed(base)) return 'amended';
  if (isClosing(item)) return 'closed';

  return item.op === 'discard' ? 'discarded' : 'draft';
}

function placeAfter(payload, earlier) {
  if (!earlier) return placeOf(payload);

  const takesFix = earlier.locationMissing && !isClosed(earlier);

  return placeOf(takesFix ? { ...payload, stationId: earlier.stationId } : earlier);
}

/** The whole record that an item makes out of `base`, the revision it was edited from. */
export function reviseRecord(item, { base, current = base, actorId, receivedAt }) {
  const { stationId, lat, lon, accuracyM, closedAt, settles, staysDraft, ...record } = item.payload;

  Object.assign(record, placeAfter(item.payload, base ?? current), {
    authorId: current?.authorId ?? actorId,
    status: statusAfter(item, base),
    version: isClosed(base) ? base.version + 1 : 1,
    revision: item.id,
    baseRevision: record.baseRevision ?? null,
    savedBy: actorId,
    savedAt: item.createdAt,
    receivedAt,
  });

  if (isClosed(record)) record.closedAt = closedAt ?? (isClosed(base) ? base.closedAt : item.createdAt);
  // A draft copied from paper can have its end time already. Only its status says whether a record is closed.
  else if (closedAt) record.closedAt = closedAt;

  if (settles && item.op === 'settle') record.settles = settles;

  return record;
}

/** Whether the sender can rebuild `record` from its item alone, in which case the answer leaves it out. */
export function followsFromItem(record, item) {
  const rebuilt = reviseRecord(item, { actorId: record.savedBy, receivedAt: record.receivedAt });
  const isSame = (field) => rebuilt[field] === record[field];

  return Object.keys(rebuilt).every(isSame) && Object.keys(record).every(isSame);
}
