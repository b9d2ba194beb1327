import {useNavigation} from '@react-navigation/native';
import {t} from 'i18next';
import type {CalendarStatus} from '../../api/generated';
import {ListRow} from '../../components/ListRow';
import {getCalendarName, useCalendarStatus} from './calendarStatus';

export function CalendarSyncSettingRow() {
  const navigation = useNavigation();
  const {data: status} = useCalendarStatus();
  return (
    <ListRow
      icon="calendar-sync-outline"
      title={t('calendarSync.title')}
      subtitle={summarizeCalendarStatus(status)}
      isDestructive={status?.needsReconnect}
      onPress={() => navigation.navigate('CalendarSync')}
    />
  );
}

function summarizeCalendarStatus(status?: CalendarStatus): string {
  if (!status) {
    return t('calendarSync.summary.unknown');
  }
  if (status.needsReconnect) {
    return t('calendarSync.disconnected');
  }
  if (!status.connected) {
    return t('calendarSync.summary.none');
  }
  return t(`calendarSync.summary.${status.error ? 'failing' : 'connected'}`, {
    name: getCalendarName(status),
  });
}
