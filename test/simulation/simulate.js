import fc from 'fast-check';

import { checkServer } from './check-server.js';
import { startCrashingServer } from './crashing-server.js';
import { anyStep, runStep } from './steps.js';
import { windDown } from './wind-down.js';
import { createWorld } from './world.js';

const RACE_STEPS = 400;

async function runRace(steps, tally) {
  const host = await startCrashingServer();

  try {
    const world = await createWorld(host, tally);

    for (const step of steps) await runStep(world, step);
    await windDown(world);
    await checkServer(world);
  } finally {
    await host.stop();
  }
}

/**
 * Runs at least `steps` steps, as races of up to 400 on a database each, and gives a count of what happened. It throws
 * at the first broken promise. Each try at shrinking would cost a whole race, so a failure is replayed by its seed.
 */
export async function simulate({ seed, steps, onRace }) {
  const length = Math.min(steps, RACE_STEPS);
  const tally = {};
  const nothingIsLost = fc.asyncProperty(fc.array(anyStep, { minLength: length, maxLength: length }), async (race) => {
    await runRace(race, tally);
    onRace?.(tally);
  });
  const options = { seed, numRuns: Math.ceil(steps / length), unbiased: true, endOnFailure: true };
  const { failed, errorInstance: cause } = await fc.check(nothingIsLost, options);

  if (failed) throw new Error(`Seed ${seed}, after ${tally.steps ?? 0} steps: ${cause.message}`, { cause });

  return tally;
}
