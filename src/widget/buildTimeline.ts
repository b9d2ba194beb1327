import {t} from 'i18next';
import type {WidgetEntry, WidgetRow} from '../adapters/widget';
import type {AppointmentResponse} from '../api/generated';
import {isOccupying} from '../utils/appointments';
import {
  addDays,
  formatLongDay,
  formatTime,
  getInstant,
  getLocalDate,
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

/** Everything that either platform's widget will show over the next week, without the app running. */
export function buildTimeline(input: TimelineInput): WidgetEntry[] {
  const {now, lastStoredDate} = input;
  const today = getLocalDate(now);
  // A day's entries also count the next day's appointments, so that day must be stored too.
  const dates = Array.from({length: TIMELINE_DAY_COUNT}, (_, index) =>
    addDays(today, index),
  ).filter(date => lastStoredDate !== null && date < lastStoredDate);
  const outdatedAt = Math.max(now, getMidnight(today, dates.length));
  return [
    ...dates.flatMap(date => buildDayEntries(date, input)),
    buildNoticeEntry(outdatedAt, 'outdated'),
  ];
}

export function buildNoticeEntry(
  startsAt: number,
  kind: 'outdated' | 'signedOut',
): WidgetEntry {
  return {
    startsAt,
    heading: t('common.appName'),
    countLabel: null,
    rows: [],
    notice: {
      title: t(`widget.${kind}.title`),
      message: t(`widget.${kind}.message`),
    },
  };
}

function buildDayEntries(
  date: string,
  {appointments, now, namesHiddenFrom}: TimelineInput,
): WidgetEntry[] {
  const dayStart = getMidnight(date, 0);
  const dayEnd = getMidnight(date, 1);
  const dayAppointments = listBetween(appointments, dayStart, dayEnd);
  const tomorrowCount = listBetween(
    appointments,
    dayEnd,
    getMidnight(date, 2),
  ).length;
  const heading = formatLongDay(date);

  const firstTime = Math.max(now, dayStart);
  const changeTimes = [
    namesHiddenFrom,
    ...dayAppointments.map(({end}) => Date.parse(end)),
  ].filter(time => time > firstTime && time < dayEnd);

  return [...new Set([firstTime, ...changeTimes])]
    .sort((first, second) => first - second)
    .map(startsAt => {
      const remaining = dayAppointments.filter(item =>
        isRemaining(item, startsAt),
      );
      const count = remaining.length;
      const entry = {
        startsAt,
        heading,
        countLabel: null,
        rows: [],
        notice: null,
      };
      if (count === 0) {
        const title = t(
          dayAppointments.length ? 'widget.finished' : 'widget.empty',
        );
        const message = t('widget.tomorrow', {count: tomorrowCount});
        return {...entry, notice: {title, message}};
      }
      if (startsAt >= namesHiddenFrom) {
        const title = t('widget.locked.title', {count});
        return {...entry, notice: {title, message: t('widget.locked.message')}};
      }
      return {
        ...entry,
        countLabel: t('widget.remaining', {count}),
        rows: remaining.slice(0, MAX_ROW_COUNT).map(buildRow),
      };
    });
}

function getMidnight(date: string, dayOffset: number): number {
  return Date.parse(getInstant(addDays(date, dayOffset)));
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
