import { renderApp } from '../support/render-app.jsx';
import { press } from '../support/steps.js';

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
