import { screen, waitFor } from '@testing-library/react-native';

import { selectRecordCounts, selectUnfinished } from '#src/screens/events/home/home-selectors.js';

import { createManualClock } from '../../support/memory-device.js';
import { stageFakeRace } from '../support/render-app.jsx';
import { closeRecord, expectNoText, expectText, openHome, press, startDraft } from '../support/steps.js';

test('home counts the day’s records of the post, and lists only one’s own drafts to finish', async () => {
  const race = await stageFakeRace();

  await race.addRecord({ ago: 10 });
  await race.addRecord({ ago: 30 * 60 });
  await race.addRecord({ ago: 5, bib: '1284', lasted: null });
  await race.addRecord({ ago: 5, bib: '902', by: 'paolo', lasted: null });
  await race.addRecord({ ago: 10, bib: '58', by: 'luca' });
  await openHome('giulia', { race });

  await expectText('3 today · 2 drafts');
  await expectText('1284 · Marco Bellini');
  expectNoText(/Jonas Huber/);
  expectNoText('To review');
});

/** Offline, with one draft among ten pages of records, and with `changes` made to the disk. */
async function launchLargeEvent(changes = {}) {
  const race = await stageFakeRace();

  await race.addRecord({ ago: 5, bib: '1284', lasted: null });

  const { phone } = await openHome('giulia', { race });
  const { secrets, storage } = phone.services;
  const disk = storage.open(`user-${race.giulia.id}`, await secrets.read(`store-key.user-${race.giulia.id}`));

  await expectText('1 today · 1 draft');
  for (let page = 1; page < 10; page += 1) disk.set(`rows/${race.event.id}/intervention/${page}`, '{}');
  for (const [key, text] of Object.entries(changes)) disk.set(key, text);
  await phone.setAirplaneMode(true);
  await phone.relaunch();

  expect(await screen.findByRole('button', { name: /^Interventions/ })).toHaveTextContent(/Loading…/);

  return phone;
}

test('a large event opens before its records have been read, and then counts them and lists the drafts', async () => {
  const phone = await launchLargeEvent();

  await phone.advance(1000);
  await expectText('1 today · 1 draft');
  await expectText('1284 · Marco Bellini');
});

test('it does so too when a new download replaces its unread records while home is covered', async () => {
  const phone = await launchLargeEvent({ cursors: '{}' });

  await press('Settings');
  await phone.setAirplaneMode(false);
  await waitFor(() =>
    expect(JSON.stringify([...phone.services.disks.values()].map(({ values }) => [...values.keys()]))).not.toMatch(
      'intervention/9',
    ),
  );
  await phone.advance(1000);
  await press('Back');

  await expectText('1 today · 1 draft');
  await expectText('1284 · Marco Bellini');
});

test('a coordinator sees how much there is to review', async () => {
  const race = await stageFakeRace();

  await race.addRecord({ locationMissing: true });
  await openHome('elena', { race });

  expect(screen.getByRole('button', { name: /To review/ })).toHaveTextContent(/1 open/);
});

test('someone taken off the staff is told so, and led to their events', async () => {
  const { race, phone } = await openHome();

  await race.setUp('assignment', 'delete', { id: race.assignments.find(({ userId }) => userId === race.giulia.id).id });
  await phone.advance(30_000);

  await expectText('You are no longer on this event’s staff');
  expectNoText('New intervention');

  await press('See your events');
  await expectText('No events assigned');
});

test.each([
  [7, ['This phone’s clock is 7\u00A0min ahead']],
  [-60, ['This phone’s clock is 1\u00A0h behind']],
  [2, []],
])('a phone clock %i minutes off gives the warnings %j', async (minutes, warnings) => {
  const race = await stageFakeRace();
  const clock = createManualClock(race.server.clock.now() + minutes * 60_000);

  await openHome('giulia', { race, services: { clock } });

  expect(screen.queryAllByText(/phone’s clock/).map(({ props }) => props.children)).toEqual(warnings);
});

test('home does no work beneath the editor, and has caught up when it is uncovered', async () => {
  const { phone } = await openHome();
  const passes = () => selectRecordCounts.recomputations() + selectUnfinished.recomputations();
  const before = passes();

  await startDraft(phone, '1284');
  expect(passes()).toBe(before);

  await press('Save draft');
  await expectText('1 today · 1 draft');
});

describe('without Intl.PluralRules', () => {
  const { PluralRules } = Intl;

  beforeAll(() => {
    delete Intl.PluralRules;
  });
  afterAll(() => {
    Intl.PluralRules = PluralRules;
  });

  test.each([
    ['en', 'Everything sent', '1 item to send', '2 items to send'],
    ['it', 'Tutto inviato', '1 elemento da inviare', '2 elementi da inviare'],
  ])('the pending counter reads correctly for 0, 1 and 2 in %s', async (locale, none, one, two) => {
    const { phone } = await openHome('giulia', { locale });

    await phone.setAirplaneMode(true);
    await expectText(none);
    await closeRecord(phone, '377');
    await expectText(one);
    await closeRecord(phone, '58');
    await expectText(two);
  });
});
