import assert from 'node:assert/strict';
import { after, before, beforeEach, describe, it } from 'node:test';

import { outcomeOf } from '../support/api-client.js';
import { pdfPages } from '../support/pdf-pages.js';
import { stageEvent } from '../support/staffed-event.js';
import { startTestServer } from '../support/test-server.js';

const startedAt = '2025-06-14T22:40:00.000Z';
const full = { tier: 3, startedAt, vitals: [{ id: 1, at: startedAt, hr: 120 }] };
const saline = { id: 1, at: startedAt, atcCode: 'B05BB01', drugName: 'Fisiologica', dose: 50, unit: 'ml', route: 'iv' };

// A key that the server lacks, because only the phone has its words, would be printed as it is.
const RAW = /\b(print|record|report|vocabulary)\.[a-z]|undefined|null|NaN/;

let server, scene;

before(async () => (server = await startTestServer()));
beforeEach(async () => (scene = await stageEvent(server, { fullName: 'Łukasz Şahin-Þórsson', licenceNo: 'BZ-4471' })));
after(() => server.stop());

const ofRace = (path, query) => scene.coordinator.get(`/events/${scene.event.id}/${path}`, query);

const amend = (user, record, changes) =>
  scene.submit(user, 'intervention', 'amend', { ...record, baseRevision: record.revision, ...changes });

function assertPrints(pages, ...phrases) {
  const text = pages.join(' ');

  assert.doesNotMatch(text, RAW);
  for (const phrase of phrases) assert.ok(text.includes(phrase), `"${phrase}" is not in: ${text}`);
}

describe('the race report', () => {
  it('counts an amended record once, as it stands', async () => {
    await amend(scene.operator, await scene.addRecord('close'), { schwellnus: 'II', reason: 'Wrong class' });
    await scene.addRecord('save');

    const { body } = await ofRace('report');

    assert.deepEqual([body.records, body.participants, body.apart.drafts], [1, 1, 1]);
    assert.deepEqual(
      body.byClass.map(({ count }) => count),
      [0, 1, 0, 0],
    );
    assert.deepEqual(body.byStation, [{ key: scene.station.id, name: 'Rifugio', count: 1 }]);
  });

  it('warns of each record that is in conflict or was refused, until it is decided', async () => {
    const record = await scene.addRecord('close');

    for (const schwellnus of ['II', 'III', 'IV']) await amend(scene.operator, record, { schwellnus, reason: 'Worse' });
    await scene.store(scene.coordinator, 'assignment', 'delete', { id: scene.assignment.id });
    await scene.submit(scene.operator, 'intervention', 'close', scene.recordFields);

    const { body } = await ofRace('report');

    assert.deepEqual([body.records, body.undecided], [1, 2]);
    assertPrints(await pdfPages((await ofRace('report.pdf')).body), '2 records await a coordinator’s decision');

    const { changes } = await scene.pull(scene.coordinator);
    const { id, entityId } = changes.find(({ data }) => data?.kind === 'refused').data;

    await scene.store(scene.coordinator, 'review', 'accept', { id, entityId });

    const { records, undecided } = (await ofRace('report')).body;

    assert.deepEqual([records, undecided], [2, 1]);
  });

  it('counts a drug with no code, here and in the export, without the words that describe it', async () => {
    const treatments = [{ id: 1, at: startedAt, kind: 'drug', description: 'Oki, from his wife Anna' }];

    await scene.addRecord('close', { ...full, treatments: [...treatments, { id: 2, at: startedAt, kind: 'splint' }] });

    assert.deepEqual((await ofRace('report')).body.drugs, [{ atcCode: null, drugName: null, count: 1, totals: {} }]);
    assertPrints(await pdfPages((await ofRace('report.pdf')).body), 'Drug without a code');
    assert.match((await ofRace('export.csv')).body.toString(), /discharged,Drug without a code\r\n$/);
  });

  it('divides by starters once entered, and by entrants again once cleared', async () => {
    const denominatorAfter = async (fields) => {
      await scene.put('event', fields);

      return (await ofRace('report')).body.denominator;
    };

    assert.deepEqual(await denominatorAfter({ starters: 1412 }), { kind: 'starters', count: 1412 });
    assert.deepEqual(await denominatorAfter({ name: 'Renamed' }), { kind: 'starters', count: 1412 });
    assert.deepEqual(await denominatorAfter({ starters: null }), { kind: 'entrants', count: 1 });
  });

  it('takes only a whole number of starters', async () => {
    for (const starters of [0, -1, 1.5, '12', 2 ** 31]) {
      assert.equal((await scene.submit(scene.coordinator, 'event', 'put', { starters })).result.status, 422);
    }
  });

  it('still counts a record whose participant and station were deleted', async () => {
    await scene.addRecord('close');
    await scene.store(scene.coordinator, 'participant', 'delete', { id: scene.participant.id });
    await scene.store(scene.coordinator, 'station', 'delete', { id: scene.station.id });

    const { body } = await ofRace('report');

    assert.deepEqual([body.participants, body.byStation[0].name, body.rates.all.rate], [1, 'Rifugio', null]);
    assertPrints(await pdfPages((await ofRace('report.pdf', { locale: 'en' })).body), 'There is no rate until');
  });

  it('prints its figures in the language asked for', async () => {
    await scene.addRecord('close', { ...full, medications: [saline] });
    await scene.put('event', { starters: 500 });

    const { body, headers } = await ofRace('report.pdf', { locale: 'it' });

    assert.equal(headers.get('Content-Type'), 'application/pdf');
    assertPrints(await pdfPages(body), 'ogni 1.000 partenti', '2,0 IC 95% 0,1–11,1', '15 giu 2025', 'totale 50 mL');
  });

  it('prints a race with no records on one page', async () => {
    const pages = await pdfPages((await ofRace('report.pdf', { locale: 'en' })).body);

    assertPrints(pages, 'No encounters to count', 'This rate counts entrants (1)', 'Page 1 of 1');
  });
});

