import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {AppointmentResponse} from '../../api/generated';
import {Button} from '../../components/Button';
import {useNow} from '../../context/useNow';
import {getVisitIds} from '../../store/queries';
import {isOverdue} from '../../utils/appointments';
import {useSessionStart} from './useSessionStart';

/** Starts a session, returns to a running one, or completes a booking whose day has passed. */
export function SessionButton({
  appointment,
  fill,
}: {
  appointment: AppointmentResponse;
  fill?: boolean;
}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const {startSession, markCompleted} = useSessionStart(appointment);

  if (appointment.status === 'in_session') {
    return (
      <Button
        fill={fill}
        icon="timer-outline"
        label={t('appointment.returnToSession')}
        onPress={() =>
          navigation.navigate('LiveSession', getVisitIds(appointment))
        }
      />
    );
  }
  return isOverdue(appointment, now) ? (
    <Button
      fill={fill}
      icon="check"
      label={t('appointment.markCompleted.action')}
      onPress={markCompleted}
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
