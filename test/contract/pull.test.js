import { PULLED_ENTITIES } from '@staffetta/domain/sync/feed';
import { LEAST_LOAD_BYTES } from '@staffetta/domain/sync/request';
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, it } from 'node:test';

import { outboxItem } from '../../dev/race-client.js';
import { recordPayload } from '../../dev/stage-race.js';
import { stageSmallRace } from '../support/small-race.js';
import { onBothServers } from './both-servers.js';

const idsOf = ({ changes }, wanted) => changes.filter(({ entity }) => entity === wanted).map(({ id }) => id);

onBothServers('pulling changes', (server) => {
  let race;

  const pull = (person, earlier) => person.api.pull(race.event.id, earlier?.cursor);
  const assignmentOf = (person) => race.assignments.find(({ userId }) => userId === person.id);

  beforeEach(async () => (race = await stageSmallRace(server)));

  it('first brings the whole event, with no medical history', async () => {
    const first = await pull(race.giulia);
    const counts = ['event', 'station', 'vehicle', 'person', 'participant'].map(
      (entity) => idsOf(first, entity).length,
    );

    assert.deepEqual(counts, [1, 2, 1, 4, race.participants.length]);
    assert.match(JSON.stringify(race.participants), /Amoxicillina/);
    assert.doesNotMatch(JSON.stringify(first), /Amoxicillina|@example\.org/);
  });

  it('then brings only what changed, with null for what was deleted', async () => {
    const first = await pull(race.giulia);
    const { id } = await race.setUp('vehicle', 'delete', { id: race.vehicles.alfa2.id });
    const second = await pull(race.giulia, first);

    assert.deepEqual([second.changes, second.reset], [[{ entity: 'vehicle', id, data: null }], []]);
    assert.deepEqual((await pull(race.giulia, second)).changes, []);
  });

  it('asks for another call until every row has come, once', async () => {
    const runner = (_, index) => ({ id: randomUUID(), eventId: race.event.id, bib: `F${index}`, name: 'Ada Rossi' });

    await race.elena.api.send(Array.from({ length: 100 }, runner).map((row) => outboxItem('participant', 'put', row)));

    const small = { eventId: race.event.id, cursor: null, maxBytes: LEAST_LOAD_BYTES };
    const page = await race.giulia.api.post('/sync', { items: [], pull: small });
    const ids = [page, await pull(race.giulia, page)].flatMap((part) => idsOf(part, 'participant'));

    assert.equal(page.more, true);
    assert.equal(ids.length, race.participants.length + 100);
    assert.equal(new Set(ids).size, ids.length);
  });

  it("brings a record to its author's station and the coordinator, and not back in the same answer", async () => {
    const payload = recordPayload(race, race.giulia, { tier: 1, startedAt: race.event.startAt });
    const answer = await race.giulia.api.post('/sync', {
      items: [outboxItem('intervention', 'save', payload)],
      pull: { eventId: race.event.id, cursor: (await pull(race.giulia)).cursor },
    });

    assert.equal(new Date(answer.serverTime).toISOString(), answer.serverTime);
    assert.deepEqual(answer.changes, []);
    assert.deepEqual(idsOf(await pull(race.paolo), 'intervention'), [payload.id]);
    assert.deepEqual(idsOf(await pull(race.elena), 'intervention'), [payload.id]);
    assert.deepEqual(idsOf(await pull(race.luca), 'intervention'), []);
  });

  it('replaces only the records after a change of station', async () => {
    const { id } = await race.addRecord();
    const before = await pull(race.luca);

    await race.setUp('assignment', 'put', { id: assignmentOf(race.luca).id, stationId: race.stations.rifugio.id });

    const after = await pull(race.luca, before);

    assert.deepEqual(after.reset, ['intervention']);
    assert.deepEqual([idsOf(after, 'intervention'), idsOf(after, 'participant')], [[id], []]);
  });

  it('replaces everything with nothing once access is gone', async () => {
    const before = await pull(race.luca);

    await race.setUp('assignment', 'delete', { id: assignmentOf(race.luca).id });

    const { changes, reset } = await pull(race.luca, before);

    assert.deepEqual([changes, reset], [[], PULLED_ENTITIES]);
  });

  it('starts over from a cursor that it never gave', async () => {
    const { changes, reset } = await pull(race.giulia, { cursor: 'from another database' });

    assert.deepEqual([changes, reset], [(await pull(race.giulia)).changes, PULLED_ENTITIES]);
  });
});
