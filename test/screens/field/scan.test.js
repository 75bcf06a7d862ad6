import { act, screen } from '@testing-library/react-native';

import { gave } from '../../../dev/demo/case-notation.js';
import { UNKNOWN_TAG, WRISTBANDS } from '../../../dev/demo/wristbands.js';
import { assess, choose, leaveBy, press } from '../support/editor.js';
import { stageFakeRace } from '../support/render-app.jsx';
import { expectNoText, expectText, openHome, type } from '../support/steps.js';
import { leaveApp, returnToApp, scan } from './steps.js';

const IBUPROFEN = { tier: 3, vitals: [{ at: 0, hr: 90 }], medications: [gave(0, 'ibuprofen', 400, 'mg', 'oral')] };

test('a tag bound on iOS a moment ago opens from Android, and a 7-byte UID is never reversed', async () => {
  const { phone, race } = await openHome();

  await race.setUp('participant', 'put', { bib: '2001', name: 'Ada Rossi', nfcUid: 'E00401506A3C9F12' });
  await press(/^Scan NFC/);
  await phone.presentTag(WRISTBANDS[377].match(/../g).reverse().join(''));
  await expectText('Unknown wristband');
  await press('Scan again');
  await phone.presentTag('129F3C6A500104E0');
  await expectText('Ada Rossi');
});

test('after a visit to another app the tag is read again, and typing a bib works throughout', async () => {
  const { phone } = await openHome();

  await press(/^Scan NFC/);
  await leaveApp(phone);
  await act(async () => phone.services.nfc.cancel());
  await returnToApp(phone);
  await expectText('Search by bib');
  await press('Scan again');
  await phone.presentTag(WRISTBANDS[902]);
  await expectText('Jonas Huber');

  await press('Find another participant');
  await press('Search by bib');
  await type('Name or bib', '377');
  await press(/Élodie Marchand/);
  await expectText('Medical history (restricted)');
});

test('a reader that is off, times out or is absent says so, and offline a strange tag is not called unknown', async () => {
  const { phone } = await openHome();

  await phone.setNfc('off');
  await press(/^Scan NFC/);
  await press('Turn NFC on');
  await phone.setNfc('ready');
  await returnToApp(phone);
  await phone.setAirplaneMode(true);
  await phone.presentTag(UNKNOWN_TAG);
  await expectText(/the server cannot be reached/);

  await phone.setNfc('timeout');
  await press('Scan again');
  await expectText('No wristband detected');
  await phone.setNfc('absent');
  await press('Scan again');
  await expectText('This phone cannot read NFC wristbands.');
  expect(screen.getByLabelText('Name or bib')).toBeOnTheScreen();
});

test('offline, the card shows the care that this phone holds, says so, and starts a record for the runner', async () => {
  const race = await stageFakeRace();

  await race.addRecord({ by: 'luca', bib: '902', ...IBUPROFEN });
  await race.addRecord({ by: 'paolo', bib: '902', complaint: 'cramps', lasted: null });

  const { phone } = await openHome('giulia', { race });

  await phone.setAirplaneMode(true);
  await scan(phone, 902);
  await expectText('Cramps · Minor');
  await expectText(/^Only the records on this phone/);
  expectNoText(/Ibuprofen/);

  await phone.setAirplaneMode(false);
  await phone.advance(3000);
  await expectText('Ibuprofen · 400 mg PO');

  await press('New intervention');
  await assess();
  await leaveBy('Close record');
  await phone.advance(5000);
  expect((await race.records()).at(-1)).toMatchObject({ authorId: race.giulia.id, bib: '902' });
});

test('a runner scanned in the editor shows as seen before, and a second NSAID is cautioned', async () => {
  const { phone, race } = await openHome();

  await race.addRecord({ by: 'luca', bib: '902', ago: 130, ...IBUPROFEN });
  await press('New intervention');
  await press('Scan wristband');
  await phone.presentTag(WRISTBANDS[902]);
  await phone.advance(1000);
  await screen.findByRole('button', { name: 'Seen before: 1 intervention' });

  await choose(/^3 · /);
  await press('Add drug');
  await expectText('2 h 10 min ago · PMA Malga');
  await choose(/Ketoprofen/);
  await expectText('Has already had an NSAID');
  await expectText(phone.t('editor.medications.nsaid'));
});

test('the bibs typed on the way to another are not looked up', async () => {
  const race = await stageFakeRace();
  const { phone } = await openHome('giulia', { race });

  await press('New intervention');

  for (const digits of ['1', '12', '128', '1284']) {
    await type('Bib', digits);
    await phone.advance(400);
  }

  await phone.advance(1000);

  const { entries } = await race.admin.get('/audit');

  expect(entries.filter(({ action }) => action === 'participant.readCare')).toMatchObject([
    { entityId: race.participants.find(({ bib }) => bib === '1284').id },
  ]);
});
