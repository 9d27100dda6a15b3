import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { ApiError, createSizeLimitError } from '@/server/http/api-error';

function toApiError(error: FastifyError | ApiError, request: FastifyRequest): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  switch (error.code) {
    case 'FST_ERR_CTP_BODY_TOO_LARGE':
      return createSizeLimitError('The request body', request.routeOptions.bodyLimit);
    case 'FST_INVALID_MULTIPART_CONTENT_TYPE':
      return new ApiError('invalid', 'The request body must be multipart/form-data.');
    case 'ENOSPC':
    case 'EDQUOT':
    case 'EFBIG':
      return new ApiError('storage_full', 'The server has no storage space left.');
  }
  const { statusCode = 500, message } = error;
  if (statusCode >= 500) {
    return new ApiError('internal', 'The server could not complete the request. Try again.');
  }
  if (statusCode === 413) {
    return new ApiError('limit', message);
  }
  return new ApiError(statusCode === 415 ? 'unsupported_media_type' : 'invalid', message);
}

export function handleError(
  error: FastifyError | ApiError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { statusCode, code, message, details } = toApiError(error, request);
  if (statusCode >= 500) {
    request.log.error({ err: error }, 'request failed');
  }
  if (details.retryAfterSeconds !== undefined) {
    reply.header('retry-after', details.retryAfterSeconds);
  }
  reply
    .removeHeader('content-disposition')
    .code(statusCode)
    .type('application/json')
    .send({ error: code, message, ...details });
}
