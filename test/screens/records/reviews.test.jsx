import { screen, waitFor } from '@testing-library/react-native';

import { addHeatStroke, amend, closeAnother, sendAnyway } from '../../support/race-disputes.js';
import { stageFakeRace } from '../support/render-app.jsx';
import { openTile, press, see, type } from './steps.js';

test('a refused amendment shows what it would change, and accepting applies it', async () => {
  const race = await stageFakeRace();

  await amend(race.paolo, await race.addRecord(), { reason: 'She stopped', outcome: 'withdrawn' });
  await openTile(race, race.elena, 'To review');
  await press(/^Refused item · 377 · Élodie Marchand · Amendment · Paolo Riva/);
  await see('from Back in the race or discharged to Withdrawn');
  await see('She stopped');
  await press('Accept');
  await press('Confirm');

  await see(/Accepted · \d\d:\d\d$/);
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
  await see(/Oxygen saturation: 120$/);
  await see(/Sodium chloride 0.9% · 500 mL IV · B05BB01$/);
  await see('III · Serious');
  expect(screen.queryByText(/[0-9a-f]{8}-|\dT\d|_/)).toBeNull();
  expect(screen.queryByRole('button', { name: 'Accept' })).toBeNull();

  await press('Dismiss');
  await press('Confirm');
  await see('Write the reason for your decision.');
  await type('Note', 'Entered again by Giulia');
  await press('Confirm');
  await press(/Dismissed · .* · to send$/);
  await see(/^“Entered again by Giulia” Elena Moretti/);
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

  await see('Still readable');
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
  await see('1 open');
  await press(/^Refused item/);

  await see('Your decision was not applied');
  await see('The record is already closed, and can only be amended.');
});

test('a record without a location is marked as seen with no note', async () => {
  const race = await stageFakeRace();

  await race.addRecord({ bib: '58', locationMissing: true });
  await openTile(race, race.elena, 'Da verificare', { locale: 'it' });
  await press(/^Scheda senza posizione · 58 · Sara D’Amico/);
  await see('Non rilevata');
  await press('Segna come vista');
  await press('Conferma');

  await see('Niente da verificare');
  await see(/Presa visione · \d\d:\d\d$/);
});
