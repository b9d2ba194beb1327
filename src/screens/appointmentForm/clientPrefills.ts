/** Components that fill the form from a client's record once it has loaded. They render nothing. */
import {useEffect} from 'react';
import {usePractice} from '../../store/hooks';
import {useClientRecord} from '../../store/queries';
import {compareByStart, isOccupying} from '../../utils/appointments';
import type {AppointmentFormControls} from './appointmentValues';

interface PrefillProps {
  form: AppointmentFormControls;
  clientId: string;
}

/** Leaves an address that was already typed unchanged. */
export function AddressPrefill({form, clientId}: PrefillProps) {
  const client = useClientRecord(clientId).data?.client;
  const {getValues, setValue} = form;
  const address = client?.address;
  const accessNotes = client?.accessNotes;
  useEffect(() => {
    if (address && !getValues('address')) {
      setValue('address', address);
      setValue('accessNotes', getValues('accessNotes') || (accessNotes ?? ''));
    }
  }, [getValues, setValue, address, accessNotes]);
  return null;
}

/** Selects the service and location of the client's latest appointment, if they are active. */
export function TreatmentPrefill({form, clientId}: PrefillProps) {
  const {services, locations} = usePractice();
  const latestAppointment = useClientRecord(clientId)
    .data?.appointments.filter(isOccupying)
    .sort(compareByStart)
    .at(-1);
  const {setValue} = form;
  const serviceId = services.find(
    ({id, active}) => active && id === latestAppointment?.serviceId,
  )?.id;
  const locationId = locations.find(
    ({id, active}) => active && id === latestAppointment?.locationId,
  )?.id;
  useEffect(() => {
    if (serviceId) {
      setValue('serviceId', serviceId);
    }
    if (locationId) {
      setValue('locationId', locationId);
    }
  }, [setValue, serviceId, locationId]);
  return null;
}
