import {screen} from '@testing-library/react-native';
import {ActivityIndicator} from 'react-native';
import {buildAllergyAlert} from '../../../test/clients';
import {
  createPhoneWithAppointment,
  type FakePhone,
} from '../../../test/fakePhone';
import {createPhoneWithForms} from '../../../test/intake';
import {buildAppointment} from '../../../test/factories';
import {launchSignedInApp, pressControl} from '../../../test/renderApp';

async function openAppointment(phone: FakePhone) {
  await launchSignedInApp(phone);
  await pressControl(/Tom Whitfield/);
}

async function cancelAppointment() {
  await pressControl('Cancel appointment');
  await pressControl('Yes, cancel it');
}

test('a confirmed cancellation within 24 hours is shown as late', async () => {
  const phone = createPhoneWithAppointment();
  phone.server.addRoute('POST /appointments/:id/cancel', () =>
    Object.assign(phone.server.data.appointments[0], {
      status: 'cancelled',
      lateCancellation: true,
    }),
  );
  await openAppointment(phone);

  await cancelAppointment();

  expect(screen.getByText('Late cancellation')).toBeVisible();
});

test('a slow call shows a spinner', async () => {
  const phone = createPhoneWithAppointment();
  phone.server.addRoute(
    'POST /appointments/:id/cancel',
    () => new Promise(() => {}),
  );
  await openAppointment(phone);

  await cancelAppointment();

  expect(screen.UNSAFE_getAllByType(ActivityIndicator)).toHaveLength(1);
});

test('an intake form sent from an appointment belongs to it', async () => {
  const phone = createPhoneWithForms();
  phone.server.data.appointments.push(buildAppointment());
  await openAppointment(phone);

  await pressControl(/^Send intake form/);
  await pressControl('Email the form');

  expect(phone.server.listRequests('POST /intake-forms')).toMatchObject([
    {body: {clientId: 'c1', appointmentId: 'a1'}},
  ]);
});

test('a pregnancy alert shows the current week', async () => {
  const phone = createPhoneWithAppointment();
  phone.server.data.alerts.push(
    buildAllergyAlert({
      level: 'check_first',
      title: 'Pregnant',
      dueDate: '2027-05-18',
    }),
  );

  await openAppointment(phone);

  expect(screen.getByText('Pregnant (22 weeks)')).toBeVisible();
});
