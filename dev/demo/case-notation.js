/*
 * A case is a record with its times left open: it began `ago` minutes before the race was seeded, each entry's `at`
 * counts minutes from there, and it was closed after `lasted` minutes, or is still a draft. `by` is a key of people.js.
 */

export const done = (at, kind, description) => ({ at, kind, description });

export const gave = (at, formularyId, dose, unit, route) => ({ at, formularyId, dose, unit, route });

export const graded = (complaint, schwellnus, outcome) => ({ complaint, schwellnus, outcome });
