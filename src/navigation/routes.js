export const ROUTES = {
  signIn: 'SignIn',
  events: 'Events',
  home: 'Home',
  settings: 'Settings',
  sync: 'Sync',
  /** `{ recordId }`; for a new record, `{ participant }` or nothing. */
  editor: 'Editor',
  /** `{ alertId }` to centre on, or nothing for the whole event. */
  map: 'Map',
  alerts: 'Alerts',
  /** `{ alertId }` */
  alert: 'Alert',
  clock: 'Clock',
  coverage: 'Coverage',
  checklistRun: 'ChecklistRun',
  scan: 'Scan',
  /** `{ participant }`, and a `reasonCategory` to start with. */
  history: 'History',
  records: 'Records',
  /** `{ recordId }` */
  record: 'Record',
  /** `{ recordId }`, and from the editor `typed`: the record as it stands there, saved or not. */
  handover: 'Handover',
  report: 'Report',
  reviews: 'Reviews',
  /** `{ reviewId }` */
  review: 'Review',
  newEvent: 'NewEvent',
  setup: 'Setup',
  setupEvent: 'SetupEvent',
  setupStations: 'SetupStations',
  /** `{ stationId }`, or for a new one `{ waypoint }` or nothing. */
  setupStation: 'SetupStation',
  setupVehicles: 'SetupVehicles',
  setupStaff: 'SetupStaff',
  /** `{ stationId }` to start with, or nothing. */
  setupAddStaff: 'SetupAddStaff',
  setupParticipants: 'SetupParticipants',
  /** `{ participantId }`, or nothing for a new one. */
  setupParticipant: 'SetupParticipant',
  setupTags: 'SetupTags',
  setupChecklists: 'SetupChecklists',
  /** `{ stationType }`, and `templateId` when that type has a list. */
  setupChecklist: 'SetupChecklist',
  importParticipants: 'ImportParticipants',
  course: 'Course',
  /** The form's fields, as far as they are known. */
  register: 'Register',
  /** `{ email }` */
  resetPassword: 'ResetPassword',
  privacy: 'Privacy',
  erasure: 'Erasure',
  console: 'Console',
  registrations: 'Registrations',
  users: 'Users',
  /** `{ userId }` */
  user: 'User',
  erasureRequests: 'ErasureRequests',
  uncoordinatedEvents: 'UncoordinatedEvents',
  /** `{ search }`, or nothing for the whole trail. */
  auditTrail: 'AuditTrail',
  accessLog: 'AccessLog',
  verifyLogs: 'VerifyLogs',
};
