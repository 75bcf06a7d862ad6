import { screen } from '@testing-library/react-native';

import { selectRecordIndex } from '#src/screens/interventions/record-search.js';

import { amend } from '../../support/race-disputes.js';
import { renderApp, stageFakeRace } from '../support/render-app.jsx';
import { expectText, press, type } from '../support/steps.js';
import { openTile } from './steps.js';

const cards = () => screen.queryAllByLabelText(/^Class \w+ · /).map(({ props }) => props.accessibilityLabel);
const bibs = () => cards().map((label) => label.split(' · ')[1]);
const search = (text) => type('Bib or name', text);

async function busyRace() {
  const race = await stageFakeRace();

  await race.addRecord({ bib: '377', ago: 10 });
  await race.addRecord({ bib: '1284', ago: 14, lasted: null, schwellnus: 'II', outcome: null });
  await race.addRecord({ bib: '58', ago: 30, by: 'paolo', locationMissing: true });
  await race.addRecord({ bib: '902', ago: 40, by: 'luca', schwellnus: 'III' });

  return race;
}

test('an operator sees their own records and their station’s, latest first, each with where it stands', async () => {
  const race = await busyRace();

  await openTile(race, race.giulia, 'Interventions');

  expect(cards()).toEqual([
    expect.stringMatching(
      /377 · Élodie Marchand · .* · Minor · Blisters · Back in race or discharged · Closed · sent$/,
    ),
    expect.stringMatching(/1284 · Marco Bellini · .* · Draft · sent · open for 14 min$/),
    expect.stringMatching(/58 · Sara D’Amico · .* · Closed · Paolo Riva · no location$/),
  ]);
});

test('a coordinator sees every record with its station, and which are in conflict', async () => {
  const race = await busyRace();
  const disputed = await race.addRecord({ bib: '640', ago: 50 });

  await amend(race.giulia, disputed, { reason: 'One phone', outcome: 'withdrawn' });
  await amend(race.giulia, disputed, { reason: 'Another phone', schwellnus: 'II' });
  await openTile(race, race.elena, 'Interventions');

  expect(bibs()).toEqual(['377', '1284', '58', '902', '640']);
  expect(cards()[3]).toContain(`${race.stations.malga.name} · Closed · sent by Luca Conti`);
  expect(cards()[4]).toMatch(/Amended · in conflict$/);
});

test('a search finds a name without its accents, and puts an exact bib first', async () => {
  const race = await busyRace();

  await race.addRecord({ bib: '5800', ago: 6 });
  await openTile(race, race.elena, 'Interventions');

  await search('march elodie');
  expect(bibs()).toEqual(['377']);
  await search("d'amico");
  expect(bibs()).toEqual(['58']);
  await search(' 58 ');
  expect(bibs()).toEqual(['58', 'Bib 5800']);
});

test('filters combine, the counts follow them, and a search with no match offers to clear them', async () => {
  const race = await busyRace();

  await openTile(race, race.elena, 'Interventions');
  await press('Closed 3', 'radio');
  expect(bibs()).toEqual(['377', '58', '902']);

  await press('Class II, Moderate', 'checkbox');
  await press('Class III, Serious', 'checkbox');
  expect(bibs()).toEqual(['902']);
  expect(screen.getByRole('radio', { name: 'All 2' })).toBeOnTheScreen();

  await search('nobody');
  await expectText('No record matches');
  await press('Show all records');
  expect(bibs()).toHaveLength(4);
});

test('one’s own draft opens in the editor, and a colleague’s on its page', async () => {
  const race = await busyRace();

  await race.addRecord({ bib: '640', by: 'paolo', lasted: null });
  await openTile(race, race.giulia, 'Interventions');

  await press(/640 · /);
  await expectText('Timeline');
  await press('Back');
  await press(/1284 · Marco/);
  await expectText('Save draft');
});

test('the list rests while the editor covers it, and shows the change on return', async () => {
  const race = await busyRace();

  await openTile(race, race.giulia, 'Interventions');
  await press(/1284 · Marco/);
  selectRecordIndex.resetRecomputations();
  await press('Withdrawn', 'radio');
  expect(selectRecordIndex.recomputations()).toBe(0);

  await press('Save draft');
  await expectText('Moderate · Blisters · Withdrawn');
});

test('an amendment left unfinished shows on its card', async () => {
  const race = await busyRace();

  await openTile(race, race.giulia, 'Interventions');
  await press(/377 · Élodie/);
  await press('Amend');
  await press('Withdrawn', 'radio');
  await press('Back');
  await expectText('Resume the amendment');
  await press('Back');

  await expectText('Closed · sent · amendment unfinished');
});

test('offline, the list says how old it is', async () => {
  const race = await busyRace();
  const phone = await openTile(race, race.giulia, 'Interventions');

  expect(screen.queryByText(/^Last updated/)).toBeNull();
  await phone.setAirplaneMode(true);
  await expectText(/^Last updated: \d\d:\d\d$/);
});

test('a list that was never downloaded does not claim that there are no records', async () => {
  const race = await stageFakeRace();
  const phone = await renderApp(race, race.giulia);

  await expectText(race.event.name);
  await phone.setAirplaneMode(true);
  await press(new RegExp(race.event.name));
  await press(/^Interventions/);
  await expectText('The event’s data is not here yet');

  await phone.setAirplaneMode(false);
  await expectText('No interventions yet');
});
