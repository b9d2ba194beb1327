import {useState} from 'react';
import {isRefusal} from '../../api/errors';
import {
  useCreateAppointmentMutation,
  useListRebookingOptionsQuery,
  type RebookingOption,
} from '../../api/generated';
import {useNow} from '../../context/useNow';
import type {Visit} from '../../store/queries';
import {compareByStart} from '../../utils/appointments';

const DEFAULT_WEEK_COUNT = 4;

export function useRebooking({appointment, record}: Visit) {
  const now = useNow();
  const {data, error, refetch} = useListRebookingOptionsQuery(appointment.id);
  const [createAppointment] = useCreateAppointmentMutation();
  const [chosenWeekCount, selectWeekCount] = useState<number>();

  const nextVisit = record?.appointments
    .filter(
      ({id, status, start}) =>
        id !== appointment.id && status === 'booked' && Date.parse(start) > now,
    )
    .sort(compareByStart)[0];
  // A client who is already booked gets no default, so that a habitual tap books nothing.
  const weekCount = chosenWeekCount ?? (nextVisit ? null : DEFAULT_WEEK_COUNT);

  async function bookOption({start}: RebookingOption) {
    const {clientId, serviceId, locationId, address, accessNotes} = appointment;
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
    selectedOption: data?.items.find(option => option.weekCount === weekCount),
    selectWeekCount,
    bookOption,
  };
}
