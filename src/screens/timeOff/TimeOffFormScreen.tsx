import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {BusyBlockResponse} from '../../api/generated';
import {EmptyState} from '../../components/EmptyState';
import {Header} from '../../components/Header';
import {PendingScreen} from '../../components/PendingScreen';
import {Screen} from '../../components/Screen';
import {useTodayDate} from '../../context/useNow';
import type {ScreenProps} from '../../navigation/routes';
import {TimeOffForm} from './TimeOffForm';
import {getBlockValues, getNewValues} from './timeOffValues';
import {useTimeOff} from './useTimeOff';

export function TimeOffFormScreen({route}: ScreenProps<'TimeOffForm'>) {
  const today = useTodayDate();
  const {busyBlockId, date = today, time} = route.params ?? {};
  return busyBlockId ? (
    <BlockEditor blockId={busyBlockId} date={date} />
  ) : (
    <TimeOffForm defaultValues={getNewValues(date, time)} />
  );
}

/** `date` is any date on or before the block's last. */
function BlockEditor({blockId, date}: {blockId: string; date: string}) {
  const {t} = useTranslation();
  const {data, error, isFetching, refetch} = useTimeOff(date);
  // Kept once found, so that the form stays mounted when a save or a removal refreshes the list.
  const [block, setBlock] = useState<BusyBlockResponse>();
  const listedBlock = data?.find(({id}) => id === blockId);
  if (!block && listedBlock) {
    setBlock(listedBlock);
  }
  if (block) {
    return (
      <TimeOffForm blockId={block.id} defaultValues={getBlockValues(block)} />
    );
  }
  if (isFetching || error) {
    return <PendingScreen title={t('timeOff.edit')} query={{error, refetch}} />;
  }
  return (
    <Screen header={<Header title={t('timeOff.edit')} />}>
      <EmptyState icon="beach" title={t('timeOff.missing')} />
    </Screen>
  );
}
