import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  AuthorizationStatus,
  TriggerType,
} from '@notifee/react-native';
import {t} from 'i18next';
import {Alert, AppState} from 'react-native';
import {createSerialTask} from '../../utils/serialTask';
import type {VibrationCue} from '../notifications';
import {
  buildAndroidOptions,
  createChannels,
  CUE_CHANNEL_ID,
} from './notificationChannels';

const CUE_VISIBLE_MS = 60_000;
// Notifee rejects a trigger whose time has passed.
const MIN_LEAD_TIME_MS = 1000;

let currentCues: VibrationCue[] = [];
let hasOfferedExactAlarms = false;

/** Serial, so that a quick pause and resume cannot interleave cancelling and scheduling. */
const rescheduleCues = createSerialTask(async () => {
  await notifee.cancelTriggerNotifications();
  const cues = currentCues.filter(
    cue => cue.at > Date.now() + MIN_LEAD_TIME_MS,
  );
  if (cues.length === 0) {
    return;
  }
  const {authorizationStatus, android} =
    await notifee.getNotificationSettings();
  if (authorizationStatus < AuthorizationStatus.AUTHORIZED) {
    return;
  }
  const canBeExact = android.alarm !== AndroidNotificationSetting.DISABLED;
  await createChannels();
  await Promise.all(cues.map(cue => scheduleCue(cue, canBeExact)));
  if (!canBeExact && !hasOfferedExactAlarms) {
    hasOfferedExactAlarms = true;
    offerExactAlarms();
  }
});

export function setVibrationCues(cues: VibrationCue[]): Promise<void> {
  currentCues = cues;
  return rescheduleCues();
}

function scheduleCue({title, at}: VibrationCue, isExact: boolean) {
  return notifee.createTriggerNotification(
    {
      title,
      android: {
        ...buildAndroidOptions(CUE_CHANNEL_ID),
        timeoutAfter: CUE_VISIBLE_MS,
      },
      // iOS vibrates only for a notification that has a sound.
      ios: {sound: 'silence.wav', interruptionLevel: 'timeSensitive'},
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp: at,
      alarmManager: {
        type: isExact
          ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
          : AlarmType.SET_AND_ALLOW_WHILE_IDLE,
      },
    },
  );
}

/** Android 14 and later withhold the exact-alarm permission until the therapist grants it. */
function offerExactAlarms(): void {
  function openSettings() {
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        subscription.remove();
        rescheduleCues();
      }
    });
    notifee.openAlarmPermissionSettings();
  }
  Alert.alert(t('device.exactAlarms.title'), t('device.exactAlarms.message'), [
    {text: t('device.exactAlarms.decline'), style: 'cancel'},
    {text: t('device.exactAlarms.openSettings'), onPress: openSettings},
  ]);
}
