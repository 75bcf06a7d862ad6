import { instant } from '@staffetta/domain/fields';
import { z } from 'zod';

const MAX_PAGE = 1000;

export const pageSchema = z.object({
  limit: z.coerce
    .number()
    .int()
    .min(1)
    .default(50)
    .transform((limit) => Math.min(limit, MAX_PAGE)),
  cursor: z.coerce.number().int().min(1).optional(),
  from: instant.optional(),
  to: instant.optional(),
});

/**
 * One page of a log, newest first. `equals` maps columns to wanted values, the most selective first; each column leads
 * an index on (column, at, position). With no filter the order is the chain's own, so that its links can be checked.
 */
export async function readLogPage(db, { table, columns, equals }, { limit, cursor, from, to }) {
  const values = [];
  const bind = (value) => `$${values.push(value)}`;
  const filters = Object.entries(equals).filter(([, value]) => value !== undefined);
  const isSearch = filters.length > 0 || from || to;

  // With `= ANY` and its column leading the order, only that column's index will do. With `=`, the planner may walk
  // the whole log backwards for a value that is common but old.
  const conditions = filters.map(([column, value]) => `${column} = ANY(${bind([value].flat())})`);
  const order = [filters[0]?.[0], isSearch && 'at', 'position'].filter(Boolean);

  if (from) conditions.push(`at >= ${bind(from)}`);
  if (to) conditions.push(`at < ${bind(to)}`);

  if (cursor) {
    const last = bind(cursor);

    conditions.push(
      isSearch ? `(at, position) < (SELECT at, position FROM ${table} WHERE position = ${last})` : `position < ${last}`,
    );
  }

  const { rows } = await db.query(
    `SELECT ${columns} FROM ${table} WHERE ${conditions.join(' AND ') || 'true'}
     ORDER BY ${order.map((column) => `${table}.${column} DESC`).join(', ')} LIMIT ${bind(limit + 1)}`,
    values,
  );
  const entries = rows.slice(0, limit);

  return { entries, cursor: rows.length > limit ? String(entries.at(-1).position) : null };
}
