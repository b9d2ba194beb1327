import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import {t} from 'i18next';
import BlobUtil from 'react-native-blob-util';
import ImagePicker from 'react-native-image-crop-picker';
import {createLocalError} from '../../api/localError';
import {formatDate} from '../../utils/dates';
import type {Files, PickedFile} from '../files';
import NativeHandspan from './specs/NativeHandspan';
import {createTemporaryFile} from './temporaryFiles';

const DOCUMENT_TYPES = {
  pdf: [types.pdf],
  // Some Android providers report a CSV file as Excel's older type.
  spreadsheet: [types.csv, types.xlsx, types.xls, types.plainText].flat(),
};

const PHOTO_OPTIONS = {
  mediaType: 'photo',
  // A quality below 1 makes both platforms re-encode as JPEG, which also drops the GPS position.
  compressImageQuality: 0.85,
  compressImageMaxWidth: 2560,
  compressImageMaxHeight: 2560,
  forceJpg: true,
} as const;

export const files: Files = {
  async pickDocument(kind) {
    const [document] =
      (await pick({type: DOCUMENT_TYPES[kind]}).catch(handlePickerError)) ?? [];
    if (!document) {
      return null;
    }
    const [copy] = await keepLocalCopy({
      files: [{uri: document.uri, fileName: 'document'}],
      destination: 'cachesDirectory',
    });
    if (copy.status === 'error') {
      throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
    }
    return moveToTemporaryFile(
      copy.localUri,
      document.name ?? t('device.documentName'),
      document.type ?? 'application/octet-stream',
    );
  },

  async pickPhoto(source) {
    try {
      const photo = await (
        source === 'camera'
          ? ImagePicker.openCamera(PHOTO_OPTIONS)
          : ImagePicker.openPicker(PHOTO_OPTIONS)
      ).catch(handlePickerError);
      const name = t('device.photoName', {date: formatDate(Date.now())});
      // `photo.mime` is the original's type on Android.
      return (
        photo && (await moveToTemporaryFile(photo.path, name, 'image/jpeg'))
      );
    } finally {
      await NativeHandspan.deletePhotoPickerFiles();
    }
  },
};

async function moveToTemporaryFile(
  sourceUri: string,
  name: string,
  mimeType: string,
): Promise<PickedFile> {
  const {path, uri, deleteFile} = await createTemporaryFile('upload');
  const sourcePath = decodeURI(sourceUri.replace(/^file:\/\//, ''));
  // `fs.mv` cannot cross volumes, and Android's photo picker writes to external storage.
  await BlobUtil.fs.cp(sourcePath, path);
  await BlobUtil.fs.unlink(sourcePath);
  const {size} = await BlobUtil.fs.stat(path);
  return {
    name,
    byteCount: Number(size),
    appendToForm: (form, fieldName) =>
      // React Native's FormData streams a file from its URI.
      form.append(fieldName, {uri, name, type: mimeType} as unknown as Blob),
    discard: deleteFile,
  };
}

/** Returns null for a cancellation, and throws for anything else. */
function handlePickerError(error: unknown): null {
  const code = isErrorWithCode(error) ? error.code : null;
  switch (code) {
    case errorCodes.OPERATION_CANCELED:
    case 'E_PICKER_CANCELLED':
      return null;
    case 'E_NO_CAMERA_PERMISSION':
      throw createLocalError(code, t('device.cameraDenied'));
    case 'E_NO_LIBRARY_PERMISSION':
      throw createLocalError(code, t('device.photosDenied'));
    default:
      throw error;
  }
}
