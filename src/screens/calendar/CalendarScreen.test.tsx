import {screen} from '@testing-library/react-native';
import {buildBusyBlock} from '../../../test/factories';
import {createPhoneWithAppointment} from '../../../test/fakePhone';
import {pressControl, setServerReachable} from '../../../test/renderApp';
import {openCalendar, serveBusyBlocks} from '../../../test/scheduling';

async function jumpToDecember() {
  await pressControl('January: go to a date');
  await pressControl('Previous month');
  await pressControl('Tuesday 8 December');
}

test('each day states its load against the limit', async () => {
  await openCalendar(createPhoneWithAppointment());

  expect(
    screen.getByLabelText('Tuesday 12 January, 1 h of 5 h booked'),
  ).toBeChecked();
});

test('a clash is marked in words', async () => {
  await openCalendar(createPhoneWithAppointment({hasClash: true}));

  expect(screen.getByText('Calendar clash · Sports massage')).toBeVisible();
});

test('an external event opens read-only', async () => {
  const phone = createPhoneWithAppointment();
  serveBusyBlocks(phone, [buildBusyBlock({source: 'external'})]);
  await openCalendar(phone);

  await pressControl(/^Busy, Tue 12 Jan, 12:00–13:00/);

  expect(screen.getByText(/To change it, open that calendar/)).toBeVisible();
});

test('the week view shows other days from the stored schedule offline', async () => {
  const phone = createPhoneWithAppointment({start: '2027-01-15T10:00:00Z'});
  await openCalendar(phone);
  await setServerReachable(phone, false);

  await pressControl('Week', 'tab');

  expect(screen.getByLabelText(/^Tom Whitfield, Fri 15 Jan/)).toBeVisible();
});

test('a week outside the stored window is requested from the server', async () => {
  const phone = createPhoneWithAppointment();
  await openCalendar(phone);

  await jumpToDecember();

  expect(phone.server.listRequests('GET /schedule').at(-1)?.params).toEqual({
    startDate: '2026-12-07',
    endDate: '2026-12-13',
  });
});

test('a week outside the stored window is never shown as free offline', async () => {
  const phone = createPhoneWithAppointment();
  await openCalendar(phone);
  await setServerReachable(phone, false);

  await jumpToDecember();

  expect(screen.getByText('Needs connection')).toBeVisible();
  expect(screen.queryByLabelText(/^New appointment, /)).toBeNull();
});

test('Back to today returns from another date', async () => {
  await openCalendar(createPhoneWithAppointment());
  await pressControl(/^Friday 15 January/, 'radio');

  await pressControl('Back to today');

  expect(screen.getByLabelText(/^Tuesday 12 January/)).toBeChecked();
});
