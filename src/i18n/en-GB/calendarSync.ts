export const calendarSync = {
  title: 'Calendar sync',
  disconnected: 'Calendar disconnected — reconnect',
  disconnectedMessage: 'New events there won’t block bookings until you do.',
  summary: {
    unknown: 'Keep your own calendar in step',
    none: 'Not connected',
    failing: '{{name}} · couldn’t sync',
    connected: 'Connected to {{name}}',
  },
  unnamedCalendar: 'Your calendar',
  intro: {
    title: 'Never double-book',
    busyTimes:
      'Events in your own calendar block those times on your booking page.',
    privacy:
      'Your calendar only ever gets a client’s initials and the location.',
  },
  twoWay: 'Two-way sync',
  byLink: 'Busy times by link',
  status: {
    connected: 'Connected',
    failing: 'Not syncing',
    revoked: 'Disconnected',
    caldav: 'Two-way sync',
    ical_url: 'Busy times only',
    lastSync: 'Last synced {{time}}',
    neverSynced: 'Not synced yet',
    errorTitle: 'The last sync didn’t finish',
    errorNote:
      'The busy times from before are kept, and Handspan will keep trying.',
    skipped_one: '1 event couldn’t be read, so it doesn’t block bookings',
    skipped_other:
      '{{count}} events couldn’t be read, so they don’t block bookings',
    notes: {
      caldav:
        'Handspan reads your calendar every 5 minutes. Appointments appear in it within a minute, as initials and a location; change or cancel them here, not there.',
      ical_url:
        'Handspan reads this calendar every 5 minutes, and never changes it.',
    },
    syncNow: 'Sync now',
    synced: 'Calendar synced',
    reconnect: 'Reconnect',
  },
  disconnect: {
    action: 'Disconnect calendar',
    remove: 'Remove calendar',
    confirm: 'Disconnect',
    title: 'Disconnect this calendar?',
    messages: {
      caldav:
        'Its events will stop blocking bookings, and your appointments will be removed from it. They stay in Handspan.',
      ical_url: 'Its events will stop blocking bookings.',
    },
    done: 'Calendar sync is off',
  },
  feed: {
    section: 'Show appointments in your calendar',
    toggle: 'Private calendar link',
    toggleDetail: 'Initials and location only',
    instructions:
      'In your calendar’s settings, add a calendar “from URL” or “from web”, and paste this link. Anyone who has it can read it, so keep it to yourself.',
    copy: 'Copy calendar link',
    copied: 'Link copied',
    delayNote:
      'Your other calendar decides how often it reads this link. Some take a day or more to show a change.',
    revokeTitle: 'Turn off this link?',
    revokeMessage:
      'It stops working straight away. Turning it on again makes a different link.',
    revoke: 'Turn off',
  },
  connect: {
    help: 'Where to find this',
    url: 'Server address',
    urlRequired: 'Enter the address.',
    link: 'Private calendar address',
    linkHint: 'It usually ends in .ics.',
    username: 'User name',
    usernameRequired: 'Enter your user name.',
    password: 'App password',
    passwordHint: 'Not your usual password. It’s stored encrypted.',
    passwordRequired: 'Enter the app password.',
    continue: 'Continue',
    connect: 'Connect',
    chooseTitle: 'Choose a calendar',
    chooseMessage:
      'Its events will block bookings, and your appointments will be added to it.',
    changeAccount: 'Use a different account',
    connected: 'Calendar connected',
  },
  providers: {
    icloud: {
      name: 'iCloud',
      steps: [
        'Sign in at account.apple.com and open Sign-In and Security.',
        'Choose App-Specific Passwords, and make one for Handspan.',
        'Enter it here, with your Apple Account’s email as the user name.',
      ],
    },
    fastmail: {
      name: 'Fastmail',
      steps: [
        'In Fastmail, open Settings, then Privacy & Security.',
        'Make a new app password with access to calendars. The Basic plan doesn’t offer these.',
        'Enter it here, with your Fastmail address as the user name.',
      ],
    },
    nextcloud: {
      name: 'Nextcloud',
      steps: [
        'In Nextcloud’s Calendar settings, copy the primary CalDAV address.',
        'In Personal settings, open Security and create an app password.',
        'Enter both here, with your Nextcloud user name.',
      ],
    },
    otherCaldav: {
      name: 'Another CalDAV calendar',
      steps: [
        'Search your calendar’s help pages for its CalDAV address.',
        'Make an app password in its security settings.',
      ],
    },
    google: {
      name: 'Google Calendar',
      steps: [
        'On a computer, open Google Calendar’s Settings and choose your calendar.',
        'Under Integrate calendar, copy the “Secret address in iCal format”.',
        'Paste it here.',
      ],
    },
    outlook: {
      name: 'Outlook',
      steps: [
        'In Outlook on the web, open Settings, Calendar, then Shared calendars.',
        'Under Publish a calendar, choose yours and “Can view when I’m busy”.',
        'Copy the ICS link and paste it here.',
      ],
    },
    otherLink: {
      name: 'Another calendar’s link',
      steps: [
        'In your calendar’s sharing settings, copy its private iCalendar (ICS) address.',
        'Paste it here.',
      ],
    },
  },
} as const;
