import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {isRefusal} from '../../api/errors';
import {
  useCreateAppointmentMutation,
  useListRebookingOptionsQuery,
  type RebookingOption,
} from '../../api/generated';
import {useNow} from '../../context/useNow';
import {useAppSelector} from '../../store/hooks';
import type {Visit} from '../../store/queries';
import {selectAppointments} from '../../store/selectors';
import {compareByStart} from '../../utils/appointments';
import {getLocalDate} from '../../utils/dates';

const DEFAULT_WEEK_COUNT = 4;

export function useRebooking({appointment, record}: Visit) {
  const navigation = useNavigation();
  const now = useNow();
  const storedAppointments = useAppSelector(selectAppointments);
  const {data, error, refetch} = useListRebookingOptionsQuery(appointment.id);
  const [createAppointment] = useCreateAppointmentMutation();
  const [chosenWeekCount, selectWeekCount] = useState<number>();
  const [idsBeforeForm, setIdsBeforeForm] = useState<string[]>();
  const {clientId, serviceId, locationId, address, accessNotes} = appointment;

  // The schedule has a new booking before the record does, and the record reaches further ahead.
  const upcomingVisits = [
    ...storedAppointments,
    ...(record?.appointments ?? []),
  ]
    .filter(
      visit =>
        visit.clientId === clientId &&
        visit.id !== appointment.id &&
        visit.status === 'booked' &&
        Date.parse(visit.start) > now,
    )
    .sort(compareByStart);
  const nextVisit = upcomingVisits.at(0);
  const visitFromForm =
    idsBeforeForm && upcomingVisits.find(({id}) => !idsBeforeForm.includes(id));
  // A client who is already booked gets no default, so that a habitual tap books nothing.
  const weekCount = chosenWeekCount ?? (nextVisit ? null : DEFAULT_WEEK_COUNT);
  const selectedOption = visitFromForm
    ? undefined
    : data?.items.find(option => option.weekCount === weekCount);

  function openAppointmentForm() {
    setIdsBeforeForm(upcomingVisits.map(({id}) => id));
    navigation.navigate('AppointmentForm', {
      clientId,
      serviceId,
      locationId,
      date: selectedOption && getLocalDate(selectedOption.start),
    });
  }

  async function bookOption({start}: RebookingOption) {
    try {
      await createAppointment({
        clientId,
        serviceId,
        locationId,
        start,
        ...(appointment.locationType !== 'clinic' && {address, accessNotes}),
      }).unwrap();
    } catch (bookingError) {
      // After a timeout the booking may exist, so the same time stays selected for the retry.
      if (isRefusal(bookingError)) {
        refetch();
      }
      throw bookingError;
    }
  }

  return {
    options: data?.items,
    error,
    refetch,
    nextVisit,
    visitFromForm,
    selectedOption,
    openAppointmentForm,
    selectWeekCount,
    bookOption,
  };
}
