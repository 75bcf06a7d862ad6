import { recordIntervention, TIER_1, TIER_2, TIER_3 } from './support/editor.js';
import { expect, expectAccessible, test } from './support/fixtures.js';

const button = (phone, name) => phone.getByRole('button', { name });
const syncTile = (phone) => button(phone, /^Sync/);

async function goOfflineAtPost(phone, race) {
  await button(phone, race.event.name).click();
  await expect(phone.getByText(race.stations.rifugio.name)).toBeVisible();
  await phone.setAirplaneMode(true);
}

async function openCoordinatorList(openPhone, race) {
  const phone = await openPhone(race.elena);

  await button(phone, race.event.name).click();
  await button(phone, /^Interventions/).click();

  return phone;
}

test('acceptance 4: a Tier 1 record closed in airplane mode is pending, then reaches the coordinator', async ({
  race,
  openPhone,
}) => {
  const phone = await openPhone(race.giulia);

  await goOfflineAtPost(phone, race);
  await recordIntervention(phone, TIER_1);
  await expect(syncTile(phone)).toContainText('1 item to send');

  await button(phone, /^Interventions/).click();
  await expect(button(phone, 'Élodie Marchand')).toContainText('to send');
  await button(phone, 'No signal · 1 to send, saved here').click();
  await expect(button(phone, 'Élodie Marchand')).toContainText('Closed record');
  await expectAccessible(phone);
  expect(await race.records()).toEqual([]);

  await phone.setAirplaneMode(false);
  await expect(phone.getByRole('heading', { name: 'Everything sent' })).toBeVisible();
  await expect(button(await openCoordinatorList(openPhone, race), 'Élodie Marchand')).toContainText('Closed');
});

test('all three tiers recorded in airplane mode survive a reload, and the coordinator gets them whole', async ({
  race,
  openPhone,
}) => {
  const phone = await openPhone(race.giulia);

  await goOfflineAtPost(phone, race);
  for (const record of [TIER_1, TIER_2, TIER_3]) await recordIntervention(phone, record);
  await phone.reload();
  await expect(syncTile(phone)).toContainText('3 items to send');
  expect(await race.records()).toEqual([]);

  await phone.setAirplaneMode(false);
  await expect(syncTile(phone)).toContainText('Everything sent');
  expect((await race.records()).sort((a, b) => a.tier - b.tier)).toMatchObject([
    { tier: 1, status: 'closed', complaint: 'blisters', locationMissing: false },
    { tier: 2, status: 'closed', vitals: TIER_2.vitals, injuries: TIER_2.injuries, treatments: TIER_2.treatments },
    {
      tier: 3,
      status: 'closed',
      vitals: [{ tempC: 38.5 }, { hr: 108 }],
      medications: [{ atcCode: 'N02BE01', dose: 1 }],
    },
  ]);

  const coordinator = await openCoordinatorList(openPhone, race);

  await expect(button(coordinator, /Élodie Marchand|Sara D.Amico|Marco Bellini/)).toHaveCount(3);
  await button(coordinator, 'Marco Bellini').click();
  await expect(coordinator.getByText(TIER_3.notes)).toBeVisible();
});

test('a patient still in care shows on home without scrolling, under the offline banner too', async ({
  race,
  openPhone,
}) => {
  await race.addRecord({ bib: '1284', lasted: null });

  // What a phone of 390 x 844 has between its status bar and its home bar.
  const phone = await openPhone(race.giulia, { locale: 'it', viewport: { width: 390, height: 763 } });

  await goOfflineAtPost(phone, race);
  await expect(button(phone, /^Senza rete/)).toBeVisible();
  await expect(phone.getByText('1284 · Marco Bellini')).toBeInViewport({ ratio: 1 });
});
