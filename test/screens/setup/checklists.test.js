import { starterChecklist } from '@staffetta/domain/setup/starter-checklists';
import { randomUUID } from 'node:crypto';

import { stageFakeRace } from '../support/render-app.jsx';
import { expectText, openHome, press, type } from '../support/steps.js';
import { expectStored, openSetup } from './steps.js';

test('a starter list is offered in the coordinator’s language, and Save takes the item being typed', async () => {
  const { race } = await openHome('elena', { locale: 'it' });

  await press(/^Organizzazione/);
  await press(/Nessuna checklist/);
  await press(/^Postazione DAE/);
  await press('Salva');
  await expectText('Aggiungi almeno una voce.');
  await press(/^DAE/);
  await expectText('Spia di stato OK');
  await type('Nuova voce', 'Chiave della teca');
  await press('Salva');

  const items = [...starterChecklist('aed', 'it'), 'Chiave della teca'].map((label) => ({
    id: expect.any(String),
    label,
  }));

  await expectText('13 voci');
  await expectStored(race, 'checklistTemplate', { stationType: 'aed', items });
});

test('an item keeps its id when it is reworded or moved', async () => {
  const race = await stageFakeRace();
  const [razor, pads, gloves] = ['Razor', 'Pads', 'Gloves'].map((label) => ({ id: randomUUID(), label }));

  await race.setUp('checklistTemplate', 'put', { stationType: 'aed', items: [razor, pads, gloves] });
  await openSetup(/^Checklists/, { race });
  await press(/^AED point/);
  await press(/^Razor/);
  await press('Remove');
  await press(/^Gloves/);
  await type('Item 2', 'Nitrile gloves');
  await press('Move up');
  await press('Save');

  await expectStored(race, 'checklistTemplate', { items: [{ ...gloves, label: 'Nitrile gloves' }, pads] });
});
