import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {
  useCancelAppointmentMutation,
  useMarkNoShowMutation,
} from '../../api/generated';
import {ListCard} from '../../components/Card';
import {useConfirm} from '../../components/ConfirmDialog';
import {ListRow} from '../../components/ListRow';
import {showToast} from '../../components/toasts';
import {useNow} from '../../context/useNow';
import {getVisitIds, type Visit} from '../../store/queries';
import {countDaysBetween, formatDayAndTime} from '../../utils/dates';
import {useSessionStart} from './useSessionStart';

const LATE_CANCELLATION_MS = 24 * 60 * 60_000;

/** What can be done to an appointment that is still booked. */
export function BookingActions({visit: {appointment, record}}: {visit: Visit}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const now = useNow();
  const {markCompleted} = useSessionStart(appointment);
  const [cancelAppointment] = useCancelAppointmentMutation();
  const [markNoShow] = useMarkNoShowMutation();
  const transition = {appointmentId: appointment.id, transition: {}};
  const remainingMs = Date.parse(appointment.start) - now;
  const remainingDayCount = countDaysBetween(now, appointment.start);

  async function confirmCancellation() {
    const sentences = [
      t('appointment.cancel.message', {
        name: appointment.clientName,
        time: formatDayAndTime(appointment.start),
      }),
      remainingMs > 0 &&
        record?.client.email &&
        t('appointment.cancel.emailNotice'),
      remainingMs < LATE_CANCELLATION_MS && t('appointment.cancel.lateNotice'),
    ];
    const isConfirmed = await confirm({
      title: t('appointment.cancel.title'),
      message: sentences.filter(Boolean).join(' '),
      confirmLabel: t('appointment.cancel.confirm'),
      cancelLabel: t('appointment.cancel.keep'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await cancelAppointment(transition).unwrap();
      showToast(t('appointment.cancel.done'));
    }
  }

  async function confirmNoShow() {
    const isConfirmed = await confirm({
      title: t('appointment.noShow.title'),
      message: t('appointment.noShow.message'),
      confirmLabel: t('appointment.noShow.confirm'),
      cancelLabel: t('appointment.cancel.keep'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await markNoShow(transition).unwrap();
      showToast(t('appointment.noShow.done'));
    }
  }

  return (
    <ListCard>
      {remainingMs <= 0 && remainingDayCount === 0 && (
        <ListRow
          icon="check"
          title={t('appointment.markCompleted.action')}
          subtitle={t('appointment.markCompleted.hint')}
          trailing={null}
          onPress={markCompleted}
        />
      )}
      <ListRow
        needsConnection
        icon="calendar-edit"
        title={t('appointment.move')}
        onPress={() =>
          navigation.navigate('AppointmentForm', getVisitIds(appointment))
        }
      />
      {remainingDayCount <= 0 && (
        <ListRow
          needsConnection
          icon="account-off-outline"
          title={t('appointment.noShow.action')}
          trailing={null}
          onPress={confirmNoShow}
        />
      )}
      <ListRow
        needsConnection
        isDestructive
        icon="calendar-remove-outline"
        title={t('appointment.cancel.action')}
        trailing={null}
        onPress={confirmCancellation}
      />
    </ListCard>
  );
}
