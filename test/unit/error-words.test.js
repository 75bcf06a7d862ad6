import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import { errors } from '#src/i18n/locales/en/errors.js';

const RAISED = /(?:ApiError\(\d+, |Failure\((?:{ code: )?|\bforbidden\(|\bclash\(|refusal: )'(\w+)'/g;

test('every error code that the server, the domain or the phone raises has words', () => {
  const codes = ['server/src', 'domain/src', 'src']
    .map((folder) => path.join(import.meta.dirname, '../..', folder))
    .flatMap((folder) => readdirSync(folder, { recursive: true }).map((file) => path.join(folder, file)))
    .filter((file) => /(?<!\.test)\.jsx?$/.test(file))
    .flatMap((file) => [...readFileSync(file, 'utf8').matchAll(RAISED)].map(([, code]) => code));

  assert.ok(codes.includes('not_assigned'));
  assert.deepEqual(
    codes.filter((code) => !errors[code]),
    [],
  );
});
