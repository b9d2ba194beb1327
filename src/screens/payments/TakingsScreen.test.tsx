import {screen} from '@testing-library/react-native';
import {NOW} from '../../../test/factories';
import {createFakePhone} from '../../../test/fakePhone';
import {
  launchSignedInApp,
  pressControl,
  setServerReachable,
} from '../../../test/renderApp';
import type {Takings} from '../../api/generated';

const TAKINGS: Takings = {
  firstDate: '2027-01-11',
  lastDate: '2027-01-17',
  receivedPence: 16500,
  refundedPence: 5500,
  netPence: 11000,
  paymentCount: 3,
  hasEarlierPayments: true,
  buckets: [],
  methodTotals: [],
  latestEntries: [
    {
      type: 'payment',
      paymentId: 'p1',
      clientId: 'c1',
      clientName: 'Tom Whitfield',
      serviceName: 'Sports massage',
      visitStart: NOW,
      method: 'cash',
      receiptNumber: 1,
      amountPence: 5500,
      occurredAt: NOW,
    },
  ],
  unpaid: {visitCount: 0, totalPence: 0, latestVisits: []},
};

async function openTakings() {
  const phone = createFakePhone();
  phone.server.addRoute('GET /takings', () => TAKINGS);
  await launchSignedInApp(phone);
  await pressControl('Settings', 'tab');
  await pressControl(/^Takings/);
  return phone;
}

test('the total is net, and names the refunds', async () => {
  await openTakings();

  expect(screen.getByText('£110')).toBeVisible();
  expect(screen.getByText('3 payments, less £55 refunded')).toBeVisible();
});

test('the export covers the period on screen', async () => {
  const phone = await openTakings();
  await pressControl('Tax year', 'tab');
  await pressControl('Previous period');

  await pressControl('Export CSV');

  expect(phone.sharing.shareDownload).toHaveBeenCalledWith(
    expect.objectContaining({
      url: 'https://handspan.test/takings/csv?period=tax_year&periodsAgo=1',
    }),
  );
});

test('a period that fails to load does not show the previous figures', async () => {
  const phone = await openTakings();
  await setServerReachable(phone, false);

  await pressControl('Previous period');

  expect(screen.queryByText('£110')).toBeNull();
  expect(screen.getByRole('button', {name: 'Try again'})).toBeVisible();
});
