import type {Page} from '@playwright/test';
import {postBooking} from '../support/booking';
import {SERVER_URL} from '../support/environment';
import {expect, test} from '../support/fixtures';
import {setServerClock} from '../support/practice';
import {captureScreen, LONG_NAME} from '../support/screenshots';

// The worker looks for due reminders once a minute.
const DELIVERY_TIMEOUT_MS = 90_000;

/** Returns a function that waits for the recipient's message with a heading, and captures it. */
function createMailCapturer(page: Page, recipient: string) {
  async function findBody(heading: string) {
    const response = await page.request.get(`${SERVER_URL}/dev/mail`, {
      params: {recipient},
      headers: {Accept: 'application/json'},
    });
    return (await response.json()).items
      .map(message => message.htmlBody)
      .find(body => body.includes(`${heading}</h1>`));
  }

  return async (heading: string, name: string) => {
    await expect
      .poll(() => findBody(heading), {timeout: DELIVERY_TIMEOUT_MS})
      .toBeDefined();
    await page.setContent(await findBody(heading));
    await captureScreen(page, `mail-${name}`, {isFullPage: true});
  };
}

test('e-mails about a booking', async ({page, request, practice}) => {
  const email = `nia.${practice.id}@example.com`;
  const captureClientMail = createMailCapturer(page, email);
  const captureTherapistMail = createMailCapturer(page, practice.email);

  const {manageUrl} = await postBooking(
    request,
    practice,
    '2027-01-15T10:00:00Z',
    {email, name: LONG_NAME},
  );
  await captureClientMail('You’re booked in', 'confirmation');
  await captureClientMail('Before your massage', 'intake');
  await captureTherapistMail('New booking', 'new-booking');

  await request.post(`${manageUrl}/move`, {
    data: {start: '2027-01-13T11:00:00Z'},
  });
  await captureClientMail('Your appointment has changed', 'moved');
  await captureTherapistMail('Booking moved', 'booking-moved');

  await setServerClock(request, '2027-01-12T11:01:00Z');
  await captureClientMail('See you soon', 'reminder');

  await request.post(`${manageUrl}/cancel`);
  await captureClientMail('Your appointment is cancelled', 'cancelled');
  await captureTherapistMail('Booking cancelled', 'booking-cancelled');
});

test('the receipt e-mail', async ({page, practice}) => {
  const email = `tom.${practice.id}@example.com`;
  const client = await practice.createClient({email});
  const appointment = await practice.createAppointment({clientId: client.id});
  const payment = await practice.post('/payments', {
    appointmentId: appointment.id,
    amountPence: 5500,
    method: 'cash',
  });
  await practice.post(`/payments/${payment.id}/receipt/send`);
  await createMailCapturer(page, email)('Your receipt', 'receipt');
});

test('the password reset e-mail', async ({page, request, practice}) => {
  const {email} = practice;
  await request.post(`${SERVER_URL}/auth/password-reset`, {data: {email}});
  await createMailCapturer(page, email)('Reset your password', 'reset');
});
