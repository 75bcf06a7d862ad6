import { randomUUID } from 'node:crypto';

import { demoCourseForm } from '../../../dev/demo/course.js';
import { fileForm } from '../../support/file-form.js';

const allowed = ['coordinator'];

export const routes = {
  'POST /events/:id/course': { allowed, prepare: ({ event }) => ({ params: event, body: demoCourseForm() }) },
  'POST /events/:id/participants/import': {
    allowed,
    prepare: ({ event }) => ({ params: event, body: fileForm('Bib,Name\n7001,Sara Conti\n') }),
  },
  'DELETE /events/:id/histories': {
    allowed,
    async prepare({ put, eventFields, operator }) {
      const event = await put('event', { ...eventFields, id: randomUUID(), status: 'closed' });

      await put('assignment', { eventId: event.id, userId: operator.id });

      return { params: event };
    },
  },
};
