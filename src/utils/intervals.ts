import {t} from 'i18next';
import {
  addDays,
  formatDayAndTime,
  formatShortDay,
  formatTime,
  getLocalDate,
} from './dates';

interface Interval {
  start: string;
  end: string;
}

export function isAllDay({start, end}: Interval): boolean {
  return formatTime(start) === '00:00' && formatTime(end) === '00:00';
}

/** The end of an all-day interval is the midnight after its last date. */
export function getLastDate(interval: Interval): string {
  return addDays(getLocalDate(interval.end), isAllDay(interval) ? -1 : 0);
}

/** "Tue 12 Jan, 10:00–11:00", "Tue 12 Jan, all day" or "Tue 12 Jan to Fri 15 Jan" */
export function formatInterval(interval: Interval): string {
  const {start, end} = interval;
  const lastDate = getLastDate(interval);
  const isOneDate = getLocalDate(start) === lastDate;
  if (isAllDay(interval)) {
    return isOneDate
      ? t('timeOff.wholeDay', {day: formatShortDay(start)})
      : t('timeOff.range', {
          start: formatShortDay(start),
          end: formatShortDay(lastDate),
        });
  }
  return isOneDate
    ? `${formatDayAndTime(start)}–${formatTime(end)}`
    : t('timeOff.range', {
        start: formatDayAndTime(start),
        end: formatDayAndTime(end),
      });
}
