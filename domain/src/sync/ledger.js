/**
 * What a rule reads and writes: rows from `source`, with this run's writes laid over them. The source is PostgreSQL on
 * the server and the confirmed rows on a phone. Reads include deleted rows.
 */
export function createLedger(source) {
  const writes = new Map();

  return {
    /** Entity name → id → row. */
    writes,

    get: (entity, id) => (id ? (writes.get(entity)?.get(id) ?? source.get(entity, id)) : undefined),

    where(entity, eventId, field, value) {
      const stored = source.where(entity, eventId, field, value);
      const written = writes.get(entity);

      if (!written) return stored;

      return [
        ...stored.filter((row) => !written.has(row.id)),
        ...[...written.values()].filter((row) => row.eventId === eventId && row[field] === value),
      ];
    },

    put(entity, row) {
      if (!writes.has(entity)) writes.set(entity, new Map());
      writes.get(entity).set(row.id, row);
    },
  };
}

export const writtenRows = (writes, entity) => [...(writes.get(entity)?.values() ?? [])];
