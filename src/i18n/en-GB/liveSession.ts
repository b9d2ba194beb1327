export const liveSession = {
  minimise: 'Minimise session',
  summary: '{{service}} · {{duration}} min',
  minutesLeft: '{{count}} min left',
  minutesOver: '{{count}} min over',
  timeUp: 'Time’s up',
  paused: 'Paused',
  pause: 'Pause',
  resume: 'Resume',
  complete: 'Complete',
  noIntake: {
    title: 'No recent intake form',
    message: 'Ask about allergies, medication and consent first.',
  },
  lastTime: 'Last time',
  pain: 'pain {{score}}/10',
  noPlan: 'No plan was noted.',
  preferences: 'Preferences',
  alertsUnavailable_one:
    'This client has 1 alert, which needs a connection to load.',
  alertsUnavailable_other:
    'This client has {{count}} alerts, which need a connection to load.',
  jotLabel: 'Jot for the note',
  jotPlaceholder: 'Jot something for the note…',
  jotHint: 'Saved under Objective',
  ended: {
    title: 'This session isn’t running',
    viewAppointment: 'View appointment',
  },
  barLabel: 'Return to {{name}}’s session',
  cues: {
    turnOn: 'Turn on vibration cues',
    turnOff: 'Turn off vibration cues',
    enabled:
      'Your phone will vibrate at halfway, with 5 minutes left and at the end',
    disabled: 'Vibration cues are off',
    needsPermission:
      'Allow notifications in your phone’s settings to get vibration cues.',
    openSettings: 'Open settings',
    settingTitle: 'Vibration cues',
    settingSubtitle: 'Halfway, 5 minutes left and the end',
    halfway: 'Halfway',
    fiveMinutesLeft: '5 minutes left',
    end: 'Time’s up',
  },
} as const;
