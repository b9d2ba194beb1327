import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {AppointmentResponse} from '../../api/generated';
import {Button} from '../../components/Button';
import {useConfirm} from '../../components/ConfirmDialog';
import {useAdapters} from '../../context/AdaptersContext';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {getVisitIds} from '../../store/queries';
import {selectSessionAppointment} from '../../store/selectors';
import {recordSessionAction} from '../../store/sessionActions';
import {countDaysBetween, formatDayAndTime} from '../../utils/dates';

/** Starts a booked appointment's session, or returns to it if it is running. */
export function SessionButton({
  appointment,
  fill,
}: {
  appointment: AppointmentResponse;
  fill?: boolean;
}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const {clock} = useAdapters();
  const runningAppointment = useAppSelector(selectSessionAppointment);
  const openSession = () =>
    navigation.navigate('LiveSession', getVisitIds(appointment));

  // A started session can only be completed, so starting one on the wrong day needs a second look.
  const confirmDay = async () =>
    countDaysBetween(clock.getNow(), appointment.start) === 0 ||
    confirm({
      title: t('appointment.otherDay.title'),
      message: t('appointment.otherDay.message', {
        time: formatDayAndTime(appointment.start),
      }),
      confirmLabel: t('appointment.start'),
    });

  const confirmCompletion = ({clientName}: AppointmentResponse) =>
    confirm({
      title: t('appointment.otherSession.title', {name: clientName}),
      message: t('appointment.otherSession.message'),
      confirmLabel: t('appointment.otherSession.confirm'),
    });

  async function startSession() {
    if (!(await confirmDay())) {
      return;
    }
    if (runningAppointment) {
      if (!(await confirmCompletion(runningAppointment))) {
        return;
      }
      dispatch(recordSessionAction('complete', runningAppointment));
    }
    dispatch(recordSessionAction('start', appointment));
    openSession();
  }

  return appointment.status === 'in_session' ? (
    <Button
      fill={fill}
      icon="timer-outline"
      label={t('appointment.returnToSession')}
      onPress={openSession}
    />
  ) : (
    <Button
      fill={fill}
      icon="play"
      label={t('appointment.start')}
      onPress={startSession}
    />
  );
}
