import NetInfo from '@react-native-community/netinfo';
import {AppState} from 'react-native';
import NativeBackgroundFetch from 'react-native-background-fetch';
import BackgroundTimer from 'react-native-background-timer';
import {InAppBrowser} from 'react-native-inappbrowser-reborn';
import {startBackgroundFetch} from './backgroundFetch';
import {appState, clock, connectivity} from './device';
import {paymentSheet} from './paymentSheet';

jest.mock('./specs/NativeHandspan', () => ({getElapsedRealtimeMs: () => 1234}));
jest.mock('@react-native-clipboard/clipboard', () => ({}));
jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));
jest.mock('react-native-background-timer', () => ({
  setInterval: () => 7,
  clearInterval: jest.fn(),
}));
jest.mock('react-native-background-fetch', () => ({
  configure: jest.fn(async () => 2),
  finish: jest.fn(),
  registerHeadlessTask: jest.fn(),
}));
jest.mock('react-native-inappbrowser-reborn', () => ({
  InAppBrowser: {open: jest.fn(), close: jest.fn()},
}));

beforeEach(() => jest.clearAllMocks());

test('an unknown app state counts as inactive', () => {
  AppState.currentState = 'unknown';

  expect(appState.getStatus()).toBe('inactive');
});

test('elapsed real time comes from the native module', () => {
  expect(clock.getElapsedRealtimeMs()).toBe(1234);
});

test('stopping a ticker clears its background interval', () => {
  const stopTicker = clock.startTicker(1000, jest.fn());

  stopTicker();

  expect(BackgroundTimer.clearInterval).toHaveBeenCalledWith(7);
});

test('connectivity reports changes only, and treats unknown as connected', () => {
  const listener = jest.fn();
  connectivity.subscribe(listener);
  const [[reportState]] = (NetInfo.addEventListener as jest.Mock).mock.calls;

  reportState({isConnected: null});
  reportState({isConnected: true});
  reportState({isConnected: false});

  expect(listener.mock.calls).toEqual([[true], [false]]);
});

test('a background fetch finishes even if a task fails', async () => {
  const task = jest.fn(() => Promise.reject(new Error('failed')));
  startBackgroundFetch([task]);
  const [[runHeadlessTask]] = jest.mocked(
    NativeBackgroundFetch.registerHeadlessTask,
  ).mock.calls;

  await runHeadlessTask({taskId: 'fetch', timeout: false});

  expect(task).toHaveBeenCalled();
  expect(NativeBackgroundFetch.finish).toHaveBeenCalledWith('fetch');
});

test('closing the payment sheet closes the open browser', () => {
  paymentSheet.openSheet('https://processor.test/sheet');

  paymentSheet.closeSheet();

  expect(InAppBrowser.close).toHaveBeenCalled();
});

test('closing a payment sheet that is already closed dismisses nothing', async () => {
  await paymentSheet.openSheet('https://processor.test/sheet');

  paymentSheet.closeSheet();

  expect(InAppBrowser.close).not.toHaveBeenCalled();
});
