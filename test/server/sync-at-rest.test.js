import assert from 'node:assert/strict';
import { it } from 'node:test';

import { amend, decide, push, store } from '../support/bare-race.js';
import { foundInDump } from '../support/database-dump.js';
import { raceForEachTest } from '../support/race-tests.js';

const { server, race } = await raceForEachTest();
const history = { allergies: ['Amoxicillina'], pathologies: ['Epilessia'], medications: ['Levetiracetam'] };

it('shows no health data in a dump: not of records, rivals, held items, decisions or histories', async () => {
  const at = race.event.startAt;
  const closing = race.record('close', {
    tier: 3,
    notes: 'Dolore retrosternale',
    vitals: [{ id: 1, at, glucoseMgDl: 48 }],
    medications: [{ id: 2, at, atcCode: 'N02BE01', drugName: 'Paracetamolo', dose: 1, unit: 'g', route: 'oral' }],
  });

  await store(race.elena, race.runner({ name: 'Marco Bellini', history }));
  await store(race.giulia, closing, amend(closing, { reason: 'Era una sincope' }));
  await push(
    race.giulia,
    amend(closing, { notes: 'Sospetto infarto' }),
    amend(closing, { tier: 0, notes: 'Ematuria' }),
  );
  await store(race.elena, decide('dismiss', (await race.pulled('review')).at(-1), 'Rabdomiolisi esclusa'));

  const secrets = 'cramps withdrawn retrosternale glucose N02BE01 Paracetamolo sincope infarto Ematuria Rabdomiolisi';
  const sought = ['Marco Bellini', ...secrets.split(' '), ...Object.values(history).flat()];

  assert.deepEqual(await foundInDump(server.pool, sought), ['Marco Bellini']);
});

it('puts a history in no verdict and no held item', async () => {
  const answers = [
    await race.giulia.post('/sync', { items: [race.runner({ history })] }),
    await race.elena.post('/sync', { items: [race.runner({ history: { ...history, allergies: 'Amoxicillina' } })] }),
  ];
  const reviews = await race.pulled('review');

  assert.equal(reviews.length, 2);
  assert.doesNotMatch(JSON.stringify([answers, reviews]), /Amoxicillina|Epilessia|Levetiracetam/);
});

it('refuses to update, delete or truncate revisions, even for the owner of the database', async () => {
  const closing = race.record('close');
  const statements = [
    'UPDATE revisions SET conflict = true',
    'DELETE FROM revisions',
    'TRUNCATE revisions',
    'TRUNCATE interventions CASCADE',
  ];

  await store(race.giulia, closing);
  for (const statement of statements) await assert.rejects(server.pool.query(statement), /revisions is append-only/);
  assert.equal((await race.read(closing)).revisions.length, 1);
});
