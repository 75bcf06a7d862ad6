import { screen } from '@testing-library/react-native';

import { choose, leaveBy, openHome, openNewRecord, press, type } from '../support/editor.js';
import { stageFakeRace } from '../support/render-app.jsx';

test('7 takes the runner with bib 007, and a further digit lets them go', async () => {
  const race = await stageFakeRace();
  const { id } = await race.setUp('participant', 'put', { bib: '007', name: "Nicolò D'Amico" });
  const phone = await openNewRecord({}, race);

  await type('Bib', '7');
  expect(screen.getByText("Nicolò D'Amico")).toBeOnTheScreen();
  await phone.advance(30_000);
  expect(await phone.sent()).toMatchObject([{ bib: '007', participantId: id }]);

  await type('Bib', '71');
  expect(screen.getByText('Not on the start list')).toBeOnTheScreen();
  await leaveBy('Save draft');

  expect((await phone.sent()).map(({ bib, participantId }) => [bib, participantId])).toEqual([['71', undefined]]);
});

test('a bib with a letter that the roster lacks is kept as typed', async () => {
  const phone = await openNewRecord();

  await press(/^Patient:/);
  await type('Name or bib', 'F12');
  await press(/Use bib F12/);
  await leaveBy('Save draft');

  expect(await phone.sent()).toMatchObject([{ bib: 'F12' }]);
});

test('a participant since deleted from the roster still shows, and stays on the record', async () => {
  const race = await stageFakeRace();
  const { id } = race.participants.find(({ bib }) => bib === '377');
  const phone = await openHome(race, race.giulia);

  await press('New intervention');
  await type('Bib', '377');
  await race.setUp('participant', 'delete', { id });
  await leaveBy('Save draft');
  await phone.sent();
  await press(/^Bib 377/);

  expect(screen.getByRole('button', { name: 'Change bib 377' })).toBeOnTheScreen();
  expect(screen.getByText('The record keeps the bib')).toBeOnTheScreen();
  await choose('Cramps');
  await leaveBy('Save draft');
  expect(await phone.sent()).toMatchObject([{ bib: '377', participantId: id, complaint: 'cramps' }]);
});

test('a death is recorded only once it is confirmed', async () => {
  const phone = await openNewRecord();

  await choose('Withdrawn');
  await choose('Deceased');
  await phone.advance(30_000);
  expect(await phone.sent()).toMatchObject([{ outcome: 'withdrawn' }]);
  await press('Cancel');
  expect(screen.getByRole('radio', { name: 'Withdrawn' })).toBeChecked();

  await choose('Deceased');
  await press('Confirm death');
  await leaveBy('Save draft');
  expect(await phone.sent()).toMatchObject([{ outcome: 'deceased' }]);
});

test('a bib typed before its runner reached the phone is offered for linking', async () => {
  const phone = await openNewRecord();

  await type('Bib', '4040');

  const { id } = await phone.race.setUp('participant', 'put', { bib: '4040', name: 'Late Entry' });

  await phone.advance(30_000);
  await press(/Tap to link/);
  await press(/Late Entry/);
  await leaveBy('Save draft');

  expect(await phone.sent()).toMatchObject([{ bib: '4040', participantId: id }]);
});
