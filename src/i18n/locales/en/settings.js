export const settings = {
  title: 'Settings',
  language: 'Language',
  licence: 'Licence number',
  signOut: 'Sign out',
  signOutQuestion: 'Sign out of this phone?',
  signOutClears: 'Event data is removed from this phone, and is downloaded again when you sign in.',
  signOutOffline: 'The server is out of reach: nobody can sign in on this phone until there is signal.',
  accountAndPrivacy: 'Account and privacy',
  version: 'Staffetta, version {{version}}',
  nameHint: 'Only an administrator can correct your name.',

  password: {
    title: 'Change password',
    current: 'Current password',
    wrong: 'This is not your current password.',
    signsOut: 'You stay signed in here, and are signed out of your other phones.',
    done: 'Password changed',
  },

  erasure: {
    title: 'Data erasure',
    goesTitle: 'What is erased',
    goes: 'Your name, e-mail, profession, licence number, password, phones, last position and the coordinates of your shifts. You leave every team, and can no longer sign in.',
    staysTitle: 'What the law makes us keep',
    stays:
      'Your records and alerts, each with its place; the times of your shifts; your checklists; and the entries in the logs. They no longer lead to your account.',
    sendFirst: 'Send everything before you request erasure. Afterwards, nothing can leave this phone in your name.',
    seeUnsent: 'See what is waiting',
    request: 'Request erasure',
    ask: {
      question: 'Request the erasure of your data?',
      message: 'An administrator will decide. Once carried out, an erasure cannot be undone.',
      confirm: 'Send the request',
    },
    state: { open: 'Request sent', refused: 'Request refused', done: 'Data erased' },
    meanwhile:
      'An administrator has yet to decide. You can work as usual until then, and are signed out when it is carried out.',
  },
};
