import { screen } from '@testing-library/react-native';

import { choose, leaveBy, openHome, press, type } from '../support/editor.js';
import { stageFakeRace } from '../support/render-app.jsx';

const minutesFrom = (instant, minutes) => new Date(Date.parse(instant) + minutes * 60_000);

async function openFromRecordPage(action) {
  await press(/^Interventions/);
  await press(/Élodie Marchand/);
  await press(action);
}

async function startAmending() {
  const race = await stageFakeRace();
  const record = await race.addRecord();
  const phone = await openHome(race, race.giulia);

  await openFromRecordPage('Amend');

  return { phone, record };
}

test('an amendment needs its reason, and makes version 2 without moving the record', async () => {
  const { phone, record } = await startAmending();

  await choose('Withdrawn');
  await press('Save amendment');
  expect(screen.getByText('Say why you are amending the record.')).toBeOnTheScreen();
  await type('Reason for the amendment', 'Stopped at the next post');
  await leaveBy('Save amendment');

  const { closedAt, lat, lon } = record;

  expect(await phone.sent()).toMatchObject([
    { version: 2, outcome: 'withdrawn', reason: 'Stopped at the next post', closedAt, lat, lon },
  ]);
});

test('an amendment that changes nothing is not sent', async () => {
  const { phone, record } = await startAmending();

  await choose('Cramps');
  await choose('Blisters');
  await type('Reason for the amendment', 'Checking');
  await press('Save amendment');

  expect(screen.getByText('Nothing has changed, so there is nothing to amend.')).toBeOnTheScreen();
  expect(await phone.sent()).toMatchObject([{ revision: record.revision }]);
});

test('an unfinished amendment survives a kill, stays on the phone, and can be dropped', async () => {
  const { phone, record } = await startAmending();

  await choose('Cramps');
  await type('Reason for the amendment', 'Wrong compl');
  await phone.relaunch();
  await openFromRecordPage('Resume the amendment');
  expect(screen.getByRole('radio', { name: 'Cramps' })).toBeChecked();
  expect(screen.getByLabelText('Reason for the amendment')).toHaveDisplayValue('Wrong compl');
  await press('Cancel');
  await leaveBy('Discard');

  expect(screen.getByRole('button', { name: 'Amend' })).toBeOnTheScreen();
  expect(await phone.sent()).toMatchObject([{ revision: record.revision }]);
});

test('both times can be corrected, but never so that the record ends before it starts', async () => {
  const { phone, record } = await startAmending();
  const [start, end] = [-20, -10].map((minutes) => minutesFrom(record.startedAt, minutes));

  async function pick(field, time) {
    await press(field);
    phone.pickDateTime(time);
  }

  await press(/^Time and location/);
  await pick(/^End time/, end);
  expect(screen.getByText(/The end cannot come before the start/)).toBeOnTheScreen();
  await pick(/^Start time/, start);
  await pick(/^End time/, end);
  await press('Done');
  await type('Reason for the amendment', 'From the paper form');
  await leaveBy('Save amendment');

  expect(await phone.sent()).toMatchObject([{ startedAt: start.toISOString(), closedAt: end.toISOString() }]);
});

test('a coordinator closes a draft left behind, and nothing is sent until then', async () => {
  const race = await stageFakeRace();
  const draft = await race.addRecord({ lasted: null });
  const phone = await openHome(race, race.elena);

  await openFromRecordPage('Close this draft');
  expect(screen.getByText('A colleague’s draft')).toBeOnTheScreen();
  await choose('Withdrawn');
  await phone.advance(30_000);
  expect(await phone.sent()).toMatchObject([{ revision: draft.revision }]);
  await leaveBy('Close record');

  expect(await phone.sent()).toMatchObject([
    { status: 'closed', outcome: 'withdrawn', authorId: race.giulia.id, savedBy: race.elena.id },
  ]);
});
