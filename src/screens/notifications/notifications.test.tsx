import {act, screen} from '@testing-library/react-native';
import {announceEvent, createPhoneWithEvents} from '../../../test/events';
import {NOW} from '../../../test/factories';
import {
  advanceTime,
  launchSignedInApp,
  openDeepLink,
  pressControl,
  restartApp,
} from '../../../test/renderApp';
import {NOTIFICATIONS_URL} from '../../utils/deepLinks';

const PAGE_SIZE = 2;
const BANNER_TITLE = 'Notifications are off';

let phone: ReturnType<typeof createPhoneWithEvents>;

async function openList() {
  await launchSignedInApp(phone);
  await openDeepLink(phone, NOTIFICATIONS_URL);
}

async function openSettings() {
  await openList();
  await pressControl('Notification settings');
}

beforeEach(() => {
  phone = createPhoneWithEvents(PAGE_SIZE);
});

describe('the bell', () => {
  test('counts an event as it arrives', async () => {
    await launchSignedInApp(phone);

    await announceEvent(phone, phone.addEvent());

    expect(
      screen.getByRole('button', {name: 'Notifications, 1 unread'}),
    ).toBeVisible();
  });

  test('clears its count once the list has been seen', async () => {
    phone.addEvent();
    await launchSignedInApp(phone);

    await pressControl('Notifications, 1 unread');
    await pressControl('Back');

    expect(screen.getByRole('button', {name: 'Notifications'})).toBeVisible();
  });
});

describe('the list', () => {
  test('keeps an event under New after marking it as read', async () => {
    const event = phone.addEvent();

    await openList();

    expect(event.readAt).toBe(NOW);
    expect(screen.getByRole('heading', {name: 'New'})).toBeVisible();
  });

  test('states both times of a move', async () => {
    phone.addEvent({
      type: 'booking_moved',
      previousStart: '2027-01-14T15:30:00Z',
    });

    await openList();

    expect(
      screen.getByText('Now Tue 12 Jan, 10:00 Was Thu 14 Jan, 15:30'),
    ).toBeVisible();
  });

  test('loads earlier events on request', async () => {
    phone.addEvent({clientName: 'Priya Nair'});
    Array.from({length: PAGE_SIZE}, () => phone.addEvent());
    await openList();

    await pressControl('Show earlier');

    expect(screen.getByText('Priya Nair')).toBeVisible();
  });

  test('opens offline after a restart', async () => {
    phone.addEvent({clientName: 'Priya Nair'});
    await launchSignedInApp(phone);
    phone.server.isReachable = false;
    await restartApp(phone);

    await openDeepLink(phone, NOTIFICATIONS_URL);

    expect(screen.getByText('Priya Nair')).toBeVisible();
  });
});

describe('the permission', () => {
  test('is requested when it is undetermined', async () => {
    phone.notifications.permission = 'undetermined';
    phone.notifications.requestPermission = async () => 'denied';

    await launchSignedInApp(phone);

    expect(screen.getByText(BANNER_TITLE)).toBeVisible();
  });

  test('has a banner that opens the system settings', async () => {
    phone.notifications.permission = 'denied';
    await launchSignedInApp(phone);

    await pressControl(new RegExp(BANNER_TITLE));

    expect(phone.links.openedUrls).toEqual(['app-settings:']);
  });

  test('has no banner after one dismissal', async () => {
    phone.notifications.permission = 'denied';
    await launchSignedInApp(phone);
    await pressControl('Dismiss');

    await restartApp(phone);

    expect(screen.queryByText(BANNER_TITLE)).toBeNull();
  });

  test('is read again on returning from the system settings', async () => {
    phone.notifications.permission = 'denied';
    await openSettings();
    phone.notifications.permission = 'granted';

    act(() => phone.appState.setStatus('active'));
    await advanceTime();

    expect(screen.getByText('On')).toBeVisible();
  });
});

test.each([
  [/Email me too/, {activityEmailsEnabled: false}],
  [/Appointment reminders/, {clientRemindersEnabled: false}],
])('the switch %s saves its setting', async (name, body) => {
  await openSettings();

  await pressControl(name, 'switch');

  expect(phone.server.listRequests('PATCH /account')).toMatchObject([{body}]);
  expect(screen.getByRole('switch', {name})).not.toBeChecked();
});
