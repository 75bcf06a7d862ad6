import { OPERATIONS } from '@staffetta/domain/operations/index';
import { createFormat } from '@staffetta/domain/words/format';

import { describeRefusal } from '#src/errors/describe-refusal.js';
import { createI18n } from '#src/i18n/create-i18n.js';
import { describeItem } from '#src/screens/sync/item-words.js';

const words = { t: createI18n('it').t, format: createFormat('it') };
const noRows = () => undefined;

const operations = Object.entries(OPERATIONS).flatMap(([entity, ops]) => Object.keys(ops).map((op) => [entity, op]));

test.each(operations)('%s %s has words, even with a payload that makes no sense', (entity, op) => {
  const { action, subject } = describeItem({ entity, op, payload: { name: {}, bib: [7] } }, noRows, words);

  expect(action).not.toMatch(/^sync\./);
  expect(subject ?? '').not.toMatch(/object|undefined/);
});

test('an item that names only what it changes takes its subject from the row', () => {
  const item = { entity: 'participant', op: 'put', payload: { id: 'a', bib: '59' } };

  expect(describeItem(item, () => ({ bib: '58', name: "Nicolò D'Amico" }), words).subject).toBe("59 · Nicolò D'Amico");
});

test('an operation that this version does not know is still worded', () => {
  expect(describeItem({ entity: 'drone', op: 'fly' }, noRows, words).action).toBe('Modifica non riconosciuta');
});

test('an invalid item names each faulty field once', () => {
  const issues = [
    { path: 'vitals.0.spo2', code: 'out_of_range' },
    { path: 'vitals.1.hr', code: 'out_of_range' },
    { path: 'outcome', code: 'required' },
  ];

  expect(describeRefusal(words.t, { code: 'invalid', issues }).split('\n')).toEqual([
    'Alcuni dati non sono validi.',
    '• Parametri vitali: valore fuori dai limiti',
    '• Esito: dato mancante',
  ]);
});
