import { unassign } from '../support/race-disputes.js';
import { assess, button, field, recordIntervention, saveAmendment, TIER_1 } from './support/editor.js';
import { expect, expectAccessible, test } from './support/fixtures.js';

const press = (phone, name) => phone.getByRole('button', { name }).click();
const shown = (phone, text) => expect(phone.getByText(text).filter({ visible: true })).toBeVisible();

async function openRace(openPhone, race, user) {
  const phone = await openPhone(user);

  await press(phone, race.event.name);
  await expect(button(phone, 'home.newIntervention')).toBeVisible();
  await expect(phone.getByText(phone.t('home.recordAnyway'))).toHaveCount(0);

  return phone;
}

async function amendOffline(phone, change, reason) {
  await phone.setAirplaneMode(true);
  await press(phone, /^Interventions/);
  await press(phone, /377 · Élodie/);
  await button(phone, 'interventions.page.edit.amend').click();
  await assess(phone, change);
  await saveAmendment(phone, reason);
  await shown(phone, 'Amended · to send');
}

test('two phones amend one record offline: both versions survive, and the coordinator settles them', async ({
  race,
  openPhone,
}) => {
  const record = await race.addRecord();
  const deputy = await race.enrol({ role: 'coordinator' });

  await race.setUp('assignment', 'put', { userId: deputy.id });

  const giulia = await openRace(openPhone, race, race.giulia);
  const chiara = await openRace(openPhone, race, deputy);

  await amendOffline(giulia, { complaint: 'sprain', outcome: 'withdrawn' }, 'She stopped here');
  await amendOffline(chiara, { schwellnus: 'II', outcome: 'transferred_hospital' }, 'Sent for an X-ray');
  await chiara.setAirplaneMode(false);
  await shown(chiara, 'Amended · sent');
  await giulia.setAirplaneMode(false);
  await shown(giulia, 'Your version is in conflict');
  await shown(giulia, '“She stopped here”');
  await shown(giulia, '“Sent for an X-ray”');
  await expectAccessible(giulia);

  const elena = await openRace(openPhone, race, race.elena);

  await press(elena, /^To review/);
  await shown(elena, '2 conflicting versions');
  await expectAccessible(elena);
  await press(elena, 'Compare and settle');
  await elena.getByRole('radiogroup', { name: 'Outcome' }).getByRole('radio', { name: 'Giulia Ferri' }).click();
  await field(elena, 'review.conflict.reason').fill('Asked both by radio');
  await expectAccessible(elena);
  await press(elena, 'Settle the conflict');
  await shown(elena, 'Nothing to review');

  await expect
    .poll(race.records)
    .toMatchObject([{ version: 3, complaint: 'sprain', schwellnus: 'II', outcome: 'withdrawn' }]);
  expect((await race.elena.api.get(`/interventions/${record.id}`)).revisions).toMatchObject([
    { savedBy: race.giulia.id, outcome: 'returned_to_race', conflict: false },
    { savedBy: deputy.id, outcome: 'transferred_hospital', conflict: false },
    { savedBy: race.giulia.id, outcome: 'withdrawn', conflict: true },
    { savedBy: race.elena.id, reason: 'Asked both by radio', conflict: false },
  ]);

  await giulia.reload();
  await press(giulia, /^Interventions/);
  await expectAccessible(giulia);
  await press(giulia, /377 · Élodie/);
  await shown(giulia, 'The coordinator settled the conflict');
  await shown(giulia, 'Settles the conflict: “Asked both by radio”');
  await shown(giulia, '“She stopped here”');
});

test('someone unassigned while offline is refused, and the coordinator accepts their record', async ({
  race,
  openPhone,
}) => {
  const luca = await openRace(openPhone, race, race.luca);

  await luca.setAirplaneMode(true);
  await recordIntervention(luca, TIER_1);
  await unassign(race, race.luca);
  await luca.setAirplaneMode(false);
  await press(luca, luca.t('sync.held', { count: 1 }));
  await shown(luca, luca.t('errors.not_assigned'));
  expect(await race.records()).toEqual([]);

  const elena = await openRace(openPhone, race, race.elena);

  await press(elena, /^To review/);
  await press(elena, /^Refused item · 377 · Élodie Marchand .* Luca Conti/);
  await shown(elena, 'Blisters');
  await expectAccessible(elena);
  await button(elena, 'review.refused.accept.action').click();
  await field(elena, 'review.optionalNote').fill('He was still on duty');
  await expectAccessible(elena);
  await press(elena, 'Confirm');

  await expect.poll(race.records).toMatchObject([{ authorId: race.luca.id, status: 'closed', complaint: 'blisters' }]);
  await button(luca, 'sync.updateNow').click();
  await shown(luca, luca.t('sync.state.accepted'));
  await shown(luca, 'He was still on duty');
});
