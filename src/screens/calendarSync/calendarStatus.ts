import {t} from 'i18next';
import {
  useGetCalendarStatusQuery,
  type CalendarStatus,
} from '../../api/generated';
import {useAppSelector} from '../../store/hooks';
import type {Query} from '../../store/queries';

/** Returns the stored status at once, and keeps it current while the server is reachable. */
export function useCalendarStatus(): Query<CalendarStatus> {
  const {error, refetch} = useGetCalendarStatusQuery();
  const status = useAppSelector(state => state.calendarSync.status);
  return {data: status ?? undefined, error, refetch};
}

export function getCalendarName(status: CalendarStatus): string {
  return status.calendarName || t('calendarSync.unnamedCalendar');
}
