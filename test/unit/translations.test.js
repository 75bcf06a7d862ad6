import { PROFESSIONS, ROLES } from '@staffetta/domain/accounts/roles';
import { TEMPERATURE_SITES, VITAL_MARKS, VITAL_SIGNS } from '@staffetta/domain/clinical/vitals';
import * as lists from '@staffetta/domain/clinical/vocabulary';
import { EVENT_PHASES } from '@staffetta/domain/operations/event';
import { ENTRY_LISTS } from '@staffetta/domain/records/entry-schemas';
import { CONTENT_FIELDS } from '@staffetta/domain/records/record-schema';
import { TIERS } from '@staffetta/domain/records/tiers';
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import { createI18n } from '#src/i18n/create-i18n.js';

const ROOT = path.join(import.meta.dirname, '../..');
const PLURAL = /_(zero|one|other)$/;
const SIGNS = [...VITAL_SIGNS, 'bp'];

const VOCABULARY = [
  [lists.COMPLAINTS, 'complaint', 'complaintShort'],
  [lists.INJURY_KINDS, 'injury'],
  [lists.BODY_REGIONS, 'region'],
  [lists.SIDES, 'side', 'sideShort'],
  [lists.PATHOLOGIES, 'pathology'],
  [lists.TREATMENTS, 'treatment'],
  [lists.ROUTES, 'route', 'routeShort'],
  [lists.UNITS, 'unit'],
  [lists.SEVERITY_CLASSES, 'severity', 'severityDefinition'],
  [lists.OUTCOMES, 'outcome', 'outcomeShort'],
  [lists.PATIENT_KINDS, 'patientKind'],
  [lists.SEXES, 'sex'],
  [lists.STATION_TYPES, 'stationType'],
  [lists.ACCESS_REASONS, 'accessReason'],
  [SIGNS, 'vital', 'vitalShort', 'vitalUnit', 'high', 'low'],
  [VITAL_MARKS, 'mark'],
  [TEMPERATURE_SITES, 'tempSite'],
  [TIERS, 'tier', 'tierShort'],
  [PROFESSIONS, 'profession'],
  [ROLES, 'role'],
  [[...EVENT_PHASES, 'suspended'], 'eventStatus'],
  [['draft', 'closed', 'amended', 'discarded'], 'recordStatus'],
];

const flatten = (words, prefix = '') =>
  Object.entries(words).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );

const wordsOf = (locale) => Object.fromEntries(flatten(createI18n(locale).getResourceBundle(locale, 'translation')));
const en = wordsOf('en');
const it = wordsOf('it');
const keys = Object.keys({ ...en, ...it });

/** Each `[file, text]` that a group of `pattern` captures in shipped code. */
const usesOf = (pattern) =>
  ['src', 'domain/src', 'server/src']
    .flatMap((folder) =>
      readdirSync(path.join(ROOT, folder), { recursive: true }).map((file) => path.join(folder, file)),
    )
    .filter((file) => /(?<!\.test)\.jsx?$/.test(file))
    .flatMap((file) =>
      [...readFileSync(path.join(ROOT, file), 'utf8').matchAll(pattern)]
        .flatMap((match) => match.slice(1))
        .map((text) => [file, text]),
    );

const assertNone = (faults) => assert.deepEqual(faults, []);

test('every key has words in both languages', () => {
  assertNone(keys.filter((key) => !en[key]?.trim() || !it[key]?.trim()));
});

test('both languages fill in the same placeholders', () => {
  // A singular may spell its one out, as in "un’altra persona".
  const isNeeded = (key) => (placeholder) => placeholder !== '{{count}}' || !key.endsWith('_one');
  const placeholders = (key, words) => [...new Set(words[key]?.match(/{{.*?}}/g))].filter(isNeeded(key)).sort().join();

  assertNone(keys.filter((key) => placeholders(key, en) !== placeholders(key, it)));
});

test('a plural has both of the forms that a phone chooses between', () => {
  const forms = keys
    .filter((key) => PLURAL.test(key))
    .flatMap((key) => ['_one', '_other'].map((form) => key.replace(PLURAL, form)));

  assertNone(forms.filter((form) => !en[form] || !it[form]));
});

test('every key of every clinical list, and every field of a record, has words', () => {
  const needed = [
    ...VOCABULARY.flatMap(([list, ...names]) =>
      names.flatMap((name) => list.map((key) => `vocabulary.${name}.${key}`)),
    ),
    ...Object.keys(CONTENT_FIELDS).map((field) => `record.field.${field}`),
    ...ENTRY_LISTS.map((list) => `record.entry.${list}`),
  ];

  assertNone(needed.filter((key) => !en[key]));
});

test('every key written out in the code exists', () => {
  const used = [
    ...usesOf(/\bt\(\s*'([^']+)'\s*[,)]/g),
    ...usesOf(/\bt\([^(),]+\?\s*'([^']+)'\s*:\s*'([^']+)'\s*[,)]/g),
  ];

  assert.ok(used.length > 0);
  assertNone(used.filter(([, key]) => !en[key] && !en[`${key}_other`]));
});

test('every key built in the code starts as a real one does', () => {
  const used = usesOf(/\bt\(\s*`([\w.]+)\$\{/g);

  assert.ok(used.length > 0);
  assertNone(used.filter(([, start]) => !keys.some((key) => key.startsWith(start))));
});
