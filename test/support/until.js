import { setTimeout } from 'node:timers/promises';

/** Gives the first truthy value of `read()`, for something that happens with no promise to wait on. */
export async function until(read) {
  for (let tries = 0; tries < 2000; tries += 1) {
    const value = await read();

    if (value) return value;
    await setTimeout(10);
  }

  throw new Error(`This never became true: ${read}`);
}
