// Controls are found by their English names, unless a test passes others.
import { act, fireEvent, fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { renderApp, stageFakeRace } from './render-app.jsx';

// Not fireEventAsync, which waits for the handler, and so for ever when that is waiting on a confirmation.
const tap = (role) => async (name) => {
  const control = await screen.findByRole(role, { name });

  await act(async () => void fireEvent.press(control));
};

export const press = tap('button');
export const choose = tap('radio');
export const type = (label, text) => fireEventAsync.changeText(screen.getByLabelText(label), text);

/** Opens the race on a new phone. `sent()` lets the outbox drain, and gives the records that the server then has. */
export async function openHome(race, user, options) {
  const phone = await renderApp(race, user, options);

  await press(new RegExp(race.event.name));
  await phone.advance(1000);

  async function sent() {
    await phone.advance(5000);

    return race.records();
  }

  return { ...phone, race, sent };
}

/** Giulia's phone, in the editor of a new record. */
export async function openNewRecord(options, race) {
  race ??= await stageFakeRace();

  const phone = await openHome(race, race.giulia, options);

  await press(phone.t('home.newIntervention'));

  return phone;
}

export async function assess() {
  await choose('Blisters');
  await choose('Class I, Minor');
  await choose('Withdrawn');
}

export async function addReading(heartRate) {
  await type('HR', heartRate);
  await press('Add reading');
}

/** Presses a button that ends the editor, and waits for the screen to go. */
export async function leaveBy(name) {
  await press(name);
  await waitFor(() => expect(screen.queryAllByRole('radio', { name: /^1 · / })).toHaveLength(0));
}
