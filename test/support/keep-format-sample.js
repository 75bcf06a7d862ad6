// Writes a phone's store and its server's database, as today's code makes them, into test/fixtures/formats/.
import { mkdir, writeFile } from 'node:fs/promises';

import { STORE_FORMAT } from '#src/store/open-store.js';

import { closeRecord, editorOn } from '../sync/phones.js';
import { amend, push, stageBareRace, store } from './bare-race.js';
import { dumpData } from './database-copy.js';
import { FORMAT_SAMPLES, shownByPhone, shownByServer } from './format-samples.js';
import { createTestPhone } from './test-phone.js';
import { startTestServer } from './test-server.js';

const HISTORY = { allergies: ['Amoxicillina'], pathologies: ['Asma'], medications: [] };

async function fillServer(race) {
  const at = race.event.startAt;
  const runner = race.runner({ name: 'Nicolò D’Amico', nfcUid: '04A1B2C3', history: HISTORY });
  const participantId = runner.payload.id;
  const closing = race.record('close', {
    ...{ tier: 3, participantId, notes: 'Caduta sul ghiaione 🩹' },
    vitals: [{ id: 1, at, hr: 112, tempC: 38.5, marks: { spo2: 'not_measurable' } }],
    injuries: [{ id: 2, kind: 'sprain', bodyRegion: 'ankle', side: 'left' }],
    treatments: [{ id: 3, at, kind: 'ice' }],
    pathologies: [{ id: 4, kind: 'dehydration' }],
    medications: [{ id: 5, at, atcCode: 'N02BE01', drugName: 'Paracetamolo', dose: 0.5, unit: 'g', route: 'oral' }],
  });
  const breakGlass = { participantId, reasonCategory: 'allergy_check', justification: 'Prima di dare un antibiotico' };

  await store(race.elena, runner, race.put('vehicle', { callSign: 'Alfa 2', type: 'quad' }));
  await store(race.giulia, closing, race.record('close', { locationMissing: true, lat: null, lon: null }));
  await push(race.elena, amend(closing, { schwellnus: 'II' }), amend(closing, { schwellnus: 'III' }));

  return breakGlass;
}

/** Leaves an item that was refused, one that was sent, one that waits, and both kinds of working copy. */
async function fillPhone(phone, race) {
  await phone.launch();
  await phone.signIn(race.giulia, race.eventId);
  phone.session.setLocale('it');
  await store(race.elena, race.unassign(race.giulia));
  await closeRecord(phone, { bib: '12' });
  await store(race.elena, race.assign(race.giulia, race.rifugio));
  await phone.sync();
  phone.link.offline = true;
  await closeRecord(phone, { bib: '40' });
  editorOn(phone, phone.rows('intervention')[0].id).type({ outcome: 'returned_to_race' });
  editorOn(phone).type({ tier: 2, bib: '58' }, { reading: { hr: '9' } });
  await phone.rest();
}

async function keepSample(server) {
  const race = await stageBareRace(server);
  const phone = createTestPhone(() => server.url);
  const { disks, keychain } = phone.device;
  const questions = { email: race.elena.email, eventId: race.eventId, breakGlass: await fillServer(race) };

  await fillPhone(phone, race);

  const database = {
    keptAt: new Date().toISOString(),
    dataKey: server.env.DATA_KEY,
    questions,
    shown: await shownByServer(server, questions),
    ...(await dumpData(server.pool)),
  };
  const phoneStore = {
    shown: shownByPhone(phone),
    keychain: Object.fromEntries(keychain),
    disks: [...disks].map(([id, { key, values }]) => ({ id, key, values: Object.fromEntries(values) })),
  };
  const folder = new URL(`store-${STORE_FORMAT}-database-${database.migrations.at(-1).slice(0, 4)}/`, FORMAT_SAMPLES);

  // Fails if the folder is there: a sample is never made again.
  await mkdir(folder);
  await writeFile(new URL('database.json', folder), `${JSON.stringify(database, null, 1)}\n`);
  await writeFile(new URL('store.json', folder), `${JSON.stringify(phoneStore, null, 1)}\n`);
}

const server = await startTestServer();

await keepSample(server).finally(server.stop);
