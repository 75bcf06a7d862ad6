// Every simulated save adds a word of its own to the notes that it was edited from. The last word therefore names the
// save, and the others say what its author had seen, with no help from the ids and bases that are under test.
const marksOf = ({ notes }) => notes?.split(' ') ?? [];

export const lastMarkOf = (record) => marksOf(record).at(-1);

export const carries = (record, earlier) => marksOf(record).includes(lastMarkOf(earlier));

/** What the phones told their users was saved. */
export function createJournal() {
  const saves = new Map();
  let count = 0;

  return {
    /** Mark → `{ userId, phone, isDraft, replaced }`. */
    saves,
    /** Each alert and answer, as `{ item, userId }`. */
    alerts: [],

    /** New notes, which keep all that `records` hold. */
    notesAfter: (...records) => [...new Set(records.flatMap(marksOf)), `m${(count += 1)}`].join(' '),

    /** `over` is the mark of the content that the editor held before. */
    confirm(content, { over, ...save }) {
      const earlier = saves.get(over);

      if (earlier?.isDraft && earlier.phone === save.phone && earlier.userId === save.userId) earlier.replaced = true;
      saves.set(lastMarkOf(content), save);
    },
  };
}
