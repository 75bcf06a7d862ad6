import { handoverOf, handoverText } from '@staffetta/domain/handover/handover';
import { wordsIn } from '@staffetta/server/reports/words';
import assert from 'node:assert/strict';
import { test } from 'node:test';

const [en, it] = ['en', 'it'].map((locale) => wordsIn(locale, 'Europe/Rome'));
const at = (time) => `2027-06-12T${time}:00.000Z`;

const sceneOf = (record, others) => ({
  now: at('12:30'),
  caller: { fullName: 'Giulia Ferri', profession: 'nurse' },
  event: { name: 'Trail delle Cime' },
  station: { name: 'Rifugio', lat: 46.6, lon: 12.1 },
  participant: { bib: '58', name: 'Sara D’Amico', sex: 'F', birthYear: 1993 },
  record: { startedAt: at('11:40'), ...record },
  ...others,
});

test('the text runs from the caller to the allergies, with each reading and drug at its time', () => {
  const scene = sceneOf({
    lat: 46.5198,
    lon: 12.0192,
    accuracyM: 8,
    complaint: 'fall',
    complaintNote: 'Caduta di 3 m',
    schwellnus: 'III',
    injuries: [{ kind: 'fracture', bodyRegion: 'thigh', side: 'right' }],
    vitals: [
      { at: at('11:55'), hr: 128, sbp: 88, dbp: 55 },
      { at: at('11:42'), hr: 110, rr: 24 },
    ],
    medications: [{ at: at('11:50'), drugName: 'Fentanil', dose: 0.05, unit: 'mg', route: 'iv' }],
  });

  assert.equal(
    handoverText(scene, it),
    `Consegne · 12 giu 2027, 14:30

SITUAZIONE
Chi chiama: Giulia Ferri · Infermiere
Gara e postazione:
  Trail delle Cime
  Rifugio
Coordinate (WGS84):
  46.51980° N, 12.01920° E
  46°31'11" N, 12°01'09" E
  Punto di apertura della scheda · ±8 m
Problema principale: Caduta/trauma
Gravità (Schwellnus): III · Grave

PAZIENTE ED EVENTO
Età: 34 anni
Sesso: Femmina
Pettorale e nome: 58 · Sara D’Amico
Ora della presa in carico: 13:40
Dinamica o circostanze: Caduta di 3 m

VALUTAZIONE
Lesioni: Sospetta frattura · Coscia dx
Sospetto diagnostico: Non registrato
Frequenza respiratoria (/min): 13:42 · 24
Saturazione: Non registrato
Frequenza cardiaca (bpm), in aumento:
  13:42 · 110
  13:55 · 128
Pressione arteriosa (mmHg): 13:55 · 88/55
Scala di Glasgow: Non registrato
Glicemia: Non registrato
Temperatura: Non registrato
Trattamenti: Non registrato
Farmaci somministrati: 13:50 · Fentanil · 0,05 mg · Endovenosa (EV)
Allergie riferite: Non registrato`,
  );
});

test("with no fix, the station's coordinates are given as the station's", () => {
  assert.match(
    handoverText(sceneOf({ locationMissing: true }), en),
    /Coordinates \(WGS84\): Not recorded\nThe station’s coordinates \(WGS84\):\n {2}46\.60000° N/,
  );
});

test('a blank draft has gaps, and neither holes nor prompts', () => {
  const text = handoverText(sceneOf({}, { station: undefined, participant: undefined }), en);

  assert.match(text, /Age: Not recorded\nSex: Not recorded/);
  assert.doesNotMatch(text, /undefined|null|NaN|handover\.|helicopter/);
});

test('a drug given before midnight carries its day', () => {
  const medications = [{ at: at('21:50'), drugName: 'Morphine', dose: 2, unit: 'mg', route: 'iv' }];

  assert.match(handoverText(sceneOf({ medications }, { now: at('22:10') }), en), /12 Jun, 23:50 · Morphine/);
});

test('a drug recorded without its code is read among the drugs, in its turn', () => {
  const treatments = [{ at: at('11:45'), kind: 'drug', description: 'Penthrox 3 mL' }];
  const medications = [{ at: at('11:50'), drugName: 'Morfina', dose: 2, unit: 'mg', route: 'iv' }];

  assert.match(
    handoverText(sceneOf({ treatments, medications }), it),
    /Trattamenti: Non registrato\nFarmaci somministrati:\n {2}13:45 · Penthrox 3 mL\n {2}13:50 · Morfina/,
  );
});

test('no trend is claimed across a mark, or between temperatures from two sites', () => {
  const vitals = [
    { at: at('11:42'), hr: 40, gcs: 3, tempC: 41, tempSite: 'rectal' },
    { at: at('11:50'), marks: { hr: 'absent' }, gcs: 3, tempC: 38, tempSite: 'ear' },
  ];
  const { lines } = handoverOf(sceneOf({ vitals }), en)[2].items.find(({ key }) => key === 'signs');

  assert.deepEqual(
    lines.filter(({ direction }) => direction).map(({ sign, direction }) => [sign, direction]),
    [['gcs', 'steady']],
  );
});

test('a trend is that of the whole course, and none is claimed where the last reading goes against it', () => {
  const trendOf = (scores) => {
    const vitals = scores.map((gcs, index) => ({ at: at(`11:5${index}`), gcs }));

    return handoverText(sceneOf({ vitals }), en).match(/Glasgow Coma Scale(?:, (\w+))?:/)[1];
  };

  assert.equal(trendOf([15, 13, 13]), 'falling');
  assert.equal(trendOf([13, 15, 10]), 'falling');
  assert.equal(trendOf([14, 14, 14]), 'unchanged');
  assert.equal(trendOf([15, 8, 9]), undefined);
  assert.equal(trendOf([15, 8, 15, 15]), undefined);
});

test('seconds of arc carry into the minute, in every hemisphere', () => {
  assert.equal(it.format.sexagesimal({ lat: -32.99999, lon: -70.5 }), `33°00'00" S, 70°30'00" O`);
});
