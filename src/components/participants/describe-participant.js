import { dotted } from '@staffetta/domain/records/describe';

/** "F · 41 anni". A start list has only the year of birth, so this is the age reached in the year of `at`. */
export const describeSexAndAge = ({ birthYear, sex }, at, t) =>
  dotted([sex, birthYear && t('rosterSearch.age', { count: new Date(at).getFullYear() - birthYear })]);
