import {fireEvent, screen} from '@testing-library/react-native';
import {RefreshControl} from 'react-native';
import {buildAppointment} from '../../../test/factories';
import {createPhoneWithAppointment} from '../../../test/fakePhone';
import {
  advanceTime,
  launchSignedInApp,
  setServerReachable,
} from '../../../test/renderApp';

test('appointments are listed in time order', async () => {
  const phone = createPhoneWithAppointment({start: '2027-01-12T14:00:00Z'});
  phone.server.data.appointments.push(
    buildAppointment({id: 'a2', clientName: 'Priya Nair'}),
  );

  await launchSignedInApp(phone);

  expect(
    screen.getAllByText(/^(Tom|Priya) /).map(name => name.props.children),
  ).toEqual(['Priya Nair', 'Tom Whitfield']);
});

test('an appointment shows its client, service, location, status and intake state', async () => {
  await launchSignedInApp(createPhoneWithAppointment({intakeState: 'sent'}));

  expect(screen.getByRole('button', {name: /Tom Whitfield/})).toHaveTextContent(
    /Sports massage.*Walcot Clinic.*Booked.*Intake sent/,
  );
});

test('times are shown in the therapist’s time zone', async () => {
  const phone = createPhoneWithAppointment({start: '2027-01-12T20:00:00Z'});
  phone.server.practice.account.timezone = 'America/New_York';

  await launchSignedInApp(phone);

  expect(screen.getByText('15:00')).toBeVisible();
});

test('a clash with the external calendar is marked', async () => {
  await launchSignedInApp(createPhoneWithAppointment({hasClash: true}));

  expect(screen.getByText('Calendar clash')).toBeVisible();
});

test('a completed free appointment shows no payment due', async () => {
  await launchSignedInApp(
    createPhoneWithAppointment({
      status: 'completed',
      paymentState: 'free',
      pricePence: 0,
    }),
  );

  expect(
    screen.getByRole('button', {name: /Tom Whitfield/}),
  ).not.toHaveTextContent(/£/);
});

test('offline, the stored list shows beneath the Offline banner', async () => {
  const phone = createPhoneWithAppointment();
  await launchSignedInApp(phone);

  await setServerReachable(phone, false);

  expect(screen.getByText('Offline')).toBeVisible();
  expect(screen.getByText('Tom Whitfield')).toBeVisible();
});

test('pull-to-refresh syncs the external calendar', async () => {
  const phone = createPhoneWithAppointment();
  await launchSignedInApp(phone);

  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
  await advanceTime();

  expect(phone.server.listRequests('POST /calendar/sync')).toHaveLength(1);
});

test('the external calendar is synced every 5 minutes', async () => {
  const phone = createPhoneWithAppointment();
  await launchSignedInApp(phone);

  await advanceTime(10 * 60_000);

  expect(phone.server.listRequests('POST /calendar/sync')).toHaveLength(2);
});
