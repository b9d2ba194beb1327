import {useTranslation} from 'react-i18next';
import {useAdapters} from '../context/AdaptersContext';
import {useIsOffline} from '../context/OfflineContext';
import {useAppSelector} from '../store/hooks';
import {countDaysBetween, formatDayAndTime, formatTime} from '../utils/dates';
import {Banner} from './Banner';
import {Text} from './Text';

export function OfflineBanner() {
  return useIsOffline() ? <OfflineNotice /> : null;
}

function OfflineNotice() {
  const {t} = useTranslation();
  const {clock} = useAdapters();
  const updatedAt = useAppSelector(state => state.schedule.updatedAt);
  const isFromToday =
    updatedAt !== null && countDaysBetween(updatedAt, clock.getNow()) === 0;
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
