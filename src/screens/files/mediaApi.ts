import {baseApi} from '../../api/baseApi';
import {isApiError} from '../../api/errors';
import type {Services} from '../../store/types';

/** Longer than other calls, because a file takes time to cross a weak connection. */
export const TRANSFER_TIMEOUT_MS = 120_000;

function readDataUrl(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

const mediaApi = baseApi.injectEndpoints({
  endpoints: build => ({
    // A data URL stays in memory, whereas the platform's image loader would cache a URL on disk.
    getPhoto: build.query<string, string>({
      async queryFn(url, {extra}) {
        try {
          const blob = await (extra as Services).sendRequest<Blob>({
            url,
            responseType: 'blob',
            timeout: TRANSFER_TIMEOUT_MS,
          });
          return {data: await readDataUrl(blob)};
        } catch (error) {
          if (isApiError(error)) {
            return {error};
          }
          throw error;
        }
      },
    }),
  }),
});

/** A stored photo never changes, so a loaded one is not fetched again. */
export function usePhoto(path: string) {
  return mediaApi.useGetPhotoQuery(path, {refetchOnMountOrArgChange: false});
}
