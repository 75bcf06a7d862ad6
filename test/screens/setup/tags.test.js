import { screen } from '@testing-library/react-native';

import { UNKNOWN_TAG, WRISTBANDS } from '../../../dev/demo/wristbands.js';
import { stageFakeRace } from '../support/render-app.jsx';
import { expectNoText, expectText, press, type } from '../support/steps.js';
import { expectStored, openSetup } from './steps.js';

const expectBib = (bib) => expect(screen.getByLabelText('Bib to link')).toHaveDisplayValue(bib);

async function openBinding(nfc = 'ready') {
  const race = await stageFakeRace();

  for (const bib of ['10', '2', '3']) await race.setUp('participant', 'put', { bib, name: `Runner ${bib}` });

  const { phone } = await openSetup(null, { race });

  await phone.setNfc(nfc);
  await press(/^NFC wristbands/);

  return { phone, race };
}

test('one press reads a wristband for bib after bib, and one left on the reader is not bound again', async () => {
  const { phone, race } = await openBinding();

  await phone.setAirplaneMode(true);
  await press('Scan wristbands');
  await phone.presentTag(UNKNOWN_TAG);
  await phone.presentTag(UNKNOWN_TAG);
  expectNoText('Move this wristband?');
  expectBib('3');
  await phone.presentTag('9B3E71C4');
  expectBib('10');
  await phone.setAirplaneMode(false);

  await expectStored(race, 'participant', { bib: '2', nfcUid: UNKNOWN_TAG });
  await expectStored(race, 'participant', { bib: '3', nfcUid: '9B3E71C4' });
});

test('a bound tag is moved only after a question, and the move can be undone', async () => {
  const { phone, race } = await openBinding();

  await press('Scan wristbands');
  await phone.presentTag(WRISTBANDS[58]);
  await expectText(/^It belongs to 58 · .* goes to 2 · Runner 2/);
  await press('Cancel');
  expectBib('2');

  await phone.presentTag(WRISTBANDS[58]);
  await press('Move');
  await expectStored(race, 'participant', { bib: '2', nfcUid: WRISTBANDS[58] });
  await expectStored(race, 'participant', { bib: '58', nfcUid: null });

  await press('Undo this link');
  await expectStored(race, 'participant', { bib: '58', nfcUid: WRISTBANDS[58] });
  expectBib('2');
});

test('a phone with no reader takes typed codes, for any bib on the list', async () => {
  const { race } = await openBinding('absent');

  await expectText(/has no NFC reader/);
  await type('Bib to link', '99999');
  await expectText('Nobody on the start list has this bib.');
  await type('Bib to link', '10');
  await type('Wristband code', '04:5G');
  await press('Link');
  await expectText(/^Enter the whole code/);
  await type('Wristband code', '04:5f:19:2a:7c:61:81');
  await press('Link');

  await expectStored(race, 'participant', { bib: '10', nfcUid: '045F192A7C6181' });
  expect(screen.getByLabelText('Wristband code')).toHaveDisplayValue('');
});

test('NFC switched off during a run says so, and the run can start again', async () => {
  const { phone } = await openBinding();

  await press('Scan wristbands');
  await phone.setNfc('off');
  await expectText(/^NFC is off/);
  await phone.setNfc('ready');
  await press('Scan wristbands');
  await phone.presentTag(UNKNOWN_TAG);

  await expectText('Linked to 2 · Runner 2');
});
