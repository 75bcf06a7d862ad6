export const ROUTES = {
  signIn: 'SignIn',
  events: 'Events',
  home: 'Home',
  settings: 'Settings',
  sync: 'Sync',
  /** `{ recordId }`, or nothing for a new record. */
  editor: 'Editor',
  /** `{ alertId }` to centre on, or nothing for the whole event. */
  map: 'Map',
  records: 'Records',
  /** `{ recordId }` */
  record: 'Record',
  reviews: 'Reviews',
  /** `{ reviewId }` */
  review: 'Review',
  importParticipants: 'ImportParticipants',
  course: 'Course',
  /** `{ email, password }`, as far as they are known. */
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
