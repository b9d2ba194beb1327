import notifee, {
  AndroidImportance,
  AndroidVisibility,
  type NotificationAndroid,
} from '@notifee/react-native';
import {t} from 'i18next';
import {lightTheme} from '../../theme';

export const ACTIVITY_CHANNEL_ID = 'activity';
export const CUE_CHANNEL_ID = 'session-cues';

export function createChannels(): Promise<void> {
  return notifee.createChannels([
    {
      id: ACTIVITY_CHANNEL_ID,
      name: t('device.channels.activity'),
      importance: AndroidImportance.HIGH,
      visibility: AndroidVisibility.PRIVATE,
      sound: 'default',
    },
    // A channel without `sound` is silent.
    {
      id: CUE_CHANNEL_ID,
      name: t('device.channels.cues'),
      importance: AndroidImportance.DEFAULT,
      vibration: true,
      vibrationPattern: [100, 500, 250, 500],
    },
  ]);
}

export function buildAndroidOptions(channelId: string): NotificationAndroid {
  return {
    channelId,
    smallIcon: 'ic_hand',
    color: lightTheme.colors.primary,
    // Without a press action, a press does not open the app.
    pressAction: {id: 'default'},
  };
}
