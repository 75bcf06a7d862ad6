import { fireEventAsync, screen } from '@testing-library/react-native';

import { addChecklist, pulledBy, runItem, shiftItem } from '../../support/race-duty.js';
import { press } from '../support/editor.js';
import { stageFakeRace } from '../support/render-app.jsx';
import { expectNoText, expectText, openHome, type } from '../support/steps.js';
import { pressTwice } from './steps.js';

const box = (name) => screen.getByRole('checkbox', { name });

test('a checklist is due on shift, survives a restart, and a double press submits it once', async () => {
  const race = await stageFakeRace();

  await addChecklist(race, ['Radio', 'Oxygen']);
  await race.giulia.api.send([shiftItem(race, race.giulia)]);

  const { phone } = await openHome('giulia', { race });

  await press(/To do/);
  await fireEventAsync.press(box('Oxygen'));
  await press('Add a note: Oxygen');
  await type('Note: Oxygen', '150 bar');
  await phone.relaunch();
  await press(/Under way: 1 of 2/);
  expect(box('Oxygen')).toBeChecked();
  await fireEventAsync.press(box('Radio'));
  await pressTwice('Submit checklist');
  await phone.advance(5000);

  await expectText('Completed at 14:30');
  expectNoText('To do');
  expect(await pulledBy(race, race.elena, 'checklistRun')).toMatchObject([
    { status: 'complete', results: [{ label: 'Radio' }, { label: 'Oxygen', note: '150 bar' }] },
  ]);
});

test('ticks that were never submitted do not carry over to the next shift', async () => {
  const race = await stageFakeRace();

  await addChecklist(race);
  await race.giulia.api.send([shiftItem(race, race.giulia)]);
  await openHome('giulia', { race });
  await press(/To do/);
  await fireEventAsync.press(box('Oxygen'));

  for (const name of ['Back', 'Clock out', 'End shift', 'Clock in', 'Start shift', /To do/]) await press(name);

  expect(box('Oxygen')).not.toBeChecked();
});

test('an incomplete checklist made offline says to use the radio', async () => {
  const race = await stageFakeRace();

  await addChecklist(race);

  const { phone } = await openHome('giulia', { race });

  await phone.setAirplaneMode(true);
  await press(/^Checklist/);
  await press('Submit checklist');
  await press('Submit incomplete');
  await press(/3 items unticked/);

  await expectText('Waiting to be sent');
  await expectText(/use the radio/);
});

test.each([
  ['giulia', 'No checklist to fill in'],
  ['elena', 'You have no station'],
])('with nothing to check, %s is told why', async (person, reason) => {
  await openHome(person);
  await press(/^Checklist/);
  await expectText(reason);
});

test('a coordinator in the editor hears of an incomplete run by a toast, and finds the banner after', async () => {
  const { phone, race } = await openHome('elena', { live: true });
  const template = await addChecklist(race);

  await press('New intervention');
  await race.luca.api.send([runItem(race, race.luca, template, { Oxygen: 'Empty' })]);
  await phone.advance(2000);
  await expectText('Incomplete checklist · PMA Malga · Unticked: Oxygen');
  expect(screen.queryByRole('button', { name: /^Incomplete checklist/ })).toBeNull();

  await press('Back');
  await press(/^Incomplete checklist/);
  await expectText('Empty');
});
