import { answerWith } from '#server/uploads/off-thread.js';

import { readStartList } from './read-start-list.js';

await answerWith(readStartList);
