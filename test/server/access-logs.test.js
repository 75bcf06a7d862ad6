import assert from 'node:assert/strict';
import { after, before, beforeEach, describe, it } from 'node:test';

import { outcomeOf } from '../support/api-client.js';
import { foundInDump } from '../support/database-dump.js';
import { HISTORY, JUSTIFICATION, stageEvent } from '../support/staffed-event.js';
import { startTestServer } from '../support/test-server.js';

let server, auditor, scene;

before(async () => {
  server = await startTestServer();
  server.clock.set('2027-06-14T12:00:00Z');
  auditor = await server.signedIn('auditor');
});

after(() => server.stop());

describe('looking up a tag', () => {
  beforeEach(async () => (scene = await stageEvent(server)));

  const lookUp = (uid) => scene.operator.get(`/participants/by-tag/${uid}`, { eventId: scene.event.id });

  it("finds this event's participant however a phone spells the UID, without the history", async () => {
    const { history, revision, ...card } = scene.participant;

    for (const uid of ['E00401506A3C9F12', '129F3C6A500104E0', 'e0:04:01:50:6a:3c:9f:12']) {
      assert.deepEqual((await lookUp(uid)).body, { participant: { ...card, birthYear: null, sex: null } });
    }
  });

  it('matches a UID whole', async () => {
    for (const uid of ['E0040150', 'not-a-tag', '%00']) assert.equal(outcomeOf(await lookUp(uid)), '404 not_found');
  });

  it('follows a tag from a deleted participant to its new wearer', async () => {
    const { nfcUid, id } = scene.participant;

    await scene.store(scene.coordinator, 'participant', 'delete', { id });
    assert.equal(outcomeOf(await lookUp(nfcUid)), '404 not_found');
    await scene.put('participant', { bib: '7', name: 'Sara Conti', nfcUid });
    assert.equal((await lookUp(nfcUid)).body.participant.name, 'Sara Conti');
  });
});

describe('breaking the glass', () => {
  beforeEach(async () => (scene = await stageEvent(server, { fullName: 'Giulia Ferri' })));

  const logged = async () => (await auditor.get('/access-logs', { participantId: scene.participant.id })).body.entries;
  const open = (fields) => scene.openHistory(scene.operator, fields);

  it('gives the history for fifteen minutes, and an auditor reads who, whose and why', async () => {
    const { status, body } = await open();

    assert.deepEqual([status, body.history], [201, HISTORY]);
    assert.deepEqual(
      [body.accessLog.justification, body.accessLog.expiresAt],
      [JUSTIFICATION, '2027-06-14T12:15:00.000Z'],
    );
    assert.deepEqual(await logged(), [
      { ...body.accessLog, userName: 'Giulia Ferri', bib: 'F12', eventName: 'Trail delle Cime' },
    ]);
  });

  it('needs a category and twenty characters that are not padding', async () => {
    for (const justification of ['x'.repeat(19), `a${' '.repeat(30)}b`, '🚑'.repeat(10), '\u200b'.repeat(20)]) {
      assert.equal(outcomeOf(await open({ justification })), '422 invalid justification:justification_too_short');
    }

    assert.equal(outcomeOf(await open({ reasonCategory: null })), '422 invalid reasonCategory:required');
    assert.deepEqual(await logged(), []);
    assert.equal(outcomeOf(await open({ justification: 'x'.repeat(20) })), '201');
  });

  it('gives no history when its entry cannot be committed', async (test) => {
    await server.pool.query(`
      CREATE FUNCTION fail() RETURNS trigger LANGUAGE plpgsql AS $$ BEGIN RAISE 'The disk is full'; END $$;
      CREATE CONSTRAINT TRIGGER fail AFTER INSERT ON access_logs INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION fail()`);
    test.after(() => server.pool.query('DROP FUNCTION fail CASCADE'));
    test.mock.method(server.log, 'error', () => {});

    const { status, body } = await open();

    assert.deepEqual([status, Object.keys(body), await logged()], [500, ['error'], []]);
  });

  it('tells "nothing declared" from "not collected"', async () => {
    const historyAfter = async (fields) =>
      (await open({ participantId: (await scene.put('participant', fields)).id })).body.history;

    assert.deepEqual(await historyAfter({ bib: '1', name: 'Ada', history: {} }), {
      allergies: [],
      pathologies: [],
      medications: [],
    });
    assert.equal(await historyAfter({ bib: '2', name: 'Bea' }), null);
    assert.equal(await historyAfter({ id: scene.participant.id, history: null }), null);
  });

  it('is refused once the event is closed, and the trail names whose history was asked for', async () => {
    await scene.put('event', { status: 'closed' });
    assert.equal(outcomeOf(await open()), '403 event_closed');
    const [entry] = (await auditor.get('/audit')).body.entries;

    assert.deepEqual([entry.action, entry.actorName, entry.subjectName], ['request.refused', 'Giulia Ferri', 'F12']);
    assert.deepEqual(await logged(), []);
  });

  it('leaves neither the history nor the reason in a dump', async () => {
    await open();
    assert.deepEqual(await foundInDump(server.pool, [JUSTIFICATION, 'unconscious', 'Penicillina', 'Jonas Huber']), [
      'Jonas Huber',
    ]);
  });

  it('makes a bib searchable by an auditor only once its history has been opened', async () => {
    const { id } = await scene.put('participant', { bib: 'K9', name: 'Sara Conti' });
    const found = async () => (await auditor.get('/audit/names', { q: 'k9' })).body.participants;

    assert.deepEqual(await found(), []);
    await open({ participantId: id });
    assert.deepEqual(await found(), [{ id, bib: 'K9', eventName: 'Trail delle Cime' }]);
    assert.ok((await auditor.get('/audit/names')).body.participants.some((runner) => runner.id === id));
  });
});
