import { ENTRY_LISTS } from './entry-schemas.js';

/** Oldest first. Entries of the same instant keep the order in which they were written. */
export const inTimeOrder = (entries = []) =>
  [...entries].sort((one, other) => Date.parse(one.at) - Date.parse(other.at));

/** The record's readings, treatments and drugs as `[{ key, at, list, entry }]`, oldest first. */
export const timelineOf = (record) =>
  inTimeOrder(
    ENTRY_LISTS.flatMap((list) =>
      (record[list] ?? [])
        .filter(({ at }) => at)
        .map((entry) => ({ key: `${list}.${entry.id}`, at: entry.at, list, entry })),
    ),
  );
