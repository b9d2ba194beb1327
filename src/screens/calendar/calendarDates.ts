import moment from 'moment-timezone';
import {
  addDays,
  getLocalDate,
  parseDate,
  type DateInput,
} from '../../utils/dates';

export const DAY_MINUTES = 24 * 60;

/** From 1 for Monday to 7 for Sunday. */
export function getWeekday(date: string): number {
  return parseDate(date).isoWeekday();
}

/** Monday to Sunday of the week that contains `date`. */
export function listWeekDates(date: string): string[] {
  const monday = addDays(date, 1 - getWeekday(date));
  return Array.from({length: 7}, (_, index) => addDays(monday, index));
}

/** The first date of the month that is `monthCount` months after the one that contains `date`. */
export function getMonthStart(date: string, monthCount = 0): string {
  return getLocalDate(
    +parseDate(date).startOf('month').add(monthCount, 'months'),
  );
}

/** Wall-clock minutes since midnight on `date`, clamped to that date. */
export function getMinuteOnDate(instant: DateInput, date: string): number {
  const localDate = getLocalDate(instant);
  if (localDate !== date) {
    return localDate < date ? 0 : DAY_MINUTES;
  }
  const localTime = parseDate(instant);
  return localTime.hour() * 60 + localTime.minute();
}

/** 570 gives "09:30". */
export function formatMinuteOfDay(minute: number): string {
  return moment.utc(minute * 60_000).format('HH:mm');
}
