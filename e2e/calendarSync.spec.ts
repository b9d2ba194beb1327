import {
  fillField,
  getButton,
  getVisibleText,
  openTab,
  pressButton,
  signIn,
} from './support/app';
import {openClinicTimes} from './support/booking';
import {
  addExternalEvent,
  connectWorkCalendar,
  DEV_CALENDAR_URL,
  revokeCalendar,
  submitCalendarAccount,
} from './support/calendarSync';
import {expect, test} from './support/fixtures';
import {openSetting} from './support/settings';

const GREY = 'rgb(236, 239, 242)';

test('acceptance check 9: calendar sync', async ({
  page,
  context,
  request,
  practice,
}) => {
  const bookingPage = await context.newPage();
  await openClinicTimes(bookingPage, practice);
  await pressButton(bookingPage, 'Tuesday 12 January');
  await expect(getButton(bookingPage, '14:00')).toBeVisible();
  await signIn(page, practice);
  await openSetting(page, 'Calendar sync');
  await pressButton(page, 'Another CalDAV calendar');
  await submitCalendarAccount(page, practice.email, 'app-password');
  await connectWorkCalendar(page);

  await addExternalEvent(request, practice.email, '14:00', '15:00');
  await pressButton(page, 'Sync now');
  await pressButton(page, 'Back');
  await openTab(page, 'Calendar');

  await expect(
    getButton(page, /^Busy, .*14:00–15:00, From your calendar/),
  ).toHaveCSS('background-color', GREY);
  await openClinicTimes(bookingPage, practice);
  await pressButton(bookingPage, 'Tuesday 12 January');
  await expect(getButton(bookingPage, '15:00')).toBeVisible();
  await expect(getButton(bookingPage, '14:00')).toBeHidden();
});

test('a revoked calendar is reconnected from Today', async ({
  page,
  request,
  practice,
}) => {
  await practice.post('/calendar/connect', {
    url: DEV_CALENDAR_URL,
    username: practice.email,
    password: 'old-password',
    calendarUrl: `${DEV_CALENDAR_URL}/work/`,
  });
  await revokeCalendar(request, practice.email);
  await practice.post('/calendar/sync');
  await signIn(page, practice);

  await pressButton(page, /^Calendar disconnected — reconnect/);
  await fillField(page, 'App password', 'new-password');
  await pressButton(page, 'Continue');
  await connectWorkCalendar(page);

  await expect(getVisibleText(page, 'No appointments today')).toBeVisible();
  await expect(getVisibleText(page, 'Calendar disconnected')).toBeHidden();
});
