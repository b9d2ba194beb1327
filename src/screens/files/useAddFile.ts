import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {PickedFile} from '../../adapters/files';
import {getErrorMessage, isRefusal} from '../../api/errors';
import type {NewMediaFile} from '../../api/generated';
import {useConfirm} from '../../components/ConfirmDialog';
import {showToast} from '../../components/toasts';
import {useAppDispatch} from '../../store/hooks';
import {downloadRecord} from '../../store/sync/clientRecords';
import {syncPractice} from '../../store/sync/syncPractice';
import type {AppThunk} from '../../store/types';
import {generateId} from '../../utils/ids';
import {TRANSFER_TIMEOUT_MS} from './mediaApi';

export const MAX_FILE_MEGABYTES = 15;
const MAX_FILE_BYTE_COUNT = MAX_FILE_MEGABYTES * 1024 * 1024;

type FileOwner = Omit<NewMediaFile, 'file'>;

function uploadFile(
  file: PickedFile,
  {clientId, appointmentId}: FileOwner,
  idempotencyKey: string,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {sendRequest}) => {
    const form = new FormData();
    form.append('clientId', clientId);
    if (appointmentId) {
      form.append('appointmentId', appointmentId);
    }
    file.appendToForm(form, 'file');
    await sendRequest({
      method: 'POST',
      url: '/media',
      data: form,
      timeout: TRANSFER_TIMEOUT_MS,
      headers: {
        'Content-Type': 'multipart/form-data',
        'Idempotency-Key': idempotencyKey,
      },
    });
    await dispatch(downloadRecord(clientId));
    dispatch(syncPractice());
  };
}

export function useAddFile(owner: FileOwner) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const [isUploading, setIsUploading] = useState(false);
  const [refusalMessage, setRefusalMessage] = useState<string | null>(null);

  /** A photo just taken exists nowhere else, so a failed upload offers a retry before it is discarded. */
  async function uploadWithRetry(
    file: PickedFile,
    idempotencyKey: string,
  ): Promise<void> {
    try {
      await dispatch(uploadFile(file, owner, idempotencyKey));
      showToast(t('files.added'));
    } catch (error) {
      if (isRefusal(error)) {
        setRefusalMessage(error.message);
      } else if (
        await confirm({
          title: t('files.notAdded'),
          message: getErrorMessage(error),
          confirmLabel: t('common.tryAgain'),
        })
      ) {
        await uploadWithRetry(file, idempotencyKey);
      }
    }
  }

  async function addFile(selection: Promise<PickedFile | null>) {
    const file = await selection;
    if (!file) {
      return;
    }
    const isTooLarge = file.byteCount > MAX_FILE_BYTE_COUNT;
    setRefusalMessage(
      isTooLarge ? t('files.tooLarge', {limit: MAX_FILE_MEGABYTES}) : null,
    );
    if (!isTooLarge) {
      setIsUploading(true);
      await uploadWithRetry(file, generateId());
      setIsUploading(false);
    }
    await file.discard();
  }

  return {addFile, isUploading, refusalMessage};
}
