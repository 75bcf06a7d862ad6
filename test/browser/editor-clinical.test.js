import {
  addReading,
  assess,
  button,
  closeRecord,
  field,
  fillRecord,
  pickTime,
  saveDraft,
  signField,
  startRecord,
  TIER_1,
  TIER_2,
  TIER_3,
  tierChip,
  typeDose,
} from './support/editor.js';
import { expect, expectAccessible, test } from './support/fixtures.js';

test('acceptance 5: ATC N02BE01 saves, and N02B is rejected with a message', async ({ race, openPhone }) => {
  const phone = await openPhone(race.giulia);
  const code = field(phone, 'record.entryField.atcCode');

  await startRecord(phone, race);
  await fillRecord(phone, { ...TIER_1, tier: 3, vitals: [{ hr: 80 }] });
  await button(phone, 'editor.medications.add').click();
  await phone.getByRole('searchbox').fill('N02B');
  await button(phone, 'common.add').click();
  await expect(phone.getByRole('alert')).toContainText('7-character ATC code');
  await expectAccessible(phone);

  await button(phone, 'editor.medications.byHand').click();
  await expect(code).toHaveValue('N02B');
  await field(phone, 'editor.medications.name').fill('Tachipirina');
  await typeDose(phone, { dose: '0,5', unit: 'g', route: 'oral' });
  await button(phone, 'common.add').click();
  await expect(phone.getByRole('alert')).toContainText('An ATC code has 7 characters');
  await expect(code).toBeFocused();
  await expectAccessible(phone);

  await code.fill('N02BE01');
  await button(phone, 'common.add').click();
  await closeRecord(phone);
  await expect.poll(race.records).toMatchObject([
    {
      status: 'closed',
      medications: [{ atcCode: 'N02BE01', drugName: 'Tachipirina', dose: 0.5, unit: 'g', route: 'oral' }],
    },
  ]);
});

test('acceptance 6: SpO2 120 is rejected', async ({ race, openPhone }) => {
  // About what the keypad leaves of the screen.
  const phone = await openPhone(race.giulia, { viewport: { width: 390, height: 480 } });
  const spo2 = signField(phone, 'spo2');

  await startRecord(phone, race);
  await fillRecord(phone, { ...TIER_1, tier: 2 });
  await spo2.pressSequentially('12');
  await expect(phone.getByRole('alert')).toHaveCount(0);
  await spo2.press('0');
  await expect(phone.getByRole('alert')).toContainText('SpO2: enter a value from 50 to 100.');
  await expect(phone.getByRole('alert')).toBeInViewport({ ratio: 1 });
  await expectAccessible(phone);

  for (const action of ['editor.vitals.add', 'editor.saveDraft', 'editor.close']) {
    await button(phone, action).click();
    await expect(spo2).toBeFocused();
  }

  await spo2.fill('98');
  await closeRecord(phone);
  await expect.poll(race.records).toMatchObject([{ status: 'closed', vitals: [{ spo2: 98 }] }]);
});

test('a full record reaches the server as it was entered', async ({ race, openPhone }) => {
  const phone = await openPhone(race.giulia, { locale: 'it', colorScheme: 'dark' });
  const { vitals, medications, ...asEntered } = { ...TIER_3, injuries: TIER_2.injuries };

  await startRecord(phone, race);
  await fillRecord(phone, { ...asEntered, vitals, medications });
  await phone.getByRole('button', { name: 'Altri dati' }).click();
  await field(phone, 'record.field.hospital').fill('Belluno');
  await field(phone, 'record.field.transferVehicle').fill('Alfa 2');
  await phone.getByRole('checkbox', { name: 'Rifiuto delle cure' }).click();
  await expectAccessible(phone);
  await button(phone, 'common.done').click();
  await expect(phone.getByRole('button', { name: /FC 138 alta, PA 88\/55 bassa/ })).toBeVisible();
  await expectAccessible(phone);
  await closeRecord(phone);

  await expect.poll(race.records).toMatchObject([
    {
      ...asEntered,
      vitals: [{ ...vitals[0], tempC: 38.5 }, vitals[1]],
      medications: [
        { atcCode: 'N02BE01', formularyId: 'paracetamol', drugName: 'Paracetamolo', dose: 1, unit: 'g', route: 'iv' },
      ],
      hospital: 'Belluno',
      transferVehicle: 'Alfa 2',
      careRefused: true,
      status: 'closed',
    },
  ]);
});

