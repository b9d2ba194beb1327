import type {UseFormReturn} from 'react-hook-form';
import {t} from 'i18next';
import {z} from 'zod';
import type {AppointmentResponse} from '../../api/generated';
import {formatTime, getInstant, getLocalDate} from '../../utils/dates';

export const appointmentSchema = z
  .object({
    /** Empty until a client is chosen or, if `isNewClient`, created. */
    clientId: z.string(),
    isNewClient: z.boolean(),
    name: z.string(),
    phone: z.string(),
    email: z.string(),
    serviceId: z.string(),
    locationId: z.string(),
    date: z.string(),
    time: z.string(),
    address: z.string(),
    accessNotes: z.string(),
    note: z.string(),
  })
  .refine(({isNewClient, clientId}) => isNewClient || clientId, {
    path: ['clientId'],
    error: () => t('appointmentForm.client.required'),
  })
  .refine(({isNewClient, name}) => !isNewClient || name.trim(), {
    path: ['name'],
    error: () => t('appointmentForm.client.nameRequired'),
  })
  .refine(({time}) => time, {
    path: ['time'],
    error: () => t('appointmentForm.time.required'),
  });

export type AppointmentValues = z.infer<typeof appointmentSchema>;
export type AppointmentFormControls = UseFormReturn<AppointmentValues>;

export const EMPTY_VALUES: AppointmentValues = {
  clientId: '',
  isNewClient: false,
  name: '',
  phone: '',
  email: '',
  serviceId: '',
  locationId: '',
  date: '',
  time: '',
  address: '',
  accessNotes: '',
  note: '',
};

export function getAppointmentValues(
  appointment: AppointmentResponse,
): AppointmentValues {
  const isAway = appointment.locationType !== 'clinic';
  return {
    ...EMPTY_VALUES,
    clientId: appointment.clientId,
    name: appointment.clientName,
    serviceId: appointment.serviceId,
    locationId: appointment.locationId,
    date: getLocalDate(appointment.start),
    time: formatTime(appointment.start),
    address: (isAway && appointment.address) || '',
    accessNotes: appointment.accessNotes ?? '',
    note: appointment.note ?? '',
  };
}

/** An unchanged time keeps its exact instant, so that editing a note never moves the visit. */
export function getStart(
  date: string,
  time: string,
  appointment?: AppointmentResponse,
): string {
  const isUnchanged =
    appointment &&
    getLocalDate(appointment.start) === date &&
    formatTime(appointment.start) === time;
  return isUnchanged ? appointment.start : getInstant(date, time);
}

/** Sets values that a control other than a text field changed, and clears their errors. */
export function changeValues(
  form: AppointmentFormControls,
  changes: Partial<AppointmentValues>,
): void {
  for (const name of Object.keys(changes) as (keyof AppointmentValues)[]) {
    form.setValue(name, changes[name]!, {shouldDirty: true});
    form.clearErrors(name);
  }
}
