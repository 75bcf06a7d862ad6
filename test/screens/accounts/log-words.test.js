import { createFormat } from '@staffetta/domain/words/format';

import { createI18n } from '#src/i18n/create-i18n.js';
import { describeAuditEntry } from '#src/screens/logs/describe-entry.js';
import { byDays } from '#src/screens/logs/log-search.js';

const { t } = createI18n('en');
const entry = { action: 'user.suspend', actorId: 'a', actorName: 'Marta Galli', entity: 'user', entityId: 'b' };

test.each([
  ['someone erased', { actorName: null }, { actor: 'Erased account', subject: 'Erased account' }],
  [
    'a wrong password for no account',
    { action: 'user.signInRefused', actorId: null, entityId: null },
    { actor: 'Unidentified person', subject: '', tone: 'danger' },
  ],
  ['the first admin', { action: 'user.createAdmin', actorId: null }, { actor: 'A command on the server' }],
  ['a refused request for an unknown id', { action: 'request.refused' }, { subject: '' }],
  [
    'an event',
    { action: 'event.delete', entity: 'event', subjectName: 'Giro', eventName: 'Giro' },
    { action: 'Event deleted', subject: 'Giro' },
  ],
  ['an action of a newer server', { action: 'drone.launch' }, { action: 'Unrecognised action' }],
])('the trail words %s', (_name, changes, words) => {
  expect(describeAuditEntry(t, { ...entry, ...changes })).toMatchObject(words);
});

test('a search by dates covers whole local days, in either order and across a change of clocks', () => {
  expect(byDays(['2027-03-28T09:00:00.000Z', '2027-03-26T23:30:00.000Z'], createFormat('en'))).toMatchObject({
    label: '27–28 Mar 2027',
    params: { from: '2027-03-26T23:00:00.000Z', to: '2027-03-28T22:00:00.000Z' },
  });
});
