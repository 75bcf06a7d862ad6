import { screen } from '@testing-library/react-native';

import { renderApp, stageFakeRace } from './support/render-app.jsx';

test('a relaunch with no signal opens on what the phone had stored', async () => {
  const race = await stageFakeRace();
  const phone = await renderApp(race, race.giulia);

  await screen.findByText(race.event.name);
  await phone.setAirplaneMode(true);
  race.server.requests.length = 0;
  await phone.relaunch();

  expect(await screen.findByText(race.event.name)).toBeOnTheScreen();
  expect(race.server.requests).toEqual([]);
});
