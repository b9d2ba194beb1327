import {readFile} from 'node:fs/promises';
import {getVisibleText, pressButton, signIn} from './support/app';
import {expect, test} from './support/fixtures';
import {openTakePayment, openTakings, submitTestCard} from './support/payments';

test('acceptance check 8: failed payment', async ({page, practice}) => {
  const {clientId} = await openTakePayment(page, practice);
  await pressButton(page, 'Charge £55.00');

  await submitTestCard(page, 'Declined');

  await expect(
    getVisibleText(page, 'Payment failed: card declined'),
  ).toBeVisible();
  const {payments} = await practice.get(`/clients/${clientId}/record`);
  expect(payments).toMatchObject([
    {status: 'failed', failureReason: 'card declined'},
  ]);

  await pressButton(page, 'Try again · £55.00');
  await submitTestCard(page, 'Approved');

  await expect(getVisibleText(page, '£55.00 paid')).toBeVisible();
});

test('a payment on the client’s own phone leads to the receipt', async ({
  page,
  context,
  practice,
}) => {
  await openTakePayment(page, practice);
  const paymentResponse = page.waitForResponse(/\/api\/payments$/);
  await pressButton(page, 'QR code');
  const clientPage = await context.newPage();
  await clientPage.goto((await (await paymentResponse).json()).sheetUrl);

  await pressButton(clientPage, 'Pay £55.00');
  const download = page.waitForEvent('download');
  await pressButton(page, 'Share');

  expect((await download).suggestedFilename()).toBe('Receipt 0001.pdf');
});

test('recording cash and rebooking take three taps', async ({
  page,
  practice,
}) => {
  const {clientId} = await openTakePayment(page, practice);

  await page.getByRole('radio', {name: /Cash/}).click();
  await pressButton(page, 'Record £55.00 as paid');
  await pressButton(page, 'Book 9 Feb');

  await expect(
    getVisibleText(page, 'Tom is booked for Tue 9 Feb, 10:00'),
  ).toBeVisible();
  const {appointments} = await practice.get(`/clients/${clientId}/record`);
  expect(appointments).toMatchObject([
    {status: 'booked', start: '2027-02-09T10:00:00Z'},
    {status: 'completed', paymentState: 'paid'},
  ]);
});

test('the week’s takings export as CSV', async ({page, practice}) => {
  const {id: appointmentId} = await practice.createAppointment();
  await practice.post('/payments', {
    appointmentId,
    amountPence: 6435,
    method: 'cash',
  });
  await signIn(page, practice);
  await openTakings(page);

  const download = page.waitForEvent('download');
  await pressButton(page, 'Export CSV');

  expect(await readFile(await (await download).path(), 'utf8')).toContain(
    '2027-01-12,Payment,1,Tom Whitfield,Sports massage,2027-01-12,Cash,64.35',
  );
});
