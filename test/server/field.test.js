import { shifted } from '@staffetta/domain/geo';
import assert from 'node:assert/strict';
import { after, beforeEach, it } from 'node:test';

import { gave } from '../../dev/demo/case-notation.js';
import { createFakePushGateway } from '../../dev/fake-push-gateway.js';
import { minutesAgo, resumption, suspension } from '../support/alert-items.js';
import { foundInDump } from '../support/database-dump.js';
import { closeAnother, revise, unassign } from '../support/race-disputes.js';
import { addChecklist, pulledBy, runItem, shiftItem } from '../support/race-duty.js';
import { stageSmallRace } from '../support/small-race.js';
import { startTestServer } from '../support/test-server.js';
import { until } from '../support/until.js';

const pushGateway = createFakePushGateway();
const server = await startTestServer({ pushGateway });
let race;

beforeEach(async () => (race = await stageSmallRace(server)));
after(() => server.stop());

async function verdictOn(item) {
  const [{ error }] = (await race.giulia.api.post('/sync', { items: [item] })).results;

  return error?.issues?.[0].path ?? error?.code ?? 'stored';
}

const clock = (fields) => verdictOn(shiftItem(race, race.giulia, fields));
const atBase = (entity) => pulledBy(race, race.elena, entity);
const reviewKinds = async () => (await atBase('review')).map(({ kind }) => kind);

it('works out the zone itself, wants a note outside it, and shows the place to no teammate', async () => {
  assert.equal(await clock({ northM: 500, outOfZone: false, note: '  ' }), 'note');
  assert.equal(await clock({ northM: 500, outOfZone: false, note: 'Strada chiusa' }), 'stored');

  const [{ outOfZone, distanceM, lat }] = await atBase('shift');

  assert.deepEqual([outOfZone, distanceM], [true, 500]);
  assert.deepEqual(await reviewKinds(), ['refused', 'out_of_zone']);
  assert.equal((await pulledBy(race, race.giulia, 'shift')).length, 1);
  assert.deepEqual(await pulledBy(race, race.paolo, 'shift'), []);
  assert.deepEqual(await foundInDump(server.pool, ['Strada chiusa', String(lat)]), []);
});

it('flags, and does not refuse, a clock-in at a station that has since been moved', async () => {
  const { rifugio } = race.stations;

  await race.setUp('station', 'put', { id: rifugio.id, ...shifted(rifugio, { eastM: 900 }) });

  assert.equal(await clock({ knownZone: { ...rifugio, radiusM: 200 } }), 'stored');
  assert.deepEqual(await reviewKinds(), ['out_of_zone']);
});

it("measures a clock-in that names no station from its sender's own, and finds no zone without one", async () => {
  assert.equal(await clock({ northM: 500, stationId: null }), 'stored');
  await race.setUp('assignment', 'put', { userId: race.giulia.id });
  assert.equal(await clock({ northM: 500, stationId: null }), 'stored');

  assert.deepEqual(
    (await atBase('shift')).map(({ stationId, outOfZone }) => [stationId, outOfZone]),
    [
      [race.stations.rifugio.id, true],
      [null, false],
    ],
  );
});

it('takes a clock-out without a fix for review, and no clock-in', async () => {
  const noFix = { lat: null, lon: null, accuracyM: null };

  assert.equal(await clock({ ...noFix, kind: 'out' }), 'stored');
  assert.deepEqual(await reviewKinds(), ['shift_unlocated']);
  assert.equal(await clock(noFix), 'lat');
});

it('judges a clock-in by whether the race was suspended when it was made', async () => {
  const halt = suspension(race.event.id);

  await race.elena.api.send([halt]);

  const during = minutesAgo(0);

  assert.equal(await clock({ at: minutesAgo(5) }), 'stored');
  assert.equal(await clock({ at: during, kind: 'out' }), 'stored');
  await race.elena.api.send([resumption(halt)]);
  assert.equal(await clock({ at: during }), 'event_suspended');
  assert.equal(await clock({ at: minutesAgo(0) }), 'stored');
});

