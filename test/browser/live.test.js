import { emergency } from '../support/alert-items.js';
import { expect, test } from './support/fixtures.js';

const button = (phone, name) => phone.getByRole('button', { name });

test("a new record reaches the coordinator's list over the socket, also after a spell in airplane mode", async ({
  race,
  openPhone,
}) => {
  const phone = await openPhone(race.elena);

  await button(phone, race.event.name).click();
  await button(phone, /^Interventions/).click();
  await race.addRecord({ bib: '377' });
  await expect(button(phone, /377 · /)).toBeVisible();

  await phone.setAirplaneMode(true);
  await expect(button(phone, /^No signal/)).toBeVisible();

  const ready = phone.waitForEvent('websocket').then((socket) => socket.waitForEvent('framereceived'));

  await phone.setAirplaneMode(false);
  await ready;
  await race.addRecord({ bib: '58' });
  await expect(button(phone, /^Class I · 58/)).toBeVisible();
});

test('the panel shows what the push gateway was given', async ({ race, openPhone }) => {
  const desk = await openPhone(null, { viewport: { width: 1280, height: 900 } });

  await desk.goto('index.html');
  await race.giulia.api.send([emergency(race.event.id)]);
  await expect(desk.getByText(/^Emergency at .+, to 3 people$/).first()).toBeVisible();
});
