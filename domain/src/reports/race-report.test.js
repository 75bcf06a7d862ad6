import assert from 'node:assert/strict';
import { test } from 'node:test';

import { FORMULARY } from '../clinical/formulary.js';
import { createFormat } from '../words/format.js';
import { describeReport } from './describe-report.js';
import { ageBand, encounterReader } from './encounters.js';
import { raceReport } from './race-report.js';

const startAt = '2027-06-12T06:00:00.000Z';
const roster = [
  { id: 'sara', bib: '58' },
  { id: 'jonas', bib: '902' },
  { id: 'gone', bib: 'F007', deleted: true },
  { id: 'replaced', bib: '58', deleted: true },
];
const closed = { status: 'closed', startedAt: startAt, complaint: 'cramps', schwellnus: 'I', outcome: 'withdrawn' };

function reportOf(records, starters) {
  const event = { startAt, timeZone: 'Europe/Rome', starters };
  const encounters = records.map((record) => ({ ...closed, ...record })).map(encounterReader(event, roster));

  return raceReport({ event, stations: [{ id: 'hut', name: 'Rifugio' }], entrants: 2000, encounters }, startAt);
}

test('a runner seen twice is one participant, whether the bib was picked or typed', () => {
  const { records, participants, unidentified } = reportOf([
    { participantId: 'sara' },
    { bib: '58' },
    { bib: '7000' },
    { bib: '7000' },
    { patientKind: 'runner' },
    {},
  ]);

  assert.deepEqual({ records, participants, unidentified }, { records: 6, participants: 2, unidentified: 2 });
});

test('a bar fills as much of its track as its percentage says', () => {
  const report = reportOf([{}, {}, {}, { complaint: 'blisters' }]);
  const { charts } = describeReport(report, { t: (key) => key, format: createFormat('en') });
  const { bars } = charts.find(({ key }) => key === 'byComplaint');

  assert.deepEqual(
    bars.map(({ length, percent }) => `${length} ${percent}`),
    ['0.75 75%', '0.25 25%'],
  );
});

test('a typed bib finds its runner in any case or spacing, and a deleted one when nobody else wears it', () => {
  const seen = (...records) => reportOf(records).participants;

  assert.equal(seen({ participantId: 'sara' }, { bib: '058' }), 1);
  assert.equal(seen({ participantId: 'gone' }, { bib: 'f 007' }), 1);
  assert.equal(seen({ participantId: 'replaced' }, { bib: '58' }), 2);
  assert.equal(seen({ bib: 'x-1' }, { bib: 'X1' }), 1);
});

test('drafts, spectators and crew are apart from every count and rate', () => {
  const report = reportOf([
    { participantId: 'sara', status: 'amended' },
    { participantId: 'jonas', status: 'draft' },
    { status: 'discarded' },
    { patientKind: 'spectator', schwellnus: 'IV' },
    { patientKind: 'crew' },
  ]);
  const sum = (rows) => rows.reduce((total, { count }) => total + count, 0);
  const { byClass, byComplaint, byOutcome, byStation, byHour, rates, apart } = report;

  assert.deepEqual([byClass, byComplaint, byOutcome, byStation, byHour].map(sum), [1, 1, 1, 1, 1]);
  assert.deepEqual([rates.all.count, rates.moderateOrWorse.count], [1, 0]);
  assert.deepEqual([apart.drafts, apart.spectator.count, apart.crew.count], [1, 1, 1]);
  assert.deepEqual(apart.spectator.byClass.at(-1), { key: 'IV', count: 1 });
});

test('the rate counts entrants until the starters are known', () => {
  const records = ['I', 'II', 'III', 'IV'].map((schwellnus) => ({ schwellnus }));
  const summary = ({ denominator, rates }) => [denominator.kind, rates.all.rate, rates.moderateOrWorse.rate];

  assert.deepEqual(summary(reportOf(records)), ['entrants', 2, 1.5]);
  assert.deepEqual(summary(reportOf(records, 1000)), ['starters', 4, 3]);
});

test('a drug is one row in whichever language it was picked or typed, and drugs that share a code are not', () => {
  const [first, second] = FORMULARY.filter(({ atcCode }) => atcCode === 'B05BB01');
  const given = ({ id, atcCode, names }, locale, dose, unit = 'ml') => ({
    formularyId: id,
    atcCode,
    drugName: names[locale],
    dose,
    unit,
  });
  const { drugs } = reportOf([
    { medications: [given(first, 'it', 500), given(second, 'it', 6, 'l_min')] },
    { medications: [given(first, 'en', 250)] },
    { medications: [{ atcCode: first.atcCode, drugName: first.names.it.toUpperCase(), dose: 100, unit: 'ml' }] },
  ]);

  assert.deepEqual(
    drugs.map(({ formularyId, count, totals }) => [formularyId, count, totals]),
    [
      [first.id, 3, { ml: 850 }],
      [second.id, 1, {}],
    ],
  );
});

test('ages fall into bands', () => {
  assert.deepEqual([null, 17, 18, 29, 30, 69, 70].map(ageBand), [
    null,
    '<18',
    '18–29',
    '18–29',
    '30–39',
    '60–69',
    '70+',
  ]);
});
