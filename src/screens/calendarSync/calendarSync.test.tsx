import {fireEvent, screen} from '@testing-library/react-native';
import {NOW} from '../../../test/factories';
import {createFakePhone} from '../../../test/fakePhone';
import {
  advanceTime,
  fillField,
  launchSignedInApp,
  pressControl,
  restartApp,
} from '../../../test/renderApp';
import {openSetting, refuseField} from '../../../test/settings';
import type {CalendarStatus} from '../../api/generated';

const NO_CONNECTION: CalendarStatus = {
  connected: false,
  needsReconnect: false,
  kind: null,
  calendarName: null,
  url: null,
  username: null,
  lastSyncAt: null,
  error: null,
  skippedEventCount: 0,
  warnings: [],
  feedUrl: null,
};
const CALDAV_CONNECTION: Partial<CalendarStatus> = {
  connected: true,
  kind: 'caldav',
  calendarName: 'Work',
  url: 'https://calendar.example/',
  username: 'maya',
  lastSyncAt: NOW,
};

function createPhone(fields: Partial<CalendarStatus> = {}) {
  const phone = createFakePhone();
  const status = {...NO_CONNECTION, ...fields};
  const addChange = (route: string, changes: Partial<CalendarStatus>) =>
    phone.server.addRoute(route, () => Object.assign(status, changes));
  addChange('GET /calendar/status', {});
  addChange('POST /calendar/connect', {connected: true, kind: 'ical_url'});
  addChange('POST /calendar/disconnect', NO_CONNECTION);
  addChange('DELETE /calendar/feed', {feedUrl: null});
  return phone;
}

test('reconnecting from Today starts with the stored user name', async () => {
  await launchSignedInApp(
    createPhone({...CALDAV_CONNECTION, connected: false, needsReconnect: true}),
  );

  await pressControl(/^Calendar disconnected — reconnect/);

  expect(screen.getByLabelText('User name')).toHaveDisplayValue('maya');
});

test('Today shows a disconnection after an offline launch', async () => {
  const phone = createPhone({
    ...CALDAV_CONNECTION,
    connected: false,
    needsReconnect: true,
  });
  await launchSignedInApp(phone);
  phone.server.isReachable = false;

  await restartApp(phone);

  expect(screen.getByText('Calendar disconnected — reconnect')).toBeVisible();
});

test('an app password submitted from the keyboard and refused is explained', async () => {
  const phone = createPhone();
  refuseField(
    phone,
    'POST /calendar/discover',
    'password',
    'That was refused.',
  );
  await openSetting(phone, 'Calendar sync');
  await pressControl('Nextcloud');

  fillField('Server address', 'https://calendar.example');
  fillField('User name', 'maya');
  fillField('App password', 'wrong');
  fireEvent(screen.getByLabelText('App password'), 'submitEditing');
  await advanceTime();

  expect(screen.getByText('That was refused.')).toBeVisible();
});

test('a private address connects without turning on the feed', async () => {
  await openSetting(createPhone(), 'Calendar sync');
  await pressControl('Outlook');

  fillField('Private calendar address', 'https://calendar.example/private.ics');
  await pressControl('Connect');

  expect(screen.getByText('Connected')).toBeVisible();
  expect(
    screen.getByRole('switch', {name: /^Private calendar link/}),
  ).not.toBeChecked();
});

test('a feed can be revoked while a CalDAV calendar is connected', async () => {
  const phone = createPhone({
    ...CALDAV_CONNECTION,
    feedUrl: 'https://handspan.test/feed.ics',
  });
  await openSetting(phone, 'Calendar sync');

  await pressControl(/^Private calendar link/, 'switch');
  await pressControl('Turn off');

  expect(phone.server.listRequests('DELETE /calendar/feed')).toHaveLength(1);
});

test('a failed sync shows its cause beside the last sync time', async () => {
  await openSetting(
    createPhone({...CALDAV_CONNECTION, error: 'It took too long.'}),
    'Calendar sync',
  );

  expect(screen.getByText(/^It took too long/)).toBeVisible();
  expect(screen.getByText('Last synced Tue 12 Jan, 09:41')).toBeVisible();
});

test('disconnecting returns to the choice of calendars', async () => {
  await openSetting(createPhone(CALDAV_CONNECTION), 'Calendar sync');

  await pressControl('Disconnect calendar');
  await pressControl('Disconnect');

  expect(screen.getByText('Never double-book')).toBeVisible();
});
