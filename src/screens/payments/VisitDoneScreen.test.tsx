import {screen} from '@testing-library/react-native';
import {buildAppointment} from '../../../test/factories';
import type {FakePhone} from '../../../test/fakePhone';
import {
  createPhoneWithUnpaidVisit,
  openTakePayment,
} from '../../../test/payments';
import {pressControl, setServerReachable} from '../../../test/renderApp';

async function openPaidScreen(phone: FakePhone) {
  phone.server.practice.cardPaymentsEnabled = false;
  await openTakePayment(phone);
  await pressControl('Record £55.00 as paid');
}

test('one tap books a home visit at the same address in 4 weeks', async () => {
  const phone = createPhoneWithUnpaidVisit({
    locationId: 'home',
    locationType: 'home',
    address: '2 Lark Rise',
  });
  await openPaidScreen(phone);

  await pressControl('Book 9 Feb');

  expect(phone.server.listRequests('POST /appointments')[0].body).toEqual({
    clientId: 'c1',
    serviceId: 'sports',
    locationId: 'home',
    start: '2027-02-09T10:00:00Z',
    address: '2 Lark Rise',
    accessNotes: null,
  });
});

test('a client who is already booked has no time preselected', async () => {
  const phone = createPhoneWithUnpaidVisit();
  phone.server.data.appointments.push(
    buildAppointment({id: 'a2', start: '2027-01-19T10:00:00Z'}),
  );

  await openPaidScreen(phone);

  expect(
    screen.getByText('Already booked for Tue 19 Jan, 10:00'),
  ).toBeVisible();
  expect(screen.queryByRole('radio', {checked: true})).toBeNull();
});

test('the next appointment today is named', async () => {
  const phone = createPhoneWithUnpaidVisit();
  phone.server.data.appointments.push(
    buildAppointment({
      id: 'a2',
      clientId: 'c2',
      clientName: 'Priya Nair',
      start: '2027-01-12T14:00:00Z',
    }),
  );

  await openPaidScreen(phone);

  expect(screen.getByText('Your next appointment is at 14:00')).toBeVisible();
});

test('one tap e-mails the receipt', async () => {
  const phone = createPhoneWithUnpaidVisit();
  phone.server.clients[0].email = 'tom@example.com';
  await openPaidScreen(phone);

  await pressControl('Send receipt');

  expect(
    phone.server.listRequests('POST /payments/p1/receipt/send'),
  ).toHaveLength(1);
});

test('one tap shares the receipt of a client without an e-mail address', async () => {
  const phone = createPhoneWithUnpaidVisit();
  await openPaidScreen(phone);

  await pressControl('Share receipt');

  expect(phone.sharing.shareDownload).toHaveBeenCalledWith(
    expect.objectContaining({
      url: 'https://handspan.test/payments/p1/receipt',
      filename: 'Receipt 0007.pdf',
    }),
  );
});

test('a booking made through Pick another time ends the offer', async () => {
  const phone = createPhoneWithUnpaidVisit();
  await openPaidScreen(phone);
  await pressControl(/In 6 weeks/, 'radio');
  await pressControl('Pick another time');
  phone.server.data.appointments.push(
    buildAppointment({id: 'a2', start: '2027-02-24T10:00:00Z'}),
  );
  await setServerReachable(phone, true);

  await pressControl('Back');

  expect(screen.getByText('Next visit booked')).toBeVisible();
  expect(screen.queryByRole('button', {name: /^Book \d/})).toBeNull();
});
