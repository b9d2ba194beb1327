import {screen} from '@testing-library/react-native';
import {buildAppointment} from '../../../test/factories';
import {createPhoneWithAppointment} from '../../../test/fakePhone';
import {
  launchSignedInApp,
  pressControl,
  restartApp,
} from '../../../test/renderApp';

test('only the next appointment carries Start session', async () => {
  const phone = createPhoneWithAppointment();
  phone.server.data.appointments.push(
    buildAppointment({id: 'a2', start: '2027-01-12T14:00:00Z'}),
  );

  await launchSignedInApp(phone);

  expect(screen.getAllByRole('button', {name: 'Start session'})).toHaveLength(
    1,
  );
});

test('travel time shows before a home visit', async () => {
  await launchSignedInApp(
    createPhoneWithAppointment({locationType: 'home', travelBufferMin: 30}),
  );

  expect(screen.getByText('30 min travel · leave by 09:30')).toBeVisible();
});

test('a visit from an earlier day stays visible while its note is due', async () => {
  await launchSignedInApp(
    createPhoneWithAppointment({
      start: '2026-11-03T10:00:00Z',
      status: 'completed',
      paymentState: 'paid',
    }),
  );

  expect(screen.getByText('Note due')).toBeVisible();
});

test('Share booking link copies the link', async () => {
  const phone = createPhoneWithAppointment();
  await launchSignedInApp(phone);

  await pressControl('Share booking link');

  expect(phone.clipboard.copyText).toHaveBeenCalledWith(
    'https://handspan.test/book/maya-ellis',
  );
});

test('an overdue subscription shows a banner', async () => {
  const phone = createPhoneWithAppointment();
  phone.server.practice.account.subscriptionStatus = 'past_due';

  await launchSignedInApp(phone);

  expect(
    screen.getByText('Your subscription payment is overdue'),
  ).toBeVisible();
});

test('an offline restart the next morning lists the new date’s appointments', async () => {
  const phone = createPhoneWithAppointment({start: '2027-01-13T10:00:00Z'});
  await launchSignedInApp(phone);
  phone.server.isReachable = false;
  jest.setSystemTime(Date.parse('2027-01-13T07:00:00Z'));

  await restartApp(phone);

  expect(screen.getByText('Tom Whitfield')).toBeVisible();
});

test('New appointment needs a connection while the server is unreachable', async () => {
  const phone = createPhoneWithAppointment();
  await launchSignedInApp(phone);
  phone.server.isReachable = false;

  await restartApp(phone);

  expect(
    screen.getByRole('button', {name: 'New appointment: Needs connection'}),
  ).toBeDisabled();
});

test('a visit paid below its price shows the amount', async () => {
  await launchSignedInApp(
    createPhoneWithAppointment({
      status: 'completed',
      paymentState: 'paid',
      paidPence: 3000,
    }),
  );

  expect(screen.getByText('£30 paid')).toBeVisible();
});
