import { randomUUID } from 'node:crypto';

import { STAFF } from './callers.js';

const now = () => new Date().toISOString();

export const routes = {
  'GET /participants/:id/care': {
    allowed: STAFF,
    audited: true,
    prepare: ({ participant }) => ({ params: participant }),
  },
};

export const operations = {
  'shift.create': { allowed: STAFF, prepare: () => ({ kind: 'out', at: now() }) },
  'checklistRun.create': {
    allowed: STAFF,
    async prepare({ coordinator, station, store }) {
      const items = [{ id: randomUUID(), label: 'Radio' }];
      const template = await store(coordinator, 'checklistTemplate', 'put', { stationType: 'aed', items });

      return { templateId: template.id, stationId: station.id, at: now(), results: [] };
    },
  },
};
