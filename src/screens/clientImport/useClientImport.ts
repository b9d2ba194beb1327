import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {PickedFile} from '../../adapters/files';
import {getErrorMessage} from '../../api/errors';
import type {ImportField, ImportReport} from '../../api/generated';
import {useAdapters} from '../../context/AdaptersContext';
import {useAppDispatch} from '../../store/hooks';
import {syncPractice} from '../../store/sync/syncPractice';
import type {AppThunk} from '../../store/types';
import {formatFileSize} from '../../utils/fileSizes';

export const MAX_FILE_BYTE_COUNT = 10 * 1024 * 1024;
const IMPORT_TIMEOUT_MS = 180_000;

interface ImportRequest {
  file: PickedFile;
  dryRun: boolean;
  /** One for each column. Without it, the server detects them. */
  fields?: ImportField[];
}

interface ImportState {
  /** The latest request. A response to an earlier one is ignored. */
  request?: ImportRequest;
  /** The latest report for the current file. It predates `request` while that is pending or failed. */
  report?: ImportReport;
  isPending?: boolean;
  uploadPercent?: number;
  errorMessage?: string;
}

/** The server keeps nothing between requests, so each preview and the import upload the file. */
export function useClientImport() {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {files} = useAdapters();
  const [state, setState] = useState<ImportState>({});
  const lastUpload = useRef<Promise<unknown>>(Promise.resolve());
  const pickedFile = state.request?.file;

  useEffect(
    () => () => {
      // An upload that outlives the screen still reads the temporary file.
      Promise.allSettled([lastUpload.current]).then(() =>
        pickedFile?.discard(),
      );
    },
    [pickedFile],
  );

  async function sendImportRequest(request: ImportRequest) {
    const updateState = (changes: ImportState) =>
      setState(current =>
        current.request === request ? {...current, ...changes} : current,
      );
    setState(current => ({
      request,
      report:
        current.request?.file === request.file ? current.report : undefined,
      isPending: true,
    }));
    const upload = dispatch(
      uploadClientList(request, uploadPercent => updateState({uploadPercent})),
    );
    lastUpload.current = upload;
    try {
      updateState({report: await upload, isPending: false});
    } catch (error) {
      updateState({errorMessage: getErrorMessage(error), isPending: false});
    }
  }

  async function pickFile() {
    const file = await files.pickDocument('spreadsheet');
    if (file && file.byteCount > MAX_FILE_BYTE_COUNT) {
      setState({
        errorMessage: t('clientImport.tooLarge', {
          limit: formatFileSize(MAX_FILE_BYTE_COUNT),
        }),
      });
      await file.discard();
    } else if (file) {
      await sendImportRequest({file, dryRun: true});
    }
  }

  const fields =
    state.request?.fields ?? state.report?.columns.map(({field}) => field);
  const resendFile = (dryRun: boolean, newFields = fields) =>
    pickedFile &&
    sendImportRequest({file: pickedFile, dryRun, fields: newFields});

  return {
    ...state,
    fields,
    pickFile,
    refreshPreview: () => resendFile(true),
    importClients: () => resendFile(false),
    assignColumn: (columnIndex: number, newField: ImportField) =>
      resendFile(
        true,
        fields?.map((field, index) =>
          index === columnIndex ? newField : field,
        ),
      ),
  };
}

export type ClientImport = ReturnType<typeof useClientImport>;

function uploadClientList(
  {file, dryRun, fields}: ImportRequest,
  onProgress: (percent: number) => void,
): AppThunk<Promise<ImportReport>> {
  return async (dispatch, _getState, {sendRequest}) => {
    const form = new FormData();
    file.appendToForm(form, 'file');
    form.append('dryRun', String(dryRun));
    form.append('columns', fields?.join(',') ?? '');
    const report = await sendRequest<ImportReport>({
      method: 'POST',
      url: '/clients/import',
      data: form,
      timeout: IMPORT_TIMEOUT_MS,
      onUploadProgress: ({progress = 0}) =>
        onProgress(Math.round(progress * 100)),
    });
    if (!dryRun) {
      dispatch(syncPractice());
    }
    return report;
  };
}
