import {useTranslation} from 'react-i18next';
import {useNavigation} from '@react-navigation/native';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {Header} from '../../components/Header';
import {PendingScreen} from '../../components/PendingScreen';
import {Screen} from '../../components/Screen';
import {useTodayDate} from '../../context/useNow';
import type {Routes, ScreenProps} from '../../navigation/routes';
import {usePractice} from '../../store/hooks';
import {useVisit, type VisitIds} from '../../store/queries';
import {AppointmentForm} from './AppointmentForm';
import {EMPTY_VALUES, getAppointmentValues} from './appointmentValues';

export function AppointmentFormScreen({route}: ScreenProps<'AppointmentForm'>) {
  const {appointmentId, ...prefills} = route.params ?? {};
  return appointmentId && prefills.clientId ? (
    <AppointmentEditor
      appointmentId={appointmentId}
      clientId={prefills.clientId}
    />
  ) : (
    <AppointmentCreator {...prefills} />
  );
}

function AppointmentEditor(visitIds: VisitIds) {
  const {t} = useTranslation();
  const query = useVisit(visitIds);
  if (query.data) {
    const {appointment} = query.data;
    return (
      <AppointmentForm
        appointment={appointment}
        defaultValues={getAppointmentValues(appointment)}
      />
    );
  }
  return <PendingScreen title={t('appointmentForm.editTitle')} query={query} />;
}

function AppointmentCreator(prefills: NonNullable<Routes['AppointmentForm']>) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {services, locations} = usePractice();
  const today = useTodayDate();
  const serviceId = chooseActiveId(services, prefills.serviceId);
  const clinic = locations.find(
    ({type, active}) => type === 'clinic' && active,
  );
  const locationId = chooseActiveId(
    locations,
    prefills.locationId ?? clinic?.id,
  );
  if (serviceId && locationId) {
    const {clientId = '', date = today, time = ''} = prefills;
    return (
      <AppointmentForm
        prefillsTreatment={!prefills.serviceId}
        defaultValues={{
          ...EMPTY_VALUES,
          clientId,
          serviceId,
          locationId,
          date,
          time,
        }}
      />
    );
  }
  return (
    <Screen header={<Header title={t('appointmentForm.newTitle')} />}>
      <EmptyState
        icon="calendar-plus"
        title={t('appointmentForm.setup.title')}
        message={t('appointmentForm.setup.message')}>
        {!serviceId && (
          <Button
            label={t('appointmentForm.setup.addService')}
            onPress={() => navigation.navigate('ServiceForm')}
          />
        )}
        {!locationId && (
          <Button
            variant={serviceId ? 'primary' : 'secondary'}
            label={t('appointmentForm.setup.addLocation')}
            onPress={() => navigation.navigate('LocationForm')}
          />
        )}
      </EmptyState>
    </Screen>
  );
}

function chooseActiveId(
  options: {id: string; active: boolean}[],
  preferredId: string | undefined,
): string | undefined {
  const activeIds = options.filter(({active}) => active).map(({id}) => id);
  return activeIds.find(id => id === preferredId) ?? activeIds[0];
}
