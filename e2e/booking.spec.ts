import type {Page} from '@playwright/test';
import {expectNoAxeViolations} from './support/accessibility';
import {getButton, pressButton} from './support/app';
import {
  CLIENT_DETAILS,
  confirmBooking,
  fillDetails,
  openClinicTimes,
  pickTime,
  postBooking,
  visitClientPages,
} from './support/booking';
import {expect, test} from './support/fixtures';
import type {Practice} from './support/practice';

const FRIDAY = 'Friday 15 January';

async function openFilledDetails(page: Page, practice: Practice) {
  await openClinicTimes(page, practice);
  await pickTime(page, FRIDAY, '10:00');
  await fillDetails(page);
}

test('acceptance check 4: buffer', async ({page, practice}) => {
  await practice.createAppointment({
    date: '2027-01-15',
    time: '10:00',
    locationId: practice.homeVisit.id,
    address: '3 Mill Lane',
  });
  await openClinicTimes(page, practice);

  await pressButton(page, FRIDAY);

  await expect(getButton(page, '11:30')).toBeVisible();
  await expect(page.getByRole('button', {name: /11:00|11:15/})).toHaveCount(0);
});

test('Back returns through the steps and keeps the typed details', async ({
  page,
  practice,
}) => {
  await openFilledDetails(page, practice);

  await page.goBack();
  await expect(getButton(page, 'Continue with 10:00')).toBeVisible();
  await page.goBack();
  await page.getByRole('link', {name: 'Home visit'}).click();
  await pickTime(page, FRIDAY, '11:00');

  await expect(page.getByLabel('Full name')).toHaveValue(CLIENT_DETAILS.name);
});

test('a taken time refreshes the slots and keeps the typed details', async ({
  page,
  practice,
}) => {
  await openFilledDetails(page, practice);
  await practice.createAppointment({date: '2027-01-15', time: '10:00'});

  await pressButton(page, 'Confirm booking');

  await expect(page.getByRole('alert')).toContainText(
    'That time was just taken',
  );
  await expect(getButton(page, '10:00')).toHaveCount(0);
  await pickTime(page, FRIDAY, '11:15');
  await confirmBooking(page);
});

test('a refused phone number is explained at its field', async ({
  page,
  practice,
}) => {
  await openFilledDetails(page, practice);
  await page.getByLabel('Phone').fill('07700 90012');

  await pressButton(page, 'Confirm booking');

  await expect(page.getByLabel('Phone')).toHaveAccessibleDescription(
    /Enter a phone number like/,
  );
});

test('a booking whose response was lost is confirmed on retry', async ({
  page,
  practice,
}) => {
  await openFilledDetails(page, practice);
  await page.route(
    '**/appointments',
    route => route.fetch().then(() => route.abort()),
    {times: 1},
  );
  await pressButton(page, 'Confirm booking');
  await page.getByText('We couldn’t get through').waitFor();

  await page.reload();
  await confirmBooking(page);

  expect((await practice.get('/events')).items).toHaveLength(1);
});

test('a client moves the appointment with the private link', async ({
  page,
  request,
  practice,
}) => {
  const booking = await postBooking(request, practice, '2027-01-15T10:00:00Z');
  await page.goto(booking.manageUrl);

  await page.getByRole('link', {name: 'Change time'}).click();
  await expect(page.getByRole('heading', {name: FRIDAY})).toBeVisible();
  await pressButton(page, 'Next month');
  await pickTime(page, 'Tuesday 2 February', '14:00');

  await expect(page.getByText('Your appointment has moved')).toBeVisible();
  await expect(page.getByText('14:00 to 15:00')).toBeVisible();
});

test('the heaviest first load is within 100 KB and 6 requests', async ({
  page,
  practice,
}) => {
  await page.goto(`${practice.bookingUrl}?locationId=${practice.clinic.id}`);
  await page.evaluate(() => document.fonts.ready);
  const requests = await page.requests();

  const sizes = await Promise.all(requests.map(request => request.sizes()));

  // Headless Chromium does not fetch the icon, which is the sixth request.
  expect(requests.length).toBeLessThanOrEqual(5);
  expect(
    sizes.reduce((total, size) => total + size.responseBodySize, 0),
  ).toBeLessThan(99_000);
});

test.describe('in a browser set to New York', () => {
  test.use({timezoneId: 'America/New_York'});

  test('days and times are the therapist’s', async ({page, practice}) => {
    await openClinicTimes(page, practice);
    await pickTime(page, FRIDAY, '09:00');
    await fillDetails(page);

    await confirmBooking(page);

    expect((await practice.get('/events')).items).toMatchObject([
      {start: '2027-01-15T09:00:00Z'},
    ]);
  });
});

test('the pages have no axe violations on a phone or a desktop, light or dark', async ({
  page,
  practice,
}) => {
  test.slow();
  await visitClientPages(page, practice, name =>
    expectNoAxeViolations(page, name),
  );
});
