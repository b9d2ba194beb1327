import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {ListCard} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {Header} from '../../components/Header';
import {ListRow} from '../../components/ListRow';
import {QueryState} from '../../components/QueryState';
import {Screen} from '../../components/Screen';
import {useTodayDate} from '../../context/useNow';
import type {ScreenProps} from '../../navigation/routes';
import {useAppDispatch} from '../../store/hooks';
import {refreshPractice} from '../../store/sync/syncPractice';
import {formatInterval, isAllDay} from '../../utils/intervals';
import {useTimeOff} from './useTimeOff';

export function TimeOffScreen({navigation}: ScreenProps<'TimeOff'>) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const query = useTimeOff(useTodayDate());
  return (
    <Screen
      header={
        <Header title={t('timeOff.title')} subtitle={t('timeOff.subtitle')} />
      }
      onRefresh={() => dispatch(refreshPractice())}
      footer={
        <Button
          fill
          needsConnection
          icon="plus"
          label={t('timeOff.add')}
          onPress={() => navigation.navigate('TimeOffForm')}
        />
      }>
      <QueryState query={query}>
        {blocks =>
          blocks.length === 0 ? (
            <EmptyState
              icon="beach"
              title={t('timeOff.emptyTitle')}
              message={t('timeOff.emptyMessage')}
            />
          ) : (
            <ListCard>
              {blocks.map(block => (
                <ListRow
                  key={block.id}
                  icon={isAllDay(block) ? 'beach' : 'coffee-outline'}
                  title={block.label ?? t('timeOff.title')}
                  subtitle={formatInterval(block)}
                  onPress={() =>
                    navigation.navigate('TimeOffForm', {busyBlockId: block.id})
                  }
                />
              ))}
            </ListCard>
          )
        }
      </QueryState>
    </Screen>
  );
}
