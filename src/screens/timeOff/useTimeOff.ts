import {
  useListBusyBlocksQuery,
  type BusyBlockResponse,
} from '../../api/generated';
import {useAppSelector} from '../../store/hooks';
import type {Query} from '../../store/queries';
import {getInstant} from '../../utils/dates';

/** The manual blocks on or after `startDate`. The phone's copy stands in until the server answers. */
export function useTimeOff(
  startDate: string,
): Query<BusyBlockResponse[]> & {isFetching: boolean} {
  const {busyBlocks, window} = useAppSelector(state => state.schedule);
  const {currentData, error, isFetching, refetch} =
    useListBusyBlocksQuery(startDate);
  const start = Date.parse(getInstant(startDate));
  const blocks = currentData?.items ?? (window ? busyBlocks : undefined);
  const data = blocks?.filter(
    block => block.source === 'manual' && Date.parse(block.end) > start,
  );
  return {data, error, isFetching, refetch};
}
