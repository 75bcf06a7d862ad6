import { AUDIT_ACTIONS } from '@staffetta/domain/accounts/audit-actions';
import { dotted } from '@staffetta/domain/records/describe';
import moment from 'moment/moment.js';

import { describeMember } from '#src/screens/setup/staff/describe-staff.js';

import { describeAction, describeBib, describeKind } from './describe-entry.js';

// A search maps names such as `person` and `dates` to filters. Each is an option with the `params` that it sends.
export const filterOn = (param, value, label, subtitle) => ({ value, label, subtitle, params: { [param]: value } });

export const paramsOf = (search) => Object.assign({}, ...Object.values(search).map((filter) => filter?.params));

export const byPerson = (param, { id, fullName }, subtitle) => filterOn(param, id, fullName, subtitle);

/** Whole days on this phone's clock, both included, in whichever order they were picked. */
export function byDays(days, format) {
  const [first, last] = [...days].sort();
  const midnight = (day, later) => moment(day).add(later, 'day').startOf('day').toISOString();

  return {
    value: [first, last],
    label: format.dateRange(first, last),
    params: { from: midnight(first, 0), to: midnight(last, 1) },
  };
}

const kindOf = (action) => action.split('.')[0];

const people = (words, param, names, kind) =>
  names.people.map((person) => byPerson(param, person, dotted([kind, describeMember(person, words)])));

const bibs = (t, param, names) =>
  names.participants.map((runner) => filterOn(param, runner.id, describeBib(t, runner)));

/** For each log, the filters on offer, given the names that the server knows. */
export const TRAIL_CHOICES = {
  person: (words, names) => people(words, 'actorId', names),
  action: ({ t }) =>
    AUDIT_ACTIONS.map((action) =>
      filterOn('action', action, describeAction(t, action), describeKind(t, kindOf(action))),
    ),
  subject: (words, names) => [
    ...[...new Set(AUDIT_ACTIONS.map(kindOf))].map((kind) => filterOn('entity', kind, describeKind(words.t, kind))),
    ...people(words, 'entityId', names, words.t('admin.account')),
    ...bibs(words.t, 'entityId', names),
  ],
};

export const ACCESS_CHOICES = {
  person: (words, names) => people(words, 'userId', names),
  bib: ({ t }, names) => bibs(t, 'participantId', names),
};
