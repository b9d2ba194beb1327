import {useMemo} from 'react';
import {useGetScheduleQuery, type Schedule} from '../../api/generated';
import {useAppSelector} from '../../store/hooks';
import type {Query} from '../../store/queries';
import {selectAppointments} from '../../store/selectors';

/** Reads the phone's copy, and asks the server only for a week that the copy does not cover. */
export function useWeekSchedule(
  weekDates: string[],
  visibleDates: string[],
): Query<Schedule> {
  const appointments = useAppSelector(selectAppointments);
  const busyBlocks = useAppSelector(state => state.schedule.busyBlocks);
  const window = useAppSelector(state => state.schedule.window);
  const isStored = (date: string) =>
    window !== null && window.startDate <= date && date <= window.endDate;
  const isWeekStored = weekDates.every(isStored);
  const {currentData, error, isFetching, refetch} = useGetScheduleQuery(
    {startDate: weekDates[0], endDate: weekDates[6]},
    {skip: isWeekStored},
  );
  const storedSchedule = useMemo(
    () => ({appointments, busyBlocks}),
    [appointments, busyBlocks],
  );
  const downloadedSchedule = isWeekStored ? undefined : currentData;
  return {
    data:
      downloadedSchedule ??
      (visibleDates.every(isStored) ? storedSchedule : undefined),
    error: isFetching ? undefined : error,
    refetch,
  };
}
