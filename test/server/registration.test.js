import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, describe, it } from 'node:test';

import { outcomeOf } from '../support/api-client.js';
import { startTestServer } from '../support/test-server.js';

const application = (changes) => ({
  email: `${randomUUID()}@example.org`,
  password: 'caffè al rifugio',
  fullName: "Nicolò D'Amico",
  profession: 'nurse',
  licenceNo: 'OPI-TN-4471',
  locale: 'it',
  ...changes,
});

describe('registering', () => {
  let server, admin;

  before(async () => {
    server = await startTestServer();
    admin = await server.signedIn('admin');
  });

  after(() => server.stop());

  const register = (form) => server.post('/auth/register', form);
  const signIn = (form) => server.post('/auth/login', form);

  async function applicant(changes) {
    const form = application(changes);

    return { ...form, id: (await register(form)).body.user.id };
  }

  it('waits for approval, whatever role the form claims, and then signs in with the role given', async () => {
    const nurse = await applicant({ role: 'admin', status: 'approved' });

    assert.equal(outcomeOf(await signIn(nurse)), '403 account_pending');
    await admin.post(`/users/${nurse.id}/approve`, { role: 'operator' });
    const { user, accessToken } = (await signIn(nurse)).body;
    const { password, ...details } = nurse;

    assert.deepEqual(user, { ...details, role: 'operator', rejectReason: null, createdAt: user.createdAt });
    assert.deepEqual((await server.withToken(accessToken).get('/events')).body, { events: [] });
  });

  it('tells of a wait or a rejection only after the right password', async () => {
    const nurse = await applicant();
    const guess = { ...nurse, password: 'another password' };

    assert.equal(outcomeOf(await signIn(guess)), '401 wrong_credentials');
    await admin.post(`/users/${nurse.id}/reject`, { reason: "Non risulta all'albo" });

    assert.deepEqual((await signIn(guess)).body, (await signIn(application())).body);
    assert.deepEqual((await signIn(nurse)).body.error, {
      code: 'account_rejected',
      reason: "Non risulta all'albo",
      application: { fullName: nurse.fullName, profession: 'nurse', licenceNo: nurse.licenceNo },
    });
  });

  it('asks a licence of doctors and nurses alone', async () => {
    const without = async (profession, licenceNo) => outcomeOf(await register(application({ profession, licenceNo })));

    assert.equal(await without('doctor', undefined), '422 invalid licenceNo:required');
    assert.equal(await without('nurse', '  '), '422 invalid licenceNo:required');
    assert.equal(await without('responder', null), '201');
    assert.equal(await without('volunteer', ''), '201');
  });

  it('names every wrong field at once', async () => {
    assert.equal(
      outcomeOf(await register({ email: 'anna@', password: 'short', fullName: ' ', profession: 'doctor' })),
      '422 invalid email:not_an_email password:password_too_short fullName:required licenceNo:required',
    );
  });

  it('reads an address without its case and stray spaces', async () => {
    const nurse = await applicant({ email: ' Anna.Neri@Example.ORG ' });

    assert.equal(outcomeOf(await register(application({ email: 'anna.neri@example.org' }))), '409 email_taken');
    assert.equal(outcomeOf(await signIn({ ...nurse, email: 'ANNA.NERI@example.org\u00a0' })), '403 account_pending');
  });

  it('takes an accented password from a keyboard that encodes it another way', async () => {
    const nurse = await applicant();

    assert.equal(
      outcomeOf(await signIn({ ...nurse, password: nurse.password.normalize('NFD') })),
      '403 account_pending',
    );
  });

  it('makes one account of a form sent twice at once', async () => {
    const form = application();
    const answers = await Promise.all([register(form), register(form)]);

    assert.deepEqual(answers.map(outcomeOf).sort(), ['201', '409 email_taken']);
  });

  it('lets someone rejected apply again, with their own password only', async () => {
    const nurse = await applicant();

    await admin.post(`/users/${nurse.id}/reject`, { reason: 'Wrong licence' });
    assert.equal(outcomeOf(await register({ ...nurse, password: 'another password' })), '409 email_taken');
    const { user } = (await register({ ...nurse, licenceNo: 'OPI-TN-4417' })).body;

    assert.deepEqual(
      [user.id, user.status, user.licenceNo, user.rejectReason],
      [nurse.id, 'pending', 'OPI-TN-4417', null],
    );
  });
});
