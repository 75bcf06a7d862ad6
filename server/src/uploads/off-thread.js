import { once } from 'node:events';
import { parentPort, Worker, workerData } from 'node:worker_threads';

import { ApiError } from '#server/http/api-error.js';

const TIME_LIMIT_MS = 60_000;
const HEAP_LIMIT_MB = 768;

let lastTurn = Promise.resolve();

async function run(script, input) {
  const worker = new Worker(script, {
    workerData: input,
    execArgv: [],
    resourceLimits: { maxOldGenerationSizeMb: HEAP_LIMIT_MB },
  });

  try {
    const [{ value, refusal }] = await once(worker, 'message', { signal: AbortSignal.timeout(TIME_LIMIT_MS) });

    if (refusal) throw new ApiError(refusal.status, refusal.code, refusal.extra);

    return value;
  } catch (error) {
    throw ['ERR_WORKER_OUT_OF_MEMORY', 'ABORT_ERR'].includes(error.code) ? new ApiError(413, 'file_too_heavy') : error;
  } finally {
    await worker.terminate();
  }
}

/** Reads a file in a thread of its own, so that no alert waits for it, and one at a time, so that memory is bounded. */
export function readOffThread(script, input) {
  const reading = lastTurn.then(() => run(script, input));

  lastTurn = Promise.allSettled([reading]).then(() => {});

  return reading;
}

/** The whole of a `script`: `read` takes its input, and returns a value or throws an ApiError. */
export async function answerWith(read) {
  try {
    parentPort.postMessage({ value: await read(workerData) });
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;

    parentPort.postMessage({ refusal: { ...error } });
  }
}
