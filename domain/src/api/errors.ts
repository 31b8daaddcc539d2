import { z } from 'zod';

const errorCodeSchema = z.enum([
  'unauthenticated',
  'forbidden',
  'not_found',
  'version_conflict',
  'already_exists',
  'in_use',
  'payload_too_large',
  'validation_failed',
  'invalid_credentials',
  'invalid_code',
  'expired_code',
  'invalid_file',
  'invalid_state',
  'rate_limited',
  'internal_error',
  'unavailable',
]);
export type ErrorCode = z.infer<typeof errorCodeSchema>;

/** 401 is reserved for a missing or ended session, because it returns the app to sign-in. */
export const STATUS_BY_ERROR_CODE: Record<ErrorCode, number> = {
  unauthenticated: 401,
  forbidden: 403,
  not_found: 404,
  version_conflict: 409,
  already_exists: 409,
  in_use: 409,
  payload_too_large: 413,
  validation_failed: 422,
  invalid_credentials: 422,
  invalid_code: 422,
  expired_code: 422,
  invalid_file: 422,
  invalid_state: 422,
  rate_limited: 429,
  internal_error: 500,
  unavailable: 503,
};

export const errorBodySchema = z.object({
  code: errorCodeSchema,
  /** User-facing text in the request's language. */
  message: z.string(),
  /** The dotted path of the body field that `message` is about. */
  field: z.string().optional(),
});
export type ErrorBody = z.infer<typeof errorBodySchema>;
