import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {AppointmentResponse} from '../../api/generated';
import {Banner} from '../../components/Banner';
import {useNow} from '../../context/useNow';
import {useDirectory} from '../../store/queries';
import {findEntry} from '../../utils/clientSearch';
import {getFirstName} from '../../utils/names';
import type {AppointmentFormControls} from './appointmentValues';

interface ClientMailNoteProps {
  form: AppointmentFormControls;
  appointment: AppointmentResponse | undefined;
  /** The new or changed start. */
  start: string;
}

/** Says whether saving emails the client, so that no change goes unannounced. */
export function ClientMailNote({
  form,
  appointment,
  start,
}: ClientMailNoteProps) {
  const {t} = useTranslation();
  const now = useNow();
  const clientId = useWatch({control: form.control, name: 'clientId'});
  const client = findEntry(useDirectory().data ?? [], clientId);

  if (Date.parse(start) < now) {
    return <Banner tone="neutral" message={t('appointmentForm.mail.passed')} />;
  }
  if (!client) {
    return null;
  }
  const kind = appointment?.clientId === clientId ? 'change' : 'confirmation';
  return (
    <Banner
      tone="neutral"
      icon={client.email ? 'email-outline' : 'email-off-outline'}
      message={t(`appointmentForm.mail.${client.email ? kind : 'noAddress'}`, {
        name: getFirstName(client.name),
      })}
    />
  );
}
