import { screen } from '@testing-library/react-native';

import { createMemoryDevice } from '../../support/memory-device.js';
import { stageFakeRace } from '../support/render-app.jsx';
import { expectNoText, expectText, press, type } from '../support/steps.js';
import { expectStored, openSetup, stored } from './steps.js';

async function historyOf(race, bib) {
  const { id } = (await stored(race, 'participant')).find((participant) => participant.bib === bib);
  const access = { participantId: id, reasonCategory: 'other', justification: 'Checking what the server holds' };

  return (await race.giulia.api.post('/access-logs', access)).history;
}

/** A disk that remembers every write, also one that is later replaced. */
function watchedStorage() {
  const { storage } = createMemoryDevice();
  const writes = [];

  function open(id, key) {
    const disk = storage.open(id, key);

    return { ...disk, set: (name, value) => writes.push(value) && disk.set(name, value) };
  }

  return { storage: { ...storage, open }, writes };
}

async function startParticipant(bib) {
  await press('Add');
  await type('Bib', bib);
  await type('Full name', 'Nicolò Dall’Ò');
}

test('a participant is added offline, but not under a bib that is taken', async () => {
  const { phone, race } = await openSetup(/^Participants/);

  await phone.setAirplaneMode(true);
  await startParticipant('58');
  await type('Year of birth', '84');
  await press('Save');
  await expectText('Enter four digits, such as 1984.');
  await type('Year of birth', '1984');
  await press('Save');
  await expectText(phone.t('errors.bib_taken'));
  await type('Bib', '007');
  await press('Save');
  await type(phone.t('rosterSearch.prompt'), 'dallo');

  await expectText('Nicolò Dall’Ò');
  expectNoText(/Sara/);
  await phone.setAirplaneMode(false);
  await expectStored(race, 'participant', { bib: '007', birthYear: 1984 });
  expect(await historyOf(race, '007')).toBeNull();
});

test('a history waits in its form for a signal, and is never written to the phone', async () => {
  const { storage, writes } = watchedStorage();
  const { phone, race } = await openSetup(/^Participants/, { services: { storage } });

  await phone.setAirplaneMode(true);
  await startParticipant('7');
  await press('Enter it', 'radio');
  await type('Allergies', 'Cefazolina\n\nKiwi');
  await type('Usual medication', 'Nebivololo 2,5 mg');
  await press('Save');
  await expectText(/^A history needs a connection/);
  await phone.setAirplaneMode(false);
  await press('Save');
  await press(/Nicolò Dall’Ò/);
  await expectText(/can never show the stored history/);
  await press('Replace', 'radio');

  expect(screen.getByLabelText('Allergies')).toHaveDisplayValue('');
  expect(await historyOf(race, '7')).toEqual({
    allergies: ['Cefazolina', 'Kiwi'],
    pathologies: [],
    medications: ['Nebivololo 2,5 mg'],
  });
  expect(writes.join()).toContain('Nicolò Dall’Ò');
  expect([...writes, ...phone.services.keychain.values()].join()).not.toMatch(/Cefazolina|Nebivololo/);
});

test('the server’s refusal of a participant with a history shows at its field', async () => {
  const { phone, race } = await openSetup(/^Participants/);

  await startParticipant('7');
  await race.setUp('participant', 'put', { bib: '7', name: 'Someone Quicker' });
  await press('Enter it', 'radio');
  await type('Allergies', 'Kiwi');
  await press('Save');

  await expectText(phone.t('errors.bib_taken'));
  expect(screen.getByLabelText('Allergies')).toHaveDisplayValue('Kiwi');
});

test('an edit keeps the stored history, which goes only after a question', async () => {
  const race = await stageFakeRace();

  await race.setUp('participant', 'put', { bib: '7', name: 'Ada Neri', history: { allergies: ['Kiwi'] } });
  await openSetup(/^Participants/, { race });
  await press(/Ada Neri/);
  await type('Full name', 'Ada Negri');
  await press('Save');
  await expectStored(race, 'participant', { name: 'Ada Negri' });

  await press(/Ada Negri/);
  await press('Delete', 'radio');
  await press('Save');
  await press('Cancel');
  expect(await historyOf(race, '7')).toMatchObject({ allergies: ['Kiwi'] });

  await press('Save');
  await press('Delete');
  await screen.findByRole('button', { name: 'Import a list' });
  expect(await historyOf(race, '7')).toBeNull();
});
