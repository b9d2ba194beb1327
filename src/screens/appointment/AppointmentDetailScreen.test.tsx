import {screen} from '@testing-library/react-native';
import {
  createPhoneWithAppointment,
  launchSignedInApp,
  pressControl,
  setServerReachable,
} from '../../../test/renderApp';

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
