import { act } from '@testing-library/react-native';

import { openHome } from '../support/steps.js';

export const openLiveHome = (person, options) => openHome(person, { live: true, ...options });

export const secondsAgo = (race, seconds) => new Date(race.server.clock.now() - seconds * 1000).toISOString();

/** Sends an item of test/support/alert-items.js from someone else's phone, and gives it back. */
export async function sendAs(race, person, item) {
  await act(async () => (await race.api.signIn(race[person])).send([item]));

  return item;
}
