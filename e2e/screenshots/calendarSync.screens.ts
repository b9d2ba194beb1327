import {fillField, getVisibleText, pressButton, signIn} from '../support/app';
import {
  connectWorkCalendar,
  DEV_CALENDAR_URL,
  revokeCalendar,
  submitCalendarAccount,
} from '../support/calendarSync';
import {test} from '../support/fixtures';
import {captureScreen} from '../support/screenshots';
import {openSetting} from '../support/settings';

test('calendar sync', async ({page, request, practice}) => {
  await signIn(page, practice);
  await openSetting(page, 'Calendar sync');
  await getVisibleText(page, 'Never double-book').waitFor();
  await captureScreen(page, 'calendar-sync');

  await pressButton(page, 'Nextcloud');
  await submitCalendarAccount(page, practice.email, 'wrong');
  await getVisibleText(page, 'was refused').waitFor();
  await captureScreen(page, 'calendar-sync-form');
  await submitCalendarAccount(page, practice.email, 'app-password');
  await getVisibleText(page, 'Choose a calendar').waitFor();
  await captureScreen(page, 'calendar-sync-choice');
  await connectWorkCalendar(page);
  await getVisibleText(page, 'Last synced').waitFor();
  await captureScreen(page, 'calendar-sync-connected', {includesToast: true});

  await revokeCalendar(request, practice.email);
  await pressButton(page, 'Sync now');
  await getVisibleText(page, 'Calendar disconnected').waitFor();
  await captureScreen(page, 'calendar-sync-revoked');

  await pressButton(page, 'Remove calendar');
  await pressButton(page, 'Disconnect');
  await pressButton(page, 'Google Calendar');
  await fillField(
    page,
    'Private calendar address',
    `${DEV_CALENDAR_URL}/private.ics`,
  );
  await pressButton(page, 'Connect');
  await page.getByRole('switch', {name: /^Private calendar link/}).click();
  await getVisibleText(page, 'Copy calendar link').waitFor();
  await captureScreen(page, 'calendar-sync-feed');
});