it('erases shift coordinates from records and held items, and tells the phones', async () => {
  await clock({ northM: 500 });
  await clock({ northM: 500, note: 'Strada chiusa' });
  await race.paolo.api.send([shiftItem(race, race.paolo)]);

  const { cursor } = await race.elena.api.pull(race.event.id);
  const { erasureRequest } = await race.giulia.api.post('/me/erasure-request');

  await race.admin.post(`/erasure-requests/${erasureRequest.id}/carry-out`, { reason: 'Su richiesta' });

  const { changes } = await race.elena.api.pull(race.event.id, cursor);
  const hers = [...(await atBase('shift')), ...(await atBase('review'))].filter(
    ({ authorId, userId }) => (userId ?? authorId) === race.giulia.id,
  );

  assert.equal(hers.length, 3);
  assert.doesNotMatch(JSON.stringify(hers), /"(lat|lon|accuracyM|distanceM)"/);
  assert.deepEqual(changes.map(({ entity }) => entity).sort(), ['assignment', 'person', 'review', 'shift']);
  assert.equal((await pulledBy(race, race.paolo, 'shift'))[0].lat, race.stations.rifugio.lat);
  assert.equal((await race.admin.get('/audit/verify')).ok, true);
});

it('tells the coordinator, and nobody else, of an incomplete checklist', async () => {
  const template = await addChecklist(race);
  const partial = runItem(race, race.giulia, template, { Radio: 'Batteria scarica' });

  partial.payload.results.pop();
  await race.giulia.api.send([runItem(race, race.giulia, template), partial]);

  const [complete, incomplete] = await atBase('checklistRun');
  const { userIds, payload } = await until(() => pushGateway.messages.find((sent) => sent.payload.checklistRunId));

  assert.deepEqual([complete.status, incomplete.status], ['complete', 'incomplete']);
  assert.deepEqual(
    incomplete.results.map(({ label, ok }) => `${label} ${ok}`),
    ['Radio false', 'Oxygen true', 'Spare pads false'],
  );
  assert.deepEqual([userIds, payload.checklistRunId], [[race.elena.id], incomplete.id]);
  assert.deepEqual(await reviewKinds(), ['checklist_incomplete']);
  assert.deepEqual(await foundInDump(server.pool, ['Batteria scarica']), []);
  assert.equal(await verdictOn(runItem(race, race.giulia, { ...template, id: race.event.id })), 'templateId');
});

it('gives another post the outline of earlier care, drafts and typed bibs included, and nothing more', async () => {
  const treated = { tier: 3, vitals: [{ at: 1, hr: 90 }], medications: [gave(2, 'ibuprofen', 400, 'mg', 'oral')] };

  await race.addRecord({ by: 'luca', bib: '2001', ago: 90, notes: 'Riservato', allergies: 'Lattice', ...treated });
  race.participants.push(await race.setUp('participant', 'put', { bib: '2001', name: 'Ada Rossi' }));
  await race.addRecord({ by: 'luca', bib: '2001', ago: 10, lasted: null });
  await race.addRecord({ by: 'luca', bib: '2002' });

  const { visits } = await race.giulia.api.get(`/participants/${race.participants.at(-1).id}/care`);

  assert.deepEqual(
    visits.map(({ status, medications }) => `${status} ${medications.map(({ atcCode }) => atcCode)}`),
    ['draft ', 'closed M01AE01'],
  );
  assert.equal(
    Object.keys(visits[1]).join(' '),
    'id startedAt receivedAt stationId status complaint schwellnus medications',
  );
});

it('counts a drug that waits for a coordinator, in a conflict or in a held record, once', async () => {
  const treated = { tier: 3, vitals: [{ at: 0, hr: 90 }], medications: [gave(0, 'paracetamol', 1, 'g', 'oral')] };
  const draft = await race.addRecord({ by: 'luca', bib: '902', ago: 90, lasted: null, ...treated });
  const [paracetamol] = draft.medications;
  const another = (atcCode, drugName) => ({ ...paracetamol, id: 9, formularyId: null, atcCode, drugName });
  const closing = { closedAt: draft.startedAt, outcome: 'withdrawn' };

  await revise(race.elena, 'close', draft, closing);
  await revise(race.luca, 'save', draft, { medications: [paracetamol, another('M01AE01', 'Brufen')] });
  await unassign(race, race.luca);
  await closeAnother(race.luca, draft, { ...closing, medications: [another('M01AB15', 'Toradol')] });
  await closeAnother(race.luca, draft, { ...closing, medications: 'malformed' });

  const { visits } = await race.giulia.api.get(`/participants/${draft.participantId}/care`);

  assert.deepEqual(
    visits.map(({ status, medications }) => `${status} ${medications.map(({ atcCode }) => atcCode)}`),
    ['closed N02BE01,M01AE01', 'closed M01AB15'],
  );
});
