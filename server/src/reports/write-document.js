import { MINUTE_MS } from '@staffetta/domain/time-units';
import { Piscina } from 'piscina';

import { ApiError } from '#server/http/api-error.js';

const TIME_LIMIT_MS = 50_000;

// The thread lingers, because loading pdfkit and its fonts costs several times what a document does.
const thread = new Piscina({
  filename: new URL('worker.js', import.meta.url).href,
  name: 'write',
  minThreads: 0,
  maxThreads: 1,
  idleTimeout: 10 * MINUTE_MS,
  execArgv: [],
  resourceLimits: { maxOldGenerationSizeMb: 512 },
});

/** A document's bytes. It is made off the main thread, so that no alert waits for it. */
export const writeDocument = (job) =>
  thread.run(job, { signal: AbortSignal.timeout(TIME_LIMIT_MS) }).catch((error) => {
    const isTooLong = error.name === 'AbortError' || error.code === 'ERR_WORKER_OUT_OF_MEMORY';

    throw isTooLong ? new ApiError(413, 'document_too_long') : error;
  });
