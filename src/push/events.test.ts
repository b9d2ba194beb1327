import {
  announceEvent,
  createPhoneWithEvents,
  receivePush,
} from '../../test/events';
import {buildAppointment} from '../../test/factories';
import {DEVICE_TOKEN} from '../../test/fakePush';
import {advanceTime, launchSignedInApp, restartApp} from '../../test/renderApp';
import {ServerError} from '../../test/ServerError';
import {refreshInBackground} from '../backgroundTasks';

let phone: ReturnType<typeof createPhoneWithEvents>;

const listShownIds = () => phone.notifications.shown.map(({id}) => id);

beforeEach(() => {
  phone = createPhoneWithEvents();
});

test('a booking shows a notification that links to its appointment', async () => {
  await launchSignedInApp(phone);

  await announceEvent(phone, phone.addEvent());

  expect(phone.notifications.shown).toEqual([
    {
      id: 'event-1',
      title: 'New booking',
      body: 'Tom Whitfield · Tue 12 Jan, 10:00 · Sports massage',
      url: 'handspan://clients/c1/appointments/a1',
    },
  ]);
});

test('a booking reaches the widget', async () => {
  await launchSignedInApp(phone);
  phone.server.data.appointments.push(
    buildAppointment({
      id: 'a2',
      clientName: 'Priya Nair',
      start: '2027-01-12T14:00:00Z',
    }),
  );

  await announceEvent(phone, phone.addEvent());

  expect(phone.widget.getVisibleEntry()?.rows).toMatchObject([
    {firstName: 'Tom'},
    {firstName: 'Priya'},
  ]);
});

test('a completed intake form links to the form', async () => {
  await launchSignedInApp(phone);

  await announceEvent(
    phone,
    phone.addEvent({type: 'intake_completed', intakeFormId: 'f1'}),
  );

  expect(phone.notifications.shown[0]?.url).toBe(
    'handspan://clients/c1/intake-forms/f1',
  );
});

test('with the lock on, a notification omits the client’s name', async () => {
  phone.server.practice.account.lockEnabled = true;
  await launchSignedInApp(phone);

  await announceEvent(phone, phone.addEvent());

  expect(phone.notifications.shown[0]?.body).toBe(
    'Tue 12 Jan, 10:00 · Sports massage',
  );
});

test('an event that arrives twice at once shows one notification', async () => {
  await launchSignedInApp(phone);
  const event = phone.addEvent();

  phone.push.emitMessage({type: 'event', eventId: event.id});
  await announceEvent(phone, event);

  expect(listShownIds()).toEqual(['event-1']);
});

test('an event is not shown again after a restart', async () => {
  await launchSignedInApp(phone);
  await announceEvent(phone, phone.addEvent());

  await restartApp(phone);

  expect(listShownIds()).toEqual(['event-1']);
});

test('events from before the first sign-in show no notification', async () => {
  phone.addEvent();

  await launchSignedInApp(phone);

  expect(listShownIds()).toEqual([]);
});

test('reconnecting shows the missed unread events, oldest first', async () => {
  await launchSignedInApp(phone);
  phone.addEvent({readAt: '2027-01-12T09:00:00Z'});
  phone.addEvent();
  phone.addEvent();

  await receivePush(phone, {type: 'connected'});

  expect(listShownIds()).toEqual(['event-2', 'event-3']);
});

test('a background fetch summarises many missed events', async () => {
  const sessionManager = await launchSignedInApp(phone);
  Array.from({length: 4}, () => phone.addEvent());

  refreshInBackground(sessionManager, phone.widget);
  await advanceTime();

  expect(phone.notifications.shown).toMatchObject([
    {title: '4 updates from your clients', url: 'handspan://notifications'},
  ]);
});

test('an event whose fetch failed is shown at the next catch-up', async () => {
  await launchSignedInApp(phone);
  phone.server.isReachable = false;
  await announceEvent(phone, phone.addEvent());
  phone.server.isReachable = true;

  await receivePush(phone, {type: 'connected'});

  expect(listShownIds()).toEqual(['event-1']);
});

test('an event refreshes the schedule even if its notification fails', async () => {
  phone.notifications.showNotification = () => Promise.reject(new Error());
  await launchSignedInApp(phone);
  phone.server.requests.length = 0;

  await announceEvent(phone, phone.addEvent());

  expect(phone.server.listRequests('GET /schedule')).toHaveLength(1);
});

test('an event that is fetched during sign-out shows nothing', async () => {
  const sessionManager = await launchSignedInApp(phone);
  const event = phone.addEvent();
  phone.server.addRoute('GET /events', async () => {
    await sessionManager.endSession('signed_out');
    return {items: [event], nextCursor: null, unreadCount: 1};
  });

  await announceEvent(phone, event);

  expect(listShownIds()).toEqual([]);
});

test('connecting registers the device', async () => {
  await launchSignedInApp(phone);

  await receivePush(phone, {type: 'connected'});

  expect(phone.server.listRequests('POST /device-tokens')).toMatchObject([
    {body: {token: DEVICE_TOKEN, platform: 'ios'}},
  ]);
});

test('a socket that closes on a revoked session signs the phone out', async () => {
  const sessionManager = await launchSignedInApp(phone);
  phone.server.sessionError = new ServerError(401, {
    code: 'session_refused',
    message: '',
  });

  await receivePush(phone, {type: 'refused'});

  expect(sessionManager.getState().status).toBe('signed_out');
});
