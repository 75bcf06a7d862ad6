export const auth = {
  signIn: 'Sign in',
  email: 'E-mail',
  password: 'Password',
  emailMissing: 'Enter your e-mail.',
  passwordMissing: 'Enter your password.',
  needsSignal: 'Signing in needs a connection. After that, Staffetta also works without one.',
  throttled: 'Too many attempts',
  retryIn_one: 'Try again in {{count}} minute.',
  retryIn_other: 'Try again in {{count}} minutes.',

  standing: {
    account_pending: {
      title: 'Awaiting approval',
      message: 'An administrator has yet to check your request. You can sign in as soon as it is approved.',
    },
    account_rejected: {
      title: 'Request rejected',
      message: 'If you think this is a mistake, contact an administrator.',
    },
    account_suspended: {
      title: 'Account suspended',
      message: 'An administrator must restore your account before you can sign in.',
    },
    unauthenticated: { title: 'Your session has ended', message: 'Sign in again to go on.' },
  },
  reason: 'Reason',
  checkAgain: 'Check again',
  unchanged: 'Nothing has changed yet.',
  backToSignIn: 'Back to sign-in',
  unsent_one: '{{count}} item has not been sent. It stays on this phone, and is sent when you sign in here again.',
  unsent_other:
    '{{count}} items have not been sent. They stay on this phone, and are sent when you sign in here again.',

  storage: {
    storage_unreadable: {
      title: 'The data on this phone cannot be read',
      message:
        'Unlock the phone and try again, or restart it. Do not uninstall the app: that would erase whatever has not been sent.',
    },
    storage_newer: {
      title: 'Update Staffetta',
      message: 'The data on this phone was saved by a newer version. Install the update without uninstalling the app.',
    },
  },
};
