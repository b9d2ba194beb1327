import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {AppointmentResponse} from '../../api/generated';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Header} from '../../components/Header';
import {QueryState} from '../../components/QueryState';
import {Screen} from '../../components/Screen';
import type {ScreenProps} from '../../navigation/routes';
import {useAppDispatch} from '../../store/hooks';
import {getVisitIds, useVisit, type Visit} from '../../store/queries';
import {refreshPractice} from '../../store/sync/syncPractice';
import {isNoteDue, isPaymentDue} from '../../utils/appointments';
import {formatLongDay} from '../../utils/dates';
import {BookingActions} from './BookingActions';
import {BookingPhoneCard} from './BookingPhoneCard';
import {SessionButton} from './SessionButton';
import {BookingCard, ClientCard} from './SummaryCards';
import {VisitAlerts} from './VisitAlerts';
import {VisitTasks} from './VisitTasks';

export function AppointmentDetailScreen({
  route,
}: ScreenProps<'AppointmentDetail'>) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const visitQuery = useVisit(route.params);
  const appointment = visitQuery.data?.appointment;
  return (
    <Screen
      header={
        <Header
          title={t('appointment.title')}
          subtitle={appointment && formatLongDay(appointment.start)}
        />
      }
      heroCard={appointment && <ClientCard appointment={appointment} />}
      footer={appointment && <NextStepButton appointment={appointment} />}
      onRefresh={() => dispatch(refreshPractice())}>
      <QueryState query={visitQuery}>
        {visit => <VisitDetails visit={visit} />}
      </QueryState>
    </Screen>
  );
}

function VisitDetails({visit}: {visit: Visit}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {appointment} = visit;
  const isBooked = appointment.status === 'booked';
  return (
    <>
      <VisitAlerts
        visit={visit}
        onPress={() =>
          navigation.navigate('ClientAlerts', {clientId: appointment.clientId})
        }
      />
      {isBooked && appointment.hasClash && (
        <Banner
          tone="warning"
          icon="calendar-alert"
          title={t('appointment.clash.title')}
          message={t('appointment.clash.message')}
        />
      )}
      {!!appointment.bookingPhone && (
        <BookingPhoneCard
          appointment={appointment}
          phone={appointment.bookingPhone}
        />
      )}
      <BookingCard appointment={appointment} />
      <VisitTasks visit={visit} />
      {isBooked && <BookingActions visit={visit} />}
    </>
  );
}

function NextStepButton({appointment}: {appointment: AppointmentResponse}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {status, clientId, serviceId, locationId} = appointment;
  const visitIds = getVisitIds(appointment);

  if (status === 'booked' || status === 'in_session') {
    return <SessionButton fill appointment={appointment} />;
  }
  if (isNoteDue(appointment)) {
    return (
      <Button
        fill
        icon="pencil-outline"
        label={t('appointment.writeNote')}
        onPress={() => navigation.navigate('SoapNote', visitIds)}
      />
    );
  }
  if (isPaymentDue(appointment)) {
    return (
      <Button
        fill
        needsConnection
        icon="credit-card-outline"
        label={t('appointment.takePayment')}
        onPress={() => navigation.navigate('TakePayment', visitIds)}
      />
    );
  }
  return (
    <Button
      fill
      needsConnection
      icon="calendar-plus"
      label={t('appointment.bookAgain')}
      onPress={() =>
        navigation.navigate('AppointmentForm', {
          clientId,
          serviceId,
          locationId,
        })
      }
    />
  );
}
