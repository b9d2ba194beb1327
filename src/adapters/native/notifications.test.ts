import notifee, {AlarmType} from '@notifee/react-native';
import {Alert, Platform} from 'react-native';
import {notifications} from './notifications';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);

const MINUTE_MS = 60_000;

function setSettings(authorizationStatus: number, alarm = 1) {
  (notifee.getNotificationSettings as jest.Mock).mockResolvedValue({
    authorizationStatus,
    android: {alarm},
  });
}

const listScheduledCues = () =>
  jest.mocked(notifee.createTriggerNotification).mock.calls;
const buildCue = (minutesAhead: number) => ({
  title: 'Halfway',
  at: Date.now() + minutesAhead * MINUTE_MS,
});

beforeEach(() => {
  jest.clearAllMocks();
  setSettings(1);
});

test.each([
  [1, false, 'granted'],
  [-1, true, 'undetermined'],
  [0, false, 'undetermined'],
  [0, true, 'denied'],
])(
  'status %i with channel %s is %s',
  async (status, hasChannel, expectedPermission) => {
    setSettings(status);
    jest.mocked(notifee.isChannelCreated).mockResolvedValue(hasChannel);

    expect(await notifications.getPermission()).toBe(expectedPermission);
  },
);

test('markup in a client’s name stays text on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await notifications.showNotification({
    id: '1',
    title: 'New booking',
    body: '<b>Tom',
    url: 'handspan://',
  });

  expect(notifee.displayNotification).toHaveBeenCalledWith(
    expect.objectContaining({body: '&lt;b>Tom', data: {url: 'handspan://'}}),
  );
});

test('a cue is an exact alarm with a silent sound', async () => {
  const cue = buildCue(30);

  await notifications.setVibrationCues([cue]);

  expect(listScheduledCues()).toMatchObject([
    [
      {android: {channelId: 'session-cues'}, ios: {sound: 'silence.wav'}},
      {
        timestamp: cue.at,
        alarmManager: {type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE},
      },
    ],
  ]);
});

test('a cue whose time has passed is skipped', async () => {
  await notifications.setVibrationCues([buildCue(-1), buildCue(5)]);

  expect(listScheduledCues()).toHaveLength(1);
});

test('the latest of two overlapping calls stands', async () => {
  await Promise.all([
    notifications.setVibrationCues([buildCue(30)]),
    notifications.setVibrationCues([]),
  ]);

  expect(listScheduledCues()).toEqual([]);
});

test('without the exact-alarm permission cues are inexact, and it is offered once', async () => {
  const alert = jest.spyOn(Alert, 'alert');
  setSettings(1, 0);

  await notifications.setVibrationCues([buildCue(30)]);
  await notifications.setVibrationCues([buildCue(20)]);

  expect(listScheduledCues()[0][1]).toMatchObject({
    alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE},
  });
  expect(alert).toHaveBeenCalledTimes(1);
});
