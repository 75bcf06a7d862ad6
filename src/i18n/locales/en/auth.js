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

  fullName: 'Full name',
  fullNameMissing: 'Enter a name and surname.',
  newPassword: 'New password',
  passwordRule: 'Use at least {{min}} characters.',

  register: {
    title: 'Request an account',
    intro: 'For healthcare staff only. An administrator checks each request.',
    profession: 'Profession',
    professionMissing: 'Choose your profession.',
    licenceHint: 'Add the board or province that holds it.',
    licenceMissing: 'Doctors and nurses must give their licence number.',
    send: 'Send the request',
    samePassword: 'To ask again with the same e-mail, keep this password.',
    again: 'Correct it and ask again',
  },

  reset: {
    link: 'Forgotten your password?',
    title: 'Reset your password',
    ask: 'Ask an administrator for a code',
    intro: 'It works once, within 24 hours. No e-mail is sent.',
    code: 'Reset code',
    codeHint: 'Eight letters and digits, like 7K2M-9QXD.',
    codeMissing: 'Enter the code from your administrator.',
    wrongCode: 'This code is wrong, used or expired. Check it and the e-mail, or ask for a new one.',
    signsOut: 'You will be signed out of every phone. Whatever has not been sent stays where it is.',
    send: 'Set the new password',
    done: 'Password set. Sign in with the new one.',
  },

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
    account_erased: {
      title: 'Your account has been erased',
      message:
        'Records and logs are kept as the law requires, without your name. To work again, request a new account.',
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
  unsent_account_erased_one: '{{count}} item was not sent, and no longer can be. Tell your coordinator.',
  unsent_account_erased_other: '{{count}} items were not sent, and no longer can be. Tell your coordinator.',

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