describe('the export', () => {
  const csvIn = async (locale) => (await ofRace('export.csv', { locale })).body.toString();

  it('has a row for each closed record, and nothing that names its patient', async () => {
    await scene.put('participant', { id: scene.participant.id, sex: 'M', birthYear: new Date().getFullYear() - 55 });
    await scene.addRecord('close', { ...full, notes: 'Private', medications: [saline, { ...saline, id: 2 }] });
    await scene.addRecord('save');

    assert.equal(
      await csvIn('it'),
      '\uFEFFOra;Postazione;Fascia d’età;Sesso;Motivo;Classe;Esito;Farmaci\r\n' +
        '2025-06-15 00:00;Rifugio;50–59;M;Vesciche;I;Ripresa gara o dimissione;Fisiologica\r\n',
    );
    assert.equal(
      await csvIn('en'),
      '\uFEFFHour,Station,Age band,Sex,Complaint,Class,Outcome,Drugs\r\n' +
        '2025-06-15 00:00,Rifugio,50–59,M,Blisters,I,Back in the race or discharged,Fisiologica\r\n',
    );
  });

  it('does not give away who came first within an hour', async () => {
    const arrivals = [...Array(14).fill('I'), ...Array(14).fill('II')];

    for (const schwellnus of arrivals) await scene.addRecord('close', { ...full, schwellnus });

    const classes = (await csvIn('en')).match(/(?<=,)II?(?=,)/g);

    assert.deepEqual(classes.toSorted(), arrivals);
    assert.notDeepEqual(classes, arrivals);
  });

  it("keeps users' text as text, in its cells and in its name", async () => {
    await scene.put('event', { name: '../Cà "d’Oro"\r\nX: 1' });
    await scene.put('station', { id: scene.station.id, name: '=1+1\n"Alto"' });
    await scene.addRecord('close', { ...full, medications: [{ ...saline, drugName: 'a,=2+2' }] });

    const { body, headers } = await ofRace('export.csv', { locale: 'it' });

    assert.match(body.toString(), /00:00;"'=1\+1\n""Alto""";;;.*;"a,=2\+2"\r\n$/);
    assert.match(headers.get('Content-Disposition'), /^attachment; filename="?interventi-ca-d-?oro-x-1\.csv"?$/);
  });

  it("is in the caller's language unless another is named, and is logged", async () => {
    await scene.coordinator.send('PATCH', '/me', { locale: 'it' });

    assert.match((await ofRace('export.csv')).body.toString(), /^\uFEFFOra;[^\n]+\n$/);
    assert.equal(outcomeOf(await ofRace('export.csv', { locale: 'fr' })), '422 invalid locale:malformed');

    const auditor = await server.signedIn('auditor');
    const { entries } = (await auditor.get('/audit', { action: 'event.exportCsv', entityId: scene.event.id })).body;

    assert.deepEqual(
      entries.map(({ actorId }) => actorId),
      [scene.coordinator.id],
    );
  });
});

