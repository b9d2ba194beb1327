import {useTranslation} from 'react-i18next';
import {
  useCreateIntakeFormMutation,
  type ClientRecord,
} from '../../api/generated';
import {useConfirm} from '../../components/ConfirmDialog';
import {useNow} from '../../context/useNow';
import {useAppDispatch} from '../../store/hooks';
import {downloadRecord} from '../../store/sync/clientRecords';
import {getFirstName} from '../../utils/names';
import {findOpenForm, type OpenForm} from './forms';

export function useIntakeLink(record: ClientRecord, appointmentId?: string) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const [createIntakeForm] = useCreateIntakeFormMutation();
  const {client} = record;
  const openForm = findOpenForm(record, useNow());

  async function createLink(sendEmail: boolean): Promise<OpenForm> {
    const form = await createIntakeForm({
      clientId: client.id,
      appointmentId,
      sendEmail,
    }).unwrap();
    await dispatch(downloadRecord(client.id));
    return form as OpenForm;
  }

  /** Reuses the open link, so that sharing it does not break the copy the client already has. */
  async function getOrCreateLink(): Promise<OpenForm> {
    return openForm ?? createLink(false);
  }

  async function confirmReplacement(): Promise<boolean> {
    return (
      !openForm ||
      confirm({
        title: t('intake.send.replaceTitle'),
        message: t('intake.send.replaceMessage', {
          name: getFirstName(client.name),
        }),
        confirmLabel: t('intake.send.replaceConfirm'),
      })
    );
  }

  return {openForm, createLink, getOrCreateLink, confirmReplacement};
}
