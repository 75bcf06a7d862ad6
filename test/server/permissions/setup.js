import { randomUUID } from 'node:crypto';

import { SIGNED_IN } from './callers.js';

const allowed = ['coordinator'];

const putAndDelete = (entity, fieldsOf) => ({
  [`${entity}.put`]: { allowed, prepare: fieldsOf },
  [`${entity}.delete`]: { allowed, prepare: async (scene) => scene.put(entity, await fieldsOf(scene)) },
});

export const routes = {
  'GET /events': { allowed: SIGNED_IN },
};

export const operations = {
  'event.put': { allowed, prepare: ({ eventFields }) => eventFields },
  'event.delete': {
    allowed,
    async prepare({ put, eventFields, operator }) {
      const event = await put('event', { ...eventFields, id: randomUUID() });

      await put('assignment', { eventId: event.id, userId: operator.id });

      return event;
    },
  },
  ...putAndDelete('station', ({ stationFields }) => stationFields),
  ...putAndDelete('vehicle', () => ({ callSign: 'Alfa 2', type: 'ambulance' })),
  ...putAndDelete('checklistTemplate', () => ({ stationType: 'aed', items: [{ id: randomUUID(), label: 'Razor' }] })),
  ...putAndDelete('participant', () => ({ bib: randomUUID().slice(0, 8), name: 'Sara Conti' })),
  ...putAndDelete('assignment', async ({ server }) => ({ userId: (await server.signedIn('operator')).id })),
};
