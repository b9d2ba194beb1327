import {t} from 'i18next';
import type {AppointmentResponse, LimitsResponse} from '../../api/generated';
import {isOccupying} from '../../utils/appointments';
import {formatDuration} from '../../utils/dates';

interface DayLoadDescription {
  /** The share of the limit that is booked, which can exceed 1; null without a daily limit. */
  fraction: number | null;
  title: string;
  subtitle: string;
}

export function describeDayLoad(
  appointments: AppointmentResponse[],
  limits: LimitsResponse,
): DayLoadDescription {
  const {maxMinutesPerDay: maxMinutes, maxAppointmentsPerDay: maxCount} =
    limits;
  const occupyingAppointments = appointments.filter(isOccupying);
  const bookedCount = occupyingAppointments.length;
  const bookedMinutes = occupyingAppointments.reduce(
    (total, {durationMin}) => total + durationMin,
    0,
  );
  const booked = formatDuration(bookedMinutes);
  const minutesLeft = (maxMinutes ?? Infinity) - bookedMinutes;
  const countLeft = (maxCount ?? Infinity) - bookedCount;

  function describeRoom(roomText: string) {
    if (bookedCount === 0) {
      return t('today.gauge.clear');
    }
    const leastRoom = Math.min(minutesLeft, countLeft);
    return leastRoom > 0
      ? roomText
      : t(leastRoom < 0 ? 'today.gauge.over' : 'today.gauge.full');
  }

  if (maxMinutes) {
    return {
      fraction: bookedMinutes / maxMinutes,
      title: t('today.gauge.minutesOfLimit', {
        booked,
        limit: formatDuration(maxMinutes),
      }),
      subtitle: describeRoom(
        t('today.gauge.minutesLeft', {duration: formatDuration(minutesLeft)}),
      ),
    };
  }
  if (maxCount) {
    return {
      fraction: bookedCount / maxCount,
      title: t('today.gauge.countOfLimit', {
        booked: bookedCount,
        limit: maxCount,
      }),
      subtitle: describeRoom(t('today.gauge.countLeft', {count: countLeft})),
    };
  }
  return {
    fraction: null,
    title: t('today.gauge.noLimit', {booked}),
    subtitle: describeRoom(t('today.gauge.unlimited')),
  };
}
