import { fold } from '../search-text.js';
import { FIELD_ROLES } from './roles.js';

/**
 * What a coordinator may know of the accounts, in order to put a team together. People of one name are told apart by
 * when they registered, which gives away less than an e-mail or a licence would.
 */
export function staffDirectory(users) {
  const staff = users.filter(({ status, role }) => status === 'approved' && FIELD_ROLES.includes(role));
  const names = staff.map(({ fullName }) => fold(fullName));
  const bearers = new Map();

  for (const name of names) bearers.set(name, (bearers.get(name) ?? 0) + 1);

  return staff.map(({ id, fullName, profession, role, createdAt }, index) => ({
    id,
    fullName,
    profession,
    role,
    ...(bearers.get(names[index]) > 1 && { registeredAt: createdAt }),
  }));
}

/** Those whose name, e-mail or licence hold every word of the query, in order of name. */
export function searchPeople(people, query = '') {
  const words = fold(query).split(' ');

  return people
    .map((person) => ({ person, text: fold([person.fullName, person.email, person.licenceNo].join(' ')) }))
    .filter(({ text }) => words.every((word) => text.includes(word)))
    .sort((a, b) => a.text.localeCompare(b.text))
    .map(({ person }) => person);
}