test('a double tap on Add makes one entry, and does not reach Close beneath it', async ({ race, openPhone }) => {
  const phone = await openPhone(race.giulia);

  await startRecord(phone, race);
  await fillRecord(phone, { ...TIER_1, tier: 2, vitals: [{ hr: 80 }] });
  await button(phone, 'editor.treatments.add').click();
  await field(phone, 'record.entryField.description').fill('Foil blanket');
  await button(phone, 'common.add').dblclick();
  await saveDraft(phone);

  await expect.poll(race.records).toMatchObject([{ status: 'draft', treatments: [{ description: 'Foil blanket' }] }]);
});

test('just after midnight a record is today’s, and a reading set back to 23:50 is yesterday’s', async ({
  race,
  openPhone,
}) => {
  const phone = await openPhone(race.giulia);

  await phone.clock.setFixedTime('2027-09-12T00:20:00+02:00');
  await startRecord(phone, race);
  await expect(phone.getByRole('button', { name: /^Time and location: 00:20/ })).toBeVisible();
  await tierChip(phone, 2).click();
  await phone.getByRole('button', { name: /^Time of the reading/ }).click();
  await pickTime(phone, '23:50');
  await addReading(phone, { hr: 80 });
  await expect(phone.getByRole('button', { name: /^11 Sep, 23:50, HR 80/ })).toBeVisible();
  await assess(phone, TIER_1);
  await closeRecord(phone);

  await expect
    .poll(race.records)
    .toMatchObject([{ startedAt: '2027-09-11T22:20:00.000Z', vitals: [{ at: '2027-09-11T21:50:00.000Z' }] }]);
});

test('readings on the night the clocks go back keep their order and times when reopened', async ({
  race,
  openPhone,
}) => {
  const phone = await openPhone(race.giulia);
  const rows = phone.getByRole('button', { name: /, HR \d+/ });

  await phone.clock.setFixedTime('2027-10-31T02:40:00+02:00');
  await startRecord(phone, race);
  await fillRecord(phone, { bib: '377', tier: 2, vitals: [{ hr: 90 }] });
  await phone.clock.setFixedTime('2027-10-31T02:10:00+01:00');
  await addReading(phone, { hr: 70 });
  await saveDraft(phone);

  await phone.getByRole('button', { name: /Élodie Marchand/ }).click();
  await expect(rows).toHaveCount(2);
  await expect(rows.first()).toHaveAccessibleName(/02:40/);
  await expect(rows.last()).toHaveAccessibleName(/02:10/);
  await rows.last().click();
  await signField(phone, 'hr').last().fill('72');
  await button(phone, 'common.save').click();
  await saveDraft(phone);

  await expect.poll(race.records).toMatchObject([
    {
      vitals: [
        { hr: 90, at: '2027-10-31T00:40:00.000Z' },
        { hr: 72, at: '2027-10-31T01:10:00.000Z' },
      ],
    },
  ]);
});

test('the keypad’s Next key leads from sign to sign', async ({ race, openPhone }) => {
  const phone = await openPhone(race.giulia);

  await startRecord(phone, race);
  await tierChip(phone, 2).click();
  await signField(phone, 'hr').click();

  for (const sign of ['sbp', 'dbp', 'spo2', 'tempC', 'rr', 'gcs', 'glucoseMgDl']) {
    await phone.keyboard.press('Enter');
    await expect(signField(phone, sign)).toBeFocused();
  }
});

test('the drugs that a search finds show in the room that a keyboard leaves', async ({ race, openPhone }) => {
  const phone = await openPhone(race.giulia);

  await startRecord(phone, race);
  await fillRecord(phone, { bib: '377', tier: 3 });
  await button(phone, 'editor.medications.add').click();
  await phone.setViewportSize({ width: 360, height: 400 });
  await expect(phone.getByText('Allergies not recorded')).toBeInViewport();
  await phone.getByRole('searchbox').pressSequentially('keto');

  await expect(phone.getByRole('radio', { name: /Ketorolac/ })).toBeInViewport({ ratio: 1 });
  await expect(phone.getByRole('searchbox')).toBeInViewport({ ratio: 1 });
});
