import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {ListRow} from '../../components/ListRow';
import {useNow} from '../../context/useNow';
import {useAppSelector} from '../../store/hooks';
import {compareByStart} from '../../utils/appointments';
import {formatShortDay} from '../../utils/dates';

export function TimeOffSettingRow() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const [nextBlock] = useAppSelector(state => state.schedule.busyBlocks)
    .filter(({source, start}) => source === 'manual' && Date.parse(start) > now)
    .sort(compareByStart);
  return (
    <ListRow
      icon="calendar-remove-outline"
      title={t('timeOff.title')}
      subtitle={
        nextBlock
          ? t('timeOff.summary.next', {day: formatShortDay(nextBlock.start)})
          : t('timeOff.summary.none')
      }
      onPress={() => navigation.navigate('TimeOff')}
    />
  );
}
