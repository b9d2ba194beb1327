import type {ApiError} from './errors';

/** A failure on the phone itself whose `message` is shown to the therapist, as an API error's is. */
export function createLocalError(code: string, message: string): ApiError {
  return {status: null, code, message};
}
