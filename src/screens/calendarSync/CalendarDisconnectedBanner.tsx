import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/Banner';
import {useCalendarStatus} from './calendarStatus';
import {inferProviderId} from './providers';

export function CalendarDisconnectedBanner() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {data: status} = useCalendarStatus();
  if (!status?.needsReconnect) {
    return null;
  }
  return (
    <Banner
      tone="error"
      icon="calendar-alert"
      title={t('calendarSync.disconnected')}
      message={t('calendarSync.disconnectedMessage')}
      onPress={() =>
        navigation.navigate('CalendarConnect', {
          providerId: inferProviderId(status),
        })
      }
    />
  );
}
