import { z } from 'zod';

import { byServerClock } from '../alerts/server-time.js';
import { ended, restateSuspension, resume, suspend, wasAnnounced } from '../alerts/suspension.js';
import { instant, latitude, longitude, text, uuid, withoutNulls } from '../fields.js';
import { LIMITS } from '../limits.js';
import { clash, forbidden, invalid } from '../sync/verdicts.js';
import { requireCoordinator, requireStaff } from './access.js';

export const ALERT_TYPES = ['emergency', 'suspend', 'resume'];

const alertSchema = z.object({
  id: uuid,
  eventId: uuid,
  type: z.enum(ALERT_TYPES),
  at: instant,
  message: text(LIMITS.shortText).nullish(),
  lat: latitude.nullish(),
  lon: longitude.nullish(),
  accuracyM: z.number().min(0).nullish(),
  fixAt: instant.nullish(),
  suspensionId: uuid.nullish(),
});

const stored = ({ payload }, { ledger }) => ledger.get('alert', payload.id);

function rowOf({ payload: { at, message, fixAt, suspensionId, ...given } }, context) {
  return {
    ...withoutNulls({ ...given, message: message || null, fixAt: fixAt && byServerClock(fixAt, context) }),
    senderId: context.actor.id,
    at: byServerClock(at, context),
    phoneAt: at,
    receivedAt: context.receivedAt,
    suspensionId: given.type === 'resume' ? suspensionId : null,
    seq: null,
    endedAt: null,
    endedBy: null,
  };
}

const STORE = { emergency: (alert, { ledger }) => ledger.put('alert', alert), suspend, resume };

const create = {
  schema: alertSchema,
  issues({ payload: { type, message, suspensionId, lat, lon } }) {
    const missing = {
      message: type === 'suspend' && !message,
      suspensionId: type === 'resume' && !suspensionId,
      lat: lat == null && lon != null,
      lon: lon == null && lat != null,
    };

    return Object.keys(missing)
      .filter((path) => missing[path])
      .map((path) => ({ path, code: 'required' }));
  },
  auditedAs: ({ type }) => (type === 'emergency' ? 'create' : type),
  locks: ({ type }) => (type === 'emergency' ? [] : ['alerts']),
  authorize: ({ payload: { type, eventId } }, context) =>
    (type === 'emergency' ? requireStaff : requireCoordinator)(eventId, context),
  verify(item, context) {
    const { type, eventId, suspensionId } = item.payload;
    const same = stored(item, context);
    const named = type === 'resume' && context.ledger.get('alert', suspensionId);

    if (same && (same.eventId !== eventId || same.senderId !== context.actor.id || same.type !== type)) {
      return clash('id_reused');
    }

    // A record may be bringing the event back under no lock of the alerts', and writing its row would delete it again.
    if (type !== 'emergency' && context.ledger.get('event', eventId)?.deleted) return clash('deleted');

    if (type === 'resume' && (named?.type !== 'suspend' || named.eventId !== eventId)) {
      return invalid([{ path: 'suspensionId', code: 'unknown_reference' }]);
    }
  },
  apply(item, context) {
    if (!stored(item, context)) STORE[item.payload.type](rowOf(item, context), context);
  },
  // With no `receivedAt` and the event left alone: nobody else knows of it yet.
  preview(item, context) {
    if (!stored(item, context)) context.ledger.put('alert', { ...rowOf(item, context), receivedAt: null });
  },
};

const end = {
  schema: z.object({ id: uuid, eventId: uuid }),
  locks: () => ['alerts'],
  authorize(item, context) {
    const { actor } = context;
    const allowed = actor.role === 'coordinator' || (stored(item, context)?.senderId ?? actor.id) === actor.id;

    return requireStaff(item.payload.eventId, context) ?? (allowed ? undefined : forbidden('not_sender'));
  },
  check(item, context) {
    const alert = stored(item, context);

    if (alert?.eventId !== item.payload.eventId) return invalid([{ path: 'id', code: 'unknown_reference' }]);

    // A team that was told to stop must be told to go on.
    if (alert.type === 'suspend' && !alert.endedAt && wasAnnounced(alert, context.ledger)) {
      return clash('must_be_resumed');
    }
  },
  apply(item, context) {
    const alert = stored(item, context);

    if (alert.endedAt) return;

    context.ledger.put('alert', ended(alert, context));
    if (alert.type === 'suspend') restateSuspension(alert.eventId, context);
  },
  preview(item, context) {
    const alert = stored(item, context);

    if (!end.check(item, context) && !alert.endedAt) context.ledger.put('alert', ended(alert, context));
  },
};

export const alert = { create, end };
