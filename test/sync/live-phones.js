import { selectIsLive } from '#src/store/live-slice.js';

import { until } from '../support/until.js';

/** Makes on a phone, at its own time, the item that test/support/alert-items.js describes. Gives the phone's item. */
export function submitOn(phone, { entity, op, payload }) {
  return phone.workspace().submit(entity, op, { ...payload, at: new Date(phone.device.clock.now()).toISOString() });
}

export async function untilLive(phone) {
  await until(() => selectIsLive(phone.state()));
  await phone.rest();
}

/** From now on the phone's requests hang, so that it learns only what its socket tells it. */
export const stallRequests = ({ link }) => (link.faults = Array(20).fill('slowRequest'));
