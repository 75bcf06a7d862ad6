import { LIMITS } from '../limits.js';
import { remembered } from '../pages.js';

// Keys that compare as plain text: a collator is far too slow on a phone for a large roster.
const keyOf = remembered(
  ({ bib }) => `${bib.toUpperCase().replace(/\d+/g, (digits) => digits.padStart(LIMITS.bib, '0'))} ${bib}`,
);

/** 2, 007, 10, F3, F12. */
export const inBibOrder = (roster) =>
  roster
    .map((participant) => ({ key: keyOf(participant), participant }))
    .sort((a, b) => (a.key < b.key ? -1 : Number(a.key > b.key)))
    .map(({ participant }) => participant);

/** The first participant without a tag whose bib follows that of `current`, going round to the lowest after the last. */
export function nextWithoutTag(roster, current) {
  const waiting = roster.filter(({ id, nfcUid }) => !nfcUid && id !== current?.id);
  const later = current ? waiting.filter((participant) => keyOf(participant) > keyOf(current)) : [];
  const candidates = later.length > 0 ? later : waiting;

  return candidates.reduce((lowest, other) => (keyOf(other) < keyOf(lowest) ? other : lowest), candidates[0]);
}
