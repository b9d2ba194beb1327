import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {
  useSyncCalendarMutation,
  type CalendarStatus,
} from '../../api/generated';
import {Button} from '../../components/Button';
import {Header} from '../../components/Header';
import {QueryState} from '../../components/QueryState';
import {Screen} from '../../components/Screen';
import {showToast} from '../../components/toasts';
import {useAppDispatch} from '../../store/hooks';
import {refreshPractice} from '../../store/sync/syncPractice';
import {useCalendarStatus} from './calendarStatus';
import {ConnectionDetails} from './ConnectionDetails';
import {FeedSection} from './FeedSection';
import {ProviderChoice} from './ProviderChoice';
import {inferProviderId} from './providers';

export function CalendarSyncScreen() {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const query = useCalendarStatus();
  return (
    <Screen
      header={<Header title={t('calendarSync.title')} />}
      footer={query.data?.kind && <SyncButton status={query.data} />}
      onRefresh={() => dispatch(refreshPractice())}>
      <QueryState query={query}>
        {status => (
          <>
            {status.kind ? (
              <ConnectionDetails status={status} kind={status.kind} />
            ) : (
              <ProviderChoice />
            )}
            {/* A CalDAV calendar already has the appointments, but a live feed must stay revocable. */}
            {(status.kind !== 'caldav' || !!status.feedUrl) && (
              <FeedSection feedUrl={status.feedUrl} />
            )}
          </>
        )}
      </QueryState>
    </Screen>
  );
}

function SyncButton({status}: {status: CalendarStatus}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [syncCalendar] = useSyncCalendarMutation();

  async function syncNow() {
    const newStatus = await syncCalendar().unwrap();
    if (!newStatus.error) {
      showToast(t('calendarSync.status.synced'));
    }
  }

  return status.needsReconnect ? (
    <Button
      fill
      needsConnection
      label={t('calendarSync.status.reconnect')}
      onPress={() =>
        navigation.navigate('CalendarConnect', {
          providerId: inferProviderId(status),
        })
      }
    />
  ) : (
    <Button
      fill
      needsConnection
      icon="sync"
      label={t('calendarSync.status.syncNow')}
      onPress={syncNow}
    />
  );
}
