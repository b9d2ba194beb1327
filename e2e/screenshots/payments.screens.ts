import {
  disconnectServer,
  getVisibleText,
  openTab,
  pressButton,
  reconnectServer,
  setAppStatus,
  signIn,
} from '../support/app';
import {test} from '../support/fixtures';
import {
  openClientPayments,
  openTakePayment,
  openTakings,
  submitTestCard,
} from '../support/payments';
import {captureScreen, LONG_NAME} from '../support/screenshots';

test('take payment', async ({page, practice}) => {
  await openTakePayment(page, practice);
  await captureScreen(page, 'payment-take');

  await pressButton(page, 'Charge £55.00');
  await page
    .getByTitle('Payment sheet')
    .contentFrame()
    .getByText('Test mode')
    .waitFor();
  await captureScreen(page, 'payment-sheet');

  await submitTestCard(page, 'Declined');
  await getVisibleText(page, 'Payment failed').waitFor();
  await captureScreen(page, 'payment-failed');

  await pressButton(page, 'QR code');
  await getVisibleText(page, 'Waiting for the payment').waitFor();
  await captureScreen(page, 'payment-qr');

  await pressButton(page, 'Pay another way');
  await page.getByRole('radio', {name: /Cash/}).click();
  await pressButton(page, 'Record £55.00 as paid');
  await getVisibleText(page, 'In 4 weeks').waitFor();
  await captureScreen(page, 'payment-paid');
});

test('take payment offline, with a long name', async ({page, practice}) => {
  const {id: appointmentId} = await openTakePayment(page, practice, LONG_NAME);
  await page.getByLabel('Amount', {exact: true}).fill('4999.99');
  await disconnectServer(page);
  await getVisibleText(page, 'Needs connection').waitFor();
  await captureScreen(page, 'payment-offline');

  await practice.post('/payments', {
    appointmentId,
    amountPence: 5500,
    method: 'cash',
  });
  await reconnectServer(page);
  await pressButton(page, 'Charge £4,999.99');
  await getVisibleText(page, 'Take an extra').waitFor();
  await captureScreen(page, 'payment-extra');
});

test('paying later, and a refund', async ({page, practice}) => {
  const {id: appointmentId} = await openTakePayment(page, practice, LONG_NAME);
  await pressButton(page, 'Pay later');
  await getVisibleText(page, 'In 4 weeks').waitFor();
  await captureScreen(page, 'payment-later');
  await pressButton(page, 'Close');
  await captureScreen(page, 'payment-client-unpaid', {
    scrollTarget: page.getByRole('tab', {name: 'Payments'}),
  });

  await practice.post('/payments', {
    appointmentId,
    amountPence: 499_999,
    method: 'cash',
  });
  await setAppStatus(page, 'active');
  await pressButton(page, /Cash.*Paid/);
  await captureScreen(page, 'payment-corrections', {
    scrollTarget: getVisibleText(page, /^Receipt no/),
  });
  await pressButton(page, /^Mark as refunded/);
  await pressButton(page, 'Record refund');
  await getVisibleText(page, 'Date refunded').waitFor();
  await captureScreen(page, 'payment-refunded', {
    scrollTarget: getVisibleText(page, /^£4,999.99$/).last(),
  });
});

test('payment history and takings', async ({page, sampleAccount}) => {
  await signIn(page, sampleAccount);
  await openClientPayments(page, 'Adaeze Okafor');
  await getVisibleText(page, 'Total paid').waitFor();
  await captureScreen(page, 'payment-client-tab');

  await page
    .getByRole('button', {name: /£\d+ ?Paid/})
    .first()
    .click();
  await getVisibleText(page, 'Share receipt').waitFor();
  await captureScreen(page, 'payment-detail');

  await pressButton(page, 'Back');
  await openTakings(page);
  await pressButton(page, 'Previous period');
  await getVisibleText(page, 'By method').waitFor();
  await page.getByRole('img', {name: /^Mon 4 Jan/}).click();
  await getVisibleText(page, /^\w+ \d+ Jan: £\d+$/).waitFor();
  await captureScreen(page, 'takings-week');

  await openTab(page, 'Month');
  await getVisibleText(page, 'By method').waitFor();
  await captureScreen(page, 'takings-month');

  await openTab(page, 'Tax year');
  await getVisibleText(page, 'By method').waitFor();
  await captureScreen(page, 'takings-tax-year');

  await captureScreen(page, 'takings-lists', {
    scrollTarget: getVisibleText(page, 'Unpaid visits'),
  });
});

test('empty takings', async ({page, practice}) => {
  await signIn(page, practice);
  await openTakings(page);
  await getVisibleText(page, 'No takings in this period').waitFor();
  await captureScreen(page, 'takings-empty');
});
