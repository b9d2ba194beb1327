export const calendar = {
  day: 'Day',
  week: 'Week',

  returnToToday: 'Back to today',
  jumpToDate: '{{month}}: go to a date',
  goToDate: 'Go to a date',
  previousMonth: 'Previous month',
  nextMonth: 'Next month',
  addTitle: 'Add to your calendar',
  newAppointment: 'New appointment',
  addTimeOff: 'Add time off',
  allTimeOff: 'See all time off',
  emptySlot: 'New appointment, {{day}} at {{time}}',
  currentTime: 'Now, {{time}}',
  travel: 'Travel',
  timeOff: 'Time off',
  busy: 'Busy',
  external: 'From your calendar',
  externalDetails:
    'This event comes from your connected calendar, so clients can’t book over it. To change it, open that calendar.',
  load: {
    none: 'nothing booked',
    minutes: '{{booked}} booked',
    minutesOfLimit: '{{booked}} of {{limit}} booked',
    countOfLimit: '{{booked}} of {{limit}} appointments',
  },
} as const;
