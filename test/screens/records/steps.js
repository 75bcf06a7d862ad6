import { fireEventAsync, screen } from '@testing-library/react-native';

import { renderApp } from '../support/render-app.jsx';

export const press = async (name, role = 'button') => fireEventAsync.press(await screen.findByRole(role, { name }));
export const type = async (label, text) => fireEventAsync.changeText(await screen.findByLabelText(label), text);
export const see = async (text) => expect(await screen.findByText(text)).toBeOnTheScreen();

/** Signs `user` in, opens the race and then the home's tile of that name. */
export async function openTile(race, user, tile, options) {
  const phone = await renderApp(race, user, options);

  await press(new RegExp(race.event.name));
  await press(new RegExp(`^${tile}`));

  return phone;
}

export async function reconnect(phone) {
  await phone.setAirplaneMode(true);
  await phone.setAirplaneMode(false);
}
