import { answerWith } from '#server/uploads/off-thread.js';

import { readCourse } from './read-course.js';

await answerWith(readCourse);
