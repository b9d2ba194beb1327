import type {ErrorBody} from '../src/api/generated';

/** Throw this from a route to answer with an error. */
export class ServerError {
  constructor(
    readonly status: number,
    readonly body: ErrorBody & Record<string, unknown>,
  ) {}
}
