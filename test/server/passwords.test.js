import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';

import { outcomeOf } from '../support/api-client.js';
import { whileLocked } from '../support/database-lock.js';
import { startTestServer } from '../support/test-server.js';

const newPassword = 'a brand new password';

let server, admin;

before(async () => {
  server = await startTestServer();
  admin = await server.signedIn('admin');
});

after(() => server.stop());

const signIn = async ({ email }, password, at = server) => outcomeOf(await at.post('/auth/login', { email, password }));
const issueCode = async ({ id }) => (await admin.post(`/users/${id}/reset-code`)).body.code;
const reset = async ({ email }, code) =>
  outcomeOf(await server.post('/auth/reset-password', { email, code, newPassword }));
const times = (count, task) => Promise.all(Array.from({ length: count }, task));

describe('changing a password', () => {
  it('needs the current one, and signs out the other phones', async () => {
    const medic = await server.signedIn('operator');
    const other = (await server.post('/auth/login', medic)).body;
    const change = async (currentPassword) =>
      outcomeOf(await medic.post('/me/password', { currentPassword, newPassword }));

    assert.equal(await change('not the password'), '422 invalid currentPassword:wrong_password');
    assert.equal(await change(medic.password), '204');

    assert.equal(outcomeOf(await medic.get('/me')), '200');
    assert.equal(outcomeOf(await server.post('/auth/refresh', other)), '401 unauthenticated');
    assert.equal(await signIn(medic, medic.password), '401 wrong_credentials');
    assert.equal(await signIn(medic, newPassword), '200');
  });

  it('does not undo a reset that was made while it was being checked', async () => {
    const medic = await server.signedIn('operator');
    const code = await issueCode(medic);

    const [, change] = await whileLocked(server.pool, 'SELECT FROM users FOR SHARE', [
      () => reset(medic, code),
      () => medic.post('/me/password', { currentPassword: medic.password, newPassword: 'chosen by a thief' }),
    ]);

    assert.equal(outcomeOf(change), '422 invalid currentPassword:wrong_password');
    assert.equal(await signIn(medic, newPassword), '200');
  });
});

describe("resetting a password with an admin's code", () => {
  const WRONG = '422 invalid code:wrong_code';

  it('works once, typed as it was heard, and signs out every phone', async () => {
    const medic = await server.signedIn('operator');
    const heard = ` ${await issueCode(medic)} `
      .toLowerCase()
      .replace('-', ' ')
      .replaceAll('0', 'o')
      .replaceAll('1', 'l');

    assert.deepEqual((await times(2, () => reset(medic, heard))).sort(), ['204', WRONG]);
    assert.equal(outcomeOf(await medic.get('/me')), '401 unauthenticated');
    assert.equal(await signIn(medic, newPassword), '200');
  });

  it("refuses a code that is replaced, someone else's or a day old", async () => {
    const medic = await server.signedIn('operator');
    const replaced = await issueCode(medic);
    const code = await issueCode(medic);

    assert.equal(await reset(medic, replaced), WRONG);
    assert.equal(await reset(admin, code), WRONG);
    assert.equal(await reset({ email: 'nobody@example.org' }, code), WRONG);
    server.clock.advance(24 * 60 * 60 * 1000);
    assert.equal(await reset(medic, code), WRONG);
    assert.equal(await signIn(medic, medic.password), '200');
  });

  it('does not lift a suspension', async () => {
    const medic = await server.signedIn('operator');
    const code = await issueCode(medic);

    await admin.post(`/users/${medic.id}/suspend`);
    await reset(medic, code);
    assert.equal(await signIn(medic, newPassword), '403 account_suspended');
  });
});

describe('throttles', () => {
  it('allow an account ten tries, on all processes together, and leave its neighbours alone', async (t) => {
    const second = await startTestServer({ env: server.env });
    const medic = await server.signedIn('operator');

    t.after(second.stop);
    const outcomes = await times(14, (_, index) => signIn(medic, 'mistyped', index % 2 ? server : second));
    const held = await server.post('/auth/login', medic);

    assert.equal(outcomes.filter((outcome) => outcome === '401 wrong_credentials').length, 10);
    assert.equal(outcomeOf(held), '429 too_many_attempts');
    assert.equal(held.headers.get('Retry-After'), String(held.body.error.retryAfterS));
    assert.equal(outcomeOf(await server.post('/auth/refresh', medic)), '200');
    assert.equal(await signIn(admin, admin.password), '200');
  });

  it('forget mistakes at the right password', async () => {
    const medic = await server.signedIn('operator');

    for (let round = 0; round < 2; round += 1) {
      await times(9, () => signIn(medic, 'mistyped'));
      assert.equal(await signIn(medic, medic.password), '200');
    }
  });

  it('count wrong codes too, until an admin gives a new one', async () => {
    const medic = await server.signedIn('operator');
    const code = await issueCode(medic);

    await times(10, () => reset(medic, 'mistyped'));
    assert.equal(await reset(medic, code), '429 too_many_attempts');
    assert.equal(await reset(medic, await issueCode(medic)), '204');
  });

  it('let in 300 staff behind one router', async () => {
    const outcomes = [];

    for (let wave = 0; wave < 15; wave += 1) {
      const staff = await times(20, () => server.signedIn('operator'));

      outcomes.push(...(await Promise.all(staff.map((medic) => signIn(medic, medic.password)))));
    }

    assert.deepEqual(outcomes, Array(300).fill('200'));
  });

  it('hold an address after 3,000 tries', async (t) => {
    t.after(() => server.pool.query('DELETE FROM throttles'));
    await signIn(admin, admin.password);
    await server.pool.query("UPDATE throttles SET points = 2999 WHERE key LIKE 'address:%'");

    assert.equal(await signIn(admin, admin.password), '200');
    assert.equal(await signIn(admin, admin.password), '429 too_many_attempts');
  });
});
