import {fireEvent, screen} from '@testing-library/react-native';
import type {FakePhone} from '../../../test/fakePhone';
import {
  createPhoneWithUnpaidVisit,
  openTakePayment,
  SHEET_URL,
} from '../../../test/payments';
import {
  advanceTime,
  pressControl,
  setServerReachable,
} from '../../../test/renderApp';
import {ServerError} from '../../../test/ServerError';
import type {PaymentResponse} from '../../api/generated';

const POLLING_WAIT_MS = 2000;

async function updateLatestPayment(
  phone: FakePhone,
  changes: Partial<PaymentResponse>,
) {
  Object.assign(phone.server.data.payments[0], changes);
  await advanceTime(POLLING_WAIT_MS);
}

function listPaymentBodies(phone: FakePhone) {
  return phone.server.listRequests('POST /payments').map(({body}) => body);
}

function refusePayments(phone: FakePhone, error: ServerError) {
  phone.server.addRoute('POST /payments', () => {
    throw error;
  });
}

const ALREADY_PAID_ERROR = new ServerError(409, {
  code: 'already_paid',
  message: '£55.00 has already been paid for this visit.',
});

test('an edited amount is sent as exact pence', async () => {
  const phone = createPhoneWithUnpaidVisit();
  await openTakePayment(phone);

  fireEvent.changeText(screen.getByLabelText('Amount'), '64.35');
  await pressControl(/Cash/, 'radio');
  await pressControl('Record £64.35 as paid');

  expect(listPaymentBodies(phone)).toEqual([
    {appointmentId: 'a1', amountPence: 6435, method: 'cash'},
  ]);
  expect(screen.getByText('£64.35 paid')).toBeVisible();
});

test('text that is no amount is not sent', async () => {
  const phone = createPhoneWithUnpaidVisit();
  await openTakePayment(phone);

  fireEvent.changeText(screen.getByLabelText('Amount'), '5.5.5');
  await pressControl(/^Charge/);

  expect(screen.getByText('Enter an amount like 55 or 64.35.')).toBeVisible();
  expect(listPaymentBodies(phone)).toEqual([]);
});

test('an amount that the server refuses stays, with the reason', async () => {
  const phone = createPhoneWithUnpaidVisit();
  const message = 'The smallest payment is 30p.';
  refusePayments(
    phone,
    new ServerError(422, {
      code: 'invalid_input',
      message,
      fields: {amountPence: message},
    }),
  );
  await openTakePayment(phone);

  fireEvent.changeText(screen.getByLabelText('Amount'), '0.29');
  await pressControl('Charge £0.29');

  expect(screen.getByText(message)).toBeVisible();
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('0.29');
});

test('the last method used is preselected', async () => {
  await openTakePayment(createPhoneWithUnpaidVisit());
  await pressControl(/Bank transfer/, 'radio');
  await pressControl('Record £55.00 as paid');
  await pressControl('Close');

  await pressControl(/^Take payment/);

  expect(screen.getByRole('radio', {name: /Bank transfer/})).toBeChecked();
});

test('the sheet closes when the server reports the card as paid', async () => {
  const phone = createPhoneWithUnpaidVisit();
  phone.paymentSheet.openSheet.mockReturnValue(new Promise(() => {}));
  await openTakePayment(phone);
  await pressControl('Charge £55.00');

  await updateLatestPayment(phone, {status: 'paid'});

  expect(phone.paymentSheet.openSheet).toHaveBeenCalledWith(SHEET_URL);
  expect(phone.paymentSheet.closeSheet).toHaveBeenCalledTimes(1);
  expect(screen.getByText('£55.00 paid')).toBeVisible();
});

test('closing the sheet does not count as paying', async () => {
  await openTakePayment(createPhoneWithUnpaidVisit());

  await pressControl('Charge £55.00');

  expect(screen.getByText('The card payment isn’t finished')).toBeVisible();
});

