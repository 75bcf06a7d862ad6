import { fireEventAsync, screen } from '@testing-library/react-native';

import { choose, leaveBy, openNewRecord, press, type } from '../support/editor.js';

const SEARCH = 'Name, brand or ATC code';

async function openDrugScreen(options) {
  const phone = await openNewRecord(options);

  await choose(/^3 · /);
  await press(phone.t('editor.medications.add'));

  return phone;
}

test.each(['it', 'en'])('a dose of 0,5 is a half, and 1.000 is asked again (%s)', async (locale) => {
  const { sent, t } = await openDrugScreen({ locale });

  await type(t('editor.medications.search'), 'brufen');
  await choose(/Ibuprofen/);
  await choose(t('vocabulary.routeShort.oral'));
  await type('Dose', '1.000');
  await press(t('common.add'));
  expect(screen.getByText(t('common.invalid.ambiguous_number'))).toBeOnTheScreen();
  expect(screen.getByText(t('editor.medications.nsaid'))).toBeOnTheScreen();
  await type('Dose', '0,5');
  await press(t('common.add'));
  await leaveBy(t('editor.saveDraft'));

  expect(await sent()).toMatchObject([{ medications: [{ atcCode: 'M01AE01', dose: 0.5, unit: 'mg', route: 'oral' }] }]);
});

test('a finger that went down on one drug never picks the one that took its row', async () => {
  await openDrugScreen();
  await type(SEARCH, 'paracetamol');

  const row = screen.getByRole('radio', { name: /Paracetamol/ });

  await fireEventAsync(row, 'pressIn');
  await type(SEARCH, 'ketorolac');
  expect(row).toHaveTextContent(/Ketorolac/);
  await fireEventAsync.press(row);
  expect(row).not.toBeChecked();

  await fireEventAsync.press(row);
  expect(row).toBeChecked();
});

test('a search still being typed survives a kill', async () => {
  const phone = await openDrugScreen();

  await type(SEARCH, 'adre');
  await phone.relaunch();
  await press(/Draft/);

  expect(screen.getByLabelText(SEARCH)).toHaveDisplayValue('adre');
});

test('a search goes to a drug by hand and comes back as its name, and a letter clears its error', async () => {
  const { t } = await openDrugScreen();

  await type(SEARCH, 'Arnica');
  await press('Another drug, with its ATC code');
  await type(t('editor.medications.name'), 'brufe');
  await press(t('editor.medications.formulary'));
  expect(screen.getByLabelText(SEARCH)).toHaveDisplayValue('brufe');

  await press('Add');
  expect(screen.getByText(t('editor.medications.choose'))).toBeOnTheScreen();
  await type(SEARCH, 'brufen');
  expect(screen.queryByText(t('editor.medications.choose'))).toBeNull();
});

test('a search that was typed and erased is left with no question', async () => {
  await openDrugScreen();
  await type(SEARCH, 'adre');
  await type(SEARCH, '');
  await press('Back');

  expect(screen.queryByLabelText(SEARCH)).toBeNull();
  expect(screen.queryByText('Discard your changes?')).toBeNull();
});

test('no dose, unit or route is suggested for adrenaline, or carried over from another drug', async () => {
  await openDrugScreen();
  await choose(/Ketorolac/);
  await type('Dose', '30');
  await choose('IM');
  await type(SEARCH, 'epipen');
  await choose(/Adrenaline auto-injector/);

  expect(screen.getByLabelText('Dose')).toHaveDisplayValue('');
  expect(screen.getByRole('radio', { name: 'IM' })).not.toBeChecked();
  await press('Add');
  expect(screen.getByText('Choose the unit.')).toBeOnTheScreen();
  expect(screen.getByText('Choose the route.')).toBeOnTheScreen();
});

test('a recorded drug can be changed for another, and keeps nothing of the first but its time', async () => {
  const phone = await openDrugScreen();
  const at = new Date(phone.services.clock.now()).toISOString();

  await choose(/Ketorolac/);
  await type('Dose', '30');
  await choose('IM');
  await press('Add');
  await phone.advance(60_000);
  await press(/Ketorolac/);
  expect(screen.getByLabelText('Dose')).toHaveDisplayValue('30');
  await type(SEARCH, 'oki');
  await choose(/Ketoprofen/);
  expect(screen.getByLabelText('Dose')).toHaveDisplayValue('');
  expect(screen.getByRole('radio', { name: 'IM' })).not.toBeChecked();
  await type('Dose', '80');
  await choose('PO');
  await press('Save');
  await leaveBy('Save draft');

  expect(await phone.sent()).toMatchObject([
    { medications: [{ at, formularyId: 'ketoprofen', atcCode: 'M01AE03', dose: 80, route: 'oral' }] },
  ]);
});

test('a drug whose code is unknown is recorded as a timed treatment', async () => {
  const phone = await openDrugScreen();
  const at = new Date(phone.services.clock.now()).toISOString();

  await type(SEARCH, 'Arnica');
  expect(screen.getByText('Not in the formulary')).toBeOnTheScreen();
  await press('Another drug, with its ATC code');
  await type('Dose', '2');
  await choose('PO');
  await press('No code? Record it as a treatment');
  await press('Add');
  await leaveBy('Save draft');

  expect(await phone.sent()).toMatchObject([
    { medications: [], treatments: [{ at, description: 'Arnica 2 PO', kind: 'drug' }] },
  ]);
});

test('the drug screen says that allergies are not recorded until the patient has told them', async () => {
  await openDrugScreen();
  await press(/Allergies not recorded/);
  await type('Reported allergies', 'Penicillin');
  await press('Done');

  expect(screen.getByText('Penicillin')).toBeOnTheScreen();
  expect(screen.queryByText(/Allergies not recorded/)).toBeNull();
});

test('an untouched drug screen is left without a question', async () => {
  await openDrugScreen();
  await press('Back');

  expect(screen.getByRole('button', { name: 'Close record' })).toBeOnTheScreen();
});

test('the system’s way back asks about a half-typed drug, and returns to the record', async () => {
  await openDrugScreen();
  await choose(/Ketorolac/);

  // The covered record's arrow sends the navigator the same action as the back button and the swipe.
  await fireEventAsync.press(screen.getAllByLabelText('Back', { includeHiddenElements: true }).at(-2));
  await press('Discard');
  await choose('Cramps');
  await leaveBy('Save draft');

  expect(screen.getByRole('button', { name: /Cramps/ })).toBeOnTheScreen();
});
