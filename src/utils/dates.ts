/** Dates and times, always in the therapist's time zone. A local date is "YYYY-MM-DD". */
import moment, {type Moment} from 'moment-timezone';

/** An ISO 8601 instant, a local date, or epoch milliseconds. */
export type DateInput = string | number;

const LOCAL_DATE_FORMAT = 'YYYY-MM-DD';
const UTC_OFFSET = /(Z|[+-]\d\d:\d\d)$/;

export function setTimeZone(timeZone: string): void {
  moment.tz.setDefault(timeZone);
}

/** Passes Moment numbers, since its own string parser is about ten times slower. */
export function parseDate(value: DateInput): Moment {
  if (typeof value === 'number' || UTC_OFFSET.test(value)) {
    return moment(new Date(value));
  }
  const [year, month, ...dayAndTime] = value.split(/\D/).map(Number);
  return moment([year, month - 1, ...dayAndTime]);
}

export function getLocalDate(value: DateInput): string {
  return parseDate(value).format(LOCAL_DATE_FORMAT);
}

export function getLocalHour(value: DateInput): number {
  return parseDate(value).hour();
}

export function addDays(localDate: string, dayCount: number): string {
  return parseDate(localDate).add(dayCount, 'days').format(LOCAL_DATE_FORMAT);
}

/** The ISO 8601 instant of a wall-clock time ("HH:mm") on a local date. */
export function getInstant(localDate: string, time = '00:00'): string {
  return parseDate(`${localDate}T${time}`).toISOString();
}

/** The number of calendar days from `from` to `to`. */
export function countDaysBetween(from: DateInput, to: DateInput): number {
  return parseDate(to)
    .startOf('day')
    .diff(parseDate(from).startOf('day'), 'days');
}

export function getAge(dateOfBirth: string, now: number): number {
  return parseDate(now).diff(parseDate(dateOfBirth), 'years');
}

const createFormatter = (pattern: string) => (value: DateInput) =>
  parseDate(value).format(pattern);

/** 14:00 */
export const formatTime = createFormatter('HH:mm');
/** 12 Jan */
export const formatDayMonth = createFormatter('D MMM');
/** Tue 12 Jan */
export const formatShortDay = createFormatter('ddd D MMM');
/** Tue 12 Jan, 14:00 */
export const formatDayAndTime = createFormatter('ddd D MMM, HH:mm');
/** Tuesday 12 January */
export const formatLongDay = createFormatter('dddd D MMMM');
/** 12 Jan 2027 */
export const formatDate = createFormatter('D MMM YYYY');
/** 12 Jan 2027, 14:00 */
export const formatDateAndTime = createFormatter('D MMM YYYY, HH:mm');
/** Tuesday */
export const formatWeekday = createFormatter('dddd');
/** Tue */
export const formatShortWeekday = createFormatter('ddd');
/** 12 */
export const formatDayOfMonth = createFormatter('D');
/** January */
export const formatMonth = createFormatter('MMMM');
/** Jan */
export const formatShortMonth = createFormatter('MMM');
/** Jan 2027 */
export const formatMonthAndYear = createFormatter('MMM YYYY');

/** "45 min", "5 h" or "3 h 30" */
export function formatDuration(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (minutes === 0) {
    return `${hours} h`;
  }
  return hours === 0
    ? `${minutes} min`
    : `${hours} h ${String(minutes).padStart(2, '0')}`;
}
