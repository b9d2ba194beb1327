import {useTranslation} from 'react-i18next';
import {useUpdateClientMutation, type ClientRecord} from '../../api/generated';
import {useConfirm} from '../../components/ConfirmDialog';
import {showToast} from '../../components/toasts';
import {useAdapters} from '../../context/AdaptersContext';
import {shareServerFile} from '../../store/downloads';
import {useAppDispatch} from '../../store/hooks';
import {isUpcoming} from './detail/visits';

export function useRecordActions({client, appointments}: ClientRecord) {
  const {t} = useTranslation();
  const {clock} = useAdapters();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const [updateClient] = useUpdateClientMutation();

  const setArchived = (archived: boolean) =>
    updateClient({clientId: client.id, clientPatch: {archived}}).unwrap();

  function exportRecord() {
    const filename = t('clients.actions.exportFilename', {name: client.name});
    return dispatch(
      shareServerFile(`/clients/${client.id}/pdf`, filename, 'application/pdf'),
    );
  }

  /** Resolves to false if the therapist decides against it. */
  async function archiveClient(): Promise<boolean> {
    const isBookedIn = appointments.some(appointment =>
      isUpcoming(appointment, clock.getNow()),
    );
    const isConfirmed =
      !isBookedIn ||
      (await confirm({
        title: t('clients.archive.bookedTitle', {name: client.name}),
        message: t('clients.archive.bookedMessage'),
        confirmLabel: t('clients.archive.confirm'),
      }));
    if (isConfirmed) {
      await setArchived(true);
      showToast(t('clients.archive.archived'));
    }
    return isConfirmed;
  }

  async function restoreClient() {
    await setArchived(false);
    showToast(t('clients.archive.restored'));
  }

  return {exportRecord, archiveClient, restoreClient};
}
