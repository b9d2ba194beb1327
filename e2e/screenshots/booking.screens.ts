import {pressButton} from '../support/app';
import {
  confirmBooking,
  fillDetails,
  openClinicTimes,
  pickTime,
  visitClientPages,
} from '../support/booking';
import {SERVER_URL} from '../support/environment';
import {test} from '../support/fixtures';
import {createAccount, setServerClock, TODAY} from '../support/practice';
import {captureScreen, LONG_NAME} from '../support/screenshots';

test('booking and manage pages', async ({page, practice}) => {
  await visitClientPages(page, practice, name =>
    captureScreen(page, name, {isFullPage: true}),
  );
});

test('a taken time, a late change and long names', async ({
  page,
  request,
  practice,
}) => {
  const capturePage = (name: string) =>
    captureScreen(page, name, {isFullPage: true});
  await practice.patch('/account', {
    displayName: LONG_NAME,
    practiceName: LONG_NAME,
    phone: '07700 900001',
  });
  await openClinicTimes(page, practice);
  await pickTime(page, 'Tuesday 12 January', '15:00');
  await fillDetails(page);
  await practice.createAppointment({time: '15:00'});
  await pressButton(page, 'Confirm booking');
  await page.getByText('Please pick another').waitFor();
  await capturePage('booking-time-taken');

  await pickTime(page, 'Tuesday 12 January', '13:00');
  await page.route('**/appointments', route => route.abort(), {times: 1});
  await pressButton(page, 'Confirm booking');
  await page.getByText('Check your connection').waitFor();
  await capturePage('booking-offline');

  await confirmBooking(page);
  await page.goto(page.url().split('?')[0]);
  await capturePage('booking-manage-late');
  await page.getByRole('link', {name: 'Cancel appointment'}).click();
  await capturePage('booking-cancel-late');

  await setServerClock(request, `${TODAY}T18:00:00Z`);
  await page.reload();
  await page.getByText('This appointment has passed').waitFor();
  await capturePage('booking-passed');
});

test('a practice that is not set up', async ({page, request}) => {
  await page.goto((await createAccount(request)).bookingUrl);
  await captureScreen(page, 'booking-not-set-up');
});

test('a refused request', async ({page}) => {
  await page.goto(`${SERVER_URL}/auth/sign-in`);
  await captureScreen(page, 'page-error');
});
