import { demoCourseForm } from '../../../dev/demo/course.js';

const allowed = ['coordinator'];

export const routes = {
  'POST /events/:id/course': { allowed, prepare: ({ event }) => ({ params: event, body: demoCourseForm() }) },
};
