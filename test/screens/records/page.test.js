import { screen } from '@testing-library/react-native';

import { addHeatStroke, amend, revise, unassign } from '../../support/race-disputes.js';
import { stageFakeRace } from '../support/render-app.jsx';
import { expectText, press, type } from '../support/steps.js';
import { openTile, reconnect } from './steps.js';

async function openRecord(race, user, bib) {
  const phone = await openTile(race, user, 'Interventions');

  await press(new RegExp(`${bib} · `));

  return phone;
}

async function amendToWithdrawn(reason) {
  await press('Amend');
  await press('Withdrawn', 'radio');
  await type('Reason for the amendment', reason);
  await press('Save amendment');
}

test('the page shows all that a record holds', async () => {
  const race = await stageFakeRace();

  await addHeatStroke(race);
  await openRecord(race, race.paolo, '902');

  for (const text of [
    'Jonas Huber',
    'Serious',
    'Belluno',
    'Exertional heat stroke',
    'Cold-water immersion',
    'Sodium chloride 0.9% · 500 mL IV',
    'ATC B05BB01',
    /^HR 152 · BP 95\/50 · Temp 41.2 °C/,
    /^Arriva barcollante/,
    'Giulia Ferri',
    /^46\.\d{5}° N, 12\.\d{5}° E$/,
  ]) {
    await expectText(text);
  }
});

test('the trend opens on the sign that tells most about the complaint, follows a choice, and is spoken with its highs and lows', async () => {
  const race = await stageFakeRace();

  await addHeatStroke(race);
  await openRecord(race, race.giulia, '902');
  expect(screen.getByLabelText(/^Temperature: \S+ 41.2 high; .* 39.3 high; \S+ 38.6$/)).toBeOnTheScreen();

  await press(/Heart rate/, 'radio');
  expect(screen.getByLabelText(/^Heart rate: \S+ 152 high; .* 104$/)).toBeOnTheScreen();
});

test('a version shows its author, its reason, and the old value struck beside the new', async () => {
  const race = await stageFakeRace();

  await addHeatStroke(race);
  await openRecord(race, race.elena, '902');

  await expectText('Version 1');
  await expectText('“Dose trascritta male”');
  await expectText('from 50 mL to 500 mL');
  expect(screen.getByText('50 mL')).toHaveStyle({ textDecorationLine: 'line-through' });
  expect(screen.getAllByText(/^Giulia Ferri · .* · received /)).toHaveLength(2);
});

test('the saves of the draft stay folded until asked for', async () => {
  const race = await stageFakeRace();
  const draft = await race.addRecord({ lasted: null, outcome: null });

  await revise(race.giulia, 'close', draft, { outcome: 'withdrawn' });
  await openRecord(race, race.giulia, '377');
  expect(screen.queryByText('Draft')).toBeNull();

  await press('Show 1 draft save');
  await expectText('Draft');
  await expectText('from Not recorded to Withdrawn');
});

test('offline, the history has the unsent amendment and says that earlier versions need signal', async () => {
  const race = await stageFakeRace();

  await addHeatStroke(race);

  const phone = await openTile(race, race.giulia, 'Interventions');

  await phone.setAirplaneMode(true);
  await press(/902 · /);
  await amendToWithdrawn('He refused the ambulance');

  await expectText('Version 3');
  await expectText('To send');
  await expectText('“He refused the ambulance”');
  await expectText(/Earlier ones need signal/);
  expect(screen.queryByText('Version 1')).toBeNull();

  await phone.setAirplaneMode(false);
  await expectText('Version 1');
  expect(screen.queryByText(/Earlier ones need signal|^To send$/)).toBeNull();
});

test('an author whose amendment conflicts is told so, and sees both versions', async () => {
  const race = await stageFakeRace();
  const record = await race.addRecord();

  await openRecord(race, race.giulia, '377');
  await amend(race.elena, record, { reason: 'Kept an hour', schwellnus: 'II' });
  await amendToWithdrawn('She stopped');

  await expectText('Your version is in conflict');
  await expectText('Parallel version');
  await expectText('“She stopped”');
  await expectText('“Kept an hour”');
});

test('an author whose amendment was refused still has it, and reads why', async () => {
  const race = await stageFakeRace();

  await race.addRecord();

  const phone = await openRecord(race, race.giulia, '377');

  await unassign(race, race.giulia);
  await amendToWithdrawn('She stopped');

  await expectText('What you sent was refused');
  await expectText(new RegExp(phone.t('errors.not_assigned')));
  await expectText('“She stopped”');
  await expectText('Giulia Ferri');
  expect(screen.queryByRole('button', { name: 'Amend' })).toBeNull();
});

test.each([
  ['giulia', 5, ['Amend']],
  ['elena', 5, ['Amend']],
  ['paolo', 5, []],
  ['elena', null, ['Close this draft']],
  ['paolo', null, []],
])('%s, on Giulia’s record that lasted %s minutes, is offered %j', async (user, lasted, offered) => {
  const race = await stageFakeRace();

  await race.addRecord({ lasted });
  await openRecord(race, race[user], '377');
  await expectText('Versions');

  expect(['Amend', 'Close this draft'].filter((name) => screen.queryByRole('button', { name }))).toEqual(offered);
});

test('a draft that is discarded while its page is open says so', async () => {
  const race = await stageFakeRace();
  const draft = await race.addRecord({ lasted: null });
  const phone = await openRecord(race, race.elena, '377');

  await revise(race.giulia, 'discard', draft);
  await reconnect(phone);

  await expectText('Record not available');
});
