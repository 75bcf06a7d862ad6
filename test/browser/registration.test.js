import { card, dialog, fill, heading, press, shown, signIn } from './support/accounts.js';
import { expect, expectAccessible, test } from './support/fixtures.js';

const password = 'tre cime di lavaredo';

async function apply(phone, fullName, email) {
  await press(phone, 'Request an account');
  await fill(phone, { 'Full name': fullName, 'E-mail': email, Password: password });
  await press(phone, 'Nurse', 'radio');
  await fill(phone, { 'Licence number': 'OPI-BL-77' });
  await press(phone, 'Send the request');
}

test('acceptance 1, acceptance 2: a new user awaits approval, and reaches the event picker once approved as an operator', async ({
  race,
  openPhone,
}) => {
  const phone = await openPhone(null);
  const nora = { email: 'nora.bassi@example.org', password };

  await expect(heading(phone, 'Sign in')).toBeVisible();
  await expectAccessible(phone);
  await apply(phone, 'Nora Bassi', ' Nora.Bassi@Example.org ');
  await expect(heading(phone, 'Awaiting approval')).toBeVisible();

  await phone.reload();
  await signIn(phone, nora);
  await expect(heading(phone, 'Awaiting approval')).toBeVisible();
  await expect(heading(phone, 'Events')).toHaveCount(0);
  await expect(phone.getByText(race.event.name)).toHaveCount(0);
  await expectAccessible(phone);

  const admin = await openPhone(await race.enrol({ role: 'admin' }));

  await press(admin, /^Registrations/);
  await expect(card(admin, 'Nora Bassi')).toContainText(/Nurse.*nora\u200b\.bassi\u200b@example\u200b\.org.*OPI-BL-77/);
  await expectAccessible(admin);
  await press(card(admin, 'Nora Bassi'), 'Approve');
  await press(admin, /^Operator/, 'radio');
  await expectAccessible(admin);
  await press(dialog(admin), 'Approve');
  await expect(shown(admin, 'Nora Bassi can now sign in')).toBeVisible();
  await expect(card(admin, 'Nora Bassi')).toHaveCount(0);

  await press(phone, 'Back to sign-in');
  await signIn(phone, nora);
  await expect(heading(phone, 'Events')).toBeVisible();
  await expect(heading(phone, 'No events assigned')).toBeVisible();
});

test('a rejected applicant reads the reason and asks again', async ({ race, openPhone }) => {
  const ivo = await race.enrol({ fullName: 'Ivo Dal Pont' });
  const admin = await openPhone(await race.enrol({ role: 'admin' }));
  const reason = "Non risulta all'albo <BL>";

  await press(admin, /^Registrations/);
  await press(card(admin, ivo.fullName), 'Reject');
  await press(dialog(admin), 'Reject');
  await expect(shown(admin, 'State the reason.')).toBeVisible();
  await fill(admin, { Reason: reason });
  await admin.setAirplaneMode(true);
  await press(dialog(admin), 'Reject');
  await expect(dialog(admin)).toContainText('This needs a connection');
  await admin.setAirplaneMode(false);
  await press(dialog(admin), 'Reject');
  await expect(admin.getByRole('dialog')).toHaveCount(0);

  const phone = await openPhone(null);

  await signIn(phone, ivo);
  await expect(shown(phone, reason)).toBeVisible();
  await press(phone, 'Correct it and ask again');
  await expect(phone.getByRole('textbox', { name: 'Full name' })).toHaveValue(ivo.fullName);
  await expect(phone.getByRole('textbox', { name: 'Licence number' })).toHaveValue(ivo.licenceNo);
  await press(phone, 'Volunteer', 'radio');
  await expectAccessible(phone);
  await press(phone, 'Send the request');

  await expect(heading(phone, 'Awaiting approval')).toBeVisible();
  expect((await race.admin.get(`/users/${ivo.id}`)).user).toMatchObject({
    status: 'pending',
    profession: 'volunteer',
    licenceNo: null,
  });
});
