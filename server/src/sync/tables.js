const snakeCase = (field) => field.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);

/**
 * How a ledger entity is kept. `columns` lists the fields stored in the clear, each in the column of its snake_case
 * name. With `sealRest`, every other field of a row goes into the `sealed` column. `usableUnopened` says that no
 * rule or screen depends on those fields. `changing` lists the fields that a later write can change, if not all.
 */
function table(name, columns, { sealRest = false, usableUnopened = false, appendOnly = false, changing } = {}) {
  const fields = ['id', ...columns.split(' ')];
  const stored = sealRest ? [...fields, 'sealed'] : fields;
  const names = stored.map(snakeCase);
  const updates = (changing?.split(' ').map(snakeCase) ?? names.slice(1)).map(
    (column) => `${column} = excluded.${column}`,
  );
  const insert = `INSERT INTO ${name} (${names}) SELECT ${names} FROM json_populate_recordset(NULL::${name}, $1)`;
  const columnOf = Object.fromEntries(fields.map((field, index) => [field, names[index]]));

  return {
    columnOf,
    usableUnopened,
    select: `SELECT ${stored.map((field, index) => `${names[index]} AS "${field}"`)} FROM ${name}`,
    insert,
    upsert: appendOnly ? insert : `${insert} ON CONFLICT (id) DO UPDATE SET ${updates}`,

    fromStored: ({ sealed, ...row }, keyring) => (sealed ? { ...keyring.open(sealed, row.id), ...row } : row),

    toStored(row, keyring) {
      const values = {};
      let rest;

      for (const field in row) {
        if (Object.hasOwn(columnOf, field)) values[columnOf[field]] = row[field];
        else if (sealRest && row[field] != null) (rest ??= {})[field] = row[field];
      }

      if (rest) values.sealed = `\\x${keyring.seal(rest, row.id).toString('hex')}`;

      return values;
    },
  };
}

/** In the order of their foreign keys, which is the order they are written in. */
export const TABLES = {
  account: table('users', 'role status'),
  person: table('users', 'fullName profession'),
  event: table(
    'events',
    'name startAt endAt timeZone status emergencyPhone starters deleted suspensionId suspendedAt statusOnResume suspensionSeq',
    { sealRest: true, usableUnopened: true },
  ),
  course: table('courses', 'eventId geoJson lengthKm waypoints'),
  station: table('stations', 'eventId name type lat lon radiusM active deleted'),
  vehicle: table('vehicles', 'eventId callSign type deleted'),
  checklistTemplate: table('checklist_templates', 'eventId stationType items deleted'),
  assignment: table('assignments', 'eventId userId stationId vehicleId deleted'),
  participant: table('participants', 'eventId bib name birthYear sex nfcUid deleted'),
  history: table('participant_histories', 'eventId', { sealRest: true }),
  intervention: {
    ...table('interventions', 'eventId authorId stationId participantId status version revision'),
    select: 'SELECT id, event_id AS "eventId", revision, sealed FROM current_interventions',
    fromStored: ({ revision, sealed }, keyring) => keyring.open(sealed, revision).record,
  },
  revision: table('revisions', 'eventId interventionId savedBy receivedAt conflict', {
    sealRest: true,
    appendOnly: true,
  }),
  alert: table('alerts', 'eventId senderId type at phoneAt receivedAt suspensionId seq endedAt endedBy', {
    sealRest: true,
    usableUnopened: true,
    changing: 'endedAt endedBy',
  }),
  alertAnswer: table('alert_answers', 'eventId alertId userId answer at receivedAt seq'),
  shift: table('shifts', 'eventId userId stationId kind at receivedAt seq outOfZone locationMissing', {
    sealRest: true,
    usableUnopened: true,
  }),
  checklistRun: table('checklist_runs', 'eventId userId templateId stationId at receivedAt status', { sealRest: true }),
  receipt: table('receipts', 'eventId authorId entity entityId op baseRevision digest status outcome', {
    sealRest: true,
  }),
  review: table('reviews', 'eventId kind entity entityId itemId authorId status openedAt closedAt closedBy', {
    sealRest: true,
  }),
};
