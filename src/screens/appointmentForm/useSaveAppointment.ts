import {useTranslation} from 'react-i18next';
import {isApiError} from '../../api/errors';
import {
  useCreateAppointmentMutation,
  useCreateClientMutation,
  useUpdateAppointmentMutation,
  type AppointmentResponse,
  type NewAppointment,
} from '../../api/generated';
import {useConfirm} from '../../components/ConfirmDialog';
import {getConflicts} from '../../components/ConflictBanner';
import {useAppDispatch} from '../../store/hooks';
import {syncPractice} from '../../store/sync/syncPractice';
import {
  changeValues,
  getStart,
  type AppointmentFormControls,
  type AppointmentValues,
} from './appointmentValues';

/** Returns a function that saves the form. It resolves to null if another time must be chosen. */
export function useSaveAppointment(
  form: AppointmentFormControls,
  appointment: AppointmentResponse | undefined,
) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const [createClient] = useCreateClientMutation();
  const [createAppointment] = useCreateAppointmentMutation();
  const [updateAppointment] = useUpdateAppointmentMutation();

  async function addClient({name, phone, email}: AppointmentValues) {
    const client = await createClient({name, phone, email}).unwrap();
    // If the booking then fails, the next attempt must not add the client again.
    changeValues(form, {clientId: client.id, isNewClient: false});
    return client.id;
  }

  async function sendAppointment(
    body: NewAppointment,
  ): Promise<AppointmentResponse | null> {
    try {
      return await (
        appointment
          ? updateAppointment({
              appointmentId: appointment.id,
              appointmentPatch: body,
            })
          : createAppointment(body)
      ).unwrap();
    } catch (error) {
      if (isApiError(error, 'slot_taken')) {
        form.setError('time', {message: error.message});
        dispatch(syncPractice());
        return null;
      }
      if (!isApiError(error, 'override_required')) {
        throw error;
      }
      const isConfirmed = await confirm({
        title: t('appointmentForm.conflicts.overrideTitle'),
        message: getConflicts(error)
          .map(({message}) => message)
          .join('\n\n'),
        confirmLabel: t('appointmentForm.conflicts.overrideConfirm'),
        cancelLabel: t('appointmentForm.conflicts.overrideCancel'),
      });
      return isConfirmed
        ? sendAppointment({...body, limitOverride: true})
        : null;
    }
  }

  return async (values: AppointmentValues) => {
    const {serviceId, locationId, address, accessNotes, note} = values;
    return sendAppointment({
      clientId: values.isNewClient ? await addClient(values) : values.clientId,
      start: getStart(values.date, values.time, appointment),
      serviceId,
      locationId,
      address,
      accessNotes,
      note,
    });
  };
}
