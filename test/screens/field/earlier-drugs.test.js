import { screen } from '@testing-library/react-native';

import { gave } from '../../../dev/demo/case-notation.js';
import { amend, revise } from '../../support/race-disputes.js';
import { assess, choose, leaveBy, press } from '../support/editor.js';
import { stageFakeRace } from '../support/render-app.jsx';
import { expectNoText, expectText, interceptable, openHome, type } from '../support/steps.js';
import { leaveApp, returnToApp, scan } from './steps.js';

const TREATED = { tier: 3, vitals: [{ at: 0, hr: 90 }] };
const IBUPROFEN = { ...TREATED, medications: [gave(0, 'ibuprofen', 400, 'mg', 'oral')] };

async function startRecord(phone, bib) {
  await press('New intervention');
  if (bib) await type('Bib', bib);
  await choose(/^3 · /);
  await phone.advance(1000);
}

test('an earlier answer does not pass for "no drug" while the server is slow to give a new one', async () => {
  const race = await stageFakeRace();
  const link = interceptable(race.server);
  const { phone } = await openHome('giulia', { race, services: { transport: link.transport } });

  await startRecord(phone, '902');
  await press('Add drug');
  await expectText('No earlier drug on record');
  await press('Back');

  link.answer = ({ url }) => url.endsWith('/care') && new Promise(() => {});
  await press('Add drug');
  await expectText('Earlier drugs: not checked');
  expectNoText('No earlier drug on record');
});

test('a card left open in a pocket asks the other posts again, and dates its answer once offline', async () => {
  const { phone, race } = await openHome();

  await scan(phone, 902);
  await expectText('No other intervention on record');
  await leaveApp(phone);
  await race.addRecord({ by: 'luca', bib: '902', ...IBUPROFEN });
  await returnToApp(phone);
  await expectText('Ibuprofen · 400 mg PO');

  await press('Back');
  await phone.setAirplaneMode(true);
  await scan(phone, 902);
  await expectText(/^As of 14:30/);
  await expectText('Ibuprofen · 400 mg PO');
});

test('an NSAID stays in sight behind later drugs', async () => {
  const { phone, race } = await openHome();
  const medications = [gave(0, 'ondansetron', 4, 'mg', 'oral'), gave(1, 'paracetamol', 1, 'g', 'oral')];

  await race.addRecord({ by: 'luca', bib: '902', ago: 130, ...IBUPROFEN });
  await race.addRecord({ by: 'luca', bib: '902', ago: 30, ...TREATED, medications });
  await startRecord(phone, '902');
  await press('Add drug');

  await expectText('29 min ago · Paracetamol');
  await expectText('2 h 10 min ago · Ibuprofen');
  for (const dose of ['1 g PO', '400 mg PO']) expect(screen.getByText(dose)).toHaveStyle({ flexShrink: 0 });
});

test('a bib that the roster lacks still finds the NSAID given under it', async () => {
  const race = await stageFakeRace();

  await race.addRecord({ by: 'paolo', bib: '2001', ...IBUPROFEN });

  const { phone } = await openHome('giulia', { race });

  await startRecord(phone, '2001');
  await screen.findByRole('button', { name: 'Seen before: 1 intervention' });
  await press('Add drug');
  await expectText('Already given (partial list)');
  await choose(/Ketoprofen/);
  await expectText('Has already had an NSAID');
});

test('for an unidentified patient the drug screen says that nothing was checked, and what to ask', async () => {
  const { phone } = await openHome();

  await startRecord(phone);
  await press('Add drug');
  await expectText('Earlier drugs: not checked');
  await choose(/Ketoprofen/);
  await expectText('Ask if they have had an NSAID');
});

test('a drug that another post recorded without a code is set against an NSAID', async () => {
  const { phone, race } = await openHome();
  const treatments = [{ at: 0, kind: 'drug', description: 'Aulin 100 mg' }];

  await race.addRecord({ by: 'luca', bib: '902', ...TREATED, treatments });
  await startRecord(phone, '902');
  await press('Add drug');
  await choose(/Ketoprofen/);

  await expectText('Check that this was not an NSAID');
  expect(screen.getAllByText('Aulin 100 mg · Drug without a code')).toHaveLength(2);
});

async function giveIbuprofen() {
  await press('Add drug');
  await type('Name, brand or ATC code', 'ibu');
  await choose(/Ibuprofen/);
  await type('Dose', '400');
  await choose('PO');
  await press('Add');
}

