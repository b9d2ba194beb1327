import {t} from 'i18next';
import type {DirectoryEntry} from '../../../api/generated';
import {
  countDaysBetween,
  formatDayAndTime,
  formatTime,
} from '../../../utils/dates';

const DAYS_PER_UNIT = [
  ['years', 365],
  ['months', 30],
  ['weeks', 7],
] as const;

/** The next appointment or, without one, how long ago the last visit was. */
export function describeVisits(
  {nextVisitAt, lastVisitAt}: DirectoryEntry,
  todayDate: string,
): string {
  if (nextVisitAt) {
    const daysAhead = countDaysBetween(todayDate, nextVisitAt);
    if (daysAhead === 0) {
      return t('clients.row.nextToday', {time: formatTime(nextVisitAt)});
    }
    if (daysAhead > 0) {
      return t('clients.row.next', {time: formatDayAndTime(nextVisitAt)});
    }
  }
  return lastVisitAt
    ? describeLastVisit(countDaysBetween(lastVisitAt, todayDate))
    : t('clients.row.noVisits');
}

function describeLastVisit(daysAgo: number): string {
  for (const [unit, unitDayCount] of DAYS_PER_UNIT) {
    const count = Math.floor(daysAgo / unitDayCount);
    if (count >= 2) {
      return t(`clients.row.${unit}`, {count});
    }
  }
  return daysAgo > 0
    ? t('clients.row.days', {count: daysAgo})
    : t('clients.row.today');
}
