import { WRISTBANDS } from '../../dev/demo/wristbands.js';
import { addChecklist, pulledBy } from '../support/race-duty.js';
import { dialog, fill, heading, press, shown } from './support/accounts.js';
import { expect, expectAccessible, test } from './support/fixtures.js';

const JUSTIFICATION = 'Collapsed at the feed station, no companion';

async function openHome(openPhone, race, user) {
  const phone = await openPhone(user);

  await press(phone, new RegExp(race.event.name));
  await expect(phone.getByRole('button', { name: /Everything sent/ })).toBeVisible();

  return phone;
}

test('acceptance 3: clocking in 500 m from a 200 m station needs a note, and is saved out of zone', async ({
  race,
  openPhone,
}) => {
  const phone = await openHome(openPhone, race, race.giulia);

  await phone.setGps('away');
  await press(phone, 'Clock in');
  await expect(shown(phone, '500 m')).toBeVisible();
  await expect(shown(phone, 'radius 200 m')).toBeVisible();
  await press(phone, 'Start shift');
  await expect(shown(phone, 'Say why you are away from the station.')).toBeVisible();
  await expectAccessible(phone);

  await fill(phone, { Note: 'Road closed, walking up' });
  await phone.getByRole('button', { name: 'Start shift' }).dblclick();
  await expect(shown(phone, /^On shift since/)).toBeVisible();
  await expect
    .poll(() => pulledBy(race, race.elena, 'shift'))
    .toMatchObject([{ kind: 'in', outOfZone: true, distanceM: 500, note: 'Road closed, walking up' }]);
});

test('acceptance 7: a scan opens the card, and the history only after a justification that the auditor reads', async ({
  race,
  openPhone,
}) => {
  const phone = await openHome(openPhone, race, race.giulia);

  await press(phone, /^Scan NFC/);
  await phone.presentTag(WRISTBANDS[1284]);
  await expect(heading(phone, 'Marco Bellini')).toBeVisible();
  await expect(shown(phone, /^M · 47/)).toBeVisible();
  await expectAccessible(phone);

  await press(phone, /^Medical history \(restricted\)/);
  await press(phone, 'Unconscious patient', 'radio');
  await fill(phone, { 'Clinical justification': JUSTIFICATION.slice(0, 19) });
  await press(phone, 'Open history');
  await expect(shown(phone, 'Write at least 20 characters. 1 more character.')).toBeVisible();
  await expect(phone.getByText('Amoxicillina')).toHaveCount(0);
  await expectAccessible(phone);

  await fill(phone, { 'Clinical justification': JUSTIFICATION });
  await press(phone, 'Open history');
  await expect(shown(phone, 'Amoxicillina')).toBeVisible();
  await expect(phone.getByRole('timer')).toHaveText(/^1[45]:\d\d$/);
  await expectAccessible(phone);

  const desk = await openPhone(await race.enrol({ role: 'auditor' }));

  await press(desk, /^Access log/);
  await expect(shown(desk, JUSTIFICATION)).toHaveCount(1);
});

test('acceptance 8: an access log entry cannot be edited or deleted, and both chains verify', async ({
  race,
  openPhone,
}) => {
  const participantId = race.participants.find(({ bib }) => bib === '377').id;
  const access = { participantId, reasonCategory: 'allergy_check', justification: 'Asks for ibuprofen, has a rash' };
  const { accessLog } = await race.giulia.api.post('/access-logs', access);

  for (const caller of [race.giulia.api, race.admin]) {
    for (const method of ['PUT', 'PATCH', 'DELETE']) {
      const answer = await caller.request(method, `/access-logs/${accessLog.id}`, { justification: 'Rewritten' });

      expect(answer).toEqual({ status: 405, body: { error: { code: 'append_only' } } });
    }
  }

  const desk = await openPhone(await race.enrol({ role: 'auditor' }));

  await press(desk, /^Access log/);
  await expect(shown(desk, access.justification)).toBeVisible();
  await press(desk, 'Back');
  await press(desk, /^Verify/);
  await press(desk, 'Verify');
  await expect(shown(desk, 'Both logs are intact')).toBeVisible();
  expect(await race.admin.get('/audit/verify')).toMatchObject({ ok: true });
});

test('an incomplete checklist reaches the coordinator at once, outside the event too', async ({ race, openPhone }) => {
  await addChecklist(race);

  const base = await openPhone(race.elena);
  const phone = await openHome(openPhone, race, race.giulia);

  await press(phone, /^Checklist/);
  await press(phone, 'Radio', 'checkbox');
  await press(phone, 'Oxygen', 'checkbox');
  await press(phone, 'Add a note: Spare pads');
  await fill(phone, { 'Note: Spare pads': 'Expired in May' });
  await expectAccessible(phone);
  await press(phone, 'Submit checklist');
  await press(dialog(phone), 'Submit incomplete');

  await press(base, /^Incomplete checklist.*PMA Rifugio Alto · Unticked: Spare pads/);
  await expect(shown(base, 'Expired in May')).toBeVisible();
  await press(base, 'Back');
  await press(base, /^Coverage/);
  await expect(shown(base, /1 item unticked/)).toBeVisible();
  await expect(shown(base, 'Incomplete checklist')).toHaveCount(0);
  await expectAccessible(base);
});