test('a declined card shows the reason and offers a retry', async () => {
  const phone = createPhoneWithUnpaidVisit();
  await openTakePayment(phone);
  await pressControl('Charge £55.00');

  await updateLatestPayment(phone, {
    status: 'failed',
    failureReason: 'card declined',
  });

  expect(screen.getByText('Payment failed: card declined')).toBeVisible();
  expect(
    screen.getByRole('button', {name: 'Try again · £55.00'}),
  ).toBeEnabled();
});

test('a payment by QR code is noticed without a tap', async () => {
  const phone = createPhoneWithUnpaidVisit();
  await openTakePayment(phone);
  await pressControl('QR code');
  screen.getByRole('img', {name: 'QR code for the payment'});

  await updateLatestPayment(phone, {status: 'paid'});

  expect(screen.getByText('£55.00 paid')).toBeVisible();
  expect(phone.paymentSheet.openSheet).not.toHaveBeenCalled();
});

test.each([
  ['Take extra payment', [undefined, true]],
  ['Cancel', [undefined]],
])(
  'answering “%s” for a paid visit sends confirmExtra as %j',
  async (answer, expectedValues) => {
    const phone = createPhoneWithUnpaidVisit();
    refusePayments(phone, ALREADY_PAID_ERROR);
    await openTakePayment(phone);
    await pressControl('Charge £55.00');

    await pressControl(answer);

    expect(listPaymentBodies(phone).map(body => body.confirmExtra)).toEqual(
      expectedValues,
    );
  },
);

test('a retry of a card that was paid meanwhile offers no extra charge', async () => {
  const phone = createPhoneWithUnpaidVisit();
  await openTakePayment(phone);
  await pressControl('Charge £55.00');
  phone.server.addRoute('POST /payments', () => {
    phone.server.data.payments[0].status = 'paid';
    throw ALREADY_PAID_ERROR;
  });

  await pressControl('Charge £55.00');

  expect(screen.getByText('£55.00 paid')).toBeVisible();
  expect(screen.queryByText(/Take an extra/)).toBeNull();
});

test('without a processor, card is disabled and cash is selected', async () => {
  const phone = createPhoneWithUnpaidVisit();
  phone.server.practice.cardPaymentsEnabled = false;

  await openTakePayment(phone);

  expect(screen.getByRole('radio', {name: /aren’t set up/})).toBeDisabled();
  expect(screen.getByRole('radio', {name: /Cash/})).toBeChecked();
});

test('offline, the button is disabled', async () => {
  const phone = createPhoneWithUnpaidVisit();
  await openTakePayment(phone);

  await setServerReachable(phone, false);

  expect(
    screen.getByRole('button', {name: 'Charge £55.00: Needs connection'}),
  ).toBeDisabled();
});

test('an amount below the price warns that it settles the visit', async () => {
  await openTakePayment(createPhoneWithUnpaidVisit());

  fireEvent.changeText(screen.getByLabelText('Amount'), '30');

  expect(screen.getByText('£25.00 under the price')).toBeVisible();
});

test('a processor outage stays on screen with its instructions', async () => {
  const phone = createPhoneWithUnpaidVisit();
  const message = 'Try again in a few minutes.';
  refusePayments(
    phone,
    new ServerError(503, {code: 'processor_unavailable', message}),
  );
  await openTakePayment(phone);

  await pressControl('Charge £55.00');

  expect(screen.getByText('Nothing was recorded')).toBeVisible();
  expect(screen.getByText(message)).toBeVisible();
});

test('Pay later leads to rebooking with the amount still due', async () => {
  await openTakePayment(createPhoneWithUnpaidVisit());

  await pressControl('Pay later');

  expect(screen.getByText(/£55.00 still to pay/)).toBeVisible();
});

test('offline, Pay later returns to Today', async () => {
  const phone = createPhoneWithUnpaidVisit();
  await openTakePayment(phone);
  await setServerReachable(phone, false);

  await pressControl('Pay later');

  expect(screen.getByText('Morning, Maya')).toBeVisible();
});
