import {Fragment} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {AppointmentResponse} from '../../api/generated';
import {Icon} from '../../components/Icon';
import {Row} from '../../components/Stack';
import {Text} from '../../components/Text';
import {getTravelMinutes} from '../../utils/appointments';
import {formatTime} from '../../utils/dates';
import {AppointmentCard} from './AppointmentCard';

export function DayList({
  appointments,
  now,
}: {
  appointments: AppointmentResponse[];
  now: number;
}) {
  const nextAppointment = findNextAppointment(appointments, now);
  return appointments.map(appointment => (
    <Fragment key={appointment.id}>
      {appointment.status === 'booked' && (
        <TravelNotice appointment={appointment} />
      )}
      <AppointmentCard
        appointment={appointment}
        isNext={appointment === nextAppointment}
      />
    </Fragment>
  ));
}

/** The running session, else the first booking that has not ended, else the last that has. */
function findNextAppointment(appointments: AppointmentResponse[], now: number) {
  const bookings = appointments.filter(({status}) => status === 'booked');
  return (
    appointments.find(({status}) => status === 'in_session') ??
    bookings.find(({end}) => Date.parse(end) > now) ??
    bookings.at(-1)
  );
}

function TravelNotice({appointment}: {appointment: AppointmentResponse}) {
  const {t} = useTranslation();
  const minutes = getTravelMinutes(appointment);
  if (minutes === 0) {
    return null;
  }
  return (
    <Row style={styles.travel}>
      <Icon name="car-outline" size={18} />
      <Text variant="caption" color="textSecondary" style={styles.travelText}>
        {t('today.travel', {
          minutes,
          time: formatTime(Date.parse(appointment.start) - minutes * 60_000),
        })}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  travel: {paddingHorizontal: 16},
  travelText: {flexShrink: 1},
});
