import { act, fireEvent, screen } from '@testing-library/react-native';

import { createMemoryDevice } from '../../support/memory-device.js';
import { scan } from '../field/steps.js';
import { addReading, assess, choose, leaveBy, openNewRecord, press, type } from '../support/editor.js';
import { openHome } from '../support/steps.js';

test('a note still being typed survives a kill', async () => {
  const phone = await openNewRecord();

  await type('Bib', '377');
  await choose('3 · Full');
  await type('Clinical notes', 'Dizzy since km 40');
  await phone.relaunch();
  await press(/Élodie Marchand/);

  expect(screen.getByLabelText('Clinical notes')).toHaveDisplayValue('Dizzy since km 40');
});

test('a record copied from paper keeps its own end time through a kill, and closes as version 1', async () => {
  const phone = await openNewRecord();
  const [start, end] = [90, 70].map(
    (ago) => new Date((Math.floor(phone.services.clock.now() / 60_000) - ago) * 60_000),
  );

  await type('Bib', '377');
  await press(/^Time and location/);
  await press(/^Start time/);
  phone.pickDateTime(start);
  await press(/^End time/);
  phone.pickDateTime(end);
  await phone.relaunch();
  expect(await phone.sent()).toMatchObject([{ status: 'draft' }]);
  await press(/Élodie Marchand/);
  await assess();
  await choose('2 · Clinical');
  await addReading('80');
  await press('Add: Ice pack');
  await leaveBy('Close record');

  const at = end.toISOString();

  expect(await phone.sent()).toMatchObject([
    {
      status: 'closed',
      version: 1,
      startedAt: start.toISOString(),
      closedAt: at,
      vitals: [{ at }],
      treatments: [{ at }],
    },
  ]);
});

test('after a kill a new record opens empty, and the interrupted one is a draft of its own', async () => {
  const phone = await openNewRecord();

  await type('Bib', '12');
  await choose('Cramps');
  await phone.relaunch();
  expect(await screen.findByRole('button', { name: /^Bib 12/ })).toBeOnTheScreen();
  await press('New intervention');

  expect(screen.getByLabelText('Bib')).toHaveDisplayValue('');
  expect(screen.getByRole('radio', { name: 'Cramps' })).not.toBeChecked();

  await type('Bib', '40');
  await leaveBy('Save draft');

  expect((await phone.sent()).map(({ bib, complaint }) => [bib, complaint]).sort()).toEqual([
    ['12', 'cramps'],
    ['40', undefined],
  ]);
});

test('half-typed entries survive a kill, and reach the server only once finished', async () => {
  const phone = await openNewRecord();

  await type('Bib', '377');
  await choose('3 · Full');
  await addReading('80');
  await type('HR', '13');
  await press('Add drug');
  await choose(/Paracetamol/);
  await choose('PO');
  await type('Dose', '5');
  await phone.advance(30_000);
  expect(await phone.sent()).toMatchObject([{ vitals: [{ hr: 80 }], medications: [] }]);

  await phone.relaunch();
  await press(/Élodie Marchand/);
  expect(screen.getByLabelText('Dose')).toHaveDisplayValue('5');
  expect(screen.getByRole('radio', { name: 'PO' })).toBeChecked();
  await press('Back');
  await press('Discard');
  expect(screen.getByLabelText('HR')).toHaveDisplayValue('13');
  await type('HR', '130');
  await leaveBy('Save draft');

  expect(await phone.sent()).toMatchObject([{ vitals: [{ hr: 80 }, { hr: 130 }], medications: [] }]);
});

test('Close pressed twice before a redraw makes one record, with one version and one reading', async () => {
  const phone = await openNewRecord();

  await assess();
  await choose('2 · Clinical');
  await type('HR', '80');

  const close = screen.getByRole('button', { name: 'Close record' });

  await act(async () => {
    fireEvent.press(close);
    fireEvent.press(close);
  });

  expect(await phone.sent()).toMatchObject([
    { status: 'closed', version: 1, baseRevision: null, vitals: [{ hr: 80 }] },
  ]);
  expect(screen.getByRole('button', { name: 'New intervention' })).toBeOnTheScreen();
});

test('on a full disk the failure is shown, the form keeps its content, and leaving asks first', async () => {
  const { storage } = createMemoryDevice();
  let full = false;

  function open(id, key) {
    const store = storage.open(id, key);

    return {
      ...store,
      set(name, value) {
        if (full) throw new Error('No space left on device');
        store.set(name, value);
      },
    };
  }

  const phone = await openNewRecord({ services: { storage: { ...storage, open } } });

  full = true;
  await type('Bib', '377');
  expect(screen.getByText('Latest changes not saved')).toBeOnTheScreen();
  await assess();
  await press('Close record');
  expect(screen.queryByText('Record closed')).toBeNull();
  await press('Back');
  expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
  await press('Keep editing');

  full = false;
  await press(/Latest changes not saved/);
  expect(screen.queryByText('Latest changes not saved')).toBeNull();
  await leaveBy('Close record');

  expect(await phone.sent()).toMatchObject([{ bib: '377', complaint: 'blisters', status: 'closed' }]);
});

test('a change of language loses nothing, and rewords the error on show', async () => {
  await openNewRecord();
  await choose('Cramps');
  await choose('2 · Clinical');
  await type('SpO2', '120');
  await press('More options');
  await press('Language and settings');
  await choose(/Italiano/);
  await press('Indietro');

  expect(await screen.findByRole('radio', { name: 'Crampi' })).toBeChecked();
  expect(screen.getByLabelText('SpO2')).toHaveDisplayValue('120');
  expect(screen.getByText('SpO2: inserisci un valore tra 50 e 100.')).toBeOnTheScreen();
});

test('an editor left empty leaves nothing', async () => {
  const phone = await openNewRecord();

  await type('Bib', '37');
  await type('Bib', '');
  await choose('2 · Clinical');
  await type('HR', '8');
  await type('HR', '');
  await leaveBy('Back');

  expect(screen.queryByText('Draft saved')).toBeNull();
  expect(await phone.sent()).toEqual([]);
});

test('a draft that the server has is discarded after a question', async () => {
  const phone = await openNewRecord();

  await type('Bib', '377');
  await phone.advance(30_000);
  expect(await phone.sent()).toHaveLength(1);
  await press('More options');
  await press('Discard draft');
  expect(screen.getByText('Discard this draft?')).toBeOnTheScreen();
  await leaveBy('Discard draft');

  expect(await phone.sent()).toEqual([]);
});

test('an editor opened from a runner’s card leaves nothing when left untouched, but can be saved as it is', async () => {
  const { phone, race } = await openHome();

  await scan(phone, 902);

  for (const [way, records] of [
    ['Back', []],
    ['Save draft', [{ bib: '902', status: 'draft' }]],
  ]) {
    await press('New intervention');
    await leaveBy(way);
    await phone.advance(5000);
    expect(await race.records()).toMatchObject(records);
  }
});
