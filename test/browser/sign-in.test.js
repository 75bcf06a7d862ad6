import { signIn } from './support/accounts.js';
import { expect, expectAccessible, test } from './support/fixtures.js';

test('with no signal the app opens into the last event, with the picker beneath it', async ({ race, openPhone }) => {
  const phone = await openPhone(null);

  await signIn(phone, { ...race.giulia, email: ` ${race.giulia.email.toUpperCase()} ` });
  await phone.getByRole('button', { name: race.event.name }).click();
  await expect(phone.getByText(race.stations.rifugio.name)).toBeVisible();
  await phone.setAirplaneMode(true);
  await phone.reload();

  await expect(phone.getByRole('button', { name: 'New intervention' })).toBeVisible();
  await expect(phone.getByRole('button', { name: 'No signal' })).toBeVisible();
  await expectAccessible(phone);

  await phone.getByRole('button', { name: 'Back' }).click();
  await expect(phone.getByRole('button', { name: race.event.name })).toBeVisible();
  await expect(phone.getByText(/^List last updated: \d\d:\d\d$/)).toBeVisible();
  await expectAccessible(phone);
});
