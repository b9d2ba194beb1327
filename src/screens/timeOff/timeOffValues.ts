import {t} from 'i18next';
import {z} from 'zod';
import type {BusyBlockResponse, NewBusyBlock} from '../../api/generated';
import {addDays, formatTime, getInstant, getLocalDate} from '../../utils/dates';
import {getLastDate, isAllDay} from '../../utils/intervals';

const HOUR_MS = 60 * 60_000;
const DEFAULT_TIMES = {startTime: '12:00', endTime: '13:00'};

export const timeOffSchema = z
  .object({
    isAllDay: z.boolean(),
    startDate: z.string(),
    endDate: z.string(),
    startTime: z.string(),
    endTime: z.string(),
    label: z.string(),
  })
  .refine(({startDate, endDate}) => startDate <= endDate, {
    path: ['endDate'],
    error: () => t('timeOff.endDateTooEarly'),
  })
  .refine(
    values =>
      values.isAllDay ||
      values.startDate !== values.endDate ||
      values.startTime < values.endTime,
    {path: ['endTime'], error: () => t('timeOff.endTimeTooEarly')},
  );

export type TimeOffValues = z.infer<typeof timeOffSchema>;

/** An hour from `time` or, without one, the whole of `date`. */
export function getNewValues(date: string, time?: string): TimeOffValues {
  const start = getInstant(date, time);
  const end = time
    ? new Date(Date.parse(start) + HOUR_MS).toISOString()
    : getInstant(addDays(date, 1));
  return getBlockValues({start, end, label: null});
}

export function getBlockValues(
  block: Pick<BusyBlockResponse, 'start' | 'end' | 'label'>,
): TimeOffValues {
  const times = {
    startTime: formatTime(block.start),
    endTime: formatTime(block.end),
  };
  return {
    isAllDay: isAllDay(block),
    startDate: getLocalDate(block.start),
    endDate: getLastDate(block),
    ...(isAllDay(block) ? DEFAULT_TIMES : times),
    label: block.label ?? '',
  };
}

export function buildBlockBody(values: TimeOffValues): NewBusyBlock {
  const {startDate, endDate, startTime, endTime, label} = values;
  return values.isAllDay
    ? {
        start: getInstant(startDate),
        end: getInstant(addDays(endDate, 1)),
        label,
      }
    : {
        start: getInstant(startDate, startTime),
        end: getInstant(endDate, endTime),
        label,
      };
}

/** The changes that move the start to `startTime` and keep the length of a one-day block. */
export function moveStartTime(
  values: TimeOffValues,
  startTime: string,
): Partial<TimeOffValues> {
  const {start, end} = buildBlockBody(values);
  const durationMs = Date.parse(end) - Date.parse(start);
  if (values.startDate !== values.endDate || durationMs <= 0) {
    return {startTime};
  }
  const newEnd =
    Date.parse(getInstant(values.startDate, startTime)) + durationMs;
  return getLocalDate(newEnd) === values.endDate
    ? {startTime, endTime: formatTime(newEnd)}
    : {startTime};
}
