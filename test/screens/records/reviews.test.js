import { screen, waitFor } from '@testing-library/react-native';

import { addHeatStroke, amend, closeAnother, sendAnyway } from '../../support/race-disputes.js';
import { stageFakeRace } from '../support/render-app.jsx';
import { expectText, press, type } from '../support/steps.js';
import { openTile } from './steps.js';

test('a refused amendment shows what it would change, and accepting applies it', async () => {
  const race = await stageFakeRace();

  await amend(race.paolo, await race.addRecord(), { reason: 'She stopped', outcome: 'withdrawn' });
  await openTile(race, race.elena, 'To review');
  await press(/^Refused item · 377 · Élodie Marchand · Amendment · Paolo Riva/);
  await expectText('from Back in the race or discharged to Withdrawn');
  await expectText('She stopped');
  await press('Accept');
  await press('Confirm');

  await expectText(/Accepted · \d\d:\d\d$/);
  await waitFor(async () =>
    expect(await race.records()).toMatchObject([{ outcome: 'withdrawn', savedBy: race.paolo.id }]),
  );
});

test('an invalid record is shown whole and in words, and can only be dismissed with a note', async () => {
  const race = await stageFakeRace();
  const record = await addHeatStroke(race);

  await closeAnother(race.paolo, record, { vitals: [{ id: 1, at: record.startedAt, spo2: 120 }] });

  const phone = await openTile(race, race.elena, 'To review');

  await phone.setAirplaneMode(true);
  await press(/^Refused item/);
  await expectText(/Oxygen saturation: 120$/);
  await expectText(/Sodium chloride 0.9% · 500 mL IV · B05BB01$/);
  await expectText('III · Serious');
  expect(screen.queryByText(/[0-9a-f]{8}-|\dT\d|_/)).toBeNull();
  expect(screen.queryByRole('button', { name: 'Accept' })).toBeNull();

  await press('Dismiss');
  await press('Confirm');
  await expectText('Write the reason for your decision.');
  await type('Note', 'Entered again by Giulia');
  await press('Confirm');
  await press(/Dismissed · .* · to send$/);
  await expectText(/^“Entered again by Giulia” Elena Moretti/);
});

test.each([
  ['intervention', 'close', { tier: [], bib: { a: 1 }, vitals: 'none', medications: [null, 7, { dose: {} }] }],
  [
    'intervention',
    'amend',
    { complaint: 'constructor', patientKind: 'dog', participantId: 4, startedAt: 'noon', toString: 1 },
  ],
  ['station', 'put', { name: ['Forcella'], lat: 'north' }],
  [{ not: 'a name' }, null, {}],
])('a malformed item (%j, %j) opens like any other', async (entity, op, fields) => {
  const race = await stageFakeRace();

  await sendAnyway(race.paolo, entity, op, { eventId: race.event.id, ...fields, remark: 'Still readable' });
  await openTile(race, race.elena, 'To review');
  await press(/^Refused item/);

  await expectText('Still readable');
  expect(screen.queryByText(/undefined|\[object|vocabulary\.|Invalid date/)).toBeNull();
});

test('an acceptance that the server turns down leaves the item open, with the cause', async () => {
  const race = await stageFakeRace();
  const record = await race.addRecord();

  await closeAnother(race.paolo, record, { id: record.id, baseRevision: record.revision });
  await openTile(race, race.elena, 'To review');
  await press(/^Refused item/);
  await press('Accept');
  await press('Confirm');
  await expectText('1 open');
  await press(/^Refused item/);

  await expectText('Your decision was not applied');
  await expectText('The record is already closed, and can only be amended.');
});

test('a record without a location is marked as seen with no note', async () => {
  const race = await stageFakeRace();

  await race.addRecord({ bib: '58', locationMissing: true });
  await openTile(race, race.elena, 'Da verificare', { locale: 'it' });
  await press(/^Scheda senza posizione · 58 · Sara D’Amico/);
  await expectText('Non rilevata');
  await press('Segna come vista');
  await press('Conferma');

  await expectText('Niente da verificare');
  await expectText(/Presa visione · \d\d:\d\d$/);
});
