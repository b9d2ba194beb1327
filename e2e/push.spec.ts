import type {Page} from '@playwright/test';
import {getVisibleText, openDeepLink, signIn} from './support/app';
import {
  CLIENT_DETAILS,
  confirmBooking,
  fillDetails,
  openClinicTimes,
  pickTime,
} from './support/booking';
import {expect, test} from './support/fixtures';
import type {Practice} from './support/practice';

// Only the phone moves to this time, because other specs share the server's clock.
const MONDAY_MORNING = '2027-01-18T07:30:00Z';

const listNotifications = (page: Page) =>
  page.evaluate(() => window.handspan.notifications.shown);

async function signInAndConnect(page: Page, practice: Practice) {
  const registration = page.waitForResponse(/\/api\/device-tokens/, {
    timeout: 60_000,
  });
  await signIn(page, practice);
  await registration;
}

test('acceptance check 3: booking notification', async ({
  page,
  context,
  practice,
}) => {
  await page.clock.setSystemTime(MONDAY_MORNING);
  await signInAndConnect(page, practice);
  const clientPage = await context.newPage();

  await openClinicTimes(clientPage, practice);
  await pickTime(clientPage, 'Monday 18 January', '10:00');
  await fillDetails(clientPage);
  await confirmBooking(clientPage);

  await expect
    .poll(() => listNotifications(page), {timeout: 30_000})
    .toMatchObject([
      {
        title: 'New booking',
        body: 'Nia Bevan · Mon 18 Jan, 10:00 · Sports massage',
      },
    ]);
  await expect(getVisibleText(page, CLIENT_DETAILS.name)).toBeVisible();
});

test('a booking emitted by the stand-in opens from its notification', async ({
  page,
  practice,
}) => {
  await signInAndConnect(page, practice);
  await page.evaluate(() => window.handspan.push.emitBooking());
  await expect.poll(() => listNotifications(page)).toHaveLength(1);

  await openDeepLink(page, (await listNotifications(page))[0]!.url);

  await expect(getVisibleText(page, 'Booked online')).toBeVisible();
});

test('revoking the session signs a connected phone out at once', async ({
  page,
  practice,
}) => {
  await signInAndConnect(page, practice);

  await practice.delete('/account');

  await expect(page.getByRole('button', {name: 'Sign in'})).toBeVisible();
});
