/** Rows by entity and id: the source that the domain's ledger reads. */
export function createTables() {
  const tables = {};
  const table = (entity) => (tables[entity] ??= new Map());
  const all = (entity) => [...table(entity).values()];

  return {
    all,
    get: (entity, id) => table(entity).get(id),
    where: (entity, eventId, field, value) =>
      all(entity).filter((row) => row.eventId === eventId && row[field] === value),
    put(entity, row) {
      const { id, fullName, profession } = row;

      table(entity).set(id, row);
      if (entity === 'account') table('person').set(id, { id, fullName, profession });

      return row;
    },
  };
}
