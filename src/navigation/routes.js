export const ROUTES = {
  signIn: 'SignIn',
  events: 'Events',
  home: 'Home',
  settings: 'Settings',
  sync: 'Sync',
  /** `{ recordId }`, or nothing for a new record. */
  editor: 'Editor',
  records: 'Records',
  /** `{ recordId }` */
  record: 'Record',
  reviews: 'Reviews',
  /** `{ reviewId }` */
  review: 'Review',
};
