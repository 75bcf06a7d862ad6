import { createSlice, original } from '@reduxjs/toolkit';

function keepWorkingCopy(state, recordId, workingCopy) {
  // Copied, since Immer freezes what it is given and a form goes on writing to its own values.
  if (workingCopy) state.workingCopies[recordId] = JSON.parse(JSON.stringify(workingCopy));
  else delete state.workingCopies[recordId];
}

/** Reads past Immer's draft, which would wrap each entry of a long backlog on every keystroke. */
const entriesOf = (state) => original(state).entries;

/**
 * `entries` are `{ item, state, attempts, error }`, oldest first. `state` goes from `waiting` to `sent`, after which the
 * item never changes, and then to `refused` or `accepted`. An accepted entry stays until its row has been pulled. A refused
 * one has `held: false` if no coordinator can see it, and `noticed` once its author has put the warning away.
 *
 * `workingCopies` holds, by record id, what an editor has that is not an item yet. It shares this slice so that both
 * reach the disk in one write.
 */
export const outboxSlice = createSlice({
  name: 'outbox',
  initialState: { entries: [], workingCopies: {} },
  reducers: {
    itemQueued(state, { payload: { item, replaces, workingCopy } }) {
      const others = entriesOf(state).filter((entry) => entry.item.id !== replaces);

      state.entries = [...others, { item, state: 'waiting', attempts: 0 }];
      if (workingCopy !== undefined) keepWorkingCopy(state, item.payload.id, workingCopy);
    },

    itemWithdrawn(state, { payload: item }) {
      state.entries = entriesOf(state).filter((entry) => entry.item.id !== item.id || entry.state !== 'waiting');
    },

    workingCopyKept(state, { payload: { recordId, workingCopy } }) {
      keepWorkingCopy(state, recordId, workingCopy);
    },

    recordLocated(state, { payload: { recordId, place } }) {
      for (const { item, state: stage } of state.entries) {
        if (stage === 'waiting' && item.payload.id === recordId) Object.assign(item.payload, place);
      }
    },

    itemsSent(state, { payload: ids }) {
      const sent = new Set(ids);

      state.entries = entriesOf(state).map((entry) =>
        sent.has(entry.item.id) ? { item: entry.item, state: 'sent', attempts: entry.attempts + 1 } : entry,
      );
    },

    /** `confirmed` lists the items whose rows the phone now holds. A `serverTime` is kept as `acceptedAt`. */
    verdictsReceived(state, { payload: { results, confirmed, serverTime } }) {
      const verdicts = new Map(results.map((result) => [result.id, result]));
      const done = new Set(confirmed);

      state.entries = entriesOf(state)
        .filter(({ item }) => !done.has(item.id))
        .map((entry) => {
          const verdict = verdicts.get(entry.item.id);

          if (!verdict) return entry;

          return verdict.status === 200
            ? { ...entry, state: 'accepted', acceptedAt: serverTime }
            : { ...entry, state: 'refused', error: verdict.error, held: verdict.held };
        });
    },

    refusalsNoticed(state) {
      state.entries = entriesOf(state).map((entry) =>
        entry.state === 'refused' ? { ...entry, noticed: true } : entry,
      );
    },
  },
});

export const {
  itemQueued,
  itemWithdrawn,
  workingCopyKept,
  recordLocated,
  itemsSent,
  verdictsReceived,
  refusalsNoticed,
} = outboxSlice.actions;

export const isUnsent = ({ state }) => state === 'waiting' || state === 'sent';
