import { readSettings } from '@staffetta/server/settings';
import assert from 'node:assert/strict';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import https from 'node:https';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { describe, it } from 'node:test';
import { generate } from 'selfsigned';

import { outcomeOf } from '../support/api-client.js';
import { startTestServer, testEnvironment } from '../support/test-server.js';

describe('encryption in transit', () => {
  it("is the server's own, given a certificate", async (t) => {
    const folder = await mkdtemp(join(tmpdir(), 'staffetta-tls-'));
    const env = { TLS_CERT_FILE: join(folder, 'cert.pem'), TLS_KEY_FILE: join(folder, 'key.pem') };
    const pems = await generate([{ name: 'commonName', value: 'localhost' }], { keySize: 2048, algorithm: 'sha256' });

    t.after(() => rm(folder, { recursive: true }));
    await writeFile(env.TLS_CERT_FILE, pems.cert);
    await writeFile(env.TLS_KEY_FILE, pems.private);
    const server = await startTestServer({ env });

    t.after(server.stop);
    const headers = { Authorization: `Bearer ${(await server.signedIn('operator')).accessToken}` };
    const [response] = await once(
      https.get(`${server.url}/me`, { ca: pems.cert, servername: 'localhost', headers }),
      'response',
    );

    assert.equal(response.resume().statusCode, 200);
  });

  for (const [title, proxy, protocol, outcome] of [
    ["is taken on a named proxy's word", '10.0.0.0/8, 127.0.0.1', 'https', '200'],
    ['is required of what a named proxy passes on', '127.0.0.1', 'http', '400 https_required'],
    ["is not taken on anyone else's word", '10.0.0.0/8', 'https', '400 https_required'],
  ]) {
    it(title, async (t) => {
      const server = await startTestServer({ env: { TRUSTED_PROXY: proxy } });

      t.after(server.stop);
      const medic = await server.signedIn('operator');

      assert.equal(outcomeOf(await medic.send('GET', '/me', undefined, { 'X-Forwarded-Proto': protocol })), outcome);
      assert.equal(outcomeOf(await server.get('/health')), '200');
    });
  }

  it('being absent, keeps the server on its own machine', () => {
    const env = testEnvironment('postgres://localhost/staffetta');

    assert.equal(readSettings(env).host, '127.0.0.1');
    assert.equal(readSettings({ ...env, TRUSTED_PROXY: '10.0.0.5' }).host, undefined);
  });
});
