import { canonicalJson } from '@staffetta/server/sealing/canonical-json';
import canonicalize from 'canonicalize';
import fc from 'fast-check';
import assert from 'node:assert/strict';
import { it } from 'node:test';

it('writes any JSON value as the reference implementation of RFC 8785 does', () => {
  const json = fc.oneof(fc.jsonValue(), fc.jsonValue({ stringUnit: 'binary' }));

  fc.assert(
    fc.property(json, (value) => assert.equal(canonicalJson(value), canonicalize(value))),
    { numRuns: 2000, seed: 1 },
  );
});

it('sorts keys by their UTF-16 units, numeric ones too', () => {
  assert.equal(canonicalJson({ 9: 1, 10: 1e21, '\ufb33': 0, '😀': -0 }), '{"10":1e+21,"9":1,"😀":0,"\ufb33":0}');
});
