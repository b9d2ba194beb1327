import {fireEvent, screen} from '@testing-library/react-native';
import {buildAppointment, buildClient} from '../../../test/factories';
import {createFakePhone, type FakePhone} from '../../../test/fakePhone';
import {
  advanceTime,
  pressControl,
  setServerReachable,
} from '../../../test/renderApp';
import {openCalendar} from '../../../test/scheduling';
import {ServerError} from '../../../test/ServerError';

const BOOK_LABEL = 'Book Tue 12 Jan, 14:00';
const LIMIT_CONFLICT = {
  code: 'daily_appointments',
  message: 'Goes over your limit of 2 appointments a day.',
  canOverride: true,
};

function createPhone() {
  const phone = createFakePhone();
  const {server} = phone;
  server.clients.push(
    buildClient({name: 'Siân O’Dwyer', address: '3 Mill Lane'}),
  );
  server.addRoute('GET /free-times', () => ({items: ['2027-01-12T14:00:00Z']}));
  server.addRoute('GET /conflicts', () => ({items: [LIMIT_CONFLICT]}));
  server.addRoute('POST /appointments', () => buildAppointment());
  return phone;
}

function createPhoneWithHomeVisit() {
  const phone = createPhone();
  phone.server.data.appointments.push(
    buildAppointment({locationId: 'home', locationType: 'home'}),
  );
  return phone;
}

function refuseBookings({server}: FakePhone, code: string, message = '') {
  server.addRoute('POST /appointments', () => {
    throw new ServerError(409, {code, message, conflicts: [LIMIT_CONFLICT]});
  });
}

async function openForm(phone: FakePhone) {
  await openCalendar(phone);
  await pressControl('New appointment, Tue 12 Jan at 14:00');
}

async function chooseClient() {
  fireEvent.changeText(screen.getByLabelText('Client'), 'sian');
  await pressControl(/Siân O’Dwyer/);
}

test('a booking needs a client', async () => {
  await openForm(createPhone());

  await pressControl(BOOK_LABEL);

  expect(screen.getByText('Choose a client, or add a new one.')).toBeVisible();
});

test('a home visit is sent with the client’s saved address', async () => {
  const phone = createPhone();
  await openForm(phone);
  await chooseClient();

  await pressControl('Location: Walcot Clinic');
  await pressControl(/Home visit/, 'radio');
  await pressControl(BOOK_LABEL);

  expect(phone.server.listRequests('POST /appointments')[0].body).toMatchObject(
    {
      clientId: 'c1',
      locationId: 'home',
      start: '2027-01-12T14:00:00.000Z',
      address: '3 Mill Lane',
    },
  );
});

test('a returning client gets their latest location', async () => {
  await openForm(createPhoneWithHomeVisit());

  await chooseClient();

  expect(screen.getByLabelText('Location: Home visit')).toBeVisible();
});

test('a chosen location is kept when the client is chosen afterwards', async () => {
  await openForm(createPhoneWithHomeVisit());
  await pressControl('Location: Walcot Clinic');
  await pressControl(/Walcot Clinic/, 'radio');

  await chooseClient();

  expect(screen.getByLabelText('Location: Walcot Clinic')).toBeVisible();
});

test('the form says when the client cannot be emailed', async () => {
  await openForm(createPhone());

  await chooseClient();

  expect(screen.getByText(/^Siân has no email address/)).toBeVisible();
});

test('a time outside the grid shows its conflicts before saving', async () => {
  await openForm(createPhone());

  await pressControl('Another time');
  fireEvent.changeText(screen.getByLabelText('Start time'), '18:00');
  await advanceTime();

  expect(screen.getByText(LIMIT_CONFLICT.message)).toBeVisible();
});

test('a declined override sends nothing more', async () => {
  const phone = createPhone();
  refuseBookings(phone, 'override_required');
  await openForm(phone);
  await chooseClient();
  await pressControl(BOOK_LABEL);

  await pressControl('Choose another time');

  expect(phone.server.listRequests('POST /appointments')).toHaveLength(1);
});

test('a taken time is reported and the note is kept', async () => {
  const phone = createPhone();
  refuseBookings(phone, 'slot_taken', 'That time was just taken');
  await openForm(phone);
  await chooseClient();
  fireEvent.changeText(screen.getByLabelText('Note (optional)'), 'No music');

  await pressControl(BOOK_LABEL);

  expect(screen.getByText('That time was just taken')).toBeVisible();
  expect(screen.getByLabelText('Note (optional)')).toHaveDisplayValue(
    'No music',
  );
});

test('a new client is added once when the booking is retried', async () => {
  const phone = createPhone();
  refuseBookings(phone, 'slot_taken', 'That time was just taken');
  phone.server.addRoute('POST /clients', () => buildClient({id: 'c2'}));
  await openForm(phone);
  await pressControl('New client');
  fireEvent.changeText(screen.getByLabelText('Name'), 'Tom Whitfield');
  await pressControl(BOOK_LABEL);

  await pressControl(BOOK_LABEL);

  expect(phone.server.listRequests('POST /appointments')).toHaveLength(2);
  expect(phone.server.listRequests('POST /clients')).toHaveLength(1);
});

test('booking needs a connection', async () => {
  const phone = createPhone();
  await openForm(phone);

  await setServerReachable(phone, false);

  expect(
    screen.getByLabelText(`${BOOK_LABEL}: Needs connection`),
  ).toBeDisabled();
});
