import type { ErrorBody, ErrorCode } from '@bellpack/domain/api/errors';

/** The API's own error response. `message` is user-facing text in the request's language. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: ErrorCode;
  /** The dotted path of the body field that `message` is about. */
  readonly field: string | undefined;

  constructor({ code, message, field }: ErrorBody) {
    super(message);
    this.code = code;
    this.field = field;
  }
}

/** No valid API response arrived. The server may or may not have processed the request. */
export class NetworkError extends Error {
  override readonly name = 'NetworkError';
}
