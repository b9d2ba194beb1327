import {expect, type APIRequestContext, type Page} from '@playwright/test';
import {pressButton} from './app';
import type {Practice} from './practice';

export const CLIENT_DETAILS = {
  name: 'Nia Bevan',
  email: 'nia@example.com',
  phone: '07700 900456',
};

export async function openClinicTimes(page: Page, practice: Practice) {
  await page.goto(practice.bookingUrl);
  await page.getByRole('link', {name: 'Walcot Clinic'}).click();
}

export async function pickTime(page: Page, day: string, time: string) {
  await pressButton(page, day);
  await pressButton(page, time);
  await pressButton(page, new RegExp(`^(Continue with|Move to) ${time}`));
}

export async function fillDetails(page: Page, phone = CLIENT_DETAILS.phone) {
  await page.getByLabel('Full name').fill(CLIENT_DETAILS.name);
  await page.getByLabel('Email').fill(CLIENT_DETAILS.email);
  await page.getByLabel('Phone').fill(phone);
}

export async function confirmBooking(page: Page) {
  await pressButton(page, 'Confirm booking');
  await expect(page.getByText('You’re booked in')).toBeVisible();
}

/** Books through the public API, and returns the confirmation. */
export async function postBooking(
  request: APIRequestContext,
  practice: Practice,
  start: string,
  fields: object = {},
) {
  const response = await request.post(`${practice.bookingUrl}/appointments`, {
    data: {
      serviceId: practice.service.id,
      locationId: practice.clinic.id,
      start,
      ...CLIENT_DETAILS,
      ...fields,
    },
  });
  await expect(response).toBeOK();
  return response.json();
}

/** Opens each state of the clients' pages in turn, and calls `onState` with its name. */
export async function visitClientPages(
  page: Page,
  practice: Practice,
  onState: (name: string) => Promise<void>,
) {
  async function reportState(name: string, text: string) {
    await page.getByText(text).filter({visible: true}).first().waitFor();
    await page.waitForLoadState();
    await onState(name);
  }
  const openLink = (name: string) => page.getByRole('link', {name}).click();

  await practice.post('/services', {
    name: 'Back, neck and shoulders',
    durationMin: 30,
    pricePence: 3550,
  });
  await page.goto(practice.bookingUrl);
  await reportState('booking-service', 'What would you like');
  await openLink('Sports massage');
  await reportState('booking-location', 'Where would you like');
  await openLink('Home visit');
  await pressButton(page, 'Tuesday 19 January');
  await pressButton(page, '09:30');
  await reportState('booking-time', 'Continue with 09:30');
  await pressButton(page, 'Continue with 09:30');
  await fillDetails(page);
  await pressButton(page, 'Confirm booking');
  await reportState('booking-details', 'Enter the address');
  await page.getByLabel('Address for your visit').fill('8 Sydney Place');
  await confirmBooking(page);
  await reportState('booking-confirmed', 'Add to calendar');
  await openLink('Change time');
  await reportState('booking-move', 'January 2027');
  await openLink('Keep it');
  await openLink('Cancel appointment');
  await reportState('booking-cancel', 'Cancel this appointment?');
  await pressButton(page, 'Yes, cancel it');
  await reportState('booking-cancelled', 'Your appointment is cancelled');

  await practice.post('/busy-blocks', {
    start: '2027-01-12T00:00:00Z',
    end: '2027-03-20T00:00:00Z',
  });
  await openLink('Book another time');
  await openLink('Sports massage');
  await openLink('Walcot Clinic');
  await reportState('booking-no-times', 'No times available');
  await practice.setSubscriptionStatus('inactive');
  await page.reload();
  await reportState('booking-unavailable', 'Online booking is unavailable');
  await page.goto(`${practice.bookingUrl}-unknown`);
  await reportState('booking-not-found', 'We can’t find that page');
}
