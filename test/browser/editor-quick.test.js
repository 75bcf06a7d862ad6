import {
  assess,
  button,
  chip,
  classChip,
  closeRecord,
  field,
  fillRecord,
  signField,
  startRecord,
  TIER_1,
  tierChip,
} from './support/editor.js';
import { expect, expectAccessible, test } from './support/fixtures.js';

const SAFE_AREAS = { top: 47, bottom: 34 };
const BANNER_HEIGHT = 48;

for (const locale of ['it', 'en']) {
  test(`Tier 1 takes five taps and the bib, with nothing scrolling or moving (${locale})`, async ({
    race,
    openPhone,
  }) => {
    const phone = await openPhone(race.giulia, { locale, hasTouch: true });
    const devtools = await phone.context().newCDPSession(phone);
    const targets = [
      chip(phone, 'complaintShort.blisters'),
      classChip(phone, 'I'),
      chip(phone, 'outcomeShort.transferred_hospital'),
      button(phone, 'editor.close'),
    ];
    const measure = () => Promise.all(targets.map((target) => target.boundingBox()));

    // The top inset also takes the room of one banner, which must fit too.
    await devtools.send('Emulation.setSafeAreaInsetsOverride', {
      insets: { ...SAFE_AREAS, top: SAFE_AREAS.top + BANNER_HEIGHT },
    });
    await phone.getByRole('button', { name: race.event.name }).tap();
    await expect(phone.getByText(race.stations.rifugio.name).last()).toBeVisible();
    await phone.setAirplaneMode(true);

    await button(phone, 'home.newIntervention').tap();
    await expect(field(phone, 'record.field.bib')).toBeFocused();
    await expect(field(phone, 'record.field.bib')).toHaveAttribute('inputmode', 'numeric');
    for (const target of targets) await expect(target).toBeInViewport({ ratio: 1 });
    await targets[0].tap({ trial: true });

    const places = await measure();

    expect((await button(phone, 'common.back').boundingBox()).y).toBeGreaterThan(SAFE_AREAS.top + BANNER_HEIGHT);
    await phone.keyboard.type('377');
    await expect(phone.getByText('Élodie Marchand')).toBeVisible();

    for (const { x, y, width, height } of places) {
      expect(await measure()).toEqual(places);
      await phone.touchscreen.tap(x + width / 2, y + height / 2);
      await expect(field(phone, 'record.field.bib')).toHaveCount(0);
    }

    await expect(phone.getByText(phone.t('editor.done.closed'))).toBeVisible();
    await phone.setAirplaneMode(false);
    await expect.poll(race.records).toMatchObject([
      {
        ...TIER_1,
        outcome: 'transferred_hospital',
        participantId: race.participants.find(({ bib }) => bib === '377').id,
        stationId: race.stations.rifugio.id,
        locationMissing: false,
        status: 'closed',
      },
    ]);
  });
}

test('acceptance 11: with location denied, a new intervention is saved with locationMissing', async ({
  race,
  openPhone,
}) => {
  const phone = await openPhone(race.giulia);

  await phone.setGps('denied');
  await startRecord(phone, race);
  await phone.getByRole('button', { name: /location denied/ }).click();
  await expect(phone.getByText('Staffetta is not allowed to use the location.')).toBeVisible();
  await expectAccessible(phone);
  await button(phone, 'common.done').click();
  await fillRecord(phone, TIER_1);
  await closeRecord(phone);

  await expect.poll(race.records).toMatchObject([{ status: 'closed', locationMissing: true }]);
  expect((await race.records())[0].lat).toBeUndefined();
});

test('Close leads to each missing field in turn', async ({ race, openPhone }) => {
  const phone = await openPhone(race.giulia, { viewport: { width: 360, height: 640 } });

  await startRecord(phone, race);
  await tierChip(phone, 3).click();
  await button(phone, 'editor.close').click();
  await expect(signField(phone, 'hr')).toBeFocused();
  await expect(phone.getByText('Enter at least one vital sign.')).toBeInViewport();
  await phone.keyboard.type('80');

  for (const name of ['complaint', 'schwellnus', 'outcome']) {
    const error = phone.getByText(phone.t(`editor.missing.${name}`));

    await button(phone, 'editor.close').click();
    await expect(error).toBeInViewport();
    await assess(phone, { [name]: TIER_1[name] });
    await expect(error).toHaveCount(0);
  }

  await closeRecord(phone);
  await expect.poll(race.records).toMatchObject([{ status: 'closed', vitals: [{ hr: 80 }] }]);
});

test('an unidentified runner is described, and linked by name later', async ({ race, openPhone }) => {
  const phone = await openPhone(race.giulia, { colorScheme: 'dark' });
  const patient = phone.getByRole('button', { name: /^Patient:/ });

  await startRecord(phone, race);
  await expectAccessible(phone);
  await patient.click();
  await phone.getByRole('radio', { name: 'No bib' }).click();
  await chip(phone, 'patientKind.runner').click();
  await field(phone, 'record.field.patientDescription').fill('Red jacket');
  await button(phone, 'common.done').click();
  await expect(patient).toContainText('Red jacket');

  await patient.click();
  await phone.getByRole('radio', { name: 'Start list' }).click();
  await phone.getByRole('searchbox').fill('marchand ELODIE');
  await expectAccessible(phone);
  await phone.getByRole('button', { name: /Élodie Marchand/ }).click();
  await assess(phone, { ...TIER_1, complaint: 'headache' });
  await closeRecord(phone);

  await expect
    .poll(race.records)
    .toMatchObject([{ bib: '377', participantId: expect.any(String), complaint: 'headache', status: 'closed' }]);
  expect((await race.records())[0].patientKind).toBeUndefined();
});
