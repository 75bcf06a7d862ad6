import { z } from 'zod';

import { STATION_TYPES } from '../clinical/vocabulary.js';
import { list, requiredText, uuid } from '../fields.js';
import { LIMITS } from '../limits.js';
import { setupEntity } from './setup-entity.js';

const items = list(z.object({ id: uuid, label: requiredText(LIMITS.name) }), LIMITS.recordEntries)
  .refine(({ length }) => length > 0, 'required')
  .refine((all) => new Set(all.map(({ id }) => id)).size === all.length, 'duplicate_entry');

export const checklistTemplate = setupEntity('checklistTemplate', {
  required: { stationType: z.enum(STATION_TYPES), items },

  onPut: {
    apply(row, { ledger }) {
      const rivals = ledger
        .where('checklistTemplate', row.eventId, 'stationType', row.stationType)
        .filter(({ id, deleted }) => id !== row.id && !deleted);

      // One list for each type of station: two coordinators can each write one offline, and the later stands.
      for (const rival of rivals) ledger.put('checklistTemplate', { ...rival, deleted: true });
      ledger.put('checklistTemplate', row);
    },
  },
});
