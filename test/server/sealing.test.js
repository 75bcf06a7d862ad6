import { createKeyring } from '@staffetta/server/sealing/keyring';
import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { describe, it } from 'node:test';

import { HISTORY, stageEvent } from '../support/staffed-event.js';
import { startTestServer } from '../support/test-server.js';

describe('the keyring', () => {
  const dataKey = randomBytes(32);
  const keyring = createKeyring({ dataKey, oldDataKeys: [] });
  const rotated = createKeyring({ dataKey: randomBytes(32), oldDataKeys: [dataKey] });

  it('seals the same value differently each time, for one row alone', () => {
    const sealed = keyring.seal(HISTORY, 'row 1');

    assert.deepEqual(keyring.open(sealed, 'row 1'), HISTORY);
    assert.notDeepEqual(keyring.seal(HISTORY, 'row 1'), sealed);
    assert.throws(() => keyring.open(sealed, 'row 2'));
  });

  it('never uses a nonce twice', () => {
    const sealed = Array.from({ length: 1000 }, () => keyring.seal(HISTORY, 'row').toString('hex'));

    assert.equal(new Set(sealed).size, sealed.length);
  });

  it('opens nothing in which any byte has changed', () => {
    const sealed = keyring.seal(HISTORY, 'row');

    for (const index of sealed.keys()) {
      assert.throws(() => keyring.open(Buffer.from(sealed.with(index, sealed[index] ^ 1)), 'row'));
    }
  });

  it('digests a value whatever the order of its fields', () => {
    assert.equal(keyring.digest({ a: 1, b: [2] }), keyring.digest({ b: [2], a: 1 }));
    assert.equal(keyring.matches(keyring.digest({ a: 1 }), { a: 2 }), false);
  });

  it('only reads with an old key', () => {
    assert.deepEqual(rotated.open(keyring.seal(HISTORY, 'row'), 'row'), HISTORY);
    assert.throws(() => keyring.open(rotated.seal(HISTORY, 'row'), 'row'), { code: 'UNKNOWN_DATA_KEY' });
    assert.equal(rotated.matches(keyring.digest(HISTORY), HISTORY), true);
    assert.equal(keyring.matches(rotated.digest(HISTORY), HISTORY), false);
  });
});

describe('after DATA_KEY is rotated', () => {
  it('old records and histories open, a resent item is still a duplicate, and both chains verify', async (t) => {
    const before = await startTestServer();
    const env = { ...before.env, DATA_KEY: randomBytes(32).toString('base64'), OLD_DATA_KEYS: before.env.DATA_KEY };
    const after = await startTestServer({ env });

    t.after(() => after.stop().then(before.stop));
    const scene = await stageEvent(before);
    const { item } = await scene.submit(scene.operator, 'intervention', 'save', scene.recordFields);
    const { accessLog } = (await scene.openHistory(scene.operator)).body;
    const medic = after.withToken(scene.operator.accessToken);
    const auditor = await after.signedIn('auditor');

    assert.deepEqual((await medic.post('/sync', { items: [item] })).body.results, [{ id: item.id, status: 200 }]);
    assert.equal((await medic.get(`/interventions/${item.payload.id}`)).body.revisions.length, 1);
    assert.deepEqual((await medic.post('/access-logs', accessLog)).body.history, HISTORY);
    assert.equal((await auditor.get('/audit/verify')).body.ok, true);
  });
});
