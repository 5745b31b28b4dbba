import type { ReasonCode } from '../errors/reasonCodes';
import type { ErrorBody } from '../errors/requestError';
import type { FieldErrors } from '../validation/fieldErrors';

/** The API answered with an error body. `message` is in the language that the client requested. */
export class ApiError extends Error {
  readonly code: string;
  readonly fields: FieldErrors | undefined;

  constructor(
    readonly status: number,
    readonly body: ErrorBody,
  ) {
    super(body.message);
    this.name = 'ApiError';
    this.code = body.code;
    this.fields = body.fields;
  }
}

/** No answer came from the API. The server may or may not have carried out the request. */
export class NetworkError extends Error {
  constructor(message: string) {
    super(message);
    this.name = 'NetworkError';
  }
}

export function hasReasonCode(error: unknown, code: ReasonCode): boolean {
  return error instanceof ApiError && error.code === code;
}

/** Whether repeating the same request may succeed: a timeout, a dropped connection or a 5xx. */
export function isRetryableError(error: unknown): boolean {
  return error instanceof NetworkError || (error instanceof ApiError && error.status >= 500);
}
