export const device = {
  channels: {activity: 'Bookings and forms', cues: 'Session vibrations'},
  exactAlarms: {
    title: 'Keep session vibrations on time',
    message:
      'Allow “Alarms & reminders” for Handspan, or your phone may deliver them a few minutes late.',
    openSettings: 'Open settings',
    decline: 'Not now',
  },
  cameraDenied: 'Allow Handspan to use the camera in your phone’s settings.',
  photosDenied: 'Allow Handspan to use your photos in your phone’s settings.',
  photoName: 'Photo {{date}}.jpg',
  documentName: 'Document',
} as const;
