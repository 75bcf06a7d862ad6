import { z } from 'zod';

import { SEXES } from '../clinical/vocabulary.js';
import { list, requiredText } from '../fields.js';
import { LIMITS } from '../limits.js';
import { tagUid } from '../participants/tag-uid.js';
import { clash } from '../sync/verdicts.js';
import { setupEntity } from './setup-entity.js';

const historyList = list(requiredText(LIMITS.shortText), LIMITS.recordEntries).nullish();

export const historySchema = z.object({ allergies: historyList, pathologies: historyList, medications: historyList });

/** A list that was not given was not collected, which is not the same as an empty one. */
function storedHistory(given) {
  const lists = Object.keys(historySchema.shape);
  const notCollected = lists.filter((name) => !given[name]);

  return {
    ...Object.fromEntries(lists.map((name) => [name, given[name] ?? []])),
    ...(notCollected.length > 0 && { notCollected }),
  };
}

const UNIQUE = { bib: 'bib_taken', nfcUid: 'tag_taken' };

export const participant = setupEntity('participant', {
  required: { bib: requiredText(LIMITS.bib), name: requiredText(LIMITS.name) },
  optional: { birthYear: z.int().min(1900).max(2200), sex: z.enum(SEXES), nfcUid: tagUid, history: historySchema },

  onPut: {
    check(row, { ledger }) {
      const isTaken = (field) =>
        ledger
          .where('participant', row.eventId, field, row[field])
          .some(({ id, deleted }) => id !== row.id && !deleted);
      const issues = Object.entries(UNIQUE)
        .filter(([field]) => row[field] && isTaken(field))
        .map(([path, code]) => ({ path, code }));

      if (issues.length > 0) return clash(issues[0].code, issues);
    },
    // The history is a row of its own, which no pull reads.
    apply({ history, ...row }, { ledger }, payload) {
      ledger.put('participant', row);
      if (payload.history === undefined) return;

      ledger.put('history', { id: row.id, eventId: row.eventId, ...(history && storedHistory(history)) });
    },
  },
});
