export const settings = {
  title: 'Settings',
  language: 'Language',
  licence: 'Licence number',
  signOut: 'Sign out',
  signOutQuestion: 'Sign out of this phone?',
  signOutClears: 'Event data is removed from this phone, and is downloaded again when you sign in.',
  signOutOffline: 'The server is out of reach: nobody can sign in on this phone until there is signal.',
};
