import {
  disconnectServer,
  getVisibleText,
  pressButton,
  setAppStatus,
  signIn,
} from '../support/app';
import {postBooking} from '../support/booking';
import {test} from '../support/fixtures';
import {captureScreen, LONG_NAME} from '../support/screenshots';

test('notifications', async ({page, sampleAccount}) => {
  await signIn(page, sampleAccount);
  await page.evaluate(() => {
    window.handspan.notifications.permission = 'denied';
  });
  await setAppStatus(page, 'active');
  await getVisibleText(page, 'Notifications are off').waitFor();
  await captureScreen(page, 'notifications-banner');

  await pressButton(page, /^Notifications, \d+ unread/);
  await getVisibleText(page, 'Earlier').waitFor();
  await captureScreen(page, 'notifications');

  await pressButton(page, 'Notification settings');
  await captureScreen(page, 'notification-settings');
});

test('notifications when empty and offline', async ({
  page,
  request,
  practice,
}) => {
  await signIn(page, practice);
  await pressButton(page, 'Notifications');
  await getVisibleText(page, 'Nothing new yet').waitFor();
  await captureScreen(page, 'notifications-empty');

  const {manageUrl} = await postBooking(
    request,
    practice,
    '2027-01-15T10:00:00Z',
    {name: LONG_NAME},
  );
  await request.post(`${manageUrl}/cancel`);
  await getVisibleText(page, 'Booking cancelled').waitFor();
  await disconnectServer(page);
  await getVisibleText(page, 'Offline').waitFor();
  await captureScreen(page, 'notifications-offline');
});
