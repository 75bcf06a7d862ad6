import { randomUUID } from 'node:crypto';

import { outboxItem } from '../../dev/race-client.js';

export const LANDSLIDE = "Frana sull'alpe";

export const minutesAgo = (minutes) => new Date(Date.now() - minutes * 60_000).toISOString();

const create = (entity, eventId, fields) =>
  outboxItem(entity, 'create', { id: randomUUID(), eventId, at: minutesAgo(0), ...fields });

export const emergency = (eventId, fields) => create('alert', eventId, { type: 'emergency', ...fields });

export const suspension = (eventId, fields) =>
  create('alert', eventId, { type: 'suspend', message: LANDSLIDE, ...fields });

// These take the item that raised the alert.

export const resumption = ({ payload: { id, eventId } }) =>
  create('alert', eventId, { type: 'resume', suspensionId: id });

export const ending = ({ payload: { id, eventId } }) => outboxItem('alert', 'end', { id, eventId });

export const answerTo = ({ payload: { id, eventId } }, answer) =>
  create('alertAnswer', eventId, { alertId: id, answer });
