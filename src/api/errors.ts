import {t} from 'i18next';
import type {ErrorBody} from './generated';

/** A failed call. It is a plain object, so that Redux can hold it. */
export interface ApiError<Body = unknown> extends ErrorBody {
  /** Null if no response arrived. */
  status: number | null;
  /** The whole response body, for errors that carry more than a message. */
  body?: Body;
}

const UNREACHABLE_CODES = ['unreachable', 'timeout', 'unavailable'];
const GATEWAY_STATUSES = [502, 503, 504];

export function isApiError<Body = unknown>(
  error: unknown,
  code?: string,
): error is ApiError<Body> {
  return (
    hasErrorBodyShape(error) &&
    'status' in error &&
    (code === undefined || error.code === code)
  );
}

export function isUnreachableError(error: unknown): boolean {
  return isApiError(error) && UNREACHABLE_CODES.includes(error.code);
}

/** Whether the server refused the request itself, so that sending it again would not help. */
export function isRefusal(error: unknown): error is ApiError {
  return (
    isApiError(error) &&
    [404, 409, 413, 422].includes(error.status ?? 0) &&
    !!error.body
  );
}

export function getErrorMessage(error: unknown): string {
  return isApiError(error) ? error.message : t('common.errors.unexpected');
}

export function createNetworkError(code: 'unreachable' | 'timeout'): ApiError {
  return {status: null, code, message: t(`common.errors.${code}`)};
}

export function createResponseError(status: number, body: unknown): ApiError {
  if (hasErrorBodyShape(body)) {
    return {
      status,
      code: body.code,
      message: body.message,
      fields: body.fields,
      body,
    };
  }
  return GATEWAY_STATUSES.includes(status)
    ? createNetworkError('unreachable')
    : {status, code: 'unexpected', message: t('common.errors.unexpected')};
}

function hasErrorBodyShape(value: unknown): value is ErrorBody {
  return (
    typeof value === 'object' &&
    value !== null &&
    'code' in value &&
    'message' in value
  );
}
