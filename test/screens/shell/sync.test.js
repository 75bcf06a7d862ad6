import { act, screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { gunzipSync } from 'node:zlib';

import { outboxItem } from '../../../dev/race-client.js';
import { renderApp, stageFakeRace } from '../support/render-app.jsx';
import {
  closeRecord,
  expectNoText,
  expectText,
  failure,
  interceptable,
  openHome,
  openHomeOnLink,
  press,
  startDraft,
} from '../support/steps.js';

async function firstReview(race) {
  const { changes } = await race.elena.api.pull(race.event.id);

  return changes.find(({ entity }) => entity === 'review').data;
}

async function editDraft() {
  await press(/Élodie Marchand/);
  await press('Withdrawn', 'radio');
  await press('Save draft');
}

/** Giulia closes a record offline while she is being taken off the staff. Gives the coordinator's `decide`. */
async function refusedRecord() {
  const { race, phone } = await openHome();

  await phone.setAirplaneMode(true);
  await closeRecord(phone, '377');
  await race.setUp('assignment', 'delete', { id: race.assignments.find(({ userId }) => userId === race.giulia.id).id });
  await phone.setAirplaneMode(false);
  await screen.findByText('You are no longer on this event’s staff');
  await press(/1 item not accepted/);

  async function decide(op, note) {
    const { id, entityId } = await act(() => firstReview(race));

    await act(() => race.setUp('review', op, { id, entityId, note }));
    await press('Update now');
  }

  return decide;
}

describe('the banner', () => {
  test('says nothing of an item on its way, until it is slow', async () => {
    const { link, phone } = await openHomeOnLink();

    link.answer = () => new Promise(() => {});
    await closeRecord(phone, '377');
    await expectText('1 item to send');
    expectNoText(/saved here/);

    await phone.advance(3000);
    await expectText('1 to send, saved here');
  });

  test('never comes into the editor', async () => {
    const { phone } = await openHome();

    await startDraft(phone, '377');
    await phone.advance(5000);
    await phone.setAirplaneMode(true);
    expectNoText(/saved here/);

    await press('Save draft');
    await expectText('No signal · 1 to send, saved here');
  });
});

test('behind a captive portal the screen says what waits, why and until when, and "Send now" sends it', async () => {
  const { link, race, phone } = await openHomeOnLink();

  link.answer = () => ({ status: 200, data: '<html>Benvenuti al rifugio</html>' });
  await closeRecord(phone, '1284');
  await press(/Sync on hold/);

  await expectText('1284 · Marco Bellini');
  await expectText(/^Closed record · \d\d:\d\d$/);
  await expectText(/This network does not reach the server/);
  await expectText(/^Next try in \d s$/);
  await expectText('Ready to work offline');

  link.answer = () => null;
  await press('Send now');
  await expectText('Everything sent');
  expectNoText(/Next try/);
  expect(await race.records()).toHaveLength(1);
});

test('a refused record shows its cause, and opens', async () => {
  await refusedRecord();

  await expectText('The sender is not on this event’s staff.\nThe coordinator has a copy to review.');
  await press(/Refused · kept on this phone/);
  await expectText('Versions');
});

test('a refusal that no coordinator can see says so, and its warning can be put away until the next one', async () => {
  const { link, phone } = await openHomeOnLink();

  link.answer = ({ url, data }) => {
    const { items = [], pull } = url === '/sync' ? JSON.parse(gunzipSync(data)) : {};
    const results = items.map(({ id }) => ({ id, status: 403, error: { code: 'not_assigned' }, held: false }));
    const page = { changes: [], cursor: pull?.cursor, more: true, reset: [], serverTime: items[0]?.createdAt };

    return results.length > 0 && { status: 200, data: { results, ...page } };
  };

  await closeRecord(phone, '377');
  await waitFor(() => expect(screen.getAllByText('1 item not accepted')).toHaveLength(2));
  await press(/^Sync/);
  await expectText(/No coordinator can see this/);
  await press('Seen, hide the warning');
  await expectText('Refused · kept on this phone');
  await press('Back');
  await screen.findByRole('button', { name: 'New intervention' });
  expect(screen.getAllByText('1 item not accepted')).toHaveLength(1);

  await closeRecord(phone, '58');
  await expectText('2 items not accepted');
  await expectText('1 item not accepted');
});

test('the author sees that a refused record was accepted', async () => {
  const decide = await refusedRecord();

  await decide('accept');

  await expectText('Accepted by the coordinator');
  await expectText('Everything sent');
});

test('the author reads the note with which a refused record was dismissed', async () => {
  const decide = await refusedRecord();

  await decide('dismiss', "Già registrato dall'altro PMA");

  await expectText('Dismissed by the coordinator');
  await expectText(/Note: “Già registrato dall'altro PMA”/);
});

test('a refused draft that is saved again after reassignment shows as replaced', async () => {
  const { race, phone } = await openHome();
  const { id, ...post } = race.assignments.find(({ userId }) => userId === race.giulia.id);

  await startDraft(phone, '377');
  await act(() => race.setUp('assignment', 'delete', { id }));
  await press('Save draft');
  await screen.findByText('1 item not accepted');
  await act(() => race.setUp('assignment', 'put', post));
  await phone.advance(30_000);
  await editDraft();
  await screen.findByText('Everything sent');
  await press(/Everything sent/);

  await expectText('Replaced by a later save');
});

test('a version in conflict waits for the coordinator, and then shows how it was settled', async () => {
  const race = await stageFakeRace();
  const { revision, ...draft } = await race.addRecord({ lasted: null });
  const closed = { ...draft, closedAt: draft.startedAt };

  await openHome('giulia', { race });

  await act(() => race.setUp('intervention', 'close', { ...closed, baseRevision: revision }));
  await editDraft();
  await screen.findAllByText('1 item not accepted');
  await press(/Sync/);
  await expectText('Two versions · the coordinator will settle them');

  await act(async () => {
    const { current, rivals } = await firstReview(race);
    const settlement = { baseRevision: current.revision, settles: [rivals[0].revision], reason: 'Sentita via radio' };

    await race.setUp('intervention', 'settle', { ...closed, ...settlement });
  });
  await press('Update now');

  await expectText('Settled by the coordinator');
  await expectText('Note: “Sentita via radio”');
});

test('an interrupted download shows how far it got, and the phone is ready only at its end', async () => {
  const race = await stageFakeRace();
  const link = interceptable(race.server);
  const runner = (_, index) =>
    outboxItem('participant', 'put', { id: randomUUID(), eventId: race.event.id, bib: `X${index}`, name: 'Ada Neri' });
  let pages = 0;

  await race.elena.api.send(Array.from({ length: 2500 - race.participants.length }, runner));
  link.answer = ({ url }) => url === '/sync' && (pages += 1) > 1 && failure(503, 'database_unavailable');
  await renderApp(race, race.giulia, { services: { transport: link.transport } });
  await press(new RegExp(race.event.name));
  await press(/Sync on hold/);

  await expectText('Not ready to work offline yet');
  await expectText(/^1,\d{3} of 2,5\d\d$/);
  await expectText('Never');

  link.answer = () => null;
  await press('Update now');
  await expectText('Ready to work offline');
  await expectText('2,500');
  await waitFor(() => expect(screen.queryByRole('progressbar')).toBeNull());
});
