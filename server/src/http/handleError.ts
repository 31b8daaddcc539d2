import { type ErrorBody, STATUS_BY_ERROR_CODE } from '@bellpack/domain/api/errors';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { isDatabaseUnavailable } from '../db/postgresErrors';
import { commonMessages } from '../messages/common';
import { ApiError } from './apiError';
import { getRequestLanguage } from './requestLanguage';

const BYTES_PER_MEGABYTE = 1024 * 1024;

function convertToApiError(error: FastifyError | ApiError, request: FastifyRequest): ApiError {
  if (error instanceof ApiError) return error;
  if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
    const maxMegabytes = Math.round(request.routeOptions.bodyLimit / BYTES_PER_MEGABYTE);
    return new ApiError('payload_too_large', commonMessages.payloadTooLarge(maxMegabytes));
  }
  if (error.statusCode !== undefined && error.statusCode < 500) {
    return new ApiError('validation_failed', commonMessages.malformedRequest);
  }
  request.log.error({ err: error, route: request.routeOptions.url }, 'request failed');
  if (isDatabaseUnavailable(error)) return new ApiError('unavailable', commonMessages.unavailable);
  return new ApiError('internal_error', commonMessages.internalError);
}

export function handleError(
  error: FastifyError | ApiError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { code, localizedText, field } = convertToApiError(error, request);
  const body: ErrorBody = { code, message: localizedText[getRequestLanguage(request)], field };
  reply.code(STATUS_BY_ERROR_CODE[code]).send(body);
}
