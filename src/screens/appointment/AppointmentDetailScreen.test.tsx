import {screen} from '@testing-library/react-native';
import {ActivityIndicator} from 'react-native';
import {
  APPOINTMENT_ID,
  buildAppointment,
  CLIENT_ID,
} from '../../../test/factories';
import {createPhoneWithAppointment} from '../../../test/fakePhone';
import {
  launchSignedInApp,
  openDeepLink,
  pressControl,
  setServerReachable,
} from '../../../test/renderApp';
import {buildAppointmentUrl} from '../../utils/deepLinks';

async function openAppointment(fields = {}) {
  const phone = createPhoneWithAppointment(fields);
  await launchSignedInApp(phone);
  await pressControl(/Tom Whitfield/);
  return phone;
}

test('a home visit’s address can be copied', async () => {
  const phone = await openAppointment({
    locationType: 'home',
    address: '4 Mill Lane',
  });

  await pressControl('Copy address');

  expect(phone.clipboard.copyText).toHaveBeenCalledWith('4 Mill Lane');
});

test('cancelling within 24 hours warns that it will be flagged as late', async () => {
  await openAppointment();

  await pressControl('Cancel appointment');

  expect(screen.getByText(/flagged as a late cancellation/)).toBeVisible();
});

test('a confirmed no-show changes the status', async () => {
  const phone = await openAppointment();
  phone.server.addRoute('POST /appointments/:id/no-show', () =>
    Object.assign(phone.server.data.appointments[0], {status: 'no_show'}),
  );

  await pressControl('Mark no-show');
  await pressControl('Mark as no-show');

  expect(screen.getByText('No-show')).toBeVisible();
});

test('a no-show shows no payment as due', async () => {
  await openAppointment({status: 'no_show'});

  expect(
    screen.getByText('Nothing is due unless you charge a fee'),
  ).toBeVisible();
});

test('a completed appointment cannot be cancelled', async () => {
  await openAppointment({status: 'completed'});

  expect(screen.queryByRole('button', {name: 'Cancel appointment'})).toBeNull();
});

test('Take payment needs a connection while offline', async () => {
  const phone = await openAppointment();

  await setServerReachable(phone, false);

  expect(
    screen.getByRole('button', {name: 'Take payment', disabled: true}),
  ).toHaveTextContent(/Needs connection/);
});

test('a booking from yesterday that was never started can be completed from Today', async () => {
  const phone = await openAppointment({start: '2027-01-11T10:00:00Z'});

  await pressControl('Mark as completed');
  await pressControl('Yes, write the note');

  expect(screen.getByLabelText('Subjective')).toBeVisible();
  expect(phone.server.data.appointments[0].status).toBe('completed');
});

test('an appointment on a later day cannot be marked as a no-show', async () => {
  const phone = createPhoneWithAppointment({start: '2027-01-13T10:00:00Z'});
  await launchSignedInApp(phone);

  await openDeepLink(phone, buildAppointmentUrl(CLIENT_ID, APPOINTMENT_ID));

  expect(screen.getByText('Cancel appointment')).toBeVisible();
  expect(screen.queryByText('Mark no-show')).toBeNull();
});

test('a row shows no spinner behind its own confirmation', async () => {
  await openAppointment();

  await pressControl('Mark no-show');

  expect(screen.UNSAFE_queryByType(ActivityIndicator)).toBeNull();
});

test('a link opens an appointment that was booked after its client’s record was opened', async () => {
  const phone = await openAppointment();
  phone.server.data.appointments.push(
    buildAppointment({id: 'a2', serviceName: 'Swedish'}),
  );

  await openDeepLink(phone, buildAppointmentUrl('c1', 'a2'));

  expect(screen.getByText('Swedish')).toBeVisible();
});
