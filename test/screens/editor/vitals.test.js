import { LIMITS } from '@staffetta/domain/limits';
import { fireEventAsync, screen, within } from '@testing-library/react-native';

import { addReading, assess, choose, leaveBy, openHome, openNewRecord, press, type } from '../support/editor.js';
import { stageFakeRace } from '../support/render-app.jsx';

async function openTier2(options) {
  const phone = await openNewRecord(options);

  await choose(/^2 · /);

  return phone;
}

test('removing the second of three readings leaves the others their values and times', async () => {
  const phone = await openTier2();
  const taken = [];

  for (const hr of [100, 90, 80]) {
    taken.push({ hr, at: new Date(phone.services.clock.now()).toISOString() });
    await type('HR', String(hr));
    await phone.advance(60_000);
    await press('Add reading');
  }

  await press(/HR 90/);
  await press('Remove');
  await assess();
  await leaveBy('Close record');

  expect(await phone.sent()).toMatchObject([{ status: 'closed', vitals: [taken[0], taken[2]] }]);
});

test('a tier cannot be lowered below what the record holds, and an undo raises it again', async () => {
  await openTier2();
  await type('HR', '80');
  await choose('1 · Quick');
  expect(screen.getByText('A quick record cannot hold vital signs. Remove them first.')).toBeOnTheScreen();

  await press('Add reading');
  await press(/HR 80/);
  await press('Remove');
  await choose('1 · Quick');
  expect(screen.getByRole('radio', { name: '1 · Quick' })).toBeChecked();
  await press('Undo');

  expect(screen.getByRole('button', { name: /HR 80/ })).toBeOnTheScreen();
});

test('a value too low is refused only once its field is left or the reading is added', async () => {
  await openTier2();
  await type('HR', '12');
  expect(screen.queryByText(/^HR: /)).toBeNull();
  await fireEventAsync(screen.getByLabelText('HR'), 'blur');
  expect(screen.getByText('HR: enter a value from 20 to 250.')).toBeOnTheScreen();
  await type('HR', '1');
  expect(screen.queryByText(/^HR: /)).toBeNull();
  await press('Add reading');
  expect(screen.getByText('HR: enter a value from 20 to 250.')).toBeOnTheScreen();
});

test('a diastolic above the systolic is refused, but not while the systolic is being typed', async () => {
  await openTier2();
  await type('BP dia', '80');
  await type('BP sys', '12');
  expect(screen.queryByText(/^BP dia: /)).toBeNull();
  await press('Add reading');
  expect(screen.getByText('BP dia: it cannot be above the systolic.')).toBeOnTheScreen();
});

test('a pulseless patient is recorded with marks in place of numbers', async () => {
  const phone = await openTier2();
  const mark = (name, sign) =>
    fireEventAsync.press(within(screen.getByLabelText(name)).getByRole('checkbox', { name: sign }));

  await type('HR', '0');
  await press('Add reading');
  expect(screen.getByText('HR: for no pulse, tap “Absent or no value…”.')).toBeOnTheScreen();
  await press('Absent or no value…');
  await mark('Absent', 'HR');
  await mark('Absent', 'Temp');
  await mark('Below range', 'Temp');
  await press('Done');
  await choose('Rectal');
  await choose(/^Class IV/);
  await press('Not now');
  await press('Add: CPR');
  await leaveBy('Save draft');

  const [{ treatments, vitals }] = await phone.sent();

  expect(treatments).toMatchObject([{ kind: 'cpr' }]);
  expect(vitals).toEqual([
    { id: 2, at: expect.any(String), marks: { hr: 'absent', tempC: 'below_range' }, tempSite: 'rectal' },
  ]);
});

test.each(['it', 'en'])('38,5 and 38.5 are one temperature, and a glucose of 11,8 is refused (%s)', async (locale) => {
  const { sent, t } = await openTier2({ locale });

  await type(t('vocabulary.vitalShort.tempC'), '38,5');
  await press(t('editor.vitals.add'));
  await type(t('vocabulary.vitalShort.tempC'), '38.5');
  await type(t('vocabulary.vitalShort.glucoseMgDl'), '11,8');
  await press(t('editor.saveDraft'));
  expect(
    screen.getByText(t('editor.vitals.invalid.not_whole', { min: 10, max: 1000 }), { exact: false }),
  ).toBeOnTheScreen();
  await type(t('vocabulary.vitalShort.glucoseMgDl'), '');
  await leaveBy(t('editor.saveDraft'));

  expect((await sent())[0].vitals.map(({ at, id, ...signs }) => signs)).toEqual([{ tempC: 38.5 }, { tempC: 38.5 }]);
});

test('a common treatment takes one tap, and a second tap opens it', async () => {
  const phone = await openTier2();

  await addReading('80');
  await press('Add: Ice pack');
  await press('Edit: Ice pack');
  await type('Description', 'Ten minutes');
  await press('Save');
  await leaveBy('Save draft');

  expect(await phone.sent()).toMatchObject([{ treatments: [{ kind: 'ice', description: 'Ten minutes' }] }]);
});

test('a full list says so and takes no more', async () => {
  const race = await stageFakeRace();

  await race.addRecord({ lasted: null, tier: 2, injuries: Array(LIMITS.recordEntries).fill({ kind: 'blister' }) });
  await openHome(race, race.giulia);
  await press(/Élodie Marchand/);

  expect(screen.getByText('This list has reached its 200 entries. Carry on in a new record.')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Add injury')).toBeNull();
  expect(screen.getByLabelText('Add treatment')).toBeOnTheScreen();
});
