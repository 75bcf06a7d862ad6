import { AUDIT_ACTIONS } from '@staffetta/domain/accounts/audit-actions';
import { LOCALES } from '@staffetta/domain/words/locales';
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import { createI18n } from '#src/i18n/create-i18n.js';
import { describeAction, describeKind } from '#src/screens/logs/describe-entry.js';

for (const locale of LOCALES) {
  const { t } = createI18n(locale);

  test(`every action of the audit trail, and its kind of subject, has words in ${locale}`, () => {
    const kinds = new Set(AUDIT_ACTIONS.map((action) => action.split('.')[0]));
    const wordless = [
      ...AUDIT_ACTIONS.filter((action) => describeAction(t, action) === t('logs.unknownAction')),
      ...[...kinds].filter((kind) => describeKind(t, kind) === t('logs.unknownKind')),
    ];

    assert.deepEqual(wordless, []);
  });
}

test('every action that the server spells out is among those listed', () => {
  const folder = path.join(import.meta.dirname, '../../server/src');
  const written = readdirSync(folder, { recursive: true })
    .filter((file) => file.endsWith('.js'))
    .flatMap((file) => [...readFileSync(path.join(folder, file), 'utf8').matchAll(/\baction: '(\w+\.\w+)'/g)])
    .map(([, action]) => action);

  assert.ok(written.includes('user.register'));
  assert.deepEqual(
    written.filter((action) => !AUDIT_ACTIONS.includes(action)),
    [],
  );
});
