export const widget = {
  remaining: '{{count}} to go',
  locked: {
    title_one: '1 appointment to go',
    title_other: '{{count}} appointments to go',
    message: 'Unlock Handspan for details',
  },
  empty: 'No appointments today',
  finished: 'No more appointments today',
  tomorrow_zero: 'Nothing booked tomorrow',
  tomorrow_one: '1 booked tomorrow',
  tomorrow_other: '{{count}} booked tomorrow',
  outdated: {title: 'Open Handspan', message: 'to bring your day up to date'},
  signedOut: {title: 'Sign in to Handspan', message: 'to see your day here'},
} as const;
