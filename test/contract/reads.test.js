import assert from 'node:assert/strict';
import { before, it } from 'node:test';

import { stageSmallRace } from '../support/small-race.js';
import { onBothServers, verdictOf } from './both-servers.js';

onBothServers('tags, histories and logs', (server) => {
  let race;

  const runner = (wanted) => race.participants.find(({ bib }) => bib === wanted);
  const breakGlass = (bib, justification = 'Vomito ripetuto, serve un antiemetico') =>
    race.giulia.api.request('POST', '/access-logs', {
      participantId: runner(bib).id,
      reasonCategory: 'allergy_check',
      justification,
    });

  before(async () => (race = await stageSmallRace(server)));

  it('finds a participant by tag, without the history', async () => {
    const { history, ...expected } = runner('1284');
    const lookUp = (uid) => race.giulia.api.request('GET', `/participants/by-tag/${uid}?eventId=${race.event.id}`);

    assert.deepEqual((await lookUp(expected.nfcUid)).body, { participant: { ...expected, eventId: race.event.id } });
    assert.deepEqual(verdictOf(await lookUp('04000000000000')), [404, 'not_found']);
  });

  it('opens a history for a justification of twenty characters, and logs it', async () => {
    const refused = await breakGlass('1284', 'Vomito ripetuto');
    const { status, body } = await breakGlass('1284');
    const { entries } = await race.admin.get(`/access-logs?participantId=${runner('1284').id}`);

    assert.deepEqual(verdictOf(refused), [422, 'invalid']);
    assert.deepEqual([status, body.history], [201, runner('1284').history]);
    assert.deepEqual(
      entries.map(({ userId, hash }) => [userId, hash]),
      [[race.giulia.id, body.accessLog.hash]],
    );
  });

  it('tells a history that was never collected from an empty one', async () => {
    assert.equal((await breakGlass('58')).body.history, null);
    assert.deepEqual((await breakGlass('902')).body.history, { allergies: [], pathologies: [], medications: [] });
  });

  it('pages the audit trail newest first, and not for field staff', async () => {
    const first = await race.admin.get('/audit?limit=3');
    const rest = await race.admin.get(`/audit?limit=1000&cursor=${first.cursor}`);
    const entries = [...first.entries, ...rest.entries];

    assert.deepEqual([first.entries.length, rest.cursor], [3, null]);
    assert.deepEqual(
      entries.map(({ prevHash }) => prevHash),
      [...entries.slice(1).map(({ hash }) => hash), '0'.repeat(64)],
    );
    assert.deepEqual(verdictOf(await race.elena.api.request('GET', '/audit')), [403, 'forbidden']);
  });

  it('lets nobody change a log', async () => {
    const { accessLog } = (await breakGlass('377')).body;

    for (const path of ['/audit', `/access-logs/${accessLog.id}`]) {
      for (const method of ['PUT', 'PATCH', 'DELETE'])
        assert.equal((await race.admin.request(method, path)).status, 405);
    }
  });
});
