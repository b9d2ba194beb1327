import {screen} from '@testing-library/react-native';
import {
  createFakePhone,
  createPhoneWithAppointment,
} from '../../../test/fakePhone';
import {
  fillField,
  launchSignedInApp,
  pressControl,
  restartApp,
} from '../../../test/renderApp';
import {openSetting, refuseField} from '../../../test/settings';

test('a new service is listed with its price after saving', async () => {
  const phone = createFakePhone();
  const {services} = phone.server.practice;
  phone.server.addRoute('POST /services', ({body}) =>
    services.push({...services[0], ...body, id: 'new'}),
  );
  await openSetting(phone, 'Services');
  await pressControl('Add service');

  fillField('Name', 'Hot stones');
  await pressControl('90 min', 'radio');
  fillField('Price', '64.35');
  await pressControl('Save');

  expect(screen.getByText('90 min · £64.35')).toBeVisible();
});

test('a service’s invalid length and price are explained beside their fields', async () => {
  await openSetting(createFakePhone(), 'Services');
  await pressControl(/^Sports massage/);

  fillField('Length in minutes', '10');
  fillField('Price', '6000');
  await pressControl('Save');

  expect(
    screen.getByText('Enter a length from 15 to 240 minutes.'),
  ).toBeVisible();
  expect(screen.getByText(/^Enter a price from £0 to £5,000/)).toBeVisible();
});

test('a day’s hours are copied to the chosen days only', async () => {
  const phone = createFakePhone();
  await openSetting(phone, 'Locations');
  await pressControl(/^Walcot Clinic/);
  await pressControl(/^Monday:/);
  fillField('Monday until, period 1', '12:00');

  await pressControl('Copy to…');
  await pressControl('Friday', 'checkbox');
  await pressControl('Copy hours');

  expect(screen.getByLabelText('Thursday: 09:00–12:00')).toBeVisible();
  expect(screen.getByLabelText('Friday: 09:00–17:00')).toBeVisible();
});

test('hours that close before they open are not sent', async () => {
  const phone = createFakePhone();
  await openSetting(phone, 'Locations');
  await pressControl(/^Walcot Clinic/);
  await pressControl(/^Monday:/);

  fillField('Monday until, period 1', '08:00');
  await pressControl('Save');

  expect(screen.getByText(/^Fix the hours/)).toBeVisible();
  expect(phone.server.listRequests('PATCH /locations/clinic')).toEqual([]);
});

test('a deactivated location is listed as not in use', async () => {
  const phone = createFakePhone();
  phone.server.addRoute('PATCH /locations/clinic', ({body}) =>
    Object.assign(phone.server.practice.locations[0], body),
  );
  await openSetting(phone, 'Locations');
  await pressControl(/^Walcot Clinic/);

  await pressControl(/^Taking bookings/, 'switch');
  await pressControl('Save');

  expect(screen.getByText('Not in use')).toBeVisible();
});

test('saved limits show in their Settings row', async () => {
  const phone = createFakePhone();
  phone.server.addRoute('PATCH /limits', ({body}) =>
    Object.assign(phone.server.practice.limits, body),
  );
  await openSetting(phone, 'Wellbeing limits');

  await pressControl(/^Hands-on time a day/, 'switch');
  await pressControl(/^Appointments a day/, 'switch');
  await pressControl('Decrease: Appointments a day');
  await pressControl('Save');

  expect(screen.getByText('4 clients a day, 15 min breaks')).toBeVisible();
});

test('Settings counts the locations in use', async () => {
  await launchSignedInApp(createFakePhone());

  await pressControl('Settings', 'tab');

  expect(screen.getByText('2 in use')).toBeVisible();
});

test('a taken booking link is explained and stays typed', async () => {
  const phone = createFakePhone();
  refuseField(phone, 'PATCH /account', 'bookingSlug', 'That link is taken.');
  await openSetting(phone, 'Booking link');
  await pressControl(/^Change your link/);

  fillField('End of your link', 'maya');
  await pressControl('Change link');

  expect(screen.getByText('That link is taken.')).toBeVisible();
  expect(screen.getByLabelText('End of your link')).toHaveDisplayValue('maya');
});

test('sharing the booking link completes the checklist', async () => {
  const phone = createFakePhone();
  await launchSignedInApp(phone);
  await pressControl('Send clients your link');

  await pressControl('Share');
  await pressControl('Back');

  expect(phone.sharing.shareText).toHaveBeenCalledWith(
    'https://handspan.test/book/maya-ellis',
  );
  expect(screen.queryByText('Set up your practice')).toBeNull();
});

test('a hidden checklist stays hidden after a restart', async () => {
  const phone = createFakePhone();
  await launchSignedInApp(phone);

  await pressControl('Hide set-up steps');
  await restartApp(phone);

  expect(screen.queryByText('Set up your practice')).toBeNull();
});

test('a practice with appointments gets no checklist on a new phone', async () => {
  await launchSignedInApp(createPhoneWithAppointment());

  expect(screen.queryByText('Set up your practice')).toBeNull();
});

test('a practice with appointments but no opening hours keeps the checklist', async () => {
  const phone = createPhoneWithAppointment();
  const {practice} = phone.server;
  practice.locations = [{...practice.locations[0], openingHours: []}];

  await launchSignedInApp(phone);

  expect(screen.getByLabelText('Add your location and hours')).toBeVisible();
});
