import notifee, {AuthorizationStatus} from '@notifee/react-native';
import {Platform} from 'react-native';
import type {NotificationPermission, Notifications} from '../notifications';
import {
  ACTIVITY_CHANNEL_ID,
  buildAndroidOptions,
  createChannels,
} from './notificationChannels';
import {setVibrationCues} from './vibrationCues';

async function getPermission(): Promise<NotificationPermission> {
  const {authorizationStatus} = await notifee.getNotificationSettings();
  if (authorizationStatus >= AuthorizationStatus.AUTHORIZED) {
    return 'granted';
  }
  // Android reports DENIED before the first request too. The channel exists only after one.
  const wasRequested =
    authorizationStatus === AuthorizationStatus.DENIED &&
    (await notifee.isChannelCreated(ACTIVITY_CHANNEL_ID));
  return wasRequested ? 'denied' : 'undetermined';
}

export const notifications: Notifications = {
  getPermission,
  async requestPermission() {
    await createChannels();
    await notifee.requestPermission();
    return getPermission();
  },
  async showNotification({id, title, body, url}) {
    if ((await getPermission()) !== 'granted') {
      return;
    }
    await createChannels();
    await notifee.displayNotification({
      id,
      title: formatText(title),
      body: formatText(body),
      data: {url},
      android: {
        ...buildAndroidOptions(ACTIVITY_CHANNEL_ID),
        showTimestamp: true,
      },
      ios: {sound: 'default'},
    });
  },
  setVibrationCues,
  async cancelAll() {
    await setVibrationCues([]);
    await notifee.cancelAllNotifications();
  },
};

/** Notifee parses text as HTML on Android, and a client chooses the name in it. */
function formatText(text: string): string {
  return Platform.OS === 'android'
    ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/\n/g, '<br>')
    : text;
}
