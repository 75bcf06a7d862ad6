import { decodeJwt, SignJWT, UnsecuredJWT } from 'jose';
import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { after, before, describe, it } from 'node:test';

import { PEOPLE } from '../../dev/demo/people.js';
import { enrol } from '../../dev/stage-race.js';
import { outcomeOf } from '../support/api-client.js';
import { foundInDump } from '../support/database-dump.js';
import { clientsOf } from '../support/race-clients.js';
import { startTestServer } from '../support/test-server.js';

const MINUTE = 60_000;
const DAY = 24 * 60 * MINUTE;

describe('sessions', () => {
  let server, admin;

  before(async () => {
    server = await startTestServer();
    server.clock.set('2027-06-14T06:00:00Z');
    admin = await server.signedIn('admin');
  });

  after(() => server.stop());

  const refresh = ({ refreshToken }) => server.post('/auth/refresh', { refreshToken });
  const use = async ({ accessToken }) => outcomeOf(await server.withToken(accessToken).get('/me'));
  const signIn = async ({ email, password }, deviceName) =>
    (await server.post('/auth/login', { email, password, deviceName })).body;

  it('ends an access token after ten minutes, and a refresh gives another', async () => {
    const medic = await server.signedIn('operator');

    server.clock.advance(10 * MINUTE - 1000);
    assert.equal(await use(medic), '200');
    server.clock.advance(1000);
    assert.equal(await use(medic), '401 unauthenticated');
    assert.equal(await use((await refresh(medic)).body), '200');
  });

  it('refuses a token that it did not sign', async () => {
    const claims = decodeJwt((await server.signedIn('operator')).accessToken);
    const foreign = await new SignJWT(claims).setProtectedHeader({ alg: 'HS256' }).sign(randomBytes(32));

    for (const accessToken of [foreign, new UnsecuredJWT(claims).encode(), 'nonsense']) {
      assert.equal(await use({ accessToken }), '401 unauthenticated');
    }
  });

  it('keeps a refresh token good through any number of lost answers, until its successor is used', async () => {
    const medic = await server.signedIn('operator');
    const { body: first } = await refresh(medic);

    for (let lost = 0; lost < 30; lost += 1) assert.equal(outcomeOf(await refresh(medic)), '200');

    assert.equal(outcomeOf(await refresh(first)), '200');
    assert.equal(outcomeOf(await refresh(medic)), '401 unauthenticated');
  });

  it('is not ended by an old refresh that arrives late', async () => {
    const medic = await server.signedIn('operator');
    const { body: latest } = await refresh((await refresh(medic)).body);

    await refresh(medic);
    assert.equal(outcomeOf(await refresh(latest)), '200');
  });

  it('lasts thirty days from its last refresh', async () => {
    let tokens = await server.signedIn('operator');

    for (const days of [29, 29]) {
      server.clock.advance(days * DAY);
      tokens = (await refresh(tokens)).body;
      assert.equal(await use(tokens), '200');
    }

    server.clock.advance(30 * DAY);
    assert.equal(outcomeOf(await refresh(tokens)), '401 unauthenticated');
  });

  it('signs out one phone at once and leaves the other', async () => {
    const medic = await server.signedIn('operator');
    const other = await signIn(medic);

    assert.equal(outcomeOf(await server.post('/auth/logout', medic)), '204');
    assert.equal(outcomeOf(await server.post('/auth/logout', medic)), '204');
    assert.deepEqual(
      [await use(medic), (await refresh(medic)).status, await use(other)],
      ['401 unauthenticated', 401, '200'],
    );
  });

  it('stops a suspended user at once, says why, and asks for the password after a restore', async () => {
    const medic = await server.signedIn('operator');

    await admin.post(`/users/${medic.id}/suspend`);
    assert.equal(await use(medic), '401 unauthenticated');
    assert.equal(outcomeOf(await refresh(medic)), '401 account_suspended');
    assert.equal(outcomeOf(await server.post('/auth/login', medic)), '403 account_suspended');

    await admin.post(`/users/${medic.id}/restore`);
    assert.equal(await use(medic), '401 unauthenticated');
    assert.equal(outcomeOf(await refresh(medic)), '401 unauthenticated');
    assert.equal(await use(await signIn(medic)), '200');
  });

  it('lets an admin sign out a lost phone, or all of them', async () => {
    const medic = await server.signedIn('operator');
    const lost = await signIn(medic, 'Pixel 8');
    const { sessions } = (await admin.get(`/users/${medic.id}`)).body;
    const sessionId = sessions.find(({ deviceName }) => deviceName === 'Pixel 8').id;

    await admin.post(`/users/${medic.id}/sign-out`, { sessionId });
    assert.deepEqual(
      [await use(lost), (await refresh(lost)).status, await use(medic)],
      ['401 unauthenticated', 401, '200'],
    );

    assert.deepEqual((await admin.post(`/users/${medic.id}/sign-out`)).body, { sessions: [] });
    assert.equal(await use(medic), '401 unauthenticated');
  });

  it('stores neither tokens nor passwords as they are', async () => {
    const { email, password } = PEOPLE.giulia;
    const { api, admin } = await clientsOf(server);
    const {
      id,
      api: { refreshToken },
    } = await enrol(api, admin, PEOPLE.giulia);
    const { rows } = await server.pool.query('SELECT password_hash FROM users WHERE id = $1', [id]);

    assert.deepEqual(await foundInDump(server.pool, [email, password, refreshToken]), [email]);
    assert.match(rows[0].password_hash, /^\$argon2id\$v=19\$m=19456,t=2,p=1\$/);
  });
});
