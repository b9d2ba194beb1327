import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useListEventsQuery, type EventList} from '../../api/generated';
import {Button} from '../../components/Button';
import {SectionTitle} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {Header} from '../../components/Header';
import {IconButton} from '../../components/IconButton';
import {QueryState} from '../../components/QueryState';
import {Screen} from '../../components/Screen';
import type {ScreenProps} from '../../navigation/routes';
import {useAppDispatch} from '../../store/hooks';
import {refreshPractice} from '../../store/sync/syncPractice';
import {EventCard} from './EventCard';
import {useLatestEvents} from './useLatestEvents';
import {useNewEvents} from './useNewEvents';

export function NotificationsScreen({
  navigation,
}: ScreenProps<'Notifications'>) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const query = useLatestEvents();
  const settingsButton = (
    <IconButton
      icon="cog-outline"
      label={t('notifications.settings.label')}
      color="onHeader"
      onPress={() => navigation.navigate('NotificationSettings')}
    />
  );
  return (
    <Screen
      header={
        <Header title={t('notifications.title')} actions={settingsButton} />
      }
      onRefresh={() => dispatch(refreshPractice())}>
      <QueryState query={query}>
        {page =>
          page.items.length > 0 ? (
            <LatestEvents page={page} />
          ) : (
            <EmptyState
              icon="bell-outline"
              title={t('notifications.empty.title')}
              message={t('notifications.empty.message')}>
              <Button
                variant="secondary"
                label={t('notifications.empty.action')}
                onPress={() => navigation.navigate('BookingLink')}
              />
            </EmptyState>
          )
        }
      </QueryState>
    </Screen>
  );
}

function LatestEvents({page}: {page: EventList}) {
  const {t} = useTranslation();
  const newEvents = useNewEvents(page.items);
  const earlierEvents = page.items.slice(newEvents.length);
  return (
    <>
      {newEvents.length > 0 && (
        <>
          <SectionTitle>{t('notifications.new')}</SectionTitle>
          <EventCard events={newEvents} />
        </>
      )}
      {earlierEvents.length > 0 && (
        <>
          <SectionTitle>{t('notifications.earlier')}</SectionTitle>
          <EventCard events={earlierEvents} />
        </>
      )}
      {page.nextCursor !== null && <NextPage cursor={page.nextCursor} />}
    </>
  );
}

/** A button that loads the page at `cursor`, then that page and the button for the one after it. */
function NextPage({cursor}: {cursor: number}) {
  const {t} = useTranslation();
  const [isRequested, setIsRequested] = useState(false);
  const query = useListEventsQuery({cursor}, {skip: !isRequested});
  if (!isRequested) {
    return (
      <Button
        variant="secondary"
        label={t('notifications.showEarlier')}
        needsConnection
        onPress={() => setIsRequested(true)}
      />
    );
  }
  return (
    <QueryState query={query}>
      {({items, nextCursor}) => (
        <>
          <EventCard events={items} />
          {nextCursor !== null && <NextPage cursor={nextCursor} />}
        </>
      )}
    </QueryState>
  );
}
