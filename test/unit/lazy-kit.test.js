import { transformFileSync } from '@babel/core';
import assert from 'node:assert/strict';
import { createRequire } from 'node:module';
import { test } from 'node:test';
import { runInNewContext } from 'node:vm';

test('a phone that takes the kit’s theme runs none of its components', () => {
  const kit = createRequire(import.meta.url).resolve('@rneui/themed');
  const loaded = [];
  const exports = {};

  function require(name) {
    if (name.startsWith('@babel/')) return (module) => module;
    loaded.push(name);

    return { useTheme: 'the hook' };
  }

  runInNewContext(transformFileSync(kit, { envName: 'production' }).code, { exports, require });

  assert.deepEqual([exports.useTheme, loaded], ['the hook', ['./config']]);
});
