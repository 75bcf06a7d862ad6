import fc from 'fast-check';

import { RequestFailure } from '#src/session/http.js';
import { StorageFailure } from '#src/store/slice-storage.js';

import { LINK_FAULTS } from '../support/faulty-link.js';
import { ACTIONS } from './actions.js';
import { oneOf } from './record-actions.js';

const oneTimeIn = (times, arbitrary) =>
  fc.oneof({ weight: times - 1, arbitrary: fc.constant(null) }, { weight: 1, arbitrary });

const action = fc.oneof(
  ...Object.entries(ACTIONS).map(([name, [weight]]) => ({ weight, arbitrary: fc.constant(name) })),
);

/** One act on one phone, and what goes wrong during it. `after` and `crash` count writes and SQL statements. */
export const anyStep = fc.record({
  action,
  phone: fc.nat(3),
  pick: fc.nat(9999),
  link: oneTimeIn(4, fc.array(fc.constantFrom(...LINK_FAULTS), { minLength: 1, maxLength: 2 })),
  disk: oneTimeIn(
    5,
    fc.record({
      fault: fc.constantFrom('kill', 'kill', 'failOnce', 'full', 'fullThenKill'),
      after: fc.oneof(fc.constant(0), fc.nat(6)),
    }),
  ),
  crash: oneTimeIn(15, fc.nat(20)),
});

function diskFault(world, phone, { fault, after }) {
  let writes = 0;

  return () => {
    writes += 1;
    if (writes <= after || (fault === 'failOnce' && writes > after + 1)) return;
    if (fault === 'kill') return phone.kill();

    world.count('failed writes');
    throw new Error('No space left on device');
  };
}

export async function runStep(world, step) {
  const phone = oneOf(world.phones, step.phone);
  const [, act] = ACTIONS[step.action];
  const faultsLeft = () => phone.link.faults.filter((fault) => fault !== 'none').length;
  let afterwards;

  if (step.link) phone.link.faults = [...step.link];
  world.count('link faults', faultsLeft());
  if (step.disk) phone.beforeWrite = diskFault(world, phone, step.disk);
  if (step.crash !== null) world.host.crashAfter(step.crash);

  try {
    afterwards = await act({ world, phone, pick: step.pick });
  } catch (error) {
    // These two are what a screen shows its user. Anything else is a fault in the app.
    if (!(error instanceof StorageFailure || error instanceof RequestFailure || phone.isKilled())) throw error;
  }

  await phone.rest();
  world.count('link faults', -faultsLeft());
  phone.beforeWrite = () => {};

  if (await world.host.recover()) world.count('server crashes');

  // Otherwise the next write that works would hide what a failed one had lost.
  if (step.disk?.fault === 'fullThenKill') phone.kill();

  if (phone.isKilled()) {
    // The first request fails as often as not, so that what the kill left half done meets the steps that follow.
    phone.link.faults = step.pick % 2 === 0 ? ['lostRequest'] : [];
    world.count('app kills');
    await phone.launch();
  }

  await afterwards?.();
  world.count('steps');
}
