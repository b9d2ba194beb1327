export const lock = {
  title: 'Handspan is locked',
  message: 'Your clients’ records stay hidden until you unlock.',
  promptReason: 'Unlock Handspan',
  unlockWith: {
    faceId: 'Unlock with Face ID',
    touchId: 'Unlock with Touch ID',
    biometrics: 'Unlock with fingerprint or face',
  },
  usePasscode: 'Use device passcode',
  notRecognised: 'Not recognised. Try again, or use your device passcode.',
  passcodeRequired: 'Too many attempts. Use your device passcode.',
  noPasscode:
    'This phone has no passcode. Set one in your phone’s settings, or sign out and sign in with your password.',
  signOut: 'Sign out',
  signOutQuestion: {
    title: 'Sign out?',
    message:
      'You’ll need your password and a connection to sign in again. Unsent notes are kept.',
  },
  setting: {
    title: 'Biometric lock',
    description: 'On opening, and after 5 minutes away',
    notEnrolled:
      'Set up face or fingerprint unlock in your phone’s settings, and allow Handspan to use it.',
    promptReason: 'Confirm it’s you',
    notConfirmed: 'We couldn’t confirm it’s you, so nothing has changed.',
    turnedOn: 'Lock turned on',
    turnedOff: 'Lock turned off',
  },
} as const;