async function chooseNsaidFor(phone, bib) {
  await startRecord(phone, bib);
  await press('Add drug');
  await choose(/Ketoprofen/);
}

test('an NSAID in an unsent record counts for the bib that the record has now', async () => {
  const { phone } = await openHome();

  await startRecord(phone, '377');
  await giveIbuprofen();
  await phone.advance(40_000);
  await phone.setAirplaneMode(true);
  await type('Bib', '902');
  await leaveBy('Save draft');

  await chooseNsaidFor(phone, '902');
  await expectText('Has already had an NSAID');
  await phone.relaunch();
  await chooseNsaidFor(phone, '377');
  await expectText('Ask if they have had an NSAID');
});

test('offline, an NSAID counts though the version that this phone gave it in lost a conflict', async () => {
  const { phone, race } = await openHome();

  await press('New intervention');
  await type('Bib', '902');
  await assess();
  await phone.advance(40_000);

  const [draft] = await race.records();

  await revise(race.elena, 'close', draft);
  await choose(/^3 · /);
  await giveIbuprofen();
  await leaveBy('Save draft');
  await phone.advance(5000);
  expect(await race.rows('review')).toMatchObject([{ kind: 'conflict', status: 'open' }]);

  await phone.setAirplaneMode(true);
  await chooseNsaidFor(phone, '902');
  await expectText('Has already had an NSAID');
  expect(screen.getAllByText('Ibuprofen · 400 mg PO')).toHaveLength(1);
});

test('offline, a coordinator is told of an NSAID on the losing side of a conflict', async () => {
  const race = await stageFakeRace();
  const record = await race.addRecord({ by: 'giulia', bib: '902', ...IBUPROFEN });

  await amend(race.giulia, record, { reason: 'Never given', medications: [] });
  await amend(race.giulia, record, { reason: 'Her other phone', allergies: 'Penicillin' });

  const { phone } = await openHome('elena', { race });

  await phone.setAirplaneMode(true);
  await chooseNsaidFor(phone, '902');
  await expectText('Has already had an NSAID');
});

/** Giulia is amending her record of bib 902 when Elena's amendment, with an NSAID, reaches her phone. */
async function amendUnderAnother() {
  const race = await stageFakeRace();
  const record = await race.addRecord({ by: 'giulia', bib: '902', ...TREATED });
  const { medications } = await race.addRecord({ by: 'luca', bib: '377', ...IBUPROFEN });
  const { phone } = await openHome('giulia', { race });

  await press(/^Interventions/);
  await press(/902/);
  await press('Amend');
  await type(phone.t('record.field.reason'), 'Wrong outcome');
  await choose('Withdrawn');
  await amend(race.elena, record, { reason: 'Left out', medications });
  await phone.advance(40_000);
  await phone.setAirplaneMode(true);

  return phone;
}

test('an NSAID that someone else has added to the record being edited counts', async () => {
  await amendUnderAnother();
  await press('Add drug');
  await choose(/Ketoprofen/);

  await expectText('Has already had an NSAID');
});

test("an unsent edit does not hide the NSAID in a colleague's version", async () => {
  const phone = await amendUnderAnother();

  await leaveBy(phone.t('editor.amend.save'));
  await phone.relaunch();
  await chooseNsaidFor(phone, '902');

  await expectText('Has already had an NSAID');
});

test('an NSAID that was entered, sent and then removed does not count', async () => {
  const { phone } = await openHome();

  await startRecord(phone, '902');
  await giveIbuprofen();
  await phone.advance(40_000);
  await press(/Ibuprofen/);
  await press('Remove');
  await press('Add drug');

  await expectText('No earlier drug on record');
});

test("the drug screen shows the allergies noted earlier at this post, and not another post's", async () => {
  const race = await stageFakeRace();

  await race.addRecord({ by: 'paolo', bib: '902', allergies: 'Wasp venom' });
  await race.addRecord({ by: 'paolo', bib: '377', allergies: 'Latex' });
  await race.addRecord({ by: 'luca', bib: '902', allergies: 'Penicillin' });

  const { phone } = await openHome('giulia', { race });

  await startRecord(phone, '902');
  await press('Add drug');

  await expectText('Allergies on an earlier record');
  await expectText('Wasp venom');
  expectNoText(/Latex|Penicillin/);
});
