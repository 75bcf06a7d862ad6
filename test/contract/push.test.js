import assert from 'node:assert/strict';
import { beforeEach, it } from 'node:test';
import { gzipSync } from 'node:zlib';

import { outboxItem } from '../../dev/race-client.js';
import { recordPayload } from '../../dev/stage-race.js';
import { stageSmallRace } from '../support/small-race.js';
import { onBothServers, verdictOf } from './both-servers.js';

const CRAMPS = { bib: '58', tier: 1, complaint: 'cramps', schwellnus: 'I', outcome: 'withdrawn' };
const STORED = [200, undefined];

onBothServers('sending the outbox', (server) => {
  let race;

  const record = (op, changes) =>
    outboxItem(
      'intervention',
      op,
      recordPayload(race, race.giulia, { ...CRAMPS, startedAt: race.event.startAt, ...changes }),
    );
  const edit = (base, op, changes) =>
    outboxItem('intervention', op, { ...base.payload, baseRevision: base.id, ...changes });
  const push = async (person, ...items) => (await person.api.post('/sync', { items })).results.map(verdictOf);
  const read = ({ payload }) => race.elena.api.get(`/interventions/${payload.id}`);
  const pulled = async (wanted) =>
    (await race.elena.api.pull(race.event.id)).changes
      .filter(({ entity }) => entity === wanted)
      .map(({ data }) => data);

  beforeEach(async () => (race = await stageSmallRace(server)));

  it('gives each item its own verdict, so that a refusal holds up nothing', async () => {
    const impossible = record('close', { tier: 2, vitals: [{ at: race.event.startAt, spo2: 120 }] });
    const renaming = outboxItem('event', 'put', { id: race.event.id, name: 'Altro' });
    const good = record('close');
    const { results } = await race.giulia.api.post('/sync', { items: [impossible, renaming, good] });

    assert.deepEqual(results, [
      {
        id: impossible.id,
        status: 422,
        error: { code: 'invalid', issues: [{ path: 'vitals.0.spo2', code: 'out_of_range' }] },
      },
      { id: renaming.id, status: 403, error: { code: 'coordinator_only' } },
      { id: good.id, status: 200 },
    ]);
    assert.deepEqual(
      (await race.records()).map(({ id }) => id),
      [good.payload.id],
    );
  });

  it('takes a gzipped batch', async () => {
    const headers = { 'Content-Type': 'application/json', 'Content-Encoding': 'gzip' };
    const batch = gzipSync(JSON.stringify({ items: [record('close')] }));
    const { body } = await race.giulia.api.request('POST', '/sync', batch, headers);

    assert.deepEqual(body.results.map(verdictOf), [STORED]);
  });

  it('stores a repeated item once, and refuses its id with other content', async () => {
    const item = record('close');
    const other = { ...item, payload: { ...item.payload, schwellnus: 'II' } };

    await push(race.giulia, item);

    assert.deepEqual(await push(race.giulia, item, other), [STORED, [409, 'id_reused']]);
    assert.deepEqual(
      (await read(item)).revisions.map(({ schwellnus }) => schwellnus),
      ['I'],
    );
  });

  it('sets author, status, version and revision itself', async () => {
    const item = record('save', { authorId: race.paolo.id, status: 'closed', version: 7, revision: race.event.id });

    await push(race.giulia, item);

    const { authorId, status, version, revision } = (await read(item)).intervention;

    assert.deepEqual([authorId, status, version, revision], [race.giulia.id, 'draft', 1, item.id]);
  });

  it('changes a closed record only by amendment, and keeps every revision', async () => {
    const draft = record('save');
    const closing = edit(draft, 'close');
    const amendment = edit(closing, 'amend', { schwellnus: 'II', reason: 'Classe errata' });

    assert.deepEqual(await push(race.giulia, draft, closing, edit(closing, 'save'), amendment), [
      STORED,
      STORED,
      [409, 'record_closed'],
      STORED,
    ]);
    assert.deepEqual(
      (await read(draft)).revisions.map(({ status, version, schwellnus }) => `${status} ${version} ${schwellnus}`),
      ['draft 1 I', 'closed 1 I', 'amended 2 II'],
    );
  });

  it('keeps both of two edits to one revision, for the coordinator to review', async () => {
    const closing = record('close');
    const [first, second] = ['II', 'III'].map((schwellnus) =>
      edit(closing, 'amend', { schwellnus, reason: 'Classe errata' }),
    );

    await push(race.giulia, closing, first);

    assert.deepEqual(await push(race.elena, second), [[409, 'conflict']]);

    const { intervention, revisions } = await read(closing);
    const [{ kind, entityId, status }] = await pulled('review');

    assert.equal(intervention.revision, first.id);
    assert.deepEqual(
      revisions.map(({ revision }) => revision),
      [closing.id, first.id, second.id],
    );
    assert.deepEqual([kind, entityId, status], ['conflict', closing.payload.id, 'open']);
  });

  it("lets a colleague read a draft of their station's, but not edit it", async () => {
    const draft = record('save');
    const readAs = ({ api }, id = draft.payload.id) => api.request('GET', `/interventions/${id}`);

    await push(race.giulia, draft);

    assert.equal((await readAs(race.paolo)).status, 200);
    assert.deepEqual(await push(race.paolo, edit(draft, 'save')), [[403, 'not_author']]);
    assert.deepEqual(verdictOf(await readAs(race.luca)), [403, 'forbidden']);
    assert.deepEqual(verdictOf(await readAs(race.luca, draft.id)), [404, 'not_found']);
  });

  it('changes only the fields that a put names, and never revives what was deleted', async () => {
    const { history, ...runner } = race.participants.find(({ bib }) => bib === '1284');
    const ids = { id: runner.id, eventId: race.event.id };
    const put = (fields) => outboxItem('participant', 'put', { ...ids, ...fields });

    await push(race.elena, put({ name: 'Marco Bellìni', nfcUid: null }));

    const stored = (await pulled('participant')).find(({ id }) => id === runner.id);

    assert.deepEqual(stored, { ...stored, ...runner, name: 'Marco Bellìni', nfcUid: null });
    assert.deepEqual(await push(race.elena, outboxItem('participant', 'delete', ids), put({ name: 'Marco' })), [
      STORED,
      [409, 'deleted'],
    ]);
  });
});
