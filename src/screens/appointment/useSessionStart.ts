import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {AppointmentResponse} from '../../api/generated';
import {useConfirm} from '../../components/ConfirmDialog';
import {useAdapters} from '../../context/AdaptersContext';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {getVisitIds} from '../../store/queries';
import {selectSessionAppointment} from '../../store/selectors';
import {recordSessionAction} from '../../store/sessionActions';
import {countDaysBetween, formatDayAndTime} from '../../utils/dates';

/** The two ways to record a booked appointment: with the timer, or afterwards without it. */
export function useSessionStart(appointment: AppointmentResponse) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const {clock} = useAdapters();
  const runningAppointment = useAppSelector(selectSessionAppointment);
  const time = formatDayAndTime(appointment.start);

  /** Resolves to false if the therapist keeps another session running. */
  async function completeRunningSession(confirmLabel: string) {
    if (!runningAppointment) {
      return true;
    }
    const isConfirmed = await confirm({
      title: t('appointment.otherSession.title', {
        name: runningAppointment.clientName,
      }),
      message: t('appointment.otherSession.message'),
      confirmLabel,
    });
    if (isConfirmed) {
      dispatch(recordSessionAction('complete', runningAppointment));
    }
    return isConfirmed;
  }

  async function startSession() {
    // A started session can only be completed, so starting one on another day needs confirmation.
    const isDayConfirmed =
      countDaysBetween(clock.getNow(), appointment.start) === 0 ||
      (await confirm({
        title: t('appointment.otherDay.title'),
        message: t('appointment.otherDay.message', {time}),
        confirmLabel: t('appointment.start'),
      }));
    if (
      isDayConfirmed &&
      (await completeRunningSession(t('appointment.otherSession.start')))
    ) {
      dispatch(recordSessionAction('start', appointment));
      navigation.navigate('LiveSession', getVisitIds(appointment));
    }
  }

  async function markCompleted() {
    const isConfirmed = await confirm({
      title: t('appointment.markCompleted.title'),
      message: t('appointment.markCompleted.message', {
        name: appointment.clientName,
        time,
      }),
      confirmLabel: t('appointment.markCompleted.confirm'),
    });
    if (
      isConfirmed &&
      (await completeRunningSession(t('appointment.otherSession.continue')))
    ) {
      dispatch(recordSessionAction('start', appointment));
      dispatch(recordSessionAction('complete', appointment));
      navigation.navigate('SoapNote', getVisitIds(appointment));
    }
  }

  return {startSession, markCompleted};
}
