export const admin = {
  title: 'Admin console',
  readOnly: 'Read-only',
  nothingToDo: 'Nothing to do',
  account: 'Account',
  registered: 'Registered',
  activity: 'See their activity',
  reasonMissing: 'State the reason.',
  status: { pending: 'Pending', approved: 'Active', suspended: 'Suspended', rejected: 'Rejected' },

  roles: {
    operator: 'Works at events and records interventions',
    coordinator: 'Sets events up and sees all their records',
    admin: 'Manages accounts and reads the logs',
    auditor: 'Only reads the logs',
  },

  registrations: {
    tile: 'Registrations',
    count_one: '{{number}} to approve',
    count_other: '{{number}} to approve',
    none: 'Nobody is waiting',
    noneHint: 'Staff ask for an account from the sign-in screen, and their requests arrive here.',
  },

  users: {
    tile: 'Users',
    count_one: '{{number}} account',
    count_other: '{{number}} accounts',
    search: 'Name, e-mail or licence',
    show: 'Accounts to show',
    filters: { all: 'All', approved: 'Active', suspended: 'Suspended', rejected: 'Rejected' },
    noneHint: 'Change the filter, or type fewer letters.',
  },

  erasureRequests: {
    tile: 'Erasures',
    title: 'Erasure requests',
    count_one: '{{number}} to decide',
    count_other: '{{number}} to decide',
    none: 'No erasure requests',
    noneHint: 'People ask from their Settings. For someone who cannot sign in, file the request from their account.',
    at: { open: 'Requested', done: 'Carried out', refused: 'Refused' },
  },

  uncoordinatedEvents: {
    tile: 'Coordinators',
    title: 'Events with no coordinator',
    count_one: '{{number}} event has none',
    count_other: '{{number}} events have none',
    none: 'Every event has a coordinator',
    noneHint: 'An event shows here when its last one is suspended, erased or given another role.',
  },

  phones: {
    title: 'Signed-in phones',
    none: 'No phone is signed in.',
    unnamed: 'Phone',
    times: 'Last seen {{seen}}\nSigned in {{since}}',
    signOut: 'Sign out: {{phone}}',
    signOutAll: 'Sign out all',
  },

  code: {
    until: 'Works once, until {{when}}',
    hint: 'Read it out now: it is not shown again. They enter it under “{{link}}” on the sign-in screen.',
  },

  verbs: {
    approve: { title: 'Approve with a role', confirm: 'Approve', done: '{{name}} can now sign in' },
    role: { title: 'Change role', confirm: 'Save', done: 'Role changed' },
    rename: {
      title: 'Correct the name',
      message: 'It shows on all their records and log entries, past ones too.',
      done: 'Name saved',
    },
    reject: {
      title: 'Reject the registration',
      message: 'They read your reason when they try to sign in, and can correct their details and ask again.',
      label: 'Reason',
      confirm: 'Reject',
      done: 'Registration rejected',
    },
    suspend: {
      title: 'Suspend the account',
      question: 'Suspend {{name}}?',
      message:
        'The server stops answering their phones at once. Whatever they have not sent stays there until you restore the account.',
      confirm: 'Suspend',
      done: 'Account suspended',
    },
    restore: {
      title: 'Restore the account',
      question: 'Restore {{name}}?',
      message: 'They can sign in again, with the same role and events.',
      confirm: 'Restore',
      done: 'Account restored',
    },
    'reset-code': {
      title: 'Issue a reset code',
      question: 'Issue a code for {{name}}?',
      message:
        'Whoever has the code can set this account’s password, so make sure who is asking. It replaces any earlier code.',
      confirm: 'Issue the code',
    },
    'sign-out': {
      question_one: 'Sign {{name}} out of this phone?',
      question_other: 'Sign {{name}} out of {{count}} phones?',
      message:
        'A phone drops its event data when it next has signal. Unsent work stays on it, locked, until they sign in there again.',
      confirm: 'Sign out',
      done: 'Signed out',
    },
    'erasure-request': {
      title: 'File an erasure request',
      question: 'File a request for {{name}}?',
      message: 'This is for someone who asked you outside the app. Nothing is erased until you carry it out.',
      confirm: 'File the request',
    },
    'carry-out': {
      title: 'Erase the account',
      message:
        'Their personal details, phones and positions are erased, and they leave every team. Anything unsent on their phones can never be sent. This cannot be undone.',
      label: 'What is kept, and why',
      suggestion: 'Clinical records and logs are kept as the law requires, detached from the account.',
      confirm: 'Erase for good',
      done: 'Account erased',
    },
    refuse: {
      title: 'Refuse the erasure',
      message: 'They read your reason in their Settings, and can ask again.',
      label: 'Reason',
      confirm: 'Refuse',
      done: 'Erasure refused',
    },
    appoint: {
      title: 'Appoint a coordinator',
      none: 'No active coordinator',
      noneHint: 'First give someone that role, under Users.',
      question: 'Appoint {{name}}?',
      message: 'They will run {{event}} and see all its records.',
      confirm: 'Appoint',
      done: '{{name}} now coordinates {{event}}',
    },
  },
};
