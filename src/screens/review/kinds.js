import { checklistIncomplete } from '#src/screens/checklists/incomplete-review.jsx';
import { outOfZone, shiftUnlocated } from '#src/screens/shifts/shift-reviews.jsx';

import { conflict } from './conflict/conflict.js';
import { locationMissing } from './location-missing.jsx';
import { refused } from './refused/refused.js';
import { unknownKind } from './unknown-kind.jsx';

/**
 * Each kind of review, by the `kind` of its row. A kind has:
 *
 * - `icon` and `tone`, and `describe(review, rowOf, words)`, which gives its `{ title, subject }`;
 * - `Body`, which shows the matter, open or closed;
 * - `decisions(review, t)`, the ways to close it, as `DecisionSheet` takes them, the main one last;
 * - optionally `Card` in place of its row in the list, and `Page` in place of its whole screen, while it is open.
 *
 * Components take the prop `review`.
 */
const KINDS = {
  conflict,
  refused,
  checklist_incomplete: checklistIncomplete,
  out_of_zone: outOfZone,
  shift_unlocated: shiftUnlocated,
  location_missing: locationMissing,
};

export const kindOf = (review) => KINDS[review.kind] ?? unknownKind;

/** The table's order is the list's: what changes a record comes before what only needs to be seen. */
export const rankOf = (review) => [...Object.values(KINDS), unknownKind].indexOf(kindOf(review));
