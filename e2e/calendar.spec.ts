import type {Page} from '@playwright/test';
import {
  getButton,
  getVisibleText,
  openTab,
  pressButton,
  signIn,
} from './support/app';
import {openClinicTimes} from './support/booking';
import {expect, test} from './support/fixtures';

async function swipeLeft(page: Page) {
  const session = await page.context().newCDPSession(page);
  for (const x of [340, 300, 240, 180]) {
    await session.send('Input.dispatchTouchEvent', {
      type: x === 340 ? 'touchStart' : 'touchMove',
      touchPoints: [{x, y: 400}],
    });
  }
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
}

test('a swipe, an empty slot and a new client make a booking', async ({
  page,
  practice,
}) => {
  await signIn(page, practice);
  await openTab(page, 'Calendar');
  await expect(page.getByRole('img', {name: /^Now/})).toBeVisible();

  await swipeLeft(page);
  await pressButton(page, 'New appointment, Wed 13 Jan at 11:00');
  await page.getByRole('textbox', {name: 'Client'}).fill('Priya Nair');
  await pressButton(page, 'Add “Priya Nair” as a new client');
  await page.getByRole('radio', {name: '11:15'}).click();
  await pressButton(page, 'Book Wed 13 Jan, 11:15');

  await expect(
    page.getByRole('button', {name: /^Priya Nair, Wed 13 Jan, 11:15–12:15/}),
  ).toBeVisible();
});

test('acceptance check 5: wellbeing limit', async ({page, practice}) => {
  await practice.patch('/limits', {maxAppointmentsPerDay: 2});
  const {clientId} = await practice.createAppointment({time: '10:00'});
  await practice.createAppointment({time: '12:00', clientId});

  await openClinicTimes(page, practice);

  await expect(getButton(page, 'Wednesday 13 January')).toBeEnabled();
  await expect(getButton(page, 'Tuesday 12 January')).toBeDisabled();

  await signIn(page, practice);
  await openTab(page, 'Calendar');

  await pressButton(page, 'New appointment, Tue 12 Jan at 15:00');
  await page.getByRole('textbox', {name: 'Client'}).fill('tom');
  await pressButton(page, 'Tom Whitfield');
  await pressButton(page, 'Book Tue 12 Jan, 15:00');
  await expect(page.getByRole('dialog')).toContainText(
    'Goes over your limit of 2 appointments a day.',
  );
  await pressButton(page, 'Override and book');

  await expect(
    getVisibleText(page, 'Booked for Tue 12 Jan, 15:00'),
  ).toBeVisible();
  const {items} = await practice.get('/appointments');
  expect(items[0].limitOverride).toBe(true);
});

test('an appointment is moved over its own time', async ({page, practice}) => {
  await practice.createAppointment({time: '11:30'});
  await signIn(page, practice);
  await openTab(page, 'Calendar');

  await pressButton(page, /^Tom Whitfield, Tue 12 Jan, 11:30/);
  await pressButton(page, /Move or edit/);
  await page.getByRole('radio', {name: '11:45'}).click();
  await pressButton(page, 'Save changes');
  await expect(getVisibleText(page, 'Appointment saved')).toBeVisible();
  await pressButton(page, 'Back');

  await expect(
    page.getByRole('button', {name: /^Tom Whitfield, Tue 12 Jan, 11:45–12:45/}),
  ).toBeVisible();
});

test('time off is refused over an appointment, then saved and removed', async ({
  page,
  practice,
}) => {
  await practice.createAppointment({time: '10:00'});
  await signIn(page, practice);
  await openTab(page, 'Calendar');
  await pressButton(page, 'Add to your calendar');
  await pressButton(page, 'Add time off');
  await page.getByLabel('Reason (optional)').fill('Dentist');

  await pressButton(page, 'Save');
  await expect(
    getVisibleText(page, 'Overlaps Tom Whitfield, Tue 12 Jan 10:00–11:00.'),
  ).toBeVisible();
  await page.getByRole('switch', {name: 'All day'}).click();
  await pressButton(page, 'Save');
  await pressButton(page, /^Dentist, Tue 12 Jan, 12:00–13:00/);
  await pressButton(page, 'Remove time off');
  await pressButton(page, 'Remove');

  await expect(getVisibleText(page, 'Time off removed')).toBeVisible();
  await expect(page.getByRole('button', {name: /^Dentist/})).toBeHidden();
});
