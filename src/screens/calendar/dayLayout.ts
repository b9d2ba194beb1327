/** Positions a date's appointments, travel and busy blocks, in wall-clock minutes. */
import type {
  AppointmentResponse,
  BusyBlockResponse,
  LocationResponse,
  Schedule,
} from '../../api/generated';
import {getTravelMinutes, isOccupying} from '../../utils/appointments';
import {addDays, getInstant} from '../../utils/dates';
import {DAY_MINUTES, getMinuteOnDate} from './calendarDates';

/** A shorter entry is drawn at this length, so that one line of text fits. */
const MIN_ENTRY_MINUTES = 24;
const SLOT_STEP_MINUTES = 15;
const DEFAULT_HOURS = {firstHour: 8, endHour: 19};

export interface Span {
  startMinute: number;
  endMinute: number;
}

export type CalendarItem = AppointmentResponse | BusyBlockResponse;

export interface Entry extends Span {
  item: CalendarItem;
  /** Overlapping entries share the width in columns. */
  columnIndex: number;
  columnCount: number;
}

export interface DayLayout {
  date: string;
  entries: Entry[];
  travelSpans: Span[];
}

export interface HourRange {
  firstHour: number;
  endHour: number;
}

export function isAppointment(item: CalendarItem): item is AppointmentResponse {
  return 'clientId' in item;
}

export function buildDayLayout(schedule: Schedule, date: string): DayLayout {
  const dayStart = Date.parse(getInstant(date));
  const dayEnd = Date.parse(getInstant(addDays(date, 1)));
  const isOnDate = ({start, end}: CalendarItem) =>
    Date.parse(start) < dayEnd && Date.parse(end) > dayStart;
  const appointments = schedule.appointments.filter(
    appointment => appointment.status !== 'cancelled' && isOnDate(appointment),
  );
  const entries = [...appointments, ...schedule.busyBlocks.filter(isOnDate)]
    .map(item => ({
      item,
      startMinute: getMinuteOnDate(item.start, date),
      endMinute: getMinuteOnDate(item.end, date),
      columnIndex: 0,
      columnCount: 1,
    }))
    .sort((first, second) => first.startMinute - second.startMinute);
  assignColumns(entries);
  return {date, entries, travelSpans: listTravelSpans(entries)};
}

export function getDrawnEndMinute({startMinute, endMinute}: Span): number {
  return Math.max(endMinute, startMinute + MIN_ENTRY_MINUTES);
}

/** The hours that cover the working day, the opening hours and every entry. */
export function getHourRange(
  days: DayLayout[],
  locations: LocationResponse[],
): HourRange {
  const openingHours = locations
    .filter(location => location.active)
    .flatMap(location => location.openingHours)
    .flatMap(({start, end}) => [parseInt(start, 10), parseInt(end, 10) + 1]);
  const entryHours = days
    .flatMap(day => day.entries)
    .flatMap(({item, startMinute, endMinute}) =>
      // A block that runs through midnight fills the visible hours without adding to them.
      [startMinute, endMinute].filter(
        minute => isAppointment(item) || minute % DAY_MINUTES > 0,
      ),
    )
    .flatMap(minute => [
      Math.ceil(minute / 60) - 1,
      Math.floor(minute / 60) + 1,
    ]);
  const hours = [...openingHours, ...entryHours];
  return {
    firstHour: Math.max(Math.min(DEFAULT_HOURS.firstHour, ...hours), 0),
    endHour: Math.min(Math.max(DEFAULT_HOURS.endHour, ...hours), 24),
  };
}

/** The start to suggest for a tap in `hour`: the first one clear of whatever precedes it. */
export function suggestStartMinute(
  {entries}: DayLayout,
  hour: number,
  minBreakMin: number,
): number {
  let minute = hour * 60;
  for (const {item, startMinute, endMinute} of entries) {
    if (isAppointment(item) && !isOccupying(item)) {
      continue;
    }
    const gapMinutes = isAppointment(item)
      ? Math.max(minBreakMin, getTravelMinutes(item))
      : 0;
    if (startMinute <= minute && minute < endMinute + gapMinutes) {
      minute =
        Math.ceil((endMinute + gapMinutes) / SLOT_STEP_MINUTES) *
        SLOT_STEP_MINUTES;
    }
  }
  return minute < (hour + 1) * 60 ? minute : hour * 60;
}

/** Gives each of the sorted `entries` the first column that is free in its overlapping group. */
function assignColumns(entries: Entry[]): void {
  let group: Entry[] = [];
  let columnEndMinutes: number[] = [];
  for (const entry of entries) {
    const isFree = (endMinute: number) => endMinute <= entry.startMinute;
    if (columnEndMinutes.every(isFree)) {
      group = [];
      columnEndMinutes = [];
    }
    const freeIndex = columnEndMinutes.findIndex(isFree);
    entry.columnIndex = freeIndex < 0 ? columnEndMinutes.length : freeIndex;
    columnEndMinutes[entry.columnIndex] = getDrawnEndMinute(entry);
    group.push(entry);
    for (const member of group) {
      member.columnCount = columnEndMinutes.length;
    }
  }
}

/** The travel on each side of a visit. Overlapping spans merge, since buffers are not summed. */
function listTravelSpans(entries: Entry[]): Span[] {
  const spans = entries
    .flatMap(({item, startMinute, endMinute}) => {
      const travelMinutes = isAppointment(item) ? getTravelMinutes(item) : 0;
      return [
        {startMinute: startMinute - travelMinutes, endMinute: startMinute},
        {startMinute: endMinute, endMinute: endMinute + travelMinutes},
      ];
    })
    .filter(span => span.startMinute < span.endMinute)
    .sort((first, second) => first.startMinute - second.startMinute);
  const mergedSpans: Span[] = [];
  for (const span of spans) {
    const previous = mergedSpans.at(-1);
    if (previous && span.startMinute < previous.endMinute) {
      previous.endMinute = Math.max(previous.endMinute, span.endMinute);
    } else {
      mergedSpans.push(span);
    }
  }
  return mergedSpans;
}
