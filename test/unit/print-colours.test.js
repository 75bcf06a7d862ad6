import { INK, SEVERITY_INK } from '@staffetta/server/reports/pdf/style';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { lightColors, severityColors } from '#src/theme/colors.js';

test("paper has the colours of the app's light theme", () => {
  assert.deepEqual({ ...lightColors, ...INK }, lightColors);
  assert.deepEqual(SEVERITY_INK, severityColors);
});
