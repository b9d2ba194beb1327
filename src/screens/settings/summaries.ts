/** One-line summaries of the practice's settings. */
import {t} from 'i18next';
import type {LimitsResponse, ServiceResponse} from '../../api/generated';
import {formatDuration} from '../../utils/dates';
import {formatMoney} from '../../utils/money';

const NO_BREAK_SPACE = '\u00a0';

export function summarizeCatalog(
  items: {name: string; active: boolean}[],
): string {
  const activeItems = items.filter(({active}) => active);
  if (activeItems.length === 0) {
    return t(`settings.rows.${items.length > 0 ? 'noneActive' : 'none'}`);
  }
  return activeItems.length === 1
    ? activeItems[0].name
    : t('settings.rows.activeCount', {count: activeItems.length});
}

/** "60 min · £55" */
export function summarizeService({
  durationMin,
  pricePence,
}: Pick<ServiceResponse, 'durationMin' | 'pricePence'>): string {
  const price =
    pricePence > 0 ? formatMoney(pricePence) : t('settings.services.free');
  return `${t('common.minutes', {count: durationMin})} · ${price}`;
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
    .filter(part => typeof part === 'string')
    .map(part => part.replaceAll(' ', NO_BREAK_SPACE))
    .join(', ');
}
