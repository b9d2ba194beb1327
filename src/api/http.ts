import axios, {
  isAxiosError,
  type AxiosAdapter,
  type AxiosRequestConfig,
} from 'axios';
import {generateId} from '../utils/ids';
import {createNetworkError, createResponseError} from './errors';

const REQUEST_TIMEOUT_MS = 15_000;

/** Resolves to the response body, or rejects with an `ApiError`. */
export type SendRequest = <Result>(
  request: AxiosRequestConfig,
) => Promise<Result>;

export function createAuthorizationHeader(
  token: string,
): Record<string, string> {
  return {Authorization: `Bearer ${token}`};
}

export function createRequestSender(
  {serverUrl, httpTransport}: {serverUrl: string; httpTransport?: AxiosAdapter},
  token?: string,
): SendRequest {
  const client = axios.create({
    baseURL: serverUrl,
    adapter: httpTransport,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: {clarifyTimeoutError: true},
    headers: {
      Accept: 'application/json',
      ...(token && createAuthorizationHeader(token)),
    },
  });
  // A POST keeps its key until its outcome is known, so repeating it after a timeout adds nothing.
  const idempotencyKeys = new Map<string, string>();

  return async <Result>(request: AxiosRequestConfig) => {
    const fingerprint = JSON.stringify([
      request.method,
      request.url,
      request.data,
    ]);
    const headers = {...request.headers} as Record<string, string>;
    if (request.method === 'POST' && !(request.data instanceof FormData)) {
      headers['Idempotency-Key'] ??=
        idempotencyKeys.get(fingerprint) ?? generateId();
      idempotencyKeys.set(fingerprint, headers['Idempotency-Key']);
    }
    try {
      const response = await client.request<Result>({...request, headers});
      // The API sends no text. Taking a proxy's page for an acknowledgement would lose the write.
      if (typeof response.data === 'string' && response.data !== '') {
        throw createNetworkError('unreachable');
      }
      idempotencyKeys.delete(fingerprint);
      return response.data;
    } catch (error) {
      if (!isAxiosError(error)) {
        throw error;
      }
      throw error.response
        ? createResponseError(error.response.status, error.response.data)
        : createNetworkError(
            error.code === 'ETIMEDOUT' ? 'timeout' : 'unreachable',
          );
    }
  };
}
