import {createAuthorizationHeader} from '../api/http';
import type {AppThunk} from './types';

/** Opens the share sheet with the file that the server returns for `path`. */
export function shareServerFile(
  path: string,
  filename: string,
  mimeType: string,
): AppThunk<Promise<void>> {
  return (_dispatch, _getState, {adapters, token}) =>
    adapters.sharing.shareDownload({
      url: adapters.serverUrl + path,
      headers: createAuthorizationHeader(token),
      filename: filename.replace(/[\\/:*?"<>|%#]/g, ' '),
      mimeType,
    });
}
