import equal from 'fast-deep-equal';

import { ENTRY_LISTS } from './entry-schemas.js';
import { CONTENT_FIELDS } from './record-schema.js';

const PATIENT_FIELDS = ['participantId', 'bib', 'patientKind', 'patientDescription'];
const TRANSFER_FIELDS = ['hospital', 'transferVehicle'];
const SINGLE_FIELDS = Object.keys(CONTENT_FIELDS).filter((field) => !ENTRY_LISTS.includes(field));

// A field that was emptied says the same as one never filled. Zero is a value.
const isBlank = (value) => value == null || value === '' || value === false || equal(value, {});

/** Those of `fields` that `source` has filled in. */
export const filledIn = (source, fields) =>
  Object.fromEntries(fields.filter((field) => !isBlank(source[field])).map((field) => [field, source[field]]));

const said = ({ id, ...entry }) => filledIn(entry, Object.keys(entry));

/** Whether two entries say the same, whatever their ids. */
export const sameEntry = (one, other) => equal(said(one), said(other));

/** Fields that make no sense apart are one part: who the patient is, and a changed outcome with its transfer. */
function partsOf(before, after) {
  const parts = {};

  for (const field of SINGLE_FIELDS) {
    const followsOutcome = TRANSFER_FIELDS.includes(field) && (before.outcome ?? null) !== (after.outcome ?? null);
    const part = (PATIENT_FIELDS.includes(field) && 'patient') || (followsOutcome && 'outcome') || field;

    parts[part] = [...(parts[part] ?? []), field];
  }

  return Object.entries(parts);
}

const fieldChanges = (before, after) =>
  partsOf(before, after)
    .map(([key, fields]) => ({
      key,
      type: 'changed',
      fields,
      before: filledIn(before, fields),
      after: filledIn(after, fields),
    }))
    .filter((change) => !equal(change.before, change.after));

/** What is left of two lists once each entry has cancelled out at most one match. */
function unmatched([earlier, later], matches) {
  const rest = [...later];

  const left = earlier.filter((entry) => {
    const index = rest.findIndex((other) => matches(entry, other));

    if (index >= 0) rest.splice(index, 1);

    return index < 0;
  });

  return [left, rest];
}

function entryChanges(list, earlier = [], later = []) {
  const touched = unmatched([earlier, later], (one, other) => one.id === other.id && sameEntry(one, other));
  // An entry that was only renumbered, as a merge does, has not changed.
  const [gone, come] = unmatched(touched, sameEntry);

  return [...new Set([...gone, ...come].map(({ id }) => id))].map((id) => {
    const [before, after] = [gone, come].map((entries) => entries.find((entry) => entry.id === id) ?? null);

    return {
      key: `${list}.${id}`,
      type: (!before && 'added') || (!after && 'removed') || 'changed',
      list,
      before,
      after,
    };
  });
}

/**
 * What differs in content between two revisions, as `[{ key, type, before, after }]`; `type` is added, removed or
 * changed. A change to an entry has its `list`, and whole entries (or null) as `before` and `after`. A change to the
 * record's own fields has their names in `fields`, and objects of those that were filled in.
 */
export const changesBetween = (before, after) => [
  ...fieldChanges(before, after),
  ...ENTRY_LISTS.flatMap((list) => entryChanges(list, before[list], after[list])),
];
