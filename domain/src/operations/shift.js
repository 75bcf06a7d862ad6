import { z } from 'zod';

import { wasSuspendedAt } from '../alerts/suspension.js';
import { instant, latitude, longitude, text, uuid, withoutNulls } from '../fields.js';
import { isLocated } from '../geo.js';
import { LIMITS } from '../limits.js';
import { openReview } from '../reviews/review-rows.js';
import { placeInZone } from '../shifts/zone.js';
import { clash, invalid } from '../sync/verdicts.js';
import { assignmentOf, requireReferences, requireStaff } from './access.js';

const FIX = ['lat', 'lon', 'accuracyM'];

const schema = z.object({
  id: uuid,
  eventId: uuid,
  kind: z.enum(['in', 'out']),
  at: instant,
  stationId: uuid.nullish(),
  lat: latitude.nullish(),
  lon: longitude.nullish(),
  accuracyM: z.number().min(0).nullish(),
  note: text(LIMITS.shortText).nullish(),
  knownZone: z.object({ lat: latitude, lon: longitude, radiusM: z.int().min(1) }).nullish(),
});

const isStored = ({ payload }, { ledger }) => Boolean(ledger.get('shift', payload.id));

function rowOf({ payload: { knownZone, note, ...given } }, { ledger, actor, receivedAt }) {
  const stationId = given.stationId ?? assignmentOf(ledger, given.eventId, actor.id)?.stationId ?? null;

  return {
    ...withoutNulls({ ...given, note: note || null }),
    ...placeInZone(given, ledger.get('station', stationId)),
    stationId,
    locationMissing: !isLocated(given),
    userId: actor.id,
    receivedAt,
    seq: ledger.where('shift', given.eventId, 'userId', actor.id).length + 1,
  };
}

const create = {
  schema,
  issues({ payload }) {
    const lacking = FIX.filter((field) => payload[field] == null);
    const isUnlocatedOut = payload.kind === 'out' && payload.lat == null && payload.lon == null;

    return isUnlocatedOut ? [] : lacking.map((path) => ({ path, code: 'required' }));
  },
  authorize: ({ payload }, context) => requireStaff(payload.eventId, context),
  check({ payload }, { ledger }) {
    const station = ledger.get('station', payload.stationId);
    // A station can be moved while a phone is offline. The record is then flagged, but nobody was asked for a note.
    const zones = station?.eventId === payload.eventId ? [station, payload.knownZone ?? station] : [null];

    if (!payload.note && zones.every((zone) => placeInZone(payload, zone).outOfZone)) {
      return invalid([{ path: 'note', code: 'required' }]);
    }
  },
  auditedAs: ({ kind }) => (kind === 'in' ? 'clockIn' : 'clockOut'),
  verify(item, context) {
    const { at, eventId, kind } = item.payload;

    if (isStored(item, context)) return clash('id_reused');
    if (kind === 'in' && wasSuspendedAt(context.ledger, eventId, at)) return clash('event_suspended');

    return requireReferences(item.payload, ['station'], context);
  },
  apply(item, context) {
    const row = rowOf(item, context);
    // The review only names the record, so that the coordinates are kept in one place.
    const subject = { eventId: row.eventId, entity: 'shift', entityId: row.id };

    context.ledger.put('shift', row);
    if (row.outOfZone) openReview('out_of_zone', subject, context);
    if (row.locationMissing) openReview('shift_unlocated', subject, context);
  },
  preview(item, context) {
    if (!isStored(item, context)) context.ledger.put('shift', { ...rowOf(item, context), receivedAt: null });
  },
};

export const shift = { create };
