import { FIRST_PREV_HASH, hashEntry } from './chain.js';

// Small enough that other requests wait only a few milliseconds for their turn.
const PAGE_ROWS = 500;

async function* pagesOf(db, { table, columns }) {
  const text = `SELECT ${columns} FROM ${table} WHERE position > $1 ORDER BY position LIMIT ${PAGE_ROWS}`;
  const pageAfter = (position) => db.query({ name: `walk-${table}`, text, values: [position] });
  let { rows } = await pageAfter(Number.MIN_SAFE_INTEGER);

  while (rows.length > 0) {
    // PostgreSQL reads the next page while this one is hashed.
    const next = pageAfter(rows.at(-1).position);

    // Nobody awaits it when the walk stops at a fault.
    next.catch(() => {});
    // The pool sends a query on the next tick, which hashing would otherwise hold up.
    await new Promise(process.nextTick);
    // Emptied, since the timer of the query keeps its result alive until a full collection.
    yield rows.splice(0);
    ({ rows } = await next);
  }
}

function faultOf(row, previous, entry) {
  if (row.position > previous.position + 1) return 'missing_before';
  if (row.prevHash !== previous.hash || row.hash !== hashEntry(row.prevHash, entry)) return 'altered';

  return null;
}

/**
 * Walks a chain from its start, a page at a time. `entryOf` gives the hashed fields of a row. `notedHead` is a head
 * from an earlier day, or the start of one: only that shows a chain which was cut short or rebuilt by someone thorough.
 */
export async function verifyChain(db, { entryOf, ...source }, notedHead) {
  // Read first, so that entries added during the walk cannot make the chain look short.
  const { rows } = await db.query('SELECT position, hash FROM chain_heads WHERE chain = $1', [source.table]);
  // With its recorded head gone, no length vouches for a chain.
  const [recorded = { position: Infinity }] = rows;
  let head = { position: 0, hash: FIRST_PREV_HASH };
  let notedHeadFound = notedHead ? head.hash.startsWith(notedHead) : null;

  const verdict = (fault, { id = null, at = null, position = head.position + 1 } = {}) => ({
    ok: !fault && notedHeadFound !== false,
    count: head.position,
    head: head.hash,
    broken: fault ? { fault, id, position, at } : null,
    notedHeadFound,
  });

  for await (const page of pagesOf(db, source)) {
    for (const row of page) {
      const isRehashed = row.position === recorded.position && row.hash !== recorded.hash;
      const fault = faultOf(row, head, entryOf(row)) ?? (isRehashed ? 'altered' : null);

      if (fault) return verdict(fault, row);
      if (notedHead && row.hash.startsWith(notedHead)) notedHeadFound = true;

      head = row;
    }
  }

  return verdict(head.position < recorded.position ? 'cut_short' : null);
}
