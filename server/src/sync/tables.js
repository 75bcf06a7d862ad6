import { table } from './table.js';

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
