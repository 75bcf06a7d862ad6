import { fold } from '../search-text.js';
import { toldApart } from './namesakes.js';
import { FIELD_ROLES } from './roles.js';

/** What a coordinator may know of the accounts, in order to put a team together. */
export const staffDirectory = (users) =>
  toldApart(
    users
      .filter(({ status, role }) => status === 'approved' && FIELD_ROLES.includes(role))
      .map(({ id, fullName, profession, role, createdAt }) => ({ id, fullName, profession, role, createdAt })),
  );

/** Those whose name, e-mail or licence hold every word of the query, in order of name. */
export function searchPeople(people, query = '') {
  const words = fold(query).split(' ');

  return people
    .map((person) => ({ person, text: fold([person.fullName, person.email, person.licenceNo].join(' ')) }))
    .filter(({ text }) => words.every((word) => text.includes(word)))
    .sort((a, b) => a.text.localeCompare(b.text))
    .map(({ person }) => person);
}
