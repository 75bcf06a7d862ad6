import { act, fireEventAsync, screen } from '@testing-library/react-native';

import { openHome } from '../shell/steps.js';

export const openLiveHome = (person, options) => openHome(person, { live: true, ...options });

export const secondsAgo = (race, seconds) => new Date(race.server.clock.now() - seconds * 1000).toISOString();

/** Sends an item of test/support/alert-items.js from someone else's phone, and gives it back. */
export async function sendAs(race, person, item) {
  await act(async () => (await race.api.signIn(race[person])).send([item]));

  return item;
}

export async function rowsOnServer(race, wanted) {
  const { changes } = await (await race.api.signIn(race.elena)).pull(race.event.id);

  return changes.filter(({ entity }) => entity === wanted).map(({ data }) => data);
}

/** A confirmation repeats the name of the button that opened it. */
export const pressLast = async (name) => fireEventAsync.press((await screen.findAllByRole('button', { name })).at(-1));
