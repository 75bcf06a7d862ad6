import { createInstance } from 'i18next';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import * as english from '../words/en/index.js';
import { createFormat } from '../words/format.js';
import * as italian from '../words/it/index.js';
import { changesBetween } from './changes.js';
import { describeChange, describeDifference } from './describe-change.js';
import { describeEntry, describeField, describePatient, describeVital } from './describe.js';
import { differencesBetween } from './merge.js';

const wordsIn = async (lng, translation) => ({
  t: await createInstance().init({ lng, resources: { [lng]: { translation } }, interpolation: { escapeValue: false } }),
  format: createFormat(lng, { timeZone: 'Europe/Rome' }),
});

const en = await wordsIn('en', { ...english });
const it = await wordsIn('it', { ...italian });

const at = '2027-09-12T11:45:00.000Z';
const marco = { bib: '1284', name: 'Marco Bellini' };
const drug = {
  id: 1,
  at,
  formularyId: 'glucose-5',
  drugName: 'Glucosio 5%',
  atcCode: 'B05BA03',
  dose: 1000,
  unit: 'ml',
  route: 'iv',
};

const changed = (before, after) => Object.values(describeChange(changesBetween(before, after)[0], it, () => marco));
const edited = (list, entry, edit) => changed({ [list]: [entry] }, { [list]: [{ ...entry, ...edit }] });

test('a reading lists only the signs that were taken', () => {
  assert.equal(describeEntry('vitals', { hr: 152, sbp: 95, dbp: 50, gcs: 12 }, it), 'FC 152 · PA 95/50 · GCS 12');
  assert.equal(
    describeEntry('vitals', { spo2: 96, tempC: 41.2, tempSite: 'rectal', glucoseMgDl: 1000 }, it),
    'SpO2 96% · TC 41,2 °C (rettale) · Glicemia 1000 mg/dL',
  );
});

test('a pulseless patient reads by marks and zeros', () => {
  const reading = {
    rr: 0,
    marks: { hr: 'absent', sbp: 'not_measurable', dbp: 'not_measurable', tempC: 'below_range' },
  };

  assert.equal(describeEntry('vitals', reading, en), 'HR absent · BP not measurable · Temp below range · RR 0');
  assert.equal(describeVital('hr', reading, it), 'Assente');
  assert.equal(describeVital('gcs', reading, it), null);
});

test('half a blood pressure shows which half it is', () => {
  assert.equal(describeVital('bp', { sbp: 80 }, it), '80/–');
  assert.equal(describeVital('bp', { dbp: 50 }, it), '–/50');
  assert.equal(describeVital('bp', { dbp: 140, marks: { sbp: 'above_range' } }, it), 'Oltre scala/140');
});

test('an injury names its side in a way that needs no gender', () => {
  const injury = { kind: 'sprain', bodyRegion: 'ankle', side: 'left', description: 'gonfia' };

  assert.equal(describeEntry('injuries', injury, it), 'Distorsione · Caviglia sx · gonfia');
  assert.equal(describeEntry('injuries', injury, en), 'Sprain · Ankle (left) · gonfia');
});

test('a description takes the place of "other"', () => {
  assert.equal(describeEntry('treatments', { kind: 'immersion' }, it), 'Immersione in acqua fredda');
  assert.equal(describeEntry('treatments', { description: 'Lavaggio oculare' }, it), 'Lavaggio oculare');
  assert.equal(describeEntry('pathologies', { kind: 'other', description: 'Colica renale' }, it), 'Colica renale');
});

test('a drug reads with an ungrouped dose, a unit that agrees with it and its route', () => {
  assert.equal(describeEntry('medications', drug, it), 'Glucosio 5% · 1000 mL EV');
  assert.equal(describeEntry('medications', drug, en), 'Glucose 5% · 1000 mL IV');
  assert.deepEqual(
    [1, 0.5].map((dose) => describeEntry('medications', { drugName: 'Oki', dose, unit: 'sachet', route: 'oral' }, it)),
    ['Oki · 1 bustina OS', 'Oki · 0,5 bustine OS'],
  );
});

test('a patient has a title however little is known', () => {
  assert.equal(describePatient({ participantId: 'p' }, marco, it), '1284 · Marco Bellini');
  assert.deepEqual(
    [
      { bib: '007' },
      { participantId: 'p' },
      { patientKind: 'runner', patientDescription: 'red cap' },
      { patientKind: 'spectator' },
      {},
    ].map((record) => describePatient(record, undefined, en)),
    [
      'Bib 007',
      'Participant not on the list',
      'Unidentified participant · red cap',
      'Spectator',
      'Unidentified person',
    ],
  );
});

test('a class comes with its word, and a gap is not a finding', () => {
  assert.equal(describeField('schwellnus', 'III', it), 'III · Grave');
  assert.equal(describeField('startedAt', at, it), '12 set 2027, 13:45');
  assert.equal(describeField('allergies', undefined, it), 'Non registrato');
});

test('a changed entry shows only what differs', () => {
  assert.deepEqual(edited('medications', drug, { dose: 500 }), ['Glucosio 5% · 13:45', '1000 mL', '500 mL']);
  assert.deepEqual(edited('medications', drug, { atcCode: 'B05BB01' }), ['Glucosio 5% · 13:45', 'B05BA03', 'B05BB01']);
  assert.deepEqual(edited('vitals', { id: 1, at, hr: 90 }, { gcs: 12 }), [
    'Rilevazione · 13:45',
    'Non registrato',
    'GCS 12',
  ]);
});

test('two times are shown finely enough to tell them apart', () => {
  const movedTo = (moved) => edited('treatments', { id: 1, at, kind: 'ice' }, { at: moved });

  assert.deepEqual(movedTo('2027-09-12T11:43:00.000Z'), ['Ghiaccio', '13:45', '13:43']);
  assert.deepEqual(movedTo('2027-09-11T11:45:00.000Z'), ['Ghiaccio', '12 set, 13:45', '11 set, 13:45']);
  assert.deepEqual(changed({ closedAt: at }, { closedAt: '2027-09-12T11:45:20.000Z' }), [
    'Ora di fine',
    '13:45:00',
    '13:45:20',
  ]);
});

test('a changed field is named, with both values in words', () => {
  assert.deepEqual(changed({}, { careRefused: true }), ['Rifiuto delle cure', 'No', 'Sì']);
  assert.deepEqual(changed({ bib: '1248' }, { participantId: 'p', bib: '1284' }), [
    'Paziente',
    'Pettorale 1248',
    '1284 · Marco Bellini',
  ]);
  assert.deepEqual(changed({}, { outcome: 'transferred_hospital', hospital: 'Belluno' }), [
    'Esito',
    'Non registrato',
    'Trasporto in ospedale · Belluno',
  ]);
});

test('an entry that one side lacks is shown whole', () => {
  assert.deepEqual(describeDifference(differencesBetween({}, { medications: [drug] })[0], en), {
    label: 'Drug',
    a: null,
    b: '13:45 · Glucose 5% · 1000 mL IV',
  });
});
