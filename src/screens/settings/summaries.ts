/** The current values that the Settings rows show. */
import {t} from 'i18next';
import type {LimitsResponse, Practice} from '../../api/generated';
import {formatDuration} from '../../utils/dates';

export function summarizeActiveNames(
  items: {name: string; active: boolean}[],
): string {
  const [first, ...rest] = items.filter(({active}) => active);
  if (!first) {
    return t(`settings.rows.${items.length > 0 ? 'noneActive' : 'none'}`);
  }
  return rest.length > 0
    ? t('settings.rows.andMore', {name: first.name, count: rest.length})
    : first.name;
}

export function summarizeLimits({
  maxMinutesPerDay,
  maxAppointmentsPerDay,
  maxDaysPerWeek,
  minBreakMin,
}: LimitsResponse): string {
  return [
    maxMinutesPerDay &&
      t('settings.limits.summary.minutes', {
        duration: formatDuration(maxMinutesPerDay),
      }),
    maxAppointmentsPerDay &&
      t('settings.limits.summary.appointments', {count: maxAppointmentsPerDay}),
    maxDaysPerWeek &&
      t('settings.limits.summary.days', {count: maxDaysPerWeek}),
    t('settings.limits.summary.break', {count: minBreakMin}),
  ]
    .filter(Boolean)
    .join(' · ');
}

export function removeUrlScheme(url: string): string {
  return url.replace(/^https?:\/\//, '');
}

/** What the booking page needs before it can offer a time. */
export function getBookingReadiness({locations, services}: Practice) {
  return {
    hasLocation: locations.some(
      ({active, openingHours}) => active && openingHours.length > 0,
    ),
    hasService: services.some(({active}) => active),
  };
}
