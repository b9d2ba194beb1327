export const account = {
  title: 'Account',
  signedInAs: 'Signed in as',
  subscription: 'Subscription',
  subscriptionStatuses: {
    active: 'Active',
    past_due: 'Payment overdue',
    inactive: 'Inactive',
  },
  subscriptionNote: 'Manage it on the web',
  password: {
    title: 'Change password',
    current: 'Current password',
    currentRequired: 'Enter your current password.',
    new: 'New password',
    newHint: 'At least {{count}} characters. Try three random words.',
    tooShort: 'Use at least {{count}} characters.',
    note: 'You’ll stay signed in here, and be signed out on any other phone.',
    save: 'Save new password',
    changed: 'Password changed',
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message:
      'Your clients’ records will be removed from this phone until you sign in again.',
    unsentNotes_one:
      '1 note hasn’t been sent yet. It stays encrypted on this phone, and is sent when you next sign in here.',
    unsentNotes_other:
      '{{count}} notes haven’t been sent yet. They stay encrypted on this phone, and are sent when you next sign in here.',
    unsentSessions:
      'Some session times haven’t been sent yet. They’re sent when you next sign in here.',
  },
  export: {
    title: 'Export your practice',
    detail: 'Everything, in one ZIP file',
    contents: 'What’s in it',
    spreadsheets:
      'Spreadsheets of your clients, appointments, notes, intake forms and payments',
    records: 'Each client’s full record as a PDF',
    attachments: 'Every photo and document you’ve attached',
    privacyNote:
      'The file holds health records and isn’t encrypted. Keep it somewhere only you can open.',
    start: 'Prepare export',
    building: 'Preparing your export',
    buildingMessage: 'You can leave this screen and come back.',
    ready: 'Your export is ready',
    readyDetail: '{{createdAt}} · {{size}}\nExpires {{expiresAt}}',
    share: 'Save or share',
    restart: 'Prepare a new export',
    failedTitle: 'The export didn’t finish',
    failedMessage: 'Your records are unchanged. Please try again.',
  },
  delete: {
    title: 'Delete account',
    detail: 'And all of its data',
    upcoming_one: 'You have 1 upcoming appointment',
    upcoming_other: 'You have {{count}} upcoming appointments',
    upcomingMessage:
      'Deleting your account doesn’t tell your clients. Let them know first, while you still have their details.',
    exportTitle: 'Keep a copy first',
    exportMessage:
      'Insurers usually expect you to keep records for 8 years after a client’s last treatment, and longer for a child.',
    consequencesTitle: 'This can’t be undone',
    records:
      'Every client, note, intake form, file and payment record is deleted.',
    bookings:
      'Your booking page and your clients’ links stop working. Clients who are booked in aren’t told.',
    calendar: 'Your appointments are removed from your connected calendar.',
    subscription:
      'Your subscription is managed on the web, so cancel it there too.',
    confirmation: 'Type {{word}} to confirm',
    action: 'Delete my account',
  },
} as const;
