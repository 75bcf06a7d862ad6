import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { before, it } from 'node:test';

import { DEMO_HOST } from '../../dev/demo/host.js';
import { PEOPLE } from '../../dev/demo/people.js';
import { stageSmallRace } from '../support/small-race.js';
import { onBothServers, verdictOf } from './both-servers.js';

onBothServers('accounts', (server) => {
  let race;

  const post = (path, body) => race.api.request('POST', path, body);
  const logIn = ({ email, password }) => post('/auth/login', { email, password });
  const refresh = ({ refreshToken }) => post('/auth/refresh', { refreshToken });
  const eventsWith = ({ accessToken }) =>
    race.api.request('GET', '/events', undefined, { Authorization: `Bearer ${accessToken}` });

  before(async () => (race = await stageSmallRace(server)));

  it('changes its owner’s language and nothing else of an account', async () => {
    const { api } = await race.enrol({ role: 'operator', locale: 'it' });
    const { body } = await api.request('PATCH', '/me', { locale: 'en', role: 'admin' });

    assert.deepEqual(body, { user: { ...api.user, locale: 'en' } });
    assert.deepEqual(await api.get('/me'), { ...body, erasureRequest: null });
  });

  it('tells anyone who is responsible for the data', async () => {
    const { body } = await race.api.request('GET', '/privacy');

    assert.deepEqual(body, {
      organisation: DEMO_HOST.ORGANISATION,
      contact: 'privacy@example.org',
      retentionYears: 10,
    });
  });

  it('lists a new registration as pending, whatever it claims to be', async () => {
    const email = `${randomUUID()}@example.org`;
    const { status } = await post('/auth/register', { ...PEOPLE.chiara, email, role: 'admin', status: 'approved' });
    const { users } = await race.admin.get('/users?status=pending');
    const { id, createdAt, ...listed } = users.find((user) => user.email === email);

    assert.equal(status, 201);
    assert.deepEqual(listed, {
      email,
      fullName: 'Chiara Longo',
      profession: 'nurse',
      licenceNo: 'TN-5533',
      locale: 'it',
      role: null,
      status: 'pending',
      rejectReason: null,
    });
  });

  it('names the licence that a nurse left out', async () => {
    assert.deepEqual(await post('/auth/register', { ...PEOPLE.chiara, licenceNo: undefined }), {
      status: 422,
      body: { error: { code: 'invalid', issues: [{ path: 'licenceNo', code: 'required' }] } },
    });
  });

  it('refuses a second account for one address', async () => {
    const answer = await post('/auth/register', { ...PEOPLE.chiara, email: race.giulia.email.toUpperCase() });

    assert.deepEqual(verdictOf(answer), [409, 'email_taken']);
  });

  it('tells of a pending account only after the right password', async () => {
    const pending = await race.enrol();

    assert.deepEqual(verdictOf(await logIn({ ...pending, password: 'another password' })), [401, 'wrong_credentials']);
    assert.deepEqual(verdictOf(await logIn({ ...pending, email: 'nobody@example.org' })), [401, 'wrong_credentials']);
    assert.deepEqual(verdictOf(await logIn(pending)), [403, 'account_pending']);
  });

  it('gives a rejected user the reason, and what they applied with', async () => {
    const applicant = await race.enrol();
    const reason = 'Numero di iscrizione non trovato';
    const { user } = await race.admin.post(`/users/${applicant.id}/reject`, { reason });
    const application = { fullName: user.fullName, profession: user.profession, licenceNo: user.licenceNo };

    assert.equal(user.status, 'rejected');
    assert.deepEqual(await logIn(applicant), {
      status: 403,
      body: { error: { code: 'account_rejected', reason, application } },
    });
  });

  it('lets only an admin approve, and then signs the user in with that role', async () => {
    const applicant = await race.enrol();
    const approveAs = (client) => client.request('POST', `/users/${applicant.id}/approve`, { role: 'operator' });

    assert.deepEqual(verdictOf(await approveAs(race.elena.api)), [403, 'forbidden']);

    const { user } = (await approveAs(race.admin)).body;

    assert.deepEqual([user.status, user.role], ['approved', 'operator']);
    assert.deepEqual((await logIn(applicant)).body.user, user);
  });

  it('lists the events that a user is assigned to, and no others', async () => {
    const outsider = await race.enrol({ role: 'operator' });
    const { events } = await race.giulia.api.get('/events');

    assert.deepEqual(events, [{ ...events[0], ...race.event }]);
    assert.deepEqual(await outsider.api.get('/events'), { events: [] });
    assert.deepEqual(verdictOf(await race.api.request('GET', '/events')), [401, 'unauthenticated']);
  });

  it('keeps a refresh token good until its successor is used', async () => {
    const first = (await logIn(race.giulia)).body;

    await refresh(first);

    const second = (await refresh(first)).body;

    assert.deepEqual(second.user, first.user);
    assert.equal((await refresh(second)).status, 200);
    assert.deepEqual(verdictOf(await refresh(first)), [401, 'unauthenticated']);
  });

  it('ends the session on sign-out', async () => {
    const session = (await logIn(race.giulia)).body;

    assert.equal((await post('/auth/logout', session)).status, 204);
    assert.deepEqual(verdictOf(await refresh(session)), [401, 'unauthenticated']);
    assert.equal((await eventsWith(session)).status, 401);
  });

  it('stops a suspended user at once', async () => {
    const operator = await race.enrol({ role: 'operator' });

    await race.admin.post(`/users/${operator.id}/suspend`);

    assert.equal((await eventsWith(operator.api)).status, 401);
    assert.deepEqual(verdictOf(await refresh(operator.api)), [401, 'account_suspended']);
    assert.deepEqual(verdictOf(await logIn(operator)), [403, 'account_suspended']);
  });

  it('gives an access token ten minutes, and a refresh a new one', async (test) => {
    const session = (await logIn(race.giulia)).body;
    const { iat, exp } = JSON.parse(Buffer.from(session.accessToken.split('.')[1], 'base64url'));

    server.clock.advance(600_000);
    test.after(() => server.clock.advance(-600_000));

    assert.equal(exp - iat, 600);
    assert.deepEqual(verdictOf(await eventsWith(session)), [401, 'unauthenticated']);
    assert.equal((await eventsWith((await refresh(session)).body)).status, 200);
  });
});
