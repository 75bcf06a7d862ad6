/** What a source throws when it is asked for a stored row that it cannot read. */
export class DamagedRow extends Error {}

/**
 * What a rule reads and writes: rows from `source`, with this run's writes laid over them. The source is PostgreSQL on
 * the server and the confirmed rows on a phone. Reads include deleted rows.
 */
export function createLedger(source) {
  const writes = new Map();
  let replaced = [];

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
      replaced.push({ entity, id: row.id, before: writes.get(entity).get(row.id) });
      writes.get(entity).set(row.id, row);
    },

    /** Gives what `task` gives. If it meets a damaged row, takes back its writes and gives nothing. */
    attempt(task) {
      replaced = [];

      try {
        return task();
      } catch (error) {
        if (!(error instanceof DamagedRow)) throw error;
      }

      for (const { entity, id, before } of replaced.reverse()) {
        if (before) writes.get(entity).set(id, before);
        else writes.get(entity).delete(id);
      }
    },
  };
}

export const writtenRows = (writes, entity) => [...(writes.get(entity)?.values() ?? [])];
