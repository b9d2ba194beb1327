import {screen} from '@testing-library/react-native';
import {
  buildPayment,
  createPhoneWithUnpaidVisit,
  openPaymentsTab,
} from '../../../test/payments';
import {pressControl} from '../../../test/renderApp';
import type {PaymentResponse} from '../../api/generated';

async function openPayment(fields: Partial<PaymentResponse>) {
  const phone = createPhoneWithUnpaidVisit({paymentState: 'paid'});
  phone.server.data.payments.push(buildPayment(fields));
  await openPaymentsTab(phone);
  await pressControl(/12 Jan 2027/);
  return phone;
}

test('a card payment is refunded after a confirmation', async () => {
  await openPayment({method: 'card'});

  await pressControl('Refund to card');
  await pressControl('Refund £55.00');

  expect(screen.getByText('Refunded')).toBeVisible();
});

test('a cancelled confirmation refunds nothing', async () => {
  const phone = await openPayment({method: 'card'});

  await pressControl('Refund to card');
  await pressControl('Cancel');

  expect(phone.server.listRequests('POST /payments/p1/refund')).toEqual([]);
});

test('a payment entered by mistake loses its receipt', async () => {
  await openPayment({method: 'cash'});

  await pressControl(/Entered by mistake/);
  await pressControl('Remove payment');

  expect(screen.getByText('Entered by mistake')).toBeVisible();
  expect(screen.queryByText('Share receipt')).toBeNull();
});

test('the client’s totals leave out refunded and failed payments', async () => {
  const phone = createPhoneWithUnpaidVisit();
  phone.server.data.payments.push(
    buildPayment({id: 'p1', amountPence: 4000}),
    buildPayment({id: 'p2', status: 'refunded'}),
    buildPayment({id: 'p3', status: 'failed', method: 'card'}),
  );

  await openPaymentsTab(phone);

  expect(screen.getByLabelText('Total paid £40')).toBeVisible();
  expect(screen.getByLabelText('Amount due £55')).toBeVisible();
});
