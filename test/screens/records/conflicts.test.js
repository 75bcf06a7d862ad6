import { screen, waitFor } from '@testing-library/react-native';

import { addHeatStroke, amend, revise, withDose } from '../../support/race-disputes.js';
import { stageFakeRace } from '../support/render-app.jsx';
import { expectText, press, type } from '../support/steps.js';
import { openTile, reconnect } from './steps.js';

const expectStored = (race, fields) => waitFor(async () => expect(await race.records()).toMatchObject([fields]));

async function openConflict(race) {
  const phone = await openTile(race, race.elena, 'To review');

  await press(/^Compare and settle/);

  return phone;
}

async function settle(button = 'Settle the conflict') {
  await type('Reason for the decision', 'Checked by radio');
  await press(button);
}

async function disputedDose() {
  const race = await stageFakeRace();
  const record = await addHeatStroke(race);
  const current = await amend(race.giulia, record, { reason: 'Second bag', ...withDose(record, 750) });

  await amend(race.elena, record, { reason: 'From the crew', ...withDose(record, 1000) });

  return { race, record, current };
}

test('what each side alone added or changed is kept, offline too', async () => {
  const race = await stageFakeRace();
  const record = await addHeatStroke(race);
  const adding = (kind) => [...record.treatments, { id: 9, at: record.closedAt, kind }];

  await amend(race.giulia, record, { reason: 'Forgot it', treatments: adding('oxygen') });
  await amend(race.elena, record, { reason: 'Diverted', hospital: 'Feltre', treatments: adding('ice') });

  const phone = await openTile(race, race.elena, 'To review');

  await phone.setAirplaneMode(true);
  await press(/^Compare and settle/);
  expect(screen.getByRole('radio', { name: 'Elena Moretti: Feltre' })).toBeChecked();
  expect(screen.getByRole('radio', { name: 'Keep both entries' })).toBeChecked();
  await settle();
  await expectText(/Conflict settled · .* · to send$/);

  await phone.setAirplaneMode(false);
  await expectStored(race, {
    version: 4,
    hospital: 'Feltre',
    treatments: ['immersion', 'iv_access', 'oxygen', 'ice'].map((kind) => ({ kind })),
  });
});

test('what both sides changed needs a choice, and the settlement a reason', async () => {
  const { race } = await disputedDose();

  await openConflict(race);
  await press('Settle the conflict');
  await expectText('Choose what stays in the record.');
  await expectText('Write what the decision rests on.');

  await press('Elena Moretti: 1000 mL', 'radio');
  await settle();
  await expectStored(race, { reason: 'Checked by radio', medications: [{ dose: 1000 }] });
});

test('an entry that one side removed is dropped only by a choice that says so', async () => {
  const race = await stageFakeRace();
  const record = await addHeatStroke(race);

  await amend(race.giulia, record, { reason: 'Diverted', hospital: 'Feltre' });
  await amend(race.elena, record, { reason: 'Never given', medications: [] });
  await openConflict(race);
  await settle();
  await expectText('Choose what stays in the record.');

  await press('Elena Moretti: Without this entry', 'radio');
  await expectText('The other entry (Giulia Ferri) will stay only in the history.');
  await settle();
  await expectStored(race, { hospital: 'Feltre', medications: [] });
});

test('several rivals are settled one after another, each against the last result', async () => {
  const { race, record } = await disputedDose();

  await amend(race.giulia, record, { reason: 'Her other phone', allergies: 'Penicillin' });

  const phone = await openConflict(race);

  await phone.setAirplaneMode(true);
  await press('Elena Moretti: 1000 mL', 'radio');
  await settle('Settle and continue');
  await expectText('“Her other phone”');
  await settle();
  await expectText('Nothing to review');

  await phone.setAirplaneMode(false);
  await expectStored(race, { version: 5, allergies: 'Penicillin', medications: [{ dose: 1000 }] });
});

test('a record that moves on is compared again, and the typed reason is kept', async () => {
  const { race, current } = await disputedDose();
  const phone = await openConflict(race);

  await type('Reason for the decision', 'Half typed');
  await amend(race.giulia, current, { reason: 'Recounted', ...withDose(current, 800) });
  await reconnect(phone);
  await expectText('The record has changed meanwhile');
  await expectText('750 mL');

  await press('Compare again');
  await press('Giulia Ferri: 800 mL', 'radio');
  await press('Settle the conflict');
  await expectStored(race, { version: 5, reason: 'Half typed', medications: [{ dose: 800 }] });
});

test('a settlement that the disk refuses is reported, and the form keeps it', async () => {
  const { race } = await disputedDose();
  const phone = await openConflict(race);
  const write = jest.spyOn(phone.services.disks.get(`user-${race.elena.id}`).values, 'set').mockImplementation(() => {
    throw new Error('The disk is full.');
  });

  await press('Elena Moretti: 1000 mL', 'radio');
  await settle();
  await expectText(phone.t('errors.storage_write_failed'));

  write.mockRestore();
  await press('Settle the conflict');
  await expectStored(race, { reason: 'Checked by radio', medications: [{ dose: 1000 }] });
});

test('leaving a settlement half made asks first', async () => {
  const { race } = await disputedDose();

  await openConflict(race);
  await type('Reason for the decision', 'Half typed');
  await press('Back');

  await expectText('Discard your changes?');
});

test('a draft that its author discarded while a coordinator closed it comes back closed', async () => {
  const race = await stageFakeRace();
  const draft = await race.addRecord({ lasted: null });

  await revise(race.giulia, 'discard', draft);
  await revise(race.elena, 'close', draft, { outcome: 'withdrawn' });
  await openConflict(race);
  await expectText(/the draft was discarded/);
  await settle();

  await expectStored(race, { status: 'closed', outcome: 'withdrawn', authorId: race.giulia.id });
});
