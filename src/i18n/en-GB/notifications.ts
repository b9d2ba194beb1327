export const notifications = {
  title: 'Notifications',
  bellWithUnread: 'Notifications, {{count}} unread',
  new: 'New',
  earlier: 'Earlier',
  showEarlier: 'Show earlier',
  yesterday: 'Yesterday',
  titles: {
    booking_created: 'New booking',
    booking_moved: 'Booking moved',
    booking_cancelled: 'Booking cancelled',
    intake_completed: 'Intake form completed',
  },
  appointment: '{{time}} · {{serviceName}}',
  moved: 'Now {{time}}\nWas {{previousTime}}',
  readyToReview: 'Ready for you to review',
  summary: {
    title: '{{count}} updates from your clients',
    body: 'Open Handspan to see what’s new.',
  },
  empty: {
    title: 'Nothing new yet',
    message:
      'When a client books, moves or cancels online, or completes an intake form, you’ll see it here.',
    action: 'Share your booking link',
  },
  banner: {
    title: 'Notifications are off',
    message: 'Open your phone’s settings to hear when a client books.',
  },
  settings: {
    label: 'Notification settings',
    forYou: 'For you',
    forClients: 'For your clients',
    phone: 'On this phone',
    permissionDetails: {
      granted: 'Bookings, changes and completed intake forms',
      denied: 'Allow notifications in your phone’s settings',
      undetermined: 'Tap to allow notifications',
    },
    on: 'On',
    off: 'Off',
    emails: 'Email me too',
    emailsDetail: 'Sent straight away to {{email}}',
    delayNote:
      'While Handspan is closed, your phone decides when it can check for news, so a notification can be late. The email doesn’t wait.',
    lockNote: 'Your app lock is on, so notifications leave out client names.',
    reminders: 'Appointment reminders',
    remindersDetail: 'Emailed 24 hours before',
    clientsNote:
      'Clients with an email address always get a confirmation, and a message if their appointment is moved or cancelled.',
  },
} as const;
