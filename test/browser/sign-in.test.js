import { expect, expectAccessible, test } from './support/fixtures.js';

async function signIn(phone, { email, password }) {
  await phone.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await phone.getByRole('textbox', { name: 'Password' }).fill(password);
  await phone.getByRole('button', { name: 'Sign in' }).click();
}

const heading = (phone, name) => phone.getByRole('heading', { name, exact: true });

test('acceptance 1: a pending user who signs in sees "awaiting approval" and no events', async ({
  race,
  openPhone,
}) => {
  const phone = await openPhone(null);

  await expect(heading(phone, 'Sign in')).toBeVisible();
  await expectAccessible(phone);
  await signIn(phone, await race.enrol());

  await expect(heading(phone, 'Awaiting approval')).toBeVisible();
  await expect(heading(phone, 'Events')).toHaveCount(0);
  await expect(phone.getByText(race.event.name)).toHaveCount(0);
  await expectAccessible(phone);
});

test('acceptance 2: once approved as an operator, the next sign-in reaches the event picker', async ({
  race,
  openPhone,
}) => {
  const chiara = await race.enrol();
  const phone = await openPhone(null);

  await signIn(phone, chiara);
  await phone.getByRole('button', { name: 'Back to sign-in' }).click();
  await race.admin.post(`/users/${chiara.id}/approve`, { role: 'operator' });
  await signIn(phone, chiara);

  await expect(heading(phone, 'Events')).toBeVisible();
  await expect(heading(phone, 'No events assigned')).toBeVisible();
  await expectAccessible(phone);
});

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
