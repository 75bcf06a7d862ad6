import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, beforeEach, it } from 'node:test';

import { createFakePushGateway } from '../../dev/fake-push-gateway.js';
import { outboxItem } from '../../dev/race-client.js';
import { emergency, ending, resumption, suspension } from '../support/alert-items.js';
import { stageBareRace, store } from '../support/bare-race.js';
import { listenAs } from '../support/socket-client.js';
import { startTestServer } from '../support/test-server.js';
import { until } from '../support/until.js';

const pushGateway = createFakePushGateway();
const server = await startTestServer({ pushGateway });
let race;

beforeEach(async () => (race = await stageBareRace(server)));
after(() => server.stop());

const idsOf = (...people) => people.map(({ id }) => id).sort();

/** Sends the items, and gives the next message that the gateway gets. */
async function pushed(person, ...items) {
  await store(person, ...items);

  return until(() => pushGateway.messages.shift());
}

it('pushes an alert to every teammate with its time and place, and with no name or message', async () => {
  const item = emergency(race.eventId, { message: 'Pettorale 58 incosciente', lat: 46.54, lon: 12.13 });
  const { id: alertId, eventId, at } = item.payload;
  const { userIds, payload } = await pushed(race.giulia, item);

  assert.deepEqual(userIds.sort(), idsOf(race.paolo, race.luca, race.elena, race.marco));
  assert.deepEqual(payload, { type: 'emergency', eventId, alertId, at, lat: 46.54, lon: 12.13 });
});

it('pushes a suspension and a resume, but no repeat and nothing that is already over', async () => {
  const [item, over] = [suspension(race.eventId), emergency(race.eventId)];

  assert.equal((await pushed(race.elena, item)).payload.type, 'suspend');
  await store(race.elena, item, over, ending(over));
  assert.equal((await pushed(race.elena, resumption(item))).payload.type, 'resume');
});

it('pushes an incomplete checklist to the coordinators, and a complete one to nobody', async () => {
  const { eventId, rifugio: stationId, event } = race;
  const itemId = randomUUID();
  const template = race.put('checklistTemplate', {
    stationType: 'medical_point',
    items: [{ id: itemId, label: 'DAE' }],
  });
  const shared = { eventId, stationId, templateId: template.payload.id, at: event.startAt };
  const [complete, incomplete] = [true, false].map((ok) =>
    outboxItem('checklistRun', 'create', { id: randomUUID(), ...shared, results: [{ itemId, ok }] }),
  );

  await store(race.elena, template);

  const { userIds, payload } = await pushed(race.giulia, complete, incomplete);

  assert.deepEqual(userIds.sort(), idsOf(race.elena, race.marco));
  assert.deepEqual([payload.type, payload.checklistRunId], ['checklist_incomplete', incomplete.payload.id]);
});

it('pushes nothing to someone who has signed out, been suspended or left the team', async () => {
  for (const name of ['paolo', 'luca', 'marco', 'elena']) await race[name].post('/me/device', { token: name });
  await server.post('/auth/logout', { refreshToken: race.paolo.refreshToken });
  await (await server.signedIn('admin')).post(`/users/${race.luca.id}/suspend`);
  await store(race.elena, race.unassign(race.marco));

  const { userIds, tokens } = await pushed(race.giulia, emergency(race.eventId));

  assert.deepEqual([userIds, tokens], [[race.elena.id], ['elena']]);
  assert.deepEqual(pushGateway.devices, ['paolo', 'luca', 'marco', 'elena']);
});

it("moves a phone's token to whoever registers it last, and keeps one token for each session", async () => {
  await race.paolo.post('/me/device', { token: 'shared phone' });
  await (await server.signedIn('operator')).post('/me/device', { token: 'shared phone' });
  await race.luca.post('/me/device', { token: 'old' });
  await race.luca.post('/me/device', { token: 'new' });

  assert.deepEqual((await pushed(race.giulia, emergency(race.eventId))).tokens, ['new']);
});

for (const [trouble, send] of [
  ['fails', () => Promise.reject(new Error('The vendor is down.'))],
  ['never answers', () => new Promise(() => {})],
]) {
  it(`delivers an alert when the gateway ${trouble}`, async (test) => {
    const { mock } = test.mock.method(pushGateway, 'send', send);
    const luca = await listenAs(server, race.luca);

    await store(race.giulia, emergency(race.eventId));
    await until(() => mock.callCount() === 1);
    assert.equal((await luca.next('alert')).alert.senderId, race.giulia.id);
  });
}
