import { waitFor } from '@testing-library/react-native';

import { openHome, press } from '../support/steps.js';

/** The coordinator's phone on the hub, or on the step whose row `step` matches. */
export async function openSetup(step, options) {
  const scene = await openHome('elena', options);

  await press(/^Setup/);
  if (step) await press(step);

  return scene;
}

export async function stored(race, entity) {
  const { changes } = await race.elena.api.pull(race.event.id);

  return changes.filter((change) => change.entity === entity && change.data).map(({ data }) => data);
}

export const expectStored = (race, entity, fields) =>
  waitFor(async () => expect(await stored(race, entity)).toContainEqual(expect.objectContaining(fields)));

export const onDisk = ({ services }) =>
  [...services.disks.values()].flatMap(({ values }) => [...values.values()]).join();
