import {t} from 'i18next';
import type {OpeningInterval} from '../../../api/generated';

/** ISO weekdays: Monday is 1. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];
export const DEFAULT_TIMES = {start: '09:00', end: '17:00'};

const LAST_MINUTE_OF_DAY = 24 * 60 - 1;
const NEW_INTERVAL_GAP_MIN = 60;
const NEW_INTERVAL_DURATION_MIN = 180;

export type Times = Pick<OpeningInterval, 'start' | 'end'>;

export function getWeekdayName(weekday: number): string {
  return t('settings.hours.weekdays', {returnObjects: true})[weekday - 1];
}

export function listDayTimes(
  hours: OpeningInterval[],
  weekday: number,
): Times[] {
  return hours.filter(interval => interval.weekday === weekday);
}

/** Gives each of `weekdays` the intervals in `dayTimes`, and leaves the other days unchanged. */
export function replaceDayTimes(
  hours: OpeningInterval[],
  weekdays: number[],
  dayTimes: Times[],
): OpeningInterval[] {
  return WEEKDAYS.flatMap(weekday =>
    (weekdays.includes(weekday) ? dayTimes : listDayTimes(hours, weekday)).map(
      ({start, end}) => ({weekday, start, end}),
    ),
  );
}

/** An interval after the day's latest one, or null if the day has no room for it. */
export function suggestNextTimes(dayTimes: Times[]): Times | null {
  const start =
    Math.max(...dayTimes.map(({end}) => parseMinuteOfDay(end))) +
    NEW_INTERVAL_GAP_MIN;
  const end = Math.min(start + NEW_INTERVAL_DURATION_MIN, LAST_MINUTE_OF_DAY);
  return start < end
    ? {start: formatMinuteOfDay(start), end: formatMinuteOfDay(end)}
    : null;
}

export function findDayError(dayTimes: Times[]): string | undefined {
  if (dayTimes.some(({start, end}) => end <= start)) {
    return t('settings.hours.reversed');
  }
  const hasOverlap = dayTimes.some((first, index) =>
    dayTimes
      .slice(index + 1)
      .some(second => first.start < second.end && second.start < first.end),
  );
  return hasOverlap ? t('settings.hours.overlapping') : undefined;
}

/** 09:00–12:00, 13:00–17:00 */
export function formatDayTimes(dayTimes: Times[]): string {
  return dayTimes
    .map(({start, end}) => `${start}–${end}`)
    .sort()
    .join(', ');
}

/** One entry for each run of consecutive open days with the same hours, such as "Mon–Fri". */
export function summarizeHours(
  hours: OpeningInterval[],
): {days: string; times: string}[] {
  const runs: {weekdays: number[]; times: string}[] = [];
  for (const weekday of WEEKDAYS) {
    const times = formatDayTimes(listDayTimes(hours, weekday));
    const previousRun = runs.at(-1);
    if (previousRun?.times === times) {
      previousRun.weekdays.push(weekday);
    } else {
      runs.push({weekdays: [weekday], times});
    }
  }
  return runs
    .filter(({times}) => times)
    .map(({weekdays: [first, ...rest], times}) => ({
      days: [first, ...rest.slice(-1)]
        .map(weekday => getWeekdayName(weekday).slice(0, 3))
        .join('–'),
      times,
    }));
}

function parseMinuteOfDay(time: string): number {
  const [hour, minute] = time.split(':').map(Number);
  return hour * 60 + minute;
}

function formatMinuteOfDay(minuteOfDay: number): string {
  return [Math.floor(minuteOfDay / 60), minuteOfDay % 60]
    .map(part => String(part).padStart(2, '0'))
    .join(':');
}
