export const today = {
  greeting: {
    morning: 'Morning, {{name}}',
    afternoon: 'Afternoon, {{name}}',
    evening: 'Evening, {{name}}',
  },
  gauge: {
    minutesOfLimit: '{{booked}} of {{limit}} booked',
    countOfLimit: '{{booked}} of {{limit}} appointments',
    noLimit: '{{booked}} booked',
    clear: 'Your day is clear',
    minutesLeft: 'Room for {{duration}} more today',
    countLeft_one: 'Room for one more today',
    countLeft_other: 'Room for {{count}} more today',
    full: 'Your day is full',
    over: 'Over your limit, so go gently',
    unlimited: 'No daily limit set',
  },
  shareLink: 'Share booking link',
  linkCopied: 'Booking link copied',
  newAppointment: 'New appointment',
  travel: '{{minutes}} min travel · leave by {{time}}',
  empty: {
    title: 'No appointments today',
    nextUp: 'Next up: {{day}} at {{time}}',
    tomorrow: 'tomorrow',
    shareHint: 'Share your booking link, or add an appointment.',
  },
  outstanding: {
    title: 'Still to finish',
    showAll: 'Show all {{count}}',
    more_one: 'And 1 earlier visit, which will appear as you finish these.',
    more_other:
      'And {{count}} earlier visits, which will appear as you finish these.',
  },
  pastDue: {
    title: 'Your subscription payment is overdue',
    message: 'Update your payment details on the web to keep using Handspan.',
  },
  download: {
    title: 'Saving your practice for offline use',
    progress: '{{doneCount}} of {{totalCount}} clients',
    failed: 'Some records aren’t up to date for offline use',
    storageFailed: 'Free up some storage on this phone, then try again.',
  },
  syncFailed: 'Today may be out of date',
  writeFailed: {
    title: 'This phone couldn’t save your latest changes',
    message:
      'Free up some storage, and keep Handspan open until you’re online.',
  },
  refused: {
    title: '{{name}}’s session wasn’t recorded',
    message: '{{reason}} Anything you wrote in the note is kept.',
  },
  draftProblem: {
    title: 'Your note for {{name}} needs a look',
    conflict: 'It was also changed on another phone. Both versions are kept.',
  },
} as const;
