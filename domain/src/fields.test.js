import assert from 'node:assert/strict';
import { it } from 'node:test';
import { z } from 'zod';

import { list, text, validate } from './fields.js';

it('tells a missing value from a wrong one inside a list', () => {
  const schema = z.object({ rows: list(z.object({ dose: z.int(), name: text(3) }), 5) });
  const issuesOf = (row) => validate(schema, { rows: [{ dose: 1, name: 'abc' }, row] }).issues;

  assert.deepEqual(issuesOf({ name: 'abcd' }), [
    { path: 'rows.1.dose', code: 'required' },
    { path: 'rows.1.name', code: 'too_long' },
  ]);
  assert.deepEqual(issuesOf(null), [{ path: 'rows.1', code: 'required' }]);
  assert.deepEqual(issuesOf(7), [{ path: 'rows.1', code: 'malformed' }]);
});

it('reads a wrong value twice, however deep in lists it lies', (test) => {
  const refuse = test.mock.fn(() => false);

  validate(list(list(z.string().refine(refuse), 1), 1), [['wrong']]);

  assert.equal(refuse.mock.callCount(), 2);
});
