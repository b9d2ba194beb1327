export const signIn = {
  tagline: 'Your practice, in hand.',
  title: 'Sign in',
  email: 'Email',
  password: 'Password',
  emailRequired: 'Enter your email address.',
  passwordRequired: 'Enter your password.',
  forgotPassword: 'Forgot password?',
  sessionEnded:
    'Your session has ended. Sign in again to carry on; unsent notes are safe.',
  accountDeleted: 'Your account has been deleted.',
  reset: {
    title: 'Reset your password',
    message: 'We’ll email you a link to choose a new one.',
    email: 'Your account’s email',
    send: 'Email me a link',
    sentTitle: 'Check your email',
    sentMessage:
      'If {{email}} has a Handspan account, a link is on its way. It works for an hour.',
  },
  inactive: {
    title: 'Your subscription is inactive; manage it on the web',
    message:
      'Your records are safe. Sign in again once your subscription is active.',
    signOut: 'Sign out',
  },
  crash: {
    title: 'Something went wrong',
    message: 'Your records and notes are safe.',
  },
  storageError: {
    title: 'Handspan can’t read this phone’s storage',
    message:
      'Nothing has been changed. Try again, or restart your phone if it keeps happening.',
    erase: 'Erase this phone’s copy',
    eraseTitle: 'Erase this phone’s copy?',
    eraseMessage:
      'Your records download again when you sign in. Notes and sessions that haven’t been sent from this phone will be lost.',
    eraseConfirm: 'Erase',
  },
} as const;
