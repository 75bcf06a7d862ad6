import { placeOf } from '@staffetta/domain/records/record-schema';

import { takeFix } from '#src/location/take-fix.js';
import { itemQueued, itemWithdrawn, recordLocated } from '#src/store/outbox-slice.js';
import { makeItem } from '#src/sync/make-item.js';

/**
 * Queues one editor's saves of one record. Each builds on the one before, and the first on what was opened, whatever
 * has arrived since. That is what lets the server see that two people edited the same version.
 */
export function createRecordWriter(workspace, { id, eventId, revision, place }) {
  const { store, commit, sync, services } = workspace;
  let base = revision;

  /** The last save, while it has never been on the wire and so may be replaced. */
  const replaceable = () =>
    store
      .getState()
      .outbox.entries.findLast(({ item, state }) => item.id === base && item.op === 'save' && state === 'waiting')
      ?.item;

  return {
    base: () => base,
    isWaiting: () => Boolean(replaceable()),

    write(op, content, workingCopy = null) {
      const replaced = replaceable();

      // The fix may have reached that save through an earlier editor of this record.
      if (replaced && place.locationMissing) place = placeOf(replaced.payload);

      const baseRevision = replaced ? replaced.payload.baseRevision : base;
      const payload = { ...content, ...place, id, eventId, baseRevision };
      const item = makeItem(workspace, { entity: 'intervention', op, payload });

      commit(itemQueued({ item, replaces: replaced?.id, workingCopy }));
      base = item.id;

      return item;
    },

    /** Takes back a record that nobody else has heard of. Gives `false` when it is too late for that. */
    withdraw() {
      const item = replaceable();

      if (!item || item.payload.baseRevision) return false;

      commit(itemWithdrawn(item));
      base = null;

      return true;
    },

    /** Takes the record's position. Its saves wait on the phone meanwhile, even after the editor has gone. */
    async locate() {
      const release = sync.hold(id);
      const outcome = await takeFix(services);

      try {
        if (outcome.fix) {
          place = { ...place, ...outcome.fix, locationMissing: false };
          commit(recordLocated({ recordId: id, place }));
        }
      } catch {
        // A full disk or a sign-out: the next save, if there is one, carries the fix.
      }

      release();

      return outcome;
    },
  };
}
