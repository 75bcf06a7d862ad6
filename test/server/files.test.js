import { LIMITS } from '@staffetta/domain/limits';
import { planImport } from '@staffetta/server/start-lists/plan-import';
import { loadRoster } from '@staffetta/server/start-lists/queries';
import { storeImport } from '@staffetta/server/start-lists/store-import';
import { inSetupTransaction } from '@staffetta/server/uploads/setup-transaction';
import assert from 'node:assert/strict';
import { after, before, beforeEach, describe, it } from 'node:test';

import { demoCourseForm } from '../../dev/demo/course.js';
import { suspension } from '../support/alert-items.js';
import { outcomeOf } from '../support/api-client.js';
import { foundInDump } from '../support/database-dump.js';
import { fileForm } from '../support/file-form.js';
import { HISTORY, stageEvent } from '../support/staffed-event.js';
import { EXPECTED_LISTS, sampleList } from '../support/start-lists.js';
import { startTestServer } from '../support/test-server.js';

const WITH_HISTORIES = 'italian-nfc-history-bom.csv';

describe("an event's files", () => {
  const failures = [];
  let server, scene;

  before(async () => {
    server = await startTestServer({ log: { info() {}, warn() {}, error: ({ err }) => failures.push(err) } });
  });
  beforeEach(async () => (scene = await stageEvent(server)));
  after(() => server.stop());

  const post = (path, form) => scene.coordinator.post(`/events/${scene.event.id}/${path}`, form);
  const importList = async (content, fields) => (await post('participants/import', fileForm(content, fields))).body;
  const deleteAll = () => scene.coordinator.send('DELETE', `/events/${scene.event.id}/histories`);
  const freeSampleTag = () => scene.put('participant', { id: scene.participant.id, nfcUid: null });
  const cursorNow = async () => (await scene.pull(scene.operator)).cursor;
  const pulled = async (entity, cursor) =>
    (await scene.pull(scene.operator, cursor)).changes
      .filter((change) => change.entity === entity)
      .map(({ data }) => data);
  const runner = async (bib) => (await pulled('participant')).find((participant) => participant.bib === bib);
  const opened = async (bib) =>
    (await scene.openHistory(scene.operator, { participantId: (await runner(bib)).id })).body;

  it('previews a list without storing it, and counts histories without showing them', async () => {
    await freeSampleTag();
    const cursor = await cursorNow();
    const { body } = await post('participants/import?preview=true', fileForm(sampleList(WITH_HISTORIES)));

    assert.deepEqual([body.created, body.updated, body.histories, body.first.name], [8, 0, 7, "Lucrezia D'Ambrosetti"]);
    assert.doesNotMatch(JSON.stringify(body), /Penicillina|Asma|Salbutamolo/);
    assert.equal(await cursorNow(), cursor);
  });

  it('sends an import to the phones, with its histories sealed behind the glass', async () => {
    await freeSampleTag();
    const cursor = await cursorNow();
    const { participants } = EXPECTED_LISTS[WITH_HISTORIES];

    await importList(sampleList(WITH_HISTORIES));

    assert.deepEqual(
      (await pulled('participant', cursor)).map(({ id, eventId, ...fields }) => fields),
      participants.map(({ history, ...fields }) => ({ nfcUid: null, ...fields })),
    );
    for (const { bib, history } of participants) assert.deepEqual((await opened(bib)).history, history);
    assert.deepEqual(await foundInDump(server.pool, ['Apixaban', 'Celiachia']), []);
  });

  it('updates by bib when run again, and sends the phones only what changed', async () => {
    await importList('Bib,Name,YOB\n1,Ada Neri,1984\n2,Ugo Riva,1990\n');
    const [cursor, ugo] = [await cursorNow(), await runner('2')];
    const { created, updated } = await importList('Bib,Name,YOB\n1,Ada Neri,1984\n2,Ugo Rivas,1991\n');

    assert.deepEqual([created, updated], [0, 2]);
    assert.deepEqual(await pulled('participant', cursor), [{ ...ugo, name: 'Ugo Rivas', birthYear: 1991 }]);
  });

  it('erases nothing for an empty cell, and knows a name in another order or case', async () => {
    await scene.put('participant', { id: scene.participant.id, birthYear: 1980, sex: 'M' });
    const stored = await runner('F12');

    await importList('Bib,Name,YOB,Sex,NFC,Allergies,Medications\nf12,HUBER Jonas,,,,,Insulina\n');

    assert.deepEqual(await runner('F12'), { ...stored, name: 'HUBER Jonas' });
    assert.deepEqual((await opened('F12')).history, { ...HISTORY, medications: ['Insulina'] });
  });

  it('tells a list that no file has asked about from one with nothing declared', async () => {
    await importList('Bib,Name\n1,Ada\n');
    assert.equal((await opened('1')).history, null);

    await importList('Bib,Name,Allergies\n1,Ada,\n');
    assert.deepEqual((await opened('1')).notCollected, ['pathologies', 'medications']);

    await importList('Bib,Name,Conditions,Medications\n1,Ada,,\n');
    assert.equal((await opened('1')).notCollected, undefined);
  });

  it('knows a runner whose bib has lost its zeros, and no one else by it', async () => {
    await importList('Bib,Name,Allergies\n007,Ada Neri,Latex\n008,Ugo Riva,Nuts\n');
    const { created, updated } = await importList('Bib,Name,Sex\n7,NERI Ada,F\n8,Leo Conti,M\n');

    assert.deepEqual([created, updated, (await runner('007')).sex, await runner('7')], [1, 1, 'F', undefined]);
    assert.equal((await opened('8')).history, null);
  });

  it('gives nobody the history, tag or record of whoever had their bib', async () => {
    await importList('Bib,Name,NFC\n1,Ada Neri,9B3E71C4\n2,Ugo Riva,\n');
    await scene.addRecord('close', { participantId: (await runner('2')).id });
    const cursor = await cursorNow();
    const { skipped } = await importList('Bib,Name\nF12,Eva Conti\n1,Ida Conti\n2,Leo Conti\n');

    assert.deepEqual(
      skipped.map(({ code, has }) => `${code} ${has}`),
      ['bib_of_another history', 'bib_of_another tag', 'bib_of_another record'],
    );
    assert.equal(await cursorNow(), cursor);
  });

  it('moves a tag only when the file gives its holder another', async () => {
    const tags = async () => [(await runner('1')).nfcUid, (await runner('2')).nfcUid];
    const others = Array.from({ length: 1100 }, (_, index) => `${index + 10},Eva,\n`).join('');

    await importList('Bib,Name,NFC\n1,Ada,AAAAAAAA\n2,Ugo,BBBBBBBB\n');
    const { skipped } = await importList(`Bib,Name,NFC\n1,Ada,BBBBBBBB\n2,Ugo,${scene.participant.nfcUid}\n`);

    assert.deepEqual(
      skipped.map(({ code, holder }) => `${code} ${holder}`),
      ['tag_taken 2', 'tag_taken F12'],
    );
    assert.deepEqual(await tags(), ['AAAAAAAA', 'BBBBBBBB']);

    await importList(`Bib,Name,NFC\n1,Ada,BBBBBBBB\n${others}2,Ugo,AAAAAAAA\n`);
    assert.deepEqual(await tags(), ['BBBBBBBB', 'AAAAAAAA']);
  });

  it("takes the chosen columns, and counts an age from the event's own year", async () => {
    await scene.put('event', { startAt: '2029-12-31T23:30:00.000Z', endAt: '2030-01-01T10:00:00.000Z' });
    await importList('Codice;Chi;Primavere\n7;Ada;30\n', { columns: { bib: [0], name: [1], birthYear: [2] } });

    assert.equal((await runner('7')).birthYear, 2000);
  });

  it('stores all of an import or none of it', async () => {
    const cursor = await cursorNow();
    const rows = Array.from({ length: 1500 }, (_, index) => `${index},Ada\n`).join('');

    await server.pool.query("ALTER TABLE participants ADD CHECK (name <> 'Guasto')");
    const { error } = await importList(`Bib,Name\n${rows}9999,Guasto\n`);

    assert.deepEqual([error.code, failures.map(({ code }) => code)], ['server_error', ['23514']]);
    assert.deepEqual([(await loadRoster(server.pool, scene.event.id)).length, await cursorNow()], [1, cursor]);
  });

  it('takes a record while an import is being written, and then pulls both', { timeout: 60_000 }, async () => {
    const eventId = scene.event.id;
    const rows = [
      { bib: 'F12', name: 'Jonas Huber', nfcUid: 'AAAAAAAA' },
      { bib: '2', name: 'Ugo Riva' },
    ];

    const cursor = await inSetupTransaction(server.pool, { user: scene.coordinator, eventId }, async (db) => {
      async function query(sql, values) {
        if (/^UPDATE feeds/.test(sql)) await scene.addRecord('close');

        return db.query(sql, values);
      }

      await storeImport(
        { db: { query }, keyring: server.keyring },
        eventId,
        planImport(rows, await loadRoster(db, eventId)).accepted,
      );

      return cursorNow();
    });
    const page = await scene.pull(scene.operator, cursor);

    assert.deepEqual([page.reset, page.changes.map(({ data }) => data.bib)], [[], ['2', 'F12']]);
    assert.equal((await pulled('intervention')).length, 1);
    assert.deepEqual((await scene.pull(scene.operator, page.cursor)).changes, []);
  });

  it('sends a course to the phones, and replaces it with the next', async () => {
    const { body } = await post('course', demoCourseForm());
    const cursor = await cursorNow();
    const geoJson = {
      type: 'MultiLineString',
      coordinates: [
        [
          [12, 46],
          [12, 46.1],
        ],
      ],
    };

    assert.deepEqual([body.lengthKm, body.waypoints.length], [52.06, 12]);

    await post('course', fileForm(JSON.stringify(geoJson)));
    assert.deepEqual(await pulled('course', cursor), [
      { id: scene.event.id, eventId: scene.event.id, geoJson, lengthKm: 11.12, waypoints: [] },
    ]);
  });

  it('refuses a missing, empty, wrong or oversized file with its cause, and changes nothing', async () => {
    const cursor = await cursorNow();

    for (const [path, wrong] of [
      ['course', 'not_a_course'],
      ['participants/import', 'not_a_start_list'],
    ]) {
      assert.equal(outcomeOf(await post(path, {})), '422 invalid file:required');
      assert.equal(outcomeOf(await post(path, fileForm(''))), '422 file_empty');
      assert.equal(outcomeOf(await post(path, fileForm('%PDF-1.7\n'))), `422 ${wrong}`);
      assert.equal(outcomeOf(await post(path, fileForm(Buffer.alloc(LIMITS.fileBytes + 1)))), '413 file_too_large');
    }

    assert.equal(
      outcomeOf(await post('participants/import', fileForm('a', { columns: 1 }))),
      '422 invalid columns:malformed',
    );
    assert.equal(await cursorNow(), cursor);
  });

  it("deletes the histories of a closed event, and no other event's", async () => {
    const other = await stageEvent(server);

    assert.equal(outcomeOf(await deleteAll()), '409 event_not_closed');

    await scene.put('event', { status: 'closed' });
    assert.deepEqual([(await deleteAll()).body, (await deleteAll()).body], [{ deleted: 1 }, { deleted: 0 }]);

    await scene.put('event', { status: 'active' });
    assert.equal((await opened('F12')).history, null);
    assert.deepEqual((await other.openHistory(other.operator)).body.history, HISTORY);
  });

  it('treats a race that was called off as closed, without lifting its suspension', async () => {
    await scene.coordinator.post('/sync', { items: [suspension(scene.event.id)] });
    await scene.put('event', { status: 'closed' });

    assert.equal(outcomeOf(await scene.openHistory(scene.operator)), '403 event_closed');
    assert.deepEqual((await deleteAll()).body, { deleted: 1 });
    assert.equal((await pulled('event'))[0].status, 'suspended');
  });
});
