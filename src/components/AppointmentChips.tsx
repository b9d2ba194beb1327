import {t} from 'i18next';
import type {
  AppointmentResponse,
  AppointmentStatus,
  IntakeState,
  LocationType,
} from '../api/generated';
import {useAdapters} from '../context/AdaptersContext';
import type {Tone} from '../theme';
import {
  getShortfallPence,
  isNoteDue,
  isOccupying,
  isOverdue,
  isPaymentDue,
} from '../utils/appointments';
import {formatMoney} from '../utils/money';
import type {IconName} from './Icon';
import {Row} from './Stack';
import {StatusChip, type StatusChipProps} from './StatusChip';

export const LOCATION_ICONS: Record<LocationType, IconName> = {
  clinic: 'storefront-outline',
  mobile: 'briefcase-outline',
  home: 'home-outline',
};

const STATUS_STYLES: Record<
  AppointmentStatus,
  Omit<StatusChipProps, 'label'>
> = {
  booked: {tone: 'primary'},
  in_session: {tone: 'primary', icon: 'timer-outline'},
  completed: {tone: 'success', icon: 'check'},
  cancelled: {tone: 'neutral'},
  no_show: {tone: 'neutral'},
};

const INTAKE_TONES: Record<IntakeState, Tone> = {
  done: 'success',
  sent: 'warning',
  missing: 'neutral',
};

/** The status, then what matters before the visit or what is left to do after it. */
export function AppointmentChips({
  appointment,
}: {
  appointment: AppointmentResponse;
}) {
  const {status, intakeState, alertCount, paymentState} = appointment;
  const {clock} = useAdapters();
  const isUnrecorded = isOverdue(appointment, clock.getNow());
  const isAhead =
    isOccupying(appointment) && status !== 'completed' && !isUnrecorded;
  return (
    <Row wrap gap="xs">
      <StatusChip
        {...STATUS_STYLES[status]}
        label={t(`common.status.${status}`)}
      />
      {appointment.lateCancellation && (
        <StatusChip tone="warning" label={t('common.chips.late')} />
      )}
      {isUnrecorded && (
        <StatusChip tone="warning" label={t('common.chips.notStarted')} />
      )}
      {isAhead && (
        <StatusChip
          tone={INTAKE_TONES[intakeState]}
          label={t(`common.intake.${intakeState}`)}
        />
      )}
      {isAhead && alertCount > 0 && (
        <StatusChip
          tone="error"
          icon="alert"
          label={t('common.chips.alerts', {count: alertCount})}
        />
      )}
      {isAhead && appointment.hasClash && (
        <StatusChip
          tone="error"
          icon="calendar-alert"
          label={t('common.chips.clash')}
        />
      )}
      {isNoteDue(appointment) && (
        <StatusChip tone="warning" label={t('common.chips.noteDue')} />
      )}
      {isPaymentDue(appointment) && (
        <StatusChip
          tone="warning"
          label={t('common.chips.due', {
            amount: formatMoney(appointment.pricePence),
          })}
        />
      )}
      {paymentState === 'paid' && (
        <StatusChip
          tone="success"
          label={
            getShortfallPence(appointment) > 0
              ? t('common.chips.paidAmount', {
                  amount: formatMoney(appointment.paidPence),
                })
              : t('common.chips.paid')
          }
        />
      )}
      {paymentState === 'refunded' && (
        <StatusChip tone="neutral" label={t('common.chips.refunded')} />
      )}
    </Row>
  );
}