describe('a record as a PDF', () => {
  const pagesOf = async ({ id }, locale) =>
    pdfPages((await scene.operator.get(`/interventions/${id}/pdf`, { locale })).body);

  it('has every version with its author, reason and time of receipt, and no history or licence number', async () => {
    const first = await scene.addRecord('close', { ...full, medications: [saline] });

    await amend(scene.operator, first, { reason: 'Dose trascritta male', medications: [{ ...saline, dose: 500 }] });
    await amend(scene.coordinator, first, { reason: 'Classe rivista', schwellnus: 'II' });
    await scene.openHistory(scene.operator);

    const pages = await pagesOf(first, 'it');

    assertPrints(
      pages,
      'Versione 2 · In vigore Autore Łukasz Şahin-Þórsson',
      'Dose trascritta male',
      '– prima 50 mL – dopo 500 mL',
      `Versione parallela · In conflitto Autore ${scene.coordinator.fullName}`,
      'Classe rivista',
      'Versione 1 Autore Łukasz',
    );
    assert.equal(pages.join().match(/Ricevuta dal server \d+ \w+ \d{4}, \d\d:\d\d:\d\d/g).length, 3);
    assert.doesNotMatch(pages.join(), /Penicillina|Asma|BZ-4471/);
  });

  it('marks the times that follow a change of the clocks', async () => {
    const times = { startedAt: '2025-10-26T00:40:00.000Z', closedAt: '2025-10-26T01:35:00.000Z' };

    assertPrints(
      await pagesOf(await scene.addRecord('close', times), 'it'),
      '26 ott 2025, 02:40 Ora di fine 26 ott 2025, 02:35 UTC+1 Fuso orario Europe/Rome (UTC+2)',
    );
  });

  it('names nobody for an author who has been erased', async () => {
    const { id } = await scene.addRecord('close');
    const { erasureRequest } = (await scene.operator.post('/me/erasure-request')).body;
    const admin = await server.signedIn('admin');

    await admin.post(`/erasure-requests/${erasureRequest.id}/carry-out`, { reason: 'Asked for by its owner' });

    const pages = await pdfPages((await scene.coordinator.get(`/interventions/${id}/pdf`, { locale: 'it' })).body);

    assertPrints(pages, 'Compilata da Nome non disponibile Postazione');
    assert.doesNotMatch(pages.join(), /Łukasz/);
  });

  it('loses no word of a long draft, and names its patient on each page', async () => {
    const name = 'Nguyễn Thị Đặng Țăran Əliyeva Ɗanjuma Ŋɔɛ';
    const words = Array.from({ length: 2000 }, (_, index) => `w${index}`);

    await scene.put('participant', { id: scene.participant.id, name });

    const pages = await pagesOf(await scene.addRecord('save', { tier: 3, notes: words.join(' ') }), 'en');

    assert.ok(pages.length > 2);
    pages.forEach((page, index) => assertPrints([page], name, `Page ${index + 1} of ${pages.length}`));
    assertPrints(pages, 'Draft: this record has not been closed.');
    assert.deepEqual(pages.join().match(/w\d+/g), words);
  });
});
