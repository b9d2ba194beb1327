import {t} from 'i18next';
import type {WidgetEntry, WidgetRow} from '../adapters/widget';
import type {AppointmentResponse} from '../api/generated';
import {isOccupying} from '../utils/appointments';
import {
  countDaysBetween,
  formatLongDay,
  formatTime,
  parseDate,
} from '../utils/dates';
import {buildAppointmentUrl} from '../utils/deepLinks';
import {getFirstName} from '../utils/names';

export const MAX_ROW_COUNT = 3;
const TIMELINE_DAY_COUNT = 7;

export interface TimelineInput {
  /** In time order. */
  appointments: AppointmentResponse[];
  /** The last local date that `appointments` covers; null before the first sync. */
  lastStoredDate: string | null;
  now: number;
  /** Entries from this time on hold counts only. Infinity if the lock is off. */
  namesHiddenFrom: number;
}

interface Day {
  appointments: AppointmentResponse[];
  tomorrowCount: number;
}

type EntryContent = Pick<WidgetEntry, 'countLabel' | 'rows' | 'notice'>;

/** Everything that either platform's widget will show over the next week, without the app running. */
export function buildTimeline(input: TimelineInput): WidgetEntry[] {
  const {now, lastStoredDate} = input;
  // A day's entries also count the next day's appointments, so that day must be stored too.
  const storedDayCount = lastStoredDate
    ? countDaysBetween(now, lastStoredDate)
    : 0;
  const dayCount = Math.max(0, Math.min(storedDayCount, TIMELINE_DAY_COUNT));
  const midnights = listMidnights(now, dayCount + 2);
  return [
    ...midnights
      .slice(0, dayCount)
      .flatMap((_, index) => buildDayEntries(midnights.slice(index), input)),
    buildNoticeEntry(Math.max(now, midnights[dayCount]), 'outdated'),
  ];
}

export function buildNoticeEntry(
  startsAt: number,
  kind: 'outdated' | 'signedOut',
): WidgetEntry {
  return {
    startsAt,
    heading: t('common.appName'),
    ...buildNotice(t(`widget.${kind}.title`), t(`widget.${kind}.message`)),
  };
}

/** One entry for each time in the day at which the widget's content changes. */
function buildDayEntries(
  [dayStart, dayEnd, nextDayEnd]: number[],
  {appointments, now, namesHiddenFrom}: TimelineInput,
): WidgetEntry[] {
  const day: Day = {
    appointments: listBetween(appointments, dayStart, dayEnd),
    tomorrowCount: listBetween(appointments, dayEnd, nextDayEnd).length,
  };
  const heading = formatLongDay(dayStart);
  const firstTime = Math.max(now, dayStart);
  const changeTimes = [
    namesHiddenFrom,
    ...day.appointments.map(({end}) => Date.parse(end)),
  ].filter(time => time > firstTime && time < dayEnd);

  return [...new Set([firstTime, ...changeTimes])]
    .sort((first, second) => first - second)
    .map(startsAt => ({
      startsAt,
      heading,
      ...buildContent(day, startsAt, startsAt >= namesHiddenFrom),
    }));
}

function buildContent(
  {appointments, tomorrowCount}: Day,
  time: number,
  hidesNames: boolean,
): EntryContent {
  const remaining = appointments.filter(item => isRemaining(item, time));
  const count = remaining.length;
  if (count === 0) {
    return buildNotice(
      t(appointments.length ? 'widget.finished' : 'widget.empty'),
      t('widget.tomorrow', {count: tomorrowCount}),
    );
  }
  if (hidesNames) {
    return buildNotice(
      t('widget.locked.title', {count}),
      t('widget.locked.message'),
    );
  }
  return {
    countLabel: t('widget.remaining', {count}),
    rows: remaining.slice(0, MAX_ROW_COUNT).map(buildRow),
    notice: null,
  };
}

function buildNotice(title: string, message: string): EntryContent {
  return {countLabel: null, rows: [], notice: {title, message}};
}

/** The start of the local day that contains `now`, and of the days that follow it. */
function listMidnights(now: number, count: number): number[] {
  const today = parseDate(now).startOf('day');
  return Array.from(
    {length: count},
    (_, index) => +today.clone().add(index, 'days'),
  );
}

function listBetween(
  appointments: AppointmentResponse[],
  from: number,
  to: number,
) {
  return appointments.filter(appointment => {
    const start = Date.parse(appointment.start);
    return isOccupying(appointment) && start >= from && start < to;
  });
}

function isRemaining(
  {status, end}: AppointmentResponse,
  time: number,
): boolean {
  return (
    status === 'in_session' || (status === 'booked' && Date.parse(end) > time)
  );
}

function buildRow(appointment: AppointmentResponse): WidgetRow {
  return {
    time: formatTime(appointment.start),
    firstName: getFirstName(appointment.clientName),
    location: appointment.locationName,
    url: buildAppointmentUrl(appointment.clientId, appointment.id),
  };
}
