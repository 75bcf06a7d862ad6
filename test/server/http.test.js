import { LIMITS } from '@staffetta/domain/limits';
import { inTransaction } from '@staffetta/server/database/transaction';
import { createLog } from '@staffetta/server/log';
import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import { gzipSync } from 'node:zlib';

import { withAdminClient } from '../../dev/database.js';
import { outcomeOf } from '../support/api-client.js';
import { JUSTIFICATION, stageEvent } from '../support/staffed-event.js';
import { startTestServer } from '../support/test-server.js';

const GZIP = { 'Content-Encoding': 'gzip' };

const logLines = [];
let server, admin;

before(async () => {
  server = await startTestServer({ log: createLog({ write: (line) => logLines.push(line) }) });
  admin = await server.signedIn('admin');
});

after(() => server.stop());

describe('a request body', () => {
  const send = async (body, headers) => outcomeOf(await server.post('/auth/login', body, headers));

  it('may be gzipped', async () => {
    assert.equal(await send(gzipSync(JSON.stringify(admin)), GZIP), '200');
  });

  it('is refused with its cause when it cannot be read', async () => {
    assert.equal(await send(Buffer.from('{"email":')), '400 malformed_json');
    assert.equal(await send(Buffer.from('{"email":1}'), GZIP), '400 malformed_gzip');
    assert.equal(await send(gzipSync(JSON.stringify(admin)).subarray(0, 40), GZIP), '400 malformed_gzip');
    assert.equal(await send({}, { 'Content-Encoding': 'lzma' }), '415 unsupported_encoding');
    assert.equal(await send(undefined), '422 invalid email:required password:required');
    assert.equal(await send([]), '422 invalid :malformed');
  });

  it('is limited by its inflated size, and only a signed-in sync may be large', async () => {
    const padded = (bytes) => gzipSync(JSON.stringify({ items: [], padding: ' '.repeat(bytes) }));

    assert.equal(await send({ email: 'a'.repeat(40_000) }), '413 too_large');
    assert.equal(await send(padded(1e6), GZIP), '413 too_large');
    assert.equal(outcomeOf(await server.post('/sync', padded(1e6), GZIP)), '401 unauthenticated');
    assert.equal(outcomeOf(await admin.post('/sync', padded(1e6), GZIP)), '200');
    assert.equal(outcomeOf(await admin.post('/sync', padded(LIMITS.requestBytes), GZIP)), '413 too_large');
  });
});

describe('an answer', () => {
  it('is gzipped when long, is never cached, and has few headers', async () => {
    await stageEvent(server);
    const { date, ...headers } = Object.fromEntries((await admin.get('/audit')).headers);

    assert.deepEqual(headers, {
      'cache-control': 'no-store',
      connection: 'keep-alive',
      'content-encoding': 'gzip',
      'content-security-policy': "default-src 'none';frame-ancestors 'none'",
      'content-type': 'application/json; charset=utf-8',
      'keep-alive': 'timeout=310',
      'strict-transport-security': 'max-age=31536000',
      'transfer-encoding': 'chunked',
      vary: 'Accept-Encoding',
      'x-content-type-options': 'nosniff',
    });
  });

  it('is a code for an unknown or unreadable address too', async () => {
    assert.equal(outcomeOf(await admin.get('/nothing')), '404 not_found');
    assert.equal(outcomeOf(await admin.get('/users/%E0')), '400 bad_request');
  });
});

describe('when the database fails', () => {
  it('no history leaves without its log entry, and the log names the place but no value', async (t) => {
    const { operator, openHistory } = await stageEvent(server);
    const applicant = { ...operator, email: 'ottavia@croce.example', fullName: 'Ottavia\n    at Zanframundo' };

    await server.pool.query(`
      ALTER TABLE access_logs ADD CONSTRAINT broken CHECK (false);
      ALTER TABLE users ADD CONSTRAINT broken CHECK (full_name::integer > 0) NOT VALID`);
    t.after(() => server.pool.query('ALTER TABLE users DROP CONSTRAINT broken'));

    assert.deepEqual((await openHistory(operator)).body, { error: { code: 'server_error' } });
    assert.equal(outcomeOf(await server.post('/auth/register', applicant)), '500 server_error');

    const failures = logLines.map((line) => JSON.parse(line)).map(({ route, err }) => [route, err.code]);
    const secrets = ['ottavia', 'Zanframundo', 'argon2', 'eyJ', 'Penicillina', JUSTIFICATION, operator.password];

    assert.deepEqual(failures, [
      ['/access-logs', '23514'],
      ['/auth/register', '22P02'],
    ]);
    assert.deepEqual(
      secrets.filter((secret) => logLines.join().includes(secret)),
      [],
    );
  });

  it('the server outlives its connections, says that it is unwell, and recovers', async () => {
    const name = new URL(server.settings.databaseUrl).pathname.slice(1);
    const allowConnections = (allow) =>
      withAdminClient((client) => client.query(`ALTER DATABASE ${name} ALLOW_CONNECTIONS ${allow}`));

    await Promise.all([server.get('/health'), server.get('/health')]);

    await assert.rejects(
      inTransaction(server.pool, async () => {
        await allowConnections(false);
        await withAdminClient((client) =>
          client.query('SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = $1', [name]),
        );
      }),
    );

    assert.equal(outcomeOf(await server.get('/health')), '503 database_unavailable');
    assert.equal(outcomeOf(await server.send('HEAD', '/health')), '204');
    // A 401 here would sign out every phone in the field.
    assert.equal(outcomeOf(await server.post('/auth/refresh', admin)), '500 server_error');

    await allowConnections(true);
    assert.equal(outcomeOf(await admin.get('/me')), '200');
  });
});
