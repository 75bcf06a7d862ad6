import { stageSmallRace } from '../support/small-race.js';
import { card, dialog, fill, heading, press, shown } from './support/accounts.js';
import { expect, expectAccessible, test } from './support/fixtures.js';

test.use({ race: async ({ server }, use) => use(await stageSmallRace(server, { registered: true })) });

const entries = (phone) => phone.getByRole('button', { name: /\d\d:\d\d$/ });

async function filterBy(phone, filter, words) {
  await press(phone, filter);
  await phone.getByRole('searchbox').fill(words);
  await dialog(phone).getByRole('radio').first().click();
}

test('an auditor only reads: the trail by person, action, subject and dates, and why a history was opened', async ({
  race,
  openPhone,
}) => {
  const justification = "Incosciente al ristoro, <b>nessun</b> accompagnatore dell'atleta";
  const participantId = race.participants.find(({ bib }) => bib === '1284').id;

  await race.admin.post(`/users/${race.paolo.id}/rename`, { fullName: 'Paolo De Nardi' });
  await race.paolo.api.request('PATCH', '/me', { locale: 'en' });
  await race.paolo.api.post('/access-logs', { participantId, reasonCategory: 'unconscious', justification });

  const phone = await openPhone(await race.enrol({ role: 'auditor' }));

  await expect(heading(phone, 'Latest activity')).toBeVisible();
  await expect(shown(phone, 'Read-only')).toBeVisible();
  await expect(phone.getByRole('button', { name: /^(?!Settings)/ })).toHaveText([
    /Audit trail/,
    /Access log/,
    /Verify/,
  ]);

  await press(phone, /^Audit trail/);
  await filterBy(phone, 'Person', 'nardi');
  await expect(entries(phone)).toHaveText([
    /Medical history opened.*Bib 1284/,
    /Language changed/,
    /Signed in/,
    /Account requested/,
  ]);
  await expectAccessible(phone);
  await filterBy(phone, 'Subject', 'accounts');
  await expect(entries(phone)).toHaveCount(3);
  await filterBy(phone, 'Action', 'signed in');
  await expect(entries(phone)).toHaveText([/Signed in.*Paolo De Nardi/]);
  await press(phone, 'Dates');
  await press(phone, 'Last 7 days');
  await expect(entries(phone)).toHaveCount(1);

  await entries(phone).click();
  await expectAccessible(phone);
  await press(phone, 'Everything by this person');
  await expect(entries(phone)).toHaveCount(4);

  await press(phone, 'Dates');

  for (const day of [/^From/, /^To:/]) {
    await press(phone, day);
    await dialog(phone).getByRole('textbox').fill('2020-02-29');
    await press(phone, 'OK');
  }

  await press(phone, 'Search');
  await expect(heading(phone, 'Nothing found')).toBeVisible();

  await press(phone, 'Back');
  await press(phone, /^Access log/);
  await filterBy(phone, 'Person', 'nardi');
  await expect(shown(phone, justification)).toBeVisible();
  await expect(shown(phone, 'Unconscious patient')).toHaveCount(1);
  await expect(phone.getByText('Bellini')).toHaveCount(0);
  await expectAccessible(phone);
});

test('the trail says when it has no signal, and keeps its page when an older one fails', async ({
  race,
  openPhone,
}) => {
  await race.admin.post(`/users/${race.luca.id}/rename`, { fullName: 'Luca Tormen' });
  for (let edit = 0; edit < 50; edit += 1) await race.luca.api.request('PATCH', '/me', { locale: 'en' });

  const phone = await openPhone(await race.enrol({ role: 'auditor' }));

  await expect(heading(phone, 'Latest activity')).toBeVisible();
  await phone.setAirplaneMode(true);
  await press(phone, /^Audit trail/);
  await expect(heading(phone, 'No signal')).toBeVisible();
  await phone.setAirplaneMode(false);
  await filterBy(phone, 'Person', 'tormen');
  await expect(entries(phone)).toHaveCount(50);

  await phone.setAirplaneMode(true);
  await press(phone, 'Show older entries');
  await expect(shown(phone, 'This needs a connection')).toBeVisible();
  await expect(entries(phone)).toHaveCount(50);

  await phone.setAirplaneMode(false);
  await press(phone, 'Show older entries');
  await expect(entries(phone).last()).toContainText('Account requested');
  await expect(shown(phone, 'There are no older entries.')).toBeVisible();
});

test('Verify shows a head to note, checks it later, and names an entry altered with the trigger off', async ({
  race,
  server,
  openPhone,
}) => {
  const phone = await openPhone(await race.enrol({ role: 'auditor' }));
  const trail = card(phone, 'Audit trail');
  const [approval] = (await race.admin.get(`/audit?action=user.approve&entityId=${race.luca.id}`)).entries;

  const setAction = (action) =>
    server.pool.query(
      `ALTER TABLE audit_entries DISABLE TRIGGER USER;
       UPDATE audit_entries SET action = '${action}' WHERE position = ${approval.position};
       ALTER TABLE audit_entries ENABLE TRIGGER USER`,
    );

  async function verify(noted) {
    await fill(phone, { 'Noted hash of the audit trail': noted });
    await press(phone, 'Verify');
  }

  await press(phone, /^Verify the logs/);
  await verify('');
  await expect(shown(phone, 'Both logs are intact')).toBeVisible();
  await expectAccessible(phone);

  const head = await trail.getByText(/^\w{4}( \w{4}){3}$/).textContent();

  await verify('abc');
  await expect(shown(phone, 'Enter 16 to 64 characters')).toBeVisible();
  await verify('1234 5678 9abc def0');
  await expect(trail).toContainText('Your noted hash was not found');
  await verify(head.toUpperCase());
  await expect(trail).toContainText('Your noted hash is there');

  try {
    await setAction('user.suspend');
    await verify('');
    await expect(shown(phone, 'The check failed')).toBeVisible();
    await expect(trail).toContainText(`Entry ${approval.position.toLocaleString('en')} was altered`);
    await expect(trail).toContainText(/Account suspended.*Luca Conti/);
    await expectAccessible(phone);
  } finally {
    // Later tests share this database.
    await setAction(approval.action);
  }
});
