import { CLOSE_CODES } from '@staffetta/domain/realtime/frames';
import { migrate } from '@staffetta/server/database/migrate';
import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import http from 'node:http';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { afterEach, beforeEach, describe, it } from 'node:test';
import { fileURLToPath } from 'node:url';

import { createApiClient, outcomeOf } from '../support/api-client.js';
import { createScratchDatabase } from '../support/scratch-database.js';
import { listenAs } from '../support/socket-client.js';
import { stageEvent } from '../support/staffed-event.js';
import { startTestServer, TEST_PASSWORD, testEnvironment } from '../support/test-server.js';

describe("the server's commands", () => {
  const children = [];
  let database, env;

  beforeEach(async () => {
    database = await createScratchDatabase({ migrated: false });
    env = { ...testEnvironment(database.url), PORT: '0' };
  });

  afterEach(() => {
    for (const child of children.splice(0)) child.kill('SIGKILL');

    return database.drop();
  });

  function run(command, { args = [], input, ...changes } = {}) {
    const script = fileURLToPath(new URL(`../../server/bin/${command}.js`, import.meta.url));
    const child = spawn(process.execPath, [script, ...args], { env: { ...env, ...changes } });
    const lines = createInterface({ input: child.stdout })[Symbol.asyncIterator]();

    children.push(child);
    child.stdin.end(input);

    return {
      child,
      nextLog: async () => JSON.parse((await lines.next()).value),
      ended: Promise.all([once(child, 'close'), text(child.stderr)]).then(([[code], errors]) => ({ code, errors })),
    };
  }

  async function start(changes) {
    const server = run('start', changes);
    const url = `http://127.0.0.1:${(await server.nextLog()).port}`;

    return { ...server, ...createApiClient(url), url };
  }

  it('start names every missing or wrong setting, and none of their values', async () => {
    const { code, errors } = await run('start', {
      DATABASE_URL: '',
      TOKEN_SECRET: 'hunter2',
      DATA_KEY: 'c2hvcnQ=',
      ORGANISATION: '',
      PRIVACY_CONTACT: 'the office',
      RETENTION_YEARS: '0',
    }).ended;

    assert.equal(code, 1);
    assert.deepEqual(errors.match(/^\w+/gm), [
      'DATABASE_URL',
      'TOKEN_SECRET',
      'DATA_KEY',
      'ORGANISATION',
      'PRIVACY_CONTACT',
      'RETENTION_YEARS',
    ]);
    assert.doesNotMatch(errors, /hunter2|c2hvcnQ/);
  });

  it('start says in one line that the database is not there', async () => {
    await database.drop();

    assert.match((await run('start').ended).errors, /^Could not prepare the database at DATABASE_URL: .+\n$/);
  });

  it('start answers a request that is under way before it stops', async () => {
    const server = await start();
    const headers = { 'Content-Type': 'application/json', Expect: '100-continue' };
    const request = http.request(`${server.url}/auth/login`, { method: 'POST', headers });

    await once(request, 'continue');
    server.child.kill('SIGTERM');
    assert.match((await server.nextLog()).msg, /Phones need HTTPS/);
    assert.match((await server.nextLog()).msg, /Finishing/);
    server.child.kill('SIGTERM');
    const [response] = await once(request.end('{"email":"anna@example.org","password":"x"}'), 'response');

    assert.equal(response.resume().statusCode, 401);
    assert.deepEqual(await server.ended, { code: 0, errors: '' });
  });

  it("start closes its sockets and ends, with a phone's connection open and a PDF's thread idle", async () => {
    const server = await start();
    const setup = await startTestServer({ env });
    const { event, coordinator } = await stageEvent(setup).finally(setup.stop);
    const ear = await listenAs({ ...setup, url: server.url }, coordinator);
    const phone = createApiClient(server.url, () => coordinator.accessToken);

    assert.equal((await phone.get(`/events/${event.id}/report.pdf`)).status, 200);
    server.child.kill('SIGTERM');

    assert.deepEqual(await once(server.child, 'exit', { signal: AbortSignal.timeout(20_000) }), [0, null]);
    assert.equal((await ear.next('closed')).code, CLOSE_CODES.shuttingDown);
  });

  it('start refuses a new DATA_KEY unless the old one is kept', async () => {
    const { DATA_KEY } = testEnvironment();

    await start();
    assert.match((await run('start', { DATA_KEY }).ended).errors, /another DATA_KEY.*OLD_DATA_KEYS/);
    assert.equal(outcomeOf(await (await start({ DATA_KEY, OLD_DATA_KEYS: env.DATA_KEY })).get('/health')), '200');
  });

  it('create-admin makes the only account of a new database, and never takes one over', async () => {
    const create = (input) =>
      run('create-admin', { args: ['--email', 'Ada@Example.org', '--name', 'Ada Neri'], input }).ended;

    assert.deepEqual(await create('short'), { code: 1, errors: 'The password must have 10 to 256 characters.\n' });
    assert.deepEqual(await create(`${TEST_PASSWORD}\r\n`), { code: 0, errors: '' });
    assert.match((await create('another password')).errors, /already exists/);
    assert.match((await run('create-admin').ended).errors, /^Usage:/);

    const server = await start();
    const { user, accessToken } = (
      await server.post('/auth/login', { email: 'ada@example.org', password: TEST_PASSWORD })
    ).body;

    assert.deepEqual([user.role, user.fullName], ['admin', 'Ada Neri']);
    assert.deepEqual((await createApiClient(server.url, () => accessToken).get('/users')).body, { users: [user] });
  });

  it('migrations run once when several processes start together', async () => {
    const applied = await Promise.all([1, 2, 3].map(() => migrate(database.url)));

    assert.equal(applied.filter((names) => names.length > 0).length, 1);
  });
});
