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
import {useAdapters} from '../../context/AdaptersContext';
import {getVisitIds, type Visit} from '../../store/queries';
import {formatDayAndTime} from '../../utils/dates';

const LATE_CANCELLATION_MS = 24 * 60 * 60_000;

/** What can be done to an appointment that is still booked. */
export function BookingActions({visit: {appointment, record}}: {visit: Visit}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const {clock} = useAdapters();
  const [cancelAppointment] = useCancelAppointmentMutation();
  const [markNoShow] = useMarkNoShowMutation();
  const transition = {appointmentId: appointment.id, transition: {}};

  async function confirmCancellation() {
    const remainingMs = Date.parse(appointment.start) - clock.getNow();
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
      isDestructive: true,
    });
    if (isConfirmed) {
      await markNoShow(transition).unwrap();
      showToast(t('appointment.noShow.done'));
    }
  }

  return (
    <ListCard>
      <ListRow
        needsConnection
        icon="calendar-edit"
        title={t('appointment.move')}
        onPress={() =>
          navigation.navigate('AppointmentForm', getVisitIds(appointment))
        }
      />
      <ListRow
        needsConnection
        icon="account-off-outline"
        title={t('appointment.noShow.action')}
        trailing={null}
        onPress={confirmNoShow}
      />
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
