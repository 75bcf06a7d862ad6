import { addHeatStroke, amend, withDose } from '../../support/race-disputes.js';
import { leaveApp, returnToApp } from '../field/steps.js';
import { openTile } from '../records/steps.js';
import { assess, choose, leaveBy, openNewRecord, press, type } from '../support/editor.js';
import { stageFakeRace } from '../support/render-app.jsx';
import { expectNoText, expectText } from '../support/steps.js';

async function handOver({ t }) {
  await press(t('editor.menu.title'));
  await press('Handover');
}

async function sharedText({ services }) {
  await press('Share');

  return services.share.text.mock.lastCall[0].message;
}

async function openRecord(race, bib) {
  const phone = await openTile(race, race.giulia, 'Interventions');

  await press(new RegExp(`${bib} · `));

  return phone;
}

test('a draft is handed over offline with the reading being typed, and can then be closed', async () => {
  const phone = await openNewRecord();

  await phone.setAirplaneMode(true);
  await type('Bib', '377');
  await choose(/^2 · /);
  await type('HR', '148');
  await handOver(phone);

  await expectText('Situation');
  expect(await sharedText(phone)).toMatch(/46\.\d{5}° N.*377 · Élodie Marchand.*Heart rate \(bpm\): 14:30 · 148/s);

  await press('Back');
  await assess();
  await leaveBy('Close record');
  await phone.setAirplaneMode(false);
  expect(await phone.sent()).toMatchObject([{ bib: '377', status: 'closed', vitals: [{ hr: 148 }] }]);
});

test('a record with nothing in it yet already gives its coordinates', async () => {
  await handOver(await openNewRecord());

  await expectText(/^46\.\d{5}° N, 12\.\d{5}° E$/);
});

test('an amendment under way is handed over as typed', async () => {
  const race = await stageFakeRace();

  await addHeatStroke(race);
  const phone = await openRecord(race, '902');

  await press('Amend');
  await choose('Collapse');
  await handOver(phone);

  expect(await sharedText(phone)).toContain('Main problem: Collapse');
});

test("the language switches on the spot, for the shared text too, and the app's stays", async () => {
  const race = await stageFakeRace();

  await addHeatStroke(race);
  const phone = await openRecord(race, '902');

  await press('Handover');
  await choose('Italiano');

  await expectText('Colpo di calore da sforzo');
  expect(await sharedText(phone)).toContain('Temperatura (°C), in calo');

  await press('Back');
  await expectText('Exertional heat stroke');
});

test('a history shows only while its access lasts and the app is in front, and is never shared', async () => {
  const race = await stageFakeRace();
  const [allergy] = race.participants.find(({ bib }) => bib === '1284').history.allergies;

  await race.addRecord({ bib: '1284' });
  const phone = await openRecord(race, '1284');

  await press('Handover');
  await expectText('Not opened');

  await press(/^Medical history/);
  await choose('Unconscious patient');
  await type('Clinical justification', 'Found unconscious beside the trail');
  await press('Open history');
  await press('Done');

  await expectText(/It is never shared/);
  await expectText(allergy);
  expect(await sharedText(phone)).not.toContain(allergy);

  await leaveApp(phone);
  expectNoText(allergy);
  await returnToApp(phone);
  await expectText(allergy);

  await phone.advance(15 * 60_000);
  await expectText('Not opened');
  expectNoText(allergy);
});

test('a record in conflict warns that its other version may list other drugs', async () => {
  const race = await stageFakeRace();
  const record = await addHeatStroke(race);

  await amend(race.giulia, record, { reason: 'Second bag', ...withDose(record, 1000) });
  await amend(race.elena, record, { reason: 'Half a bag', ...withDose(record, 250) });
  const phone = await openTile(race, race.elena, 'Interventions');

  await press(/902 · /);
  await press('Handover');

  await expectText(/may list other drugs/);
  expect(await sharedText(phone)).toMatch(/1000 mL.*\nCaution: A parallel version/);
});

test('a share that fails says so', async () => {
  const phone = await openNewRecord();

  phone.services.share.text.mockRejectedValue(new Error('No app'));
  await handOver(phone);
  await press('Share');

  await expectText('The phone could not share it. Try again.');
});
