import {t} from 'i18next';
import {memo} from 'react';
import {useIsOffline} from '../context/OfflineContext';
import {useTodayDate} from '../context/useNow';
import {useAppSelector} from '../store/hooks';
import {formatDayAndTime, formatTime, getLocalDate} from '../utils/dates';
import {Banner} from './Banner';
import {Text} from './Text';

export const OfflineBanner = memo(function MemoizedOfflineBanner() {
  return useIsOffline() ? <OfflineNotice /> : null;
});

function OfflineNotice() {
  const todayDate = useTodayDate();
  const updatedAt = useAppSelector(state => state.schedule.updatedAt);
  const isFromToday =
    updatedAt !== null && getLocalDate(updatedAt) === todayDate;
  const formatUpdateTime = isFromToday ? formatTime : formatDayAndTime;
  return (
    <Banner tone="warning" icon="cloud-off-outline">
      <Text variant="label" color="warning">
        <Text variant="label" weight="semibold" color="warning">
          {t('common.offline')}
        </Text>
        {updatedAt !== null &&
          t('common.lastUpdated', {time: formatUpdateTime(updatedAt)})}
      </Text>
    </Banner>
  );
}
