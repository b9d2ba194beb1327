import {t} from 'i18next';
import {z} from 'zod';
import type {LocationResponse, OpeningInterval} from '../../api/generated';
import {
  DEFAULT_TIMES,
  findDayError,
  listDayTimes,
  replaceDayTimes,
  WEEKDAYS,
} from './hours/openingHours';

export const LOCATION_TYPES = ['clinic', 'home', 'mobile'] as const;
export const TRAVEL_BUFFER_RANGE = {min: 0, max: 120, step: 5};
const DEFAULT_TRAVEL_BUFFER_MIN = 30;
const DEFAULT_HOURS = replaceDayTimes([], [1, 2, 3, 4, 5], [DEFAULT_TIMES]);

export const locationSchema = z
  .object({
    name: z
      .string()
      .trim()
      .min(1, {error: () => t('settings.locations.nameRequired')}),
    type: z.enum(LOCATION_TYPES),
    address: z.string(),
    travelBufferMin: z.number(),
    active: z.boolean(),
    openingHours: z
      .custom<OpeningInterval[]>()
      .refine(
        hours =>
          !WEEKDAYS.some(weekday => findDayError(listDayTimes(hours, weekday))),
        {error: () => t('settings.hours.invalid')},
      ),
  })
  // The form hides whichever of these two fields does not apply to the type.
  .transform(values =>
    values.type === 'clinic'
      ? {...values, travelBufferMin: 0}
      : {...values, address: null},
  );

export function getLocationValues(
  location?: LocationResponse,
): z.input<typeof locationSchema> {
  return {
    name: location?.name ?? '',
    type: location?.type ?? 'clinic',
    address: location?.address ?? '',
    travelBufferMin:
      location && location.type !== 'clinic'
        ? location.travelBufferMin
        : DEFAULT_TRAVEL_BUFFER_MIN,
    active: location?.active ?? true,
    openingHours: location?.openingHours ?? DEFAULT_HOURS,
  };
}
