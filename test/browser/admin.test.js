import { card, dialog, fill, heading, openAccount, press, pressAndConfirm, shown, signIn } from './support/accounts.js';
import { expect, expectAccessible, test } from './support/fixtures.js';

test('a forgotten password is reset with an admin’s code, and then changed in Settings', async ({
  race,
  openPhone,
}) => {
  const { email } = race.giulia;
  const admin = await openPhone(await race.enrol({ role: 'admin' }));

  await openAccount(admin, race.giulia);
  await pressAndConfirm(admin, 'Issue a reset code', 'Issue the code');

  const code = await shown(admin, /^\w{4}-\w{4}$/).textContent();
  const phone = await openPhone(null);

  await fill(phone, { 'E-mail': email });
  await press(phone, 'Forgotten your password?');
  await fill(phone, { 'Reset code': '0000-0000', 'New password': 'la seconda password' });
  await press(phone, 'Set the new password');
  await expect(shown(phone, 'This code is wrong, used or expired')).toBeVisible();
  await expectAccessible(phone);
  await fill(phone, { 'Reset code': code.toLowerCase().replace('-', ' ') });
  await press(phone, 'Set the new password');
  await expect(heading(phone, 'Sign in')).toBeVisible();
  await signIn(phone, { email, password: 'la seconda password' });

  await press(phone, 'Settings');
  await press(phone, 'Change password');
  await fill(phone, { 'Current password': race.giulia.password, 'New password': 'la terza password' });
  await press(phone, 'Save');
  await expect(shown(phone, 'This is not your current password.')).toBeVisible();
  await fill(phone, { 'Current password': 'la seconda password' });
  await press(phone, 'Save');

  await expect(shown(phone, 'Password changed')).toBeVisible();
  expect((await race.api.signIn({ email, password: 'la terza password' })).user.id).toBe(race.giulia.id);
});

test('an admin signs out a phone, suspends a coordinator, appoints another and restores the first', async ({
  race,
  openPhone,
}) => {
  await race.setUp('event', 'put', { ...race.event, name: 'Giro del Civetta' });

  const ugo = await race.enrol({ role: 'operator', fullName: 'Ugo Soppelsa' });
  const admin = await openPhone(await race.enrol({ role: 'admin' }));

  await expect(heading(admin, 'Latest activity')).toBeVisible();
  await expectAccessible(admin);
  await openAccount(admin, ugo);
  await pressAndConfirm(admin, 'Sign out: Phone', 'Sign out');
  await expect(shown(admin, 'No phone is signed in.')).toBeVisible();
  expect((await ugo.api.request('GET', '/events')).status).toBe(401);

  await press(admin, 'Change role');
  await press(admin, /^Coordinator/, 'radio');
  await press(admin, 'Save');
  await expect(card(admin, ugo.fullName)).toContainText('Coordinator');
  await expectAccessible(admin);

  await admin.reload();
  await openAccount(admin, race.elena);
  await pressAndConfirm(admin, 'Suspend the account', 'Suspend');
  await expect(card(admin, race.elena.fullName)).toContainText('Suspended');

  await admin.reload();
  await press(admin, /^Coordinators/);
  await press(card(admin, 'Giro del Civetta'), 'Appoint a coordinator');
  await admin.getByRole('searchbox').fill('soppelsa');
  await press(admin, /^Ugo Soppelsa/, 'radio');
  await press(admin, 'Appoint');
  await expect(shown(admin, 'Ugo Soppelsa now coordinates Giro del Civetta')).toBeVisible();
  await expect(card(admin, 'Giro del Civetta')).toHaveCount(0);
  expect((await (await race.api.signIn(ugo)).get('/events')).events).toMatchObject([{ id: race.event.id }]);

  await press(admin, 'Back');
  await openAccount(admin, race.elena);
  await pressAndConfirm(admin, 'Restore the account', 'Restore');
  await expect(card(admin, race.elena.fullName)).toContainText('Active');
});

test('an admin corrects a name, and a blank one is refused', async ({ race, openPhone }) => {
  const admin = await openPhone(await race.enrol({ role: 'admin' }));

  await openAccount(admin, race.giulia);
  await press(admin, 'Correct the name');
  await fill(admin, { 'Full name': '  ' });
  await press(admin, 'Save');
  await expect(shown(admin, 'Enter a name and surname.')).toBeVisible();
  await fill(admin, { 'Full name': " Giulia Dell'Oro " });
  await press(admin, 'Save');

  await expect(card(admin, "Giulia Dell'Oro")).toBeVisible();
  expect((await race.giulia.api.get('/me')).user.fullName).toBe("Giulia Dell'Oro");
});

test('an admin who takes a field role leaves the console at once', async ({ race, openPhone }) => {
  const marta = await race.enrol({ role: 'admin' });
  const admin = await openPhone(marta);

  await openAccount(admin, marta);
  await press(admin, 'Change role');
  await press(admin, /^Operator/, 'radio');
  await press(admin, 'Save');

  await expect(heading(admin, 'No events assigned')).toBeVisible();
  await expect(admin.getByText('Admin console')).toHaveCount(0);
});

test('an erasure is refused with a reason, asked again and carried out; the record stays and the logs verify', async ({
  race,
  openPhone,
}) => {
  const record = await race.addRecord();

  await race.admin.post(`/users/${race.giulia.id}/rename`, { fullName: 'Giulia Zanella' });

  const phone = await openPhone(race.giulia);

  await press(phone, 'Settings');
  await press(phone, 'Data erasure');
  await pressAndConfirm(phone, 'Request erasure', 'Send the request');
  await expect(heading(phone, 'Request sent')).toBeVisible();
  await expectAccessible(phone);

  const admin = await openPhone(await race.enrol({ role: 'admin' }));

  await press(admin, /^Erasures/);
  await press(card(admin, 'Giulia Zanella'), 'Refuse');
  await fill(admin, { Reason: 'The race is still under way.' });
  await press(dialog(admin), 'Refuse');
  await expect(card(admin, 'Giulia Zanella')).toContainText('Refused');

  await press(phone, 'Back');
  await press(phone, /^Data erasure/);
  await expect(shown(phone, 'The race is still under way.')).toBeVisible();
  await pressAndConfirm(phone, 'Request erasure', 'Send the request');
  await expect(heading(phone, 'Request sent')).toBeVisible();

  await press(admin, 'Back');
  await press(admin, /^Erasures.*to decide/);
  await press(card(admin, 'Giulia Zanella'), 'Erase the account');
  await expectAccessible(admin);
  await press(admin, 'Erase for good');
  await expect(card(admin, 'Erased account').first()).toContainText('kept as the law requires');
  await expect(card(admin, 'Giulia Zanella')).toHaveCount(0);

  await press(admin, 'Back');
  await expect(heading(admin, 'Latest activity')).toBeVisible();
  await expect(admin.getByText('Zanella')).toHaveCount(0);
  await press(admin, /^Verify the logs/);
  await press(admin, 'Verify');
  await expect(shown(admin, 'Both logs are intact')).toBeVisible();

  await expect(shown(phone, 'Your account has been erased')).toBeVisible();
  await phone.reload();
  await expect(heading(phone, 'Sign in')).toBeVisible();
  expect(await race.records()).toMatchObject([{ id: record.id }]);
});
