export async function findAssignedEventIds(db, userId) {
  const { rows } = await db.query('SELECT event_id FROM assignments WHERE user_id = $1 AND live', [userId]);

  return rows.map((row) => row.event_id);
}

export async function findAssignment(db, eventId, userId) {
  const { rows } = await db.query(
    `SELECT assignments.id, station_id AS "stationId", vehicle_id AS "vehicleId"
     FROM assignments JOIN events ON events.id = event_id
     WHERE event_id = $1 AND user_id = $2 AND live AND NOT events.deleted`,
    [eventId, userId],
  );

  return rows[0];
}
