import notifee from '@notifee/react-native';
import {Linking} from 'react-native';
import {links, listenForBackgroundPresses, listenForLinks} from './links';

jest.mock('@notifee/react-native', () => ({
  EventType: {DISMISSED: 0, PRESS: 1},
  getInitialNotification: jest.fn(async () => null),
  onBackgroundEvent: jest.fn(),
  onForegroundEvent: jest.fn(),
}));

const LINK_URL = 'handspan://clients/c1/appointments/a1';

async function startListening() {
  listenForLinks();
  await jest.advanceTimersByTimeAsync(0);
}

function sendBackgroundEvent(type: number, id: string) {
  listenForBackgroundPresses();
  const [handleEvent] = jest.mocked(notifee.onBackgroundEvent).mock.lastCall!;
  return handleEvent({
    type,
    detail: {notification: {id, data: {url: LINK_URL}}},
  });
}

beforeEach(() => jest.mocked(Linking.getInitialURL).mockResolvedValue(null));

test('the launch URL is given once', async () => {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(LINK_URL);
  await startListening();

  const urls = [await links.getInitialUrl(), await links.getInitialUrl()];

  expect(urls).toEqual([LINK_URL, null]);
});

test('a notification pressed before the app mounts becomes the launch URL', async () => {
  await sendBackgroundEvent(1, 'first');

  expect(await links.getInitialUrl()).toBe(LINK_URL);
});

test('a dismissed notification opens nothing', async () => {
  await sendBackgroundEvent(0, 'second');

  expect(await links.getInitialUrl()).toBeNull();
});

test('a press reported both as an event and as the initial notification opens once', async () => {
  const listener = jest.fn();
  const unsubscribe = links.subscribe(listener);
  jest.mocked(notifee.getInitialNotification).mockResolvedValueOnce({
    notification: {id: 'third', data: {url: LINK_URL}},
    pressAction: {id: 'default'},
  });

  await startListening();
  await sendBackgroundEvent(1, 'third');
  unsubscribe();

  expect(listener.mock.calls).toEqual([[LINK_URL]]);
});

test('a later notification with the same ID opens too', async () => {
  await sendBackgroundEvent(1, 'event-summary');
  await links.getInitialUrl();
  jest.advanceTimersByTime(60_000);

  await sendBackgroundEvent(1, 'event-summary');

  expect(await links.getInitialUrl()).toBe(LINK_URL);
});
