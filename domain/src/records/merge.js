import equal from 'fast-deep-equal';

import { MINUTE_MS } from '../time-units.js';
import { changesBetween, filledIn, sameEntry } from './changes.js';
import { ENTRY_LISTS } from './entry-schemas.js';
import { CONTENT_FIELDS, contentOf } from './record-schema.js';
import { partsAbove, TIERS } from './tiers.js';

// Where two people wrote different things, both may be true.
const PROSE_SEPARATORS = { allergies: '; ', complaintNote: '; ', notes: '\n\n' };

const joined = (field, a, b) => a[field] + PROSE_SEPARATORS[field] + b[field];

function canKeepBoth({ key, list }, a, b) {
  if (list) return Boolean(a && b);

  return Boolean(
    key in PROSE_SEPARATORS && a[key] && b[key] && CONTENT_FIELDS[key].safeParse(joined(key, a, b)).success,
  );
}

/** Whether two entries could be two accounts of one thing: the same drug, the same kind, a reading of the same minute. */
function sameSubject(list, one, other) {
  if (list === 'vitals') return Math.abs(Date.parse(one.at) - Date.parse(other.at)) < MINUTE_MS;
  if (list === 'medications') return one.atcCode === other.atcCode;

  const subject = ({ kind, description }) => (kind && kind !== 'other' ? kind : description);

  return subject(one) === subject(other);
}

function suggestForFields({ fields, a, b }, base) {
  const original = filledIn(base, fields);

  if (equal(a, original)) return 'b';

  return equal(b, original) ? 'a' : null;
}

function suggestForEntry({ list, a, b }, base, differences) {
  const originalOf = (entry) => base[list]?.find(({ id }) => id === entry.id);
  const original = originalOf(a ?? b);

  if (original) {
    if (!a || !b || !sameSubject(list, a, b)) return null;
    if (sameEntry(a, original)) return 'b';

    return sameEntry(b, original) ? 'a' : null;
  }

  const alsoAddedBy = (side, entry) =>
    differences.some(
      (other) =>
        other.list === list && other[side] && !originalOf(other[side]) && sameSubject(list, entry, other[side]),
    );

  if ((a && alsoAddedBy('b', a)) || (b && alsoAddedBy('a', b))) return null;
  if (a && b) return 'both';

  return a ? 'a' : 'b';
}

/**
 * Every difference between two versions of a record, as `[{ key, list | fields, a, b, choices, suggested }]`, with `a`
 * and `b` shaped as in `changesBetween`. Given their common `base`, `suggested` is the choice that keeps what only one
 * side did. It is null where a person must decide: both changed it, it would drop an entry, or it could count one dose
 * twice.
 */
export function differencesBetween(a, b, base) {
  const differences = changesBetween(a, b).map(({ type, before, after, ...change }) => ({
    ...change,
    a: before,
    b: after,
    choices: canKeepBoth(change, before, after) ? ['a', 'b', 'both'] : ['a', 'b'],
  }));

  return differences.map((difference) => {
    const suggest = difference.list ? suggestForEntry : suggestForFields;

    return { ...difference, suggested: base ? suggest(difference, base, differences) : null };
  });
}

function mergeEntries(ours = [], theirs = [], settled) {
  const kept = ours
    .map((entry) => {
      const difference = settled.find(({ a }) => a === entry);

      return difference?.choice === 'b' ? difference.b : entry;
    })
    .filter(Boolean);

  const added = settled.filter(({ a, choice }) => choice === 'both' || (choice === 'b' && !a)).map(({ b }) => b);
  const taken = new Set(kept.map(({ id }) => id));
  let lastId = Math.max(0, ...[...ours, ...theirs].map(({ id }) => id));

  // Two phones can give the same id to different new entries.
  return [...kept, ...added.map((entry) => (taken.has(entry.id) ? { ...entry, id: ++lastId } : entry))];
}

/**
 * The content that results from `choices`, which maps the key of every difference to one of its choices. Its tier is
 * raised, where needed, to hold what was kept.
 */
export function mergeRecords(a, b, choices) {
  const settled = differencesBetween(a, b).map((difference) => ({ ...difference, choice: choices[difference.key] }));
  const open = settled.find((difference) => !difference.choices.includes(difference.choice));

  if (open) throw new Error(`The difference "${open.key}" needs one of: ${open.choices.join(', ')}`);

  const merged = { ...a };

  for (const { fields = [], choice } of settled) {
    if (choice === 'b') for (const field of fields) merged[field] = b[field];
    if (choice === 'both') for (const field of fields) merged[field] = joined(field, a, b);
  }

  for (const list of ENTRY_LISTS) {
    const inList = settled.filter((difference) => difference.list === list);

    merged[list] = mergeEntries(a[list], b[list], inList);
  }

  const tier = TIERS.find((candidate) => candidate >= merged.tier && partsAbove(merged, candidate).length === 0);

  return contentOf({ ...merged, tier });
}
