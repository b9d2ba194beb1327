import {Platform} from 'react-native';
import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import {createNetworkError, createResponseError} from '../../api/errors';
import type {Download, Sharing} from '../files';
import {createTemporaryFile} from './temporaryFiles';

const DOWNLOAD_TIMEOUT_MS = 60_000;

export const sharing: Sharing = {
  async shareText(text) {
    await Share.open({message: text, failOnCancel: false});
  },
  async shareDownload(download) {
    const file = await createTemporaryFile(download.filename);
    let isAwaitingRead = false;
    try {
      await downloadToPath(download, file.path);
      await Share.open({
        url: file.uri,
        type: download.mimeType,
        failOnCancel: false,
      });
      // Android resolves when an app is chosen, before that app reads the file, so it expires instead.
      isAwaitingRead = Platform.OS === 'android';
    } finally {
      if (!isAwaitingRead) {
        await file.deleteFile();
      }
    }
  },
};

async function downloadToPath(
  {url, headers}: Download,
  path: string,
): Promise<void> {
  const response = await BlobUtil.config({path, timeout: DOWNLOAD_TIMEOUT_MS})
    .fetch('GET', url, headers)
    .catch(() => Promise.reject(createNetworkError('unreachable')));
  const {status} = response.info();
  if (status !== 200) {
    const body = await BlobUtil.fs
      .readFile(path, 'utf8')
      .then(text => JSON.parse(text))
      .catch(() => null);
    throw createResponseError(status, body);
  }
}
