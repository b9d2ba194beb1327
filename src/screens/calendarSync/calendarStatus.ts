import {t} from 'i18next';
import {api, type CalendarStatus} from '../../api/generated';

/** Shows a mutation's resulting `status` without waiting for the query to refetch. */
export function storeCalendarStatus(status: CalendarStatus) {
  return api.util.updateQueryData('getCalendarStatus', undefined, () => status);
}

export function getCalendarName(status: CalendarStatus): string {
  return status.calendarName || t('calendarSync.unnamedCalendar');
}

export function summarizeCalendarStatus(status?: CalendarStatus): string {
  if (!status) {
    return t('calendarSync.summary.unknown');
  }
  if (status.needsReconnect) {
    return t('calendarSync.disconnected');
  }
  if (!status.connected) {
    return t('calendarSync.summary.none');
  }
  return t(`calendarSync.summary.${status.error ? 'failing' : 'connected'}`, {
    name: getCalendarName(status),
  });
}
