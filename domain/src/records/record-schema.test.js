import assert from 'node:assert/strict';
import { it } from 'node:test';

import { validate } from '../fields.js';
import { recordIssues, recordSchema } from './record-schema.js';

const at = '2027-09-11T10:00:00.000Z';
const id = '7b0c8c0e-5a55-4d0b-9d53-3f1f6f0f8a11';
const DRAFT = { id, eventId: id, tier: 3, startedAt: at, locationMissing: true };

const read = (fields) => validate(recordSchema, { ...DRAFT, ...fields });
const reading = (signs) => ({ vitals: [{ id: 1, at, ...signs }] });
const drug = (fields) => ({
  medications: [
    { id: 1, at, atcCode: 'N02BE01', drugName: 'Paracetamolo', dose: 1, unit: 'g', route: 'oral', ...fields },
  ],
});

function faultsOf(fields) {
  const { value, issues = recordIssues(value, { createdAt: at, closing: false }) } = read(fields);

  return issues.map(({ path, code }) => `${path}:${code}`).join(' ');
}

const RANGES = {
  hr: [20, 250],
  spo2: [50, 100],
  tempC: [25, 45],
  gcs: [3, 15],
  sbp: [0, 300],
  dbp: [0, 200],
  rr: [0, 80],
  glucoseMgDl: [10, 1000],
};

for (const [sign, [min, max]] of Object.entries(RANGES)) {
  it(`takes ${sign} from ${min} to ${max}, and nothing outside`, () => {
    const outside = `vitals.0.${sign}:out_of_range`;

    assert.deepEqual(
      [min - 1, min, max, max + 1].map((value) => faultsOf(reading({ [sign]: value }))),
      [outside, '', '', outside],
    );
  });
}

it('takes decimals in a temperature, and not in a whole-number sign', () => {
  assert.equal(faultsOf(reading({ tempC: 38.5, glucoseMgDl: 11.8 })), 'vitals.0.glucoseMgDl:not_whole');
});

it('refuses a diastolic pressure above the systolic', () => {
  assert.equal(faultsOf(reading({ sbp: 80, dbp: 80 })), '');
  assert.equal(faultsOf(reading({ sbp: null, dbp: 80 })), '');
  assert.equal(faultsOf(reading({ sbp: 80, dbp: 81 })), 'vitals.0.dbp:above_systolic');
});

it('needs a number or a mark in a reading, and not both for one sign', () => {
  assert.equal(faultsOf(reading({ marks: { hr: 'absent' } })), '');
  assert.equal(faultsOf(reading({ hr: null, marks: {} })), 'vitals.0:reading_empty');
  assert.equal(faultsOf(reading({ hr: 60, marks: { hr: 'absent' } })), 'vitals.0.hr:marked_and_measured');
});

it('trims and upper-cases an ATC code, and takes any that is well formed', () => {
  assert.equal(read(drug({ atcCode: ' z99zz99 ' })).value.medications[0].atcCode, 'Z99ZZ99');

  for (const atcCode of ['N02B', 'N02BE011', 'NO2BE01', '']) {
    assert.equal(faultsOf(drug({ atcCode })), 'medications.0.atcCode:atc_malformed');
  }
});

it('needs a dose above zero, as a number', () => {
  assert.deepEqual(
    [0.125, 0, '500', undefined].map((dose) => faultsOf(drug({ dose })).replace('medications.0.dose:', '')),
    ['', 'out_of_range', 'malformed', 'required'],
  );
});

it('needs words for a treatment that is not in the list', () => {
  assert.equal(faultsOf({ treatments: [{ id: 1, at, kind: 'ice' }] }), '');
  assert.equal(
    faultsOf({ treatments: [{ id: 1, at, kind: 'other', description: ' ' }] }),
    'treatments.0.description:required',
  );
});

it('names the first wrong entry of each list, and reads no further', () => {
  const injuries = [{ id: 1, kind: 'blister' }, { id: 2 }, { id: 3 }];

  assert.equal(faultsOf({ injuries, pathologies: [null, null] }), 'injuries.1.kind:required pathologies.0:required');
});

it('refuses two entries of a list under one number', () => {
  assert.equal(faultsOf({ injuries: Array(2).fill({ id: 1, kind: 'blister' }) }), 'injuries:duplicate_entry');
});

it('needs coordinates unless the location is marked as missing', () => {
  assert.equal(faultsOf({ locationMissing: false, lat: 0 }), 'lon:required');
});

it("names each time that is later than the item's own", () => {
  const later = '2027-09-11T10:00:00.001Z';

  assert.equal(faultsOf({ closedAt: later, ...drug({ at: later }) }), 'closedAt:in_future medications.0.at:in_future');
});

it('gives one form to what can be written in several, and leaves that form alone', () => {
  const typed = { id: id.toUpperCase(), startedAt: '2027-09-11T10:00:00Z', notes: ' Caduta\0 🩹\ud83e ', bib: null };
  const { value } = read({ ...typed, authorId: id });
  const lists = { vitals: [], injuries: [], treatments: [], pathologies: [], medications: [] };

  assert.deepEqual(value, { ...DRAFT, ...lists, notes: 'Caduta 🩹' });
  assert.deepEqual(read(value).value, value);
});
