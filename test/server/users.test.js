import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, describe, it } from 'node:test';

import { outcomeOf } from '../support/api-client.js';
import { stageEvent } from '../support/staffed-event.js';
import { startTestServer } from '../support/test-server.js';

let server, admin;

before(async () => {
  server = await startTestServer();
  admin = await server.signedIn('admin');
});

after(() => server.stop());

describe('the list of users', () => {
  let nicolo, coordinator;

  before(async () => {
    const details = {
      fullName: 'Nicolò D’Amico',
      email: 'nico@croce.example',
      profession: 'doctor',
      licenceNo: 'TN-4471',
    };

    nicolo = await server.signedIn('operator', details);
    coordinator = await server.signedIn('coordinator', { fullName: 'Élena Amico' });
    await server.signedIn(null, { fullName: 'Zeno Amico', status: 'pending' });
    await server.signedIn('operator', { fullName: 'Ugo Amico', status: 'suspended' });
    await server.signedIn('auditor', { fullName: 'Rita Amico' });
  });

  const namesFor = async (user, query) =>
    (await user.get('/users', query)).body.users.map(({ fullName }) => fullName.split(' ')[0]);

  it('is searched by name as people type it, by e-mail and by licence', async () => {
    for (const q of ["d'amico nicolo", ' NICOLÒ ', 'nico@croce', 'tn-4471'])
      assert.deepEqual(await namesFor(admin, { q }), ['Nicolò']);

    assert.deepEqual(await namesFor(admin, { q: '%' }), []);
  });

  it('is in order of name, and filtered by status and role', async () => {
    assert.deepEqual(await namesFor(admin, { q: 'amico', status: '' }), ['Élena', 'Nicolò', 'Rita', 'Ugo', 'Zeno']);
    assert.deepEqual(await namesFor(admin, { status: 'pending' }), ['Zeno']);
    assert.deepEqual(await namesFor(admin, { role: 'auditor' }), ['Rita']);
    assert.equal(outcomeOf(await admin.get('/users', { status: 'asleep' })), '422 invalid status:malformed');
  });

  it('shows a coordinator only the name, profession and role of approved field staff', async () => {
    const { users } = (await coordinator.get('/users', { q: 'nicolo' })).body;

    assert.deepEqual(users, [{ id: nicolo.id, fullName: 'Nicolò D’Amico', profession: 'doctor', role: 'operator' }]);
    assert.deepEqual(await namesFor(coordinator, { q: 'amico' }), ['Élena', 'Nicolò']);

    for (const query of [{ status: 'pending' }, { role: 'admin' }, { q: 'nico@croce' }, { q: '4471' }]) {
      assert.deepEqual(await namesFor(coordinator, query), []);
    }
  });
});

describe("an admin's changes", () => {
  const change = async ({ id }, action, body) => outcomeOf(await admin.post(`/users/${id}/${action}`, body));

  it("apply to the user's next request", async () => {
    const medic = await server.signedIn('coordinator');

    await change(medic, 'role', { role: 'operator' });
    assert.equal(outcomeOf(await server.withToken(medic.accessToken).get('/users')), '403 forbidden');
  });

  it('can be repeated, but not made from the wrong status', async () => {
    const applicant = await server.signedIn(null, { status: 'pending' });

    assert.equal(await change(applicant, 'restore'), '409 wrong_status');
    assert.equal(await change(applicant, 'reject', { reason: ' ' }), '422 invalid reason:required');
    assert.equal(await change(applicant, 'approve'), '422 invalid role:required');
    assert.equal(await change(applicant, 'approve', { role: 'operator' }), '200');
    assert.equal(await change(applicant, 'approve', { role: 'operator' }), '200');
    assert.equal(await change(applicant, 'approve', { role: 'admin' }), '409 wrong_status');
    assert.equal(await change(applicant, 'reject', { reason: 'Too late' }), '409 wrong_status');
  });

  it('find nobody behind an unknown or malformed id', async () => {
    for (const id of [randomUUID(), 'anna']) assert.equal(await change({ id }, 'suspend'), '404 not_found');
  });

  it('never suspend, demote or erase the last admin', async () => {
    await server.signedIn('admin', { status: 'suspended' });

    assert.equal(await change(admin, 'suspend'), '409 last_admin');
    assert.equal(await change(admin, 'role', { role: 'auditor' }), '409 last_admin');
    assert.equal(await change(admin, 'erasure-request'), '409 last_admin');
  });

  it('leave one admin when several step down at once', async (t) => {
    const own = await startTestServer();

    t.after(own.stop);
    const admins = await Promise.all(Array.from({ length: 5 }, () => own.signedIn('admin')));
    const answers = await Promise.all(admins.map((each) => each.post(`/users/${each.id}/suspend`)));

    assert.deepEqual(answers.map(outcomeOf).sort(), ['200', '200', '200', '200', '409 last_admin']);
  });
});

describe('a profile', () => {
  it('lets its owner change the language, and nothing that records and logs know them by', async () => {
    const medic = await server.signedIn('operator');
    const { user } = (await medic.get('/me')).body;

    await medic.send('PATCH', '/me', { locale: 'it', fullName: 'Anna Neri', role: 'admin', profession: 'doctor' });

    assert.deepEqual((await medic.get('/me')).body.user, { ...user, locale: 'it' });
  });

  it('has its name corrected by an admin, which the trail shows and the team pulls', async () => {
    const { operator, coordinator, pull } = await stageEvent(server);
    const { cursor } = await pull(coordinator);
    const rename = async (fullName) => outcomeOf(await admin.post(`/users/${operator.id}/rename`, { fullName }));

    assert.equal(await rename('  '), '422 invalid fullName:required');
    assert.equal(await rename(' Anna Neri '), '200');
    const [entry] = (await admin.get('/audit')).body.entries;
    const { changes } = await pull(coordinator, cursor);

    assert.deepEqual([entry.action, entry.actorId, entry.subjectName], ['user.rename', admin.id, 'Anna Neri']);
    assert.deepEqual(
      changes.map(({ entity, data }) => [entity, data.fullName]),
      [['person', 'Anna Neri']],
    );
  });
});

describe('an event that has lost its last coordinator', () => {
  it('can be given one by an admin, and no other event can', async () => {
    const { event, coordinator, operator, addRecord, pull } = await stageEvent(server);
    const record = await addRecord('close');
    const heir = await server.signedIn('coordinator');
    const give = async ({ id }) => outcomeOf(await admin.post(`/events/${event.id}/coordinator`, { userId: id }));
    const listed = async () => (await admin.get('/uncoordinated-events')).body.events.map(({ id }) => id);

    assert.equal(await give(heir), '409 needs_no_coordinator');
    await admin.post(`/users/${coordinator.id}/suspend`);

    assert.deepEqual(await listed(), [event.id]);
    assert.equal(await give(admin), '422 invalid userId:not_coordinator');
    assert.equal(await give(operator), '422 invalid userId:not_coordinator');
    assert.equal(await give(heir), '204');
    assert.deepEqual(await listed(), []);
    assert.ok((await pull(heir)).changes.some(({ id }) => id === record.id));
    assert.ok((await pull(operator)).changes.some(({ data }) => data.fullName === heir.fullName));
  });
});
