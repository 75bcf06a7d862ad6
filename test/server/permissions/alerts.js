import { randomUUID } from 'node:crypto';

import { SIGNED_IN, STAFF } from './callers.js';

const emergency = () => ({ type: 'emergency', at: new Date().toISOString() });
const raised = ({ store, operator }) => store(operator, 'alert', 'create', emergency());

export const routes = {
  'POST /me/device': { allowed: SIGNED_IN, prepare: () => ({ body: { token: randomUUID() } }) },
};

export const operations = {
  'alert.create': { allowed: STAFF, prepare: emergency },
  'alert.end': { allowed: ['operator', 'coordinator'], prepare: raised },
  'alertAnswer.create': {
    allowed: STAFF,
    async prepare(scene) {
      const { id, at } = await raised(scene);

      return { alertId: id, answer: 'going', at };
    },
  },
};
