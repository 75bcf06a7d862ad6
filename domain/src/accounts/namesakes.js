import { fold } from '../search-text.js';

/** Those of `people` who go by the same name as another, whatever its case and accents. */
export function namesakesAmong(people, nameOf) {
  const names = people.map((person) => fold(nameOf(person)));
  const bearers = new Map();

  for (const name of names) bearers.set(name, (bearers.get(name) ?? 0) + 1);

  return new Set(people.filter((_person, index) => bearers.get(names[index]) > 1));
}

/** People of one name are told apart by when they registered, which gives away less than an e-mail or a licence would. */
export function toldApart(people) {
  const namesakes = namesakesAmong(people, ({ fullName }) => fullName);

  return people.map((person) => {
    const { createdAt, ...known } = person;

    return namesakes.has(person) ? { ...known, registeredAt: createdAt } : known;
  });
}
